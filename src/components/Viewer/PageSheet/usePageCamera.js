import {useEffect} from 'react';
import {PixelRatio} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {convertBoundsToDisplay} from 'markup/pageSpace';
import {focusApplied} from 'store/viewer/slice';
import {saveLastViewport} from 'store/viewer/thunks';
import {calculateFocusArea, moveCenter} from '../camera/dockedView';
import {useCamera} from '../camera/useCamera';
import {
  convertFromViewport,
  convertToViewport,
  fitPage,
  focusBounds,
  isSameTransform,
  snapToPixels,
} from '../camera/viewTransform';

const SAVE_DELAY_MS = 600;

function getFocusTransform(focusRequest, {page, pageSize, size, visibleSize}) {
  if (focusRequest?.viewport) {
    const transform = convertFromViewport(
      focusRequest.viewport,
      pageSize,
      size,
    );
    return focusRequest.isFollowed
      ? moveCenter(transform, size, visibleSize)
      : transform;
  }
  if (focusRequest?.bounds) {
    const bounds = convertBoundsToDisplay(page, focusRequest.bounds);
    return focusBounds(bounds, pageSize, calculateFocusArea(visibleSize));
  }
  return fitPage(pageSize, visibleSize);
}

function useSavedViewport(documentId, {page, pageSize, size, transform}) {
  const dispatch = useDispatch();
  const saveViewport = useLatestCallback(() => {
    const viewport = convertToViewport(transform, pageSize, size);
    dispatch(saveLastViewport(documentId, {pageId: page.id, ...viewport}));
  });
  useEffect(() => {
    const timer = setTimeout(saveViewport, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [transform, saveViewport]);
  useEffect(() => saveViewport, [saveViewport]);
}

/** A camera that obeys `focusRequested` and stores the last view. */
export function usePageCamera({documentId, page, size, visibleSize}) {
  const dispatch = useDispatch();
  const focusRequest = useSelector(state => state.viewer.focusRequest);
  const camera = useCamera({
    page,
    size,
    visibleSize,
    getInitialTransform: pageSize =>
      getFocusTransform(focusRequest, {page, pageSize, size, visibleSize}),
  });
  useSavedViewport(documentId, camera);

  const applyFocus = useLatestCallback(() => {
    const target = getFocusTransform(focusRequest, camera);
    if (
      !isSameTransform(
        snapToPixels(target, PixelRatio.get()),
        camera.live.current.get(),
      )
    ) {
      camera.live.isUserDriven.set(false);
      camera.live.settleAt(target);
    }
    dispatch(focusApplied());
  });
  useEffect(() => {
    if (focusRequest) {
      applyFocus();
    }
  }, [focusRequest, applyFocus]);

  return camera;
}
