import fc from 'fast-check';
import {closeAccount} from 'store/account/lifecycle';
import {selectDocument} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {addTestDocument, buildRectangle} from '../../../test/buildDocument';
import {createTestStore, TEST_USER} from '../../../test/createTestStore';
import {userChanged} from 'store/account/slice';
import {
  selectCanRedo,
  selectCanUndo,
  selectFieldValue,
  selectMarkup,
  selectMarkups,
  selectSaveState,
} from './selectors';
import {
  addMarkups,
  autosaveRecords,
  deleteMarkups,
  loadDocument,
  redoEdit,
  setFieldValues,
  undoEdit,
  updateMarkups,
} from './thunks';

const DOCUMENT_ID = 'document-1';
const COLLEAGUE = {...TEST_USER, id: 'architect', displayName: 'Architect'};

async function openDocument() {
  const app = await createTestStore();
  await addTestDocument(app);
  await app.store.dispatch(loadDocument(DOCUMENT_ID));
  return {...app, ...app.store};
}

async function restartApp({fileSystem, keyValueStorage}) {
  const {store} = await createTestStore({fileSystem, keyValueStorage});
  await store.dispatch(loadDocument(DOCUMENT_ID));
  return store.getState();
}

async function addRectangle(dispatch, fields) {
  const [markup] = await dispatch(
    addMarkups(DOCUMENT_ID, [buildRectangle(fields)]),
  );
  return markup;
}

const setStatus = (targetId, value) =>
  setFieldValues(DOCUMENT_ID, [{targetId, field: 'status', value}]);

test('keeps a markup across a restart', async () => {
  const {dispatch, services} = await openDocument();

  const markup = await addRectangle(dispatch);

  expect(selectMarkups(await restartApp(services), DOCUMENT_ID)).toEqual([
    markup,
  ]);
});

test('sets the author itself, whatever the caller passes', async () => {
  const {dispatch} = await openDocument();

  const markup = await addRectangle(dispatch, {authorId: 'forged'});

  expect(markup.authorId).toBe(TEST_USER.id);
});

test('an edit cannot change the author or the creation date', async () => {
  const {dispatch, getState} = await openDocument();
  const {id, authorId, authorName, createdAt} = await addRectangle(dispatch);

  await dispatch(
    updateMarkups(DOCUMENT_ID, [
      {id, authorId: 'forged', authorName: 'Forged', createdAt: 1},
    ]),
  );

  expect(selectMarkup(getState(), DOCUMENT_ID, id)).toMatchObject({
    authorId,
    authorName,
    createdAt,
  });
});

test('refuses to delete another author’s markup', async () => {
  const {dispatch} = await openDocument();
  const markup = await addRectangle(dispatch);
  dispatch(userChanged(COLLEAGUE));

  await expect(
    dispatch(deleteMarkups(DOCUMENT_ID, [markup.id])),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});

test('does not reuse the number of a deleted punch item after a restart', async () => {
  const {dispatch, services} = await openDocument();
  const punchItem = {properties: {punchNumber: null}};
  const first = await addRectangle(dispatch, punchItem);
  await dispatch(deleteMarkups(DOCUMENT_ID, [first.id]));
  const {fileSystem, keyValueStorage} = services;
  const {store} = await createTestStore({fileSystem, keyValueStorage});
  await store.dispatch(loadDocument(DOCUMENT_ID));

  const second = await addRectangle(store.dispatch, punchItem);

  expect(second.properties.punchNumber).toBe(2);
});

test('reports a failed save and keeps the markup on screen', async () => {
  const {dispatch, getState, services} = await openDocument();
  services.keyValueStorage.setStorageFull(true);

  await addRectangle(dispatch);

  expect(selectSaveState(getState())).toBe('failed');
  expect(selectMarkups(getState(), DOCUMENT_ID)).toHaveLength(1);
});

test('stores the edits of a failed save once storage is free', async () => {
  const {dispatch, services} = await openDocument();
  services.keyValueStorage.setStorageFull(true);
  await addRectangle(dispatch);
  services.keyValueStorage.setStorageFull(false);

  await dispatch(autosaveRecords());

  expect(selectMarkups(await restartApp(services), DOCUMENT_ID)).toHaveLength(
    1,
  );
});

test('saves again once an oversized edit is undone', async () => {
  const {dispatch, getState, services} = await openDocument();
  jest.spyOn(services.crashReporter, 'notify').mockImplementation();
  await addRectangle(dispatch, {geometry: Array(100_000).fill(100)});

  await dispatch(undoEdit(DOCUMENT_ID));

  expect(selectSaveState(getState())).toBe('saved');
});

test('refuses to sign out while an edit cannot be stored', async () => {
  const {dispatch, services} = await openDocument();
  services.keyValueStorage.setStorageFull(true);
  await addRectangle(dispatch);

  await expect(dispatch(closeAccount())).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('keeps a rename that overlaps an autosave', async () => {
  const {dispatch, services} = await openDocument();

  await Promise.all([
    dispatch(updateDocument(DOCUMENT_ID, {name: 'Renamed'})),
    addRectangle(dispatch),
  ]);

  expect(selectDocument(await restartApp(services), DOCUMENT_ID)).toMatchObject(
    {name: 'Renamed', markupCount: 1},
  );
});

test('undoes consecutive edits with one coalesceKey in one step', async () => {
  const {dispatch, getState} = await openDocument();
  const {id} = await addRectangle(dispatch);
  for (const comment of ['C', 'Cr', 'Crack']) {
    await dispatch(
      updateMarkups(DOCUMENT_ID, [{id, comment}], {coalesceKey: 'comment'}),
    );
  }

  await dispatch(undoEdit(DOCUMENT_ID));

  expect(selectMarkup(getState(), DOCUMENT_ID, id).comment).toBe('');
});

test('undo leaves a status that a colleague has changed since', async () => {
  const {dispatch, getState} = await openDocument();
  const {id} = await addRectangle(dispatch);
  await dispatch(setStatus(id, 'accepted'));
  dispatch(userChanged(COLLEAGUE));
  await dispatch(setStatus(id, 'completed'));
  dispatch(userChanged(TEST_USER));

  await dispatch(undoEdit(DOCUMENT_ID));

  expect(selectFieldValue(getState(), DOCUMENT_ID, id, 'status')).toBe(
    'completed',
  );
});

test('fault case 18: 2,000 ink markups of 200 points load after a restart, and no value exceeds 1 MB', async () => {
  const {dispatch, services} = await openDocument();
  const geometry = Array.from({length: 400}, (_, index) => index * 1.2345);
  const strokes = Array(2000).fill(buildRectangle({type: 'pen', geometry}));

  await dispatch(addMarkups(DOCUMENT_ID, strokes));

  const {keyValueStorage} = services;
  const keys = await keyValueStorage.getAllKeys();
  const values = await Promise.all(
    keys.map(key => keyValueStorage.getItem(key)),
  );
  expect(selectMarkups(await restartApp(services), DOCUMENT_ID)).toHaveLength(
    2000,
  );
  expect(Math.max(...values.map(value => value.length))).toBeLessThan(
    1_000_000,
  );
});

describe('any sequence of edits', () => {
  const EDITS = {
    add: () => addMarkups(DOCUMENT_ID, [buildRectangle()]),
    move: (id, amount) =>
      updateMarkups(DOCUMENT_ID, [{id, geometry: [amount, 0, 500, 500]}]),
    type: (id, amount) =>
      updateMarkups(DOCUMENT_ID, [{id, comment: `Item ${amount}`}], {
        coalesceKey: id,
      }),
    restack: (id, amount) => updateMarkups(DOCUMENT_ID, [{id, zIndex: amount}]),
    lock: id => updateMarkups(DOCUMENT_ID, [{id, isLocked: true}]),
    delete: id => deleteMarkups(DOCUMENT_ID, [id]),
    setStatus: (id, amount) =>
      setStatus(id, amount % 2 ? 'accepted' : 'completed'),
    undo: () => undoEdit(DOCUMENT_ID),
  };
  const editSequence = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(99)),
    {maxLength: 40, size: 'max'},
  );

  const describeMarkups = state =>
    selectMarkups(state, DOCUMENT_ID).map(markup => ({
      ...markup,
      status: selectFieldValue(state, DOCUMENT_ID, markup.id, 'status'),
    }));

  async function applyEdits({dispatch, getState}, edits) {
    for (const [name, amount] of edits) {
      const markups = selectMarkups(getState(), DOCUMENT_ID);
      const target = markups[amount % markups.length];
      await dispatch(target ? EDITS[name](target.id, amount) : EDITS.add());
    }
  }

  async function repeatWhile({dispatch, getState}, selectCanRepeat, thunk) {
    while (selectCanRepeat(getState(), DOCUMENT_ID)) {
      await dispatch(thunk(DOCUMENT_ID));
    }
  }

  async function openDocumentWithMarkups() {
    const {dispatch, services} = await openDocument();
    await dispatch(
      addMarkups(DOCUMENT_ID, [buildRectangle(), buildRectangle()]),
    );
    const {fileSystem, keyValueStorage} = services;
    const {store} = await createTestStore({fileSystem, keyValueStorage});
    await store.dispatch(loadDocument(DOCUMENT_ID));
    return store;
  }

  test('is undone back to the start', () =>
    fc.assert(
      fc.asyncProperty(editSequence, async edits => {
        const store = await openDocumentWithMarkups();
        const start = describeMarkups(store.getState());
        await applyEdits(store, edits);

        await repeatWhile(store, selectCanUndo, undoEdit);

        expect(describeMarkups(store.getState())).toEqual(start);
      }),
      {seed: 3, numRuns: 50},
    ));

  test('is redone to the end', () =>
    fc.assert(
      fc.asyncProperty(editSequence, async edits => {
        const store = await openDocumentWithMarkups();
        await applyEdits(store, [...edits, ['add', 0]]);
        const end = describeMarkups(store.getState());
        await repeatWhile(store, selectCanUndo, undoEdit);

        await repeatWhile(store, selectCanRedo, redoEdit);

        expect(describeMarkups(store.getState())).toEqual(end);
      }),
      {seed: 4, numRuns: 50},
    ));
});
