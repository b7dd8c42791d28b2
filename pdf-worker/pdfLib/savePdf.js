import {PDFArray, PDFDict, PDFRef, PDFStream, PDFWriter} from 'pdf-lib';
import {encryptPdf} from '../pdfium/encryption';
import {groupIntoChunks, serializeFile} from './serializeObjects';

function getChildObjects(object) {
  if (object instanceof PDFDict) {
    return object.values();
  }
  if (object instanceof PDFArray) {
    return object.asArray();
  }
  return object instanceof PDFStream ? [object.dict] : [];
}

/** pdf-lib writes every object that it has parsed, including the content of removed pages and annotations. */
function deleteUnreachableObjects(context) {
  const reachableReferences = new Set();
  const pendingObjects = [context.trailerInfo.Root, context.trailerInfo.Info];
  while (pendingObjects.length > 0) {
    const object = pendingObjects.pop();
    if (!(object instanceof PDFRef)) {
      getChildObjects(object).forEach(child => pendingObjects.push(child));
    } else if (!reachableReferences.has(object)) {
      reachableReferences.add(object);
      pendingObjects.push(context.lookup(object));
    }
  }
  for (const [reference] of context.enumerateIndirectObjects()) {
    if (!reachableReferences.has(reference)) {
      context.delete(reference);
    }
  }
}

async function prepareContext(pdfDocument) {
  await pdfDocument.flush();
  deleteUnreachableObjects(pdfDocument.context);
  return pdfDocument.context;
}

/** Resolves the bytes of a full save without unreachable objects, encrypted again if the source was. */
export async function savePdf({pdfDocument, encryption}, host) {
  const context = await prepareContext(pdfDocument);
  const bytes = await PDFWriter.forContext(
    context,
    Infinity,
  ).serializeToBuffer();
  return encryption ? encryptPdf(bytes, encryption, host) : bytes;
}

/** Writes the same to `outputPath`. Unless it must be encrypted, the file is never whole in memory. */
export async function writePdf(pdf, outputPath, host, onProgress) {
  if (pdf.encryption) {
    await host.writeFile(outputPath, await savePdf(pdf, host), onProgress);
    return;
  }
  const context = await prepareContext(pdf.pdfDocument);
  await host.writeFile(outputPath, new Uint8Array());
  let progress = 0;
  const parts = serializeFile(context, fraction => (progress = fraction));
  for (const chunk of groupIntoChunks(parts)) {
    await host.appendFile(outputPath, chunk);
    onProgress?.(progress);
  }
}
