import {AppError} from 'services/errors';
import {closeAccount, openAccount} from 'store/account/lifecycle';
import {connectivityChanged} from 'store/network/slice';
import {selectMarkups} from 'store/records/selectors';
import {loadDocument} from 'store/records/thunks';
import {TEST_USER} from '../../../test/createTestStore';
import {
  DOCUMENT_ID,
  buildVideo,
  createMediaTestStore,
  waitForState,
} from '../../../test/media/createMediaTestStore';
import {
  selectAllMedia,
  selectMediaTask,
  selectPendingUploadCount,
} from './selectors';
import {retryUploads} from './thunks';
import {watchUploads} from './watchUploads';

const HOUR_MS = 3_600_000;

let app;
let stopWatching;

const startWatching = () => (stopWatching = app.store.dispatch(watchUploads()));
const setOnline = isOnline => app.store.dispatch(connectivityChanged(isOnline));
const waitForUpload = mediaId =>
  waitForState(app.store, () => app.getMedia(mediaId).uploadState === 'done');
const failUploads = code =>
  jest
    .spyOn(app.services.mediaStore, 'put')
    .mockRejectedValue(new AppError(code, 'Simulated failure'));

beforeEach(async () => {
  app = await createMediaTestStore();
  jest.useFakeTimers();
});

afterEach(() => {
  stopWatching?.();
  jest.useRealTimers();
});

test('uploads a queued photo after a restart', async () => {
  const {mediaId} = await app.attachToNewMarkup();
  app = await app.restart();

  startWatching();
  await waitForUpload(mediaId);

  expect(app.listServerObjects()).toEqual([mediaId]);
});

test('reports the progress of an upload', async () => {
  const {mediaId} = await app.attachToNewMarkup();
  jest
    .spyOn(app.services.mediaStore, 'put')
    .mockImplementation((path, {onProgress}) => {
      onProgress(0.4);
      return new Promise(() => {});
    });

  startWatching();

  expect(selectMediaTask(app.store.getState(), mediaId)).toMatchObject({
    stage: 'uploading',
    progress: 0.4,
  });
});

describe('retries', () => {
  test('retries three times with growing delays, then fails', async () => {
    const {mediaId} = await app.attachToNewMarkup();
    const startTime = Date.now();
    const attemptTimes = [];
    jest.spyOn(app.services.mediaStore, 'put').mockImplementation(async () => {
      attemptTimes.push(Date.now() - startTime);
      throw new AppError('serverError', 'Simulated failure');
    });

    startWatching();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(attemptTimes).toEqual([0, 2000, 8000, 26_000]);
    expect(app.getMedia(mediaId).uploadState).toBe('failed');
  });

  test('uploads a failed photo when the user retries', async () => {
    const {mediaId} = await app.attachToNewMarkup();
    const put = failUploads('serverError');
    startWatching();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    put.mockRestore();

    await app.store.dispatch(retryUploads([mediaId]));
    await waitForUpload(mediaId);

    expect(app.listServerObjects()).toEqual([mediaId]);
  });

  test('makes no attempt while offline', async () => {
    setOnline(false);
    await app.attachToNewMarkup();
    const put = failUploads('offline');

    startWatching();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(put).not.toHaveBeenCalled();
  });

  test('does not count an attempt that going offline aborts', async () => {
    const {mediaId} = await app.attachToNewMarkup();
    jest
      .spyOn(app.services.mediaStore, 'put')
      .mockImplementation(
        (path, {signal}) =>
          new Promise((resolve, reject) => (signal.onabort = reject)),
      );
    startWatching();

    setOnline(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(app.getMedia(mediaId)).toMatchObject({
      uploadState: 'queued',
      failureCount: 0,
    });
  });

  test('requeues on reconnect what failed during an undetected outage', async () => {
    const {mediaId} = await app.attachToNewMarkup();
    const put = failUploads('offline');
    startWatching();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    put.mockRestore();

    setOnline(false);
    setOnline(true);
    await waitForUpload(mediaId);

    expect(app.listServerObjects()).toEqual([mediaId]);
  });

  test('stays queued while the deployment has no file server', async () => {
    const {mediaId} = await app.attachToNewMarkup();
    failUploads('mediaNotConfigured');

    startWatching();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(app.getMedia(mediaId).uploadState).toBe('queued');
  });

  test('uploads the next photo while one waits for its retry', async () => {
    await app.attachToNewMarkup();
    const {mediaId} = await app.attachToNewMarkup();
    jest
      .spyOn(app.services.mediaStore, 'put')
      .mockRejectedValueOnce(new AppError('serverError', 'Simulated failure'));

    startWatching();
    await waitForUpload(mediaId);

    expect(app.listServerObjects()).toEqual([mediaId]);
  });
});

describe('videos', () => {
  async function uploadVideo() {
    const {mediaId} = await app.attachToNewMarkup('clip.mp4', buildVideo(30));
    startWatching();
    await waitForUpload(mediaId);
    return app.services.mediaStore.get(app.getMedia(mediaId).remoteUrl);
  }

  test('uploads the compressed video', async () => {
    const {path} = await uploadVideo();

    expect(await app.services.fileSystem.readText(path)).toBe('compressed');
  });

  test('uploads the original when compression fails', async () => {
    app.services.videoCompressor.compressVideo.mockRejectedValue(
      new AppError('compressionFailed', 'Simulated failure'),
    );

    expect((await uploadVideo()).sizeBytes).toBe(1000);
  });

  test('uploads the original when compression enlarges it', async () => {
    await app.services.fileSystem.writeText('cache/larger', 'x'.repeat(1001));
    app.services.videoCompressor.compressVideo.mockResolvedValue(
      'cache/larger',
    );

    expect((await uploadVideo()).sizeBytes).toBe(1000);
  });
});

test('fault case 13: 80 pending items and their photos outlast a sign-out', async () => {
  const {store, services} = app;
  for (let count = 0; count < 80; count += 1) {
    await app.attachToNewMarkup();
  }

  await store.dispatch(closeAccount());
  await store.dispatch(openAccount(TEST_USER));
  await store.dispatch(loadDocument(DOCUMENT_ID));

  const state = store.getState();
  const existence = await Promise.all(
    selectAllMedia(state).map(({path}) => services.fileSystem.exists(path)),
  );
  expect(selectMarkups(state, DOCUMENT_ID)).toHaveLength(80);
  expect(selectPendingUploadCount(state)).toBe(80);
  expect(existence).toEqual(Array(80).fill(true));
});
