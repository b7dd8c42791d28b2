import {calculateBounds, expandBounds} from '../geometry/bounds';
import {createFrame, resizeFrame} from '../geometry/frame';
import {transformCoordinates} from '../geometry/matrix';
import {joinPaths} from '../geometry/path';
import {createStrokePath, getStrokes, simplifyStroke} from '../ink';
import {createPathPrimitive, getStrokePaint} from '../primitives';
import {getDrawnStyle} from '../style';
import {rotateGeometry} from '../transform';
import {getBoxHandles} from './boxTypes';
import {STROKE_OPTIONS} from './styleOptions';

function getFrame(markup) {
  const margin = getDrawnStyle(markup).width / 2;
  return createFrame(expandBounds(calculateBounds(markup.geometry), margin));
}

export const penType = {
  gesture: 'freehand',
  minPointCount: 1,
  maxPointCount: Infinity,
  styleOptions: STROKE_OPTIONS,
  create: (points, template, context) => ({
    geometry: simplifyStroke(points, context),
    properties: {strokeOffsets: [0]},
  }),
  draw: (markup, style) => [
    createPathPrimitive(
      joinPaths(getStrokes(markup).map(createStrokePath)),
      getStrokePaint(style),
    ),
  ],
  getFrame,
  getHandles: (markup, context) => getBoxHandles(getFrame(markup), context),
  moveHandle(markup, {values: side}, point) {
    const frame = getFrame(markup);
    const resizedFrame = resizeFrame(frame, side, point);
    const scaleX = resizedFrame.width / frame.width;
    const scaleY = resizedFrame.height / frame.height;
    const offsetX = resizedFrame.x - frame.x * scaleX;
    const offsetY = resizedFrame.y - frame.y * scaleY;
    const matrix = [scaleX, 0, 0, scaleY, offsetX, offsetY];
    return {...markup, geometry: transformCoordinates(matrix, markup.geometry)};
  },
  rotate: rotateGeometry,
};

export const highlighterType = {
  ...penType,
  styleOptions: ['color', 'width', 'opacity'],
};
