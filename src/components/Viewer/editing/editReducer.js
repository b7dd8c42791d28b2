import {clampValue} from 'markup/geometry/clampValue';
import {createDraftFields, getToolGesture} from 'markup/tools';
import {reduceDrawing} from './drawing';
import {reduceErasing} from './erasing';
import {reduceSelecting} from './selecting';

const DRAG_CONTINUATIONS = new Set(['dragMove', 'dragEnd', 'dragCancel']);

/** Whatever lies outside the page is cut off in an export. */
function clampToPage(event, {box: [left, bottom, right, top]}) {
  if (!event.point) {
    return event;
  }
  const [x, y] = event.point;
  return {
    ...event,
    point: [clampValue(x, left, right), clampValue(y, bottom, top)],
  };
}

export function isDragging(draft) {
  return draft !== null && (draft.kind !== 'drawing' || draft.isDragging);
}

/** Returns true while a shape has points from earlier touches and is not finished. */
export function hasPlacedPoints(draft) {
  return (
    draft?.kind === 'drawing' &&
    (!draft.isDragging || draft.pointsBeforeDrag.length > 0)
  );
}

/**
 * Returns the next draft and at most one effect. It is pure, and all points are in user space.
 * `isEmpty` is set when a finished drawing has no size.
 *
 * event: {type: 'tap' | 'dragStart' | 'dragMove' | 'dragEnd' | 'dragCancel' | 'finish' | 'removeVertex',
 *   point, isDoubleTap}
 * environment: {tool, isMultiSelect, markups, foreignAnnotations, selection, canEdit(markup),
 *   snapPoint(point, previousPoint), context: {page, calibration, zoom}}
 * effect: {type: 'create', fields, points} | {type: 'replace', replacements: Map<id, markup | null>} |
 *   {type: 'select', ids} | {type: 'editText', markup} | {type: 'zoom' | 'tapPage', point}
 */
export function reduceEdit(draft, event, environment) {
  // The draft is discarded in mid-drag when the tool or the permission goes.
  if (DRAG_CONTINUATIONS.has(event.type) && !isDragging(draft)) {
    return {draft};
  }
  const {tool, context} = environment;
  const pageEvent = clampToPage(event, context.page);
  if (!tool) {
    // Handles can lie outside the page.
    const isContinuation = DRAG_CONTINUATIONS.has(event.type);
    return reduceSelecting(
      draft,
      isContinuation ? pageEvent : event,
      environment,
    );
  }
  return getToolGesture(tool) === 'erase'
    ? reduceErasing(draft, event, environment)
    : reduceDrawing(draft, pageEvent, environment);
}

/** Returns the markups that the draft layer draws in place of, or in addition to, the stored ones. */
export function getDraftMarkups(draft, {tool, context}) {
  if (draft?.kind === 'drawing') {
    const fields = createDraftFields(tool, draft.points, context);
    return fields ? [fields] : [];
  }
  return [...(draft?.replacements?.values() ?? [])].filter(Boolean);
}
