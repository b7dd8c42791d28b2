import {convertHslToHex, parseColorCode} from './colorValues';

test.each([
  [0, 1, 0.5, '#FF0000'],
  [120, 1, 0.25, '#008000'],
  [270, 0.5, 0.4, '#663399'],
  [360, 1, 1, '#FFFFFF'],
])(
  'converts hsl(%d, %d, %d) to the CSS value %s',
  (hue, saturation, lightness, expected) => {
    expect(convertHslToHex(hue, saturation, lightness)).toBe(expected);
  },
);

test.each([
  ['1668dc', '#1668DC'],
  [' #1668DC ', '#1668DC'],
  ['#f0a', '#FF00AA'],
  ['1668D', null],
  ['orange', null],
])('parses the colour code %j as %s', (text, expected) => {
  expect(parseColorCode(text)).toBe(expected);
});
