import {clampValue} from 'markup/geometry/clampValue';
import {
  calculateFitScale,
  calculateScaleRange,
  constrainTransform,
  fitPage,
  isSameTransform,
  zoomAboutPoint,
} from './viewTransform';

const MIN_FLING_SPEED = 150;
// A cubic ease-out starts at three times its mean speed, so it continues the release velocity.
const FLING_DURATION_MS = 690;
const FLING_PROJECTION_SECONDS = FLING_DURATION_MS / 3000;
const REBOUND_DURATION_MS = 220;
const PAGE_TURN_FRACTION = 0.25;
const DOUBLE_TAP_FACTOR = 3;
const DOUBLE_TAP_MAX_ZOOM = 8;

/** Applies one pan or pinch step, keeping the drawing under the fingers. */
export function applyNavigation(transform, event, pageSize, viewSize) {
  'worklet';
  const [minScale, maxScale] = calculateScaleRange(pageSize, viewSize);
  const scale = clampValue(
    transform.scale * event.scaleChange,
    Math.min(minScale, transform.scale),
    Math.max(maxScale, transform.scale),
  );
  const zoomed = zoomAboutPoint(transform, scale, event.x, event.y);
  return {
    scale,
    offsetX: zoomed.offsetX + event.changeX,
    offsetY: zoomed.offsetY + event.changeY,
  };
}

/**
 * Returns where the page comes to rest after the last finger lifts, and how long that takes.
 * `pageStep` is 1 or -1 when one finger threw a fitted page sideways out of view, and otherwise 0.
 */
export function planRelease(transform, event, pageSize, viewSize) {
  'worklet';
  const {velocityX, velocityY} = event;
  const isFling = Math.hypot(velocityX, velocityY) >= MIN_FLING_SPEED;
  const seconds = isFling ? FLING_PROJECTION_SECONDS : 0;
  const projected = {
    scale: transform.scale,
    offsetX: transform.offsetX + velocityX * seconds,
    offsetY: transform.offsetY + velocityY * seconds,
  };
  const target = constrainTransform(projected, pageSize, viewSize);
  if (isSameTransform(target, transform)) {
    return {target, duration: 0, pageStep: 0};
  }
  const isAtEdge = !isSameTransform(target, projected);
  const overshootX = target.offsetX - projected.offsetX;
  const isPageTurn =
    event.isSwipe &&
    pageSize.width * transform.scale <= viewSize.width &&
    Math.abs(overshootX) > viewSize.width * PAGE_TURN_FRACTION &&
    Math.abs(overshootX) > Math.abs(target.offsetY - projected.offsetY);
  return {
    target,
    duration: isAtEdge ? REBOUND_DURATION_MS : FLING_DURATION_MS,
    pageStep: isPageTurn ? Math.sign(overshootX) : 0,
  };
}

/** Each double tap zooms in about the tapped point; from a close view it returns to the whole page. */
export function planDoubleTap(transform, [x, y], pageSize, viewSize) {
  const zoom = transform.scale / calculateFitScale(pageSize, viewSize);
  return zoom >= DOUBLE_TAP_MAX_ZOOM
    ? fitPage(pageSize, viewSize)
    : zoomAboutPoint(transform, transform.scale * DOUBLE_TAP_FACTOR, x, y);
}
