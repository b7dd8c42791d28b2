import {createSlice} from '@reduxjs/toolkit';

const initialState = {query: '', textByContentId: {}};

const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    queryChanged(state, {payload: query}) {
      state.query = query;
    },
    pageTextLoaded(state, {payload: {contentId, pageText}}) {
      state.textByContentId[contentId] = pageText;
    },
    searchCleared: () => initialState,
  },
});

export const {queryChanged, pageTextLoaded, searchCleared} =
  searchSlice.actions;
export default searchSlice.reducer;
