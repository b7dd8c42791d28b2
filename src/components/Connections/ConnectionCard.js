import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/Badge';
import Card from 'common/Card';
import ErrorBanner from 'common/ErrorBanner';
import IconTile from 'common/IconTile';
import Menu from 'common/Menu';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {
  connectionErrors,
  connectionsText,
  providerNames,
  webdavErrors,
} from 'localization/connections';
import {selectConnectionState} from 'store/storageSync/status';
import {spacing} from 'theme';
import {getSyncBadge, PROVIDER_ICONS} from './appearance';
import BrowseDialog from './BrowseDialog';
import ConnectionActions from './ConnectionActions';
import ProblemList from './ProblemList';
import RemoveDialog from './RemoveDialog';
import SyncSummary from './SyncSummary';

export default function ConnectionCard({
  connection,
  onReconnect,
  onOpenDialog,
}) {
  const {isLandscape} = useLayout();
  const {id, provider, label, errorCode} = connection;
  const syncState = useSelector(state => selectConnectionState(state, id));

  const removeItem = {
    label: connectionsText.remove,
    icon: Trash,
    isDestructive: true,
    onPress: () => onOpenDialog({Dialog: RemoveDialog, connection}),
  };
  const actions = (
    <ConnectionActions
      connection={connection}
      syncState={syncState}
      onBrowse={() => onOpenDialog({Dialog: BrowseDialog, connection})}
      onReconnect={onReconnect}
    />
  );

  return (
    <Card role="group" aria-label={providerNames[provider]}>
      <View style={styles.header}>
        <IconTile icon={PROVIDER_ICONS[provider]} />
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <Text variant="subheading">{providerNames[provider]}</Text>
            {syncState && <Badge {...getSyncBadge(syncState)} />}
          </View>
          <Text variant="caption" isSecondary numberOfLines={1}>
            {label}
          </Text>
        </View>
        {isLandscape && actions}
        <Menu
          label={connectionsText.actionsFor(provider)}
          items={[removeItem]}
        />
      </View>
      <SyncSummary connection={connection} />
      <ErrorBanner
        error={errorCode && syncState !== 'syncing' ? {code: errorCode} : null}
        messages={provider === 'webdav' ? webdavErrors : connectionErrors}
      />
      <ProblemList connection={connection} onOpenDialog={onOpenDialog} />
      {!isLandscape && actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
