// A transform maps display space to the screen: screen = display * scale + offset.
// Sizes are {width, height}; bounds are [minX, minY, maxX, maxY].
import {clampValue} from 'markup/geometry/clampValue';

const FIT_MARGIN = 12;
const OVERSCROLL_DISTANCE = 96;
const MIN_ZOOM = 0.6;
const MAX_ZOOM = 64;
const MAX_FOCUS_SCALE = 2.5;
const FOCUS_FILL_RATIO = 0.5;

export function calculateFitScale(pageSize, viewSize) {
  'worklet';
  return Math.min(
    Math.max(viewSize.width - 2 * FIT_MARGIN, 1) / pageSize.width,
    Math.max(viewSize.height - 2 * FIT_MARGIN, 1) / pageSize.height,
  );
}

export function calculateScaleRange(pageSize, viewSize) {
  'worklet';
  const fitScale = calculateFitScale(pageSize, viewSize);
  return [fitScale * MIN_ZOOM, fitScale * MAX_ZOOM];
}

/** Returns the offsets along one axis that keep the page in view. */
function calculateOffsetRange(contentLength, viewLength) {
  'worklet';
  const slack = viewLength - contentLength;
  return [
    Math.min(slack, 0) - OVERSCROLL_DISTANCE,
    Math.max(slack, 0) + OVERSCROLL_DISTANCE,
  ];
}

export function constrainTransform(transform, pageSize, viewSize) {
  'worklet';
  const {scale, offsetX, offsetY} = transform;
  const rangeX = calculateOffsetRange(pageSize.width * scale, viewSize.width);
  const rangeY = calculateOffsetRange(pageSize.height * scale, viewSize.height);
  return {
    scale,
    offsetX: clampValue(offsetX, rangeX[0], rangeX[1]),
    offsetY: clampValue(offsetY, rangeY[0], rangeY[1]),
  };
}

/** Returns the transform at `scale` that keeps the screen point (x, y) fixed. */
export function zoomAboutPoint(transform, scale, x, y) {
  'worklet';
  const ratio = scale / transform.scale;
  return {
    scale,
    offsetX: x - (x - transform.offsetX) * ratio,
    offsetY: y - (y - transform.offsetY) * ratio,
  };
}

export function convertScreenToDisplay({scale, offsetX, offsetY}, x, y) {
  'worklet';
  return [(x - offsetX) / scale, (y - offsetY) / scale];
}

export function convertDisplayToScreen({scale, offsetX, offsetY}, x, y) {
  return [x * scale + offsetX, y * scale + offsetY];
}

function convertBoundsToScreen(transform, [minX, minY, maxX, maxY]) {
  return [
    ...convertDisplayToScreen(transform, minX, minY),
    ...convertDisplayToScreen(transform, maxX, maxY),
  ];
}

function centerOnPoint(x, y, scale, viewSize) {
  return {
    scale,
    offsetX: viewSize.width / 2 - x * scale,
    offsetY: viewSize.height / 2 - y * scale,
  };
}

/** A viewport is the view's centre in display space, with `zoom` as a multiple of the fitted page. */
export function convertToViewport(transform, pageSize, viewSize) {
  'worklet';
  const [x, y] = convertScreenToDisplay(
    transform,
    viewSize.width / 2,
    viewSize.height / 2,
  );
  return {x, y, zoom: transform.scale / calculateFitScale(pageSize, viewSize)};
}

export function convertFromViewport({x, y, zoom}, pageSize, viewSize) {
  const scale =
    clampValue(zoom, MIN_ZOOM, MAX_ZOOM) *
    calculateFitScale(pageSize, viewSize);
  return centerOnPoint(x, y, scale, viewSize);
}

export function fitPage(pageSize, viewSize) {
  const viewport = {x: pageSize.width / 2, y: pageSize.height / 2, zoom: 1};
  return convertFromViewport(viewport, pageSize, viewSize);
}

/** Centres `bounds` with enough of the drawing around it to show where it is. */
export function focusBounds([minX, minY, maxX, maxY], pageSize, viewSize) {
  const fillScale =
    FOCUS_FILL_RATIO *
    Math.min(viewSize.width / (maxX - minX), viewSize.height / (maxY - minY));
  const scale = Math.max(
    calculateFitScale(pageSize, viewSize),
    Math.min(fillScale, MAX_FOCUS_SCALE),
  );
  const centerX = (minX + maxX) / 2;
  const centerY = (minY + maxY) / 2;
  return centerOnPoint(centerX, centerY, scale, viewSize);
}

function calculateRevealShift(start, end, viewLength, margin) {
  const isVisible = start >= 0 && end <= viewLength;
  if (isVisible) {
    return 0;
  }
  const startShift = margin - start;
  const endShift = viewLength - margin - end;
  return clampValue(
    0,
    Math.min(startShift, endShift),
    Math.max(startShift, endShift),
  );
}

/** Pans by the shortest distance that brings `bounds` into view. */
export function revealBounds(transform, bounds, viewSize, margin) {
  const [left, top, right, bottom] = convertBoundsToScreen(transform, bounds);
  return {
    scale: transform.scale,
    offsetX:
      transform.offsetX +
      calculateRevealShift(left, right, viewSize.width, margin),
    offsetY:
      transform.offsetY +
      calculateRevealShift(top, bottom, viewSize.height, margin),
  };
}

export function isSameTransform(first, second) {
  'worklet';
  return (
    first.scale === second.scale &&
    first.offsetX === second.offsetX &&
    first.offsetY === second.offsetY
  );
}

/** Aligns the page's pixel grid with the screen's, so that rendered images are not resampled. */
export function snapToPixels({scale, offsetX, offsetY}, pixelRatio) {
  'worklet';
  return {
    scale,
    offsetX: Math.round(offsetX * pixelRatio) / pixelRatio,
    offsetY: Math.round(offsetY * pixelRatio) / pixelRatio,
  };
}
