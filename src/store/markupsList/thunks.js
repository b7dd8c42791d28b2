import {getMarkupBounds} from 'markup/markupTypes';
import {createId} from 'services/createId';
import {updateDocument} from 'store/documents/thunks';
import {setFieldValues} from 'store/records/thunks';
import {focusRequested, markupsSelected, toolChosen} from 'store/viewer/slice';
import {getCustomField} from './customColumns';
import {selectColumns, selectListPreferences} from './selectors';
import {listPreferencesChanged} from './slice';

export const updateListPreferences =
  (documentId, patch) => async (dispatch, getState) => {
    const preferences = {
      ...selectListPreferences(getState(), documentId),
      ...patch,
    };
    dispatch(listPreferencesChanged({documentId, preferences}));
    await dispatch(updateDocument(documentId, {listPreferences: preferences}));
  };

/** Sorts ascending by `columnId`, or reverses the order when it is already the sort column. */
export const toggleSort = (documentId, columnId) => (dispatch, getState) => {
  const {sort} = selectListPreferences(getState(), documentId);
  const isDescending = sort.columnId === columnId && !sort.isDescending;
  return dispatch(
    updateListPreferences(documentId, {sort: {columnId, isDescending}}),
  );
};

export const toggleFacetValue =
  (documentId, facetId, value) => (dispatch, getState) => {
    const {facetValues} = selectListPreferences(getState(), documentId);
    const values = facetValues[facetId] ?? [];
    const nextValues = values.includes(value)
      ? values.filter(other => other !== value)
      : [...values, value];
    return dispatch(
      updateListPreferences(documentId, {
        facetValues: {...facetValues, [facetId]: nextValues},
      }),
    );
  };

export const setColumnVisibility =
  (documentId, columnId, isVisible) => (dispatch, getState) => {
    const {columnVisibility} = selectListPreferences(getState(), documentId);
    return dispatch(
      updateListPreferences(documentId, {
        columnVisibility: {...columnVisibility, [columnId]: isVisible},
      }),
    );
  };

export const moveColumn =
  (documentId, columnId, targetIndex) => (dispatch, getState) => {
    const columnOrder = selectColumns(getState(), documentId)
      .map(column => column.id)
      .filter(id => id !== columnId);
    columnOrder.splice(targetIndex, 0, columnId);
    return dispatch(updateListPreferences(documentId, {columnOrder}));
  };

/** Creates the column when `id` is absent, and otherwise replaces its definition. */
export const saveCustomColumn = (
  documentId,
  {id = createId(), ...definition},
) =>
  setFieldValues(documentId, [
    {targetId: id, field: 'column', value: definition},
  ]);

export const deleteCustomColumn = (documentId, column) =>
  saveCustomColumn(documentId, {...column, isDeleted: true});

export const setCustomValue = (documentId, markupId, columnId, value) =>
  setFieldValues(documentId, [
    {targetId: markupId, field: getCustomField(columnId), value},
  ]);

/** Selects the row's markup and brings it into view. */
export const showRowOnSheet =
  ({markup, page, calibration}) =>
  dispatch => {
    const bounds = markup.isForeign
      ? markup.bounds
      : getMarkupBounds(markup, {page, calibration});
    dispatch(toolChosen(null));
    dispatch(focusRequested({pageId: page.id, bounds}));
    dispatch(markupsSelected([markup.id]));
  };
