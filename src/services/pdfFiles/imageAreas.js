// An area is a rectangle of whole pixels in a page that is scaled to pageWidth x pageHeight pixels.
import {getDisplaySize} from 'markup/pageSpace';

export const PAGE_IMAGE_PIXELS = 2048;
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
