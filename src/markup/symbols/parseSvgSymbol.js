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
  // Reading a file puts U+FFFD in place of bytes that are not UTF-8.
  if (primitives.some(primitive => primitive.text?.includes('\ufffd'))) {
    throw new SymbolError('svgNotUtf8', 'SVG text was not decoded from UTF-8');
  }
  const {symbol, color} = createSymbolFromPrimitives(
    primitives,
    SVG_TO_USER_MATRIX,
  );
  return {symbol, color};
}
