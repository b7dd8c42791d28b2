import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Lock from 'lucide-react-native/icons/lock';
import Banner from 'common/Banner';
import {selectDocumentAccess} from 'store/documents/access';
import {selectLive} from 'store/sessions/selectors';
import {shadows, spacing} from 'theme';

export default function ReadOnlyNotice({documentId}) {
  const reason = useSelector(
    state => selectDocumentAccess(state, documentId).readOnlyReason,
  );
  // The banner would cover the button that stops following.
  const isFollowing = useSelector(
    state => selectLive(state).followingId !== null,
  );
  const [dismissedReason, setDismissedReason] = useState(null);
  return (
    !isFollowing &&
    reason !== null &&
    reason !== dismissedReason && (
      <View style={styles.frame}>
        <Banner
          icon={Lock}
          text={reason}
          onDismiss={() => setDismissedReason(reason)}
          style={styles.banner}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', padding: spacing.md, pointerEvents: 'box-none'},
  banner: {width: '100%', maxWidth: 480, ...shadows.floating},
});
