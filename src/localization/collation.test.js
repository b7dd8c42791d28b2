import fc from 'fast-check';
import {
  createTextMatcher,
  foldText,
  getNaturalSortKey,
  sortByKey,
} from './collation';

const PROPERTY_OPTIONS = {seed: 20270110, numRuns: 200};

test('sorts "Item 2" before "Item 10", ignoring case, accents and leading zeros', () => {
  expect(
    sortByKey(
      ['Item 10', 'Zone', 'item 2', 'Étage', 'Item 003'],
      getNaturalSortKey,
    ),
  ).toEqual(['Étage', 'item 2', 'Item 003', 'Item 10', 'Zone']);
});

test('orders any two numbered names as their numbers', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.nat(),
      (a, b) =>
        getNaturalSortKey(`A${a}`) < getNaturalSortKey(`A${b}`) === a < b,
    ),
    PROPERTY_OPTIONS,
  );
});

test('sorts numeric keys as a stable comparison sort does', () => {
  const itemsArbitrary = fc.array(
    fc.record({key: fc.integer({min: -20, max: 20}), id: fc.nat()}),
  );
  fc.assert(
    fc.property(itemsArbitrary, items => {
      expect(sortByKey(items, item => item.key / 4)).toEqual(
        [...items].sort((a, b) => a.key - b.key),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps null keys last in a descending sort', () => {
  expect(sortByKey([1, null, 2], key => key, true)).toEqual([2, 1, null]);
});

test.each([
  ['cafe', 'Café plan'],
  ['plan café', 'Cafe\u0301 plan'],
  ['level 2', 'Level\u00a0２'],
  ['3’-6”', 'Door 3\'-6"'],
])('the query "%s" finds "%s"', (query, text) => {
  expect(createTextMatcher(query)(foldText(text))).toBe(true);
});

test('a query finds only text that has all of its words', () => {
  expect(createTextMatcher('roof plan')(foldText('Floor plan'))).toBe(false);
});
