import {AppError} from 'services/errors';
import {selectDocumentAccess} from 'store/documents/access';
import {withLoadedDocument} from 'store/records/loadDocument';
import {selectStructure} from 'store/records/selectors';
import {createDocumentPath, removeFiles} from './revisions';
import {getPdfSource} from './source';

/**
 * Runs `edit({source, structure, outputPath})`, which writes a new PDF to `outputPath` and commits it.
 * Edits run one at a time, each on the result of the previous one.
 */
export const runPdfEdit =
  (documentId, edit) =>
  (dispatch, getState, {pdfEditQueue}) => {
    async function runEdit() {
      if (!selectDocumentAccess(getState(), documentId).canEditPages) {
        throw new AppError(
          'permissionDenied',
          `The pages of document ${documentId} are read-only`,
        );
      }
      const outputPath = dispatch(createDocumentPath(documentId, 'pdf'));
      try {
        return await edit({
          source: dispatch(getPdfSource(documentId)),
          structure: selectStructure(getState(), documentId),
          outputPath,
        });
      } catch (error) {
        // The commit is the last step that can fail, so no record refers to the file.
        await dispatch(removeFiles([outputPath]));
        throw error;
      }
    }
    return pdfEditQueue.runTask(() =>
      dispatch(withLoadedDocument(documentId, runEdit)),
    );
  };
