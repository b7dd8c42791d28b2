import {BUILT_IN_TOOLS} from 'markup/tools';
import {drawMarkup, LETTER_PAGE} from '../../../../test/markupFixtures';
import {buildDraftScene} from './buildDraftScene';

const RECTANGLE = drawMarkup(BUILT_IN_TOOLS.rectangle, [100, 100, 300, 200]);

function countOutlines(markup) {
  const scene = buildDraftScene(
    {draft: null, draftMarkups: [], textMarkup: null},
    {
      tool: null,
      selection: [markup],
      canEdit: ({isLocked}) => !isLocked,
      context: {page: LETTER_PAGE, zoom: 1},
    },
  );
  return scene.outlines.length;
}

test('no selection outline covers the stroke of a rectangle that has handles', () => {
  expect(countOutlines(RECTANGLE)).toBe(0);
});

test('a locked rectangle, which has no handles, is outlined when selected', () => {
  expect(countOutlines({...RECTANGLE, isLocked: true})).toBe(1);
});
