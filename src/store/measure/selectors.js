import {isMeasurementType} from 'markup/measurement/measure';
import {getPaperSize} from 'markup/measurement/paperSize';
import {
  selectFieldValue,
  selectMarkup,
  selectMarkups,
  selectPages,
} from 'store/records/selectors';
import {
  selectCurrentCalibration,
  selectCurrentPage,
  selectSelection,
} from 'store/viewer/selectors';

export const selectCalibration = (state, documentId, pageId) =>
  selectFieldValue(state, documentId, pageId, 'calibration');

export const selectIsMeasuring = state =>
  isMeasurementType(state.viewer.tool?.template.type);

/** Returns 'ft-in' or a length unit: the page's own, another page's, or the usual one for its paper size. */
export function selectDefaultLengthFormat(state, documentId) {
  const calibration =
    selectCurrentCalibration(state, documentId) ??
    selectPages(state, documentId)
      .map(page => selectCalibration(state, documentId, page.id))
      .find(Boolean);
  if (calibration) {
    return calibration.isFractional ? 'ft-in' : calibration.unit;
  }
  return getPaperSize(selectCurrentPage(state, documentId)).unit === 'in'
    ? 'ft-in'
    : 'm';
}

export const isOwnMeasurement = markup =>
  Boolean(markup) && !markup.isForeign && isMeasurementType(markup.type);

/** The measurement just made with the active tool, or else the selected one. */
export function selectShownMeasurement(state, documentId) {
  if (selectIsMeasuring(state)) {
    const markup = selectMarkup(state, documentId, state.measure.lastMarkupId);
    const isCurrent =
      markup?.type === state.viewer.tool.template.type &&
      markup.pageId === selectCurrentPage(state, documentId).id;
    return isCurrent ? markup : null;
  }
  const selection = selectSelection(state, documentId);
  return selection.length === 1 && isOwnMeasurement(selection[0])
    ? selection[0]
    : null;
}

/** The document's most recently edited volume that has a depth. */
export const selectLatestVolume = (state, documentId) =>
  selectMarkups(state, documentId)
    .filter(markup => markup.properties.depth !== undefined)
    .sort((first, second) => second.modifiedAt - first.modifiedAt)[0];
