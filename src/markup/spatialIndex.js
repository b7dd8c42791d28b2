// The index is the bounds of a page's markups in one array. Scanning 10,000 entries
// takes less time than rebuilding a tree after an edit would, and keeps the z order.
import {getMarkupBounds, isMarkupHit} from './markupTypes';

const indexesByMarkups = new WeakMap();

function getIndex(markups, context) {
  const cachedIndex = indexesByMarkups.get(markups);
  if (
    cachedIndex &&
    cachedIndex.calibration === context.calibration &&
    cachedIndex.pageRotation === context.page.rotation
  ) {
    return cachedIndex.boundsList;
  }
  const boundsList = markups.map(markup => getMarkupBounds(markup, context));
  indexesByMarkups.set(markups, {
    boundsList,
    calibration: context.calibration,
    pageRotation: context.page.rotation,
  });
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
