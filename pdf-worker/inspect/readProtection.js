const PRINT_BIT = 1 << 2;
const MODIFY_BIT = 1 << 3;
const ANNOTATE_BIT = 1 << 5;
const ASSEMBLE_BIT = 1 << 10;

/** An empty signature field is listed too, but has no contents. */
function listSignatures({pdfium, handle}) {
  const fieldCount = pdfium.FPDF_GetSignatureCount(handle);
  return Array.from({length: fieldCount}, (_, index) =>
    pdfium.FPDF_GetSignatureObject(handle, index),
  ).filter(
    signature => pdfium.FPDFSignatureObj_GetContents(signature, 0, 0) > 0,
  );
}

/** Returns what encryption and signatures say about a PdfiumDocument. */
export function readProtection(document) {
  const {pdfium, handle, isEncrypted} = document;
  const permissionBits = pdfium.FPDF_GetDocPermissions(handle);
  const signatures = listSignatures(document);
  const certificationLevel = signatures
    .map(signature => pdfium.FPDFSignatureObj_GetDocMDPPermission(signature))
    .find(level => level > 0);
  return {
    permissions: {
      canAnnotate: Boolean(permissionBits & ANNOTATE_BIT),
      canModify: Boolean(permissionBits & (MODIFY_BIT | ASSEMBLE_BIT)),
      canPrint: Boolean(permissionBits & PRINT_BIT),
    },
    isEncrypted,
    isSigned: signatures.length > 0,
    certificationLevel: certificationLevel ?? null,
  };
}
