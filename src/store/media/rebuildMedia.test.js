import {AppError} from 'services/errors';
import {
  buildVideo,
  createMediaTestStore,
  waitForState,
} from '../../../test/media/createMediaTestStore';
import {TEST_USER} from '../../../test/createTestStore';
import {selectMediaDirectory} from './selectors';
import {compressMedia, uploadMedia} from './uploadTasks';
import {rebuildMedia} from './rebuildMedia';
import {watchMediaFiles} from './watchMediaFiles';

let app;

const dispatch = action => app.store.dispatch(action);
const listCorruptIds = () => app.services.recordStorage.listCorruptIds('media');

async function restartWithCorruptRecord(mediaId) {
  await app.services.keyValueStorage.setItem(
    `${TEST_USER.id}/media/${mediaId}`,
    '{"id":"',
  );
  app = await app.restart({crashReporter: {setUser() {}, notify() {}}});
}

/** Resolves the rebuilt record. */
async function corruptAndRebuild(mediaId) {
  await restartWithCorruptRecord(mediaId);
  await dispatch(rebuildMedia(mediaId));
  return app.getMedia(mediaId);
}

const attemptUpload = mediaId =>
  dispatch(uploadMedia(app.getMedia(mediaId), new AbortController().signal));

function refuseUploads() {
  jest
    .spyOn(app.services.mediaStore, 'put')
    .mockRejectedValue(new AppError('permissionDenied', 'Not the owner'));
}

beforeEach(async () => {
  app = await createMediaTestStore();
});

test('launch rebuilds the record of a photo from its file', async () => {
  const {mediaId} = await app.attachToNewMarkup();
  const {path, thumbnailPath, sizeBytes} = app.getMedia(mediaId);
  await restartWithCorruptRecord(mediaId);

  const stopWatching = dispatch(watchMediaFiles());
  await waitForState(app.store, () => app.getMedia(mediaId));
  stopWatching();

  expect(app.getMedia(mediaId)).toMatchObject({
    kind: 'photo',
    mimeType: 'image/jpeg',
    width: 400,
    height: 300,
    path,
    thumbnailPath,
    sizeBytes,
  });
});

test('an attached file is rebuilt with its extension', async () => {
  const {mediaId} = await app.attachToNewMarkup(
    'Detail.dwg',
    Buffer.from('AC1032'),
  );

  expect(await corruptAndRebuild(mediaId)).toMatchObject({
    kind: 'file',
    name: 'original.dwg',
    sizeBytes: 6,
  });
});

test('a video is rebuilt from its compressed file when the original was left too', async () => {
  const {mediaId} = await app.attachToNewMarkup('Walk.mp4', buildVideo(60));
  const {fileSystem, videoCompressor} = app.services;
  const originalPath = app.getMedia(mediaId).path;
  await fileSystem.writeText('cache/output', '....ftypmp4260');
  videoCompressor.compressVideo.mockResolvedValue('cache/output');
  await dispatch(compressMedia(app.getMedia(mediaId)));
  const {path} = app.getMedia(mediaId);
  await fileSystem.writeText(originalPath, buildVideo(60).toString());

  expect(await corruptAndRebuild(mediaId)).toMatchObject({
    kind: 'video',
    durationSeconds: 60,
    path,
  });
});

test('rebuilt media is queued for upload with its bytes as they are', async () => {
  const {mediaId} = await app.attachToNewMarkup('Walk.mp4', buildVideo(60));

  expect(await corruptAndRebuild(mediaId)).toMatchObject({
    uploadState: 'queued',
    compressionAttemptsLeft: 0,
  });
});

test('rebuilt media that another user owns on the server counts as downloaded', async () => {
  const {mediaId} = await app.attachToNewMarkup();
  await corruptAndRebuild(mediaId);
  refuseUploads();

  await attemptUpload(mediaId);

  expect(app.getMedia(mediaId)).toMatchObject({
    uploadState: 'done',
    isDownloaded: true,
  });
});

test('the same refusal of other media is a failed attempt', async () => {
  const {mediaId} = await app.attachToNewMarkup();
  refuseUploads();

  await attemptUpload(mediaId);

  expect(app.getMedia(mediaId).failureCount).toBe(1);
});

test('a corrupt record without a file is removed', async () => {
  const {mediaId} = await app.attachToNewMarkup();
  await app.services.fileSystem.remove(
    `${selectMediaDirectory(app.store.getState())}/${mediaId}`,
  );

  await corruptAndRebuild(mediaId);

  expect(listCorruptIds()).toEqual([]);
});

test('a rebuild that runs out of space succeeds at the next attempt', async () => {
  const {mediaId} = await app.attachToNewMarkup();
  await restartWithCorruptRecord(mediaId);
  jest
    .spyOn(app.services.imageResizer, 'resizeImage')
    .mockRejectedValueOnce(new AppError('storageFull', 'Simulated failure'));
  await expect(dispatch(rebuildMedia(mediaId))).rejects.toThrow('Simulated');

  await dispatch(rebuildMedia(mediaId));

  expect(app.getMedia(mediaId).kind).toBe('photo');
});
