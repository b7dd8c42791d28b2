import {AppError} from 'services/errors';
import {splitIntoBatches} from 'services/splitIntoBatches';
import {listRemoteEntries} from 'store/connections/runStorageCommand';
import {affectsAllFiles} from './failures';

const PARALLEL_LISTING_COUNT = 4;
// A symbolic link can make a WebDAV tree endless.
const MAX_DEPTH = 30;
const MAX_DIRECTORY_COUNT = 5000;

/** Lists each directory once. A directory that cannot be listed counts as a failure, and as empty. */
function createLister(dispatch, connectionId, signal) {
  const requestsById = new Map();
  const failures = [];

  function listDirectory({id, name, mayBeDeleted}) {
    if (!requestsById.has(id)) {
      const request = dispatch(listRemoteEntries(connectionId, id, signal));
      requestsById.set(
        id,
        request.catch(error => {
          if (affectsAllFiles(error) || error.code === 'hostUnreachable') {
            throw error;
          }
          if (!(mayBeDeleted && error.code === 'notFound')) {
            failures.push({name, code: error.code});
          }
          return [];
        }),
      );
    }
    return requestsById.get(id);
  }

  return {listDirectory, failures};
}

const withParent = (entries, parentId) =>
  entries.map(entry => ({...entry, parentId}));

const isSameFile = (selection, entry) =>
  selection.id === entry.id ||
  (selection.parentId === entry.parentId && selection.name === entry.name);

/** Gives each selected file its current id and name, and drops those that `files` no longer has. */
export function refreshSelections(selections, files) {
  return selections.flatMap(selection => {
    if (selection.isDirectory) {
      return selection;
    }
    const file = files.find(entry => isSameFile(selection, entry));
    return file
      ? {...selection, id: file.id, parentId: file.parentId, name: file.name}
      : [];
  });
}

/** Resolves the selected directories and everything below them, parents before children. */
async function walkDirectories({selections, excludedIds}, listDirectory) {
  const entriesById = new Map();
  let level = selections.filter(selection => selection.isDirectory);
  let directoryCount = 0;
  for (let depth = 0; level.length > 0; depth += 1) {
    level.forEach(directory => entriesById.set(directory.id, directory));
    directoryCount += level.length;
    if (depth > MAX_DEPTH || directoryCount > MAX_DIRECTORY_COUNT) {
      throw new AppError(
        'treeTooLarge',
        `The tree exceeds depth ${MAX_DEPTH} or ${MAX_DIRECTORY_COUNT} directories`,
      );
    }
    const children = [];
    for (const batch of splitIntoBatches(level, PARALLEL_LISTING_COUNT)) {
      children.push(
        await Promise.all(
          batch.map(async parent =>
            withParent(await listDirectory(parent), parent.id),
          ),
        ),
      );
    }
    const newEntries = children
      .flat(2)
      .filter(({id}) => !excludedIds.includes(id) && !entriesById.has(id));
    newEntries.forEach(entry => entriesById.set(entry.id, entry));
    level = newEntries.filter(entry => entry.isDirectory);
  }
  return entriesById;
}

/**
 * Lists what `connection` syncs, and the directories of its linked `documents`. Resolves
 * `{directories, files, failures}`; `isChosen` marks the files that belong on this device.
 */
export const listRemoteTree =
  (connection, documents, signal) => async dispatch => {
    const {listDirectory, failures} = createLister(
      dispatch,
      connection.id,
      signal,
    );
    const entriesById = await walkDirectories(connection, listDirectory);
    const treeEntries = [...entriesById.values()];
    const files = treeEntries
      .filter(entry => !entry.isDirectory)
      .map(entry => ({...entry, isChosen: true}));

    const singleFiles = connection.selections.filter(
      ({isDirectory}) => !isDirectory,
    );
    const isSelected = entry =>
      singleFiles.some(selection => isSameFile(selection, entry));
    const namesByParentId = new Map(
      [...documents.map(({remote}) => remote), ...singleFiles].map(
        ({parentId, name}) => [parentId, name],
      ),
    );
    const selectedParentIds = new Set(
      singleFiles.map(({parentId}) => parentId),
    );
    for (const [id, name] of namesByParentId) {
      const entries = await listDirectory({
        id,
        name,
        mayBeDeleted: !selectedParentIds.has(id),
      });
      for (const entry of withParent(entries, id)) {
        if (!entry.isDirectory && !entriesById.has(entry.id)) {
          files.push({...entry, isChosen: isSelected(entry)});
        }
      }
    }

    const directories = treeEntries.filter(entry => entry.isDirectory);
    return {directories, files, failures};
  };
