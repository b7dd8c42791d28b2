import {withLoadedDocument} from 'store/records/loadDocument';
import {selectForeignAnnotations, selectMarkups} from 'store/records/selectors';

// A markup that other software has edited comes back as that software's annotation, with a new
// id. Its creation time, which a PDF stores in whole seconds, still identifies it.
const getCreationSecond = markup => Math.floor(markup.createdAt / 1000);

/** Resolves true when the document has Keelmark markups and its replacement has none of them. */
export const hasLostAllMarkups =
  (documentId, replacementId) => async (dispatch, getState) => {
    const markups = await dispatch(
      withLoadedDocument(documentId, () =>
        selectMarkups(getState(), documentId),
      ),
    );
    const remainingSeconds = await dispatch(
      withLoadedDocument(replacementId, () => {
        const remainingMarkups = [
          ...selectMarkups(getState(), replacementId),
          ...selectForeignAnnotations(getState(), replacementId),
        ];
        return new Set(remainingMarkups.map(getCreationSecond));
      }),
    );
    return (
      markups.length > 0 &&
      !markups.some(markup => remainingSeconds.has(getCreationSecond(markup)))
    );
  };
