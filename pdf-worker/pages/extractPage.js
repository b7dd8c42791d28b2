import {PDFDocument} from 'pdf-lib';
import {loadSharedPdf} from '../pdfLib/loadPdf';
import {savePdf} from '../pdfLib/savePdf';
import {copyPages} from './copyPages';
import {replacePageTree} from './replacePageTree';

/** Writes one page as a file of its own, encrypted like its source, for the native page view. */
export async function extractPage({source, pageIndex, outputPath}, host) {
  const {pdfDocument: sourceDocument, encryption} = await loadSharedPdf(
    source,
    host,
  );
  await host.checkCancellation();
  const pdfDocument = await PDFDocument.create({updateMetadata: false});
  replacePageTree(
    pdfDocument,
    copyPages(sourceDocument, [pageIndex], pdfDocument),
  );
  await host.writeFile(
    outputPath,
    await savePdf({pdfDocument, encryption}, host),
  );
}
