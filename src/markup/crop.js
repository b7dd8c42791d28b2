import {clampValue} from './geometry/clampValue';

const MIN_CROP_FRACTION = 0.05;

/** `edge` is 'start', 'end' or 'both'. Returns `[start, length]` within 0..1. */
function adjustSpan(start, length, edge, distance) {
  if (edge === 'both') {
    return [clampValue(start + distance, 0, 1 - length), length];
  }
  if (edge === 'end') {
    return [start, clampValue(length + distance, MIN_CROP_FRACTION, 1 - start)];
  }
  const end = start + length;
  const nextStart = Math.max(
    0,
    Math.min(start + distance, end - MIN_CROP_FRACTION),
  );
  return [nextStart, Math.min(1, end - nextStart)];
}

/** Moves the `[horizontal, vertical]` `edges` of `crop` by fractions of the image's size. */
export function adjustCrop(crop, edges, changeX, changeY) {
  const [x, width] = adjustSpan(crop.x, crop.width, edges[0], changeX);
  const [y, height] = adjustSpan(crop.y, crop.height, edges[1], changeY);
  return {x, y, width, height};
}
