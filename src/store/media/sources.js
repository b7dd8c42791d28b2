import {mediaText} from 'localization/media';
import {createId} from 'services/createId';
import {autosaveRecords} from 'store/records/saveRecords';
import {selectMedia} from './selectors';
import {copyFileToMedia} from './thunks';

// An item is what the user picked: `{id, name}` with `mediaId` (media that exists), `path` and
// `mimeType` (a file), or `error`. `id` becomes the id of the media that a file is stored as.
// A file is temporary unless `isPermanent`; `capturedAt` marks one that the camera just took.

const DOCUMENT_PICKER_KINDS = {photo: 'image', video: 'video', file: 'any'};

export const CAMERA_REQUESTS_COLLECTION = 'cameraRequests';
const CAMERA_REQUEST_ID = 'latest';

export const createCaptureItem = (file, kind, capturedAt) => ({
  ...file,
  id: createId(),
  name: mediaText.captureName(kind, capturedAt),
  capturedAt,
});

/** A failed write of the camera request must not cost the photo. */
function reportRequestError(crashReporter, error) {
  if (error.code !== 'storageFull') {
    crashReporter.notify(error);
  }
}

/** Never rejects. */
export const removeCameraRequest = ({recordStorage, crashReporter}) =>
  recordStorage
    .remove([{collection: CAMERA_REQUESTS_COLLECTION, id: CAMERA_REQUEST_ID}])
    .catch(error => reportRequestError(crashReporter, error));

/** The request is stored while the camera is open, for `recoverInterruptedCapture`. */
async function captureItems(services, kind, destination) {
  const {mediaPicker, recordStorage, crashReporter} = services;
  const record = {
    id: CAMERA_REQUEST_ID,
    kind,
    destination,
    openedAt: Date.now(),
  };
  await recordStorage
    .save([{collection: CAMERA_REQUESTS_COLLECTION, record}])
    .catch(error => reportRequestError(crashReporter, error));
  try {
    const files = await mediaPicker.captureMedia({kind});
    return files.map(file => createCaptureItem(file, kind, Date.now()));
  } finally {
    await removeCameraRequest(services);
  }
}

function pickFiles({mediaPicker, documentPicker}, source, options) {
  const {kinds, allowMultiple} = options;
  return source === 'library'
    ? mediaPicker.pickFromLibrary({
        kinds: kinds.filter(kind => kind !== 'file'),
        allowMultiple,
      })
    : documentPicker.pickFiles({
        kinds: kinds.map(kind => DOCUMENT_PICKER_KINDS[kind]),
        allowMultiple,
      });
}

/**
 * `source` is 'photo', 'video' (the camera), 'library' or 'files'. Resolves items, [] on cancel.
 * `options.destination` is `{target}` for an attachment, `{position}` for an image, or `{directoryId}`.
 */
export const pickItems =
  (source, options) => async (dispatch, getState, services) => {
    // Android may terminate the app while the camera is open.
    await dispatch(autosaveRecords());
    if (source === 'photo' || source === 'video') {
      return captureItems(services, source, options.destination);
    }
    const files = await pickFiles(services, source, options);
    return files.map(file => ({...file, id: createId()}));
  };

export function createDocumentItem({name, mediaId, filePath}) {
  const id = createId();
  return mediaId
    ? {id, name, mediaId}
    : {
        id,
        name: `${name.replace(/\.pdf$/i, '')}.pdf`,
        path: filePath,
        mimeType: 'application/pdf',
        isPermanent: true,
      };
}

const storeItem = (item, kinds) => (dispatch, getState) => {
  if (item.error) {
    throw item.error;
  }
  return (
    selectMedia(getState(), item.mediaId ?? item.id) ??
    dispatch(copyFileToMedia(item, {mediaId: item.id, kinds}))
  );
};

/**
 * Stores each item as media and awaits `onMedia(media, item)`. One failure does not stop the others.
 * Resolves the refusals, `[{name, error}]`.
 */
export const importItems =
  (items, {kinds, onMedia, onItemSettled}) =>
  async (dispatch, getState, {fileSystem}) => {
    const refusals = [];
    for (const item of items) {
      try {
        await onMedia(await dispatch(storeItem(item, kinds)), item);
      } catch (error) {
        refusals.push({name: item.name, error});
      }
      onItemSettled?.();
      if (item.path && !item.isPermanent) {
        await fileSystem.remove(item.path);
      }
    }
    return refusals;
  };
