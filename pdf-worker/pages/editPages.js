import {PDFName, PDFPageLeaf} from 'pdf-lib';
import {writeOutline} from '../outline/writeOutline';
import {loadPdf} from '../pdfLib/loadPdf';
import {getDictionaries} from '../pdfLib/readObjects';
import {writePdf} from '../pdfLib/savePdf';
import {arrangePages} from './arrangePages';
import {copyPages} from './copyPages';
import {readPageLabels} from './pageLabels';

const WRITE_PROGRESS_START = 0.05;

function createBlankPage({context}, box) {
  const node = PDFPageLeaf.withContextAndParent(context);
  node.set(PDFName.of('MediaBox'), context.obj(box));
  return {reference: context.register(node)};
}

/** Resolves `[{reference, label}]` for the copies of `pageIndexes` in `pdfDocument`. */
async function insertPages(pdfDocument, {source, pageIndexes}, host) {
  const {pdfDocument: sourceDocument} = await loadPdf(source, host);
  const labels = readPageLabels(sourceDocument);
  const sourcePages = sourceDocument.getPages();
  // The parsed source is discarded afterwards. Reducing it first keeps its other sheets out of the copy.
  arrangePages(
    sourceDocument,
    pageIndexes.map(pageIndex => ({pageIndex})),
  );
  for (const pageIndex of pageIndexes) {
    // These values are matched to columns by index, so the target would show them under its own columns.
    getDictionaries(sourcePages[pageIndex].node, 'Annots').forEach(annotation =>
      annotation.delete(PDFName.of('BSIColumnData')),
    );
  }
  return copyPages(sourceDocument, pageIndexes, pdfDocument).map(
    (reference, index) => ({
      reference,
      label: labels[pageIndexes[index]],
    }),
  );
}

/**
 * Writes `source` with `pages` as its pages. Each has a `rotation` and one of: `pageIndex` in the source;
 * `blankBox`; `insertionIndex` and `copyIndex`, into `insertions`, `[{source, pageIndexes}]`.
 * `outline`, as `writeOutline` defines it, is optional.
 */
export async function editPages(
  {source, pages, insertions, outline, outputPath},
  host,
) {
  const pdf = await loadPdf(source, host);
  const {pdfDocument} = pdf;
  const copies = [];
  for (const insertion of insertions) {
    copies.push(await insertPages(pdfDocument, insertion, host));
  }
  const entries = pages.map(
    ({blankBox, insertionIndex, copyIndex, ...entry}) => ({
      ...entry,
      ...(blankBox
        ? createBlankPage(pdfDocument, blankBox)
        : copies[insertionIndex]?.[copyIndex]),
    }),
  );
  const references = arrangePages(pdfDocument, entries);
  if (outline) {
    writeOutline(pdfDocument, outline, references);
  }
  host.reportProgress(WRITE_PROGRESS_START);
  await writePdf(pdf, outputPath, host, fraction =>
    host.reportProgress(
      WRITE_PROGRESS_START + fraction * (1 - WRITE_PROGRESS_START),
    ),
  );
}
