import CloudOff from 'lucide-react-native/icons/cloud-off';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Banner from 'common/Banner';
import {commonErrorText} from 'localization/errors';
import {sessionsText} from 'localization/sessions';
import {selectDocument} from 'store/documents/selectors';
import {selectIsOnline} from 'store/network/slice';
import {selectDocumentSession} from 'store/sessions/selectors';
import {SESSION_PANEL} from 'store/sessions/watchLiveSession';
import {shadows, spacing} from 'theme';

export default function SessionOfflineNotice({documentId}) {
  const isShown = useSelector(
    state =>
      !selectIsOnline(state) &&
      // The panel has the same message.
      state.viewer.panel !== SESSION_PANEL &&
      Boolean(selectDocumentSession(state, documentId)?.isActive),
  );
  const pendingCount = useSelector(
    state => selectDocument(state, documentId)?.pendingCount,
  );

  return (
    isShown && (
      <View style={styles.frame}>
        <Banner
          tone="warning"
          icon={CloudOff}
          title={pendingCount > 0 ? commonErrorText.offline : undefined}
          text={
            pendingCount > 0
              ? sessionsText.pendingChanges(pendingCount)
              : commonErrorText.offline
          }
          style={styles.banner}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // Above the page navigator.
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 64,
    alignItems: 'center',
    padding: spacing.md,
    pointerEvents: 'none',
  },
  banner: {width: '100%', maxWidth: 360, ...shadows.floating},
});
