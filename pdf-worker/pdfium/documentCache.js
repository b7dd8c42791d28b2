import {loadPdfium} from './loadPdfium';
import {PdfiumDocument} from './PdfiumDocument';

export function closeDocument(_params, host) {
  host.state.openDocument?.document.close();
  host.state.openDocument = null;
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
  // A queued request for a file that has since been replaced fails here, and leaves the current one open.
  const [pdfium, bytes] = await Promise.all([
    loadPdfium(host),
    host.readFile(path, () => closeDocument({}, host)),
  ]);
  const document = new PdfiumDocument(pdfium, bytes, password);
  host.state.openDocument = {path, password: password ?? '', document};
  return document;
}

export async function preloadDocument({source}, host) {
  await openDocument(source, host);
}
