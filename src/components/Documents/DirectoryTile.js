import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from 'common/Card';
import IconTile from 'common/IconTile';
import Menu from 'common/Menu';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {documentsText} from 'localization/documents';
import {selectConnection} from 'store/connections/selectors';
import {selectDocumentCounts} from 'store/documents/directoryTree';
import {selectProviderLackingDirectory} from 'store/storageSync/status';
import {spacing} from 'theme';
import {DIRECTORY_ACTIONS, getMenuItems} from './entryActions';
import {getDirectoryAppearance} from './presentation';

function DirectoryTile({directory, width, onOpen, onOpenDialog}) {
  const documentCount = useSelector(
    state => selectDocumentCounts(state)[directory.id] ?? 0,
  );
  const lastSyncAt = useSelector(
    state =>
      selectConnection(state, directory.remote?.connectionId)?.lastSyncAt,
  );
  const isUnsynced = useSelector(
    state => selectProviderLackingDirectory(state, directory.id) !== null,
  );
  const {icon, subtitle} = getDirectoryAppearance(directory, {
    documentCount,
    lastSyncAt,
    isUnsynced,
  });
  const menuItems = getMenuItems(DIRECTORY_ACTIONS, directory, onOpenDialog);

  return (
    <Card
      isPadded={false}
      role="group"
      aria-label={directory.name}
      style={[styles.tile, {width}]}>
      <Touchable
        aria-label={documentsText.openDirectory(directory.name)}
        onPress={() => onOpen(directory.id)}
        style={styles.content}>
        <IconTile icon={icon} />
        <View style={styles.titles}>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {directory.name}
          </Text>
          <Text variant="caption" isSecondary numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {menuItems.length > 0 && (
        <Menu
          label={documentsText.actionsFor(directory.name)}
          items={menuItems}
        />
      )}
    </Card>
  );
}

export default memo(DirectoryTile);

const styles = StyleSheet.create({
  tile: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: 11,
  },
  titles: {flex: 1},
});
