import {AppError, throwIfAborted} from 'services/errors';
import {createPreview, readFormat} from 'services/media/createMediaFiles';
import {createMediaUrl, mediaIdSchema} from 'shared/mediaProtocol';
import {selectMediaGrant} from './grants';
import {selectMedia, selectMediaDirectory} from './selectors';
import {mediaPinned} from './slice';
import {saveMedia} from './thunks';

// The bytes are stored as their author uploaded them, so that the mediaId keeps naming one content.
const storeDownload =
  (mediaId, directory, download) => async (dispatch, getState, services) => {
    const {fileSystem} = services;
    const format = await readFormat(fileSystem, download.path);
    const path = `${directory}/original.${format?.extension ?? 'bin'}`;
    await fileSystem.remove(directory);
    await fileSystem.moveFile(download.path, path);
    const preview = await createPreview(services, path, directory, format);
    return dispatch(
      saveMedia({
        ...preview,
        id: mediaId,
        name: mediaId,
        kind: format?.kind ?? 'file',
        mimeType: format?.mimeType ?? download.mimeType,
        path,
        sizeBytes: download.sizeBytes,
        uploadState: 'done',
        remoteUrl: createMediaUrl(mediaId),
        isDownloaded: true,
      }),
    );
  };

/** Resolves the media record, after downloading media that `documentId` uses and this device lacks. */
export const fetchMedia =
  (mediaId, {documentId} = {}) =>
  async (dispatch, getState, {mediaStore, mediaDownloadQueue}) => {
    async function downloadMedia() {
      // The id comes from a colleague's record and becomes part of a path.
      const directory = `${selectMediaDirectory(getState())}/${mediaIdSchema.parse(mediaId)}`;
      dispatch(mediaPinned(mediaId));
      const download = await mediaStore.get(createMediaUrl(mediaId), {
        grant: selectMediaGrant(getState(), documentId, mediaId),
      });
      return dispatch(storeDownload(mediaId, directory, download));
    }

    const findMedia = () => selectMedia(getState(), mediaId);
    return (
      findMedia() ??
      mediaDownloadQueue.runTask(() => findMedia() ?? downloadMedia())
    );
  };

/** Resolves the media records by id, after downloading those that this device lacks. */
export const fetchRequiredMedia =
  (documentId, mediaIds, signal) => async dispatch => {
    const mediaById = {};
    for (const id of new Set(mediaIds)) {
      throwIfAborted(signal);
      try {
        mediaById[id] = await dispatch(fetchMedia(id, {documentId}));
      } catch (cause) {
        throw cause.code === 'storageFull'
          ? cause
          : new AppError('mediaUnavailable', `Cannot fetch media ${id}`, {
              cause,
            });
      }
    }
    return mediaById;
  };
