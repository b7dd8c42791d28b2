import {AppError} from 'services/errors';
import {loadSharedPdf} from '../pdfLib/loadPdf';
import {openDocument} from '../pdfium/documentCache';
import {checkHeader, checkTrailer} from './checkFileFormat';

async function openUntrustedDocument(source, host) {
  try {
    return await openDocument(source, host);
  } catch (error) {
    if (error.code === 'damagedPdf') {
      const bytes = await host.readFile(source.path);
      checkHeader(bytes);
      checkTrailer(bytes);
    }
    throw error;
  }
}

async function findParseError(source, host) {
  try {
    await loadSharedPdf(source, host);
    return null;
  } catch (error) {
    if (error.code !== 'damagedPdf') {
      throw error;
    }
    return error;
  }
}

/**
 * Checks that both libraries can read a new file, and resolves the `{path, password}` to use from then on.
 * A file that only PDFium can read is rewritten to `repairedPath`. A password that is not needed is dropped.
 */
export async function validateFile({source, repairedPath}, host) {
  const document = await openUntrustedDocument(source, host);
  const {pdfium, handle, bytes, pageCount, isEncrypted} = document;
  if (!pdfium.FPDF_DocumentHasValidCrossReferenceTable(handle)) {
    checkTrailer(bytes);
  }
  if (pageCount === 0) {
    throw new AppError('damagedPdf', 'The PDF has no pages');
  }
  const password = isEncrypted ? source.password : undefined;
  if (!(await findParseError(source, host))) {
    return {path: source.path, password};
  }
  await host.writeFile(repairedPath, document.save());
  return {path: repairedPath, password};
}
