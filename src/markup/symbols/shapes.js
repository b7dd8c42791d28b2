// A symbol is {width, height, shapes}, with its origin top left and y down. A shape is
// {kind: 'path', d, stroke, strokeWidth, fill, ...} or {kind: 'text', text, x, y, fontSize, ...}.
// The functions here describe the built-in symbols, which are 100 units square.

/** A shape of this colour takes the markup's colour. */
export const CURRENT_COLOR = 'currentColor';

const STROKE_WIDTH = 4;

export function traceCircle(x, y, radius) {
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
}

export function traceRectangle(x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function createStroke(d, stroke = CURRENT_COLOR) {
  return {kind: 'path', d, stroke, strokeWidth: STROKE_WIDTH, fill: null};
}

export function createFill(d, fill = CURRENT_COLOR) {
  return {kind: 'path', d, stroke: null, strokeWidth: 0, fill};
}

/** The text is centred on (x, y) and shrinks to `maxWidth`. `{name}` in it is an editable field. */
export function createText(text, x, y, fontSize, maxWidth = 100) {
  return {
    kind: 'text',
    text,
    x,
    y,
    fontSize,
    maxWidth,
    isBold: true,
    color: CURRENT_COLOR,
  };
}

export function createSymbol(shapes) {
  return {width: 100, height: 100, shapes};
}
