import {AppError} from 'services/errors';
import {createDirectory, deleteDocument} from 'store/documents/organize';
import {selectDocuments} from 'store/documents/selectors';
import {selectLatestNotice} from 'store/notices/slice';
import {selectMarkups} from 'store/records/selectors';
import {loadDocument, releaseDocument} from 'store/records/thunks';
import {TEST_PAGE} from '../../../test/buildDocument';
import {
  createMediaTestStore,
  DOCUMENT_ID,
  stopAtNextCall,
} from '../../../test/media/createMediaTestStore';
import {recoverCaptures} from './captures';
import {recoverInterruptedCapture} from './interruptedCapture';
import {pickItems} from './sources';

const POSITION = {documentId: DOCUMENT_ID, page: TEST_PAGE, point: [900, 700]};

let app;
let target;
let mediaPicker;

const dispatch = action => app.store.dispatch(action);
const openCamera = destination => dispatch(pickItems('photo', {destination}));
const listPhotoDocuments = () =>
  selectDocuments(app.store.getState()).filter(({kind}) => kind === 'photo');

/** Android ends the app while the camera is open, and the camera then writes a photo. */
async function captureAfterStop(destination) {
  const stop = stopAtNextCall(mediaPicker, 'captureMedia');
  openCamera(destination);
  await stop;
  const {path} = await app.pickItem();
  mediaPicker.takeInterruptedCapture.mockResolvedValue({
    path,
    capturedAt: 1000,
  });
}

async function runLaunchTasks() {
  await dispatch(recoverInterruptedCapture());
  await dispatch(recoverCaptures());
}

async function relaunch() {
  app = await app.restart({mediaPicker});
  dispatch(releaseDocument(DOCUMENT_ID));
  await runLaunchTasks();
  await dispatch(loadDocument(DOCUMENT_ID));
}

beforeEach(async () => {
  mediaPicker = {
    captureMedia: jest.fn(async () => []),
    takeInterruptedCapture: jest.fn(async () => null),
  };
  app = await createMediaTestStore({mediaPicker});
  target = {documentId: DOCUMENT_ID, markupId: await app.addMarkup()};
});

describe('a photo taken after the app was ended', () => {
  test('is attached to its markup', async () => {
    await captureAfterStop({target});

    await relaunch();

    expect(app.listAttachments(target.markupId)).toMatchObject([
      {kind: 'photo', capturedAt: 1000},
    ]);
  });

  test('is attached when its request cannot be removed', async () => {
    await captureAfterStop({target});
    jest
      .spyOn(app.services.recordStorage, 'remove')
      .mockRejectedValueOnce(
        new AppError('storageFull', 'Simulated full disk'),
      );

    await runLaunchTasks();

    expect(app.listAttachments(target.markupId)).toHaveLength(1);
  });

  test('is announced', async () => {
    await captureAfterStop({target});

    await relaunch();

    expect(selectLatestNotice(app.store.getState()).text).toBe(
      'Added 1 photo or video from before Keelmark closed.',
    );
  });

  test('is placed on its sheet as an image', async () => {
    await captureAfterStop({position: POSITION});

    await relaunch();

    expect(selectMarkups(app.store.getState(), DOCUMENT_ID)).toMatchObject([
      {type: 'rectangle'},
      {type: 'image', pageId: TEST_PAGE.id},
    ]);
  });

  test('goes to Documents when its sheet is gone', async () => {
    await captureAfterStop({position: POSITION});
    await dispatch(deleteDocument(DOCUMENT_ID));

    await runLaunchTasks();

    expect(listPhotoDocuments()).toHaveLength(1);
  });

  test('is added to its directory', async () => {
    const {id: directoryId} = await dispatch(
      createDirectory({parentId: null, name: 'Site'}),
    );
    await captureAfterStop({directoryId});

    await relaunch();

    expect(listPhotoDocuments()).toMatchObject([{directoryId}]);
  });
});

test('a camera that returned leaves nothing to recover', async () => {
  await openCamera({target});

  await relaunch();

  expect(mediaPicker.takeInterruptedCapture).not.toHaveBeenCalled();
});

test('the camera opens when storage is too full for its request', async () => {
  jest
    .spyOn(app.services.recordStorage, 'save')
    .mockRejectedValue(new AppError('storageFull', 'Simulated full disk'));

  await openCamera({target});

  expect(mediaPicker.captureMedia).toHaveBeenCalled();
});
