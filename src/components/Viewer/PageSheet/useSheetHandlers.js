import {useDispatch} from 'react-redux';
import {showToast} from 'common/Toast';
import {useLayout} from 'hooks/useLayout';
import {viewerText} from 'localization/viewer';
import {updateMarkups} from 'store/records/thunks';
import {placingPointsChanged, stylusModeChanged} from 'store/viewer/slice';
import {
  finishPlacement,
  insertMarkup,
  saveInterruptedShape,
  selectOnSheet,
  turnPage,
} from 'store/viewer/thunks';
import {useEditDispatch} from '../useEditDispatch';

export function useSheetHandlers({documentId, page, tool, behavior}) {
  const dispatch = useDispatch();
  const dispatchEdit = useEditDispatch();
  const layoutOptions = {hasRoomForDetails: !useLayout().isPhone};
  const target = {documentId, page, tool};

  return {
    canStart: () => !behavior?.canStart || dispatch(behavior.canStart(target)),
    onCreate: (fields, points) =>
      dispatchEdit(
        behavior?.complete?.({...target, ...layoutOptions, fields, points}) ??
          insertMarkup(documentId, fields, layoutOptions),
        behavior?.errorMessages,
      ),
    onInterruptedShape: fields =>
      dispatchEdit(saveInterruptedShape(documentId, fields)),
    onIncompleteShape: minPointCount =>
      showToast({
        tone: 'warning',
        text: viewerText.shapeNotKept(minPointCount),
      }),
    onEmptyDrawing() {
      if (behavior?.emptyDrawingText) {
        showToast({tone: 'error', text: behavior.emptyDrawingText});
      }
    },
    onChange: (patches, options) =>
      dispatchEdit(updateMarkups(documentId, patches, options)),
    onSelect: ids => dispatch(selectOnSheet(ids, layoutOptions)),
    onTextPlaced: id =>
      dispatch(finishPlacement(documentId, id, {hasRoomForDetails: false})),
    onPlacingPointsChange: isPlacing =>
      dispatch(placingPointsChanged(isPlacing)),
    onSwipe: pageStep => dispatch(turnPage(documentId, pageStep)),
    onStylusDetected: () => dispatch(stylusModeChanged(true)),
  };
}
