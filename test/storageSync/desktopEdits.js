import {PDFDocument, PDFHexString, PDFName} from 'pdf-lib';

/** Resolves `bytes` with a rectangle annotation on page 1, as desktop software would add it. */
export async function addDesktopAnnotation(bytes, comment) {
  const pdfDocument = await PDFDocument.load(bytes);
  const annotation = pdfDocument.context.obj({
    Type: 'Annot',
    Subtype: 'Square',
    Rect: [200, 100, 260, 160],
    C: [0, 0, 1],
    T: PDFHexString.fromText('Architect'),
    Contents: PDFHexString.fromText(comment),
  });
  pdfDocument
    .getPage(0)
    .node.addAnnot(pdfDocument.context.register(annotation));
  return pdfDocument.save();
}

/** Resolves the comments of the rectangle annotations on page 1, sorted. */
export async function readRectangleComments(bytes) {
  const pdfDocument = await PDFDocument.load(bytes);
  const references = pdfDocument.getPage(0).node.Annots()?.asArray() ?? [];
  return references
    .map(reference => pdfDocument.context.lookup(reference))
    .filter(item => item.get(PDFName.of('Subtype')) === PDFName.of('Square'))
    .map(item => item.lookup(PDFName.of('Contents'))?.decodeText() ?? '')
    .sort();
}
