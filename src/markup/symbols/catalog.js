import {markupText} from 'localization/markup';
import {MARKUP_COLORS} from '../style';
import {createTool} from '../tools';
import {STAMP_WIDTH} from '../types/stampType';
import {BUILT_IN_SYMBOL_SETS} from './builtInSymbols';

const {blue, green, orange, red} = MARKUP_COLORS;

const REVIEW_STAMPS = [
  ['APPROVED', green],
  ['APPROVED AS NOTED', green],
  ['NO EXCEPTIONS TAKEN', green],
  ['REVISE AND RESUBMIT', orange],
  ['FIELD VERIFY', orange],
  ['REJECTED', red],
  ['NOT FOR CONSTRUCTION', red],
  ['VOID', red],
  ['FOR REVIEW', blue],
  ['AS BUILT', blue],
];

export function createStampTool({title, color, id = `stamp:${title}`}) {
  return createTool({
    id,
    type: 'stamp',
    label: title,
    subject: title,
    style: {color, size: STAMP_WIDTH},
    properties: {title},
  });
}

/** `symbol`, `color` and `size` come from `createSymbolFromMarkups` or `parseSvgSymbol`. */
export function createCustomSymbolTool({
  id,
  label,
  symbol,
  color = red,
  size = 54,
}) {
  return createTool({
    id,
    type: 'symbol',
    label,
    subject: label,
    style: {color, size},
    properties: {symbol},
  });
}

const [punchSet, ...otherSets] = BUILT_IN_SYMBOL_SETS.map(set => ({
  id: set.id,
  name: markupText.symbolSetNames[set.id],
  tools: set.entries.map(({id, name, color = set.color, properties}) =>
    createTool({
      id: `symbol:${id}`,
      type: 'symbol',
      label: name,
      subject: name,
      style: {color, size: set.size},
      properties: {symbolId: id, ...properties},
    }),
  ),
}));

const stampSet = {
  id: 'stamps',
  name: markupText.symbolSetNames.stamps,
  tools: REVIEW_STAMPS.map(([title, color]) => createStampTool({title, color})),
};

export const SYMBOL_SETS = [punchSet, stampSet, ...otherSets];
