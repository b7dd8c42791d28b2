import {selectAttachableDocuments} from 'store/documents/access';
import {selectUnsentChangeCount} from 'store/projects/selectors';
import {createRemote} from 'store/projectSync/remote';
import {addMarkups, loadDocument} from 'store/records/thunks';
import {copyMarkups} from 'store/viewer/editThunks';
import {selectCanPaste} from 'store/viewer/selectors';
import {addTestDocument, buildRectangle} from '../../../test/buildDocument';
import {createTestStore} from '../../../test/createTestStore';

const session = {
  id: '111222333',
  isActive: true,
  permissions: {markup: true, save: false, print: false},
};

let store;

beforeEach(async () => {
  const app = await createTestStore();
  store = app.store;
  await addTestDocument(app, {id: 'local'});
  await addTestDocument(app, {
    id: 'shared',
    remote: createRemote({projectId: 'clinic', fileId: 'shared', session}),
  });
  await store.dispatch(loadDocument('local'));
  await store.dispatch(loadDocument('shared'));
});

describe('with the save permission off', () => {
  test('the session’s PDF cannot be attached to a markup', () => {
    expect(selectAttachableDocuments(store.getState())).toMatchObject([
      {id: 'local'},
    ]);
  });

  test('copied markups can be pasted only into the session’s document', async () => {
    const markups = await store.dispatch(
      addMarkups('shared', [buildRectangle()]),
    );

    store.dispatch(copyMarkups('shared', markups));

    expect(
      ['shared', 'local'].map(id => selectCanPaste(store.getState(), id)),
    ).toEqual([true, false]);
  });
});

test('only a project document’s changes count as unsent', async () => {
  await store.dispatch(
    addMarkups('shared', [buildRectangle(), buildRectangle()]),
  );
  await store.dispatch(addMarkups('local', [buildRectangle()]));

  expect(selectUnsentChangeCount(store.getState())).toBe(2);
});
