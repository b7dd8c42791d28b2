import {init} from '@embedpdf/pdfium';
import {installSubstituteFonts} from './substituteFonts';

let pdfiumPromise = null;

async function initializePdfium(host) {
  const wasmBinary = await host.readAsset('pdfium.wasm');
  // Without locateFile the library resolves its file name against import.meta.url.
  const pdfium = await init({wasmBinary, locateFile: name => name});
  pdfium.PDFiumExt_Init();
  installSubstituteFonts(pdfium);
  return pdfium;
}

/** Resolves the worker's one PDFium instance. */
export function loadPdfium(host) {
  pdfiumPromise ??= initializePdfium(host);
  return pdfiumPromise;
}
