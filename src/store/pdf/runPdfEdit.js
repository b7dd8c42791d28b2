import {AppError} from 'services/errors';
import {selectDocumentAccess} from 'store/documents/access';
import {selectDocument} from 'store/documents/selectors';
import {withLoadedDocument} from 'store/records/loadDocument';
import {selectStructure} from 'store/records/selectors';
import {createDocumentPath, removeFiles} from './revisions';
import {getPdfSource} from './source';

// Above this, the worker should not hold the old file while it reads the new one.
const LARGE_FILE_BYTES = 64 * 1024 * 1024;

/**
 * Runs `edit({source, structure, outputPath, restartsWorker})`, which writes a new PDF to `outputPath` and commits it.
 * Edits run one at a time, each on the result of the previous one.
 */
export const runPdfEdit =
  (documentId, edit) =>
  (dispatch, getState, {pdfEditQueue, pdfWorker}) => {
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
          restartsWorker:
            selectDocument(getState(), documentId).sizeBytes > LARGE_FILE_BYTES,
        });
      } catch (error) {
        // The commit is the last step that can fail, so no record refers to the file.
        await dispatch(removeFiles([outputPath]));
        throw error;
      }
    }
    return pdfEditQueue.runTask(() =>
      pdfWorker.suspendLowPriorityWork(() =>
        dispatch(withLoadedDocument(documentId, runEdit)),
      ),
    );
  };
