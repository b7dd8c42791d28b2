import {mediaText} from 'localization/media';
import {createId} from 'services/createId';
import {autosaveRecords} from 'store/records/saveRecords';
import {selectMedia} from './selectors';
import {copyFileToMedia} from './thunks';

// An item is what the user picked: `{id, name}` with `mediaId` (media that exists), `path` and
// `mimeType` (a file), or `error`. `id` becomes the id of the media that a file is stored as.
// A file is temporary unless `isPermanent`; `capturedAt` marks one that the camera just took.

const DOCUMENT_PICKER_KINDS = {photo: 'image', video: 'video', file: 'any'};

async function captureFiles(mediaPicker, kind) {
  const files = await mediaPicker.captureMedia({kind});
  const capturedAt = Date.now();
  const name = mediaText.captureName(kind, capturedAt);
  return files.map(file => ({...file, name, capturedAt}));
}

function pickFiles({mediaPicker, documentPicker}, source, options) {
  const {kinds, allowMultiple} = options;
  switch (source) {
    case 'library':
      return mediaPicker.pickFromLibrary({
        kinds: kinds.filter(kind => kind !== 'file'),
        allowMultiple,
      });
    case 'files':
      return documentPicker.pickFiles({
        kinds: kinds.map(kind => DOCUMENT_PICKER_KINDS[kind]),
        allowMultiple,
      });
    default:
      return captureFiles(mediaPicker, source);
  }
}

/** `source` is 'photo', 'video' (the camera), 'library' or 'files'. Resolves items, [] on cancel. */
export const pickItems =
  (source, options) => async (dispatch, getState, services) => {
    // Android may terminate the app while the camera is open.
    await dispatch(autosaveRecords());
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
