// `markupsByPage` is a Map from page id to that page's markups, back to front, without deleted ones.
import {groupBy} from 'services/collections';

// Each splice moves the rest of the array, so a larger edit sorts the page once instead.
const MAX_SPLICE_COUNT = 32;

const compareZOrder = (a, b) => a.zIndex - b.zIndex || (a.id < b.id ? -1 : 1);

function findInsertionIndex(sortedMarkups, markup) {
  let low = 0;
  let high = sortedMarkups.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareZOrder(sortedMarkups[middle], markup) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function replaceMarkups(sortedMarkups, removedMarkups, addedMarkups) {
  if (removedMarkups.length + addedMarkups.length > MAX_SPLICE_COUNT) {
    const removedSet = new Set(removedMarkups);
    return sortedMarkups
      .filter(markup => !removedSet.has(markup))
      .concat(addedMarkups)
      .sort(compareZOrder);
  }
  const markups = sortedMarkups.slice();
  for (const markup of removedMarkups) {
    markups.splice(markups.indexOf(markup), 1);
  }
  for (const markup of addedMarkups) {
    markups.splice(findInsertionIndex(markups, markup), 0, markup);
  }
  return markups;
}

function groupByPage(markupsById, ids) {
  const markups = ids
    .map(id => markupsById.get(id))
    .filter(markup => markup && !markup.deleted);
  return groupBy(markups, 'pageId');
}

/** Returns `content.markupsByPage` after `writtenMarkups` have turned `content.markups` into `nextMarkups`. */
export function updateMarkupsByPage(content, nextMarkups, writtenMarkups) {
  const ids = [...new Set(writtenMarkups.map(markup => markup.id))];
  const removedByPage = groupByPage(content.markups, ids);
  const addedByPage = groupByPage(nextMarkups, ids);
  const pageIds = new Set([...removedByPage.keys(), ...addedByPage.keys()]);
  const markupsByPage = new Map(content.markupsByPage);
  for (const pageId of pageIds) {
    markupsByPage.set(
      pageId,
      replaceMarkups(
        markupsByPage.get(pageId) ?? [],
        removedByPage.get(pageId) ?? [],
        addedByPage.get(pageId) ?? [],
      ),
    );
  }
  return markupsByPage;
}
