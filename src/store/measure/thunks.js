import {calculatePolylineLength} from 'markup/geometry/polyline';
import {transferCalibration} from 'markup/measurement/calibration';
import {MARKUP_COLORS} from 'markup/style';
import {BUILT_IN_TOOLS, createTool} from 'markup/tools';
import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {selectMarkup, selectPagesById} from 'store/records/selectors';
import {addMarkups, setFieldValues, updateMarkups} from 'store/records/thunks';
import {chooseTool} from 'store/tools/thunks';
import {selectCurrentCalibration} from 'store/viewer/selectors';
import {panelClosed, panelOpened, toolChosen} from 'store/viewer/slice';
import {finishPlacement} from 'store/viewer/thunks';
import {selectIsMeasuring} from './selectors';
import {
  calibrationLineChanged,
  calibrationStarted,
  depthRequestChanged,
  measurementPlaced,
  SCALE_PANEL,
} from './slice';

// User space units. A shorter line is an accidental second tap.
const MIN_CALIBRATION_LENGTH = 2;

/** Draws the line of known length. It creates no markup. */
export const CALIBRATION_TOOL = {
  ...createTool({
    id: 'calibration',
    type: 'line',
    style: {
      color: MARKUP_COLORS.blue,
      width: 2.5,
      startStyle: 'butt',
      endStyle: 'butt',
    },
  }),
  hasOptions: false,
};

/** Returns whether the current page has a scale, and opens the Scale panel when it has none. */
export const requireCalibration = documentId => (dispatch, getState) => {
  const isCalibrated =
    selectCurrentCalibration(getState(), documentId) !== null;
  if (!isCalibrated) {
    dispatch(panelOpened(SCALE_PANEL));
  }
  return isCalibrated;
};

export const chooseMeasureTool = (documentId, tool) => async dispatch => {
  await dispatch(chooseTool(tool));
  dispatch(requireCalibration(documentId));
};

export const startMeasuring = () => async (dispatch, getState) => {
  dispatch(panelClosed());
  if (!selectIsMeasuring(getState())) {
    await dispatch(chooseTool(BUILT_IN_TOOLS.length));
  }
};

/** Gives each of `pageIds` the scale that `calibration` has on `sourcePage`, as one undo step. */
export const calibratePages =
  (documentId, calibration, sourcePage, pageIds) => (dispatch, getState) => {
    const pagesById = selectPagesById(getState(), documentId);
    const changes = pageIds.map(pageId => ({
      targetId: pageId,
      field: 'calibration',
      value: transferCalibration(
        calibration,
        sourcePage,
        pagesById.get(pageId),
      ),
    }));
    return dispatch(setFieldValues(documentId, changes));
  };

export const startLineCalibration = () => (dispatch, getState) => {
  const state = getState();
  dispatch(
    calibrationStarted(selectIsMeasuring(state) ? state.viewer.tool : null),
  );
  dispatch(panelClosed());
  dispatch(toolChosen(CALIBRATION_TOOL));
};

export const completeCalibrationLine = (page, geometry) => dispatch => {
  const lengthPoints = calculatePolylineLength(geometry);
  if (lengthPoints < MIN_CALIBRATION_LENGTH) {
    throw new AppError(
      'lineTooShort',
      `Calibration line is ${lengthPoints} long`,
    );
  }
  dispatch(calibrationLineChanged({pageId: page.id, lengthPoints}));
};

/** Returns to the measure tool that the calibration interrupted, or else to `fallbackTool`. */
export const endLineCalibration = fallbackTool => (dispatch, getState) => {
  dispatch(calibrationLineChanged(null));
  return dispatch(
    chooseTool(getState().measure.interruptedTool ?? fallbackTool),
  );
};

/** A volume is stored before its depth is asked for, so that cancelling loses no outline. */
export const addMeasurement = (documentId, fields, options) => dispatch => {
  const id = createId();
  const saving = dispatch(
    addMarkups(documentId, [{...fields, id}], {coalesceKey: id}),
  );
  dispatch(measurementPlaced(id));
  dispatch(finishPlacement(documentId, id, options));
  if (fields.type === 'volume' && fields.properties.depth === undefined) {
    dispatch(depthRequestChanged(id));
  }
  return saving;
};

/** The first depth joins the undo step that placed the volume. */
export const setDepth =
  (documentId, markupId, depth, depthUnit) => (dispatch, getState) => {
    const {properties} = selectMarkup(getState(), documentId, markupId);
    const patch = {id: markupId, properties: {...properties, depth, depthUnit}};
    const coalesceKey = properties.depth === undefined ? markupId : undefined;
    return dispatch(updateMarkups(documentId, [patch], {coalesceKey}));
  };
