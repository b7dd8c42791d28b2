import {exportText} from 'localization/export';
import {AppError} from 'services/errors';
import {MAX_PDF_BYTES} from 'shared/pdfLimits';
import {selectDocument} from 'store/documents/selectors';
import {fetchRequiredMedia} from 'store/media/fetchMedia';
import {getPdfSource} from 'store/pdf/source';
import {withLoadedDocument} from 'store/records/loadDocument';
import {selectStructure} from 'store/records/selectors';
import {
  assertAccess,
  createExportPath,
  listImageIds,
  PDF_MIME_TYPE,
  writeCompleteFile,
} from './exportFiles';
import {estimatePagesSize, selectExportContent} from './selectors';

function listExportedAttachments({attachments}, {format, omitVideos}) {
  if (format !== 'editable') {
    return [];
  }
  return attachments.filter(({kind}) => !(omitVideos && kind === 'video'));
}

/** Attachments must not make a file that Keelmark would refuse to import. */
function assertExportSize(document, {pageIds}, mediaById) {
  const sizeBytes = Object.values(mediaById).reduce(
    (sum, media) => sum + media.sizeBytes,
    estimatePagesSize(document, pageIds),
  );
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new AppError(
      'exportTooLarge',
      `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_BYTES}`,
      {maxBytes: MAX_PDF_BYTES},
    );
  }
}

const writePdf =
  (documentId, outputPath, options) =>
  async (dispatch, getState, {pdfWorker}) => {
    const {format, pageIds, signal, onProgress} = options;
    // The file, its pages and the records are read together, before anything can change them.
    const source = dispatch(getPdfSource(documentId));
    const {pages} = selectStructure(getState(), documentId);
    const records = selectExportContent(getState(), documentId, pageIds);
    const attachments = listExportedAttachments(records, options);
    const mediaIds = [
      ...listImageIds(records.markups),
      ...attachments.map(attachment => attachment.mediaId),
    ];
    const mediaById = await dispatch(
      fetchRequiredMedia(documentId, mediaIds, signal),
    );
    assertExportSize(
      selectDocument(getState(), documentId),
      records,
      mediaById,
    );
    const content = {...records, attachments, mediaById};
    return dispatch(
      writeCompleteFile(outputPath, () =>
        pdfWorker.request(
          'exportPdf',
          {source, outputPath, format, pages, content},
          {signal, onProgress},
        ),
      ),
    );
  };

/**
 * Writes the document with all of its records as annotations to `outputPath`, which must be unused, and
 * resolves `{missingCharacters}`. A failure or a cancellation leaves no file. A protected PDF must be open.
 */
export const writeEditablePdf =
  (documentId, outputPath, {signal, onProgress} = {}) =>
  dispatch =>
    dispatch(
      withLoadedDocument(documentId, () => {
        dispatch(assertAccess(documentId, 'canSave'));
        const options = {format: 'editable', pageIds: null, signal, onProgress};
        return dispatch(writePdf(documentId, outputPath, options));
      }),
    );

/** Flattening and leaving pages out change the content, which a PDF's author can forbid. */
function assertCanModify({pages, permissions}, {format, pageIds}) {
  const isModified =
    format === 'flattened' ||
    (format === 'editable' && pageIds?.length < pages.length);
  if (isModified && !permissions.canModify) {
    throw new AppError('permissionDenied', 'The PDF forbids modification');
  }
}

/**
 * Resolves a file for `deliverExport`. `options` is `{format, pageIds, omitVideos, signal, onProgress}`,
 * where `format` is 'editable', 'flattened' or 'print', and `pageIds` is null for all pages.
 */
export const createPdfExport =
  (documentId, options) => async (dispatch, getState) => {
    const isPrintJob = options.format === 'print';
    dispatch(assertAccess(documentId, isPrintJob ? 'canPrint' : 'canSave'));
    assertCanModify(selectStructure(getState(), documentId), options);
    const {name} = selectDocument(getState(), documentId);
    const path = createExportPath('pdf');
    const {missingCharacters} = await dispatch(
      writePdf(documentId, path, options),
    );
    return {
      path,
      fileName:
        options.format === 'flattened'
          ? exportText.flattenedFileName(name)
          : exportText.pdfFileName(name),
      mimeType: PDF_MIME_TYPE,
      printJobName: isPrintJob ? name : null,
      missingCharacters,
    };
  };

/** Hands an exported file to the share sheet or the print dialog, then removes it. */
export const deliverExport =
  ({path, fileName, mimeType, printJobName}) =>
  async (dispatch, getState, {fileSystem, printer, shareSheet}) => {
    try {
      await (printJobName
        ? printer.printFile({path, jobName: printJobName})
        : shareSheet.shareFile({path, fileName, mimeType}));
    } finally {
      await fileSystem.remove(path);
    }
  };

/** Shares the PDF as it is stored, without its records, for a document that cannot be loaded. */
export const shareStoredPdf =
  documentId =>
  (dispatch, getState, {shareSheet}) => {
    const {name, filePath} = selectDocument(getState(), documentId);
    return shareSheet.shareFile({
      path: filePath,
      fileName: exportText.pdfFileName(name),
      mimeType: PDF_MIME_TYPE,
    });
  };
