import {
  calculateBounds,
  expandBounds,
  getBoundsCorners,
} from 'markup/geometry/bounds';
import {
  getPrimitives,
  getSelectionOutline,
  hasHandlesOnStroke,
} from 'markup/markupTypes';
import {getToolGesture} from 'markup/tools';
import {getSelectionHandles} from '../editing/selection';

// Screen points. Without a gap the outline is hidden in the annotation's own border.
const FOREIGN_OUTLINE_GAP = 5;

function getOutline(markup, {zoom}) {
  return markup.isForeign
    ? getBoundsCorners(expandBounds(markup.bounds, FOREIGN_OUTLINE_GAP / zoom))
    : getSelectionOutline(markup);
}

function listPlacedPoints({points, isDragging}, tool) {
  const gesture = getToolGesture(tool);
  const showsPoints = gesture === 'vertices' || !isDragging;
  return Array.from(
    {length: showsPoints ? points.length / 2 : 0},
    (_, index) => ({
      kind: 'point',
      x: points[index * 2],
      y: points[index * 2 + 1],
    }),
  );
}

function listHandles(draft, environment) {
  switch (draft?.kind) {
    case 'drawing':
      return listPlacedPoints(draft, environment.tool);
    case 'erasing':
      return [{kind: 'eraser', x: draft.point[0], y: draft.point[1]}];
    case undefined:
      return environment.tool ? [] : getSelectionHandles(environment);
    default:
      return [];
  }
}

function listOutlines(draft, {selection, context}, handles) {
  if (draft?.kind === 'marquee') {
    const bounds = calculateBounds([...draft.start, ...draft.point]);
    return [getBoundsCorners(bounds)];
  }
  if (draft) {
    return [];
  }
  // An outline would cover the stroke whose style is being edited.
  const isShownByHandles =
    handles.length > 0 && hasHandlesOnStroke(selection[0]);
  return isShownByHandles
    ? []
    : selection.map(markup => getOutline(markup, context));
}

/** Returns what the draft layer draws, in user space. `textMarkup` is the markup being typed in. */
export function buildDraftScene(
  {draft, draftMarkups, textMarkup},
  environment,
) {
  const {context} = environment;
  if (textMarkup) {
    // The text field draws the characters.
    const primitives = getPrimitives(textMarkup, context).filter(
      ({kind}) => kind !== 'text',
    );
    return {primitives, outlines: [], handles: []};
  }
  const handles = listHandles(draft, environment);
  return {
    primitives: draftMarkups.flatMap(markup => getPrimitives(markup, context)),
    outlines: listOutlines(draft, environment, handles),
    handles,
    isMarquee: draft?.kind === 'marquee',
  };
}
