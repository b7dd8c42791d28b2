import {createSlice} from '@reduxjs/toolkit';
import {viewerClosed} from 'store/viewer/slice';

export const SCALE_PANEL = 'measure';

const initialState = {
  // The tool to return to after drawing a calibration line.
  interruptedTool: null,
  // {pageId, lengthPoints} while the user is asked for the line's real length.
  calibrationLine: null,
  // The volume whose depth the user is asked for.
  depthMarkupId: null,
  lastMarkupId: null,
};

const measureSlice = createSlice({
  name: 'measure',
  initialState,
  reducers: {
    calibrationStarted(state, {payload: interruptedTool}) {
      state.interruptedTool = interruptedTool;
    },
    calibrationLineChanged(state, {payload: calibrationLine}) {
      state.calibrationLine = calibrationLine;
    },
    depthRequestChanged(state, {payload: markupId}) {
      state.depthMarkupId = markupId;
    },
    measurementPlaced(state, {payload: markupId}) {
      state.lastMarkupId = markupId;
    },
  },
  extraReducers: builder => builder.addCase(viewerClosed, () => initialState),
});

export const {
  calibrationStarted,
  calibrationLineChanged,
  depthRequestChanged,
  measurementPlaced,
} = measureSlice.actions;
export default measureSlice.reducer;
