import {deleteDocument} from 'store/documents/organize';
import {addTestDocument, buildRectangle} from '../../../test/buildDocument';
import {createTestStore, TEST_USER} from '../../../test/createTestStore';
import {failFromCall} from '../../../test/interruptCalls';
import {removeOrphanRecords} from './removeOrphanRecords';
import {addMarkups, loadDocument} from './thunks';

const MARKUP_COUNT = 1000;

let app;

async function relaunchAndCountMarkupKeys() {
  const {fileSystem, keyValueStorage} = app.services;
  const {store} = await createTestStore({
    fileSystem,
    keyValueStorage,
    crashReporter: {setUser() {}, notify() {}},
  });
  await store.dispatch(removeOrphanRecords());
  const keys = await keyValueStorage.getAllKeys();
  return keys.filter(key => key.includes('/markups/')).length;
}

beforeEach(async () => {
  app = await createTestStore();
  await addTestDocument(app, {id: 'plans'});
  await app.store.dispatch(loadDocument('plans'));
  await app.store.dispatch(
    addMarkups('plans', Array(MARKUP_COUNT).fill(buildRectangle())),
  );
});

test('removes the records that an interrupted deletion left', async () => {
  failFromCall([[app.services.keyValueStorage, 'removeMany']], 2, () =>
    Promise.reject(new Error('The app has stopped')),
  );
  await expect(app.store.dispatch(deleteDocument('plans'))).rejects.toThrow();
  jest.restoreAllMocks();

  expect(await relaunchAndCountMarkupKeys()).toBe(0);
});

test('keeps the records of a document that exists', async () => {
  expect(await relaunchAndCountMarkupKeys()).toBe(MARKUP_COUNT);
});

test('keeps the records of a document whose record and backup are corrupt', async () => {
  await app.services.keyValueStorage.setMany({
    [`${TEST_USER.id}/documents/plans`]: '',
    [`${TEST_USER.id}/documentBackups/plans`]: '',
  });

  expect(await relaunchAndCountMarkupKeys()).toBe(MARKUP_COUNT);
});
