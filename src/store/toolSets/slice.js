import {createSlice} from '@reduxjs/toolkit';

/** `sets` is `[{id, name, tools}]`. `isStored` is false while they are the untouched starter sets. */
const toolSetsSlice = createSlice({
  name: 'toolSets',
  initialState: {sets: [], isStored: false},
  reducers: {
    toolSetsChanged: (state, {payload: {sets, isStored}}) => ({sets, isStored}),
  },
});

export const {toolSetsChanged} = toolSetsSlice.actions;
export default toolSetsSlice.reducer;
