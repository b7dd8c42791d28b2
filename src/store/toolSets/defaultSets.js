import {starterText, toolsText} from 'localization/tools';
import {MARKUP_COLORS} from 'markup/style';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {applyStyle} from 'store/tools/applyStyle';

// Each of these is created when its first tool is saved.
export const MY_TOOLS_SET = {id: 'myTools', name: toolsText.myTools};
export const MY_SYMBOLS_SET = {id: 'mySymbols', name: toolsText.mySymbols};
export const MY_STAMPS_SET = {id: 'myStamps', name: toolsText.myStamps};

const {blue, green, orange, purple, red} = MARKUP_COLORS;

// Rows are [key in starterText, id of the tool to start from, style].
const STARTER_TOOLS = {
  punchWalk: [
    ['patchWall', 'symbol:punchDW'],
    ['touchUpPaint', 'symbol:punchPT'],
    ['adjustDoor', 'symbol:punchDR'],
    ['replaceTile', 'symbol:punchCL'],
    ['repairFloor', 'symbol:punchFL'],
    ['coverPlate', 'symbol:punchEL'],
    ['caulkFixture', 'symbol:punchPL'],
    ['finalClean', 'symbol:punchGC'],
    ['reworkArea', 'rectangle', {color: red, fillColor: red, dash: 'dashed'}],
    ['acceptedArea', 'rectangle', {color: green, fillColor: green}],
  ],
  designReview: [
    ['revision', 'cloud', {color: red}],
    ['question', 'cloudWithNote', {color: blue}],
    ['coordinate', 'callout', {color: purple}],
    ['checkDimension', 'callout', {color: orange}],
    ['addWork', 'pen', {color: red}],
    ['removeWork', 'pen', {color: green}],
    ['checked', 'highlighter'],
    ['approvedAsNoted', 'stamp:APPROVED AS NOTED'],
    ['revise', 'stamp:REVISE AND RESUBMIT'],
  ],
};

/** Returns the sets that an account has until it first changes its collection. */
export function createStarterSets() {
  const baseTools = [
    ...Object.values(BUILT_IN_TOOLS),
    ...SYMBOL_SETS.flatMap(set => set.tools),
  ];
  return Object.entries(STARTER_TOOLS).map(([setId, rows]) => ({
    id: setId,
    name: starterText.setNames[setId],
    tools: rows.map(([key, baseId, style]) => {
      const {template} = applyStyle(
        baseTools.find(tool => tool.id === baseId),
        style,
      );
      const {label, comment = ''} = starterText.tools[key];
      const subject = template.type === 'symbol' ? template.subject : label;
      return {
        id: `starter:${key}`,
        label,
        template: {...template, subject, comment},
      };
    }),
  }));
}
