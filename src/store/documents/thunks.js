import {AppError} from 'services/errors';
import {selectDocument} from './selectors';
import {directorySaved, documentSaved, documentsLoaded} from './slice';

export const loadDocuments =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const [documents, directories] = await Promise.all([
      recordStorage.load('documents'),
      recordStorage.load('directories'),
    ]);
    dispatch(documentsLoaded({documents, directories}));
  };

export const saveDirectory =
  directory =>
  async (dispatch, getState, {recordStorage}) => {
    await recordStorage.save([{collection: 'directories', record: directory}]);
    dispatch(directorySaved(directory));
    return directory;
  };

/** Stores a new document and `relatedEntries` (`{collection, record}`) in one transaction. */
export const saveDocument =
  (document, relatedEntries = []) =>
  async (dispatch, getState, {recordStorage}) => {
    await recordStorage.save([
      {collection: 'documents', record: document},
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
