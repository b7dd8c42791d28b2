import {
  calculateBounds,
  expandBounds,
  getBoundsSize,
  isPointInBounds,
} from '../../geometry/bounds';
import {flattenPath} from '../../geometry/path';
import {calculateSignedArea, getVertices} from '../../geometry/polyline';

// A fraction of the rectangle's size.
const TOLERANCE = 0.02;

function listPolylines(primitives) {
  return primitives.flatMap(({path}) => (path ? flattenPath(path) : []));
}

/** Returns true when `clipPrimitives` are one upright rectangle that contains the paths of `primitives`. */
export function isInsideRectangle(primitives, clipPrimitives) {
  const outlines = listPolylines(clipPrimitives);
  if (outlines.length !== 1) {
    return false;
  }
  const bounds = calculateBounds(outlines[0]);
  const {width, height} = getBoundsSize(bounds);
  const area = Math.abs(calculateSignedArea(outlines[0]));
  const visibleBounds = expandBounds(
    bounds,
    Math.max(width, height) * TOLERANCE,
  );
  return (
    area >= width * height * (1 - TOLERANCE) &&
    listPolylines(primitives)
      .flatMap(getVertices)
      .every(([x, y]) => isPointInBounds(visibleBounds, x, y))
  );
}
