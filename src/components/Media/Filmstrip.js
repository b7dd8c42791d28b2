import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import ReorderArea from 'common/Reorder/ReorderArea';
import ReorderItem, {DRAGGABLE_PRESS_PROPS} from 'common/Reorder/ReorderItem';
import {showErrorToast} from 'common/Toast';
import {mediaText} from 'localization/media';
import {selectUser} from 'store/account/selectors';
import {moveAttachment} from 'store/media/attachments';
import {spacing} from 'theme';
import AddTile from './AddTile';
import AttachmentTile from './AttachmentTile';

/** Every attachment as a small tile: tap to show, hold to reorder. */
export default function Filmstrip({
  documentId,
  markupId,
  attachments,
  currentId,
  canMarkup,
  sources,
  onSelect,
}) {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);

  function handleMove({id, index}) {
    dispatch(moveAttachment(documentId, {id, markupId}, index)).catch(
      showErrorToast,
    );
  }

  return (
    <ReorderArea onMove={handleMove} style={styles.strip}>
      {() => (
        <>
          {canMarkup && (
            <AddTile
              markupId={markupId}
              sources={sources}
              style={styles.tile}
            />
          )}
          {attachments.map((attachment, index) => (
            <ReorderItem
              key={attachment.id}
              id={attachment.id}
              index={index}
              isDraggable={canMarkup && attachment.authorId === user.id}>
              <AttachmentTile
                {...DRAGGABLE_PRESS_PROPS}
                isSmall
                attachment={attachment}
                documentId={documentId}
                label={mediaText.itemLabel(
                  attachment.kind,
                  index,
                  attachments.length,
                )}
                isSelected={attachment.id === currentId}
                onPress={() => onSelect(index)}
                style={styles.tile}
              />
            </ReorderItem>
          ))}
        </>
      )}
    </ReorderArea>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {width: 60, height: 60},
});
