import {parseSvgSymbol} from './parseSvgSymbol';

// The frame gives every picture the same bounds, and a second colour would show.
const parseFramed = content =>
  parseSvgSymbol(
    `<svg viewBox="0 0 200 100" width="400"><rect width="200" height="100" fill="red"/><g color="red">${content}</g></svg>`,
  );

const createText = (attributes, content = 'A') =>
  `<text fill="red" ${attributes}>${content}</text>`;

test.each([
  [
    'a position in percent',
    createText('x="50%" y="50%"'),
    createText('x="100" y="50"'),
  ],
  [
    'a central baseline',
    createText('x="50" y="50" font-size="20" dominant-baseline="central"'),
    createText('x="50" y="57" font-size="20"'),
  ],
  [
    'an offset in em',
    createText('x="50" y="50" font-size="10" dy=".5em"'),
    createText('x="50" y="55" font-size="10"'),
  ],
  [
    'a font size in em',
    `<g font-size="4">${createText('x="50" y="50" font-size="2em"')}</g>`,
    createText('x="50" y="50" font-size="8"'),
  ],
  [
    'the font shorthand',
    createText('x="50" y="50" style="font: 700 30px/1.2 Arial"'),
    createText('x="50" y="50" font-weight="bold" font-size="30"'),
  ],
  [
    'a switch',
    `<switch>${createText('y="50"')}${createText('y="50"', 'B')}</switch>`,
    createText('y="50"'),
  ],
  [
    'a straight path with the default fill',
    '<path d="M10 50H90" stroke="red"/>',
    '<line x1="10" y1="50" x2="90" y2="50" stroke="red"/>',
  ],
  [
    'a non-scaling stroke',
    '<path d="M1 5H9" transform="scale(10)" stroke="red" stroke-width="4" vector-effect="non-scaling-stroke"/>',
    '<path d="M10 50H90" stroke="red" stroke-width="2"/>',
  ],
])('%s gives the same symbol as its plain form', (_, content, plainContent) => {
  expect(parseFramed(content)).toEqual(parseFramed(plainContent));
});

test.each([
  ['hidden text', createText('y="50" visibility="hidden"')],
  ['a hidden span', createText('y="50"', '<tspan display="none">A</tspan>')],
  ['transparent text', createText('y="50" opacity="0"')],
  ['a transparent shape', '<rect width="9" height="9" opacity="0"/>'],
  ['a circle without a radius', '<circle cx="9" cy="9" stroke="red"/>'],
  ['a rectangle without a height', '<rect width="9" stroke="red"/>'],
])('%s is left out', (_, content) => {
  expect(parseFramed(content)).toEqual(parseFramed(''));
});

test('a line of two spans is centred as a whole', () => {
  const {symbol} = parseFramed(
    createText('x="100" y="50" text-anchor="middle"', 'A<tspan>A</tspan>'),
  );

  const [, first, second] = symbol.shapes;
  expect((first.x + second.x) / 2).toBeCloseTo(symbol.width / 2, 1);
});
