import {createRotationMatrix, transformPoint} from '../geometry/matrix';
import {createRoundedRectanglePath, transformPath} from '../geometry/path';
import {
  calculateDistance,
  getVertices,
  interpolatePoint,
} from '../geometry/polyline';
import {createCenteredTextPrimitive, createPathPrimitive} from '../primitives';
import {getContrastColor} from '../style';
import {measureText} from '../text/measureText';

// Multiples of the font size.
const LINE_HEIGHT = 1.3;
const PADDING_X = 0.6;
const PADDING_Y = 0.2;
const CORNER_RADIUS = 0.4;

export function measureLabel(lines, fontSize) {
  const widths = lines.map((line, index) =>
    measureText(line, fontSize, index === 0),
  );
  return {
    width: Math.max(...widths) + 2 * PADDING_X * fontSize,
    height: (lines.length * LINE_HEIGHT + 2 * PADDING_Y) * fontSize,
  };
}

/** Draws `lines` on an opaque plate, upright on screen, with the first line in bold. */
export function drawLabel(lines, center, style, pageRotation) {
  const {fontSize} = style;
  const {width, height} = measureLabel(lines, fontSize);
  const matrix = createRotationMatrix(pageRotation, ...center);
  const plate = createRoundedRectanglePath(
    width,
    height,
    CORNER_RADIUS * fontSize,
  );
  const color = getContrastColor(style.color);
  return [
    createPathPrimitive(transformPath(matrix, plate), {fill: style.color}),
    ...lines.map((line, index) => {
      const y = ((lines.length - 1) / 2 - index) * LINE_HEIGHT * fontSize;
      return createCenteredTextPrimitive(
        line,
        transformPoint(matrix, 0, y),
        pageRotation,
        {fontSize, isBold: index === 0, color, opacity: 1},
      );
    }),
  ];
}

/** Returns the middle of the longest segment, or a point beside it when the label would hide its ends. */
export function findSegmentLabelCenter(coordinates, labelSize, pageRotation) {
  const vertices = getVertices(coordinates);
  const [start, end] = vertices
    .slice(1)
    .map((vertex, index) => [vertices[index], vertex])
    .reduce((longest, segment) =>
      calculateDistance(...segment) > calculateDistance(...longest)
        ? segment
        : longest,
    );
  const middle = interpolatePoint(start, end, 0.5);
  const [spanX, spanY] = transformPoint(
    createRotationMatrix(-pageRotation),
    end[0] - start[0],
    end[1] - start[1],
  ).map(Math.abs);
  const {width, height} = labelSize;
  if (spanX > width + height || spanY > height * 2) {
    return middle;
  }
  const matrix = createRotationMatrix(pageRotation, ...middle);
  return spanX >= spanY
    ? transformPoint(matrix, 0, height + spanY / 2)
    : transformPoint(matrix, (width + height + spanX) / 2, 0);
}
