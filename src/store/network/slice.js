import {createSlice} from '@reduxjs/toolkit';

const networkSlice = createSlice({
  name: 'network',
  initialState: {isOnline: false, serverTimeOffsetMs: 0},
  reducers: {
    serverTimeReceived(state, {payload: offsetMs}) {
      state.serverTimeOffsetMs = offsetMs;
    },
    connectivityChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
  },
});

export const {connectivityChanged, serverTimeReceived} = networkSlice.actions;
export const selectIsOnline = state => state.network.isOnline;
/** Add it to `Date.now()` to compare with a time that the server set. */
export const selectServerTimeOffset = state => state.network.serverTimeOffsetMs;
export default networkSlice.reducer;
