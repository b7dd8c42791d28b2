import {createTextMatcher, foldText, sortByKey} from 'localization/collation';
import {markupText} from 'localization/markup';
import {listText} from 'localization/markupsList';
import {reviewText} from 'localization/review';
import {BUILT_IN_COLUMNS} from './columns';
import {memoizeByRow} from './memoizeByRow';

const getColumn = id => BUILT_IN_COLUMNS.find(column => column.id === id);

/** The columns that rows can be filtered by. `getValue(row)` is what the preferences store, and `getLabel(value)` names one that no row has. */
export const FACETS = [
  {
    ...getColumn('status'),
    getValue: row => row.status.value,
    getLabel: status => reviewText.statusNames[status],
  },
  {
    ...getColumn('author'),
    getValue: row => row.authorName,
    getLabel: name => name,
  },
  {
    ...getColumn('type'),
    getValue: row => row.markup.type,
    getLabel: type => markupText.typeNames[type],
  },
  {
    ...getColumn('page'),
    getValue: row => row.page.id,
    getLabel: () => listText.pageWithoutMarkups,
  },
];

const getSearchText = memoizeByRow(row => {
  const ownText = `${row.title} ${row.markup.comment} ${row.authorName} ${row.page.label} ${row.measurementText}`;
  const otherTexts = Object.values(row.customValues).concat(
    row.replies.map(reply => reply.text),
  );
  return foldText(`${ownText} ${otherTexts.join(' ')}`);
});

/** `facetValues` maps a facet's id to the values that pass; a facet without values passes every row. */
export function filterRows(rows, {facetValues, pageId, query}) {
  let matchingRows = pageId ? rows.filter(row => row.page.id === pageId) : rows;
  for (const {id, getValue} of FACETS) {
    if (facetValues[id]?.length > 0) {
      const values = new Set(facetValues[id]);
      matchingRows = matchingRows.filter(row => values.has(getValue(row)));
    }
  }
  if (query.trim() === '') {
    return matchingRows;
  }
  const matchesQuery = createTextMatcher(query);
  return matchingRows.filter(row => matchesQuery(getSearchText(row)));
}

/** Returns `[{value, label, count, sortKey}]` for each value of `facet` among `rows`, and for `checkedValues`, so that each can be unchecked. */
export function listFacetOptions(rows, facet, checkedValues = []) {
  const optionsByValue = new Map();
  for (const row of rows) {
    const value = facet.getValue(row);
    if (!optionsByValue.has(value)) {
      optionsByValue.set(value, {
        value,
        label: facet.getText(row),
        count: 0,
        sortKey: facet.getSortKey(row),
      });
    }
    optionsByValue.get(value).count += 1;
  }
  for (const value of checkedValues) {
    if (!optionsByValue.has(value)) {
      optionsByValue.set(value, {
        value,
        label: facet.getLabel(value),
        count: 0,
        sortKey: null,
      });
    }
  }
  return sortByKey(
    Array.from(optionsByValue.values()),
    option => option.sortKey,
  );
}
