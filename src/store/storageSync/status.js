import {createSelector} from '@reduxjs/toolkit';
import {
  selectConnection,
  selectSyncProgress,
} from 'store/connections/selectors';
import {getDirectoryPath} from 'store/documents/directoryTree';
import {
  selectDirectoriesById,
  selectDocuments,
} from 'store/documents/selectors';

/** Equals no revision of a provider, so the next sync downloads the file. */
export const DISCARDED_REVISION = 'discarded';

/** True for a document or a directory that is linked to a storage connection. */
export const isStorageEntry = entry => entry?.remote?.kind === 'storage';

/** `updatedAt` serves as the local version. It is compared for equality, never for order. */
export const hasLocalChanges = document =>
  document.updatedAt !== document.remote.syncedVersion;

/** Returns 'conflict', 'error', 'pending' or 'synced', or null for a document that is not linked. */
export function getSyncState(document) {
  if (!isStorageEntry(document)) {
    return null;
  }
  const {conflictRevision, errorCode, isOutdated} = document.remote;
  if (conflictRevision) {
    return 'conflict';
  }
  if (errorCode) {
    return 'error';
  }
  return isOutdated || hasLocalChanges(document) ? 'pending' : 'synced';
}

export const hasSyncProblem = document =>
  ['conflict', 'error'].includes(getSyncState(document));

export const selectLinkedDocuments = createSelector(
  [selectDocuments, (state, connectionId) => connectionId],
  (documents, connectionId) =>
    documents.filter(({remote}) => remote?.connectionId === connectionId),
);

/** Returns 'syncing', 'expired' or the worst state of its documents; null when it syncs nothing. */
export function selectConnectionState(state, connectionId) {
  const connection = selectConnection(state, connectionId);
  if (selectSyncProgress(state, connectionId)) {
    return 'syncing';
  }
  if (['authExpired', 'connectionRemoved'].includes(connection?.errorCode)) {
    return 'expired';
  }
  const states = selectLinkedDocuments(state, connectionId).map(getSyncState);
  if (connection?.selections.length > 0) {
    states.push(connection.lastSyncAt ? 'synced' : 'pending');
  }
  if (connection?.errorCode || connection?.failures.length > 0) {
    states.push('error');
  }
  return (
    ['conflict', 'error', 'pending', 'synced'].find(name =>
      states.includes(name),
    ) ?? null
  );
}

/** Returns the provider of the synced directory around a local one, which sync does not create remotely, or null. */
export function selectProviderLackingDirectory(state, directoryId) {
  const path = getDirectoryPath(selectDirectoriesById(state), directoryId);
  const syncedAncestor = path.findLast(isStorageEntry);
  return syncedAncestor && syncedAncestor.id !== directoryId
    ? syncedAncestor.remote.provider
    : null;
}

/** PDFs that the user has put in a synced directory, and that no sync has seen yet. */
export const selectNewLocalDocuments = createSelector(
  [selectDocuments, selectDirectoriesById],
  (documents, directoriesById) =>
    documents.filter(
      ({kind, remote, isLocalOnly, directoryId}) =>
        kind === 'pdf' &&
        !remote &&
        !isLocalOnly &&
        isStorageEntry(directoriesById[directoryId]),
    ),
);
