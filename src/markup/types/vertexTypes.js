import {calculateBounds} from '../geometry/bounds';
import {createFrame} from '../geometry/frame';
import {createPolygonPath} from '../geometry/path';
import {removeRepeatedVertices} from '../geometry/polyline';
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

function getGeometryFrame(markup) {
  return createFrame(calculateBounds(markup.geometry));
}

/** Behaviour of the types whose geometry is two points. */
export const segmentBehavior = {
  gesture: 'drag',
  minPointCount: 2,
  maxPointCount: 2,
  hasHandlesOnStroke: true,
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
    hasHandlesOnStroke: true,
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
