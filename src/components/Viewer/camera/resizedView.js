// Transforms for a surface whose width has changed. Lengths are screen points.
import {sizes} from 'theme';
import {convertFromViewport, convertToViewport} from './viewTransform';

// Layout rounds each edge to a pixel.
const WIDTH_TOLERANCE = 1;

/**
 * Returns `{start, target}`: the transform to show at once, and the one to animate to, if any.
 * The tool rail moves only the surface's left edge, so the drawing stays where it is in the window,
 * unless the rail would crop a page that was whole. A rotation keeps the centre and the relative zoom.
 */
export function planResize(transform, pageSize, previousSize, size) {
  const viewport = convertToViewport(transform, pageSize, previousSize);
  const refitted = convertFromViewport(viewport, pageSize, size);
  const widthChange = size.width - previousSize.width;
  const isRailChange =
    Math.abs(Math.abs(widthChange) - sizes.toolRail) < WIDTH_TOLERANCE;
  if (!isRailChange) {
    return {start: refitted, target: null};
  }
  const start = {...transform, offsetX: transform.offsetX + widthChange};
  const wasWhole = isPageWhole(transform, pageSize, previousSize);
  const isCropped = wasWhole && !isPageWhole(start, pageSize, size);
  return {start, target: isCropped ? refitted : null};
}

function isPageWhole({scale, offsetX, offsetY}, pageSize, size) {
  return (
    offsetX >= 0 &&
    offsetY >= 0 &&
    offsetX + pageSize.width * scale <= size.width &&
    offsetY + pageSize.height * scale <= size.height
  );
}
