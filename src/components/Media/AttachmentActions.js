import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import Menu from 'common/Menu';
import {showErrorToast, showToast} from 'common/Toast';
import {useMedia} from 'hooks/useMedia';
import {commonText} from 'localization/common';
import {mediaText} from 'localization/media';
import {
  deleteAttachment,
  moveAttachment,
  restoreAttachment,
} from 'store/media/attachments';
import {spacing, tones} from 'theme';
import ShareControl from './ShareControl';

export default function AttachmentActions({
  documentId,
  attachment,
  index,
  count,
  canEdit,
  canShare,
  onDraw,
}) {
  const dispatch = useDispatch();
  const {media} = useMedia(attachment.mediaId);

  async function handleDelete() {
    await dispatch(deleteAttachment(documentId, attachment.id));
    showToast({
      text: mediaText.deleted(attachment.kind),
      onUndo: () =>
        dispatch(restoreAttachment(documentId, attachment)).catch(
          showErrorToast,
        ),
    });
  }

  const createMoveItem = (label, icon, targetIndex) => ({
    label,
    icon,
    isDisabled: targetIndex < 0 || targetIndex >= count,
    onPress: () =>
      dispatch(moveAttachment(documentId, attachment, targetIndex)).catch(
        showErrorToast,
      ),
  });

  return (
    <View style={styles.row}>
      {canEdit && attachment.kind === 'photo' && (
        <Button
          variant="tinted"
          icon={Pencil}
          label={mediaText.draw}
          isDisabled={!media}
          onPress={onDraw}
        />
      )}
      {canShare && (
        <ShareControl
          item={attachment}
          documentId={documentId}
          renderTrigger={(onPress, isBusy) => (
            <Button
              variant="secondary"
              icon={Share}
              label={mediaText.share}
              isBusy={isBusy}
              onPress={onPress}
            />
          )}
        />
      )}
      <View style={styles.spacer} />
      {canEdit && count > 1 && (
        <Menu
          label={mediaText.moreActions}
          items={[
            createMoveItem(mediaText.moveEarlier, ArrowLeft, index - 1),
            createMoveItem(mediaText.moveLater, ArrowRight, index + 1),
          ]}
        />
      )}
      {canEdit && (
        <IconButton
          isOutlined
          icon={Trash}
          color={tones.error.text}
          label={commonText.delete}
          onPress={() => handleDelete().catch(showErrorToast)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  spacer: {flex: 1},
});
