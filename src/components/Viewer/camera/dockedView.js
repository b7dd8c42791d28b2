// Transforms for a view that a panel or the keyboard has made smaller. Lengths are screen points.
import {clampValue} from 'markup/geometry/clampValue';
import {revealBounds} from './viewTransform';

const EDGE_MARGIN = 12;
const REVEAL_MARGIN = 60;
// The tool options float at the top, and the page control at the bottom.
const CONTROLS_HEIGHT = 68;
const SELECTION_TOOLBAR_HEIGHT = 72;
// A shorter pan uncovers too little to justify moving the drawing.
const MIN_PAN_DISTANCE = 48;
const SHORT_VIEW_HEIGHT = 560;

/** Pans a page whose bottom is covered into the empty canvas above it. */
export function uncoverPage(transform, pageSize, visibleSize) {
  const freeHeight = visibleSize.height - pageSize.height * transform.scale;
  const offsetY = clampValue(freeHeight, EDGE_MARGIN, CONTROLS_HEIGHT);
  const isCovered = transform.offsetY > freeHeight;
  return isCovered && transform.offsetY - offsetY >= MIN_PAN_DISTANCE
    ? {...transform, offsetY}
    : transform;
}

/** Centres a page that `uncoverPage` left at the top, where the floating controls would cover it. */
export function recenterPage(transform, pageSize, size) {
  const offsetY = (size.height - pageSize.height * transform.scale) / 2;
  const isAtTop =
    transform.offsetY >= 0 && transform.offsetY <= CONTROLS_HEIGHT;
  return isAtTop && offsetY - transform.offsetY >= MIN_PAN_DISTANCE
    ? {...transform, offsetY}
    : transform;
}

/** Pans `bounds` into view, and above the page control when a dock has moved that control up. */
export function uncoverBounds(transform, bounds, {size, visibleSize}) {
  const reservedHeight = visibleSize.height < size.height ? CONTROLS_HEIGHT : 0;
  const area = {...visibleSize, height: visibleSize.height - reservedHeight};
  return revealBounds(transform, bounds, area, REVEAL_MARGIN);
}

/** Returns the area in which to centre a markup, so that its toolbar fits below it in a short view. */
export function calculateFocusArea({width, height}) {
  const reservedHeight =
    height < SHORT_VIEW_HEIGHT
      ? Math.min(CONTROLS_HEIGHT + SELECTION_TOOLBAR_HEIGHT, height / 2)
      : 0;
  return {width, height: height - reservedHeight};
}

/** Moves what `transform` shows in the centre of `fromSize` to the centre of `toSize`. */
export function moveCenter({scale, offsetX, offsetY}, fromSize, toSize) {
  'worklet';
  return {
    scale,
    offsetX: offsetX + (toSize.width - fromSize.width) / 2,
    offsetY: offsetY + (toSize.height - fromSize.height) / 2,
  };
}
