import {PDFName} from 'pdf-lib';
import {
  decodeText,
  getDictionary,
  getElements,
  getEntry,
  getText,
} from '../pdfLib/readObjects';

const TYPES_BY_INTENT = {
  CircleDimension: 'length',
  FreeTextCallout: 'callout',
  LineDimension: 'length',
  PolygonCloud: 'cloud',
  PolygonCount: 'symbol',
  PolygonDimension: 'area',
  PolygonRadius: 'radius',
  PolygonVolume: 'volume',
  PolyLineDimension: 'length',
  SquareImage: 'image',
};

const TYPES_BY_SUBTYPE = {
  Circle: 'ellipse',
  FreeText: 'text',
  Highlight: 'highlighter',
  Ink: 'pen',
  Line: 'line',
  Polygon: 'polygon',
  PolyLine: 'polyline',
  Square: 'rectangle',
  Squiggly: 'highlighter',
  Stamp: 'stamp',
  StrikeOut: 'highlighter',
  Underline: 'highlighter',
};

function hasArrowhead(dictionary) {
  return getElements(getEntry(dictionary, 'LE')).some(
    ending => ending instanceof PDFName && decodeText(ending).includes('Arrow'),
  );
}

/** Returns the Keelmark markup type that is nearest to the annotation. /Subj is free text and is not used. */
export function getNearestMarkupType(dictionary) {
  const subtype = getText(dictionary, 'Subtype');
  const intent = getText(dictionary, 'IT');
  const isCloudy = getText(getDictionary(dictionary, 'BE'), 'S') === 'C';
  if (intent === 'PolyLineDimension' && !getEntry(dictionary, 'RiseDrop')) {
    return 'perimeter';
  }
  if (Object.hasOwn(TYPES_BY_INTENT, intent)) {
    return TYPES_BY_INTENT[intent];
  }
  if (isCloudy && subtype !== 'FreeText') {
    return 'cloud';
  }
  if (subtype === 'Line' && hasArrowhead(dictionary)) {
    return 'arrow';
  }
  if (subtype === 'Ink' && getText(dictionary, 'BM') === 'Multiply') {
    return 'highlighter';
  }
  return Object.hasOwn(TYPES_BY_SUBTYPE, subtype)
    ? TYPES_BY_SUBTYPE[subtype]
    : 'note';
}
