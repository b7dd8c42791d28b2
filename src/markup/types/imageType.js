// `properties.aspectRatio` is the whole image's width over its height. `properties.crop` is
// the visible part, {x, y, width, height} as fractions from the top left.
import {getFrameCorners, getFrameMatrix} from '../geometry/frame';
import {multiplyMatrices, transformPoint} from '../geometry/matrix';
import {createPolygonPath} from '../geometry/path';
import {
  createImagePrimitive,
  createPathPrimitive,
  getStrokePaint,
} from '../primitives';
import {getSheetScale} from '../style';
import {createFixedAspectBehavior} from './fixedAspectBehavior';

export const FULL_CROP = {x: 0, y: 0, width: 1, height: 1};

function getCrop(markup) {
  return markup.properties.crop ?? FULL_CROP;
}

const behavior = createFixedAspectBehavior({
  getAspectRatio(markup) {
    const crop = getCrop(markup);
    return (markup.properties.aspectRatio * crop.width) / crop.height;
  },
  canRotate: true,
});

/** Changes the crop and leaves the pixels that stay visible where they are on the sheet. */
export function cropImage(markup, crop) {
  const frame = behavior.getFrame(markup);
  const previousCrop = getCrop(markup);
  const fullWidth = frame.width / previousCrop.width;
  const fullHeight = frame.height / previousCrop.height;
  const offsetX =
    crop.x - previousCrop.x + (crop.width - previousCrop.width) / 2;
  const offsetY =
    crop.y - previousCrop.y + (crop.height - previousCrop.height) / 2;
  const size = Math.max(fullWidth * crop.width, fullHeight * crop.height);
  return {
    ...markup,
    geometry: transformPoint(
      getFrameMatrix(frame),
      offsetX * fullWidth,
      -offsetY * fullHeight,
    ),
    style: {...markup.style, size: size / getSheetScale(markup)},
    properties: {...markup.properties, crop},
  };
}

export const imageType = {
  ...behavior,
  styleOptions: ['size', 'opacity', 'hasBorder', 'color', 'width'],
  hasRequiredProperties: ({mediaId, aspectRatio}) =>
    Boolean(mediaId && aspectRatio),
  draw(markup, style) {
    const frame = behavior.getFrame(markup);
    const {width, height} = frame;
    const image = createImagePrimitive(
      markup.properties.mediaId,
      multiplyMatrices(
        [width, 0, 0, height, -width / 2, -height / 2],
        getFrameMatrix(frame),
      ),
      getCrop(markup),
      style.opacity,
    );
    const outline = createPolygonPath(getFrameCorners(frame));
    return style.hasBorder
      ? [image, createPathPrimitive(outline, getStrokePaint(style))]
      : [image];
  },
};
