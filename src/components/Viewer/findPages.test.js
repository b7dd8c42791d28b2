import {findPageIndexes} from './findPages';

const PAGES = ['A-101', 'A-102', 'A-2', 'E1.01'].map(label => ({label}));

test.each([
  ['a102', [1]],
  [' E-101 ', [3]],
  ['2', [1, 2]],
  ['', [0, 1, 2, 3]],
  ['S1', []],
])('finds the pages that "%s" names', (query, expected) => {
  expect(findPageIndexes(PAGES, query)).toEqual(expected);
});
