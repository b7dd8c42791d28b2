import {createSlice} from '@reduxjs/toolkit';

/** `status` is 'starting', 'signedOut', 'signedIn' or 'failed'. */
const accountSlice = createSlice({
  name: 'account',
  initialState: {status: 'starting', user: null, launchErrorCode: null},
  reducers: {
    accountOpened: (state, {payload: user}) => ({
      status: 'signedIn',
      user,
      launchErrorCode: null,
    }),
    accountClosed: () => ({
      status: 'signedOut',
      user: null,
      launchErrorCode: null,
    }),
    launchFailed: (state, {payload: launchErrorCode}) => ({
      status: 'failed',
      user: null,
      launchErrorCode,
    }),
    userChanged(state, {payload: user}) {
      state.user = user;
    },
  },
});

export const {accountOpened, accountClosed, launchFailed, userChanged} =
  accountSlice.actions;
export default accountSlice.reducer;
