import {createSlice} from '@reduxjs/toolkit';
import {viewerClosed} from 'store/viewer/slice';

/**
 * `sets` is `[{id, name, tools}]`, and `isStored` is false while they are the untouched starter sets.
 * `draft` is null, or `{title, tool, toolSet}` while markups are being saved as a tool.
 */
const toolSetsSlice = createSlice({
  name: 'toolSets',
  initialState: {sets: [], isStored: false, draft: null},
  reducers: {
    toolSetsChanged(state, {payload: {sets, isStored}}) {
      state.sets = sets;
      state.isStored = isStored;
    },
    toolDraftChanged(state, {payload: draft}) {
      state.draft = draft;
    },
  },
  extraReducers: builder =>
    builder.addCase(viewerClosed, state => {
      state.draft = null;
    }),
});

export const {toolSetsChanged, toolDraftChanged} = toolSetsSlice.actions;
export default toolSetsSlice.reducer;
