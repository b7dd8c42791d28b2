import {calculateDirection} from '../../geometry/frame';
import {
  createRotationMatrix,
  getMatrixScale,
  transformPoint,
} from '../../geometry/matrix';
import {createTextPrimitive} from '../../primitives';
import {measureText} from '../../text/measureText';
import {TEXT_NODE} from './parseSvgTree';
import {
  getDeclaredStyle,
  inheritStyle,
  parseSvgLength,
  resolvePaint,
} from './svgStyles';

const ANCHOR_FRACTIONS = {start: 0, middle: 0.5, end: 1};

function drawRun(text, cursor, {matrix, style}) {
  const fontSize = parseSvgLength(style['font-size'], 16);
  const weight = style['font-weight'];
  const isBold = weight === 'bold' || Number(weight) >= 600;
  const {color, opacity} = resolvePaint(style, 'fill');
  const width = measureText(text, fontSize, isBold);
  const x = cursor.x - width * (ANCHOR_FRACTIONS[style['text-anchor']] ?? 0);
  cursor.x = x + width;
  if (color === null || text.trim() === '' || fontSize <= 0) {
    return [];
  }
  const origin = transformPoint(matrix, x, cursor.y);
  const rotation = calculateDirection(
    origin,
    transformPoint(matrix, x + 1, cursor.y),
  );
  const font = {
    fontSize: fontSize * getMatrixScale(matrix),
    isBold,
    color,
    opacity,
  };
  return [
    createTextPrimitive(text, createRotationMatrix(rotation, ...origin), font),
  ];
}

/** Draws a text element's runs in Poppins. `cursor` is the current text position. */
export function drawSvgText(element, state, rules, cursor = {x: 0, y: 0}) {
  const {x, y, dx, dy} = element.attributes;
  cursor.x = (x ? parseSvgLength(x) : cursor.x) + parseSvgLength(dx);
  cursor.y = (y ? parseSvgLength(y) : cursor.y) + parseSvgLength(dy);
  return element.children.flatMap(child => {
    if (child.name === TEXT_NODE) {
      // Text on a line of its own is indented for the file's readers, not for the picture.
      const text = child.text.includes('\n') ? child.text.trim() : child.text;
      return drawRun(text.replace(/\s+/g, ' '), cursor, state);
    }
    const style = inheritStyle(state.style, getDeclaredStyle(child, rules));
    return drawSvgText(child, {...state, style}, rules, cursor);
  });
}
