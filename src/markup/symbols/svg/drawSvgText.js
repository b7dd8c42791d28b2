import {calculateDirection} from '../../geometry/frame';
import {
  createRotationMatrix,
  getMatrixScale,
  transformPoint,
} from '../../geometry/matrix';
import {CAPITAL_CENTER, createTextPrimitive} from '../../primitives';
import {measureText} from '../../text/measureText';
import {TEXT_NODE} from './parseSvgTree';
import {
  getDeclaredStyle,
  inheritStyle,
  parseSvgLength,
  resolvePaint,
} from './svgStyles';

const ANCHOR_FRACTIONS = {start: 0, middle: 0.5, end: 1};
// How far the baseline lies below y, as a fraction of the font size.
const BASELINE_OFFSETS = {
  middle: CAPITAL_CENTER,
  central: CAPITAL_CENTER,
  hanging: 2 * CAPITAL_CENTER,
};

function getFont(style) {
  const weight = style['font-weight'];
  return {
    fontSize: Number(style['font-size']),
    isBold: weight === 'bold' || Number(weight) >= 600,
  };
}

function appendRun(layout, content, style) {
  // Text on a line of its own is indented for the file's readers, not for the picture.
  const text = (content.includes('\n') ? content.trim() : content).replace(
    /\s+/g,
    ' ',
  );
  const {fontSize, isBold} = getFont(style);
  const width = measureText(text, fontSize, isBold);
  layout.chunks.at(-1).push({text, style, x: layout.x, y: layout.y, width});
  layout.x += width;
}

/** `layout` is the current text position and the `chunks` of runs. An absolute x starts a chunk. */
function appendElement(layout, {attributes, children}, style, svg) {
  const {x, y, dx, dy} = attributes;
  const {fontSize} = getFont(style);
  const readX = value => parseSvgLength(value, svg.viewport.width, fontSize);
  const readY = value => parseSvgLength(value, svg.viewport.height, fontSize);
  if (x) {
    layout.chunks.push([]);
  }
  layout.x = (x ? readX(x) : layout.x) + readX(dx);
  layout.y = (y ? readY(y) : layout.y) + readY(dy);
  for (const child of children) {
    const declaredStyle = getDeclaredStyle(child, svg.rules);
    if (child.name === TEXT_NODE) {
      appendRun(layout, child.text, style);
    } else if (declaredStyle.display !== 'none') {
      appendElement(layout, child, inheritStyle(style, declaredStyle), svg);
    }
  }
}

function anchorChunk(runs) {
  const width = runs.reduce((sum, run) => sum + run.width, 0);
  const fraction = ANCHOR_FRACTIONS[runs[0]?.style['text-anchor']] ?? 0;
  return runs.map(run => ({...run, x: run.x - width * fraction}));
}

function drawRun({text, style, x, y}, {matrix, opacity}) {
  const {fontSize, isBold} = getFont(style);
  const paint = resolvePaint(style, 'fill', opacity);
  if (paint.color === null || text.trim() === '' || fontSize <= 0) {
    return [];
  }
  const baselineOffset =
    BASELINE_OFFSETS[style['alignment-baseline']] ??
    BASELINE_OFFSETS[style['dominant-baseline']] ??
    0;
  const baselineY = y + baselineOffset * fontSize;
  const origin = transformPoint(matrix, x, baselineY);
  const rotation = calculateDirection(
    origin,
    transformPoint(matrix, x + 1, baselineY),
  );
  const font = {fontSize: fontSize * getMatrixScale(matrix), isBold, ...paint};
  return [
    createTextPrimitive(text, createRotationMatrix(rotation, ...origin), font),
  ];
}

/** Draws a text element's runs in Poppins. */
export function drawSvgText(element, state, svg) {
  const layout = {x: 0, y: 0, chunks: [[]]};
  appendElement(layout, element, state.style, svg);
  return layout.chunks.flatMap(anchorChunk).flatMap(run => drawRun(run, state));
}
