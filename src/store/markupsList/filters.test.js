import {addReply} from 'store/records/thunks';
import {viewerOpened} from 'store/viewer/slice';
import {
  buildAnnotation,
  createListTestStore,
  DOCUMENT_ID,
  getRows,
  getTitles,
  SECOND_PAGE,
} from '../../../test/createListTestStore';
import {FACETS, listFacetOptions} from './filters';
import {toggleFacetValue, updateListPreferences} from './thunks';

test('a row must pass every facet', async () => {
  const {store} = await createListTestStore({
    markups: [{subject: 'Ours'}],
    annotations: [
      buildAnnotation({id: 'a', subject: 'Open'}),
      buildAnnotation({id: 'b', subject: 'Done', status: 'completed'}),
    ],
  });
  await store.dispatch(toggleFacetValue(DOCUMENT_ID, 'author', 'Architect'));
  await store.dispatch(toggleFacetValue(DOCUMENT_ID, 'status', 'none'));

  expect(getTitles(store)).toEqual(['Open']);
});

test('a checked status stays in its menu when no row has it any more', async () => {
  const {store} = await createListTestStore({
    annotations: [buildAnnotation({status: 'completed'})],
  });
  const statusFacet = FACETS.find(({id}) => id === 'status');

  expect(listFacetOptions(getRows(store), statusFacet, ['none'])).toMatchObject(
    [
      {label: 'Completed', count: 1},
      {label: 'None', count: 0},
    ],
  );
});

test('"This sheet" follows the Viewer’s page', async () => {
  const {store} = await createListTestStore({
    markups: [{subject: 'First'}, {subject: 'Second', pageId: SECOND_PAGE.id}],
  });
  await store.dispatch(
    updateListPreferences(DOCUMENT_ID, {isCurrentPageOnly: true}),
  );
  store.dispatch(
    viewerOpened({documentId: DOCUMENT_ID, pageId: SECOND_PAGE.id}),
  );

  expect(getTitles(store)).toEqual(['Second']);
});

test('a query finds the text of a reply', async () => {
  const {
    store,
    markups: [markup],
  } = await createListTestStore({
    markups: [{subject: 'Door'}, {subject: 'Wall'}],
  });
  await store.dispatch(addReply(DOCUMENT_ID, markup.id, 'Hinges are on order'));

  expect(getTitles(store, 'HINGES')).toEqual(['Door']);
});
