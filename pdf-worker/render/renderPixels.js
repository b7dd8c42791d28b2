import {AppError} from 'services/errors';
import {loadRequestedFonts} from '../pdfium/substituteFonts';

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const RENDER_TO_BE_CONTINUED = 1;
const RENDER_DONE = 2;
const WHITE = 0xffffffff;
const PAUSE_BYTES = 12;
const CANCELLATION_INTERVAL_MS = 30;

/** Returns an IFSDK_PAUSE that interrupts rendering at intervals, so that a stale request can be cancelled. */
function createPause({pdfium: runtime}) {
  let deadline = performance.now() + CANCELLATION_INTERVAL_MS;
  const needsPause = runtime.addFunction(() => {
    const now = performance.now();
    if (now < deadline) {
      return 0;
    }
    deadline = now + CANCELLATION_INTERVAL_MS;
    return 1;
  }, 'ii');
  const pointer = runtime.wasmExports.malloc(PAUSE_BYTES);
  runtime.HEAPU32.set([1, needsPause, 0], pointer / 4);
  return {
    pointer,
    release() {
      runtime.wasmExports.free(pointer);
      runtime.removeFunction(needsPause);
    },
  };
}

async function drawPage(pdfium, bitmap, pageHandle, area, host) {
  const pause = createPause(pdfium);
  try {
    let status = pdfium.FPDF_RenderPageBitmap_Start(
      bitmap,
      pageHandle,
      -area.left,
      -area.top,
      area.pageWidth,
      area.pageHeight,
      0,
      FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER,
      pause.pointer,
    );
    while (status === RENDER_TO_BE_CONTINUED) {
      await host.checkCancellation();
      status = pdfium.FPDF_RenderPage_Continue(pageHandle, pause.pointer);
    }
    if (status !== RENDER_DONE) {
      throw new AppError('damagedPdf', `Rendering ended with status ${status}`);
    }
  } finally {
    pdfium.FPDF_RenderPage_Close(pageHandle);
    pause.release();
  }
}

async function renderOnce(document, pageIndex, area, host) {
  const {pdfium} = document;
  const {width, height} = area;
  const pageHandle = document.loadPage(pageIndex);
  await host.checkCancellation();
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) {
    throw new RangeError(`Cannot allocate a ${width} x ${height} bitmap`);
  }
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    await drawPage(pdfium, bitmap, pageHandle, area, host);
    const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
    const end = start + width * height * 4;
    return {pixels: pdfium.pdfium.HEAPU8.slice(start, end), width, height};
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}

/**
 * Resolves `{pixels (RGBA), width, height}` for part of a page as it is displayed, with its annotations.
 * `area` is in whole pixels: the page is scaled to `pageWidth` x `pageHeight` and cut at `left, top, width, height`.
 */
export async function renderPixels(document, pageIndex, area, host) {
  const image = await renderOnce(document, pageIndex, area, host);
  if (!(await loadRequestedFonts(host))) {
    return image;
  }
  document.reopen();
  return renderOnce(document, pageIndex, area, host);
}
