import {useEffect, useState} from 'react';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plug from 'lucide-react-native/icons/plug';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import Card from 'common/Card';
import EmptyState from 'common/EmptyState';
import ErrorBanner from 'common/ErrorBanner';
import Screen from 'common/Screen';
import {showToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {connectionErrors, connectionsText} from 'localization/connections';
import {selectConnections} from 'store/connections/selectors';
import {
  connectOAuthProvider,
  refreshConnections,
} from 'store/connections/thunks';
import {selectIsOnline} from 'store/network/slice';
import {spacing} from 'theme';
import BrowseDialog from './BrowseDialog';
import ConnectionCard from './ConnectionCard';
import ProviderTiles from './ProviderTiles';
import WebdavDialog from './WebdavDialog';

export default function Connections() {
  const dispatch = useDispatch();
  const {isPhone} = useLayout();
  const isOnline = useSelector(selectIsOnline);
  const connections = useSelector(selectConnections);
  const [dialog, setDialog] = useState(null);
  const [busyProvider, setBusyProvider] = useState(null);

  const refresh = useAsyncAction(() => dispatch(refreshConnections()));
  const startRefresh = useLatestCallback(refresh.run);
  useEffect(() => {
    if (isOnline) {
      startRefresh();
    }
  }, [isOnline, startRefresh]);

  function handleConnected(connection) {
    if (connection.selections.length === 0) {
      setDialog({Dialog: BrowseDialog, connection});
    } else {
      showToast({text: connectionsText.reconnected(connection.provider)});
    }
  }

  const authorize = useAsyncAction(async provider => {
    setBusyProvider(provider);
    const connection = await dispatch(connectOAuthProvider(provider));
    if (connection) {
      handleConnected(connection);
    }
  });

  /** `connection` is set when an existing one is renewed. */
  function startConnecting(provider, connection) {
    if (provider === 'webdav') {
      setDialog({
        Dialog: WebdavDialog,
        connection,
        onConnected: handleConnected,
      });
    } else {
      authorize.run(provider);
    }
  }

  const {Dialog, ...dialogProps} = dialog ?? {};
  return (
    <Screen
      title={connectionsText.title}
      subtitle={isPhone ? undefined : connectionsText.subtitle}
      header={
        <>
          {!isOnline && (
            <Banner
              tone="warning"
              icon={CloudOff}
              text={connectionsText.offline}
            />
          )}
          <ErrorBanner
            error={isOnline ? refresh.error : null}
            messages={connectionErrors}
            action={{label: commonText.retry, onPress: startRefresh}}
          />
          <ErrorBanner
            error={authorize.error}
            messages={connectionErrors}
            onDismiss={authorize.clearError}
          />
        </>
      }>
      {connections.length === 0 && (
        <Card isPadded={false} style={styles.empty}>
          <EmptyState
            icon={Plug}
            isCompact={isPhone}
            title={connectionsText.emptyTitle}
            message={connectionsText.empty}
          />
        </Card>
      )}
      {connections.map(connection => (
        <ConnectionCard
          key={connection.id}
          connection={connection}
          onReconnect={() => startConnecting(connection.provider, connection)}
          onOpenDialog={setDialog}
        />
      ))}
      <ProviderTiles
        busyProvider={authorize.isBusy ? busyProvider : null}
        onConnect={startConnecting}
      />
      {Dialog && <Dialog {...dialogProps} onClose={() => setDialog(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, paddingVertical: spacing.lg},
});
