import {calculateBounds, expandBounds} from 'markup/geometry/bounds';
import {eraseStrokes} from 'markup/ink';
import {findMarkupsInBounds} from 'markup/spatialIndex';

const ERASER_RADIUS = 12;

/** Returns `replacements`, a Map of id to the changed markup or null, after erasing along `segment`. */
function eraseSegment(replacements, segment, {markups, context, canEdit}) {
  const radius = ERASER_RADIUS / context.zoom;
  const bounds = expandBounds(calculateBounds(segment), radius);
  const next = new Map(replacements);
  findMarkupsInBounds(markups, bounds, context)
    .filter(canEdit)
    .map(markup => (next.has(markup.id) ? next.get(markup.id) : markup))
    .filter(markup => markup !== null)
    .forEach(markup => {
      const erased = eraseStrokes(markup, segment, radius);
      if (erased !== markup) {
        next.set(markup.id, erased);
      }
    });
  return next;
}

export function reduceErasing(draft, {type, point}, environment) {
  if (type === 'dragCancel') {
    return {draft: null};
  }
  const segment = [...(draft?.point ?? point), ...point];
  const replacements = eraseSegment(draft?.replacements, segment, environment);
  if (type === 'dragStart' || type === 'dragMove') {
    return {draft: {kind: 'erasing', point, replacements}};
  }
  const effect = replacements.size > 0 ? {type: 'replace', replacements} : null;
  return {draft: null, effect};
}
