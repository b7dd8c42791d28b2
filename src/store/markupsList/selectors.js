import {createSelector} from '@reduxjs/toolkit';
import {sortByKey} from 'localization/collation';
import {listText} from 'localization/markupsList';
import {calculateTotals} from 'markup/measurement/measure';
import {selectDocument} from 'store/documents/selectors';
import {BUILT_IN_COLUMNS, createCustomColumn} from './columns';
import {selectCustomColumns} from './customColumns';
import {filterRows} from './filters';
import {selectRows} from './rows';

export const NO_FILTERS = {facetValues: {}, isCurrentPageOnly: false};

const DEFAULT_PREFERENCES = {
  columnOrder: [],
  columnVisibility: {},
  sort: {columnId: 'page', isDescending: false},
  ...NO_FILTERS,
  isSheetFiltered: false,
  heightFraction: null,
};

export const selectListPreferences = (state, documentId) =>
  state.markupsList.preferencesByDocumentId[documentId] ??
  selectDocument(state, documentId)?.listPreferences ??
  DEFAULT_PREFERENCES;

const createPreferenceSelector = name => (state, documentId) =>
  selectListPreferences(state, documentId)[name];

const selectAllColumns = createSelector(selectCustomColumns, definitions => [
  ...BUILT_IN_COLUMNS,
  ...definitions.map(createCustomColumn),
]);

/** Every column in the user's order, each with `isVisible`. A column that the order does not name comes last. */
export const selectColumns = createSelector(
  [
    selectAllColumns,
    createPreferenceSelector('columnOrder'),
    createPreferenceSelector('columnVisibility'),
  ],
  (columns, order, visibility) =>
    sortByKey(columns, ({id}) =>
      order.includes(id) ? order.indexOf(id) : null,
    ).map(column => ({
      ...column,
      isVisible: visibility[column.id] ?? !column.isOptional,
    })),
);

export const selectVisibleColumns = createSelector(selectColumns, columns => {
  const visibleColumns = columns.filter(column => column.isVisible);
  // The only visible column can be a custom one that has since been deleted.
  return visibleColumns.length > 0
    ? visibleColumns
    : columns.filter(column => column.id === 'subject');
});

// Storage returns records in no fixed order, so ties are broken by creation time.
const selectChronologicalRows = createSelector(selectRows, rows =>
  sortByKey(
    rows,
    row => (row.markup.createdAt ?? 0) + (row.markup.zIndex ?? 0) / 1000,
  ),
);

const selectSortedRows = createSelector(
  [selectChronologicalRows, selectAllColumns, createPreferenceSelector('sort')],
  (rows, columns, {columnId, isDescending}) => {
    const column = columns.find(({id}) => id === columnId);
    return column ? sortByKey(rows, column.getSortKey, isDescending) : rows;
  },
);

const selectFilterPageId = (state, documentId) =>
  selectListPreferences(state, documentId).isCurrentPageOnly
    ? state.viewer.pageId
    : null;

/** The rows that pass the stored filters and contain the words of `query`, sorted. */
export const selectVisibleRows = createSelector(
  [
    selectSortedRows,
    createPreferenceSelector('facetValues'),
    selectFilterPageId,
    (state, documentId, query = '') => query,
  ],
  (rows, facetValues, pageId, query) =>
    filterRows(rows, {facetValues, pageId, query}),
);

export function hasStoredFilters({facetValues, isCurrentPageOnly}) {
  return (
    isCurrentPageOnly ||
    Object.values(facetValues).some(values => values.length > 0)
  );
}

/** Returns the sums of the rows' measurements, one text for each unit, and says what they leave out. */
export function getTotalTexts(rows) {
  const measuredRows = rows.filter(row => row.measurementText !== '');
  const calibrations = new Map(
    measuredRows.map(row => [row.page.id, row.calibration]),
  );
  const totalTexts = calculateTotals(
    measuredRows.map(row => row.markup),
    pageId => calibrations.get(pageId),
  ).map(total => total.text);
  const foreignCount = measuredRows.filter(row => row.markup.isForeign).length;
  return totalTexts.length > 0 && foreignCount > 0
    ? [...totalTexts, listText.foreignNotTotalled(foreignCount)]
    : totalTexts;
}
