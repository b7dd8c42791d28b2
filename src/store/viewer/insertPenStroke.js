import {shallowEqual} from 'react-redux';
import {
  calculateBounds,
  doBoundsIntersect,
  expandBounds,
  getBoundsSize,
} from 'markup/geometry/bounds';
import {appendStroke} from 'markup/ink';
import {selectUser} from 'store/account/selectors';
import {updateMarkups} from 'store/records/thunks';
import {selectIsToolKept} from 'store/tools/selectors';
import {selectCurrentPageMarkups} from './selectors';
import {insertMarkup} from './thunks';

const CONTINUATION_TIMEOUT_MS = 2500;
// Keeps the markup well under the size limit of a stored record.
const MAX_COORDINATE_COUNT = 8000;

function isContinuation(previous, fields, userId) {
  if (previous?.type !== 'pen' || previous.authorId !== userId) {
    return false;
  }
  const bounds = calculateBounds(fields.geometry);
  const previousBounds = calculateBounds(previous.geometry);
  // The gap between two letters is at most about the height of one.
  const maxGap = Math.max(
    ...[bounds, previousBounds]
      .map(getBoundsSize)
      .map(size => Math.min(size.width, size.height)),
  );
  return (
    !previous.isLocked &&
    previous.geometry.length < MAX_COORDINATE_COUNT &&
    Date.now() - previous.modifiedAt < CONTINUATION_TIMEOUT_MS &&
    shallowEqual(previous.style, fields.style) &&
    doBoundsIntersect(expandBounds(bounds, maxGap), previousBounds)
  );
}

/** Strokes drawn close together in quick succession, as in handwriting, join one markup. */
export const insertPenStroke =
  ({documentId, fields, hasRoomForDetails}) =>
  (dispatch, getState) => {
    const state = getState();
    const previous = selectCurrentPageMarkups(state, documentId).at(-1);
    if (
      !selectIsToolKept(state) ||
      !isContinuation(previous, fields, selectUser(state).id)
    ) {
      return dispatch(insertMarkup(documentId, fields, {hasRoomForDetails}));
    }
    // The stroke is already simplified for the zoom at which it was drawn.
    const {id, geometry, properties} = appendStroke(previous, fields.geometry, {
      zoom: Infinity,
    });
    return dispatch(updateMarkups(documentId, [{id, geometry, properties}]));
  };
