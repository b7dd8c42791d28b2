import {AppError} from 'services/errors';
import {withBuffer} from './memory';

const FPDF_ERR_PASSWORD = 4;
const FILE_ACCESS_BYTES = 12;
const MAX_LOADED_PAGES = 3;

function createOpenError(errorCode, password) {
  if (errorCode === FPDF_ERR_PASSWORD) {
    return password
      ? new AppError('wrongPassword', 'PDFium rejected the password')
      : new AppError('passwordRequired', 'The PDF has a user password');
  }
  return new AppError('damagedPdf', `PDFium failed with error ${errorCode}`);
}

/** An open PDFium document. Call `close` to release it. */
export class PdfiumDocument {
  /** Throws AppError `passwordRequired`, `wrongPassword` or `damagedPdf`. */
  constructor(pdfium, bytes, password) {
    this.pdfium = pdfium;
    this.bytes = bytes;
    this.pageHandles = new Map();

    // PDFium reads blocks on demand: a copy of the file would enlarge the wasm heap, which never shrinks.
    const runtime = pdfium.pdfium;
    this.readBlock = runtime.addFunction((_, position, pointer, length) => {
      runtime.HEAPU8.set(bytes.subarray(position, position + length), pointer);
      return 1;
    }, 'iiiii');
    this.fileAccess = runtime.wasmExports.malloc(FILE_ACCESS_BYTES);
    runtime.HEAPU32.set([bytes.length, this.readBlock, 0], this.fileAccess / 4);

    this.password = password ?? '';
    this.handle = pdfium.FPDF_LoadCustomDocument(
      this.fileAccess,
      this.password,
    );
    if (!this.handle) {
      const error = createOpenError(pdfium.FPDF_GetLastError(), password);
      this.close();
      throw error;
    }
    this.pageCount = pdfium.FPDF_GetPageCount(this.handle);
    this.isEncrypted = pdfium.EPDF_IsEncrypted(this.handle);
  }

  openPage(pageIndex) {
    const pageHandle = this.pdfium.FPDF_LoadPage(this.handle, pageIndex);
    if (!pageHandle) {
      throw new AppError(
        'damagedPdf',
        `PDFium cannot load pageIndex ${pageIndex} of ${this.pageCount}`,
      );
    }
    return pageHandle;
  }

  /** Returns a page handle that stays loaded: parsing a dense sheet takes up to a second. */
  loadPage(pageIndex) {
    const pageHandle =
      this.pageHandles.get(pageIndex) ?? this.openPage(pageIndex);
    this.pageHandles.delete(pageIndex);
    this.pageHandles.set(pageIndex, pageHandle);
    if (this.pageHandles.size > MAX_LOADED_PAGES) {
      const [[oldestIndex, oldestHandle]] = this.pageHandles;
      this.pageHandles.delete(oldestIndex);
      this.pdfium.FPDF_ClosePage(oldestHandle);
    }
    return pageHandle;
  }

  /** Calls `callback(pageHandle)` without evicting the pages that the Viewer shows. */
  withPage(pageIndex, callback) {
    if (this.pageHandles.has(pageIndex)) {
      return callback(this.pageHandles.get(pageIndex));
    }
    const pageHandle = this.openPage(pageIndex);
    try {
      return callback(pageHandle);
    } finally {
      this.pdfium.FPDF_ClosePage(pageHandle);
    }
  }

  /** Returns the bytes of a full save. */
  save() {
    const {pdfium} = this;
    const writer = pdfium.PDFiumExt_OpenFileWriter();
    try {
      if (!pdfium.PDFiumExt_SaveAsCopy(this.handle, writer)) {
        throw new AppError('damagedPdf', 'PDFium cannot save the document');
      }
      const byteCount = pdfium.PDFiumExt_GetFileWriterSize(writer);
      return withBuffer(pdfium, byteCount, pointer => {
        pdfium.PDFiumExt_GetFileWriterData(writer, pointer, byteCount);
        return pdfium.pdfium.HEAPU8.slice(pointer, pointer + byteCount);
      });
    } finally {
      pdfium.PDFiumExt_CloseFileWriter(writer);
    }
  }

  closeHandles() {
    this.pageHandles.forEach(pageHandle =>
      this.pdfium.FPDF_ClosePage(pageHandle),
    );
    this.pageHandles.clear();
    this.pdfium.FPDF_CloseDocument(this.handle);
  }

  /** Discards the parsed pages and fonts. */
  reopen() {
    this.closeHandles();
    this.handle = this.pdfium.FPDF_LoadCustomDocument(
      this.fileAccess,
      this.password,
    );
  }

  close() {
    const {pdfium} = this;
    this.closeHandles();
    pdfium.pdfium.wasmExports.free(this.fileAccess);
    pdfium.pdfium.removeFunction(this.readBlock);
  }
}

/** Opens `bytes`, calls the synchronous `callback(document)` and closes the document. */
export function withPdfiumDocument(pdfium, bytes, password, callback) {
  const document = new PdfiumDocument(pdfium, bytes, password);
  try {
    return callback(document);
  } finally {
    document.close();
  }
}
