import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Camera from 'lucide-react-native/icons/camera';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Dialog from 'common/Dialog';
import EmptyState from 'common/EmptyState';
import ModalLayer from 'common/ModalLayer';
import {useLayout} from 'hooks/useLayout';
import {mediaText} from 'localization/media';
import {selectUser} from 'store/account/selectors';
import {selectDocumentAccess} from 'store/documents/access';
import {selectAttachments, selectFailedUploadIds} from 'store/media/selectors';
import {radii, spacing} from 'theme';
import AttachmentActions from './AttachmentActions';
import AttachmentSummary from './AttachmentSummary';
import Filmstrip from './Filmstrip';
import FullScreenViewer from './FullScreenViewer';
import MediaCarousel from './MediaCarousel';
import OverlayButton from './OverlayButton';
import PhotoEditor from './PhotoEditor';
import UploadBanner from './UploadBanner';
import {useAttachmentSources} from './useAttachmentSources';
import {useCurrentIndex} from './useCurrentIndex';

const SHEET_WIDTH = 720;
// The title bar, filmstrip, summary and actions.
const CONTROLS_HEIGHT = 400;
const BANNER_HEIGHT = 56;
const PANEL_PADDING = 20;
const MIN_CAROUSEL_HEIGHT = 180;

function getCarouselHeight({width, height}, hasBanner) {
  const freeHeight = height - CONTROLS_HEIGHT - (hasBanner ? BANNER_HEIGHT : 0);
  const squareHeight = Math.min(width, SHEET_WIDTH) - 2 * PANEL_PADDING;
  return Math.max(MIN_CAROUSEL_HEIGHT, Math.min(squareHeight, freeHeight));
}

export default function AttachmentsSheet({
  documentId,
  markup,
  initialIndex = 0,
  onClose,
}) {
  const layout = useLayout();
  const user = useSelector(selectUser);
  const attachments = useSelector(state =>
    selectAttachments(state, documentId, markup.id),
  );
  const {canMarkup, canSave} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const hasFailures = useSelector(selectFailedUploadIds).length > 0;
  const sources = useAttachmentSources(documentId, markup.id);
  const [index, setIndex] = useCurrentIndex(attachments, initialIndex, user.id);
  const [layer, setLayer] = useState(null);
  const closeLayer = () => setLayer(null);

  const attachment = attachments[index];
  const canEdit = canMarkup && attachment?.authorId === user.id;
  const count = attachments.length;
  const itemProps = {documentId, attachment, index, count, canEdit};
  const carouselProps = {
    documentId,
    items: attachments,
    index,
    onIndexChange: setIndex,
  };

  return (
    <Dialog
      title={mediaText.sheetTitle}
      subtitle={markup.subject}
      width={SHEET_WIDTH}
      contentStyle={styles.content}
      onClose={onClose}
      footer={
        attachment && (
          <>
            <AttachmentSummary {...itemProps} />
            <AttachmentActions
              {...itemProps}
              canShare={canSave}
              onDraw={() => setLayer('editor')}
            />
          </>
        )
      }>
      <UploadBanner />
      {attachment ? (
        // The key stops a playing video when another layer covers it.
        <MediaCarousel
          key={layer}
          onPhotoPress={() => setLayer('fullScreen')}
          {...carouselProps}
          style={[
            styles.carousel,
            {height: getCarouselHeight(layout, hasFailures)},
          ]}>
          <OverlayButton
            icon={Maximize}
            size={18}
            label={mediaText.fullScreen}
            onPress={() => setLayer('fullScreen')}
            style={styles.fullScreen}
          />
        </MediaCarousel>
      ) : (
        <EmptyState
          isCompact
          icon={Camera}
          title={mediaText.emptyTitle}
          message={mediaText.emptyMessage}
          action={
            canMarkup && {
              label: mediaText.sources.photo,
              icon: Camera,
              onPress: () => sources.openSource('photo'),
            }
          }
        />
      )}
      {attachment && (
        <Filmstrip
          documentId={documentId}
          markupId={markup.id}
          attachments={attachments}
          currentId={attachment.id}
          canMarkup={canMarkup}
          sources={sources}
          onSelect={setIndex}
        />
      )}
      {sources.dialog}
      {attachment && layer === 'fullScreen' && (
        <ModalLayer label={mediaText.fullScreen} onClose={closeLayer}>
          <FullScreenViewer
            {...carouselProps}
            title={markup.subject || mediaText.sheetTitle}
            canShare={canSave}
            onClose={closeLayer}
          />
        </ModalLayer>
      )}
      {canEdit && layer === 'editor' && (
        <PhotoEditor
          documentId={documentId}
          attachment={attachment}
          onClose={closeLayer}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingBottom: spacing.xs},
  carousel: {borderRadius: radii.card},
  fullScreen: {top: spacing.sm, right: spacing.sm},
});
