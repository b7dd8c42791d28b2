import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {showErrorToast} from 'common/Toast';
import {pdfErrors} from 'localization/pdf';
import {selectPages} from 'store/records/selectors';
import {
  selectHits,
  selectIndexSummary,
  selectQuery,
} from 'store/search/selectors';
import {showHit} from 'store/search/showHit';
import {queryChanged} from 'store/search/slice';
import {loadDocumentText} from 'store/search/textIndex';
import {highlightsChanged} from 'store/viewer/slice';

function useDocumentText(documentId) {
  const dispatch = useDispatch();
  const pages = useSelector(state => selectPages(state, documentId));
  const [error, setError] = useState(null);
  const hasFailed = error !== null;

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    const controller = new AbortController();
    dispatch(loadDocumentText(documentId, {signal: controller.signal})).catch(
      failure => failure.code !== 'cancelled' && setError(failure),
    );
    return () => controller.abort();
  }, [dispatch, documentId, pages, hasFailed]);

  return {error, retry: () => setError(null)};
}

/** Loads the document's text while mounted, and steps the Viewer through the query's hits. */
export function useDocumentSearch(documentId) {
  const dispatch = useDispatch();
  const query = useSelector(selectQuery);
  const hits = useSelector(state => selectHits(state, documentId));
  const summary = useSelector(state => selectIndexSummary(state, documentId));
  const {error, retry} = useDocumentText(documentId);
  const [currentId, setCurrentId] = useState(null);
  const controllerRef = useRef(null);
  const currentIndex = hits.findIndex(({id}) => id === currentId);

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      setCurrentId(null);
      dispatch(highlightsChanged([]));
    },
    [dispatch, query],
  );

  function openHit(hit) {
    Keyboard.dismiss();
    setCurrentId(hit.id);
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    dispatch(
      showHit(documentId, hit, {signal: controllerRef.current.signal}),
    ).catch(failure => showErrorToast(failure, pdfErrors));
  }

  function openHitAt(index) {
    if (hits.length > 0) {
      openHit(hits.at(index % hits.length));
    }
  }

  return {
    query,
    hits,
    summary,
    error,
    retry,
    currentId,
    currentIndex,
    isSearching: !error && summary.indexedCount < summary.pageCount,
    setQuery: text => dispatch(queryChanged(text)),
    openHit,
    openNextHit: () => openHitAt(currentIndex + 1),
    openPreviousHit: () => openHitAt(Math.max(currentIndex, 0) - 1),
  };
}
