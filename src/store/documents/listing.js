import {createSelector} from '@reduxjs/toolkit';
import {
  createTextMatcher,
  foldText,
  getNaturalSortKey,
  sortByKey,
} from 'localization/collation';
import {isCheckedOut, needsAttention} from 'store/projectSync/status';
import {hasSyncProblem} from 'store/storageSync/status';
import {selectSortedDirectories} from './directoryTree';
import {selectDirectoriesById, selectDocuments} from './selectors';

const RECENT_DURATION_MS = 7 * 24 * 60 * 60 * 1000;

const getLastUseTime = document => document.openedAt ?? document.createdAt;

/** Each filter selects from all directories. Its label is `documentsText.filters[id]`. */
export const DOCUMENT_FILTERS = {
  recent: {
    matches: document =>
      Date.now() - getLastUseTime(document) < RECENT_DURATION_MS,
  },
  markedUp: {matches: document => document.markupCount > 0},
  checkedOut: {matches: isCheckedOut},
  needsAttention: {
    matches: document => needsAttention(document) || hasSyncProblem(document),
    hasCount: true,
  },
};

export const DOCUMENT_SORTS = {
  openedAt: {getKey: getLastUseTime, isDescending: true},
  updatedAt: {getKey: document => document.updatedAt, isDescending: true},
  name: {
    getKey: document => getNaturalSortKey(document.name),
    isDescending: false,
  },
  sizeBytes: {getKey: document => document.sizeBytes, isDescending: true},
};

/** The match count of each filter that sets `hasCount`, by filter id. */
export const selectFilterCounts = createSelector(selectDocuments, documents =>
  Object.fromEntries(
    Object.entries(DOCUMENT_FILTERS)
      .filter(([, filter]) => filter.hasCount)
      .map(([id, filter]) => [id, documents.filter(filter.matches).length]),
  ),
);

/**
 * Returns `{directories, documents}`: the children of `directoryId`, or, with a `query`
 * or a `filterId` other than 'all', the matches in every directory.
 */
export function listEntries(
  {directories, directoriesById, documents},
  {directoryId, query, filterId, sortId},
) {
  const filter = DOCUMENT_FILTERS[filterId];
  const isBrowsing = !filter && query.trim() === '';
  const matchesQuery = createTextMatcher(query);
  // An import can finish after its directory was deleted. Such a document is listed at the top level.
  const isListed = (name, parentId) =>
    isBrowsing
      ? (directoriesById[parentId]?.id ?? null) === directoryId
      : matchesQuery(foldText(name));
  const {getKey, isDescending} = DOCUMENT_SORTS[sortId];

  return {
    directories: filter
      ? []
      : directories.filter(directory =>
          isListed(directory.name, directory.parentId),
        ),
    documents: sortByKey(
      documents.filter(
        document =>
          isListed(document.name, document.directoryId) &&
          (!filter || filter.matches(document)),
      ),
      getKey,
      isDescending,
    ),
  };
}

export const selectLibrary = createSelector(
  [selectSortedDirectories, selectDirectoriesById, selectDocuments],
  (directories, directoriesById, documents) => ({
    directories,
    directoriesById,
    documents,
  }),
);
