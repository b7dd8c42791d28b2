import {StyleSheet} from 'react-native';
import Badge from 'common/Badge';
import Touchable from 'common/Touchable';
import {sizes} from 'theme';
import {useUploadStatus} from './useUploadStatus';

export default function UploadBadge({mediaId}) {
  const status = useUploadStatus(mediaId);
  if (!status) {
    return null;
  }
  const {state, label, icon, tone, retry} = status;
  const badge = <Badge label={label} icon={icon} tone={tone} />;
  return state === 'failed' ? (
    <Touchable aria-label={label} onPress={retry} style={styles.target}>
      {badge}
    </Touchable>
  ) : (
    badge
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
