import {PDFName} from 'pdf-lib';
import {
  decodeBounds,
  decodeNumber,
  getBounds,
  getDictionaries,
  getDictionary,
  getNumber,
  getText,
} from '../pdfLib/readObjects';

const LETTER_BOX = [0, 0, 612, 792];

function getInheritedEntry(node, key) {
  return node.context.lookup(node.getInheritableAttribute(PDFName.of(key)));
}

function hasArea(box) {
  return Boolean(box) && box[2] > box[0] && box[3] > box[1];
}

/** Follows PDFium, which draws the page: the CropBox clipped to the MediaBox, and Letter when that is missing. */
function readBox(node) {
  const declaredBox = decodeBounds(getInheritedEntry(node, 'MediaBox'));
  const mediaBox = hasArea(declaredBox) ? declaredBox : LETTER_BOX;
  const cropBox = decodeBounds(getInheritedEntry(node, 'CropBox')) ?? mediaBox;
  const box = [
    Math.max(mediaBox[0], cropBox[0]),
    Math.max(mediaBox[1], cropBox[1]),
    Math.min(mediaBox[2], cropBox[2]),
    Math.min(mediaBox[3], cropBox[3]),
  ];
  return hasArea(box) ? box : mediaBox;
}

function readRotation(node) {
  const degrees = decodeNumber(getInheritedEntry(node, 'Rotate')) ?? 0;
  return (((Math.trunc(degrees / 90) % 4) + 4) % 4) * 90;
}

/** Map viewports (/GEO) have no /X array, so the filter leaves them out. */
function readViewports(node) {
  return getDictionaries(node, 'VP')
    .map(viewport => {
      const measure = getDictionary(viewport, 'Measure');
      const [numberFormat] = getDictionaries(measure, 'X');
      return {
        bounds: getBounds(viewport, 'BBox'),
        realPerPoint: getNumber(numberFormat, 'C'),
        unitLabel: getText(numberFormat, 'U')?.trim() ?? '',
        ratioLabel: getText(measure, 'R')?.trim() ?? '',
      };
    })
    .filter(viewport => viewport.bounds && viewport.realPerPoint > 0);
}

export function readPageGeometry({node}) {
  const userUnit = getNumber(node, 'UserUnit');
  return {
    box: readBox(node),
    rotation: readRotation(node),
    userUnit: userUnit > 0 ? userUnit : 1,
    viewports: readViewports(node),
  };
}
