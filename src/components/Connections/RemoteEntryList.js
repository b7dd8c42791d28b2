import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import {FlatList, StyleSheet, View} from 'react-native';
import Checkbox from 'common/Checkbox';
import EmptyState from 'common/EmptyState';
import Icon from 'common/Icon';
import IconTile from 'common/IconTile';
import ListRow from 'common/ListRow';
import Skeleton from 'common/Skeleton';
import {commonText} from 'localization/common';
import {connectionErrors, connectionsText} from 'localization/connections';
import {describeError} from 'localization/errors';
import {formatFileSize} from 'localization/format';
import {colors, sizes, spacing} from 'theme';
import {useRemoteEntries} from './useRemoteEntries';

const SKELETON_ROW_COUNT = 5;

function EntryRow({entry, isChosen, onChoose, onOpen}) {
  const {name, isDirectory, sizeBytes} = entry;
  const directoryProps = {
    'aria-label': connectionsText.openDirectory(name),
    subtitle: isChosen
      ? connectionsText.wholeDirectory
      : connectionsText.directory,
    leading: <IconTile icon={Folder} size={36} />,
    trailing: (
      <Icon icon={ChevronRight} size={18} color={colors.textSecondary} />
    ),
    onPress: onOpen,
  };
  const fileProps = {
    subtitle: formatFileSize(sizeBytes),
    leading: <IconTile icon={FileText} tone="neutral" size={36} />,
    onPress: () => onChoose(!isChosen),
  };

  return (
    <View style={styles.row}>
      <Checkbox
        isLabelHidden
        label={connectionsText.syncEntry(name)}
        value={isChosen}
        onChange={onChoose}
      />
      <ListRow
        title={name}
        style={styles.entry}
        {...(isDirectory ? directoryProps : fileProps)}
      />
    </View>
  );
}

export default function RemoteEntryList({
  connectionId,
  directoryId,
  isChosen,
  onChoose,
  onOpen,
}) {
  const {entries, error, retry} = useRemoteEntries(connectionId, directoryId);

  if (error) {
    return (
      <EmptyState
        isCompact
        icon={CloudOff}
        tone="error"
        message={describeError(error, connectionErrors)}
        action={{label: commonText.retry, variant: 'secondary', onPress: retry}}
      />
    );
  }
  if (!entries) {
    return (
      <View
        aria-busy
        aria-label={connectionsText.loading}
        style={styles.skeleton}>
        {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
          <Skeleton key={index} height={sizes.touchTarget} />
        ))}
      </View>
    );
  }
  if (entries.length === 0) {
    return (
      <EmptyState isCompact icon={Folder} message={connectionsText.noEntries} />
    );
  }
  return (
    <FlatList
      data={entries}
      keyExtractor={entry => entry.id}
      contentContainerStyle={styles.list}
      renderItem={({item: entry}) => (
        <EntryRow
          entry={entry}
          isChosen={isChosen(entry)}
          onChoose={value => onChoose(entry, value)}
          onOpen={() => onOpen(entry)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingLeft: spacing.sm, paddingRight: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center'},
  entry: {flex: 1},
  skeleton: {gap: spacing.md, padding: spacing.lg},
});
