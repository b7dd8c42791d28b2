import {renderPdfBytes} from './renderPdfBytes';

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

const WARM_UP_SIZE = {width: 3000, height: 2000};

/** Starts PDFium and renders one sheet, so that the user's first sheet waits for neither compilation nor heap growth. */
export async function initialize(_params, host) {
  const bytes = new TextEncoder().encode(WARM_UP_PDF);
  await renderPdfBytes(bytes, WARM_UP_SIZE, host);
}
