import {MAX_NAME_LENGTH} from 'shared/commandSchemas';
import {saveDocument} from 'store/documents/thunks';
import {mediaUnpinned} from './slice';
import {importItems} from './sources';

export const DOCUMENT_MEDIA_KINDS = ['photo', 'video'];

function createMediaDocument(id, media, directoryId) {
  const {kind, thumbnailPath, sizeBytes, durationSeconds, capturedAt} = media;
  const name = media.name.trim().replace(/(.)\.[a-z]\w{1,4}$/i, '$1');
  const now = Date.now();
  return {
    id,
    kind,
    directoryId,
    name: Array.from(name).slice(0, MAX_NAME_LENGTH).join(''),
    mediaId: media.id,
    thumbnailPath,
    sizeBytes,
    durationSeconds,
    capturedAt,
    markupCount: 0,
    createdAt: now,
    updatedAt: now,
    openedAt: null,
    remote: null,
  };
}

/** Adds picked photos and videos to Documents, and resolves the refusals. */
export const addMediaDocuments = (items, directoryId) => dispatch =>
  dispatch(
    importItems(items, {
      kinds: DOCUMENT_MEDIA_KINDS,
      async onMedia(media, item) {
        const document = createMediaDocument(item.id, media, directoryId);
        await dispatch(saveDocument(document));
        dispatch(mediaUnpinned([media.id]));
      },
    }),
  );
