// The state machine of the Select tools. See editReducer.js for events, effects and the environment.
import {calculateBounds, isPointInBounds} from 'markup/geometry/bounds';
import {
  getAdjacentVertex,
  getMarkupBounds,
  getTextFrame,
  moveHandle,
  removeVertex,
  translateMarkup,
} from 'markup/markupTypes';
import {findMarkupsInBounds} from 'markup/spatialIndex';
import {createMapById} from 'services/collections';
import {
  findHandleAt,
  findNoteHandleAt,
  findTargetAt,
  getGrabBounds,
} from './selection';

function toggleTarget(target, {selection}) {
  const ids = selection.map(markup => markup.id);
  return ids.includes(target.id)
    ? ids.filter(id => id !== target.id)
    : [...ids, target.id];
}

function resolveTap({point, isDoubleTap}, environment) {
  const {selection, canEdit, isMultiSelect} = environment;
  const handle = findHandleAt(point, environment);
  if (handle?.kind === 'vertex') {
    const reduced = isDoubleTap && removeVertex(selection[0], handle.id);
    return reduced
      ? {type: 'replace', replacements: createMapById([reduced])}
      : null;
  }
  const target = findTargetAt(point, environment);
  if (isMultiSelect) {
    return target && {type: 'select', ids: toggleTarget(target, environment)};
  }
  const isSelected = selection.length === 1 && selection[0].id === target?.id;
  if (isSelected && canEdit(target) && getTextFrame(target)) {
    return {type: 'editText', markup: target};
  }
  if (isDoubleTap) {
    return {type: 'zoom', point};
  }
  // A foreign annotation is hit anywhere in its bounds, which can fill the screen.
  if (target && !(isSelected && target.isForeign)) {
    return {type: 'select', ids: [target.id]};
  }
  return selection.length > 0
    ? {type: 'select', ids: []}
    : {type: 'tapPage', point};
}

function startDrag(start, environment) {
  const handle =
    findHandleAt(start, environment) ?? findNoteHandleAt(start, environment);
  const isOnSelection = getGrabBounds(environment).some(bounds =>
    isPointInBounds(bounds, ...start),
  );
  if (!isOnSelection) {
    return {kind: 'marquee', start, point: start};
  }
  const originals = environment.selection.filter(environment.canEdit);
  const replacements = createMapById(originals);
  return {kind: 'moving', start, point: start, handle, originals, replacements};
}

function continueMove(draft, point, {context, snapPoint}) {
  const {start, handle, originals} = draft;
  const changeX = point[0] - start[0];
  const changeY = point[1] - start[1];
  if (!handle) {
    const moved = originals.map(markup =>
      translateMarkup(markup, changeX, changeY),
    );
    return {...draft, point, replacements: createMapById(moved)};
  }
  // The handle keeps its distance from the finger, so that it does not jump when grabbed off centre.
  const target = snapPoint(
    [handle.x + changeX, handle.y + changeY],
    getAdjacentVertex(originals[0], handle.id),
  );
  const changed = moveHandle(originals[0], handle.id, target, context);
  return {...draft, point: target, replacements: createMapById([changed])};
}

function selectInMarquee({start, point}, environment) {
  const {markups, selection, context, isMultiSelect} = environment;
  const marquee = calculateBounds([...start, ...point]);
  // A marquee drawn inside a large cloud selects what the cloud surrounds, not the cloud.
  const surroundsMarquee = markup => {
    const bounds = getMarkupBounds(markup, context);
    return (
      isPointInBounds(bounds, ...start) && isPointInBounds(bounds, ...point)
    );
  };
  const targets = [
    ...(isMultiSelect ? selection : []),
    ...findMarkupsInBounds(markups, marquee, context).filter(
      markup => !surroundsMarquee(markup),
    ),
  ];
  return {type: 'select', ids: [...new Set(targets.map(({id}) => id))]};
}

function continueDrag(draft, point, environment) {
  return draft.kind === 'marquee'
    ? {...draft, point}
    : continueMove(draft, point, environment);
}

export function reduceSelecting(draft, event, environment) {
  switch (event.type) {
    case 'tap':
      return {draft: null, effect: resolveTap(event, environment)};
    case 'dragStart':
      return {draft: startDrag(event.point, environment)};
    case 'dragMove':
      return {draft: continueDrag(draft, event.point, environment)};
    case 'dragEnd': {
      const last = continueDrag(draft, event.point, environment);
      const effect =
        last.kind === 'marquee'
          ? selectInMarquee(last, environment)
          : {type: 'replace', replacements: last.replacements};
      return {draft: null, effect};
    }
    default:
      return {draft: null};
  }
}
