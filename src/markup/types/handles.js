// A handle is {id, kind, x, y}. Its id is the kind and its arguments, joined by colons.
import {getFrameMatrix} from '../geometry/frame';
import {transformPoint} from '../geometry/matrix';
import {
  calculateDistance,
  getVertices,
  interpolatePoint,
} from '../geometry/polyline';

// Screen points. A handle between two others needs this span to be a separate touch target.
const MIN_SPAN_FOR_MIDDLE_HANDLE = 88;
const ROTATE_HANDLE_OFFSET = 36;

const CORNER_SIDES = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

export function createHandle(kind, values, [x, y]) {
  return {id: [kind, ...values].join(':'), kind, x, y};
}

export function parseHandleId(handleId) {
  const [kind, ...values] = handleId.split(':');
  return {kind, values: values.map(Number)};
}

function hasRoomForMiddleHandle(span, {zoom = 1}) {
  return span * zoom >= MIN_SPAN_FOR_MIDDLE_HANDLE;
}

export function createResizeHandle(frame, side) {
  const point = transformPoint(
    getFrameMatrix(frame),
    (side[0] * frame.width) / 2,
    (side[1] * frame.height) / 2,
  );
  return createHandle('resize', side, point);
}

export function getCornerHandles(frame) {
  return CORNER_SIDES.map(side => createResizeHandle(frame, side));
}

export function getEdgeHandles(frame, context) {
  const sides = [];
  if (hasRoomForMiddleHandle(frame.width, context)) {
    sides.push([0, -1], [0, 1]);
  }
  if (hasRoomForMiddleHandle(frame.height, context)) {
    sides.push([-1, 0], [1, 0]);
  }
  return sides.map(side => createResizeHandle(frame, side));
}

/** The handle is outside the edge that is on top after a turn of `upRotation` (a multiple of 90). */
export function createRotateHandle(frame, {zoom = 1}, upRotation = 0) {
  const extent = upRotation % 180 === 0 ? frame.height : frame.width;
  const matrix = getFrameMatrix({
    ...frame,
    rotation: frame.rotation + upRotation,
  });
  const offset = extent / 2 + ROTATE_HANDLE_OFFSET / zoom;
  return createHandle('rotate', [], transformPoint(matrix, 0, offset));
}

export function getVertexHandles(geometry) {
  return getVertices(geometry).map((vertex, vertexIndex) =>
    createHandle('vertex', [vertexIndex], vertex),
  );
}

/** Dragging an insert handle adds a vertex in the middle of its segment. */
export function getInsertHandles(geometry, isClosed, context) {
  const vertices = getVertices(geometry);
  const starts = isClosed ? vertices : vertices.slice(0, -1);
  return starts.flatMap((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    return hasRoomForMiddleHandle(calculateDistance(start, end), context)
      ? [createHandle('insert', [index + 1], interpolatePoint(start, end, 0.5))]
      : [];
  });
}

export function moveVertexHandle(markup, {kind, values: [vertexIndex]}, point) {
  const geometry = [...markup.geometry];
  geometry.splice(vertexIndex * 2, kind === 'insert' ? 0 : 2, ...point);
  return {...markup, geometry};
}
