import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {createMediaFiles} from 'services/media/createMediaFiles';
import {selectUser} from 'store/account/selectors';
import {selectMedia, selectMediaDirectory} from './selectors';
import {mediaLoaded, mediaPinned, mediaSaved} from './slice';

export const MEDIA_COLLECTION = 'media';
export const REMOVALS_COLLECTION = 'mediaRemovals';

export const ALL_KINDS = ['photo', 'video', 'file'];
// A compression that terminates the app is tried once more, not at every launch.
const MAX_COMPRESSION_ATTEMPTS = 2;

const QUEUED_FIELDS = {
  uploadState: 'queued',
  failureCount: 0,
  errorCode: null,
  retryAt: 0,
};

export const loadMedia =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const [records, removals] = await Promise.all([
      recordStorage.load(MEDIA_COLLECTION),
      recordStorage.load(REMOVALS_COLLECTION),
    ]);
    // The clock may have changed since a retry was scheduled.
    const dueRecords = records.map(media => ({...media, retryAt: 0}));
    dispatch(mediaLoaded({records: dueRecords, removals}));
  };

export const saveMedia =
  fields =>
  async (dispatch, getState, {recordStorage}) => {
    const state = getState();
    // Slow work can finish after its account has closed.
    if (
      !selectUser(state) ||
      !fields.path.startsWith(`${selectMediaDirectory(state)}/`)
    ) {
      throw new AppError('cancelled', `The account of ${fields.id} is closed`);
    }
    const media = {
      thumbnailPath: null,
      width: null,
      height: null,
      durationSeconds: null,
      capturedAt: null,
      remoteUrl: null,
      isDownloaded: false,
      isShared: false,
      compressionAttemptsLeft: 0,
      createdAt: Date.now(),
      ...QUEUED_FIELDS,
      ...fields,
    };
    await recordStorage.save([{collection: MEDIA_COLLECTION, record: media}]);
    dispatch(mediaSaved(media));
    return media;
  };

/** Resolves the updated record, or null when the media has been freed. */
export const updateMedia =
  (mediaId, patch) =>
  (dispatch, getState, {mediaWriteQueue}) =>
    mediaWriteQueue.runTask(() => {
      const media = selectMedia(getState(), mediaId);
      return media ? dispatch(saveMedia({...media, ...patch})) : null;
    });

/** Keeps media until it is uploaded, even if the project document that uses it leaves the device. */
export const markMediaShared = mediaId => async (dispatch, getState) => {
  const media = selectMedia(getState(), mediaId);
  if (media && !media.isShared && media.uploadState !== 'done') {
    await dispatch(updateMedia(mediaId, {isShared: true}));
  }
};

/** Like `addMediaFromFile`, but leaves `file` in place. */
export const copyFileToMedia =
  (file, {mediaId = createId(), kinds = ALL_KINDS, isPrepared = false} = {}) =>
  async (dispatch, getState, services) => {
    const directory = `${selectMediaDirectory(getState())}/${mediaId}`;
    dispatch(mediaPinned(mediaId));
    const fields = await createMediaFiles(services, {
      file,
      directory,
      kinds,
      isPrepared,
    });
    return dispatch(
      saveMedia({
        ...fields,
        id: mediaId,
        name: file.name,
        capturedAt: file.capturedAt ?? fields.capturedAt ?? null,
        compressionAttemptsLeft:
          fields.kind === 'video' && !isPrepared ? MAX_COMPRESSION_ATTEMPTS : 0,
      }),
    );
  };

/**
 * Stores a picked file `{name, mimeType, path}` as media, queues its upload, removes the file and
 * resolves the record. `options.kinds` limits what is accepted; `options.isPrepared` keeps the
 * bytes of a file that Keelmark wrote. Throws AppError `unsupportedMedia`,
 * `unreadableMedia`, `photoTooLarge`, `videoTooLong`, `fileTooLarge` or `storageFull`.
 */
export const addMediaFromFile =
  (file, options) =>
  async (dispatch, getState, {fileSystem}) => {
    if (file.error) {
      throw file.error;
    }
    try {
      return await dispatch(copyFileToMedia(file, options));
    } finally {
      await fileSystem.remove(file.path);
    }
  };

export const retryUploads = mediaIds => (dispatch, getState) =>
  Promise.all(
    mediaIds
      .filter(id => selectMedia(getState(), id)?.uploadState !== 'done')
      .map(id => dispatch(updateMedia(id, QUEUED_FIELDS))),
  );
