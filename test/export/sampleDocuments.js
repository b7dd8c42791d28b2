import {
  decodePDFRawStream,
  degrees,
  PDFDocument,
  PDFName,
  PDFRawStream,
  PDFString,
} from 'pdf-lib';
import {getDictionaries} from '../../pdf-worker/pdfLib/readObjects';

export const text = PDFString.of;

/** Resolves a one-page PDF. `editPage(page, pdfDocument)` adds its content. */
export async function createSheet({
  mediaBox = [0, 0, 612, 792],
  cropBox,
  rotation = 0,
  editPage,
  saveOptions,
} = {}) {
  const pdfDocument = await PDFDocument.create();
  const page = pdfDocument.addPage();
  const {context} = pdfDocument;
  page.node.set(PDFName.of('MediaBox'), context.obj(mediaBox));
  page.node.set(PDFName.of('CropBox'), context.obj(cropBox ?? mediaBox));
  page.setRotation(degrees(rotation));
  await editPage?.(page, pdfDocument);
  return pdfDocument.save(saveOptions);
}

/** Adds an annotation as another program would, and returns its reference. */
export function addAnnotation(page, entries) {
  const {context} = page.doc;
  const ref = context.register(
    context.obj({
      Type: 'Annot',
      Subtype: 'Square',
      Rect: [50, 50, 150, 100],
      ...entries,
    }),
  );
  page.node.addAnnot(ref);
  return ref;
}

export function addState(page, parentRef, state, entries) {
  return addAnnotation(page, {
    Subtype: 'Text',
    F: 30,
    IRT: parentRef,
    StateModel: text('Review'),
    State: text(state),
    ...entries,
  });
}

export async function readAnnotations(bytes, pageIndex = 0) {
  const pdfDocument = await PDFDocument.load(bytes);
  return getDictionaries(pdfDocument.getPage(pageIndex).node, 'Annots');
}

/** Resolves the file as another program saves it after `editPage(page, annotationDictionaries)`. */
export async function resaveSheet(bytes, editPage) {
  const pdfDocument = await PDFDocument.load(bytes);
  const page = pdfDocument.getPage(0);
  editPage?.(page, getDictionaries(page.node, 'Annots'));
  return pdfDocument.save();
}

/** Resolves whether `content` is in the file's raw bytes or in any of its streams, referenced or not. */
export async function containsContent(bytes, content) {
  const {context} = await PDFDocument.load(bytes);
  const objectContents = context
    .enumerateIndirectObjects()
    .map(([, object]) => {
      const isCompressed =
        object instanceof PDFRawStream &&
        object.dict.get(PDFName.of('Filter')) === PDFName.of('FlateDecode');
      return isCompressed
        ? decodePDFRawStream(object).decode()
        : object.toString();
    });
  return [bytes, ...objectContents].some(part =>
    Buffer.from(part).includes(content),
  );
}
