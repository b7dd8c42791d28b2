import {createCustomSymbolTool} from 'markup/symbols/catalog';
import {MAX_SVG_BYTES, parseSvgSymbol} from 'markup/symbols/parseSvgSymbol';
import {pickTextFile} from 'services/pickTextFile';
import {applyStyle} from 'store/tools/applyStyle';
import {MAX_NAME_LENGTH} from './limits';

/** Returns an unsaved `{label, template}` for the result of `createSymbolFromMarkups` or `parseSvgSymbol`. */
export function createSymbolDraft(label, {symbol, color, size}) {
  const {template} = applyStyle(createCustomSymbolTool({label, symbol, size}), {
    color,
  });
  return {label, template: {...template, subject: ''}};
}

/** Resolves an unsaved tool, named after the SVG file that the user picks. */
export const pickSvgSymbol = () => async (dispatch, getState, services) => {
  const {name, text} = await pickTextFile(services, {
    maxBytes: MAX_SVG_BYTES,
    tooLargeCode: 'svgTooLarge',
    invalidCode: 'notSvg',
  });
  const label = name.replace(/(.)\.svg$/i, '$1').slice(0, MAX_NAME_LENGTH);
  return createSymbolDraft(label, parseSvgSymbol(text));
};
