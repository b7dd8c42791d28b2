import {PDFArray, PDFDict, PDFName, PDFRawStream} from 'pdf-lib';
import {getBoundsSize, transformBounds} from 'markup/geometry/bounds';
import {
  createRotationMatrix,
  IDENTITY_MATRIX,
  multiplyMatrices,
} from 'markup/geometry/matrix';
import {listPageAnnotations} from '../annotations/annotationThreads';
import {registerStream} from '../annotations/pdfValues';
import {formatMatrix} from '../drawing/operators';
import {addResource} from '../drawing/painter';
import {
  getBounds,
  getDictionary,
  getEntry,
  getNumber,
  getNumbers,
  getText,
} from '../pdfLib/readObjects';
import {ANNOTATION_FLAGS} from './annotationWriter';

const INTERACTIVE_SUBTYPES = ['Link', 'Widget'];
const INVISIBLE_FLAGS = ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView;

function hasFlags(dictionary, flags) {
  return ((getNumber(dictionary, 'F') ?? 0) & flags) !== 0;
}

function isDrawn(dictionary) {
  const isReply =
    getEntry(dictionary, 'IRT') && getText(dictionary, 'RT') !== 'Group';
  return (
    !isReply &&
    getText(dictionary, 'Subtype') !== 'Popup' &&
    !hasFlags(dictionary, INVISIBLE_FLAGS)
  );
}

/** Returns the reference to the normal appearance, in its current state if it has several. */
function getAppearanceRef(dictionary) {
  const appearances = getDictionary(dictionary, 'AP');
  const states = getEntry(appearances, 'N');
  const ref =
    states instanceof PDFDict
      ? states.get(getEntry(dictionary, 'AS'))
      : appearances?.get(PDFName.of('N'));
  return dictionary.context.lookup(ref) instanceof PDFRawStream
    ? ref
    : undefined;
}

/** Fits the form's transformed box to /Rect (ISO 32000-1, 12.5.5). Returns undefined for an empty box. */
function getPlacementMatrix(dictionary, form) {
  const rectangle = getBounds(dictionary, 'Rect');
  const formBox = getBounds(form.dict, 'BBox');
  if (!rectangle || !formBox) {
    return undefined;
  }
  const formMatrix = getNumbers(form.dict, 'Matrix');
  const box = transformBounds(
    formMatrix.length === 6 ? formMatrix : IDENTITY_MATRIX,
    formBox,
  );
  const scaleX = getBoundsSize(rectangle).width / getBoundsSize(box).width;
  const scaleY = getBoundsSize(rectangle).height / getBoundsSize(box).height;
  const x = rectangle[0] - box[0] * scaleX;
  const y = rectangle[1] - box[1] * scaleY;
  const matrix = [scaleX, 0, 0, scaleY, x, y];
  return matrix.every(Number.isFinite) ? matrix : undefined;
}

/** An annotation with the NoRotate flag stays upright on a rotated page, pivoting on its top left corner. */
function getUprightMatrix(dictionary, pageRotation) {
  if (!hasFlags(dictionary, ANNOTATION_FLAGS.noRotate)) {
    return IDENTITY_MATRIX;
  }
  const [left, , , top] = getBounds(dictionary, 'Rect');
  return multiplyMatrices(
    [1, 0, 0, 1, -left, -top],
    createRotationMatrix(pageRotation, left, top),
  );
}

function paintAnnotation(dictionary, appearanceRef, pageRotation, resources) {
  const {context} = dictionary;
  const form = context.lookup(appearanceRef);
  const matrix = getPlacementMatrix(dictionary, form);
  if (!matrix) {
    return '';
  }
  // An appearance may omit its subtype, and takes the layer of its annotation.
  form.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  if (getDictionary(dictionary, 'OC')) {
    form.dict.set(PDFName.of('OC'), dictionary.get(PDFName.of('OC')));
  }
  const blendMode = getText(dictionary, 'BM');
  const blendOperator = blendMode
    ? `${addResource(resources, 'ExtGState', context.register(context.obj({BM: blendMode})))} gs`
    : '';
  const formName = addResource(resources, 'XObject', appearanceRef);
  const uprightMatrix = multiplyMatrices(
    matrix,
    getUprightMatrix(dictionary, pageRotation),
  );
  return `q ${blendOperator} ${formatMatrix(uprightMatrix)} cm ${formName} Do Q\n`;
}

/**
 * Removes the page's markup annotations and returns operators that draw them. Links and form fields
 * stay, and so does an annotation without an appearance stream, since only a viewer can draw it.
 */
export function flattenAnnotations(pageNode, pageRotation, resources) {
  const keptAnnotations = [];
  let contents = '';
  for (const {dictionary, ref} of listPageAnnotations(pageNode)) {
    const isInteractive = INTERACTIVE_SUBTYPES.includes(
      getText(dictionary, 'Subtype'),
    );
    const appearanceRef = getAppearanceRef(dictionary);
    if (isInteractive || (isDrawn(dictionary) && !appearanceRef)) {
      dictionary.delete(PDFName.of('Popup'));
      dictionary.delete(PDFName.of('IRT'));
      keptAnnotations.push(ref ?? dictionary);
    } else if (isDrawn(dictionary)) {
      contents += paintAnnotation(
        dictionary,
        appearanceRef,
        pageRotation,
        resources,
      );
    }
  }
  pageNode.set(PDFName.of('Annots'), pageNode.context.obj(keptAnnotations));
  return contents;
}

/** Draws `contents` over the page, unaffected by the graphics state that the page's own content leaves. */
export function drawOverPage(pdfPage, box, contents, resources) {
  const {node} = pdfPage;
  const {context} = node;
  const formRef = registerStream(context, contents, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: box,
    Resources: resources,
  });
  const stored = node.Contents();
  const storedRefs =
    stored instanceof PDFArray
      ? stored.asArray()
      : [node.get(PDFName.of('Contents'))].filter(() => stored);
  // Pages can share one content array, which newXObject would extend for all of them.
  node.set(PDFName.of('Contents'), context.obj(storedRefs));
  // This also wraps the existing content in q and Q.
  const formName = node.newXObject('Markups', formRef);
  node.addContentStream(registerStream(context, `${formName} Do`));
}
