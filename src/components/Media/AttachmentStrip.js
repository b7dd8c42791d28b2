import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import SectionLabel from 'common/SectionLabel';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {mediaText} from 'localization/media';
import {selectUser} from 'store/account/selectors';
import {selectDocumentAccess} from 'store/documents/access';
import {
  selectAttachments,
  selectMediaDialog,
  selectWaitingCount,
} from 'store/media/selectors';
import {dialogChanged} from 'store/media/slice';
import {colors, radii, spacing} from 'theme';
import AddTile from './AddTile';
import AttachmentTile from './AttachmentTile';
import UploadBanner from './UploadBanner';
import {useAttachmentSources} from './useAttachmentSources';
import {useFirstPhotoListener} from './useFirstPhotoListener';

const MAX_TILE_COUNT = 6;

/** The "Photos and videos" section of a markup's details. `onFirstPhoto` is called when its first photo is taken. */
export default function AttachmentStrip({documentId, markup, onFirstPhoto}) {
  const dispatch = useDispatch();
  const attachments = useSelector(state =>
    selectAttachments(state, documentId, markup.id),
  );
  const {canMarkup} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const waitingCount = useSelector(state =>
    selectWaitingCount(state, documentId, markup.id),
  );
  const sources = useAttachmentSources(documentId, markup.id);
  const isCovered = useSelector(selectMediaDialog) !== null;
  const user = useSelector(selectUser);
  useFirstPhotoListener(attachments, user.id, () => {
    if (!isCovered) {
      onFirstPhoto();
    }
  });
  const count = attachments.length;
  const capacity = canMarkup ? MAX_TILE_COUNT - 1 : MAX_TILE_COUNT;
  const shownCount = count > capacity ? capacity - 1 : count;
  const openSheet = index =>
    dispatch(dialogChanged({name: 'attachments', markupId: markup.id, index}));

  if (!canMarkup && count === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionLabel>{mediaText.sectionTitle}</SectionLabel>
      <View style={styles.tiles}>
        {canMarkup && (
          <AddTile markupId={markup.id} sources={sources} style={styles.tile} />
        )}
        {attachments.slice(0, shownCount).map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            documentId={documentId}
            label={mediaText.itemLabel(attachment.kind, index, count)}
            onPress={() => openSheet(index)}
            style={styles.tile}
          />
        ))}
        {shownCount < count && (
          <Touchable
            aria-label={mediaText.showAll(count)}
            onPress={() => openSheet(shownCount)}
            style={[styles.tile, styles.more]}>
            <Text variant="subheading">
              {mediaText.moreCount(count - shownCount)}
            </Text>
          </Touchable>
        )}
      </View>
      {waitingCount > 0 && (
        <Text variant="caption" isSecondary>
          {mediaText.uploadsWaiting(waitingCount)}
        </Text>
      )}
      <UploadBanner style={styles.banner} />
      {sources.dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  banner: {marginTop: spacing.xs},
  tile: {width: 91, height: 84},
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});
