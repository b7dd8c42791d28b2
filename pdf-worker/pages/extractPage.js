import {PDFDocument} from 'pdf-lib';
import {loadSharedPdf} from '../pdfLib/loadPdf';
import {savePdf} from '../pdfLib/savePdf';
import {copyPages} from './copyPages';
import {getXObjects, pruneXObjects} from './pruneXObjects';
import {replacePageTree} from './replacePageTree';

/** Writes one page as a file of its own, encrypted like its source, for the native page view. */
export async function extractPage({source, pageIndex, outputPath}, host) {
  const {pdfDocument: sourceDocument, encryption} = await loadSharedPdf(
    source,
    host,
  );
  await host.checkCancellation();
  const pdfDocument = await PDFDocument.create({updateMetadata: false});
  const [reference] = copyPages(sourceDocument, [pageIndex], pdfDocument);
  replacePageTree(pdfDocument, [reference]);
  const xObjects = getXObjects(sourceDocument.getPage(pageIndex).node);
  const isShared = sourceDocument
    .getPages()
    .some(
      ({node}, index) => index !== pageIndex && getXObjects(node) === xObjects,
    );
  if (xObjects && isShared) {
    const node = pdfDocument.context.lookup(reference);
    pruneXObjects(getXObjects(node), [node]);
  }
  await host.writeFile(
    outputPath,
    await savePdf({pdfDocument, encryption}, host),
  );
}
