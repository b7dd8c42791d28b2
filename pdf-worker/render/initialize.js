import {loadPdfium} from '../pdfium/loadPdfium';
import {PdfiumDocument} from '../pdfium/PdfiumDocument';
import {renderPixels} from './renderPixels';

// A line, a curve, a fill and text. PDFium rebuilds the missing cross-reference table.
const WARM_UP_PDF = `%PDF-1.7
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 2592 1728] /Contents 4 0 R
  /Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <<>> stream
10 10 m 50 90 l 60 20 30 30 100 100 c S 5 5 20 20 re f BT /F1 12 Tf 20 20 Td (A101) Tj ET
endstream endobj
trailer <</Root 1 0 R>>`;

const [width, height] = [3000, 2000];
const WARM_UP_AREA = {
  pageWidth: width,
  pageHeight: height,
  left: 0,
  top: 0,
  width,
  height,
};

/** Starts PDFium and renders one sheet, so that the user's first sheet waits for neither compilation nor heap growth. */
export async function initialize(_params, host) {
  const bytes = new TextEncoder().encode(WARM_UP_PDF);
  const document = new PdfiumDocument(await loadPdfium(host), bytes);
  try {
    await renderPixels(document, 0, WARM_UP_AREA, host);
  } finally {
    document.close();
  }
}
