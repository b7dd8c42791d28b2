import {readFileSync} from 'node:fs';
import fontkit from '@cantoo/fontkit';
import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../../test/markupFixtures';
import {measureText} from './measureText';
import {wrapText} from './wrapText';

const FONT = {fontSize: 10, isBold: false};
const textArbitrary = fc.string({
  unit: fc.constantFrom(...'ab W-é中。ж😀\n'),
  maxLength: 60,
});
const widthArbitrary = fc.integer({min: 30, max: 200});

test.each([
  ['Poppins-Regular', false],
  ['Poppins-SemiBold', true],
])('measures text as wide as %s lays it out', (name, isBold) => {
  const text = 'Verify 12’-6½ AVW, fire-rated 50.00 m²';
  const font = fontkit.create(readFileSync(`src/assets/fonts/${name}.ttf`));

  expect(measureText(text, font.unitsPerEm, isBold)).toBe(
    font.layout(text).advanceWidth,
  );
});

test.each([
  ['at spaces', 'Move the door', 50, ['Move the', 'door']],
  ['at line breaks, keeping empty lines', 'a\r\n\nb', 50, ['a', '', 'b']],
  ['after a hyphen', 'fire-rated', 35, ['fire-', 'rated']],
  [
    'between ideographs, but not before a full stop',
    '检查尺寸。',
    40,
    ['检查尺', '寸。'],
  ],
  ['between emoji, but not before a skin tone', '👍🏽👍🏽', 15, ['👍🏽', '👍🏽']],
])('wraps %s', (_, text, maxWidth, expectedLines) => {
  expect(wrapText(text, maxWidth, FONT)).toEqual(expectedLines);
});

test('no line is wider than the limit', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) =>
      wrapText(text, maxWidth, FONT).every(
        line => measureText(line, 10, false) <= maxWidth + 0.01,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('wrapping loses no visible character', () => {
  const removeSpaces = text => text.replace(/\s/g, '');
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      expect(removeSpaces(wrapText(text, maxWidth, FONT).join(''))).toBe(
        removeSpaces(text),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
