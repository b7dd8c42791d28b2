import LogIn from 'lucide-react-native/icons/log-in';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users-round';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import CollapsibleButton from 'common/CollapsibleButton';
import EmptyState from 'common/EmptyState';
import Screen from 'common/Screen';
import SectionLabel from 'common/SectionLabel';
import LoadingRows from 'components/Projects/LoadingRows';
import OfflineState from 'components/Projects/OfflineState';
import {useLayout} from 'hooks/useLayout';
import {projectsText} from 'localization/projects';
import {sessionsText} from 'localization/sessions';
import {ROUTES} from 'navigation/routes';
import {selectIsConnected} from 'store/cloud/watchConnection';
import {selectSessions} from 'store/sessions/selectors';
import {spacing} from 'theme';
import JoinDialog from './JoinDialog';
import SessionCard from './SessionCard';
import {useOpenSession} from './useOpenSession';

function SessionGroup({label, sessions}) {
  return (
    sessions.length > 0 && (
      <View style={styles.group}>
        <SectionLabel>{label}</SectionLabel>
        {sessions.map(session => (
          <SessionCard key={session.id} session={session} />
        ))}
      </View>
    )
  );
}

export default function Sessions({navigation}) {
  const {isPhone} = useLayout();
  const isConnected = useSelector(selectIsConnected);
  const sessions = useSelector(selectSessions);
  const hasFailed = useSelector(state => state.sessions.hasFailed);
  const [isJoining, setIsJoining] = useState(false);
  const {openSession, isBusy, passwordDialog} = useOpenSession(
    sessionsText.panel,
  );
  const startAction = {
    label: sessionsText.start,
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.sessionSetup),
  };
  const joinAction = {
    label: sessionsText.join,
    icon: LogIn,
    onPress: () => setIsJoining(true),
  };

  function handleJoined(sessionId) {
    setIsJoining(false);
    openSession(sessionId);
  }

  function renderContent() {
    if (!isConnected) {
      return <OfflineState message={sessionsText.offlineMessage} />;
    }
    if (hasFailed) {
      return (
        <EmptyState
          icon={Users}
          tone="error"
          title={sessionsText.failedTitle}
          message={projectsText.failedMessage}
        />
      );
    }
    if (!sessions || isBusy) {
      return <LoadingRows />;
    }
    if (sessions.length === 0) {
      return (
        <EmptyState
          icon={Users}
          title={sessionsText.emptyTitle}
          message={sessionsText.emptyMessage}
          action={startAction}
          secondaryAction={joinAction}
        />
      );
    }
    return (
      <>
        <SessionGroup
          label={sessionsText.active}
          sessions={sessions.filter(session => session.isActive)}
        />
        <SessionGroup
          label={sessionsText.ended}
          sessions={sessions.filter(session => !session.isActive)}
        />
      </>
    );
  }

  return (
    <Screen
      title={sessionsText.title}
      actions={
        isConnected &&
        sessions?.length > 0 && (
          <>
            <CollapsibleButton
              {...joinAction}
              variant="secondary"
              isCollapsed={isPhone}
            />
            <CollapsibleButton {...startAction} isCollapsed={isPhone} />
          </>
        )
      }>
      {renderContent()}
      {isJoining && (
        <JoinDialog
          onJoined={handleJoined}
          onClose={() => setIsJoining(false)}
        />
      )}
      {passwordDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
});
