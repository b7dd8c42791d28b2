import {changeInputFormat} from './lengthInput';

test('choosing a unit for a bare number keeps the number', () => {
  expect(changeInputFormat('3500', 'mm')).toEqual({text: '3500', format: 'mm'});
});

test.each([
  ['3500 mm', 'm', '3.5'],
  [`12' 6"`, 'in', '150'],
  ['3.81 m', 'ft-in', `12'-6"`],
])('choosing a unit converts %s to %s', (text, format, expectedText) => {
  expect(changeInputFormat(text, format)).toEqual({text: expectedText, format});
});
