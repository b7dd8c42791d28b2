import {selectVisibleRows} from 'store/markupsList/selectors';
import {addMarkups, loadDocument, setFieldValues} from 'store/records/thunks';
import {addTestDocument, buildRectangle, TEST_PAGE} from './buildDocument';
import {createTestStore} from './createTestStore';

export const DOCUMENT_ID = 'document-1';
export const SECOND_PAGE = {...TEST_PAGE, id: 'page-2', label: 'A102'};

export function buildAnnotation(fields) {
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

export const buildLength = (subject, lengthPoints, page = TEST_PAGE) => ({
  subject,
  type: 'length',
  pageId: page.id,
  geometry: [0, 0, lengthPoints, 0],
});

export const getRows = (store, query) =>
  selectVisibleRows(store.getState(), DOCUMENT_ID, query);

export const getTitles = (store, query) =>
  getRows(store, query).map(row => row.title);

export const calibratePage = ({id}, unit, realPerPoint) =>
  setFieldValues(DOCUMENT_ID, [
    {targetId: id, field: 'calibration', value: {unit, realPerPoint}},
  ]);

/** Resolves `{store, services, markups}` with a loaded document of two pages. */
export async function createListTestStore({
  markups = [],
  annotations = [],
  customColumns = [],
} = {}) {
  const app = await createTestStore();
  const {store, services} = app;
  const {structurePath} = await addTestDocument(app);
  const structure = {
    pages: [TEST_PAGE, SECOND_PAGE],
    annotations,
    customColumns,
    permissions: {canAnnotate: true, canPrint: true},
  };
  await services.fileSystem.remove(structurePath);
  await services.fileSystem.writeText(structurePath, JSON.stringify(structure));
  await store.dispatch(loadDocument(DOCUMENT_ID));
  return {
    store,
    services,
    markups: await store.dispatch(
      addMarkups(DOCUMENT_ID, markups.map(buildRectangle)),
    ),
  };
}
