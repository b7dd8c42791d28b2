import {MARKUP_COLORS, WHITE} from '../../style';
import {createFill, createStroke, createText, traceCircle} from '../shapes';

const {black, blue, green, orange, purple, red, teal} = MARKUP_COLORS;

const OUTLINE = traceCircle(50, 50, 46);
const SHAPES = [
  createFill(OUTLINE, WHITE),
  createStroke(`${OUTLINE}M4 50H96`),
  createText('{code}', 50, 30, 32, 66),
  createText('{number}', 50, 70, 28, 66),
];

export const PUNCH_ITEMS = [
  ['GC', 'General', black],
  ['CN', 'Concrete', black],
  ['MW', 'Millwork', orange],
  ['DR', 'Doors and hardware', red],
  ['DW', 'Drywall', orange],
  ['PT', 'Paint', purple],
  ['FL', 'Flooring', green],
  ['CL', 'Ceilings', purple],
  ['FP', 'Fire protection', red],
  ['PL', 'Plumbing', teal],
  ['HV', 'HVAC', green],
  ['EL', 'Electrical', blue],
].map(([code, name, color]) => ({
  id: `punch${code}`,
  name,
  color,
  shapes: SHAPES,
  properties: {fields: {code}, punchNumber: null},
}));
