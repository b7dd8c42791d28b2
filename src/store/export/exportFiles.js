import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {selectDocumentAccess} from 'store/documents/access';

export const PDF_MIME_TYPE = 'application/pdf';

const EXPORT_DIRECTORY = 'cache/exports';

/** When an account opens or closes, removes what an interrupted export left: a print job is not encrypted. */
export const watchExportFiles =
  () =>
  (dispatch, getState, {crashReporter, fileSystem}) => {
    const removeFiles = () =>
      fileSystem
        .remove(EXPORT_DIRECTORY)
        .catch(error => crashReporter.notify(error));
    removeFiles();
    return removeFiles;
  };

export function createExportPath(extension) {
  return `${EXPORT_DIRECTORY}/${createId()}.${extension}`;
}

/** `capability` is a key of `selectDocumentAccess`. */
export const assertAccess =
  (documentId, capability) => (dispatch, getState) => {
    if (!selectDocumentAccess(getState(), documentId)[capability]) {
      throw new AppError(
        'permissionDenied',
        `Document ${documentId} does not grant ${capability}`,
      );
    }
  };

/** Resolves the result of `writeFile()`, and removes `path` if that fails or is cancelled. */
export const writeCompleteFile =
  (path, writeFile) =>
  async (dispatch, getState, {fileSystem}) => {
    try {
      return await writeFile();
    } catch (error) {
      await fileSystem.remove(path);
      throw error;
    }
  };

export function listImageIds(markups) {
  return markups.map(markup => markup.properties?.mediaId).filter(Boolean);
}
