import {loadPdfium} from './loadPdfium';
import {PdfiumDocument} from './PdfiumDocument';

function evictDocument(host) {
  host.state.openDocument?.document.close();
  host.state.openDocument = null;
}

/** Closes the open document and frees its bytes, so nothing that was parsed from them may be in use. */
export function closeDocument(_params, host) {
  const buffer = host.state.openDocument?.document.bytes.buffer;
  evictDocument(host);
  // The garbage collector would keep them until after the next file has been read. iOS has `transfer` from 17.4.
  buffer?.transfer?.(0);
}

/**
 * Resolves the PdfiumDocument of `source`, which stays open until another is requested.
 * Stored files are never overwritten, so a path identifies its content. Do not modify the document.
 */
export async function openDocument({path, password}, host) {
  const cached = host.state.openDocument;
  if (cached?.path === path && cached.password === (password ?? '')) {
    return cached.document;
  }
  evictDocument(host);
  const [pdfium, bytes] = await Promise.all([
    loadPdfium(host),
    host.readFile(path),
  ]);
  const document = new PdfiumDocument(pdfium, bytes, password);
  host.state.openDocument = {path, password: password ?? '', document};
  return document;
}
