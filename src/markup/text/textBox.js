import {
  createRotationMatrix,
  multiplyMatrices,
  transformPoint,
} from '../geometry/matrix';
import {getFrameMatrix} from '../geometry/frame';
import {createRoundedRectanglePath, transformPath} from '../geometry/path';
import {
  CAPITAL_CENTER,
  createPathPrimitive,
  createTextPrimitive,
  getFillPaint,
  getShapePaint,
} from '../primitives';
import {getDrawnStyle, getSheetScale} from '../style';
import {measureText} from './measureText';
import {wrapText} from './wrapText';

// Multiples of the font size.
const LINE_HEIGHT = 1.4;
const PADDING = 0.5;
const CORNER_RADIUS = 0.2;
const MIN_BOX_WIDTH = 2;
const EMPTY_BOX_WIDTH = 6;
const MAX_AUTO_BOX_WIDTH = 16;

const ALIGNMENT_FRACTIONS = {left: 0, center: 0.5, right: 1};

/**
 * Lays out a markup's comment in a box whose top left corner is `position`. The box is
 * `properties.boxWidth` wide, or as wide as its text; its height follows the text.
 */
export function layoutTextBox(markup, position, rotation) {
  const style = getDrawnStyle(markup);
  const {fontSize, isBold, textAlign, color, fillColor} = style;
  const {boxWidth} = markup.properties;
  const padding = fontSize * PADDING;
  const lineHeight = fontSize * LINE_HEIGHT;
  const maxWidth = boxWidth
    ? Math.max(boxWidth * getSheetScale(markup), fontSize * MIN_BOX_WIDTH)
    : fontSize * MAX_AUTO_BOX_WIDTH;
  const lines = wrapText(markup.comment, maxWidth - padding * 2, style);
  const textWidth = Math.max(
    ...lines.map(line => measureText(line, fontSize, isBold)),
  );
  const autoWidth =
    textWidth > 0 ? textWidth + padding * 2 : fontSize * EMPTY_BOX_WIDTH;
  return {
    x: position[0],
    y: position[1],
    rotation,
    width: boxWidth ? maxWidth : autoWidth,
    maxWidth,
    height: lines.length * lineHeight + padding * 2,
    lines,
    padding,
    fontSize,
    lineHeight,
    isBold,
    textAlign,
    color,
    fillColor,
  };
}

/** Returns the matrix from the box's axes (origin top left, y up) to user space. */
export function getTextBoxMatrix(box) {
  return createRotationMatrix(box.rotation, box.x, box.y);
}

export function getTextBoxFrame(box) {
  const {width, height, rotation} = box;
  const [x, y] = transformPoint(getTextBoxMatrix(box), width / 2, -height / 2);
  return {x, y, width, height, rotation};
}

function drawLines(box, style) {
  const boxMatrix = getTextBoxMatrix(box);
  const innerWidth = box.width - box.padding * 2;
  return box.lines.flatMap((line, lineIndex) => {
    if (line === '') {
      return [];
    }
    const freeWidth = innerWidth - measureText(line, box.fontSize, box.isBold);
    const x = box.padding + freeWidth * ALIGNMENT_FRACTIONS[box.textAlign];
    const lineCenter = box.padding + (lineIndex + 0.5) * box.lineHeight;
    const y = -lineCenter - box.fontSize * CAPITAL_CENTER;
    const matrix = multiplyMatrices([1, 0, 0, 1, x, y], boxMatrix);
    return [createTextPrimitive(line, matrix, style)];
  });
}

export function drawTextBox(box, style) {
  const lines = drawLines(box, style);
  if (!style.hasBorder && style.fillColor === null) {
    return lines;
  }
  const outline = transformPath(
    getFrameMatrix(getTextBoxFrame(box)),
    createRoundedRectanglePath(
      box.width,
      box.height,
      box.fontSize * CORNER_RADIUS,
    ),
  );
  const paint = style.hasBorder ? getShapePaint(style) : getFillPaint(style);
  return [createPathPrimitive(outline, paint), ...lines];
}
