import {dropPages, hasPageEdits, rotatePages, stagePages} from './stagedPages';

const PAGES = [...'abcde'].map(id => ({id, rotation: 0}));
const stagedPages = stagePages('document', PAGES);

test.each([
  ['one page forward', 'b', 'b', 3, 'acdbe'],
  ['one page to the start', 'd', 'd', 0, 'dabce'],
  ['a selection to where its dragged page lands', 'ab', 'a', 3, 'cdabe'],
  ['a scattered selection together', 'ae', 'e', 2, 'baecd'],
])('dropping moves %s', (_, ids, draggedId, dropIndex, expected) => {
  const result = dropPages(stagedPages, [...ids], draggedId, dropIndex);

  expect(result.map(page => page.id).join('')).toBe(expected);
});

test('rotating a page left and then right leaves nothing to save', () => {
  const result = rotatePages(rotatePages(stagedPages, ['a'], -90), ['a'], 90);

  expect(hasPageEdits(result, PAGES)).toBe(false);
});
