import {PDFName} from 'pdf-lib';
import {getPrimitives} from 'markup/markupTypes';
import {writePrivateData} from '../annotations/privateData';
import {createImageEmbedder} from '../drawing/imageEmbedder';
import {createPainter} from '../drawing/painter';
import {arrangePages} from '../pages/arrangePages';
import {loadPdf} from '../pdfLib/loadPdf';
import {drawOverPage, flattenAnnotations} from './flattenAnnotations';
import {groupRecords} from './groupRecords';
import {beginIncrementalUpdate} from './incrementalUpdate';
import {saveChanges} from './saveChanges';
import {writeAnnotations} from './writeAnnotations';
import {writeColumns} from './writeColumns';

// The share of the progress bar that drawing takes; saving takes the rest.
const DRAWING_PROGRESS = 0.6;

function createJob({context}, content, host) {
  const {mediaById} = content;
  const {getImage} = createImageEmbedder(context, host, mediaById);
  return {
    context,
    host,
    mediaById,
    getImage,
    painter: createPainter(context, host, getImage),
    records: groupRecords(content),
    fileRefsByMediaId: new Map(),
    modifiedObjects: new Set(),
  };
}

function prepareEditableCatalog(job, catalog, {lastPunchNumber}) {
  const {columnChanges} = job.records;
  job.columnEntries = writeColumns(catalog, columnChanges, job.modifiedObjects);
  if (columnChanges.length > 0 || lastPunchNumber > 0) {
    writePrivateData(catalog, {columnChanges, lastPunchNumber});
    job.modifiedObjects.add(catalog);
  }
}

/** The structure tree would keep the flattened annotations, and their text, in the file. */
function prepareFlattenedCatalog(catalog) {
  ['StructTreeRoot', 'MarkInfo'].forEach(key =>
    catalog.delete(PDFName.of(key)),
  );
}

async function flattenPage({painter, records}, pdfPage, page) {
  const calibration = records.findChange(page.id, 'calibration')?.value ?? null;
  const primitives = records
    .listMarkups(page.id)
    .flatMap(markup => getPrimitives(markup, {page, calibration}));
  const resources = {};
  const annotationContents = flattenAnnotations(
    pdfPage.node,
    page.rotation,
    resources,
  );
  if (annotationContents || primitives.length > 0) {
    const markupContents = await painter.paintPrimitives(primitives, resources);
    const contents = annotationContents + markupContents;
    drawOverPage(pdfPage, page.box, contents, resources);
  }
}

/** The outline goes too: most of it would name sheets that are not in the file. */
function keepPages(pdfDocument, pageIndexes) {
  pdfDocument.catalog.delete(PDFName.of('Outlines'));
  arrangePages(
    pdfDocument,
    pageIndexes.map(pageIndex => ({pageIndex})),
  );
}

/**
 * Writes a copy of `source` with `content`, the document's records, and resolves `{missingCharacters}`.
 * `format` is 'editable', 'flattened', or 'print', which is flattened and never encrypted.
 */
export async function exportPdf(params, host) {
  const {source, outputPath, format, pages, content} = params;
  const {pageIds} = content;
  const pdf = await loadPdf(source, host);
  const {pdfDocument, bytes} = pdf;
  const encryption = format === 'print' ? null : pdf.encryption;
  const isEditable = format === 'editable';
  const pageIndexes = pageIds.map(id =>
    pages.findIndex(page => page.id === id),
  );
  const hasAllPages = pageIndexes.length === pages.length;
  const update =
    isEditable && hasAllPages && !encryption
      ? beginIncrementalUpdate(pdfDocument, bytes)
      : undefined;

  const job = createJob(pdfDocument, content, host);
  if (isEditable) {
    prepareEditableCatalog(job, pdfDocument.catalog, content);
  } else {
    prepareFlattenedCatalog(pdfDocument.catalog);
  }
  const writePage = isEditable ? writeAnnotations : flattenPage;
  for (const [position, pageIndex] of pageIndexes.entries()) {
    await host.checkCancellation();
    await writePage(job, pdfDocument.getPage(pageIndex), pages[pageIndex]);
    host.reportProgress((DRAWING_PROGRESS * (position + 1)) / pageIds.length);
  }
  const missingCharacters = job.painter.embedFonts();

  if (isEditable && hasAllPages && job.modifiedObjects.size === 0) {
    await host.copyFile(source.path, outputPath);
    return {missingCharacters};
  }
  if (!hasAllPages) {
    keepPages(pdfDocument, pageIndexes);
  }
  await saveChanges(
    {pdfDocument, encryption},
    {
      source,
      outputPath,
      update,
      modifiedObjects: job.modifiedObjects,
      isRemovable: true,
      onProgress: fraction =>
        host.reportProgress(
          DRAWING_PROGRESS + (1 - DRAWING_PROGRESS) * fraction,
        ),
    },
    host,
  );
  return {missingCharacters};
}
