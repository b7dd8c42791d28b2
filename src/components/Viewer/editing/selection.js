import {
  expandBounds,
  getBoundsSize,
  isPointInBounds,
  mergeBounds,
} from 'markup/geometry/bounds';
import {getFrameCorners} from 'markup/geometry/frame';
import {isPointInPolygon} from 'markup/geometry/polyline';
import {getHandles, getMarkupBounds, getTextFrame} from 'markup/markupTypes';
import {findMarkupAt} from 'markup/spatialIndex';
import {getTextBoxFrame} from 'markup/text/textBox';

// Distances are screen points; `context.zoom` converts them to user space.
const HIT_TOLERANCE = 12;
const HANDLE_TOUCH_RADIUS = 22;
const GRAB_MARGIN = 12;

export function getSelectionBounds(selection, context) {
  return mergeBounds(
    selection.map(markup =>
      markup.isForeign ? markup.bounds : getMarkupBounds(markup, context),
    ),
  );
}

export function getSelectionHandles({selection, canEdit, context}) {
  return selection.length === 1 && canEdit(selection[0])
    ? getHandles(selection[0], context)
    : [];
}

/** Returns the user-space regions in which a drag changes the selection. */
export function getGrabBounds(environment) {
  const {selection, canEdit, context} = environment;
  const movable = selection.filter(canEdit);
  if (movable.length === 0) {
    return [];
  }
  return [
    expandBounds(
      getSelectionBounds(movable, context),
      GRAB_MARGIN / context.zoom,
    ),
    ...getSelectionHandles(environment).map(({x, y}) =>
      expandBounds([x, y, x, y], HANDLE_TOUCH_RADIUS / context.zoom),
    ),
  ];
}

export function findHandleAt([x, y], environment) {
  const {selection, context} = environment;
  const getDistance = handle => Math.hypot(handle.x - x, handle.y - y);
  const [nearest] = [...getSelectionHandles(environment)].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  if (!nearest) {
    return null;
  }
  // On a small markup the handles' touch targets cover its body, which must stay draggable.
  const [minX, minY, maxX, maxY] = getSelectionBounds(selection, context);
  const diagonal = Math.hypot(maxX - minX, maxY - minY);
  const isOnBody = isPointInBounds([minX, minY, maxX, maxY], x, y);
  const radius = Math.min(
    HANDLE_TOUCH_RADIUS / context.zoom,
    isOnBody ? diagonal / 4 : Infinity,
  );
  return getDistance(nearest) <= radius ? nearest : null;
}

/** Dragging the note of a callout or a cloud moves the note alone, as its handle does. */
export function findNoteHandleAt([x, y], environment) {
  const handle = getSelectionHandles(environment).find(
    ({kind}) => kind === 'move',
  );
  const textFrame = handle && getTextFrame(environment.selection[0]);
  const isOnNote =
    textFrame &&
    isPointInPolygon(getFrameCorners(getTextBoxFrame(textFrame)), x, y);
  return isOnNote ? handle : null;
}

function calculateArea({bounds}) {
  const {width, height} = getBoundsSize(bounds);
  return width * height;
}

/** Other software's annotations have only bounds, so the smallest one under the point wins. */
export function findTargetAt(point, {markups, foreignAnnotations, context}) {
  const tolerance = HIT_TOLERANCE / context.zoom;
  const findForeignAnnotation = () =>
    foreignAnnotations
      .filter(({bounds}) =>
        isPointInBounds(expandBounds(bounds, tolerance / 2), ...point),
      )
      .sort((first, second) => calculateArea(first) - calculateArea(second))[0];
  return (
    findMarkupAt(markups, point, tolerance, context) ??
    findForeignAnnotation() ??
    null
  );
}
