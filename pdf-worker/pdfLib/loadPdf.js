import {ParseSpeeds, PDFDocument} from 'pdf-lib';
import {AppError} from 'services/errors';
import {openDocument} from '../pdfium/documentCache';
import {decryptPdf} from '../pdfium/encryption';
import {restorePageTypes} from './restorePageTypes';

const sharedPdfs = new WeakMap();

/** pdf-lib calls `slice` for each stream, which would copy nearly the whole file. Like Node's Buffer, this shares it. */
class SharedBytes extends Uint8Array {
  slice(start, end) {
    return new Uint8Array(this.buffer, this.byteOffset, this.length).subarray(
      start,
      end,
    );
  }
}

async function parsePdf(bytes, expectedPageCount) {
  try {
    const input = new SharedBytes(bytes.buffer, bytes.byteOffset, bytes.length);
    const pdfDocument = await PDFDocument.load(input, {
      updateMetadata: false,
      parseSpeed: ParseSpeeds.Fastest,
    });
    restorePageTypes(pdfDocument);
    const pageCount = pdfDocument.getPageCount();
    if (pageCount !== expectedPageCount) {
      throw new Error(`found ${pageCount} of ${expectedPageCount} pages`);
    }
    return pdfDocument;
  } catch (cause) {
    throw new AppError('damagedPdf', `pdf-lib: ${cause.message}`, {cause});
  }
}

async function parseDocument(document, password, host) {
  await host.extendTimeout(document.bytes.length);
  const {bytes, encryption} = document.isEncrypted
    ? await decryptPdf(document.bytes, password, host)
    : {bytes: document.bytes, encryption: null};
  const pdfDocument = await parsePdf(bytes, document.pageCount);
  return {pdfDocument, bytes, encryption};
}

/** Like `loadPdf`, but parsed once while the file stays open. The caller must not modify it. */
export async function loadSharedPdf(source, host) {
  const document = await openDocument(source, host);
  if (!sharedPdfs.has(document)) {
    sharedPdfs.set(
      document,
      await parseDocument(document, source.password, host),
    );
  }
  return sharedPdfs.get(document);
}

/**
 * Resolves `{pdfDocument, bytes, encryption}` for `source`, `{path, password}`.
 * `pdfDocument` is a pdf-lib document that the caller may modify, and `bytes` is what it was parsed from.
 * `encryption` is null unless the file was decrypted; pass it to `savePdf`.
 */
export async function loadPdf(source, host) {
  const pdf = await loadSharedPdf(source, host);
  sharedPdfs.delete(await openDocument(source, host));
  return pdf;
}
