import {PDFName} from 'pdf-lib';
import {createDate, createText, registerStream} from '../annotations/pdfValues';
import {createSnapshot, writePrivateData} from '../annotations/privateData';
import {getRawElements} from '../pdfLib/readObjects';

export const ANNOTATION_FLAGS = {
  hidden: 2,
  print: 4,
  noZoom: 8,
  noRotate: 16,
  noView: 32,
  locked: 128,
};

/** Returns an /AP dictionary. Its form is in page space, so that no viewer scales it to fit /Rect. */
export function createAppearance(context, rectangle, contents, resources) {
  const form = {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: rectangle,
    Resources: resources,
  };
  return {N: registerStream(context, contents, form)};
}

/** Adds annotations to one page, and records in the set `modifiedObjects` what an incremental update must repeat. */
export function createAnnotationWriter(pdfPage, modifiedObjects) {
  const {node} = pdfPage;
  const {context} = node;
  // A new array: the page may share its /Annots with another page.
  const annotationList = context.obj(getRawElements(node, 'Annots'));
  const refsByDirectRoot = new Map();

  function markPageModified() {
    node.set(PDFName.of('Annots'), annotationList);
    modifiedObjects.add(node);
  }

  return {
    /** `record` supplies the name, author and dates. Returns `{dictionary, ref}`. */
    addAnnotation(record, entries, privateData) {
      const dictionary = context.obj({
        Type: 'Annot',
        P: pdfPage.ref,
        NM: createText(record.id),
        T: createText(record.importedAuthorName ?? record.authorName),
        CreationDate: createDate(record.createdAt),
        M: createDate(record.modifiedAt),
        ...entries,
      });
      const snapshot = createSnapshot(dictionary);
      writePrivateData(dictionary, {...privateData, snapshot});
      const ref = context.register(dictionary);
      annotationList.push(ref);
      markPageModified();
      return {dictionary, ref};
    },

    /** Returns `{dictionary, ref}` for a thread's root. /IRT needs a reference, so a direct dictionary becomes indirect. */
    referToThread({root, ref}) {
      if (!ref && !refsByDirectRoot.has(root)) {
        refsByDirectRoot.set(root, context.register(root));
        annotationList.set(
          annotationList.indexOf(root),
          refsByDirectRoot.get(root),
        );
        markPageModified();
      }
      return {dictionary: root, ref: ref ?? refsByDirectRoot.get(root)};
    },
  };
}
