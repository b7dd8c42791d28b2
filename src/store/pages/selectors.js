import {createSelector} from '@reduxjs/toolkit';
import {selectForeignAnnotations, selectMarkups} from 'store/records/selectors';

/** A Map from page id to its number of markups, other programs' included. */
const selectMarkupCountByPage = createSelector(
  [selectMarkups, selectForeignAnnotations],
  (markups, annotations) => {
    const counts = new Map();
    for (const {pageId} of markups.concat(annotations)) {
      counts.set(pageId, (counts.get(pageId) ?? 0) + 1);
    }
    return counts;
  },
);

export function countStagedMarkups(state, stagedPages) {
  return stagedPages
    .filter(({origin}) => origin)
    .map(
      ({origin, page}) =>
        selectMarkupCountByPage(state, origin.documentId).get(page.id) ?? 0,
    )
    .reduce((sum, count) => sum + count, 0);
}
