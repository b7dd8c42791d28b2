import {createPreview, readFormat} from 'services/media/createMediaFiles';
import {selectMediaDirectory} from './selectors';
import {MEDIA_COLLECTION, saveMedia} from './thunks';

const findFile = (entries, stem) =>
  entries.find(({name}) => name.startsWith(`${stem}.`));

const rebuildRecord =
  (mediaId, directory) => async (dispatch, getState, services) => {
    const {fileSystem, recordStorage} = services;
    const entries = await fileSystem.listDirectory(directory);
    // An interruption can leave both, and only the compressed file can have been uploaded.
    const file =
      findFile(entries, 'compressed') ?? findFile(entries, 'original');
    if (!file) {
      await recordStorage.remove([{collection: MEDIA_COLLECTION, id: mediaId}]);
      return;
    }
    const path = `${directory}/${file.name}`;
    const format = await readFormat(fileSystem, path);
    // `createPreview` measures the media, and cannot overwrite a thumbnail.
    const thumbnail = findFile(entries, 'thumbnail');
    if (thumbnail) {
      await fileSystem.remove(`${directory}/${thumbnail.name}`);
    }
    await dispatch(
      saveMedia({
        ...(await createPreview(services, path, directory, format)),
        id: mediaId,
        name: file.name,
        kind: format?.kind ?? 'file',
        mimeType: format?.mimeType ?? 'application/octet-stream',
        path,
        sizeBytes: file.sizeBytes,
        // A project may be waiting for the upload.
        isShared: true,
        isRebuilt: true,
      }),
    );
  };

/**
 * Replaces a corrupt media record with one made from its file, or removes it if there is no file.
 * The media is queued for upload, which sends nothing if the server has it.
 */
export const rebuildMedia =
  mediaId =>
  (dispatch, getState, {mediaDownloadQueue}) => {
    const directory = `${selectMediaDirectory(getState())}/${mediaId}`;
    // In this queue, `fetchMedia` waits for the record instead of downloading the file.
    return mediaDownloadQueue.runTask(() =>
      dispatch(rebuildRecord(mediaId, directory)),
    );
  };
