// The geometry is the unrotated bounds; `properties.rotation` turns them about their centre.
import {calculateBounds, getBoundsSize} from '../geometry/bounds';
import {
  createFrame,
  getFrameCorners,
  getFrameMatrix,
  resizeFrame,
} from '../geometry/frame';
import {
  createEllipsePath,
  createPolygonPath,
  transformPath,
} from '../geometry/path';
import {createPathPrimitive, getShapePaint} from '../primitives';
import {getSheetScale} from '../style';
import {addRotation} from '../transform';
import {createRotateHandle, getCornerHandles, getEdgeHandles} from './handles';
import {FILL_OPTIONS, STROKE_OPTIONS} from './styleOptions';

// Screen points. A shorter drag is a tap.
const MIN_DRAG_LENGTH = 4;

function getCenteredBounds(x, y, width, height) {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

export function isTap(points, {zoom = 1}) {
  const {width, height} = getBoundsSize(calculateBounds(points));
  return Math.hypot(width, height) * zoom < MIN_DRAG_LENGTH;
}

/** Returns the dragged bounds. A tap gives a saved tool's `shapeSize`, or [] when it has none. */
export function createDraggedBounds(points, template, context) {
  const {shapeSize} = template.properties;
  if (shapeSize && isTap(points, context)) {
    const [width, height] = shapeSize.map(
      length => length * getSheetScale(template),
    );
    return context.page.rotation % 180 === 0
      ? getCenteredBounds(points[0], points[1], width, height)
      : getCenteredBounds(points[0], points[1], height, width);
  }
  const bounds = calculateBounds([...points.slice(0, 2), ...points.slice(-2)]);
  return bounds[0] < bounds[2] && bounds[1] < bounds[3] ? bounds : [];
}

export function getBoxHandles(frame, context) {
  return [
    ...getCornerHandles(frame),
    ...getEdgeHandles(frame, context),
    createRotateHandle(frame, context, context.page.rotation),
  ];
}

function getFrame(markup) {
  return createFrame(
    calculateBounds(markup.geometry),
    markup.properties.rotation,
  );
}

function createBoxType(createOutline) {
  return {
    gesture: 'drag',
    minPointCount: 2,
    maxPointCount: 2,
    styleOptions: [...STROKE_OPTIONS, ...FILL_OPTIONS],
    create: (points, template, context) => ({
      geometry: createDraggedBounds(points, template, context),
    }),
    draw: (markup, style) => [
      createPathPrimitive(
        createOutline(getFrame(markup)),
        getShapePaint(style),
      ),
    ],
    getFrame,
    getHandles: (markup, context) => getBoxHandles(getFrame(markup), context),
    moveHandle(markup, {values: side}, point) {
      const {x, y, width, height} = resizeFrame(getFrame(markup), side, point);
      return {...markup, geometry: getCenteredBounds(x, y, width, height)};
    },
    rotate: addRotation,
  };
}

export const rectangleType = {
  ...createBoxType(frame => createPolygonPath(getFrameCorners(frame))),
  hasHandlesOnStroke: true,
};

export const ellipseType = createBoxType(frame =>
  transformPath(
    getFrameMatrix(frame),
    createEllipsePath(frame.width, frame.height),
  ),
);
