import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {loadPdfium} from './loadPdfium';
import {withPdfiumDocument} from './PdfiumDocument';

const PRINT_BIT = 1 << 2;
// In a PDF this only qualifies PRINT_BIT, but EPDF_SetEncryption takes it as permission to print.
const HIGH_QUALITY_PRINT_BIT = 1 << 11;

/** Resolves `{bytes, encryption}`: a copy that pdf-lib can load, and what `encryptPdf` needs to restore the protection. */
export async function decryptPdf(encryptedBytes, password, host) {
  const pdfium = await loadPdfium(host);
  return withPdfiumDocument(pdfium, encryptedBytes, password, document => {
    const userPassword = password ?? '';
    const encryption = {
      userPassword,
      // An owner password that the user did not enter cannot be recovered; a random one keeps the restrictions.
      ownerPassword: pdfium.EPDF_IsOwnerUnlocked(document.handle)
        ? userPassword
        : createId(),
      permissions: pdfium.FPDF_GetDocUserPermissions(document.handle),
    };
    if (!pdfium.EPDF_RemoveEncryption(document.handle)) {
      throw new AppError('damagedPdf', 'EPDF_RemoveEncryption failed');
    }
    return {bytes: document.save(), encryption};
  });
}

/** Resolves `bytes` encrypted with AES-256 and the passwords and permissions in `encryption`. */
export async function encryptPdf(bytes, encryption, host) {
  const pdfium = await loadPdfium(host);
  await host.extendTimeout(bytes.length);
  const {userPassword, ownerPassword, permissions} = encryption;
  return withPdfiumDocument(pdfium, bytes, '', document => {
    const isEncrypted = pdfium.EPDF_SetEncryption(
      document.handle,
      userPassword,
      ownerPassword || createId(),
      permissions & PRINT_BIT
        ? permissions
        : permissions & ~HIGH_QUALITY_PRINT_BIT,
    );
    if (!isEncrypted) {
      throw new AppError('damagedPdf', 'EPDF_SetEncryption failed');
    }
    return document.save();
  });
}
