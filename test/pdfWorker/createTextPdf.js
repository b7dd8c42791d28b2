import {degrees, PDFDocument, StandardFonts} from 'pdf-lib';
import {encryptPdf} from '../../pdf-worker/pdfium/encryption';
import {createNodeHost} from './createNodeHost';

/** Resolves a pdf-lib document with one 400 x 300 pt page per entry: a text at (50, 200), or `{text, rotation}`. */
export async function createTextDocument(entries) {
  const pdfDocument = await PDFDocument.create();
  const font = await pdfDocument.embedFont(StandardFonts.Helvetica);
  for (const entry of entries) {
    const {text, rotation = 0} =
      typeof entry === 'string' ? {text: entry} : entry;
    const page = pdfDocument.addPage([400, 300]);
    page.setRotation(degrees(rotation));
    if (text) {
      page.drawText(text, {font, size: 12, x: 50, y: 200});
    }
  }
  return pdfDocument;
}

export async function createTextPdf(entries) {
  const pdfDocument = await createTextDocument(entries);
  return pdfDocument.save({useObjectStreams: false});
}

/** Resolves `bytes` protected with `userPassword`. */
export async function protectPdf(bytes, userPassword, permissions = -4) {
  const encryption = {userPassword, ownerPassword: 'owner', permissions};
  return encryptPdf(bytes, encryption, createNodeHost());
}
