import {createMapById} from 'services/collections';
import {AppError} from 'services/errors';
import {selectUser} from 'store/account/selectors';
import {selectDocument} from 'store/documents/selectors';
import {getCollectionName} from 'store/records/collections';
import {CAPTURES_COLLECTION} from './captures';
import {
  getRecordsVersion,
  listUsedMediaIds,
  selectReferencedMediaIds,
  selectUnscannedDocuments,
} from './references';
import {
  selectAllMedia,
  selectMedia,
  selectMediaDirectory,
  selectPinnedIds,
} from './selectors';
import {mediaFreed, mediaUnpinned, removalsQueued} from './slice';
import {MEDIA_COLLECTION, REMOVALS_COLLECTION} from './thunks';

// Caches each document's media ids, so that only changed documents have their records read.
const USAGE_COLLECTION = 'mediaUsage';

/** A project has a record of this media, and this device has its only copy. */
const isAwaitedByProject = media =>
  media.isShared && media.uploadState !== 'done';

async function scanDocument(recordStorage, document) {
  const [markups, attachments] = await Promise.all(
    ['markups', 'attachments'].map(kind =>
      recordStorage.load(getCollectionName(kind, document.id)),
    ),
  );
  return {
    id: document.id,
    version: getRecordsVersion(document),
    mediaIds: listUsedMediaIds({markups, attachments}),
  };
}

const loadUsage =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const entries = await recordStorage.load(USAGE_COLLECTION);
    await recordStorage.remove(
      entries
        .filter(({id}) => !selectDocument(getState(), id))
        .map(({id}) => ({collection: USAGE_COLLECTION, id})),
    );
    return createMapById(entries);
  };

const freeMedia =
  records =>
  async (dispatch, getState, {recordStorage}) => {
    const mediaIds = records.map(media => media.id);
    const removals = records
      .filter(media => !media.isDownloaded)
      .map(({id}) => ({id}));
    dispatch(mediaFreed(mediaIds));
    await recordStorage.remove(
      mediaIds.map(id => ({collection: MEDIA_COLLECTION, id})),
    );
    dispatch(removalsQueued(removals));
    await recordStorage.save(
      removals.map(record => ({collection: REMOVALS_COLLECTION, record})),
    );
  };

/**
 * Frees the media that no attachment, image markup, undo step, copied markup, saved tool or document
 * uses, and queues its removal from the server, which keeps whatever a project still uses.
 */
export const freeUnusedMedia = () => async (dispatch, getState, services) => {
  const {fileSystem, recordStorage, mediaWriteQueue} = services;
  const userId = selectUser(getState()).id;
  const directory = selectMediaDirectory(getState());
  const entries = await fileSystem.listDirectory(directory);
  if (entries.length === 0) {
    return;
  }

  // The emptied store of a closed account would make everything look unused.
  function getAccountState() {
    if (selectUser(getState())?.id !== userId) {
      throw new AppError('cancelled', `Account ${userId} is closed`);
    }
    return getState();
  }

  // A corrupt record may refer to any media.
  const hasCorruptRecord = () => recordStorage.getCorruptRecordCount() > 0;

  const usageByDocument = await dispatch(loadUsage());
  const captures = await recordStorage.load(CAPTURES_COLLECTION);
  if (hasCorruptRecord()) {
    return;
  }
  const findUnscanned = () =>
    selectUnscannedDocuments(getAccountState(), usageByDocument)[0];

  /** Decides in one synchronous step, and only when no document has changed since its scan. */
  async function freeIfScanned() {
    if (findUnscanned()) {
      return false;
    }
    const state = getAccountState();
    const usedIds = selectReferencedMediaIds(state, usageByDocument);
    captures.forEach(capture => usedIds.add(capture.id));
    const pinnedIds = selectPinnedIds(state);
    dispatch(
      mediaUnpinned(Object.keys(pinnedIds).filter(id => usedIds.has(id))),
    );
    const unusedMedia = selectAllMedia(state).filter(
      media =>
        !usedIds.has(media.id) &&
        !pinnedIds[media.id] &&
        !isAwaitedByProject(media),
    );
    if (unusedMedia.length > 0) {
      await dispatch(freeMedia(unusedMedia));
    }
    return true;
  }

  do {
    for (const document of selectUnscannedDocuments(
      getAccountState(),
      usageByDocument,
    )) {
      const usage = await scanDocument(recordStorage, document);
      if (hasCorruptRecord()) {
        return;
      }
      usageByDocument.set(document.id, usage);
      getAccountState();
      await recordStorage.save([{collection: USAGE_COLLECTION, record: usage}]);
    }
  } while (!(await mediaWriteQueue.runTask(freeIfScanned)));

  for (const {name: mediaId} of entries) {
    const state = getAccountState();
    if (!selectMedia(state, mediaId) && !selectPinnedIds(state)[mediaId]) {
      await fileSystem.remove(`${directory}/${mediaId}`);
    }
  }
};
