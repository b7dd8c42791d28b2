import {foldName} from 'localization/collation';
import {createId} from 'services/createId';
import {selectDirectoryContents} from 'store/documents/directoryTree';
import {deleteDirectory} from 'store/documents/organize';
import {selectDirectories, selectDirectory} from 'store/documents/selectors';
import {saveDirectories, saveDirectory} from 'store/documents/thunks';
import {selectLinkedDirectories} from './links';
import {createUniqueName} from './names';

/** Returns `assignName(directory, name)`, which returns a name that no sibling has and reserves it. */
function createNameAssigner(directories) {
  const namesByParentId = new Map();
  function getSiblingNames({parentId}) {
    if (!namesByParentId.has(parentId)) {
      namesByParentId.set(parentId, new Set());
    }
    return namesByParentId.get(parentId);
  }
  directories.forEach(directory =>
    getSiblingNames(directory).add(foldName(directory.name)),
  );

  return (directory, name) => {
    const foldedNames = getSiblingNames(directory);
    foldedNames.delete(foldName(directory.name));
    const uniqueName = createUniqueName(name.normalize('NFC'), foldedNames);
    foldedNames.add(foldName(uniqueName));
    return uniqueName;
  };
}

const createDirectoryLink = (connection, entry) => ({
  kind: 'storage',
  connectionId: connection.id,
  provider: connection.provider,
  entryId: entry.id,
  name: entry.name,
});

/** Creates or renames the local directory of each remote one, in one write. Resolves local ids by entry id. */
export const mirrorDirectories =
  (connection, entries) => async (dispatch, getState) => {
    const directoriesByEntryId = new Map(
      selectLinkedDirectories(getState(), connection.id).map(directory => [
        directory.remote.entryId,
        directory,
      ]),
    );
    const assignName = createNameAssigner(selectDirectories(getState()));
    const localIds = new Map();
    const changedDirectories = [];
    for (const entry of entries) {
      const directory = directoriesByEntryId.get(entry.id) ?? {
        id: createId(),
        parentId: localIds.get(entry.parentId) ?? null,
        name: '',
        createdAt: Date.now(),
        remote: null,
      };
      localIds.set(entry.id, directory.id);
      if (directory.remote?.name !== entry.name) {
        changedDirectories.push({
          ...directory,
          name: assignName(directory, entry.name),
          remote: createDirectoryLink(connection, entry),
        });
      }
    }
    if (changedDirectories.length > 0) {
      await dispatch(saveDirectories(changedDirectories));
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
