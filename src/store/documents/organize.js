import {foldName} from 'localization/collation';
import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {getDocumentsDirectory} from 'services/pdfFiles/revisionPaths';
import {selectUser} from 'store/account/selectors';
import {listDependentDrafts} from 'store/drafts/listDependentDrafts';
import {getDocumentName} from 'store/imports/thunks';
import {getCollectionName, RECORD_KINDS} from 'store/records/collections';
import {isProjectDocument} from 'store/records/pendingRecords';
import {documentUnloaded} from 'store/records/reducer';
import {selectContent} from 'store/records/selectors';
import {replyDraftChanged} from 'store/review/slice';
import {
  BACKUPS_COLLECTION,
  DOCUMENTS_COLLECTION,
  PAGE_IDS_COLLECTION,
} from './collections';
import {
  getDirectoryPath,
  selectChildDirectories,
  selectDirectoryContents,
} from './directoryTree';
import {selectDirectoriesById, selectDirectory} from './selectors';
import {directoriesRemoved, documentsRemoved} from './slice';
import {saveDirectory, updateDocument} from './thunks';

function assertDirectoryExists(state, directoryId) {
  if (directoryId !== null && !selectDirectory(state, directoryId)) {
    throw new AppError('notFound', `Directory ${directoryId} does not exist`);
  }
}

const saveValidDirectory = directory => async (dispatch, getState) => {
  const {id, parentId, name} = directory;
  const state = getState();
  assertDirectoryExists(state, parentId);
  if (
    getDirectoryPath(selectDirectoriesById(state), parentId).some(
      ancestor => ancestor.id === id,
    )
  ) {
    throw new AppError(
      'directoryCycle',
      `parentId ${parentId} is inside directory ${id}`,
    );
  }
  if (
    selectChildDirectories(state, parentId).some(
      sibling => sibling.id !== id && foldName(sibling.name) === foldName(name),
    )
  ) {
    throw new AppError(
      'duplicateName',
      `Directory ${parentId} already has a child with the name of ${id}`,
    );
  }
  return dispatch(saveDirectory(directory));
};

export const createDirectory = ({parentId, name, remote = null}) =>
  saveValidDirectory({
    id: createId(),
    parentId,
    name,
    createdAt: Date.now(),
    remote,
  });

const updateDirectory = (directoryId, patch) => async (dispatch, getState) => {
  assertDirectoryExists(getState(), directoryId);
  return dispatch(
    saveValidDirectory({...selectDirectory(getState(), directoryId), ...patch}),
  );
};

export const renameDirectory = (directoryId, name) =>
  updateDirectory(directoryId, {name});

export const moveDirectory = (directoryId, parentId) =>
  updateDirectory(directoryId, {parentId});

export const renameDocument = (documentId, name) =>
  updateDocument(documentId, {
    name: getDocumentName(name),
    isConflictCopy: false,
  });

/** A PDF that sync has left alone is uploaded once the user moves it into a synced directory. */
export const moveDocument =
  (documentId, directoryId) => async (dispatch, getState) => {
    assertDirectoryExists(getState(), directoryId);
    return dispatch(
      updateDocument(documentId, {directoryId, isLocalOnly: false}),
    );
  };

/**
 * Removes the documents' records first, so that an interruption never leaves a document without its files.
 * Resolves whether it did: `canDelete(state)` is asked after every earlier load and write has finished.
 */
const deleteDocuments =
  (documentIds, {canDelete = () => true} = {}) =>
  async (
    dispatch,
    getState,
    {recordStorage, fileSystem, documentWriteQueue},
  ) => {
    const userId = selectUser(getState()).id;
    const isDeleted = await documentWriteQueue.runTask(async () => {
      const draftMarkupIds = await dispatch(listDependentDrafts(documentIds));
      if (!canDelete(getState())) {
        return false;
      }
      await recordStorage.remove(
        documentIds.flatMap(id =>
          [DOCUMENTS_COLLECTION, BACKUPS_COLLECTION, PAGE_IDS_COLLECTION].map(
            collection => ({collection, id}),
          ),
        ),
        documentIds.flatMap(id =>
          RECORD_KINDS.map(kind => getCollectionName(kind, id)),
        ),
      );
      dispatch(documentsRemoved(documentIds));
      draftMarkupIds.forEach(markupId =>
        dispatch(replyDraftChanged({markupId, text: ''})),
      );
      documentIds
        .filter(id => selectContent(getState(), id))
        .forEach(documentId => dispatch(documentUnloaded({documentId})));
      return true;
    });
    if (!isDeleted) {
      return false;
    }
    for (const id of documentIds) {
      await fileSystem.remove(`${getDocumentsDirectory(userId)}/${id}`);
    }
    return true;
  };

export const deleteDocument = (documentId, options) =>
  deleteDocuments([documentId], options);

export const hasProjectWork = document =>
  isProjectDocument(document) &&
  (Boolean(document.remote.checkout) || document.pendingCount > 0);

function assertHasNoProjectWork(document) {
  if (hasProjectWork(document)) {
    throw new AppError(
      'hasUnsentWork',
      `Document ${document.id} is checked out or has pending records`,
    );
  }
}

export const deleteDirectory =
  directoryId =>
  async (dispatch, getState, {recordStorage}) => {
    const {directories, documents} = selectDirectoryContents(
      getState(),
      directoryId,
    );
    documents.forEach(assertHasNoProjectWork);
    await dispatch(deleteDocuments(documents.map(({id}) => id)));
    await recordStorage.remove(
      directories.map(({id}) => ({collection: 'directories', id})),
    );
    dispatch(directoriesRemoved(directories.map(({id}) => id)));
  };
