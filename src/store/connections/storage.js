import {AppError} from 'services/errors';
import {selectConnection} from './selectors';
import {connectionRemoved, connectionsSaved} from './slice';

const COLLECTION = 'connections';

export const loadConnections =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    dispatch(connectionsSaved(await recordStorage.load(COLLECTION)));
  };

/** Stores `createRecord(currentRecord)`. Writes run one at a time, so that none uses stale fields. */
const writeConnection =
  (connectionId, createRecord) =>
  (dispatch, getState, {recordStorage, documentWriteQueue}) =>
    documentWriteQueue.runTask(async () => {
      const record = createRecord(selectConnection(getState(), connectionId));
      await recordStorage.save([{collection: COLLECTION, record}]);
      dispatch(connectionsSaved([record]));
      return record;
    });

/** Stores a connection from the server, and keeps this device's selections if it has any. */
export const storeServerConnection = ({status, ...fields}) =>
  writeConnection(fields.id, current => ({
    createdAt: Date.now(),
    selections: [],
    excludedIds: [],
    lastSyncAt: null,
    failures: [],
    ...current,
    ...fields,
    errorCode: status === 'expired' ? 'authExpired' : null,
  }));

/** `patch` is an object, or a function of the current connection. */
export const updateConnection = (connectionId, patch) =>
  writeConnection(connectionId, current => {
    if (!current) {
      throw new AppError('cancelled', `Connection ${connectionId} is removed`);
    }
    return {
      ...current,
      ...(typeof patch === 'function' ? patch(current) : patch),
    };
  });

export const deleteStoredConnection =
  connectionId =>
  (dispatch, getState, {recordStorage, documentWriteQueue}) =>
    documentWriteQueue.runTask(async () => {
      await recordStorage.remove([{collection: COLLECTION, id: connectionId}]);
      dispatch(connectionRemoved(connectionId));
    });
