import fc from 'fast-check';
import {
  drawMarkup,
  LETTER_PAGE,
  PROPERTY_OPTIONS,
} from '../../test/markupFixtures';
import {findMarkupAt, findMarkupsInBounds} from './spatialIndex';
import {BUILT_IN_TOOLS} from './tools';

const context = {page: LETTER_PAGE};
const note = drawMarkup(BUILT_IN_TOOLS.note, [200, 200]);
const line = drawMarkup(BUILT_IN_TOOLS.line, [205, 150, 205, 250]);
const cloud = drawMarkup(BUILT_IN_TOOLS.cloud, [100, 100, 300, 300]);
const markups = [note, line, cloud];

test('finds the topmost of two markups at a point', () => {
  expect(findMarkupAt(markups, [205, 200], 2, context)).toBe(line);
});

test('finds a markup inside a cloud that is above it', () => {
  expect(findMarkupAt(markups, [192, 200], 2, context)).toBe(note);
});

test('finds nothing on the empty sheet inside a cloud', () => {
  expect(findMarkupAt(markups, [130, 130], 2, context)).toBeNull();
});

test('returns the markups that intersect a region, back to front', () => {
  expect(findMarkupsInBounds(markups, [190, 230, 220, 240], context)).toEqual([
    line,
    cloud,
  ]);
});

test('finds each markup at its own position after any edit of the list', () => {
  const lines = [100, 200, 300, 400, 500].map(x =>
    drawMarkup(BUILT_IN_TOOLS.line, [x, 100, x, 200]),
  );
  const findAt = (list, {geometry: [x]}) =>
    findMarkupsInBounds(list, [x, 150, x, 150], context);

  fc.assert(
    fc.property(fc.array(fc.shuffledSubarray(lines)), lists => {
      for (const list of lists) {
        expect(list.map(markup => findAt(list, markup))).toEqual(
          list.map(markup => [markup]),
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});
