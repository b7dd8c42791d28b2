import {loadPdfium} from '../pdfium/loadPdfium';
import {PdfiumDocument} from '../pdfium/PdfiumDocument';
import {renderPixels} from './renderPixels';

/** Resolves the whole first page of the PDF `bytes` at `width` x `height`, as `renderPixels` does. */
export async function renderPdfBytes(bytes, {width, height}, host) {
  const area = {
    pageWidth: width,
    pageHeight: height,
    left: 0,
    top: 0,
    width,
    height,
  };
  const document = new PdfiumDocument(await loadPdfium(host), bytes);
  try {
    return await renderPixels(document, 0, area, host);
  } finally {
    document.close();
  }
}
