import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Text from 'common/Text';
import TextField from 'common/TextField';
import {showErrorToast} from 'common/Toast';
import {describeItemTime, mediaText} from 'localization/media';
import {MAX_CAPTION_LENGTH} from 'services/media/limits';
import {updateAttachment} from 'store/media/attachments';
import {spacing} from 'theme';
import UploadBadge from './UploadBadge';

/** Position, time, author, upload state and caption. */
export default function AttachmentSummary({
  documentId,
  attachment,
  index,
  count,
  canEdit,
}) {
  const dispatch = useDispatch();
  const {id, caption, authorName} = attachment;

  function changeCaption(text) {
    const options = {coalesceKey: `caption/${id}`};
    dispatch(updateAttachment(documentId, {id, caption: text}, options)).catch(
      showErrorToast,
    );
  }

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="label" aria-live="polite">
            {mediaText.position(index, count)}
          </Text>
          <Text variant="caption" isSecondary numberOfLines={2}>
            {`${describeItemTime(attachment)} · ${authorName}`}
          </Text>
        </View>
        <UploadBadge mediaId={attachment.mediaId} />
      </View>
      {canEdit && (
        <TextField
          key={id}
          aria-label={mediaText.caption}
          placeholder={mediaText.captionPlaceholder}
          value={caption}
          maxLength={MAX_CAPTION_LENGTH}
          enterKeyHint="done"
          onChangeText={changeCaption}
        />
      )}
      {!canEdit && caption ? <Text selectable>{caption}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm},
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
});
