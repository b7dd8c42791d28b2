import {undoEdit} from 'store/records/thunks';
import {
  buildAnnotation,
  createListTestStore,
  DOCUMENT_ID,
  getRows,
  getTitles,
} from '../../../test/createListTestStore';
import {createTestStore} from '../../../test/createTestStore';
import {selectCustomColumns} from './customColumns';
import {selectVisibleColumns} from './selectors';
import {
  deleteCustomColumn,
  moveColumn,
  saveCustomColumn,
  setColumnVisibility,
  setCustomValue,
} from './thunks';

const TRADE_COLUMN = {id: 'trade', name: 'Trade', kind: 'text', choices: []};

const getColumnLabels = store =>
  selectVisibleColumns(store.getState(), DOCUMENT_ID).map(
    column => column.label,
  );

test('the default columns are the specification’s', async () => {
  const {store} = await createListTestStore();

  expect(getColumnLabels(store)).toEqual([
    'Type',
    'Subject',
    'Comment',
    'Author',
    'Date',
    'Status',
    'Page',
  ]);
});

test('order and visibility survive a restart', async () => {
  const {store, services} = await createListTestStore();
  await store.dispatch(moveColumn(DOCUMENT_ID, 'page', 0));
  await store.dispatch(setColumnVisibility(DOCUMENT_ID, 'author', false));

  const restarted = await createTestStore({
    fileSystem: services.fileSystem,
    keyValueStorage: services.keyValueStorage,
  });

  expect(getColumnLabels(restarted.store)).toEqual([
    'Page',
    'Type',
    'Subject',
    'Comment',
    'Date',
    'Status',
  ]);
});

test('renaming a column keeps its values', async () => {
  const {store} = await createListTestStore({
    customColumns: [TRADE_COLUMN],
    annotations: [buildAnnotation({customValues: {trade: 'Paint'}})],
  });
  await store.dispatch(
    saveCustomColumn(DOCUMENT_ID, {...TRADE_COLUMN, name: 'Crew'}),
  );

  const column = selectVisibleColumns(store.getState(), DOCUMENT_ID).at(-1);
  expect([column.label, column.getText(getRows(store)[0])]).toEqual([
    'Crew',
    'Paint',
  ]);
});

test('clearing a cell overrides the value in the PDF', async () => {
  const {store} = await createListTestStore({
    customColumns: [TRADE_COLUMN],
    annotations: [buildAnnotation({customValues: {trade: 'Paint'}})],
  });
  await store.dispatch(setCustomValue(DOCUMENT_ID, 'foreign', 'trade', ''));

  expect(getRows(store)[0].customValues.trade).toBe('');
});

test('a query does not find the values of a deleted column', async () => {
  const {store} = await createListTestStore({
    customColumns: [TRADE_COLUMN],
    annotations: [buildAnnotation({customValues: {trade: 'Paint'}})],
  });
  await store.dispatch(deleteCustomColumn(DOCUMENT_ID, TRADE_COLUMN));

  expect(getTitles(store, 'paint')).toEqual([]);
});

test('undo restores a deleted column that came with the PDF', async () => {
  const {store} = await createListTestStore({customColumns: [TRADE_COLUMN]});
  await store.dispatch(deleteCustomColumn(DOCUMENT_ID, TRADE_COLUMN));
  expect(selectCustomColumns(store.getState(), DOCUMENT_ID)).toEqual([]);

  await store.dispatch(undoEdit(DOCUMENT_ID));
  expect(selectCustomColumns(store.getState(), DOCUMENT_ID)).toEqual([
    TRADE_COLUMN,
  ]);
});
