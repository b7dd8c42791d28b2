import {createSlice} from '@reduxjs/toolkit';

/** Carries the outcome of background work to the toast host. A notice is `{tone, text}`. */
const noticesSlice = createSlice({
  name: 'notices',
  initialState: {latest: null},
  reducers: {
    noticePosted(state, {payload: notice}) {
      state.latest = notice;
    },
  },
});

export const {noticePosted} = noticesSlice.actions;
export const selectLatestNotice = state => state.notices.latest;
export default noticesSlice.reducer;
