import {MARKUP_COLORS, WHITE} from '../../style';
import {createFill, createStroke, traceCircle, traceRectangle} from '../shapes';

// A safety sign's colour is part of its meaning, so these do not take the markup's colour.
const YELLOW = '#F9A800';
const RED = '#9B2423';
const BLUE = '#005387';
const GREEN = '#237F52';
const BLACK = MARKUP_COLORS.black;

const WARNING_TRIANGLE = {
  ...createStroke('M50 10L96 90H4Z', BLACK),
  fill: YELLOW,
};
const GREEN_SQUARE = createFill(traceRectangle(6, 6, 88, 88), GREEN);

export const SITE_SAFETY = [
  {
    id: 'generalWarning',
    name: 'General warning',
    shapes: [
      WARNING_TRIANGLE,
      createFill(`M45 36H55L53 68H47Z${traceCircle(50, 78, 5)}`, BLACK),
    ],
  },
  {
    id: 'electricalHazard',
    name: 'Electrical hazard',
    shapes: [
      WARNING_TRIANGLE,
      createFill('M50 34H58L50 55L62 52L46 85L50 62L39 65Z', BLACK),
    ],
  },
  {
    id: 'generalProhibition',
    name: 'General prohibition',
    shapes: [
      createFill(traceCircle(50, 50, 46), RED),
      createFill(traceCircle(50, 50, 37), WHITE),
      createFill('M20 26L26 20L80 74L74 80Z', RED),
    ],
  },
  {
    id: 'mandatoryAction',
    name: 'Mandatory action',
    shapes: [
      createFill(traceCircle(50, 50, 46), BLUE),
      createFill(`M43 18H57L54 62H46Z${traceCircle(50, 75, 7)}`, WHITE),
    ],
  },
  {
    id: 'firstAid',
    name: 'First aid',
    shapes: [
      GREEN_SQUARE,
      createFill('M40 20H60V40H80V60H60V80H40V60H20V40H40Z', WHITE),
    ],
  },
  {
    id: 'escapeDirection',
    name: 'Escape direction',
    shapes: [
      GREEN_SQUARE,
      createFill('M16 43H58L40 25H58L84 50L58 75H40L58 57H16Z', WHITE),
    ],
  },
];
