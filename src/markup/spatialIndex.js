// The index is the bounds of a page's markups in one array. Scanning 10,000 entries
// takes less time than rebuilding a tree after an edit would, and keeps the z order.
import {getMarkupBounds, isMarkupHit} from './markupTypes';

// The latest index of each page object.
const indexesByPage = new WeakMap();

const EMPTY_INDEX = {markups: [], boundsList: []};

/** Reuses the bounds of the prefix and the suffix that `markups` shares with `previous.markups`. */
function listBounds(markups, previous, context) {
  const {markups: previousMarkups, boundsList} = previous;
  let start = 0;
  let end = markups.length;
  let previousEnd = previousMarkups.length;
  while (start < end && markups[start] === previousMarkups[start]) {
    start++;
  }
  while (
    start < end &&
    start < previousEnd &&
    markups[end - 1] === previousMarkups[previousEnd - 1]
  ) {
    end--;
    previousEnd--;
  }
  const changedBounds = markups
    .slice(start, end)
    .map(markup => getMarkupBounds(markup, context));
  return boundsList
    .slice(0, start)
    .concat(changedBounds, boundsList.slice(previousEnd));
}

function getIndex(markups, context) {
  const {page, calibration} = context;
  const cachedIndex = indexesByPage.get(page) ?? EMPTY_INDEX;
  const previous =
    cachedIndex.calibration === calibration ? cachedIndex : EMPTY_INDEX;
  if (previous.markups === markups) {
    return previous.boundsList;
  }
  const boundsList = listBounds(markups, previous, context);
  indexesByPage.set(page, {markups, boundsList, calibration});
  return boundsList;
}

/** Returns the markups whose bounds intersect `bounds`, in the order of `markups`. */
export function findMarkupsInBounds(markups, bounds, context) {
  const [minX, minY, maxX, maxY] = bounds;
  const boundsList = getIndex(markups, context);
  const matches = [];
  for (let index = 0, count = markups.length; index < count; index++) {
    const entry = boundsList[index];
    if (
      entry[0] <= maxX &&
      entry[2] >= minX &&
      entry[1] <= maxY &&
      entry[3] >= minY
    ) {
      matches.push(markups[index]);
    }
  }
  return matches;
}

/** Returns the topmost markup within `tolerance` of `point`, or null. `markups` is in z order. */
export function findMarkupAt(markups, point, tolerance, context) {
  const [x, y] = point;
  const bounds = [x - tolerance, y - tolerance, x + tolerance, y + tolerance];
  return (
    findMarkupsInBounds(markups, bounds, context)
      .reverse()
      .find(markup => isMarkupHit(markup, point, tolerance, context)) ?? null
  );
}
