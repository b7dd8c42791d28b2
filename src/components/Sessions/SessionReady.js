import Radio from 'lucide-react-native/icons/radio';
import Share from 'lucide-react-native/icons/share';
import {StyleSheet, View} from 'react-native';
import Button from 'common/Button';
import Card from 'common/Card';
import IconTile from 'common/IconTile';
import Text from 'common/Text';
import {sessionsText} from 'localization/sessions';
import {formatSessionId} from 'services/sessions/sessionId';
import {colors, radii, spacing} from 'theme';
import {useOpenSession} from './useOpenSession';
import {useShareSessionId} from './useShareSessionId';

export default function SessionReady({session}) {
  const {openSession, isBusy, passwordDialog} = useOpenSession(session.name, {
    replacesScreen: true,
  });
  const shareId = useShareSessionId(session);

  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconTile icon={Radio} tone="success" size={64} />
      </View>
      <View>
        <Text role="heading" variant="heading" align="center">
          {sessionsText.readyTitle}
        </Text>
        <Text isSecondary align="center">
          {sessionsText.readyMessage}
        </Text>
      </View>
      <View role="group" aria-label={sessionsText.sessionId} style={styles.id}>
        <Text variant="display" align="center" selectable>
          {formatSessionId(session.id)}
        </Text>
      </View>
      <Button
        isLarge
        label={sessionsText.openSession}
        isBusy={isBusy}
        onPress={() => openSession(session.id)}
      />
      <Button
        isLarge
        variant="secondary"
        icon={Share}
        label={sessionsText.shareId}
        onPress={shareId}
      />
      {passwordDialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    marginVertical: 'auto',
    padding: spacing.xl,
    gap: spacing.lg,
  },
  icon: {alignSelf: 'center'},
  id: {
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
