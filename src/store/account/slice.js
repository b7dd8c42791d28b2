import {createSlice} from '@reduxjs/toolkit';

/** `status` is 'starting', 'signedOut', 'signedIn' or 'failed'. */
const initialState = {
  status: 'starting',
  user: null,
  launchErrorCode: null,
  isSessionExpired: false,
};

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountOpened: (state, {payload: user}) => ({
      ...initialState,
      status: 'signedIn',
      user,
    }),
    accountClosed: () => ({...initialState, status: 'signedOut'}),
    launchFailed: (state, {payload: launchErrorCode}) => ({
      ...initialState,
      status: 'failed',
      launchErrorCode,
    }),
    userChanged(state, {payload: user}) {
      state.user = user;
    },
    sessionChecked(state, {payload: {isExpired}}) {
      state.isSessionExpired = isExpired;
    },
  },
});

export const {
  accountOpened,
  accountClosed,
  launchFailed,
  sessionChecked,
  userChanged,
} = accountSlice.actions;
export default accountSlice.reducer;
