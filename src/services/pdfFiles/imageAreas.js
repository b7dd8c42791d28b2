// An area is a rectangle of whole pixels in a page that is scaled to pageWidth x pageHeight pixels.
import {clampValue} from 'markup/geometry/clampValue';
import {getDisplaySize} from 'markup/pageSpace';

// 50 dpi on a 36 in sheet, below which its notes are illegible. The widest tablet screens have 2,960 pixels.
const MIN_PAGE_IMAGE_PIXELS = 1800;
const MAX_PAGE_IMAGE_PIXELS = 3000;
export const THUMBNAIL_PIXELS = 480;

/** Returns the area of `region` (display space) at `scale` pixels per point, or null if it is off the page. */
export function calculateRegionArea(page, region, scale) {
  const size = getDisplaySize(page);
  const pageWidth = Math.max(1, Math.round(size.width * scale));
  const pageHeight = Math.max(1, Math.round(size.height * scale));
  const left = Math.max(0, Math.floor(region[0] * scale));
  const top = Math.max(0, Math.floor(region[1] * scale));
  const width = Math.min(pageWidth, Math.ceil(region[2] * scale)) - left;
  const height = Math.min(pageHeight, Math.ceil(region[3] * scale)) - top;
  return width > 0 && height > 0
    ? {pageWidth, pageHeight, left, top, width, height}
    : null;
}

export function calculatePageArea(page, longSidePixels) {
  const {width, height} = getDisplaySize(page);
  const scale = longSidePixels / Math.max(width, height);
  return calculateRegionArea(page, [0, 0, width, height], scale);
}

/** Returns the area of a whole page that needs no second rendering when fitted to the screen, in either orientation. */
export function calculateScreenArea(page, screenPixels) {
  const sortSides = ({width, height}) => [
    Math.min(width, height),
    Math.max(width, height),
  ];
  const [pageShortSide, pageLongSide] = sortSides(getDisplaySize(page));
  const [screenShortSide, screenLongSide] = sortSides(screenPixels);
  const fittedPixels = Math.min(
    screenLongSide,
    (screenShortSide * pageLongSide) / pageShortSide,
  );
  return calculatePageArea(
    page,
    clampValue(fittedPixels, MIN_PAGE_IMAGE_PIXELS, MAX_PAGE_IMAGE_PIXELS),
  );
}

/** Returns the bounds in display space that `area` covers exactly. */
export function getAreaRegion(page, area) {
  const size = getDisplaySize(page);
  const pointsPerPixelX = size.width / area.pageWidth;
  const pointsPerPixelY = size.height / area.pageHeight;
  return [
    area.left * pointsPerPixelX,
    area.top * pointsPerPixelY,
    (area.left + area.width) * pointsPerPixelX,
    (area.top + area.height) * pointsPerPixelY,
  ];
}
