import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {init} from '@embedpdf/pdfium';
import sharp from 'sharp';
import {getLevelScale, TILE_PIXELS} from '../shared/tileGrid.js';

const RENDER_ANNOTATIONS_AS_RGBA = 0x11;
const WHITE = 0xffffffff;
const FLOAT_BYTES = 4;

// WebAssembly memory never shrinks, so each sheet gets an instance that is collected with it.
async function createPdfium() {
  const wasmPath = createRequire(import.meta.url).resolve(
    '@embedpdf/pdfium/pdfium.wasm',
  );
  const library = await init({wasmBinary: await readFile(wasmPath)});
  library.PDFiumExt_Init();
  return library;
}

function loadFirstPage(library, bytes) {
  const pointer = library.pdfium.wasmExports.malloc(bytes.length);
  library.pdfium.HEAPU8.set(bytes, pointer);
  const document = library.FPDF_LoadMemDocument(pointer, bytes.length, '');
  const page = document && library.FPDF_LoadPage(document, 0);
  if (!page) {
    throw new Error(
      `PDFium cannot open the sheet: error ${library.FPDF_GetLastError()}`,
    );
  }
  return page;
}

function readBox(library, page) {
  const pointer = library.pdfium.wasmExports.malloc(4 * FLOAT_BYTES);
  library.FPDF_GetPageBoundingBox(page, pointer);
  const [left, top, right, bottom] = [0, 1, 2, 3].map(index =>
    library.pdfium.getValue(pointer + index * FLOAT_BYTES, 'float'),
  );
  return [left, bottom, right, top];
}

/** Resolves `{box, rotation, size, renderTile}` for the first page of a PDF. `renderTile` resolves a PNG. */
export async function openSheet(bytes) {
  const library = await createPdfium();
  const page = loadFirstPage(library, bytes);
  const size = {
    width: library.FPDF_GetPageWidthF(page),
    height: library.FPDF_GetPageHeightF(page),
  };

  function renderTile({
    level,
    column,
    row,
    pixelWidth: width,
    pixelHeight: height,
  }) {
    const scale = getLevelScale(size, level);
    const bitmap = library.FPDFBitmap_Create(width, height, 1);
    library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    library.FPDF_RenderPageBitmap(
      bitmap,
      page,
      -column * TILE_PIXELS,
      -row * TILE_PIXELS,
      Math.round(size.width * scale),
      Math.round(size.height * scale),
      0,
      RENDER_ANNOTATIONS_AS_RGBA,
    );
    const pointer = library.FPDFBitmap_GetBuffer(bitmap);
    const pixels = library.pdfium.HEAPU8.slice(
      pointer,
      pointer + width * height * 4,
    );
    library.FPDFBitmap_Destroy(bitmap);
    return sharp(pixels, {raw: {width, height, channels: 4}})
      .removeAlpha()
      .png()
      .toBuffer();
  }

  return {
    box: readBox(library, page),
    rotation: library.FPDFPage_GetRotation(page) * 90,
    size,
    renderTile,
  };
}
