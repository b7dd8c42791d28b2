import {MP4} from 'services/media/detectFormat';
import {createMediaUrl} from 'shared/mediaProtocol';
import {selectIsOnline} from 'store/network/slice';
import {selectMediaDirectory} from './selectors';
import {activeTaskChanged, removalFinished} from './slice';
import {REMOVALS_COLLECTION, updateMedia} from './thunks';

const RETRY_DELAYS_MS = [2000, 6000, 18_000];
const UNAVAILABLE_DELAY_MS = 60_000;

// No retry can fix these, but the deployment or a new sign-in can.
const UNAVAILABLE_CODES = ['mediaNotConfigured', 'unauthenticated'];
const FINAL_REMOVAL_CODES = ['mediaReferenced', 'permissionDenied'];

const withActiveTask = (mediaId, stage, task) => async dispatch => {
  let isActive = true;
  const reportProgress = progress =>
    isActive && dispatch(activeTaskChanged({mediaId, stage, progress}));
  reportProgress(0);
  try {
    await task(reportProgress);
  } finally {
    isActive = false;
    dispatch(activeTaskChanged(null));
  }
};

const replaceWithCompressed =
  (media, onProgress) =>
  async (dispatch, getState, {fileSystem, videoCompressor}) => {
    const path = `${selectMediaDirectory(getState())}/${media.id}/compressed.mp4`;
    const outputPath = await videoCompressor.compressVideo(media.path, {
      onProgress,
    });
    const sizeBytes = await fileSystem.getSize(outputPath);
    if (sizeBytes === 0 || sizeBytes >= media.sizeBytes) {
      await fileSystem.remove(outputPath);
      return;
    }
    await fileSystem.remove(path);
    await fileSystem.moveFile(outputPath, path);
    await dispatch(
      updateMedia(media.id, {
        path,
        sizeBytes,
        mimeType: MP4.mimeType,
        compressionAttemptsLeft: 0,
      }),
    );
    await fileSystem.remove(media.path);
  };

/** Keeps the original when compression fails or saves nothing. */
export const compressMedia = media => dispatch =>
  dispatch(
    withActiveTask(media.id, 'compressing', async onProgress => {
      const compressionAttemptsLeft = media.compressionAttemptsLeft - 1;
      await dispatch(updateMedia(media.id, {compressionAttemptsLeft}));
      try {
        await dispatch(replaceWithCompressed(media, onProgress));
      } catch (error) {
        if (error.code !== 'compressionFailed') {
          throw error;
        }
      }
      await dispatch(updateMedia(media.id, {compressionAttemptsLeft: 0}));
    }),
  );

function getFailureFields(media, errorCode) {
  // Only the server can tell that a rebuilt record is of a colleague's object.
  if (media.isRebuilt && errorCode === 'permissionDenied') {
    const remoteUrl = createMediaUrl(media.id);
    return {
      remoteUrl,
      uploadState: 'done',
      errorCode: null,
      isDownloaded: true,
    };
  }
  if (UNAVAILABLE_CODES.includes(errorCode)) {
    return {errorCode, retryAt: Date.now() + UNAVAILABLE_DELAY_MS};
  }
  const failureCount = media.failureCount + 1;
  const delayMs = RETRY_DELAYS_MS[media.failureCount];
  return delayMs === undefined
    ? {errorCode, failureCount, uploadState: 'failed'}
    : {errorCode, failureCount, retryAt: Date.now() + delayMs};
}

/** Makes one attempt and records its outcome. An attempt cut short by going offline does not count. */
export const uploadMedia =
  (media, signal) =>
  (dispatch, getState, {mediaStore}) =>
    dispatch(
      withActiveTask(media.id, 'uploading', async onProgress => {
        const {id: mediaId, mimeType} = media;
        const patch = await mediaStore
          .put(media.path, {mediaId, mimeType, signal, onProgress})
          .then(
            remoteUrl => ({remoteUrl, uploadState: 'done', errorCode: null}),
            error =>
              signal.aborted || !selectIsOnline(getState())
                ? null
                : getFailureFields(media, error.code ?? 'unknown'),
          );
        if (patch) {
          await dispatch(updateMedia(mediaId, patch));
        }
      }),
    );

/** Deletes freed media from the server. The server keeps what a project still uses. */
export const removeRemoteMedia =
  mediaId =>
  async (dispatch, getState, {mediaStore, recordStorage}) => {
    try {
      await mediaStore.remove(createMediaUrl(mediaId));
    } catch (error) {
      if (!FINAL_REMOVAL_CODES.includes(error.code)) {
        throw error;
      }
    }
    await recordStorage.remove([
      {collection: REMOVALS_COLLECTION, id: mediaId},
    ]);
    dispatch(removalFinished(mediaId));
  };
