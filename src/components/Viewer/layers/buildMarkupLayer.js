import {expandBounds, transformBounds} from 'markup/geometry/bounds';
import {invertMatrix} from 'markup/geometry/matrix';
import {getPrimitives} from 'markup/markupTypes';
import {findMarkupsInBounds} from 'markup/spatialIndex';
import {batchPrimitives} from './batchPrimitives';
import {clipBounds, getScreenMatrix, getViewBounds} from './screenSpace';

// The layer extends past the screen so that a short pan shows markups before it settles.
const OVERSCAN = 160;
const PAGE_MARGIN = 80;

/** Returns the screen region that the markup layer covers, or null when the page is out of view. */
export function getMarkupLayerBounds({page, transform, size}) {
  const pageBounds = transformBounds(
    getScreenMatrix({page, transform}),
    page.box,
  );
  return clipBounds(
    expandBounds(pageBounds, PAGE_MARGIN),
    expandBounds(getViewBounds(size), OVERSCAN),
  );
}

/** Returns the primitives to mount for the markups within `screenBounds`. */
export function buildMarkupLayer({
  markups,
  hiddenIds,
  context,
  transform,
  screenBounds,
}) {
  const screenToUser = invertMatrix(
    getScreenMatrix({page: context.page, transform}),
  );
  const region = transformBounds(screenToUser, screenBounds);
  const primitives = [];
  for (const markup of findMarkupsInBounds(markups, region, context)) {
    if (!hiddenIds.has(markup.id)) {
      primitives.push(...getPrimitives(markup, context));
    }
  }
  return batchPrimitives(primitives, transform.scale);
}
