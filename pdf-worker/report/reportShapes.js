// Layout helpers. They take positions from the top left, y down, and return primitives whose y is
// negative below the top, so that a block is placed by translation alone.
import {
  createFrame,
  getFrameCorners,
  getFrameMatrix,
} from 'markup/geometry/frame';
import {
  createPolygonPath,
  createRoundedRectanglePath,
  transformPath,
} from 'markup/geometry/path';
import {
  CAPITAL_CENTER,
  createImagePrimitive,
  createPathPrimitive,
  createTextPrimitive,
} from 'markup/primitives';
import {measureText} from 'markup/text/measureText';
import {wrapText} from 'markup/text/wrapText';
import {FULL_CROP} from 'markup/types/imageType';
import {reportText} from 'localization/export';
import {reviewText} from 'localization/review';
import {colors, tones} from 'theme';

const createFont = (fontSize, isBold, color = colors.text) => ({
  fontSize,
  lineHeight: fontSize * 1.5,
  isBold,
  color,
  opacity: 1,
});

export const FONTS = {
  title: createFont(28, true, colors.textInverse),
  subtitle: createFont(13, false, colors.railContent),
  figure: createFont(22, true),
  heading: createFont(14, true),
  subheading: createFont(11.5, true),
  body: createFont(9.5, false),
  label: createFont(8, true),
  caption: createFont(8, false, colors.textSecondary),
};

export const STATUS_TONES = {
  none: tones.warning,
  accepted: tones.information,
  rejected: tones.error,
  completed: tones.success,
  cancelled: tones.neutral,
};

export const PILL_HEIGHT = 16;
const PILL_PADDING = 7;
const HAIRLINE_WIDTH = 0.6;

/** A client reads "Open" more easily than the status "None". */
export function getStatusName(status) {
  return status === 'none'
    ? reportText.openStatus
    : reviewText.statusNames[status];
}

export function drawBox(x, y, width, height, {radius, fill, stroke}) {
  const frame = createFrame([x, -y - height, x + width, -y]);
  const path = radius
    ? transformPath(
        getFrameMatrix(frame),
        createRoundedRectanglePath(width, height, radius),
      )
    : createPolygonPath(getFrameCorners(frame));
  return createPathPrimitive(path, {fill, stroke, strokeWidth: HAIRLINE_WIDTH});
}

export function drawRule(y, width) {
  return drawBox(0, y, width, HAIRLINE_WIDTH, {fill: colors.border});
}

export function getTextWidth(text, font) {
  return measureText(text, font.fontSize, font.isBold);
}

/** `y` is the top of the line. */
export function drawText(text, x, y, font) {
  const baseline = y + font.lineHeight / 2 + font.fontSize * CAPITAL_CENTER;
  return createTextPrimitive(text, [1, 0, 0, 1, x, -baseline], font);
}

export function drawLines(lines, x, y, font) {
  return lines.map((line, index) =>
    drawText(line, x, y + index * font.lineHeight, font),
  );
}

/** Wraps `text`, and ends the last line with an ellipsis when there are more than `maxLineCount`. */
export function fitLines(text, width, font, maxLineCount) {
  const lines = wrapText(text, width, font);
  if (lines.length <= maxLineCount) {
    return lines;
  }
  const rest = lines.slice(maxLineCount - 1, maxLineCount + 1).join(' ');
  const [lastLine] = wrapText(rest, width - getTextWidth('…', font), font);
  return [...lines.slice(0, maxLineCount - 1), `${lastLine}…`];
}

export function drawFittedText(text, x, y, width, font) {
  return drawText(fitLines(text, width, font, 1)[0], x, y, font);
}

export function getPillWidth(text) {
  return Math.max(
    PILL_HEIGHT,
    getTextWidth(text, FONTS.label) + PILL_PADDING * 2,
  );
}

export function drawPill(text, x, y, {text: color, tint}) {
  const width = getPillWidth(text);
  const font = {...FONTS.label, lineHeight: PILL_HEIGHT, color};
  return [
    drawBox(x, y, width, PILL_HEIGHT, {radius: PILL_HEIGHT / 2, fill: tint}),
    drawText(text, x + (width - getTextWidth(text, font)) / 2, y, font),
  ];
}

export function drawNumberPill(number, x, y) {
  return drawPill(number, x, y, {text: colors.textInverse, tint: colors.rail});
}

export function drawImage(imageId, x, y, width, height) {
  const matrix = [width, 0, 0, height, x, -y - height];
  return [
    createImagePrimitive(imageId, matrix, FULL_CROP, 1),
    drawBox(x, y, width, height, {stroke: colors.border}),
  ];
}
