import {selectConnection, selectConnections} from 'store/connections/selectors';
import {selectIsOnline} from 'store/network/slice';
import {selectLinkedDocuments} from './status';
import {syncConnection} from './syncConnection';

function selectCanSync(state, connectionId) {
  const connection = selectConnection(state, connectionId);
  return (
    Boolean(connection) &&
    selectIsOnline(state) &&
    connection.selections.length +
      selectLinkedDocuments(state, connectionId).length >
      0
  );
}

/** Syncs after the running sync, if there is one. Never rejects: the outcome is on the connection. */
export const requestSync =
  connectionId =>
  (dispatch, getState, {storageSyncRunner}) =>
    storageSyncRunner.requestRun(connectionId, signal =>
      selectCanSync(getState(), connectionId)
        ? dispatch(syncConnection(connectionId, signal))
        : undefined,
    );

export const requestAllSyncs = () => (dispatch, getState) =>
  Promise.all(
    selectConnections(getState()).map(({id}) => dispatch(requestSync(id))),
  );

export const cancelSync =
  connectionId =>
  (dispatch, getState, {storageSyncRunner}) =>
    storageSyncRunner.abortRuns(connectionId);

/** Stops the connection's sync, runs `task`, which changes what is synced, and then syncs again. */
export const runBetweenSyncs =
  (connectionId, task) =>
  async (dispatch, getState, {storageSyncRunner}) => {
    await storageSyncRunner.interruptRuns(connectionId, task);
    dispatch(requestSync(connectionId));
  };
