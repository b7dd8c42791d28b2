import {createSelector} from '@reduxjs/toolkit';
import {getNaturalSortKey, sortByKey} from 'localization/collation';
import {
  selectDirectories,
  selectDirectoriesById,
  selectDocuments,
} from './selectors';

/** Returns the directories from the top level down to `directoryId`; empty for null or an unknown id. */
export function getDirectoryPath(directoriesById, directoryId) {
  const directory = directoriesById[directoryId];
  return directory
    ? [...getDirectoryPath(directoriesById, directory.parentId), directory]
    : [];
}

export const selectSortedDirectories = createSelector(
  selectDirectories,
  directories =>
    sortByKey(directories, directory => getNaturalSortKey(directory.name)),
);

export const selectChildDirectories = createSelector(
  [selectSortedDirectories, (state, parentId) => parentId],
  (directories, parentId) =>
    directories.filter(directory => directory.parentId === parentId),
);

/** The directory itself and everything below it, as `{directories, documents}`. */
export const selectDirectoryContents = createSelector(
  [selectDirectoriesById, selectDocuments, (state, directoryId) => directoryId],
  (directoriesById, documents, directoryId) => {
    const isInside = id =>
      getDirectoryPath(directoriesById, id).some(
        ancestor => ancestor.id === directoryId,
      );
    return {
      directories: Object.values(directoriesById).filter(({id}) =>
        isInside(id),
      ),
      documents: documents.filter(document => isInside(document.directoryId)),
    };
  },
);

/** The number of documents in each directory and its descendants, by directory id. */
export const selectDocumentCounts = createSelector(
  [selectDirectoriesById, selectDocuments],
  (directoriesById, documents) => {
    const counts = {};
    for (const document of documents) {
      for (const {id} of getDirectoryPath(
        directoriesById,
        document.directoryId,
      )) {
        counts[id] = (counts[id] ?? 0) + 1;
      }
    }
    return counts;
  },
);
