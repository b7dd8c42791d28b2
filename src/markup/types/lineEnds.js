import {calculateDirection} from '../geometry/frame';
import {createRotationMatrix} from '../geometry/matrix';
import {
  createEllipsePath,
  createPolygonPath,
  createPolylinePath,
  transformPath,
} from '../geometry/path';
import {calculateDistance, interpolatePoint} from '../geometry/polyline';
import {createPathPrimitive, getStrokePaint} from '../primitives';

const ARROW = [-1, 0.42, 0, 0, -1, -0.42];

// Each path is one unit long, with the line arriving along the x axis at the origin.
// A filled end covers `inset` units of the line, which would show through a translucent colour.
const LINE_ENDS = {
  openArrow: {path: createPolylinePath(ARROW), inset: 0},
  closedArrow: {path: createPolygonPath(ARROW), inset: 1},
  circle: {path: createEllipsePath(0.6, 0.6), inset: 0.3},
  square: {
    path: createPolygonPath([-0.3, -0.3, 0.3, -0.3, 0.3, 0.3, -0.3, 0.3]),
    inset: 0.3,
  },
  slash: {path: createPolylinePath([-0.4, -0.4, 0.4, 0.4]), inset: 0},
  butt: {path: createPolylinePath([0, -0.6, 0, 0.6]), inset: 0},
};

function createLineEnd(endStyle, tip, neighbor, style) {
  const length = calculateDistance(tip, neighbor);
  if (endStyle === 'none' || length === 0) {
    return {point: tip, primitives: []};
  }
  const {path, inset} = LINE_ENDS[endStyle];
  const size = 5 + style.width * 3;
  const matrix = createRotationMatrix(
    calculateDirection(neighbor, tip),
    ...tip,
  );
  const primitive = createPathPrimitive(
    transformPath(matrix, transformPath([size, 0, 0, size, 0, 0], path)),
    {
      ...getStrokePaint(style),
      dash: null,
      fill: inset > 0 ? style.color : null,
      fillOpacity: style.opacity,
    },
  );
  return {
    point: interpolatePoint(
      tip,
      neighbor,
      Math.min(1, (inset * size) / length),
    ),
    primitives: [primitive],
  };
}

/** Draws a polyline with the style's `startStyle` and `endStyle`. */
export function drawOpenLine(coordinates, style) {
  const start = createLineEnd(
    style.startStyle,
    coordinates.slice(0, 2),
    coordinates.slice(2, 4),
    style,
  );
  const end = createLineEnd(
    style.endStyle,
    coordinates.slice(-2),
    coordinates.slice(-4, -2),
    style,
  );
  const path = createPolylinePath([
    ...start.point,
    ...coordinates.slice(2, -2),
    ...end.point,
  ]);
  return [
    createPathPrimitive(path, getStrokePaint(style)),
    ...start.primitives,
    ...end.primitives,
  ];
}
