import {createId} from 'services/createId';
import {throwIfAborted} from 'services/errors';
import {REFUSED_CONTENT_CODES} from 'services/media/createMediaFiles';
import {splitIntoBatches} from 'services/splitIntoBatches';
import {selectMedia} from 'store/media/selectors';
import {mediaPinned} from 'store/media/slice';
import {addMediaFromFile} from 'store/media/thunks';

// Each photo is decoded for its thumbnail: 20 MB at PHOTO_SIZE.
const PARALLEL_FILE_COUNT = 4;

/** Resolves the media record of an embedded file, or null if it is refused. This account may have the file already. */
const restoreMedia =
  file =>
  async (dispatch, getState, {fileSystem}) => {
    const media = selectMedia(getState(), file.id);
    if (media?.sizeBytes === file.sizeBytes) {
      dispatch(mediaPinned(media.id));
      const [storedHash, embeddedHash] = await Promise.all(
        [media.path, file.path].map(path => fileSystem.calculateSha256(path)),
      );
      if (storedHash === embeddedHash) {
        return media;
      }
    }
    try {
      return await dispatch(addMediaFromFile(file, {isPrepared: true}));
    } catch (error) {
      if (REFUSED_CONTENT_CODES.includes(error.code)) {
        return null;
      }
      throw error;
    }
  };

function relinkMedia({markups, attachments, ...records}, mediaByFileId) {
  const relinkMarkup = markup => {
    const {mediaId} = markup.properties;
    if (!mediaId) {
      return markup;
    }
    const media = mediaByFileId.get(mediaId);
    return media?.kind === 'photo'
      ? {...markup, properties: {...markup.properties, mediaId: media.id}}
      : null;
  };
  const relinkAttachment = attachment => {
    const media = mediaByFileId.get(attachment.mediaId);
    return media?.kind === attachment.kind
      ? {...attachment, mediaId: media.id}
      : null;
  };
  return {
    ...records,
    markups: markups.map(relinkMarkup).filter(Boolean),
    attachments: attachments.map(relinkAttachment).filter(Boolean),
  };
}

/**
 * Takes Keelmark's own annotations out of the PDF at `source` and writes the rest to `outputPath`.
 * Resolves null when it has none, and otherwise `{records, lastPunchNumber}`, which the caller stores.
 */
export const restoreRecords =
  ({source, structure, outputPath, signal, onProgress}) =>
  async (dispatch, getState, {fileSystem, pdfWorker}) => {
    const {pages, isSigned} = structure;
    const mediaDirectory = `cache/restored/${createId()}`;
    try {
      const result = await pdfWorker.request(
        'restoreRecords',
        {source, pages, isSigned, outputPath, mediaDirectory},
        {signal},
      );
      if (!result) {
        return null;
      }
      const mediaByFileId = new Map();
      for (const files of splitIntoBatches(
        result.mediaFiles,
        PARALLEL_FILE_COUNT,
      )) {
        throwIfAborted(signal);
        await Promise.all(
          files.map(async file =>
            mediaByFileId.set(file.id, await dispatch(restoreMedia(file))),
          ),
        );
        onProgress(mediaByFileId.size / result.mediaFiles.length);
      }
      return {
        records: relinkMedia(result.records, mediaByFileId),
        lastPunchNumber: result.lastPunchNumber,
      };
    } finally {
      await fileSystem.remove(mediaDirectory);
    }
  };
