import {exportText} from 'localization/export';
import {throwIfAborted} from 'services/errors';
import {splitIntoBatches} from 'services/splitIntoBatches';
import {selectDocument} from 'store/documents/selectors';
import {getPdfSource} from 'store/pdf/source';
import {buildReport} from './buildReport';
import {
  assertAccess,
  createExportPath,
  fetchExportMedia,
  listImageIds,
  PDF_MIME_TYPE,
  writeCompleteFile,
} from './exportFiles';
import {formatCsv} from './formatCsv';

export const MAX_REPORT_ITEM_COUNT = 1000;

// About 300 dpi in the report, and a tenth of the stored photo's size.
const REPORT_PHOTO_PIXELS = 800;
const CONCURRENT_RESIZE_COUNT = 3;
const RESIZING_PROGRESS = 0.3;

/** Writes a small copy of each photo into `directory`, and resolves `{path}` by media id. */
async function resizePhotos(services, mediaById, directory, taskOptions) {
  const {fileSystem, imageResizer} = services;
  const photos = Object.values(mediaById);
  const copiesById = {};
  async function resizePhoto({id, path, mimeType}) {
    const extension = mimeType === 'image/png' ? 'png' : 'jpg';
    const options = {maxSize: REPORT_PHOTO_PIXELS, extension};
    const copy = await imageResizer.resizeImage(path, options);
    copiesById[id] = {path: `${directory}/${id}.${extension}`};
    await fileSystem.moveFile(copy.path, copiesById[id].path);
  }
  for (const batch of splitIntoBatches(photos, CONCURRENT_RESIZE_COUNT)) {
    throwIfAborted(taskOptions.signal);
    await Promise.all(batch.map(resizePhoto));
    const fraction = Object.keys(copiesById).length / photos.length;
    taskOptions.onProgress?.(RESIZING_PROGRESS * fraction);
  }
  return copiesById;
}

const writeReport =
  (documentId, report, outputPath, {signal, onProgress}) =>
  async (dispatch, getState, services) => {
    const source = dispatch(getPdfSource(documentId));
    const mediaIds = [
      ...listImageIds(report.items.map(item => item.markup)),
      ...report.items.flatMap(item => item.photos.map(photo => photo.mediaId)),
    ];
    const originalsById = await dispatch(
      fetchExportMedia(documentId, mediaIds, signal),
    );
    const photoDirectory = createExportPath('photos');
    try {
      const mediaById = await resizePhotos(
        services,
        originalsById,
        photoDirectory,
        {signal, onProgress},
      );
      return await services.pdfWorker.request(
        'createReport',
        {source, outputPath, report, mediaById},
        {
          signal,
          onProgress: fraction =>
            onProgress?.(
              RESIZING_PROGRESS + (1 - RESIZING_PROGRESS) * fraction,
            ),
        },
      );
    } finally {
      await services.fileSystem.remove(photoDirectory);
    }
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
