import {AppError} from 'services/errors';
import {deleteDocument} from 'store/documents/organize';
import {selectDocuments} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {deleteMarkups} from 'store/records/thunks';
import {
  DOCUMENT_ID,
  buildJpeg,
  buildVideo,
  createMediaTestStore,
  stopAtNextCall,
} from '../../../test/media/createMediaTestStore';
import {importWithCaptureBackup, recoverCaptures} from './captures';
import {addMediaDocuments} from './mediaDocuments';

const CAPTURES_DIRECTORY = 'accounts/site-lead/captures';

let app;
let markupId;

const dispatch = action => app.store.dispatch(action);
const listAttachedNames = () =>
  app.listAttachments(markupId).map(({name}) => name);
const listPhotoDocuments = () =>
  selectDocuments(app.store.getState()).filter(({kind}) => kind === 'photo');

async function capture(bytes = buildJpeg()) {
  const item = await app.pickItem('Taken', bytes, {capturedAt: 1000});
  return app.attach(markupId, [item]);
}

async function restartAndRecover() {
  await app.services.fileSystem.remove('cache');
  app = await app.restart();
  await dispatch(recoverCaptures());
}

async function captureUntil(service, method) {
  const stop = stopAtNextCall(app.services[service], method);
  capture();
  await stop;
}

beforeEach(async () => {
  app = await createMediaTestStore();
  markupId = await app.addMarkup();
});

test.each([
  ['imageResizer', 'resizeImage'],
  ['recordStorage', 'remove'],
])('attaches the photo once after a stop at %s.%s', async (service, method) => {
  await captureUntil(service, method);

  await restartAndRecover();

  expect(listAttachedNames()).toEqual(['Taken']);
  expect(listPhotoDocuments()).toEqual([]);
});

test.each([
  ['storage was full', new AppError('storageFull', 'Simulated full disk')],
  ['an unexpected error', new Error('Simulated failure')],
])('attaches the photo at the next launch after %s', async (_, error) => {
  jest.spyOn(app.services.imageResizer, 'resizeImage').mockRejectedValue(error);
  await capture();

  await restartAndRecover();

  expect(listAttachedNames()).toEqual(['Taken']);
});

test('says that the photo will be added later while storage is full', async () => {
  const item = await app.pickItem('Taken', buildJpeg(), {capturedAt: 1000});
  app.services.fileSystem.setStorageFull(true);

  const [refusal] = await app.attach(markupId, [item]);

  expect(refusal.error.code).toBe('captureDeferred');
});

describe('saves the photo in Documents', () => {
  const lockedRemote = {kind: 'project', lock: {holderName: 'Engineer'}};

  test.each([
    ['its markup was deleted', () => deleteMarkups(DOCUMENT_ID, [markupId])],
    ['its document was deleted', () => deleteDocument(DOCUMENT_ID)],
    [
      'its document became read-only',
      () => updateDocument(DOCUMENT_ID, {remote: lockedRemote}),
    ],
  ])('when %s while the camera was open', async (_, createAction) => {
    await dispatch(createAction());

    const [refusal] = await capture();

    expect(refusal.error.code).toBe('captureInDocuments');
    expect(listPhotoDocuments()).toMatchObject([{name: 'Taken'}]);
  });

  test('when storage was too full for its journal entry', async () => {
    jest
      .spyOn(app.services.recordStorage, 'save')
      .mockRejectedValue(new AppError('storageFull', 'Simulated full disk'));
    await capture();

    await restartAndRecover();

    expect(listPhotoDocuments()).toHaveLength(1);
  });
});

test('deletes a recording that is refused', async () => {
  await capture(buildVideo(121));

  expect(
    await app.services.fileSystem.listDirectory(CAPTURES_DIRECTORY),
  ).toEqual([]);
});

describe('a photo taken straight into Documents', () => {
  async function captureIntoDocuments() {
    const item = await app.pickItem('Taken', buildJpeg(), {capturedAt: 1000});
    return dispatch(
      importWithCaptureBackup([item], items => addMediaDocuments(items, null)),
    );
  }

  test('is there after a stop while it was being resized', async () => {
    const stop = stopAtNextCall(app.services.imageResizer, 'resizeImage');
    captureIntoDocuments();
    await stop;

    await restartAndRecover();

    expect(listPhotoDocuments()).toHaveLength(1);
  });

  test('is not recovered again once it is stored', async () => {
    await captureIntoDocuments();

    await restartAndRecover();

    expect(listPhotoDocuments()).toMatchObject([{name: 'Taken'}]);
  });
});
