// A frame is a rotated rectangle: {x, y, width, height, rotation}, with (x, y) its centre
// and `rotation` in degrees counterclockwise.
import {getBoundsCenter, getBoundsCorners, getBoundsSize} from './bounds';
import {
  createRotationMatrix,
  invertMatrix,
  transformCoordinates,
  transformPoint,
} from './matrix';

const MIN_FRAME_SIZE = 2;

export function createFrame(bounds, rotation = 0) {
  const [x, y] = getBoundsCenter(bounds);
  return {x, y, ...getBoundsSize(bounds), rotation};
}

/** Returns the matrix from the frame's own axes, with the origin at its centre, to user space. */
export function getFrameMatrix(frame) {
  return createRotationMatrix(frame.rotation, frame.x, frame.y);
}

export function getFrameCorners(frame) {
  const x = frame.width / 2;
  const y = frame.height / 2;
  return transformCoordinates(
    getFrameMatrix(frame),
    getBoundsCorners([-x, -y, x, y]),
  );
}

/**
 * Moves one corner or edge to `point` and keeps the opposite one fixed.
 * `side` is [-1 | 0 | 1, -1 | 0 | 1] along the frame's axes.
 */
export function resizeFrame(frame, side, point, isAspectLocked = false) {
  const [sideX, sideY] = side;
  const matrix = getFrameMatrix(frame);
  const [localX, localY] = transformPoint(invertMatrix(matrix), ...point);
  let width = sideX === 0 ? frame.width : sideX * localX + frame.width / 2;
  let height = sideY === 0 ? frame.height : sideY * localY + frame.height / 2;
  width = Math.max(width, MIN_FRAME_SIZE);
  height = Math.max(height, MIN_FRAME_SIZE);
  if (isAspectLocked) {
    const scale =
      (width * frame.width + height * frame.height) /
      (frame.width ** 2 + frame.height ** 2);
    width = frame.width * scale;
    height = frame.height * scale;
  }
  const [x, y] = transformPoint(
    matrix,
    (sideX * (width - frame.width)) / 2,
    (sideY * (height - frame.height)) / 2,
  );
  return {x, y, width, height, rotation: frame.rotation};
}

export function normalizeDegrees(degrees) {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the direction from `start` to `end`, in degrees counterclockwise from the x axis. */
export function calculateDirection(start, end) {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

/** Returns the nearest multiple of 45 when it is within `tolerance` degrees, otherwise `degrees`. */
export function snapDegrees(degrees, tolerance) {
  const snappedDegrees = Math.round(degrees / 45) * 45;
  return Math.abs(snappedDegrees - degrees) <= tolerance
    ? snappedDegrees
    : degrees;
}
