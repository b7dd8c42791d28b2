import {useCallback, useEffect, useMemo, useState} from 'react';
import {PixelRatio} from 'react-native';
import {useDispatch} from 'react-redux';
import {renderPage, renderRegion} from 'store/pdf/renderThunks';
import {getScreenPixels} from '../getScreenPixels';
import {alignToPixels, planDetailRequest} from './detailRegion';

const NO_DETAIL = {shown: null, incoming: null};

/** Dispatches the thunk that `createThunk(signal)` returns, and returns a function that abandons it. */
function startRequest(dispatch, createThunk, onResult, onError) {
  const controller = new AbortController();
  const {signal} = controller;
  dispatch(createThunk(signal)).then(
    result => !signal.aborted && onResult(result),
    error => !signal.aborted && error.code !== 'cancelled' && onError(error),
  );
  return () => controller.abort();
}

/**
 * Returns the whole-page image with the visible region's image above it. A region stays on screen
 * until its successor has loaded. `isSharp` is true once the view has all the pixels it can show.
 */
export function usePageImages(documentId, camera) {
  const dispatch = useDispatch();
  const {page, pageSize, transform, size} = camera;
  const [pageImage, setPageImage] = useState(null);
  const [isPageLoaded, setIsPageLoaded] = useState(false);
  const [detail, setDetail] = useState(NO_DETAIL);
  const [error, setError] = useState(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(
    () =>
      startRequest(
        dispatch,
        signal =>
          renderPage(documentId, page.id, {
            screenPixels: getScreenPixels(),
            signal,
          }),
        setPageImage,
        setError,
      ),
    [dispatch, documentId, page.id, attempt],
  );

  const request = useMemo(
    () =>
      pageImage &&
      planDetailRequest(
        {transform, size, pageSize},
        pageImage,
        PixelRatio.get(),
      ),
    [transform, size, pageSize, pageImage],
  );

  useEffect(() => {
    if (!request) {
      setDetail(NO_DETAIL);
      return undefined;
    }
    const receiveImage = image =>
      setDetail(({shown}) => {
        const next = {
          ...(image && alignToPixels(image, request.scale)),
          request,
        };
        // An image that is already mounted sends no second load event.
        return !image || image.uri === shown?.uri
          ? {shown: next, incoming: null}
          : {shown, incoming: next};
      });
    return startRequest(
      dispatch,
      signal => renderRegion(documentId, page.id, {...request, signal}),
      receiveImage,
      setError,
    );
  }, [dispatch, documentId, page.id, request]);

  const handleImageLoad = useCallback(image => {
    if (!image.request) {
      setIsPageLoaded(true);
      return;
    }
    // iOS reports the load just before it draws the bitmap.
    requestAnimationFrame(() =>
      setDetail(current =>
        current.incoming?.uri === image.uri
          ? {shown: current.incoming, incoming: null}
          : current,
      ),
    );
  }, []);

  const retry = useCallback(() => {
    setError(null);
    setPageImage(null);
    setIsPageLoaded(false);
    setAttempt(count => count + 1);
  }, []);

  // The system can purge a cached file, so the first failure to load renders again.
  const handleImageError = useCallback(
    image =>
      attempt === 0 ? retry() : setError(new Error(`Cannot load ${image.uri}`)),
    [attempt, retry],
  );

  const images = useMemo(
    () =>
      [pageImage, detail.shown, detail.incoming].filter(image => image?.uri),
    [pageImage, detail],
  );
  const isSharp =
    isPageLoaded && (!request || detail.shown?.request === request);

  return {
    images,
    isPageLoaded,
    isSharp,
    error,
    retry,
    handleImageLoad,
    handleImageError,
  };
}
