import {
  BUILT_IN_TOOLS,
  createImageTool,
  createMarkupFields,
} from 'markup/tools';
import {withLoadedDocument} from 'store/records/loadDocument';
import {applyStyle} from 'store/tools/applyStyle';
import {selectToolStyles} from 'store/tools/selectors';
import {finishPlacement, insertMarkup} from 'store/viewer/thunks';
import {addAttachments, importWithCaptureBackup} from './captures';
import {mediaUnpinned} from './slice';
import {importItems} from './sources';

/** Attaches `items`. When that creates the target's marker, it is finished like any placed markup. */
export const attachOnSheet =
  (target, items, layoutOptions) => async dispatch => {
    const refusals = await dispatch(addAttachments(target, items));
    if (target.markupFields) {
      dispatch(
        finishPlacement(target.documentId, target.markupId, layoutOptions),
      );
    }
    return refusals;
  };

/** Inserts each picked photo as an image markup centred on `point` of `page`. Resolves the refusals. */
export const insertImages =
  ({documentId, page, point}, items, layoutOptions) =>
  (dispatch, getState) => {
    const {image} = BUILT_IN_TOOLS;
    const baseTool = applyStyle(image, selectToolStyles(getState())[image.id]);

    async function insertImage(media) {
      const tool = createImageTool(media, baseTool);
      const fields = createMarkupFields(tool, point, {page});
      await dispatch(
        withLoadedDocument(documentId, () =>
          dispatch(insertMarkup(documentId, fields, layoutOptions)),
        ),
      );
      dispatch(mediaUnpinned([media.id]));
    }

    return dispatch(
      importWithCaptureBackup(items, storedItems =>
        importItems(storedItems, {kinds: ['photo'], onMedia: insertImage}),
      ),
    );
  };
