// Pen and highlighter geometry holds all strokes in sequence. `properties.strokeOffsets` has
// the index in the geometry at which each stroke starts.
import {
  calculateBounds,
  doBoundsIntersect,
  expandBounds,
} from './geometry/bounds';
import {flattenPath} from './geometry/path';
import {
  calculateDistance,
  getVertices,
  interpolatePoint,
  isPointNearPolyline,
  simplifyPolyline,
} from './geometry/polyline';
import {getDrawnStyle} from './style';
import {withProperties} from './transform';

// Screen points by which a stored stroke may differ from the drawn one.
const SIMPLIFY_TOLERANCE = 0.6;
// A turn with a smaller cosine (over 70 degrees) stays a corner.
const MIN_SMOOTH_TURN_COSINE = 0.34;

export function getStrokes(markup) {
  const {strokeOffsets = [0]} = markup.properties;
  return strokeOffsets.map((offset, strokeIndex) =>
    markup.geometry.slice(offset, strokeOffsets[strokeIndex + 1]),
  );
}

function withStrokes(markup, strokes) {
  let offset = 0;
  const strokeOffsets = strokes.map(stroke => {
    offset += stroke.length;
    return offset - stroke.length;
  });
  return withProperties({...markup, geometry: strokes.flat()}, {strokeOffsets});
}

export function simplifyStroke(points, {zoom = 1}) {
  return simplifyPolyline(points, SIMPLIFY_TOLERANCE / zoom).map(
    value => Math.round(value * 100) / 100,
  );
}

export function appendStroke(markup, points, context) {
  const stroke = simplifyStroke(points, context);
  return withStrokes(markup, [...getStrokes(markup), stroke]);
}

/** Returns the unit tangent at the vertex that starts at `index`, or [0, 0] at an end or a corner. */
function calculateTangent(stroke, index) {
  if (index === 0 || index === stroke.length - 2) {
    return [0, 0];
  }
  const inX = stroke[index] - stroke[index - 2];
  const inY = stroke[index + 1] - stroke[index - 1];
  const outX = stroke[index + 2] - stroke[index];
  const outY = stroke[index + 3] - stroke[index + 1];
  const lengthProduct = Math.hypot(inX, inY) * Math.hypot(outX, outY);
  if (inX * outX + inY * outY <= MIN_SMOOTH_TURN_COSINE * lengthProduct) {
    return [0, 0];
  }
  const length = Math.hypot(inX + outX, inY + outY);
  return [(inX + outX) / length, (inY + outY) / length];
}

/** Returns a smooth path through every point of the stroke. */
export function createStrokePath(stroke) {
  const [x, y] = stroke;
  if (stroke.length === 2) {
    // Some renderers draw no round caps on a segment of zero length.
    return {commands: 'ML', coordinates: [x, y, x + 0.01, y]};
  }
  const coordinates = [x, y];
  let startTangent = [0, 0];
  for (let index = 2; index < stroke.length; index += 2) {
    const startX = stroke[index - 2];
    const startY = stroke[index - 1];
    const endX = stroke[index];
    const endY = stroke[index + 1];
    const endTangent = calculateTangent(stroke, index);
    const controlLength = Math.hypot(endX - startX, endY - startY) / 3;
    coordinates.push(
      startX + startTangent[0] * controlLength,
      startY + startTangent[1] * controlLength,
      endX - endTangent[0] * controlLength,
      endY - endTangent[1] * controlLength,
      endX,
      endY,
    );
    startTangent = endTangent;
  }
  return {commands: `M${'C'.repeat(stroke.length / 2 - 1)}`, coordinates};
}

function samplePolyline(points, spacing) {
  return getVertices(points).flatMap((end, index, vertices) => {
    const start = vertices[Math.max(0, index - 1)];
    const count = Math.floor(calculateDistance(start, end) / spacing) + 1;
    return Array.from({length: count}, (_, step) =>
      interpolatePoint(start, end, (step + 1) / count),
    );
  });
}

function isStrokeTouched(stroke, eraserPoints, distance) {
  const path = createStrokePath(stroke);
  const eraserBounds = expandBounds(calculateBounds(eraserPoints), distance);
  if (!doBoundsIntersect(calculateBounds(path.coordinates), eraserBounds)) {
    return false;
  }
  const [polyline] = flattenPath(path);
  return samplePolyline(eraserPoints, distance).some(([x, y]) =>
    isPointNearPolyline(polyline, x, y, distance),
  );
}

function isInkType(type) {
  return type === 'pen' || type === 'highlighter';
}

/**
 * Removes each stroke within `radius` of the eraser's path. Returns the same markup when no
 * stroke is touched or it is not ink, and null when no stroke remains.
 */
export function eraseStrokes(markup, eraserPoints, radius) {
  if (!isInkType(markup.type)) {
    return markup;
  }
  const distance = radius + getDrawnStyle(markup).width / 2;
  const strokes = getStrokes(markup);
  const remainingStrokes = strokes.filter(
    stroke => !isStrokeTouched(stroke, eraserPoints, distance),
  );
  if (remainingStrokes.length === strokes.length) {
    return markup;
  }
  return remainingStrokes.length > 0
    ? withStrokes(markup, remainingStrokes)
    : null;
}
