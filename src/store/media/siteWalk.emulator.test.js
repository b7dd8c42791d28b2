import {createHash} from 'node:crypto';
import {createMediaStore} from 'services/media/createMediaStore';
import {connectivityChanged} from 'store/network/slice';
import {createMemoryFileSystem} from '../../../dev/standIns/createMemoryFileSystem';
import {createNodeFileTransfer} from '../../../dev/standIns/createNodeFileTransfer';
import {createFirebaseClient} from '../../../test/createFirebaseClient';
import {
  buildJpeg,
  createMediaTestStore,
  stopAtNextCall,
  waitForState,
} from '../../../test/media/createMediaTestStore';
import {recoverCaptures} from './captures';
import {selectPendingUploadCount} from './selectors';
import {watchUploads} from './watchUploads';

const MARKUP_COUNT = 80;
const PHOTOS_PER_MARKUP = 2;
const STOPPED_MARKUP_INDEX = 40;

const calculateHash = bytes => createHash('sha256').update(bytes).digest('hex');

let client;
let app;
let launchOptions;
let fileTransfer;

async function restartApp() {
  await app.services.fileSystem.remove('cache');
  app = await app.restart(launchOptions);
  await app.store.dispatch(recoverCaptures());
}

async function capturePhoto(markupId, bytes, {isStopped}) {
  const item = await app.pickItem('Photo', bytes, {capturedAt: Date.now()});
  if (!isStopped) {
    await app.attach(markupId, [item]);
    return;
  }
  const stop = stopAtNextCall(app.services.imageResizer, 'resizeImage');
  app.attach(markupId, [item]);
  await stop;
  await restartApp();
}

/** Resolves the hashes of each markup's photos, by markup id. */
async function recordItemsOffline() {
  const hashesByMarkup = {};
  for (let index = 0; index < MARKUP_COUNT; index += 1) {
    const markupId = await app.addMarkup();
    const photos = Array.from({length: PHOTOS_PER_MARKUP}, () => buildJpeg());
    hashesByMarkup[markupId] = photos.map(calculateHash);
    for (const bytes of photos) {
      const isStopped = index === STOPPED_MARKUP_INDEX && bytes === photos[0];
      await capturePhoto(markupId, bytes, {isStopped});
    }
  }
  return hashesByMarkup;
}

async function uploadUntil(pendingCount) {
  app.store.dispatch(connectivityChanged(true));
  const stopWatching = app.store.dispatch(watchUploads());
  await waitForState(
    app.store,
    () => selectPendingUploadCount(app.store.getState()) === pendingCount,
  );
  return stopWatching;
}

async function downloadHashes(markupId) {
  const {fileSystem, mediaStore} = app.services;
  const downloads = await Promise.all(
    app
      .listAttachments(markupId)
      .map(({mediaId}) => mediaStore.get(app.getMedia(mediaId).remoteUrl)),
  );
  return Promise.all(
    downloads.map(({path}) => fileSystem.calculateSha256(path)),
  );
}

beforeAll(async () => {
  client = await createFirebaseClient();
  const fileSystem = createMemoryFileSystem();
  fileTransfer = createNodeFileTransfer(fileSystem);
  const mediaStore = createMediaStore({
    firebase: client.firebase,
    fileSystem,
    fileTransfer,
  });
  launchOptions = {user: client.user, isOnline: false, fileSystem, mediaStore};
  app = await createMediaTestStore(launchOptions);
});

afterAll(() => client.close());

test('160 photos taken offline arrive intact despite a stop during capture and one during upload', async () => {
  const expectedHashes = await recordItemsOffline();

  const stopFirstRun = await uploadUntil(100);
  await stopAtNextCall(fileTransfer, 'sendRequest');
  stopFirstRun();
  await restartApp();
  const stopSecondRun = await uploadUntil(0);
  stopSecondRun();

  const uploadedHashes = {};
  for (const markupId of Object.keys(expectedHashes)) {
    uploadedHashes[markupId] = await downloadHashes(markupId);
  }
  expect(uploadedHashes).toEqual(expectedHashes);
}, 240_000);
