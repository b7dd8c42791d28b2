import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import {FlatList, StyleSheet, View} from 'react-native';
import Card from 'common/Card';
import Icon from 'common/Icon';
import IconTile from 'common/IconTile';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {projectsText} from 'localization/projects';
import {colors, spacing} from 'theme';
import FileRow from './FileRow';

function DirectoryRow({directory, onOpen}) {
  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={projectsText.open(directory.name)}
        onPress={onOpen}
        style={styles.directory}>
        <IconTile icon={Folder} />
        <View style={styles.fill}>
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {directory.name}
          </Text>
          <Text variant="caption" isSecondary>
            {projectsText.fileCount(directory.fileCount)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color={colors.textSecondary} />
      </Touchable>
    </Card>
  );
}

export default function FileList({
  projectId,
  directories,
  files,
  canReleaseLocks,
  emptyState,
  onOpenDirectory,
}) {
  function renderEntry({item}) {
    return item.id ? (
      <FileRow
        projectId={projectId}
        file={item}
        canReleaseLocks={canReleaseLocks}
      />
    ) : (
      <DirectoryRow
        directory={item}
        onOpen={() => onOpenDirectory(item.name)}
      />
    );
  }

  return (
    <FlatList
      data={[...directories, ...files]}
      keyExtractor={entry => entry.id ?? `/${entry.name}`}
      renderItem={renderEntry}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={styles.fill}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.xl},
  directory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
