import {calculateBounds, getBoundsCenter} from '../geometry/bounds';
import {
  calculateSegmentDistance,
  getVertices,
  removeRepeatedVertices,
} from '../geometry/polyline';

const CONTACT_DISTANCE = 1e-6;

function getEdges(coordinates) {
  return getVertices(coordinates).map((start, index, vertices) => [
    ...start,
    ...vertices[(index + 1) % vertices.length],
  ]);
}

function getSide([startX, startY, endX, endY], x, y) {
  return (endX - startX) * (y - startY) - (endY - startY) * (x - startX);
}

function doesStraddle(edge, [startX, startY, endX, endY]) {
  const length = Math.hypot(edge[2] - edge[0], edge[3] - edge[1]);
  const startOffset = getSide(edge, startX, startY) / length;
  const endOffset = getSide(edge, endX, endY) / length;
  return (
    Math.min(startOffset, endOffset) < -CONTACT_DISTANCE &&
    Math.max(startOffset, endOffset) > CONTACT_DISTANCE
  );
}

function doesTouch(edge, [startX, startY, endX, endY]) {
  return (
    calculateSegmentDistance(startX, startY, ...edge) < CONTACT_DISTANCE ||
    calculateSegmentDistance(endX, endY, ...edge) < CONTACT_DISTANCE
  );
}

function doEdgesMeet(first, second) {
  return (
    (doesStraddle(first, second) && doesStraddle(second, first)) ||
    doesTouch(first, second) ||
    doesTouch(second, first)
  );
}

/** Contact counts too: a figure of eight through a shared vertex has no meaningful shoelace area. */
export function isSelfIntersecting(coordinates) {
  const edges = getEdges(removeRepeatedVertices(coordinates, true));
  return edges.some((edge, index) =>
    edges
      .slice(index + 2, index === 0 ? -1 : undefined)
      .some(otherEdge => doEdgesMeet(edge, otherEdge)),
  );
}

/** Returns the middle of the widest span inside the outline at half its height. */
export function findInteriorPoint(coordinates) {
  const [centerX, y] = getBoundsCenter(calculateBounds(coordinates));
  const crossings = getEdges(coordinates)
    .filter(([, startY, , endY]) => startY > y !== endY > y)
    .map(
      ([startX, startY, endX, endY]) =>
        startX + ((y - startY) / (endY - startY)) * (endX - startX),
    )
    .sort((first, second) => first - second);
  let x = centerX;
  let widestSpan = 0;
  for (let index = 0; index < crossings.length; index += 2) {
    const span = crossings[index + 1] - crossings[index];
    if (span > widestSpan) {
      widestSpan = span;
      x = crossings[index] + span / 2;
    }
  }
  return [x, y];
}
