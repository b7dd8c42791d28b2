import {
  addMarkups,
  addReply,
  loadDocument,
  setFieldValues,
  undoEdit,
  updateMarkups,
} from 'store/records/thunks';
import {setStatus} from 'store/review/thunks';
import {viewerOpened} from 'store/viewer/slice';
import {
  addTestDocument,
  buildRectangle,
  TEST_PAGE,
} from '../../../test/buildDocument';
import {createTestStore} from '../../../test/createTestStore';
import {selectCustomColumns} from './customColumns';
import {FACETS, listFacetOptions} from './filters';
import {selectRows} from './rows';
import {
  getTotalTexts,
  selectVisibleColumns,
  selectVisibleRows,
} from './selectors';
import {
  deleteCustomColumn,
  moveColumn,
  saveCustomColumn,
  setColumnVisibility,
  setCustomValue,
  toggleFacetValue,
  toggleSort,
  updateListPreferences,
} from './thunks';

const DOCUMENT_ID = 'document-1';
const SECOND_PAGE = {...TEST_PAGE, id: 'page-2', label: 'A102'};
const TRADE_COLUMN = {id: 'trade', name: 'Trade', kind: 'text', choices: []};

let store;
let services;

function buildAnnotation(fields) {
  return {
    id: 'foreign',
    pageId: TEST_PAGE.id,
    isForeign: true,
    type: 'cloud',
    subject: 'From Revu',
    comment: '',
    authorName: 'Architect',
    createdAt: 5,
    status: 'none',
    replies: [],
    files: [],
    customValues: {},
    ...fields,
  };
}

async function openDocument({
  markups = [],
  annotations = [],
  customColumns = [],
} = {}) {
  const app = await createTestStore();
  ({store, services} = app);
  const {structurePath} = await addTestDocument(app);
  const structure = {
    pages: [TEST_PAGE, SECOND_PAGE],
    annotations,
    customColumns,
    permissions: {canAnnotate: true},
  };
  await services.fileSystem.remove(structurePath);
  await services.fileSystem.writeText(structurePath, JSON.stringify(structure));
  await store.dispatch(loadDocument(DOCUMENT_ID));
  return store.dispatch(addMarkups(DOCUMENT_ID, markups.map(buildRectangle)));
}

const getRows = query =>
  selectVisibleRows(store.getState(), DOCUMENT_ID, query);
const getTitles = query => getRows(query).map(row => row.title);
const getColumnLabels = () =>
  selectVisibleColumns(store.getState(), DOCUMENT_ID).map(
    column => column.label,
  );

function calibratePage({id}, unit, realPerPoint) {
  return store.dispatch(
    setFieldValues(DOCUMENT_ID, [
      {targetId: id, field: 'calibration', value: {unit, realPerPoint}},
    ]),
  );
}

const buildLength = (subject, lengthPoints, page = TEST_PAGE) => ({
  subject,
  type: 'length',
  pageId: page.id,
  geometry: [0, 0, lengthPoints, 0],
});

describe('rows', () => {
  test('lists other software’s annotations beside Keelmark’s markups', async () => {
    await openDocument({
      annotations: [buildAnnotation()],
      markups: [{subject: 'Ours'}],
    });

    expect(getTitles()).toEqual(['From Revu', 'Ours']);
  });

  test('an edit leaves the other rows identical, so that they do not render again', async () => {
    const [edited] = await openDocument({markups: [{}, {}]});
    const [, otherRow] = selectRows(store.getState(), DOCUMENT_ID);

    await store.dispatch(
      updateMarkups(DOCUMENT_ID, [{id: edited.id, comment: 'Changed'}]),
    );
    await store.dispatch(setStatus(DOCUMENT_ID, [edited.id], 'accepted'));

    expect(selectRows(store.getState(), DOCUMENT_ID)[1]).toBe(otherRow);
  });

  test('totals the measurements of the shown rows only', async () => {
    await openDocument({
      markups: [
        buildLength('Wall 1', 250),
        buildLength('Wall 2', 100),
        buildLength('Duct', 900),
      ],
    });
    await calibratePage(TEST_PAGE, 'm', 0.01);

    expect(getTotalTexts(getRows('wall'))).toEqual(['3.50 m']);
  });

  test('a total says that it leaves out another program’s measurement', async () => {
    await openDocument({
      markups: [buildLength('Wall', 250)],
      annotations: [buildAnnotation({measurementLabel: '4 m'})],
    });
    await calibratePage(TEST_PAGE, 'm', 0.01);

    expect(getTotalTexts(getRows())).toEqual([
      '2.50 m',
      'without 1 measured in other programs',
    ]);
  });
});

describe('sorting', () => {
  test('puts "Item 2" before "Item 10"', async () => {
    await openDocument({markups: [{subject: 'Item 10'}, {subject: 'Item 2'}]});
    await store.dispatch(toggleSort(DOCUMENT_ID, 'subject'));

    expect(getTitles()).toEqual(['Item 2', 'Item 10']);
  });

  test('compares measurements across units and across programs', async () => {
    await openDocument({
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
    await calibratePage(TEST_PAGE, 'm', 0.01);
    await calibratePage(SECOND_PAGE, 'ft', 0.01);
    await store.dispatch(toggleSort(DOCUMENT_ID, 'measurement'));

    expect(getTitles()).toEqual(['5 ft', '1.87 m', '2 m', '5.78 m']);
  });

  test('keeps an annotation without a date last in a descending sort', async () => {
    await openDocument({
      annotations: [buildAnnotation({createdAt: null})],
      markups: [{subject: 'Dated'}],
    });
    await store.dispatch(toggleSort(DOCUMENT_ID, 'date'));
    await store.dispatch(toggleSort(DOCUMENT_ID, 'date'));

    expect(getTitles()).toEqual(['Dated', 'From Revu']);
  });
});

describe('filters', () => {
  test('a row must pass every facet', async () => {
    await openDocument({
      markups: [{subject: 'Ours'}],
      annotations: [
        buildAnnotation({id: 'a', subject: 'Open'}),
        buildAnnotation({id: 'b', subject: 'Done', status: 'completed'}),
      ],
    });
    await store.dispatch(toggleFacetValue(DOCUMENT_ID, 'author', 'Architect'));
    await store.dispatch(toggleFacetValue(DOCUMENT_ID, 'status', 'none'));

    expect(getTitles()).toEqual(['Open']);
  });

  test('a checked status stays in its menu when no row has it any more', async () => {
    await openDocument({annotations: [buildAnnotation({status: 'completed'})]});
    const statusFacet = FACETS.find(({id}) => id === 'status');

    expect(listFacetOptions(getRows(), statusFacet, ['none'])).toMatchObject([
      {label: 'Completed', count: 1},
      {label: 'None', count: 0},
    ]);
  });

  test('"This sheet" follows the Viewer’s page', async () => {
    await openDocument({
      markups: [
        {subject: 'First'},
        {subject: 'Second', pageId: SECOND_PAGE.id},
      ],
    });
    await store.dispatch(
      updateListPreferences(DOCUMENT_ID, {isCurrentPageOnly: true}),
    );
    store.dispatch(
      viewerOpened({documentId: DOCUMENT_ID, pageId: SECOND_PAGE.id}),
    );

    expect(getTitles()).toEqual(['Second']);
  });

  test('a query finds the text of a reply', async () => {
    const [markup] = await openDocument({
      markups: [{subject: 'Door'}, {subject: 'Wall'}],
    });
    await store.dispatch(
      addReply(DOCUMENT_ID, markup.id, 'Hinges are on order'),
    );

    expect(getTitles('HINGES')).toEqual(['Door']);
  });
});

describe('columns', () => {
  test('the default columns are the specification’s', async () => {
    await openDocument();

    expect(getColumnLabels()).toEqual([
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
    await openDocument();
    await store.dispatch(moveColumn(DOCUMENT_ID, 'page', 0));
    await store.dispatch(setColumnVisibility(DOCUMENT_ID, 'author', false));

    ({store} = await createTestStore({
      fileSystem: services.fileSystem,
      keyValueStorage: services.keyValueStorage,
    }));

    expect(getColumnLabels()).toEqual([
      'Page',
      'Type',
      'Subject',
      'Comment',
      'Date',
      'Status',
    ]);
  });

  test('renaming a column keeps its values', async () => {
    await openDocument({
      customColumns: [TRADE_COLUMN],
      annotations: [buildAnnotation({customValues: {trade: 'Paint'}})],
    });
    await store.dispatch(
      saveCustomColumn(DOCUMENT_ID, {...TRADE_COLUMN, name: 'Crew'}),
    );

    const column = selectVisibleColumns(store.getState(), DOCUMENT_ID).at(-1);
    expect([column.label, column.getText(getRows()[0])]).toEqual([
      'Crew',
      'Paint',
    ]);
  });

  test('clearing a cell overrides the value in the PDF', async () => {
    await openDocument({
      customColumns: [TRADE_COLUMN],
      annotations: [buildAnnotation({customValues: {trade: 'Paint'}})],
    });
    await store.dispatch(setCustomValue(DOCUMENT_ID, 'foreign', 'trade', ''));

    expect(getRows()[0].customValues.trade).toBe('');
  });

  test('a query does not find the values of a deleted column', async () => {
    await openDocument({
      customColumns: [TRADE_COLUMN],
      annotations: [buildAnnotation({customValues: {trade: 'Paint'}})],
    });
    await store.dispatch(deleteCustomColumn(DOCUMENT_ID, TRADE_COLUMN));

    expect(getTitles('paint')).toEqual([]);
  });

  test('undo restores a deleted column that came with the PDF', async () => {
    await openDocument({customColumns: [TRADE_COLUMN]});
    await store.dispatch(deleteCustomColumn(DOCUMENT_ID, TRADE_COLUMN));
    expect(selectCustomColumns(store.getState(), DOCUMENT_ID)).toEqual([]);

    await store.dispatch(undoEdit(DOCUMENT_ID));
    expect(selectCustomColumns(store.getState(), DOCUMENT_ID)).toEqual([
      TRADE_COLUMN,
    ]);
  });
});
