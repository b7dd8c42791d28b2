import {normalizeDegrees} from 'markup/geometry/frame';
import {getStyleOptions, rotateMarkup} from 'markup/markupTypes';
import {updateMarkups} from 'store/records/thunks';

/** Applies `stylePatch` to the markups whose type has all of its options. Calls with one `gestureId` undo as one step. */
export function restyleMarkups(documentId, markups, stylePatch, gestureId) {
  const patches = markups
    .filter(markup =>
      Object.keys(stylePatch).every(option =>
        getStyleOptions(markup).includes(option),
      ),
    )
    .map(({id, style}) => ({id, style: {...style, ...stylePatch}}));
  return updateMarkups(documentId, patches, {coalesceKey: gestureId});
}

export function rotateClockwise(documentId, markup) {
  const {id, geometry, properties} = rotateMarkup(markup, -90);
  return updateMarkups(documentId, [{id, geometry, properties}]);
}

/** Mirrors left to right as the reader sees it. `textRotation` is the rotation that is upright on the symbol's page. */
export function flipSymbol(documentId, {id, properties}) {
  const {rotation = 0, textRotation = 0, isFlipped = false} = properties;
  const mirrored = {
    isFlipped: !isFlipped,
    rotation: normalizeDegrees(2 * textRotation - rotation),
  };
  return updateMarkups(documentId, [
    {id, properties: {...properties, ...mirrored}},
  ]);
}
