// Bounds are [minX, minY, maxX, maxY].
import {transformCoordinates} from './matrix';

/** `coordinates` is [x0, y0, x1, y1, ...]. */
export function calculateBounds(coordinates) {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    minX = x < minX ? x : minX;
    maxX = x > maxX ? x : maxX;
    minY = y < minY ? y : minY;
    maxY = y > maxY ? y : maxY;
  }
  return [minX, minY, maxX, maxY];
}

export function mergeBounds(boundsList) {
  return calculateBounds(boundsList.flat());
}

export function expandBounds(bounds, margin) {
  return [
    bounds[0] - margin,
    bounds[1] - margin,
    bounds[2] + margin,
    bounds[3] + margin,
  ];
}

/** Returns the four corners as coordinates, counterclockwise (y up) from (minX, minY). */
export function getBoundsCorners([minX, minY, maxX, maxY]) {
  return [minX, minY, maxX, minY, maxX, maxY, minX, maxY];
}

export function getBoundsCenter(bounds) {
  return [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
}

export function getBoundsSize(bounds) {
  return {width: bounds[2] - bounds[0], height: bounds[3] - bounds[1]};
}

export function transformBounds(matrix, bounds) {
  return calculateBounds(
    transformCoordinates(matrix, getBoundsCorners(bounds)),
  );
}

export function doBoundsIntersect(first, second) {
  return (
    first[0] <= second[2] &&
    first[2] >= second[0] &&
    first[1] <= second[3] &&
    first[3] >= second[1]
  );
}

export function isPointInBounds(bounds, x, y, margin = 0) {
  return (
    x >= bounds[0] - margin &&
    x <= bounds[2] + margin &&
    y >= bounds[1] - margin &&
    y <= bounds[3] + margin
  );
}
