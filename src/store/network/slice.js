import {createSlice} from '@reduxjs/toolkit';

const networkSlice = createSlice({
  name: 'network',
  initialState: {isOnline: false},
  reducers: {
    connectivityChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
  },
});

export const {connectivityChanged} = networkSlice.actions;
export const selectIsOnline = state => state.network.isOnline;
export default networkSlice.reducer;
