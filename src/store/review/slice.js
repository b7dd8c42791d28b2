import {createSlice} from '@reduxjs/toolkit';

/** An unsent reply outlives its field, which unmounts whenever the selection changes. */
const reviewSlice = createSlice({
  name: 'review',
  initialState: {replyDraftsByMarkupId: {}},
  reducers: {
    replyDraftChanged(state, {payload: {markupId, text}}) {
      state.replyDraftsByMarkupId[markupId] = text;
    },
  },
});

export const {replyDraftChanged} = reviewSlice.actions;
export default reviewSlice.reducer;
