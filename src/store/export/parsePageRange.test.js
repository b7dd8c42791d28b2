import {parsePageRange} from './parsePageRange';

const PAGES = ['Cover', 'A-101', 'A-102', 'E101', 'E102'].map(
  (label, index) => ({id: index + 1, label}),
);

test.each([
  ['1-3, 5', [1, 2, 3, 5]],
  [' 5 ;2,, ', [2, 5]],
  ['2 – 4', [2, 3, 4]],
  ['4 to 2', [2, 3, 4]],
  ['1-2, 2-3', [1, 2, 3]],
  ['a-101', [2]],
  ['A-102-E102', [3, 4, 5]],
])('"%s" chooses pages %j', (text, expectedIds) => {
  expect(parsePageRange(text, PAGES)).toEqual({pageIds: expectedIds});
});

test.each(['0', '6', '2-9', '1.5', 'Z9'])('"%s" is refused by name', part => {
  expect(parsePageRange(`1, ${part}`, PAGES).errorText).toContain(`“${part}”`);
});

test('empty text asks for pages', () => {
  expect(parsePageRange(' , ', PAGES).errorText).toMatch(/^Enter the pages/);
});
