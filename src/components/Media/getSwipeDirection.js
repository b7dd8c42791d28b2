export const SWIPE_FRACTION = 0.2;

const FLING_SECONDS = 0.15;

/**
 * Returns 1, -1 or 0: the number of slides by which a released drag advances. `offset` is in slides
 * and `velocity` in slides per second. A velocity against the drag is ignored, because it would
 * open a slide that the drag never showed, and its estimate can have the wrong sign after uneven events.
 */
export function getSwipeDirection(offset, velocity) {
  'worklet';
  const direction = Math.sign(offset);
  const flingDistance = Math.max(0, velocity * direction) * FLING_SECONDS;
  return Math.abs(offset) + flingDistance > SWIPE_FRACTION ? direction : 0;
}
