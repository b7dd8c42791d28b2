import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from 'common/EmptyState';
import IconButton from 'common/IconButton';
import Panel from 'common/Panel';
import SegmentedControl from 'common/SegmentedControl';
import LoadingRows from 'components/Projects/LoadingRows';
import {useShareSessionId} from 'components/Sessions/useShareSessionId';
import {commonErrorText} from 'localization/errors';
import {sessionsText} from 'localization/sessions';
import {formatSessionId} from 'services/sessions/sessionId';
import {selectIsConnected} from 'store/cloud/watchConnection';
import {
  selectDocumentSession,
  selectSession,
  selectSessions,
  selectUnreadCount,
} from 'store/sessions/selectors';
import {panelClosed} from 'store/viewer/slice';
import {spacing} from 'theme';
import ActivityTab from './ActivityTab';
import ChatTab from './ChatTab';
import FilesTab from './FilesTab';
import PeopleTab from './PeopleTab';

const TABS = {
  people: PeopleTab,
  chat: ChatTab,
  activity: ActivityTab,
  files: FilesTab,
};

function UnavailableState() {
  const isConnected = useSelector(selectIsConnected);
  const isLoading = useSelector(state => selectSessions(state) === null);
  if (!isConnected) {
    return (
      <EmptyState
        isCompact
        icon={CloudOff}
        tone="warning"
        title={commonErrorText.offline}
        message={sessionsText.offlineMessage}
      />
    );
  }
  return isLoading ? (
    <LoadingRows />
  ) : (
    <EmptyState isCompact title={sessionsText.unavailableTitle} />
  );
}

function PanelContent({documentId, binding}) {
  const dispatch = useDispatch();
  const session = useSelector(state =>
    selectIsConnected(state) ? selectSession(state, binding.id) : undefined,
  );
  const unreadCount = useSelector(selectUnreadCount);
  const [tabName, setTabName] = useState(unreadCount > 0 ? 'chat' : 'people');
  const shareId = useShareSessionId(binding);
  const Tab = TABS[tabName];
  const tabs = Object.keys(TABS).map(value => ({
    value,
    label:
      value === 'chat'
        ? sessionsText.chatTab(unreadCount)
        : sessionsText.tabs[value],
  }));

  return (
    <Panel
      title={binding.name}
      subtitle={
        binding.isActive
          ? `${sessionsText.sessionId} ${formatSessionId(binding.id)}`
          : sessionsText.sessionEnded
      }
      actions={
        binding.isActive && (
          <IconButton
            icon={Share}
            label={sessionsText.shareId}
            onPress={shareId}
          />
        )
      }
      header={
        session && (
          <SegmentedControl
            label={sessionsText.panel}
            options={tabs}
            value={tabName}
            onChange={setTabName}
          />
        )
      }
      isScrollable={!session}
      contentStyle={styles.content}
      onClose={() => dispatch(panelClosed())}>
      {session ? (
        <Tab documentId={documentId} session={session} />
      ) : (
        <UnavailableState />
      )}
    </Panel>
  );
}

export default function SessionPanel({documentId}) {
  const binding = useSelector(state =>
    selectDocumentSession(state, documentId),
  );
  return binding && <PanelContent documentId={documentId} binding={binding} />;
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: 20, paddingBottom: spacing.lg},
});
