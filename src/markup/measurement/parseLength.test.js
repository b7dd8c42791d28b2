import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../../test/markupFixtures';
import {getDecimalSeparator, parseLength} from './parseLength';
import {
  convertUnit,
  formatFeetAndInches,
  formatLength,
  FRACTION_DENOMINATORS,
  LENGTH_UNITS,
} from './units';

const METERS = {unit: 'm', decimalSeparator: '.'};
const FEET_AND_INCHES = {unit: 'ft', isFractional: true, decimalSeparator: '.'};

function parseMillimeters(text, options) {
  const {value, unit} = parseLength(text, options);
  return convertUnit(value, unit, 'mm');
}

const INPUTS_BY_MILLIMETERS = [
  [
    3822.7,
    [
      `12'-6 1/2"`,
      `12' 6 1/2"`,
      `12'6-1/2"`,
      `12'-6.5"`,
      '12’-6 1/2”',
      '12′–6½″',
    ],
  ],
  [
    3810,
    [
      `12' 6"`,
      `12'6`,
      '12’6”',
      `12'6''`,
      `12.5'`,
      '12.5 ft',
      '12 ft 6 in',
      '150"',
      `12 1/2'`,
      '12’6’’',
    ],
  ],
  [3657.6, [`12'`, `12'-0"`, '12 feet', `12' - 0"`]],
  [165.1, ['6 1/2"', '6-1/2"', '6½"', '6¹⁄₂"', `0'-6 1/2"`]],
  [19.05, ['3/4"', '.75 in', '¾”']],
  [
    3500,
    [
      '3.5 m',
      '3,5 m',
      '3,50m',
      '350 cm',
      '3500 mm',
      '3 500 mm',
      '3500MM',
      '3\u00A0500\u202Fmm',
      ' 3.5 metres ',
      '\u202A3.5 m\u202C',
    ],
  ],
  [12345.6, ['12,345.6 mm', '12.345,6 mm']],
];

test.each(
  INPUTS_BY_MILLIMETERS.flatMap(([millimeters, inputs]) =>
    inputs.map(input => [input, millimeters]),
  ),
)('reads %s as %d mm in any selected unit', (input, millimeters) => {
  expect(parseMillimeters(input, METERS)).toBeCloseTo(millimeters, 6);
  expect(parseMillimeters(input, FEET_AND_INCHES)).toBeCloseTo(millimeters, 6);
});

test.each([
  ['3,500 mm', 'en-US', 3500],
  ['3,500 mm', 'de-DE', 3.5],
  ['3.500 mm', 'de-DE', 3500],
  ['0.125 mm', 'de-DE', 0.125],
  ['1 200,500 mm', 'en-US', 1200.5],
  ['1200.500 mm', 'de-DE', 1200.5],
])('reads %s in %s as %d mm', (input, locale, millimeters) => {
  expect(
    parseMillimeters(input, {
      unit: 'm',
      decimalSeparator: getDecimalSeparator(locale),
    }),
  ).toBe(millimeters);
});

test.each([
  [METERS, 12_000],
  [FEET_AND_INCHES, 3657.6],
])('reads a bare number in the selected unit %j', (options, millimeters) => {
  expect(parseMillimeters('12', options)).toBeCloseTo(millimeters, 6);
});

test('inches alone stay in feet and inches in that mode', () => {
  const length = parseLength('36"', FEET_AND_INCHES);

  expect(formatLength(length.value, length)).toBe(`3'-0"`);
});

test('reads 12-6 as feet and inches only in that mode', () => {
  expect(parseMillimeters('12-6', FEET_AND_INCHES)).toBeCloseTo(3810, 6);
  expect(parseLength('12-6', METERS)).toEqual({error: 'unreadable'});
});

test.each([
  ['', 'empty'],
  ['0', 'notPositive'],
  ['-3 m', 'notPositive'],
  ['abc', 'unreadable'],
  ['1/0"', 'unreadable'],
  [`6" 12'`, 'unreadable'],
  [`12'-14"`, 'tooManyInches'],
  ['3 m 6"', 'unreadable'],
  ['1.2.3', 'unreadable'],
  ['1e3', 'unreadable'],
  ['.', 'unreadable'],
  ['3 m²', 'unreadable'],
  ['999999999 m', 'tooLarge'],
])('refuses "%s" as %s', (input, error) => {
  expect(parseLength(input, METERS)).toEqual({error});
  expect(parseLength(input, FEET_AND_INCHES)).toEqual({error});
});

test.each([
  [150.5, `12'-6 1/2"`],
  [143.99, `12'-0"`],
  [0.25, `0'-0 1/4"`],
])('formats %d in as %s', (inches, expectedText) => {
  expect(formatFeetAndInches(inches)).toBe(expectedText);
});

test('fault case 10: a rounded fraction carries into the feet', () => {
  expect(formatFeetAndInches(35.9999, 16)).toBe(`3'-0"`);
  expect(formatFeetAndInches(35.9375, 16)).toBe(`2'-11 15/16"`);
});

describe('formatting then parsing returns the length within the display precision', () => {
  const lengthArbitrary = fc.double({min: 0.1, max: 90_000, noNaN: true});
  const separatorArbitrary = fc.constantFrom('.', ',');

  test('with decimals', () => {
    fc.assert(
      fc.property(
        lengthArbitrary,
        fc.constantFrom(...LENGTH_UNITS),
        separatorArbitrary,
        (length, unit, decimalSeparator) => {
          const {value} = parseLength(formatLength(length, {unit}), {
            unit,
            decimalSeparator,
          });
          expect(Math.abs(value - length)).toBeLessThanOrEqual(0.005001);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('with feet and inches', () => {
    fc.assert(
      fc.property(
        lengthArbitrary,
        fc.constantFrom(...FRACTION_DENOMINATORS),
        (feet, denominator) => {
          const {value} = parseLength(
            formatLength(feet, {...FEET_AND_INCHES, denominator}),
            METERS,
          );
          expect(Math.abs(value - feet) * 12).toBeLessThanOrEqual(
            0.500001 / denominator,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
