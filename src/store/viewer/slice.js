import {createSlice} from '@reduxjs/toolkit';

export const DETAILS_PANEL = 'details';

const documentState = {
  documentId: null,
  pageId: null,
  tool: null,
  isMultiSelect: false,
  isPlacingPoints: false,
  selectedIds: [],
  panel: null,
  isListOpen: false,
  focusRequest: null,
  highlights: [],
  visibleMarkupIds: null,
};

// The clipboard and the stylus mode outlast the open document.
const initialState = {...documentState, clipboard: null, isStylusMode: false};

function clearSelection(state) {
  state.selectedIds = [];
  if (state.panel === DETAILS_PANEL) {
    state.panel = null;
  }
}

const viewerSlice = createSlice({
  name: 'viewer',
  initialState,
  reducers: {
    viewerOpened: (state, {payload: {documentId, pageId, viewport}}) => ({
      ...state,
      ...documentState,
      documentId,
      pageId,
      focusRequest: viewport ? {pageId, viewport} : null,
    }),
    viewerClosed: state => ({...state, ...documentState}),
    toolChosen(state, {payload: tool}) {
      if (tool && tool.id !== state.tool?.id) {
        clearSelection(state);
      }
      state.tool = tool;
      state.isMultiSelect = false;
    },
    multiSelectChosen(state) {
      state.tool = null;
      state.isMultiSelect = true;
    },
    placingPointsChanged(state, {payload: isPlacingPoints}) {
      state.isPlacingPoints = isPlacingPoints;
    },
    markupsSelected(state, {payload: markupIds}) {
      if (markupIds.length === 0) {
        clearSelection(state);
      } else {
        state.selectedIds = markupIds;
      }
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
    /**
     * The payload is {pageId} and optionally user-space `bounds` or a `viewport` {x, y, zoom}.
     * With `isFollowed`, the viewport is centred in the part that no panel covers.
     */
    focusRequested(state, {payload: focusRequest}) {
      state.pageId = focusRequest.pageId;
      state.focusRequest = focusRequest;
    },
    focusApplied(state) {
      state.focusRequest = null;
    },
    clipboardChanged(state, {payload: clipboard}) {
      state.clipboard = clipboard;
    },
    stylusModeChanged(state, {payload: isStylusMode}) {
      state.isStylusMode = isStylusMode;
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
  multiSelectChosen,
  placingPointsChanged,
  markupsSelected,
  panelOpened,
  panelClosed,
  listToggled,
  focusRequested,
  focusApplied,
  clipboardChanged,
  stylusModeChanged,
  highlightsChanged,
  markupFilterChanged,
} = viewerSlice.actions;
export default viewerSlice.reducer;
