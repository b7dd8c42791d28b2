import {BUILT_IN_TOOLS, createImageTool} from 'markup/tools';
import {AppError} from 'services/errors';
import {closeAccount} from 'store/account/lifecycle';
import {deleteDocument} from 'store/documents/organize';
import {selectDocuments} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {prepareEntries} from 'store/projectSync/prepareEntries';
import {selectMarkups} from 'store/records/selectors';
import {
  deleteMarkups,
  loadDocument,
  releaseDocument,
} from 'store/records/thunks';
import {addTool, addToolSet} from 'store/toolSets/thunks';
import {copyMarkups, duplicateMarkups} from 'store/viewer/editThunks';
import {
  DOCUMENT_ID,
  createMediaTestStore,
  waitForState,
} from '../../../test/media/createMediaTestStore';
import {deleteAttachment} from './attachments';
import {freeUnusedMedia} from './freeUnusedMedia';
import {addMediaDocuments} from './mediaDocuments';
import {selectRemovalsById} from './selectors';
import {addMediaFromFile} from './thunks';
import {FREE_DELAY_MS, watchMediaFiles} from './watchMediaFiles';
import {watchUploads} from './watchUploads';

let app;
let markupId;
let mediaId;

const dispatch = action => app.store.dispatch(action);
const deleteMarkup = () => dispatch(deleteMarkups(DOCUMENT_ID, [markupId]));
const listMarkups = () => selectMarkups(app.store.getState(), DOCUMENT_ID);
const hasFiles = id =>
  app.services.fileSystem.exists(`accounts/site-lead/media/${id}`);

async function isKept(id = mediaId) {
  await dispatch(freeUnusedMedia());
  return hasFiles(id);
}

function isKeptAfterClosing(id) {
  dispatch(releaseDocument(DOCUMENT_ID));
  return isKept(id);
}

beforeEach(async () => {
  app = await createMediaTestStore();
  ({markupId, mediaId} = await app.attachToNewMarkup());
});

describe('keeps media', () => {
  test('of a closed document', async () => {
    expect(await isKeptAfterClosing()).toBe(true);
  });

  test('while undo can restore its attachment', async () => {
    await dispatch(deleteAttachment(DOCUMENT_ID, mediaId));

    expect(await isKept()).toBe(true);
  });

  test('that a duplicate of the deleted markup uses', async () => {
    await dispatch(duplicateMarkups(DOCUMENT_ID, listMarkups()));
    await deleteMarkup();

    expect(await isKeptAfterClosing()).toBe(true);
  });

  test('that the clipboard holds', async () => {
    dispatch(copyMarkups(DOCUMENT_ID, listMarkups()));
    await deleteMarkup();

    expect(await isKeptAfterClosing()).toBe(true);
  });

  test('that an image markup uses', async () => {
    await app.addMarkup({type: 'image', properties: {mediaId, aspectRatio: 1}});
    await deleteMarkup();

    expect(await isKeptAfterClosing()).toBe(true);
  });

  test('that a saved tool uses', async () => {
    const {template} = createImageTool(
      app.getMedia(mediaId),
      BUILT_IN_TOOLS.image,
    );
    const set = await dispatch(addToolSet({name: 'Logos'}));
    await dispatch(addTool(set, {label: 'Logo', template}));
    await deleteMarkup();

    expect(await isKeptAfterClosing()).toBe(true);
  });

  test('that is in Documents', async () => {
    await dispatch(addMediaDocuments([await app.pickItem()], null));
    const document = selectDocuments(app.store.getState()).at(-1);

    expect(await isKept(document.mediaId)).toBe(true);
  });

  test('that its caller has yet to reference', async () => {
    const media = await dispatch(addMediaFromFile(await app.pickItem()));

    expect(await isKept(media.id)).toBe(true);
  });

  test('added to a document after its last scan', async () => {
    await isKeptAfterClosing();
    await dispatch(loadDocument(DOCUMENT_ID));
    const added = await app.attachToNewMarkup();

    expect(await isKeptAfterClosing(added.mediaId)).toBe(true);
  });

  test('that a project has yet to receive, after its download is removed', async () => {
    const remote = {kind: 'project', checkout: {state: 'active'}};
    await dispatch(updateDocument(DOCUMENT_ID, {remote}));
    const added = await app.attachToNewMarkup();
    await dispatch(prepareEntries(DOCUMENT_ID, null));

    await dispatch(deleteDocument(DOCUMENT_ID));

    expect(await isKept(added.mediaId)).toBe(true);
  });

  test('when the account closes during the run', async () => {
    const freeing = dispatch(freeUnusedMedia());
    await Promise.allSettled([dispatch(closeAccount()), freeing]);

    expect(await hasFiles(mediaId)).toBe(true);
  });
});

describe('frees media', () => {
  test('of a deleted markup once its document closes', async () => {
    await deleteMarkup();

    expect(await isKeptAfterClosing()).toBe(false);
  });

  test('that an earlier run of the app never referenced', async () => {
    const media = await dispatch(addMediaFromFile(await app.pickItem()));
    app = await app.restart();

    expect(await isKept(media.id)).toBe(false);
  });

  test('of a deleted document, without being asked', async () => {
    jest.useFakeTimers();
    const stopWatching = dispatch(watchMediaFiles());
    await jest.advanceTimersByTimeAsync(FREE_DELAY_MS);

    await dispatch(deleteDocument(DOCUMENT_ID));
    await jest.advanceTimersByTimeAsync(FREE_DELAY_MS);
    stopWatching();
    jest.useRealTimers();

    expect(await hasFiles(mediaId)).toBe(false);
  });
});

describe('on the server', () => {
  async function freeUploadedMedia() {
    const stopWatching = dispatch(watchUploads());
    await waitForState(
      app.store,
      () => app.getMedia(mediaId).uploadState === 'done',
    );
    await deleteMarkup();
    await isKeptAfterClosing();
    await waitForState(
      app.store,
      () => !selectRemovalsById(app.store.getState())[mediaId],
    );
    stopWatching();
  }

  test('removes freed media', async () => {
    await freeUploadedMedia();

    expect(app.listServerObjects()).toEqual([]);
  });

  test('stops asking when a project still uses the media', async () => {
    const remove = jest
      .spyOn(app.services.mediaStore, 'remove')
      .mockRejectedValue(new AppError('mediaReferenced', 'Simulated refusal'));

    await freeUploadedMedia();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

test('does not read the markups of an unchanged document again', async () => {
  await isKeptAfterClosing();
  const load = jest.spyOn(app.services.recordStorage, 'load');

  await isKept();

  expect(load).not.toHaveBeenCalledWith(`markups/${DOCUMENT_ID}`);
});
