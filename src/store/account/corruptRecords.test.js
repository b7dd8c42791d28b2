import {BACKUPS_COLLECTION} from 'store/documents/collections';
import {createDirectory} from 'store/documents/organize';
import {selectDocuments} from 'store/documents/selectors';
import {freeUnusedMedia} from 'store/media/freeUnusedMedia';
import {selectLatestNotice} from 'store/notices/slice';
import {removeOrphanFiles} from 'store/pdf/watchPdfFiles';
import {selectMarkups} from 'store/records/selectors';
import {addMarkups, loadDocument} from 'store/records/thunks';
import {selectSavedTools} from 'store/toolSets/selectors';
import {addToolSet} from 'store/toolSets/thunks';
import {addTestDocument, buildRectangle} from '../../../test/buildDocument';
import {createTestStore, TEST_USER} from '../../../test/createTestStore';
import {listFilePaths, prepareOperation} from '../../../test/storageOperations';
import {launchApp} from './lifecycle';
import {selectAccountStatus} from './selectors';

const TRUNCATED_JSON = '{"id":"';

/** Replaces the value of the first key under `keyPrefix`, and resolves the store of the next launch. */
async function relaunchWithValue(
  {services},
  keyPrefix,
  value = TRUNCATED_JSON,
) {
  const {fileSystem, keyValueStorage} = services;
  const keys = await keyValueStorage.getAllKeys();
  await keyValueStorage.setItem(
    keys.find(key => key.startsWith(`${TEST_USER.id}/${keyPrefix}`)),
    value,
  );
  const crashReporter = {setUser() {}, notify() {}};
  const {store} = await createTestStore({
    fileSystem,
    keyValueStorage,
    crashReporter,
  });
  return store;
}

async function createTwoDocuments() {
  const app = await createTestStore();
  await addTestDocument(app, {id: 'first'});
  await addTestDocument(app, {id: 'second'});
  return app;
}

test.each([TRUNCATED_JSON, '', 'null', '7', '{}'])(
  'the account opens with all of its documents when one record is %j',
  async value => {
    const app = await createTwoDocuments();

    const store = await relaunchWithValue(app, 'documents/first', value);

    expect(selectDocuments(store.getState())).toMatchObject([
      {id: 'second'},
      {id: 'first'},
    ]);
  },
);

test('the user is told that a record was skipped', async () => {
  const app = await createTestStore();
  await app.store.dispatch(createDirectory({parentId: null, name: 'Site'}));

  const store = await relaunchWithValue(app, 'directories');

  expect(selectLatestNotice(store.getState()).text).toContain('1 saved item');
});

test('a document opens with its other markups', async () => {
  const app = await createTwoDocuments();
  await app.store.dispatch(loadDocument('first'));
  const [, intactMarkup] = await app.store.dispatch(
    addMarkups('first', [buildRectangle(), buildRectangle()]),
  );
  const store = await relaunchWithValue(app, 'markups');

  await store.dispatch(loadDocument('first'));

  expect(selectMarkups(store.getState(), 'first')).toEqual([intactMarkup]);
});

test.each(['documents/', 'attachments/', 'media/'])(
  'clean-up keeps the files of a corrupt record under %s',
  async keyPrefix => {
    const {app} = await prepareOperation('an edit');
    const {fileSystem, recordStorage} = app.services;
    // A backup would replace the corrupt record before the clean-up.
    await recordStorage.remove([], [BACKUPS_COLLECTION]);
    const paths = await listFilePaths(fileSystem, 'accounts');
    const store = await relaunchWithValue(app, keyPrefix);

    await store.dispatch(removeOrphanFiles(Date.now() + 1));
    await store.dispatch(freeUnusedMedia());

    expect(await listFilePaths(fileSystem, 'accounts')).toEqual(paths);
  },
);

test.each([
  ['savedTools', 1],
  ['toolSetIndex', 0],
])(
  'a corrupt record in %s costs %i of the tools',
  async (keyPrefix, lostCount) => {
    const app = await createTestStore();
    await app.store.dispatch(addToolSet({name: 'Site', tools: []}));
    const toolCount = selectSavedTools(app.store.getState()).length;

    const store = await relaunchWithValue(app, keyPrefix);

    expect(selectSavedTools(store.getState())).toHaveLength(
      toolCount - lostCount,
    );
  },
);

test('a corrupt cached user leads to Sign In', async () => {
  const {store, services} = await createTestStore();
  await services.keyValueStorage.setItem('cachedUser', TRUNCATED_JSON);

  await store.dispatch(launchApp());

  expect(selectAccountStatus(store.getState())).toBe('signedOut');
});
