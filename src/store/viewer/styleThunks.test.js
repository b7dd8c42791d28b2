import {getPrimitives} from 'markup/markupTypes';
import {convertToDisplay} from 'markup/pageSpace';
import {createCustomSymbolTool} from 'markup/symbols/catalog';
import {createStroke, createSymbol} from 'markup/symbols/shapes';
import {selectMarkups} from 'store/records/selectors';
import {addMarkups, loadDocument} from 'store/records/thunks';
import {addTestDocument, TEST_PAGE} from '../../../test/buildDocument';
import {createTestStore} from '../../../test/createTestStore';
import {drawMarkup, expectCloseTo} from '../../../test/markupFixtures';
import {flipSymbol, rotateClockwise} from './styleThunks';

// On TEST_PAGE this draws a line from the centre to 30 pt right of it and 10 pt above.
const POINTER_TOOL = createCustomSymbolTool({
  label: 'Pointer',
  symbol: createSymbol([createStroke('M50 50L80 40')]),
  size: 50,
});

/** Resolves the displayed offset, y down, of the pointer's tip after `edits`. */
async function getTipOffset(rotation, edits) {
  const page = {...TEST_PAGE, rotation};
  const context = await createTestStore();
  const {store} = context;
  const {id} = await addTestDocument(context);
  await store.dispatch(loadDocument(id));
  await store.dispatch(
    addMarkups(id, [drawMarkup(POINTER_TOOL, [500, 500], {page})]),
  );
  const getMarkup = () => selectMarkups(store.getState(), id)[0];
  for (const edit of edits) {
    await store.dispatch(edit(id, getMarkup()));
  }
  const {coordinates} = getPrimitives(getMarkup(), {page})[0].path;
  const [startX, startY] = convertToDisplay(page, ...coordinates.slice(0, 2));
  const [endX, endY] = convertToDisplay(page, ...coordinates.slice(2));
  return [endX - startX, endY - startY];
}

describe.each([0, 90, 270])('on a page rotated by %d degrees', rotation => {
  test('Rotate turns a symbol clockwise on screen', async () => {
    expectCloseTo(await getTipOffset(rotation, [rotateClockwise]), [10, 30]);
  });

  test('Flip mirrors a rotated symbol left to right on screen', async () => {
    expectCloseTo(
      await getTipOffset(rotation, [rotateClockwise, flipSymbol]),
      [-10, 30],
    );
  });
});
