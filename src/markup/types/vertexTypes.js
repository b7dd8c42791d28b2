import {calculateBounds} from '../geometry/bounds';
import {createFrame} from '../geometry/frame';
import {createPolygonPath} from '../geometry/path';
import {calculateDistance, getVertices} from '../geometry/polyline';
import {createPathPrimitive, getShapePaint} from '../primitives';
import {rotateGeometry} from '../transform';
import {
  createRotateHandle,
  getInsertHandles,
  getVertexHandles,
  moveVertexHandle,
} from './handles';
import {drawOpenLine} from './lineEnds';
import {FILL_OPTIONS, LINE_END_OPTIONS, STROKE_OPTIONS} from './styleOptions';

// User space units. Closer points are one vertex, as after a double tap.
const MIN_SEGMENT_LENGTH = 0.05;

function removeRepeatedVertices(points, isClosed) {
  const isApart = (first, second) =>
    calculateDistance(first, second) >= MIN_SEGMENT_LENGTH;
  const vertices = getVertices(points).filter(
    (vertex, index, all) => index === 0 || isApart(vertex, all[index - 1]),
  );
  if (isClosed && !isApart(vertices[0], vertices[vertices.length - 1])) {
    vertices.pop();
  }
  return vertices.flat();
}

export function getGeometryFrame(markup) {
  return createFrame(calculateBounds(markup.geometry));
}

/** Behaviour of the types whose geometry is two points. */
export const segmentBehavior = {
  gesture: 'drag',
  minPointCount: 2,
  maxPointCount: 2,
  create: points => ({
    geometry: removeRepeatedVertices([
      ...points.slice(0, 2),
      ...points.slice(-2),
    ]),
  }),
  getFrame: getGeometryFrame,
  getHandles: markup => getVertexHandles(markup.geometry),
  moveHandle: moveVertexHandle,
  rotate: rotateGeometry,
};

/** Behaviour of the types whose geometry is any number of vertices. */
export function createVertexBehavior({isClosed, canRotate}) {
  return {
    gesture: 'vertices',
    minPointCount: isClosed ? 3 : 2,
    maxPointCount: Infinity,
    create: points => ({geometry: removeRepeatedVertices(points, isClosed)}),
    getFrame: getGeometryFrame,
    getHandles(markup, context) {
      const handles = [
        ...getVertexHandles(markup.geometry),
        ...getInsertHandles(markup.geometry, isClosed, context),
      ];
      const frame = getGeometryFrame(markup);
      return canRotate
        ? [
            ...handles,
            createRotateHandle(frame, context, context.page.rotation),
          ]
        : handles;
    },
    moveHandle: moveVertexHandle,
    rotate: rotateGeometry,
  };
}

export const lineType = {
  ...segmentBehavior,
  styleOptions: [...STROKE_OPTIONS, ...LINE_END_OPTIONS],
  draw: (markup, style) => drawOpenLine(markup.geometry, style),
};

export const polylineType = {
  ...lineType,
  ...createVertexBehavior({isClosed: false, canRotate: true}),
};

export const polygonType = {
  ...createVertexBehavior({isClosed: true, canRotate: true}),
  styleOptions: [...STROKE_OPTIONS, ...FILL_OPTIONS],
  draw: (markup, style) => [
    createPathPrimitive(
      createPolygonPath(markup.geometry),
      getShapePaint(style),
    ),
  ],
};
