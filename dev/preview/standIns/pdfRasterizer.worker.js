import {init} from '@embedpdf/pdfium';
import wasmUrl from '@embedpdf/pdfium/pdfium.wasm?url';

const RENDER_ANNOTATIONS = 0x01;
const RENDER_RGBA_ORDER = 0x10;
const WHITE = 0xffffffff;

async function loadPdfium() {
  const response = await fetch(wasmUrl);
  const library = await init({wasmBinary: await response.arrayBuffer()});
  library.PDFiumExt_Init();
  return library;
}

const libraryPromise = loadPdfium();

function rasterizePage(library, page, maxWidth, maxHeight) {
  const pageWidth = library.FPDF_GetPageWidthF(page);
  const pageHeight = library.FPDF_GetPageHeightF(page);
  const scale = Math.min(maxWidth / pageWidth, maxHeight / pageHeight);
  const width = Math.max(1, Math.round(pageWidth * scale));
  const height = Math.max(1, Math.round(pageHeight * scale));

  const bitmap = library.FPDFBitmap_Create(width, height, 1);
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  const flags = RENDER_ANNOTATIONS | RENDER_RGBA_ORDER;
  library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);

  const start = library.FPDFBitmap_GetBuffer(bitmap);
  const image = new ImageData(width, height);
  image.data.set(
    library.pdfium.HEAPU8.subarray(start, start + image.data.length),
  );
  library.FPDFBitmap_Destroy(bitmap);
  return image;
}

async function rasterizeFile({file, password, pageIndex, width, height}) {
  const [library, bytes] = await Promise.all([libraryPromise, file.bytes()]);
  const {malloc, free} = library.pdfium.wasmExports;
  const pointer = malloc(bytes.length);
  library.pdfium.HEAPU8.set(bytes, pointer);
  const pdf = library.FPDF_LoadMemDocument(pointer, bytes.length, password);
  try {
    const page = pdf && library.FPDF_LoadPage(pdf, pageIndex);
    if (!page) {
      return {errorMessage: `PDFium error ${library.FPDF_GetLastError()}`};
    }
    const image = rasterizePage(library, page, width, height);
    library.FPDF_ClosePage(page);
    return {image, pageCount: library.FPDF_GetPageCount(pdf)};
  } finally {
    library.FPDF_CloseDocument(pdf);
    free(pointer);
  }
}

self.onmessage = async ({data, ports: [replyPort]}) => {
  replyPort.postMessage(await rasterizeFile(data));
};
