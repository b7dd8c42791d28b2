import {exportText} from 'localization/export';
import {selectDocument} from 'store/documents/selectors';
import {fetchRequiredMedia} from 'store/media/fetchMedia';
import {getPdfSource} from 'store/pdf/source';
import {buildReport} from './buildReport';
import {
  assertAccess,
  createExportPath,
  listImageIds,
  PDF_MIME_TYPE,
  writeCompleteFile,
} from './exportFiles';
import {formatCsv} from './formatCsv';

export const MAX_REPORT_ITEM_COUNT = 1000;

const writeReport =
  (documentId, report, outputPath, {signal, onProgress}) =>
  async (dispatch, getState, {pdfWorker}) => {
    const source = dispatch(getPdfSource(documentId));
    const mediaIds = [
      ...listImageIds(report.items.map(item => item.markup)),
      ...report.items.flatMap(item => item.photos.map(photo => photo.mediaId)),
    ];
    const originalsById = await dispatch(
      fetchRequiredMedia(documentId, mediaIds, signal),
    );
    // Thumbnails are sharp at the printed size, and keep the report small enough for email.
    const mediaById = Object.fromEntries(
      Object.values(originalsById).map(({id, thumbnailPath}) => [
        id,
        {path: thumbnailPath},
      ]),
    );
    return pdfWorker.request(
      'createReport',
      {source, outputPath, report, mediaById},
      {signal, onProgress},
    );
  };

/** Resolves a file for `deliverExport`. `options` is `{rows, columns, title, paperSize, signal, onProgress}`. */
export const createReportExport =
  (documentId, options) => async (dispatch, getState) => {
    // A report is a saved file that holds printable images of the sheets.
    dispatch(assertAccess(documentId, 'canSave'));
    dispatch(assertAccess(documentId, 'canPrint'));
    const report = buildReport(getState(), documentId, options);
    const path = createExportPath('pdf');
    const {missingCharacters} = await dispatch(
      writeCompleteFile(path, () =>
        dispatch(writeReport(documentId, report, path, options)),
      ),
    );
    return {
      path,
      fileName: exportText.reportFileName(report.documentName, report.title),
      mimeType: PDF_MIME_TYPE,
      missingCharacters,
    };
  };

/** Resolves a file for `deliverExport`. `rows` and `columns` are the Markups List's. */
export const createCsvExport =
  (documentId, {rows, columns}) =>
  async (dispatch, getState, {fileSystem}) => {
    dispatch(assertAccess(documentId, 'canSave'));
    const path = createExportPath('csv');
    await dispatch(
      writeCompleteFile(path, () =>
        fileSystem.writeText(path, formatCsv(rows, columns)),
      ),
    );
    return {
      path,
      fileName: exportText.csvFileName(
        selectDocument(getState(), documentId).name,
      ),
      mimeType: 'text/csv',
      missingCharacters: [],
    };
  };
