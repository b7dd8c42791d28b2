import {memo, useCallback} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import OpenLinkDialog from 'common/OpenLinkDialog';
import {selectUser} from 'store/account/selectors';
import {selectDocumentAccess} from 'store/documents/access';
import {selectContent} from 'store/records/selectors';
import {
  selectCurrentCalibration,
  selectSelection,
  selectSheetBadges,
  selectSheetForeignAnnotations,
  selectSheetHighlights,
  selectSheetMarkups,
} from 'store/viewer/selectors';
import RegisteredComponents from '../RegisteredComponents';
import {SHEET_OVERLAYS} from '../registries/overlays';
import {TOOL_BEHAVIORS} from '../registries/toolBehaviors';
import SelectionToolbar from '../SelectionToolbar';
import Sheet from '../Sheet';
import PageLayer from './PageLayer';
import PageStatus from './PageStatus';
import {usePageCamera} from './usePageCamera';
import {usePageImages} from './usePageImages';
import {usePageLinks} from './usePageLinks';
import {useSheetHandlers} from './useSheetHandlers';
import {useTileImages} from './useTileImages';

function useSheetContent(documentId) {
  const useDocumentSelector = (selector, isEqual) =>
    useSelector(state => selector(state, documentId), isEqual);
  return {
    markups: useDocumentSelector(selectSheetMarkups),
    foreignAnnotations: useDocumentSelector(selectSheetForeignAnnotations),
    selection: useDocumentSelector(selectSelection, shallowEqual),
    badges: useDocumentSelector(selectSheetBadges),
    highlights: useDocumentSelector(selectSheetHighlights),
    calibration: useDocumentSelector(selectCurrentCalibration),
  };
}

/** One page of a PDF on a Sheet, connected to the store. */
function PageSheet({documentId, page, size, visibleSize, onTouch}) {
  const camera = usePageCamera({documentId, page, size, visibleSize});
  const pageImages = useTileImages(
    documentId,
    camera,
    usePageImages(documentId, camera),
  );
  const content = useSheetContent(documentId);
  const links = usePageLinks(documentId, camera);

  const userId = useSelector(state => selectUser(state)?.id);
  const canMarkup = useSelector(
    state => selectDocumentAccess(state, documentId).canMarkup,
  );
  const tool = useSelector(state => (canMarkup ? state.viewer.tool : null));
  const isMultiSelect = useSelector(
    state => canMarkup && state.viewer.isMultiSelect,
  );
  const isStylusMode = useSelector(state => state.viewer.isStylusMode);
  const undoneStep = useSelector(state =>
    selectContent(state, documentId)?.history.redoSteps.at(-1),
  );
  const canEdit = useCallback(
    markup => canMarkup && markup.authorId === userId && !markup.isLocked,
    [canMarkup, userId],
  );
  const behavior =
    TOOL_BEHAVIORS[tool?.id] ??
    TOOL_BEHAVIORS[(tool?.template ?? content.selection[0])?.type];
  const handlers = useSheetHandlers({documentId, page, tool, behavior});

  return (
    <Sheet
      camera={camera}
      images={pageImages.images}
      isBusy={!pageImages.isSharp}
      onImageLoad={pageImages.handleImageLoad}
      onImageError={pageImages.handleImageError}
      baseLayer={
        <PageLayer
          documentId={documentId}
          camera={camera}
          isNeededNow={pageImages.error !== null}
        />
      }
      tool={tool}
      behavior={behavior}
      isEditable={canMarkup}
      undoneStep={undoneStep}
      isMultiSelect={isMultiSelect}
      isStylusMode={isStylusMode}
      canEdit={canEdit}
      onTapPage={links.followLinkAt}
      onTouch={onTouch}
      renderSelectionToolbar={({editText}) => (
        <SelectionToolbar
          documentId={documentId}
          selection={content.selection}
          onEditText={editText}
        />
      )}
      {...content}
      {...handlers}>
      <PageStatus
        isLoaded={pageImages.isPageLoaded}
        error={pageImages.error}
        onRetry={pageImages.retry}
      />
      <RegisteredComponents registry={SHEET_OVERLAYS} documentId={documentId} />
      {links.externalUri && (
        <OpenLinkDialog uri={links.externalUri} onClose={links.dismissLink} />
      )}
    </Sheet>
  );
}

export default memo(PageSheet);
