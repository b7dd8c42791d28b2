import {sortByKey} from 'localization/collation';
import {TEST_PAGE} from '../../../test/buildDocument';
import {
  buildAnnotation,
  buildLength,
  calibratePage,
  createListTestStore,
  DOCUMENT_ID,
  getTitles,
  SECOND_PAGE,
} from '../../../test/createListTestStore';
import {getMeasurementSortKey} from './measurementSortKey';
import {toggleSort} from './thunks';

test('puts "Item 2" before "Item 10"', async () => {
  const {store} = await createListTestStore({
    markups: [{subject: 'Item 10'}, {subject: 'Item 2'}],
  });
  await store.dispatch(toggleSort(DOCUMENT_ID, 'subject'));

  expect(getTitles(store)).toEqual(['Item 2', 'Item 10']);
});

test('compares measurements across units and across programs', async () => {
  const {store} = await createListTestStore({
    markups: [buildLength('2 m', 200), buildLength('5 ft', 500, SECOND_PAGE)],
    annotations: [
      buildAnnotation({
        id: 'a',
        subject: '5.78 m',
        type: 'length',
        measurementLabel: '18\'-11 1/2"',
      }),
      buildAnnotation({
        id: 'b',
        subject: '1.87 m',
        type: 'length',
        measurementLabel: '1,868.04 mm',
      }),
    ],
  });
  await store.dispatch(calibratePage(TEST_PAGE, 'm', 0.01));
  await store.dispatch(calibratePage(SECOND_PAGE, 'ft', 0.01));
  await store.dispatch(toggleSort(DOCUMENT_ID, 'measurement'));

  expect(getTitles(store)).toEqual(['5 ft', '1.87 m', '2 m', '5.78 m']);
});

test('keeps an annotation without a date last in a descending sort', async () => {
  const {store} = await createListTestStore({
    annotations: [buildAnnotation({createdAt: null})],
    markups: [{subject: 'Dated'}],
  });
  await store.dispatch(toggleSort(DOCUMENT_ID, 'date'));
  await store.dispatch(toggleSort(DOCUMENT_ID, 'date'));

  expect(getTitles(store)).toEqual(['Dated', 'From Revu']);
});

test('other software’s lengths sort by value in every imperial form', () => {
  const labels = ['3/4"', '2"', '6.25"', `1'-6.5"`, `12.5'`, '4 m', `14'`];
  const getKey = measurementText =>
    getMeasurementSortKey({markup: {isForeign: true}, measurementText});

  expect(sortByKey([...labels].reverse(), getKey)).toEqual(labels);
});
