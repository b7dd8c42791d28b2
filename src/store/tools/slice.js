import {createSlice} from '@reduxjs/toolkit';

const MAX_RECENT_TOOLS = 24;

/** The account's tool preferences. `recentToolIds` starts with the latest. */
const toolsSlice = createSlice({
  name: 'tools',
  initialState: {stylesByToolId: {}, isKeptByToolId: {}, recentToolIds: []},
  reducers: {
    toolPreferencesLoaded: (state, {payload: preferences}) => ({
      ...state,
      ...preferences,
    }),
    toolStyleChanged(state, {payload: {toolId, stylePatch}}) {
      state.stylesByToolId[toolId] = {
        ...state.stylesByToolId[toolId],
        ...stylePatch,
      };
    },
    toolKeptChanged(state, {payload: {toolId, isKept}}) {
      state.isKeptByToolId[toolId] = isKept;
    },
    toolUsed(state, {payload: toolId}) {
      const otherIds = state.recentToolIds.filter(id => id !== toolId);
      state.recentToolIds = [toolId, ...otherIds].slice(0, MAX_RECENT_TOOLS);
    },
  },
});

export const {
  toolPreferencesLoaded,
  toolStyleChanged,
  toolKeptChanged,
  toolUsed,
} = toolsSlice.actions;
export default toolsSlice.reducer;
