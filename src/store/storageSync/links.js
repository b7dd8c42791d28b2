// A link is the `remote` field of a document or directory. docs/storage-sync.md lists its fields.
import {foldName} from 'localization/collation';
import {selectConnection} from 'store/connections/selectors';
import {getDirectoryPath} from 'store/documents/directoryTree';
import {
  selectDirectories,
  selectDirectoriesById,
  selectDirectory,
} from 'store/documents/selectors';
import {saveDirectory, updateDocument} from 'store/documents/thunks';
import {getDocumentName} from 'store/imports/thunks';
import {createUniqueName, getFileName} from './names';
import {selectLinkedDocuments, selectNewLocalDocuments} from './status';

/** Without `fields`, the link is to a file that does not exist yet. */
export const createDocumentLink = ({connectionId, provider}, fields) => ({
  kind: 'storage',
  connectionId,
  provider,
  entryId: null,
  revision: null,
  syncedVersion: null,
  conflictRevision: null,
  errorCode: null,
  isOutdated: false,
  uploadAttempts: [],
  versions: [],
  ...fields,
});

/** `patch` is an object or a function of the current link. Does nothing to a document that has been unlinked meanwhile. */
export const updateLink = (documentId, patch) =>
  updateDocument(documentId, ({remote}) => ({
    remote: remote && {
      ...remote,
      ...(typeof patch === 'function' ? patch(remote) : patch),
    },
  }));

/** `isLocalOnly` keeps the next sync from uploading the document as a new file. */
export const unlinkDocument = documentId =>
  updateDocument(documentId, {remote: null, isLocalOnly: true});

/** Links a document to a new remote file, named after `name`, in the remote directory `parentId`. */
export const linkToNewFile =
  (documentId, {connectionId, provider, parentId}, name) =>
  (dispatch, getState) => {
    const takenNames = selectLinkedDocuments(getState(), connectionId)
      .filter(
        ({id, remote}) => id !== documentId && remote.parentId === parentId,
      )
      .map(({remote}) => foldName(getDocumentName(remote.name)));
    const stem = createUniqueName(
      getDocumentName(getFileName(name)),
      new Set(takenNames),
    );
    const remote = createDocumentLink(
      {connectionId, provider},
      {parentId, name: `${stem}.pdf`},
    );
    return dispatch(updateDocument(documentId, {name: stem, remote}));
  };

export const linkNewDocuments = connectionId => async (dispatch, getState) => {
  for (const {id, name, directoryId} of selectNewLocalDocuments(getState())) {
    const {remote} = selectDirectory(getState(), directoryId);
    if (remote.connectionId === connectionId) {
      await dispatch(
        linkToNewFile(id, {...remote, parentId: remote.entryId}, name),
      );
    }
  }
};

export const selectLinkedDirectories = (state, connectionId) =>
  selectDirectories(state).filter(
    ({remote}) => remote?.connectionId === connectionId,
  );

/**
 * Turns the remote entries `entryIds`, with their contents, into local ones, except for contents
 * that are selected in their own right. Without `entryIds`, does so for the whole connection.
 */
export const unlinkEntries =
  (connectionId, entryIds) => async (dispatch, getState) => {
    const state = getState();
    const {selections} = selectConnection(state, connectionId);
    const isSelected = id => selections.some(selection => selection.id === id);

    function isAffected(entry, parentId) {
      const ancestors = getDirectoryPath(
        selectDirectoriesById(state),
        parentId,
      );
      const nearestId = [entry, ...ancestors.reverse()]
        .map(({remote}) => remote?.entryId)
        .find(id => entryIds?.includes(id) || isSelected(id));
      return !entryIds || entryIds.includes(nearestId);
    }

    for (const document of selectLinkedDocuments(state, connectionId)) {
      if (isAffected(document, document.directoryId)) {
        await dispatch(unlinkDocument(document.id));
      }
    }
    for (const directory of selectLinkedDirectories(state, connectionId)) {
      if (isAffected(directory, directory.parentId)) {
        await dispatch(saveDirectory({...directory, remote: null}));
      }
    }
  };
