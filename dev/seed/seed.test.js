import {deleteDocument} from 'store/documents/organize';
import {selectDocuments} from 'store/documents/selectors';
import {createPdfTestStore} from '../../test/pdfWorker/createPdfTestStore';
import {importMissingSamples} from '.';

let store;

beforeAll(async () => {
  ({store} = await createPdfTestStore());
  await store.dispatch(importMissingSamples());
});

const findDocument = name =>
  selectDocuments(store.getState()).find(document => document.name === name);

test('seeds the six-sheet set with its markups', () => {
  expect(findDocument('Alder Street Clinic')).toMatchObject({
    pageCount: 6,
    markupCount: 6,
    lastPunchNumber: 3,
  });
});

test('does not restore a sample that was deleted', async () => {
  await store.dispatch(deleteDocument(findDocument('Site plan').id));

  await store.dispatch(importMissingSamples());

  expect(findDocument('Site plan')).toBeUndefined();
});
