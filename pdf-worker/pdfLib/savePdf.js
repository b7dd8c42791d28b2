import {PDFArray, PDFDict, PDFRef, PDFStream} from 'pdf-lib';
import {encryptPdf} from '../pdfium/encryption';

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
export function deleteUnreachableObjects(context) {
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

/** Resolves the bytes of a full save without unreachable objects, encrypted again if the source was. */
export async function savePdf({pdfDocument, encryption}, host) {
  await pdfDocument.flush();
  deleteUnreachableObjects(pdfDocument.context);
  const bytes = await pdfDocument.save({
    addDefaultPage: false,
    useObjectStreams: false,
    updateFieldAppearances: false,
    objectsPerTick: Infinity,
  });
  return encryption ? encryptPdf(bytes, encryption, host) : bytes;
}
