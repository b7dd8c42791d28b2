import {parseNumber} from './parseNumber';

test.each([
  ['12.5', 12.5],
  [' -3 ', -3],
  ['−3', -3],
  ['12,5', 12.5],
  ['0,125', 0.125],
  ['1,250', 1250],
  ['$1,250.50', 1250.5],
  ['1.250,50 €', 1250.5],
  ['1\u202f250', 1250],
  ['1.250.000', 1_250_000],
  ['1’250.50', 1250.5],
  ['１２', 12],
])('reads "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', 'twelve', '1.2.3', '12 m', '0x10', '-', '1 1/2', '5 6'])(
  'refuses "%s"',
  text => {
    expect(parseNumber(text)).toBeNull();
  },
);
