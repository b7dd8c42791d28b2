import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {readForeignAnnotations} from '../annotations/readForeignAnnotations';
import {loadSharedPdf} from '../pdfLib/loadPdf';
import {openDocument} from '../pdfium/documentCache';
import {readUtf16String} from '../pdfium/memory';
import {readNavigation} from './readNavigation';
import {readPageGeometry} from './readPageGeometry';
import {readProtection} from './readProtection';

function readPageLabel({pdfium, handle}, pageIndex) {
  const label = readUtf16String(pdfium, (buffer, byteCount) =>
    pdfium.FPDF_GetPageLabel(handle, pageIndex, buffer, byteCount),
  );
  return label.trim() || String(pageIndex + 1);
}

/**
 * Resolves the structure of a PDF, as `structureSchema` describes it.
 * `knownPages`, `[{id, contentId?}]` in page order, gives the pages identifiers that already exist.
 */
export async function inspect({source, knownPages}, host) {
  const document = await openDocument(source, host);
  const {pdfDocument} = await loadSharedPdf(source, host);
  if (knownPages && knownPages.length !== document.pageCount) {
    throw new AppError(
      'pageCountMismatch',
      `knownPages has ${knownPages.length} entries for ${document.pageCount} pages`,
    );
  }
  const pages = pdfDocument.getPages().map((page, index) => ({
    id: knownPages?.[index].id ?? createId(),
    contentId: knownPages?.[index].contentId ?? createId(),
    label: readPageLabel(document, index),
    ...readPageGeometry(page),
  }));
  return {
    contentVersion: createId(),
    pages,
    ...readNavigation(pdfDocument, pages),
    ...readForeignAnnotations(pdfDocument, pages),
    ...readProtection(document),
    requiresPassword: Boolean(source.password),
  };
}
