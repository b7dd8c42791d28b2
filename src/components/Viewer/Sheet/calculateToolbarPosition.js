import {doBoundsIntersect} from 'markup/geometry/bounds';
import {clampValue} from 'markup/geometry/clampValue';
import {getViewBounds} from '../layers/screenSpace';

// The gap clears the handles' touch targets.
const GAP = 24;
const EDGE_MARGIN = 8;
const BOTTOM_CONTROLS_HEIGHT = 68;

/** Returns {left, top} below `bounds`, or above when there is no room, or null when `bounds` is out of view. */
export function calculateToolbarPosition(bounds, toolbarSize, viewSize) {
  if (!doBoundsIntersect(bounds, getViewBounds(viewSize))) {
    return null;
  }
  const [minX, minY, maxX, maxY] = bounds;
  const maxLeft = viewSize.width - toolbarSize.width - EDGE_MARGIN;
  const maxTop = viewSize.height - toolbarSize.height - BOTTOM_CONTROLS_HEIGHT;
  const below = maxY + GAP;
  const above = minY - GAP - toolbarSize.height;
  const top = below <= maxTop || above < EDGE_MARGIN ? below : above;
  return {
    left: clampValue(
      (minX + maxX - toolbarSize.width) / 2,
      EDGE_MARGIN,
      maxLeft,
    ),
    top: clampValue(top, EDGE_MARGIN, maxTop),
  };
}
