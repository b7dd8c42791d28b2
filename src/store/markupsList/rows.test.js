import {updateMarkups} from 'store/records/thunks';
import {setStatus} from 'store/review/thunks';
import {TEST_PAGE} from '../../../test/buildDocument';
import {
  buildAnnotation,
  buildLength,
  calibratePage,
  createListTestStore,
  DOCUMENT_ID,
  getRows,
  getTitles,
} from '../../../test/createListTestStore';
import {selectRows} from './rows';
import {getTotalTexts} from './selectors';

test('lists other software’s annotations beside Keelmark’s markups', async () => {
  const {store} = await createListTestStore({
    annotations: [buildAnnotation()],
    markups: [{subject: 'Ours'}],
  });

  expect(getTitles(store)).toEqual(['From Revu', 'Ours']);
});

test('an edit leaves the other rows identical, so that they do not render again', async () => {
  const {
    store,
    markups: [edited],
  } = await createListTestStore({markups: [{}, {}]});
  const [, otherRow] = selectRows(store.getState(), DOCUMENT_ID);

  await store.dispatch(
    updateMarkups(DOCUMENT_ID, [{id: edited.id, comment: 'Changed'}]),
  );
  await store.dispatch(setStatus(DOCUMENT_ID, [edited.id], 'accepted'));

  expect(selectRows(store.getState(), DOCUMENT_ID)[1]).toBe(otherRow);
});

test('totals the measurements of the shown rows only', async () => {
  const {store} = await createListTestStore({
    markups: [
      buildLength('Wall 1', 250),
      buildLength('Wall 2', 100),
      buildLength('Duct', 900),
    ],
  });
  await store.dispatch(calibratePage(TEST_PAGE, 'm', 0.01));

  expect(getTotalTexts(getRows(store, 'wall'))).toEqual(['3.50 m']);
});

test('a total says that it leaves out another program’s measurement', async () => {
  const {store} = await createListTestStore({
    markups: [buildLength('Wall', 250)],
    annotations: [buildAnnotation({measurementLabel: '4 m'})],
  });
  await store.dispatch(calibratePage(TEST_PAGE, 'm', 0.01));

  expect(getTotalTexts(getRows(store))).toEqual([
    '2.50 m',
    'without 1 measured in other programs',
  ]);
});
