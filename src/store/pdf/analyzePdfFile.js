import {AppError, throwIfAborted} from 'services/errors';
import {MAX_PDF_BYTES} from 'shared/pdfLimits';
import {restoreRecords} from 'store/export/restoreRecords';
import {
  createDocumentPath,
  readStructure,
  removeFiles,
  writeRevision,
} from './revisions';

/** Reads the structure, after moving Keelmark's own annotations out of the file and into records. */
const readContent =
  ({source, knownPages, strippedPath, signal, onProgress}) =>
  async dispatch => {
    const structure = await dispatch(
      readStructure(source, knownPages, {signal}),
    );
    const restored = await dispatch(
      restoreRecords({
        source,
        structure,
        outputPath: strippedPath,
        signal,
        onProgress,
      }),
    );
    if (!restored) {
      return {source, structure, records: {markups: []}, lastPunchNumber: 0};
    }
    const strippedSource = {...source, path: strippedPath};
    return {
      ...restored,
      source: strippedSource,
      structure: await dispatch(
        readStructure(strippedSource, structure.pages, {signal}),
      ),
    };
  };

/**
 * Turns the PDF at `path` into a revision of a document, without writing the document's record.
 * Resolves `{fields, structure, records, password}` for `saveDocument` or `commitRevision`; `records`, by kind,
 * are the Keelmark markups that the file held. `pageIds` is optional, and so is `saveRevision`, which receives
 * the same result. On success the file has been moved; on a failure, `saveRevision`'s too, it is still at `path`.
 */
export const analyzePdfFile =
  ({documentId, path, password, pageIds, signal, onProgress, saveRevision}) =>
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
    const strippedPath = dispatch(createDocumentPath(documentId, 'pdf'));
    await fileSystem.moveFile(path, originalPath);
    try {
      onProgress?.(0.1);
      const validSource = await pdfWorker.request(
        'validateFile',
        {source: {path: originalPath, password}, repairedPath},
        {signal},
      );
      onProgress?.(0.6);
      const knownPages = pageIds?.map(id => ({id}));
      const {source, structure, records, lastPunchNumber} = await dispatch(
        readContent({
          source: validSource,
          knownPages,
          strippedPath,
          signal,
          onProgress: fraction => onProgress?.(0.6 + 0.3 * fraction),
        }),
      );
      onProgress?.(0.9);
      const fields = {
        ...(await dispatch(
          writeRevision({documentId, source, structure, signal}),
        )),
        markupCount: records.markups.length + structure.annotations.length,
        lastPunchNumber,
      };
      const revision = {fields, structure, records, password: source.password};
      await saveRevision?.(revision);
      await dispatch(
        removeFiles(
          [originalPath, repairedPath].filter(
            unusedPath => unusedPath !== source.path,
          ),
        ),
      );
      return revision;
    } catch (error) {
      await dispatch(removeFiles([repairedPath, strippedPath]));
      await fileSystem.moveFile(originalPath, path);
      throw error;
    }
  };
