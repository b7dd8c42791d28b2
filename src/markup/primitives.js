// The screen, previews, PDF appearance streams and reports all draw these primitives.
// Coordinates are in user space. Line caps and joins are always round.
import {
  calculateBounds,
  expandBounds,
  isPointInBounds,
  transformBounds,
} from './geometry/bounds';
import {
  createRotationMatrix,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from './geometry/matrix';
import {flattenPath, formatPath} from './geometry/path';
import {isPointInPolygon, isPointNearPolyline} from './geometry/polyline';
import {getDashPattern} from './style';
import {measureText} from './text/measureText';

// Fractions of the font size. Poppins capitals are 0.7 high.
export const CAPITAL_CENTER = 0.35;
const TEXT_ASCENT = 1.05;
const TEXT_DESCENT = 0.35;

const UNIT_SQUARE = [0, 0, 1, 1];

// A lighter fill lets a tap reach whatever lies inside the shape.
const MIN_HIT_FILL_OPACITY = 0.5;

export function createPathPrimitive(
  path,
  {
    stroke = null,
    strokeWidth = 0,
    strokeOpacity = 1,
    dash = null,
    fill = null,
    fillOpacity = 1,
    fillRule = 'nonzero',
  },
) {
  return {
    kind: 'path',
    path,
    d: formatPath(path),
    bounds: expandBounds(calculateBounds(path.coordinates), strokeWidth / 2),
    stroke,
    strokeWidth,
    strokeOpacity,
    dash,
    fill,
    fillOpacity,
    fillRule,
  };
}

export function getStrokePaint(style) {
  return {
    stroke: style.color,
    strokeWidth: style.width,
    strokeOpacity: style.opacity,
    dash: getDashPattern(style),
  };
}

export function getFillPaint(style) {
  return {
    fill: style.fillColor,
    fillOpacity: style.opacity * style.fillOpacity,
  };
}

export function getShapePaint(style) {
  return {...getStrokePaint(style), ...getFillPaint(style)};
}

function getGlyphSpaceBounds(width, fontSize) {
  return [0, -fontSize * TEXT_DESCENT, width, fontSize * TEXT_ASCENT];
}

/** `matrix` has unit scale and puts the origin at the start of the baseline. */
export function createTextPrimitive(
  text,
  matrix,
  {fontSize, isBold, color, opacity},
) {
  const width = measureText(text, fontSize, isBold);
  return {
    kind: 'text',
    text,
    matrix,
    bounds: transformBounds(matrix, getGlyphSpaceBounds(width, fontSize)),
    fontSize,
    width,
    isBold,
    color,
    opacity,
  };
}

export function createCenteredTextPrimitive(text, center, rotation, font) {
  const width = measureText(text, font.fontSize, font.isBold);
  const matrix = multiplyMatrices(
    [1, 0, 0, 1, -width / 2, -font.fontSize * CAPITAL_CENTER],
    createRotationMatrix(rotation, center[0], center[1]),
  );
  return createTextPrimitive(text, matrix, font);
}

/** `matrix` maps the unit square, y up, to the visible part of the image. */
export function createImagePrimitive(mediaId, matrix, crop, opacity) {
  const bounds = transformBounds(matrix, UNIT_SQUARE);
  return {kind: 'image', mediaId, matrix, bounds, crop, opacity};
}

function isPathHit(primitive, x, y, tolerance) {
  const isInteriorHit =
    primitive.fill !== null &&
    (primitive.stroke === null ||
      primitive.fillOpacity >= MIN_HIT_FILL_OPACITY);
  const distance = tolerance + primitive.strokeWidth / 2;
  return flattenPath(primitive.path).some(
    polyline =>
      isPointNearPolyline(polyline, x, y, distance) ||
      (isInteriorHit && isPointInPolygon(polyline, x, y)),
  );
}

export function isPrimitiveHit(primitive, x, y, tolerance) {
  if (!isPointInBounds(primitive.bounds, x, y, tolerance)) {
    return false;
  }
  if (primitive.kind === 'path') {
    return isPathHit(primitive, x, y, tolerance);
  }
  const localPoint = transformPoint(invertMatrix(primitive.matrix), x, y);
  if (primitive.kind === 'image') {
    return isPointInBounds(UNIT_SQUARE, ...localPoint);
  }
  const bounds = getGlyphSpaceBounds(primitive.width, primitive.fontSize);
  return isPointInBounds(bounds, ...localPoint, tolerance);
}
