import {selectDirectoryContents} from 'store/documents/directoryTree';
import {deleteDirectory, deleteDocument} from 'store/documents/organize';
import {unlinkEntries} from 'store/storageSync/links';
import {requestSync, runBetweenSyncs} from 'store/storageSync/scheduling';
import {runStorageCommand} from './runStorageCommand';
import {selectConnection, selectConnections} from './selectors';
import {providersReceived} from './slice';
import {
  deleteStoredConnection,
  storeServerConnection,
  updateConnection,
} from './storage';

/** Learns which providers the server offers, and what the user's other devices have changed. */
export const refreshConnections = () => async (dispatch, getState) => {
  // Taken first, so that a connection added or removed during the request is left alone.
  const knownIds = selectConnections(getState()).map(({id}) => id);
  const {connections, configuredProviders} = await dispatch(
    runStorageCommand('listConnections', {}),
  );
  dispatch(providersReceived(configuredProviders));
  for (const connection of connections) {
    if (!knownIds.includes(connection.id)) {
      await dispatch(storeServerConnection(connection));
    }
  }
  for (const id of knownIds) {
    const isMissing = !connections.some(connection => connection.id === id);
    if (isMissing && selectConnection(getState(), id)) {
      await dispatch(updateConnection(id, {errorCode: 'connectionRemoved'}));
    }
  }
};

const addConnection = (command, args) => async dispatch => {
  const result = await dispatch(runStorageCommand(command, args));
  const connection = await dispatch(storeServerConnection(result.connection));
  dispatch(requestSync(connection.id));
  return connection;
};

/** Resolves the connection, or null when the user closes the browser. The same account renews its connection. */
export const connectOAuthProvider =
  provider =>
  async (dispatch, getState, {authBrowser}) => {
    const {authorizationUrl} = await dispatch(
      runStorageCommand('startConnection', {provider}),
    );
    const redirectUrl = await authBrowser.openAuthorization(authorizationUrl);
    if (!redirectUrl) {
      return null;
    }
    const query = new URLSearchParams(redirectUrl.split(/[?#]/)[1]);
    return dispatch(
      addConnection('completeConnection', {
        state: query.get('state'),
        response: query.get('response'),
      }),
    );
  };

/** `login` is `{url, username, password}`. The server checks it before it saves anything. */
export const connectWebdav = login => addConnection('connectWebdav', login);

/** Deletes the credentials on the server. The documents stay, as local ones. */
export const removeConnection = connectionId => async dispatch => {
  await dispatch(runStorageCommand('removeConnection', {connectionId}));
  await dispatch(
    runBetweenSyncs(connectionId, async () => {
      await dispatch(unlinkEntries(connectionId));
      await dispatch(deleteStoredConnection(connectionId));
    }),
  );
};

/** Stores what to sync. Documents that are no longer chosen stay, as local ones. */
export const saveSelections =
  (connectionId, {selections, excludedIds, deselectedIds}) =>
  dispatch =>
    dispatch(
      runBetweenSyncs(connectionId, async () => {
        await dispatch(
          updateConnection(connectionId, {selections, excludedIds}),
        );
        await dispatch(unlinkEntries(connectionId, deselectedIds));
      }),
    );

/** Deletes a synced document or directory from this device only, and stops syncing it. */
export const deleteSyncedEntry = entry => (dispatch, getState) => {
  const {connectionId, entryId} = entry.remote;
  const isDocument = Boolean(entry.kind);
  const {directories, documents} = selectDirectoryContents(
    getState(),
    entry.id,
  );
  const deletedIds = [entry, ...directories, ...documents].map(
    ({remote}) => remote?.entryId,
  );

  return dispatch(
    runBetweenSyncs(connectionId, async () => {
      await dispatch(
        updateConnection(connectionId, ({selections, excludedIds}) => ({
          selections: selections.filter(({id}) => !deletedIds.includes(id)),
          excludedIds: entryId ? [...excludedIds, entryId] : excludedIds,
        })),
      );
      await dispatch((isDocument ? deleteDocument : deleteDirectory)(entry.id));
    }),
  );
};
