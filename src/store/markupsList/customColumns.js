import {CUSTOM_FIELD_PREFIX} from 'markup/review';
import {createSelector} from '@reduxjs/toolkit';
import {getNaturalSortKey, sortByKey} from 'localization/collation';
import {createMapById} from 'services/collections';
import {selectLatestChanges, selectStructure} from 'store/records/selectors';

export const getCustomField = columnId => CUSTOM_FIELD_PREFIX + columnId;

/**
 * The document's custom columns, as `[{id, name, kind, choices}]` by name. A `column` change
 * overrides the PDF's definition. Deletion sets `isDeleted`, because undoing a first change writes null.
 */
export const selectCustomColumns = createSelector(
  [
    (state, documentId) => selectStructure(state, documentId)?.customColumns,
    selectLatestChanges,
  ],
  (fileColumns = [], latestChanges) => {
    const columnsById = createMapById(fileColumns);
    latestChanges.forEach(({targetId, field, value}) => {
      if (field === 'column' && value) {
        columnsById.set(targetId, {...value, id: targetId});
      }
    });
    return sortByKey(
      Array.from(columnsById.values()).filter(column => !column.isDeleted),
      column => getNaturalSortKey(column.name),
    );
  },
  {
    memoizeOptions: {
      resultEqualityCheck: (a, b) => JSON.stringify(a) === JSON.stringify(b),
    },
  },
);
