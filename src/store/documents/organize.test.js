import {getDocumentsDirectory} from 'services/pdfFiles/revisionPaths';
import {selectSaveState} from 'store/records/selectors';
import {addMarkups, loadDocument} from 'store/records/thunks';
import {addTestDocument, buildRectangle} from '../../../test/buildDocument';
import {createTestStore, TEST_USER} from '../../../test/createTestStore';
import {selectDocumentCounts} from './directoryTree';
import {listEntries, selectLibrary} from './listing';
import {
  createDirectory,
  deleteDirectory,
  deleteDocument,
  moveDirectory,
  renameDirectory,
  renameDocument,
} from './organize';
import {selectDirectories, selectDocuments} from './selectors';

let app;
let store;

const addDirectory = (name, parent) =>
  store.dispatch(createDirectory({name, parentId: parent?.id ?? null}));

function listNames(options) {
  const {directories, documents} = listEntries(
    selectLibrary(store.getState()),
    {directoryId: null, query: '', filterId: 'all', sortId: 'name', ...options},
  );
  return [...directories, ...documents].map(entry => entry.name);
}

beforeEach(async () => {
  app = await createTestStore();
  store = app.store;
});

test('refuses a second directory of the same name, whatever its case', async () => {
  await addDirectory('Issued');

  await expect(addDirectory('ISSUED')).rejects.toMatchObject({
    code: 'duplicateName',
  });
});

test('allows a rename that changes only the case', async () => {
  const directory = await addDirectory('issued');
  await store.dispatch(renameDirectory(directory.id, 'Issued'));

  expect(listNames()).toEqual(['Issued']);
});

test('drops an extension typed in a new name, which sharing would repeat', async () => {
  const document = await addTestDocument(app);
  await store.dispatch(renameDocument(document.id, 'Level 1.PDF'));

  expect(listNames()).toEqual(['Level 1']);
});

test('refuses to move a directory into its own descendant', async () => {
  const parent = await addDirectory('Site');
  const child = await addDirectory('Level 1', parent);

  await expect(
    store.dispatch(moveDirectory(parent.id, child.id)),
  ).rejects.toMatchObject({code: 'directoryCycle'});
});

test('counts the documents of nested directories', async () => {
  const parent = await addDirectory('Site');
  const child = await addDirectory('Level 1', parent);
  await addTestDocument(app, {id: 'a', directoryId: parent.id});
  await addTestDocument(app, {id: 'b', directoryId: child.id});

  expect(selectDocumentCounts(store.getState())).toEqual({
    [parent.id]: 2,
    [child.id]: 1,
  });
});

test('deleting a document frees its records and files', async () => {
  const filePath = `${getDocumentsDirectory(TEST_USER.id)}/doomed/plans.pdf`;
  await addTestDocument(app, {id: 'doomed', filePath});
  await store.dispatch(loadDocument('doomed'));
  await store.dispatch(addMarkups('doomed', [buildRectangle()]));

  await store.dispatch(deleteDocument('doomed'));

  const keys = await app.services.keyValueStorage.getAllKeys();
  expect(keys.filter(key => key.includes('doomed'))).toEqual([]);
  expect(await app.services.fileSystem.exists(filePath)).toBe(false);
});

test('a document with unsaved edits can be deleted while storage is full', async () => {
  const {id} = await addTestDocument(app);
  await store.dispatch(loadDocument(id));
  app.services.keyValueStorage.setStorageFull(true);
  await store.dispatch(addMarkups(id, [buildRectangle()]));

  await store.dispatch(deleteDocument(id));

  expect(selectDocuments(store.getState())).toEqual([]);
  expect(selectSaveState(store.getState())).toBe('saved');
});

test('deleting a directory removes its descendants and nothing else', async () => {
  const parent = await addDirectory('Site');
  const child = await addDirectory('Level 1', parent);
  const sibling = await addDirectory('Office');
  await addTestDocument(app, {id: 'inside', directoryId: child.id});
  const outside = await addTestDocument(app, {
    id: 'outside',
    directoryId: sibling.id,
  });

  await store.dispatch(deleteDirectory(parent.id));

  const {fileSystem, keyValueStorage} = app.services;
  const {store: restartedStore} = await createTestStore({
    fileSystem,
    keyValueStorage,
  });
  expect(selectDirectories(restartedStore.getState())).toEqual([sibling]);
  expect(selectDocuments(restartedStore.getState())).toEqual([outside]);
});

test('lists a document whose directory is gone at the top level', async () => {
  await addTestDocument(app, {name: 'Late import', directoryId: 'deleted'});

  expect(listNames()).toEqual(['Late import']);
});

test('lists the document opened last first', async () => {
  await addTestDocument(app, {id: 'a', name: 'Earlier', openedAt: 100});
  await addTestDocument(app, {id: 'b', name: 'Later', openedAt: 200});

  expect(listNames({sortId: 'openedAt'})).toEqual(['Later', 'Earlier']);
});

test('the Recent filter leaves out a document last used over a week ago', async () => {
  const day = 24 * 60 * 60 * 1000;
  await addTestDocument(app, {
    id: 'a',
    name: 'Old',
    openedAt: Date.now() - 8 * day,
  });
  await addTestDocument(app, {
    id: 'b',
    name: 'New',
    openedAt: Date.now() - 6 * day,
  });

  expect(listNames({filterId: 'recent'})).toEqual(['New']);
});
