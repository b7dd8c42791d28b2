import {createSlice} from '@reduxjs/toolkit';

/**
 * A connection is the server's `{id, provider, label}` with this device's `selections` (remote
 * entries to sync), `excludedIds` (entries within them to leave out), and the last sync's
 * `lastSyncAt`, `errorCode` and per-file `failures`. `configuredProviders` is null until known.
 */
const connectionsSlice = createSlice({
  name: 'connections',
  initialState: {byId: {}, progressById: {}, configuredProviders: null},
  reducers: {
    connectionsSaved(state, {payload: connections}) {
      for (const connection of connections) {
        state.byId[connection.id] = connection;
      }
    },
    connectionRemoved(state, {payload: connectionId}) {
      delete state.byId[connectionId];
    },
    providersReceived(state, {payload: providers}) {
      state.configuredProviders = providers;
    },
    /** Not stored, because the failure may be that storage is full. */
    syncFailed(state, {payload: {connectionId, errorCode}}) {
      if (state.byId[connectionId]) {
        state.byId[connectionId].errorCode = errorCode;
      }
    },
    syncProgressed(state, {payload: {connectionId, progress}}) {
      state.progressById[connectionId] = progress;
    },
  },
});

export const {
  connectionRemoved,
  connectionsSaved,
  providersReceived,
  syncFailed,
  syncProgressed,
} = connectionsSlice.actions;
export default connectionsSlice.reducer;
