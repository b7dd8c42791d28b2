import {AppError, throwIfAborted} from 'services/errors';
import {
  createDocumentPath,
  readStructure,
  removeFiles,
  writeRevision,
} from './revisions';

export const MAX_PDF_BYTES = 300 * 1000 * 1000;

/**
 * Turns the PDF at `path` into a revision of a document, without writing the document's record.
 * Resolves `{fields, structure, password}` for `saveDocument` or `commitRevision`. `pageIds` is optional.
 * On success the file has been moved; on failure it is still at `path`.
 */
export const analyzePdfFile =
  ({documentId, path, password, pageIds, signal, onProgress}) =>
  async (dispatch, getState, {fileSystem, pdfWorker}) => {
    throwIfAborted(signal);
    const sizeBytes = await fileSystem.getSize(path);
    if (sizeBytes > MAX_PDF_BYTES) {
      throw new AppError(
        'fileTooLarge',
        `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_BYTES}`,
        {maxBytes: MAX_PDF_BYTES},
      );
    }
    // On iOS the worker can read only durable storage directly.
    const originalPath = dispatch(createDocumentPath(documentId, 'pdf'));
    const repairedPath = dispatch(createDocumentPath(documentId, 'pdf'));
    await fileSystem.moveFile(path, originalPath);
    try {
      onProgress?.(0.1);
      const source = await pdfWorker.request(
        'validateFile',
        {source: {path: originalPath, password}, repairedPath},
        {signal},
      );
      onProgress?.(0.6);
      const knownPages = pageIds?.map(id => ({id}));
      const structure = await dispatch(
        readStructure(source, knownPages, {signal}),
      );
      onProgress?.(0.7);
      const fields = await dispatch(
        writeRevision({documentId, source, structure, signal}),
      );
      if (source.path !== originalPath) {
        await fileSystem.remove(originalPath);
      }
      return {fields, structure, password: source.password};
    } catch (error) {
      await dispatch(removeFiles([repairedPath]));
      await fileSystem.moveFile(originalPath, path);
      throw error;
    }
  };
