import {AppError} from 'services/errors';
import {BACKUPS_COLLECTION, DOCUMENTS_COLLECTION} from './collections';
import {selectDocument} from './selectors';
import {directoriesSaved, documentSaved, documentsLoaded} from './slice';

/** Resolves the backups of `ids`, and stores them as the documents' records. */
async function restoreBackups(recordStorage, ids) {
  const backups = await recordStorage.load(BACKUPS_COLLECTION);
  const documents = backups.filter(({id}) => ids.includes(id));
  try {
    await recordStorage.save(
      documents.map(record => ({collection: DOCUMENTS_COLLECTION, record})),
    );
  } catch (error) {
    // The backup serves until a later write has room.
    if (error.code !== 'storageFull') {
      throw error;
    }
  }
  return documents;
}

export const loadDocuments =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const [documents, directories, backupIds] = await Promise.all([
      recordStorage.load(DOCUMENTS_COLLECTION),
      recordStorage.load('directories'),
      recordStorage.listIds(BACKUPS_COLLECTION),
    ]);
    const loadedIds = new Set(documents.map(({id}) => id));
    const lostIds = backupIds.filter(id => !loadedIds.has(id));
    if (lostIds.length > 0) {
      documents.push(...(await restoreBackups(recordStorage, lostIds)));
    }
    dispatch(documentsLoaded({documents, directories}));
  };

export const saveDirectories =
  directories =>
  async (dispatch, getState, {recordStorage}) => {
    await recordStorage.save(
      directories.map(record => ({collection: 'directories', record})),
    );
    dispatch(directoriesSaved(directories));
  };

export const saveDirectory = directory => async dispatch => {
  await dispatch(saveDirectories([directory]));
  return directory;
};

/** Stores a new document and `relatedEntries` (`{collection, record}`) in one transaction. */
export const saveDocument =
  (document, relatedEntries = []) =>
  async (dispatch, getState, {recordStorage}) => {
    await recordStorage.save([
      {collection: DOCUMENTS_COLLECTION, record: document},
      {collection: BACKUPS_COLLECTION, record: document},
      ...relatedEntries,
    ]);
    dispatch(documentSaved(document));
    return document;
  };

/**
 * Stores `patch`, an object or a function of the current document, with `relatedEntries`.
 * Updates run one at a time, so that none overwrites another with stale fields.
 */
export const updateDocument =
  (documentId, patch, relatedEntries) =>
  (dispatch, getState, {documentWriteQueue}) =>
    documentWriteQueue.runTask(() => {
      const document = selectDocument(getState(), documentId);
      if (!document) {
        throw new AppError('notFound', `Document ${documentId} does not exist`);
      }
      const fields = typeof patch === 'function' ? patch(document) : patch;
      return dispatch(saveDocument({...document, ...fields}, relatedEntries));
    });
