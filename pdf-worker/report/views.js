// A view shows `region`, in display space, of a sheet or a photo: an image with markups drawn over it.
import {getBoundsCenter, getBoundsSize} from 'markup/geometry/bounds';
import {clampValue} from 'markup/geometry/clampValue';
import {multiplyMatrices} from 'markup/geometry/matrix';
import {getDisplayMatrix, getDisplaySize} from 'markup/pageSpace';
import {calculateSheetScale} from 'markup/style';
import {renderPixels} from '../render/renderPixels';
import {decodeBase64} from '../runtime/base64';
import {drawImage} from './reportShapes';

export const CROP_ASPECT_RATIO = 4 / 3;

// On a letter-size page; larger sheets show proportionally more.
const MIN_CROP_WIDTH = 300;
const CROP_PADDING_FACTOR = 1.35;

/** Returns a region around `bounds`, in display space, that stays on the sheet where it fits. */
export function calculateCropRegion(page, bounds) {
  const pageSize = getDisplaySize(page);
  const size = getBoundsSize(bounds);
  const width = Math.max(
    MIN_CROP_WIDTH * calculateSheetScale(page),
    size.width * CROP_PADDING_FACTOR,
    size.height * CROP_PADDING_FACTOR * CROP_ASPECT_RATIO,
  );
  const height = width / CROP_ASPECT_RATIO;
  const getStart = (center, length, pageLength) =>
    length > pageLength
      ? (pageLength - length) / 2
      : clampValue(center - length / 2, 0, pageLength - length);
  const [centerX, centerY] = getBoundsCenter(bounds);
  const left = getStart(centerX, width, pageSize.width);
  const top = getStart(centerY, height, pageSize.height);
  return [left, top, left + width, top + height];
}

/** Resolves the region as JPEG bytes, `pixelWidth` wide. */
export async function renderRegion(document, sheet, region, pixelWidth, host) {
  const {width, height} = getBoundsSize(region);
  const scale = pixelWidth / width;
  const pageSize = getDisplaySize(sheet.page);
  const area = {
    pageWidth: Math.round(pageSize.width * scale),
    pageHeight: Math.round(pageSize.height * scale),
    left: Math.round(region[0] * scale),
    top: Math.round(region[1] * scale),
    width: Math.round(pixelWidth),
    height: Math.max(1, Math.round(height * scale)),
  };
  const image = await renderPixels(document, sheet.pageIndex, area, host);
  return decodeBase64(host.encodeImage({...image, format: 'jpeg'}));
}

/** Returns the layers of a view that is `width` wide, with its top left corner at (`x`, `y`) in a block. */
export function createViewLayers(
  {imageId, page, region, primitives},
  x,
  y,
  width,
) {
  const scale = width / getBoundsSize(region).width;
  const height = getBoundsSize(region).height * scale;
  const displayToBlock = [
    scale,
    0,
    0,
    -scale,
    x - region[0] * scale,
    region[1] * scale - y,
  ];
  return [
    {primitives: drawImage(imageId, x, y, width, height)},
    {
      primitives,
      matrix: multiplyMatrices(getDisplayMatrix(page), displayToBlock),
      clip: [x, -y - height, width, height],
    },
  ];
}
