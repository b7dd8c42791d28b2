import {createSymbolFromPrimitives} from './createSymbolFromPrimitives';
import {drawSvg, SVG_TO_USER_MATRIX} from './svg/drawSvg';
import {parseSvgTree} from './svg/parseSvgTree';
import {SymbolError} from './SymbolError';

export const MAX_SVG_BYTES = 1_000_000;

/**
 * Converts an SVG file to {symbol, color}. Only paths and plain text reach the result, so
 * nothing of the file is ever rendered as SVG. Throws SymbolError.
 */
export function parseSvgSymbol(text) {
  if (text.length > MAX_SVG_BYTES) {
    throw new SymbolError(
      'svgTooLarge',
      `SVG length ${text.length} exceeds ${MAX_SVG_BYTES}`,
    );
  }
  const primitives = drawSvg(parseSvgTree(text));
  const {symbol, color} = createSymbolFromPrimitives(
    primitives,
    SVG_TO_USER_MATRIX,
  );
  return {symbol, color};
}
