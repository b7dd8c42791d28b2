import {convertScreenToDisplay} from '../camera/viewTransform';

export function getVisibleRegion(transform, size) {
  return [
    ...convertScreenToDisplay(transform, 0, 0),
    ...convertScreenToDisplay(transform, size.width, size.height),
  ];
}

// An image shown at under half its size loses thin lines.
const MAX_REDUCTION = 2;

/** Returns what to render for one image pixel per screen pixel, or null when `pageImage` serves. */
export function planDetailRequest(
  {transform, size, pageSize},
  pageImage,
  pixelRatio,
) {
  const scale = transform.scale * pixelRatio;
  const reduction = pageImage.pixelWidth / (pageSize.width * scale);
  if (reduction >= 1 && reduction <= MAX_REDUCTION) {
    return null;
  }
  return {region: getVisibleRegion(transform, size), scale};
}

/** Moves an image by under half a pixel onto the screen's pixel grid, where it is not resampled. */
export function alignToPixels(image, scale) {
  const left = Math.round(image.region[0] * scale);
  const top = Math.round(image.region[1] * scale);
  const pixels = [left, top, left + image.pixelWidth, top + image.pixelHeight];
  return {...image, region: pixels.map(value => value / scale)};
}
