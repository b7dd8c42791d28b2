import {getBoundsSize, mergeBounds, transformBounds} from '../geometry/bounds';
import {calculateDirection} from '../geometry/frame';
import {multiplyMatrices, transformPoint} from '../geometry/matrix';
import {formatPath, transformPath} from '../geometry/path';
import {CAPITAL_CENTER} from '../primitives';
import {DEFAULT_STYLE, WHITE} from '../style';
import {CURRENT_COLOR} from './shapes';
import {SymbolError} from './SymbolError';
import {symbolSchema} from './symbolSchema';

// The longer side, in the symbol's own units. Path data keeps two decimals of these.
const SYMBOL_SIZE = 1000;

const roundValue = value => Math.round(value * 100) / 100;

function listColors(primitives) {
  const colors = primitives
    .flatMap(({stroke, fill, color}) => [stroke, fill, color])
    .filter(Boolean)
    .map(color => color.toUpperCase());
  return [...new Set(colors)].filter(color => color !== WHITE);
}

function createPathShape(primitive, {matrix, scale, convertColor}) {
  const {dash, strokeOpacity, fillOpacity, fillRule} = primitive;
  return {
    kind: 'path',
    d: formatPath(transformPath(matrix, primitive.path)),
    stroke: convertColor(primitive.stroke),
    strokeWidth: roundValue(primitive.strokeWidth * scale),
    strokeOpacity,
    ...(dash && {dash: dash.map(length => Math.max(0.01, length * scale))}),
    fill: convertColor(primitive.fill),
    fillOpacity,
    fillRule,
  };
}

function createTextShape(primitive, {matrix, scale, convertColor}) {
  const {text, width, fontSize, isBold} = primitive;
  const convertPoint = x =>
    transformPoint(
      matrix,
      ...transformPoint(primitive.matrix, x, fontSize * CAPITAL_CENTER),
    );
  const [x, y] = convertPoint(width / 2).map(roundValue);
  return {
    kind: 'text',
    text,
    x,
    y,
    fontSize: fontSize * scale,
    rotation: roundValue(
      0 - calculateDirection(convertPoint(0), convertPoint(1)),
    ),
    isBold,
    color: convertColor(primitive.color),
  };
}

/**
 * Crops path and text primitives to a symbol. `viewMatrix` turns them upright with y down.
 * Returns {symbol, color, size}; a symbol of one colour (and white) can be recoloured.
 */
export function createSymbolFromPrimitives(primitives, viewMatrix) {
  if (primitives.length === 0) {
    throw new SymbolError('emptySymbol', 'primitives is empty');
  }
  const bounds = transformBounds(
    viewMatrix,
    mergeBounds(primitives.map(primitive => primitive.bounds)),
  );
  const {width, height} = getBoundsSize(bounds);
  if (!(width > 0 && height > 0)) {
    throw new SymbolError('emptySymbol', `Content size is ${width}x${height}`);
  }
  const size = Math.max(width, height);
  const scale = SYMBOL_SIZE / size;
  const colors = listColors(primitives);
  const conversion = {
    scale,
    matrix: multiplyMatrices(viewMatrix, [
      scale,
      0,
      0,
      scale,
      -bounds[0] * scale,
      -bounds[1] * scale,
    ]),
    convertColor: color =>
      colors.length === 1 && color?.toUpperCase() === colors[0]
        ? CURRENT_COLOR
        : color,
  };
  const {data: symbol, error} = symbolSchema.safeParse({
    width: roundValue(width * scale),
    height: roundValue(height * scale),
    shapes: primitives.map(primitive =>
      primitive.kind === 'path'
        ? createPathShape(primitive, conversion)
        : createTextShape(primitive, conversion),
    ),
  });
  if (error) {
    throw new SymbolError('symbolTooComplex', error.issues[0].message);
  }
  return {symbol, size, color: colors[0] ?? DEFAULT_STYLE.color};
}
