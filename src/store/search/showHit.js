import {expandBounds, getBoundsSize, mergeBounds} from 'markup/geometry/bounds';
import {getMarkupBounds} from 'markup/markupTypes';
import {throwIfAborted} from 'services/errors';
import {PRIORITIES} from 'services/pdfWorker/priorities';
import {runPageTask} from 'store/pdf/source';
import {
  selectFieldValue,
  selectMarkup,
  selectPagesById,
} from 'store/records/selectors';
import {focusRequested, highlightsChanged} from 'store/viewer/slice';
import {selectHits} from './selectors';

const MIN_FOCUS_MARGIN = 100;
// Each highlight is a native view.
const MAX_HIGHLIGHTED_HIT_COUNT = 100;

function getCommentBounds(state, documentId, {id, pageId}) {
  const markup = selectMarkup(state, documentId, id);
  if (markup.isForeign) {
    return markup.bounds;
  }
  return getMarkupBounds(markup, {
    page: selectPagesById(state, documentId).get(pageId),
    calibration: selectFieldValue(state, documentId, pageId, 'calibration'),
  });
}

/** Resolves a Map from the id of each of one page's `hits` to its list of bounds in user space. */
const locateHits =
  (documentId, pageId, hits, signal) =>
  async (dispatch, getState, {pdfWorker}) => {
    const boundsById = new Map();
    for (const hit of hits.filter(({kind}) => kind !== 'text')) {
      boundsById.set(hit.id, [
        hit.bounds ?? getCommentBounds(getState(), documentId, hit),
      ]);
    }
    const textHits = hits.filter(({kind}) => kind === 'text');
    if (textHits.length > 0) {
      const ranges = textHits.map(hit => hit.range);
      const boundsLists = await dispatch(
        runPageTask(documentId, pageId, ({source, pageIndex}) =>
          pdfWorker.request(
            'locateText',
            {source, pageIndex, ranges},
            {priority: PRIORITIES.visible, signal},
          ),
        ),
      );
      textHits.forEach((hit, index) =>
        boundsById.set(hit.id, boundsLists[index]),
      );
    }
    return boundsById;
  };

function getFocusBounds(boundsList) {
  if (boundsList.length === 0) {
    return undefined;
  }
  const bounds = mergeBounds(boundsList);
  const {width, height} = getBoundsSize(bounds);
  return expandBounds(
    bounds,
    Math.max(MIN_FOCUS_MARGIN, Math.min(width, height)),
  );
}

/** Zooms the Viewer to `hit`, and highlights it and the hits around it on its page. */
export const showHit =
  (documentId, hit, {signal} = {}) =>
  async (dispatch, getState) => {
    const {pageId} = hit;
    const pageHits = selectHits(getState(), documentId).filter(
      other => other.pageId === pageId,
    );
    const hitIndex = pageHits.findIndex(other => other.id === hit.id);
    const firstIndex = Math.max(0, hitIndex - MAX_HIGHLIGHTED_HIT_COUNT / 2);
    const hits = pageHits.slice(
      firstIndex,
      firstIndex + MAX_HIGHLIGHTED_HIT_COUNT,
    );
    const boundsById = await dispatch(
      locateHits(documentId, pageId, hits, signal),
    );
    throwIfAborted(signal);

    const highlights = [...boundsById].flatMap(([id, boundsList]) =>
      boundsList.map(bounds => ({pageId, bounds, isCurrent: id === hit.id})),
    );
    dispatch(highlightsChanged(highlights));
    dispatch(
      focusRequested({
        pageId,
        bounds: getFocusBounds(boundsById.get(hit.id) ?? []),
      }),
    );
  };
