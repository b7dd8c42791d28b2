import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon';
import ProgressBar from 'common/ProgressBar';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, spacing, tones} from 'theme';
import MediaThumbnail from './MediaThumbnail';
import {useUploadStatus} from './useUploadStatus';

function UploadMark({status: {icon, tone, progress, label}}) {
  return (
    <>
      <View style={[styles.mark, {backgroundColor: tones[tone].tint}]}>
        <Icon icon={icon} size={14} strokeWidth={2} color={tones[tone].text} />
      </View>
      {progress !== null && (
        <ProgressBar
          progress={progress}
          label={label}
          style={styles.progress}
        />
      )}
    </>
  );
}

/** A thumbnail with its upload state. In a large tile, a failure is spelled out and a tap retries. */
export default function AttachmentTile({
  attachment,
  documentId,
  label,
  isSelected,
  isSmall = false,
  onPress,
  style,
  ...touchableProps
}) {
  const status = useUploadStatus(attachment.mediaId);
  const offersRetry = status?.state === 'failed' && !isSmall;
  const isPending = status && status.state !== 'done';

  return (
    <Touchable
      aria-label={status ? `${label}, ${status.label}` : label}
      aria-selected={isSelected}
      onPress={offersRetry ? status.retry : onPress}
      style={[styles.tile, style]}
      {...touchableProps}>
      <MediaThumbnail
        item={attachment}
        documentId={documentId}
        hasLabel={!isSmall && !offersRetry}
      />
      {isPending && <UploadMark status={status} />}
      {offersRetry && (
        <View style={styles.failure}>
          <Text variant="rail" align="center" color={tones.error.text}>
            {status.label}
          </Text>
        </View>
      )}
      {isSelected && <View style={styles.selection} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {borderRadius: radii.field, overflow: 'hidden'},
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
  },
  progress: {position: 'absolute', left: 6, right: 6, bottom: 6},
  failure: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    backgroundColor: tones.error.tint,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.field,
    borderWidth: 3,
    borderColor: colors.accent,
  },
});
