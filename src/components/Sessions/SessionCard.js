import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users-round';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/Badge';
import Card from 'common/Card';
import Icon from 'common/Icon';
import IconTile from 'common/IconTile';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useLayout} from 'hooks/useLayout';
import {sessionsText} from 'localization/sessions';
import {formatSessionId} from 'services/sessions/sessionId';
import {selectUser} from 'store/account/selectors';
import {colors, spacing} from 'theme';
import {useOpenSession} from './useOpenSession';

export default function SessionCard({session}) {
  const {isPhone} = useLayout();
  const isHost = useSelector(state => selectUser(state)?.id === session.hostId);
  const {openSession, isBusy, passwordDialog} = useOpenSession(session.name);
  const summary = [
    isHost ? sessionsText.hostedByYou : sessionsText.hostedBy(session.hostName),
    sessionsText.documentCount(Object.keys(session.files).length),
    session.isActive
      ? sessionsText.endsAt(session.endsAt)
      : sessionsText.endedAt(session.endedAt ?? session.endsAt),
  ].join(' · ');
  const badge = session.isActive && (
    <Badge
      icon={Radio}
      tone="success"
      label={sessionsText.liveId(formatSessionId(session.id))}
    />
  );

  return (
    <Card isPadded={false} role="group" aria-label={session.name}>
      <Touchable
        aria-label={sessionsText.open(session.name)}
        aria-busy={isBusy}
        onPress={() => openSession(session.id)}
        style={styles.content}>
        <IconTile
          icon={Users}
          tone={session.isActive ? 'accent' : 'neutral'}
          size={52}
        />
        <View style={styles.titles}>
          <Text variant="subheading" numberOfLines={2}>
            {session.name}
          </Text>
          <Text variant="caption" isSecondary>
            {summary}
          </Text>
          {isPhone && badge}
        </View>
        {!isPhone && <View>{badge}</View>}
        {isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon icon={ChevronRight} color={colors.textSecondary} />
        )}
      </Touchable>
      {passwordDialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  titles: {flex: 1, alignItems: 'flex-start', gap: 2},
});
