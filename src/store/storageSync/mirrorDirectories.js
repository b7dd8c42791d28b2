import {
  selectChildDirectories,
  selectDirectoryContents,
} from 'store/documents/directoryTree';
import {createDirectory, deleteDirectory} from 'store/documents/organize';
import {selectDirectory} from 'store/documents/selectors';
import {saveDirectory} from 'store/documents/thunks';
import {selectLinkedDirectories} from './links';
import {createUniqueName} from './names';

const saveMirror =
  ({connection, entry, existing, parentId}) =>
  (dispatch, getState) => {
    const takenNames = selectChildDirectories(getState(), parentId)
      .filter(sibling => sibling.id !== existing?.id)
      .map(sibling => sibling.name);
    const name = createUniqueName(entry.name.normalize('NFC'), takenNames);
    const remote = {
      kind: 'storage',
      connectionId: connection.id,
      provider: connection.provider,
      entryId: entry.id,
      name: entry.name,
    };
    return dispatch(
      existing
        ? saveDirectory({...existing, name, remote})
        : createDirectory({parentId, name, remote}),
    );
  };

/** Creates or renames the local directory of each remote one. Resolves local ids by entry id. */
export const mirrorDirectories =
  (connection, entries) => async (dispatch, getState) => {
    const directoriesByEntryId = new Map(
      selectLinkedDirectories(getState(), connection.id).map(directory => [
        directory.remote.entryId,
        directory,
      ]),
    );
    const localIds = new Map();
    for (const entry of entries) {
      const existing = directoriesByEntryId.get(entry.id);
      const parentId = existing
        ? existing.parentId
        : (localIds.get(entry.parentId) ?? null);
      const directory =
        existing?.remote.name === entry.name
          ? existing
          : await dispatch(saveMirror({connection, entry, existing, parentId}));
      localIds.set(entry.id, directory.id);
    }
    return localIds;
  };

/** Removes the local directories of deleted remote ones. One that still holds documents becomes local. */
export const pruneDirectories =
  (connectionId, localIds) => async (dispatch, getState) => {
    for (const directory of selectLinkedDirectories(getState(), connectionId)) {
      const isRemaining = selectDirectory(getState(), directory.id);
      if (isRemaining && !localIds.has(directory.remote.entryId)) {
        const {documents} = selectDirectoryContents(getState(), directory.id);
        await dispatch(
          documents.length > 0
            ? saveDirectory({...directory, remote: null})
            : deleteDirectory(directory.id),
        );
      }
    }
  };
