import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button';
import {useLayout} from 'hooks/useLayout';
import {connectionsText} from 'localization/connections';
import {selectIsOnline} from 'store/network/slice';
import {cancelSync, requestSync} from 'store/storageSync/scheduling';
import {spacing} from 'theme';

export default function ConnectionActions({
  connection,
  syncState,
  onBrowse,
  onReconnect,
}) {
  const dispatch = useDispatch();
  const {isPhone} = useLayout();
  const isOnline = useSelector(selectIsOnline);

  function listButtons() {
    if (syncState === 'expired') {
      return [
        {
          label: connectionsText.reconnect,
          icon: KeyRound,
          onPress: onReconnect,
        },
      ];
    }
    const browse = {
      label: connectionsText.chooseFiles,
      icon: ListChecks,
      onPress: onBrowse,
    };
    if (!syncState) {
      return [browse];
    }
    const stop = {
      label: connectionsText.stopSync,
      icon: X,
      variant: 'secondary',
      onPress: () => dispatch(cancelSync(connection.id)),
    };
    const sync = {
      label: connectionsText.syncNow,
      icon: RefreshCw,
      variant: 'tinted',
      onPress: () => dispatch(requestSync(connection.id)),
    };
    return [
      {...browse, variant: 'secondary'},
      syncState === 'syncing' ? stop : sync,
    ];
  }

  return (
    <View style={styles.actions}>
      {listButtons().map(button => (
        <Button
          key={button.label}
          {...button}
          isDisabled={!isOnline}
          style={[styles.button, isPhone && styles.phoneButton]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {minWidth: 132},
  phoneButton: {flexGrow: 1},
});
