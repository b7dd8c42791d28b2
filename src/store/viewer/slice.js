import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  documentId: null,
  pageId: null,
  tool: null,
  selectedIds: [],
  panel: null,
  isListOpen: false,
  focusRequest: null,
  highlights: [],
  visibleMarkupIds: null,
};

const viewerSlice = createSlice({
  name: 'viewer',
  initialState,
  reducers: {
    viewerOpened: (state, {payload: {documentId, pageId}}) => ({
      ...initialState,
      documentId,
      pageId,
    }),
    viewerClosed: () => initialState,
    toolChosen(state, {payload: tool}) {
      state.tool = tool;
    },
    markupsSelected(state, {payload: markupIds}) {
      state.selectedIds = markupIds;
    },
    panelOpened(state, {payload: panelName}) {
      state.panel = panelName;
    },
    panelClosed(state) {
      state.panel = null;
    },
    listToggled(state) {
      state.isListOpen = !state.isListOpen;
    },
    focusRequested(state, {payload: focusRequest}) {
      state.pageId = focusRequest.pageId;
      state.focusRequest = focusRequest;
    },
    highlightsChanged(state, {payload: highlights}) {
      state.highlights = highlights;
    },
    markupFilterChanged(state, {payload: markupIds}) {
      state.visibleMarkupIds = markupIds;
    },
  },
});

export const {
  viewerOpened,
  viewerClosed,
  toolChosen,
  markupsSelected,
  panelOpened,
  panelClosed,
  listToggled,
  focusRequested,
  highlightsChanged,
  markupFilterChanged,
} = viewerSlice.actions;
export default viewerSlice.reducer;
