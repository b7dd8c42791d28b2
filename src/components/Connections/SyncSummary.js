import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/Badge';
import ProgressBar from 'common/ProgressBar';
import Text from 'common/Text';
import {connectionsText} from 'localization/connections';
import {selectSyncProgress} from 'store/connections/selectors';
import {selectLinkedDocuments} from 'store/storageSync/status';
import {spacing} from 'theme';

const MAX_VISIBLE_SELECTIONS = 8;

function describeStatus({lastSyncAt}, progress, documentCount) {
  if (progress) {
    return progress.totalCount
      ? connectionsText.progress(progress)
      : connectionsText.checking;
  }
  return lastSyncAt
    ? connectionsText.lastSync(lastSyncAt, documentCount)
    : connectionsText.neverSynced;
}

/** What a connection syncs, and how far it has got. */
export default function SyncSummary({connection}) {
  const {id, selections} = connection;
  const progress = useSelector(state => selectSyncProgress(state, id));
  const documentCount = useSelector(
    state => selectLinkedDocuments(state, id).length,
  );

  if (selections.length + documentCount === 0) {
    return <Text isSecondary>{connectionsText.nothingChosen}</Text>;
  }

  const status = describeStatus(connection, progress, documentCount);
  const hiddenCount = selections.length - MAX_VISIBLE_SELECTIONS;
  return (
    <View style={styles.summary}>
      <View style={styles.selections}>
        {selections.slice(0, MAX_VISIBLE_SELECTIONS).map(selection => (
          <Badge
            key={selection.id}
            icon={selection.isDirectory ? Folder : FileText}
            label={selection.name}
          />
        ))}
        {hiddenCount > 0 && (
          <Badge label={connectionsText.moreChosen(hiddenCount)} />
        )}
      </View>
      <Text variant="caption" isSecondary numberOfLines={2}>
        {status}
      </Text>
      {progress?.totalCount > 0 && (
        <ProgressBar
          label={status}
          progress={progress.doneCount / progress.totalCount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm},
  selections: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
