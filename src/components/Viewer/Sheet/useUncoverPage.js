import {useEffect, useRef} from 'react';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {expandBounds} from 'markup/geometry/bounds';
import {convertBoundsToDisplay} from 'markup/pageSpace';
import {recenterPage, uncoverBounds, uncoverPage} from '../camera/dockedView';
import {isSameTransform} from '../camera/viewTransform';
import {getSelectionBounds} from '../editing/selection';

// Screen points. The selection counts as covered once its handles are.
const HANDLE_EXTENT = 12;

const isSmaller = (size, otherSize) =>
  size.width < otherSize.width || size.height < otherSize.height;

function calculateTarget(camera, selection, context) {
  const {page, pageSize, transform, size, visibleSize} = camera;
  if (!isSmaller(visibleSize, size)) {
    return recenterPage(transform, pageSize, size);
  }
  const target = uncoverPage(transform, pageSize, visibleSize);
  if (selection.length === 0) {
    return target;
  }
  const bounds = expandBounds(
    getSelectionBounds(selection, context),
    HANDLE_EXTENT / transform.scale,
  );
  return uncoverBounds(target, convertBoundsToDisplay(page, bounds), camera);
}

/**
 * Pans the page and the selection back into view after a panel or the keyboard has covered them,
 * and the page back to the centre when a dock closes.
 * It waits until a drag or a motion has ended. While `isTyping`, TextEditor positions the page.
 */
export function useUncoverPage(
  camera,
  {selection, context, isDragging, isTyping},
) {
  const {transform, size, visibleSize, live} = camera;
  const previousSizeRef = useRef(visibleSize);
  const isPendingRef = useRef(false);

  const panIntoView = useLatestCallback(() => {
    const target = calculateTarget(camera, selection, context);
    if (!isTyping && !isSameTransform(target, transform)) {
      live.settleAt(target);
    }
  });

  useEffect(() => {
    const previousSize = previousSizeRef.current;
    previousSizeRef.current = visibleSize;
    const hasDockClosed =
      visibleSize.height > previousSize.height && !isSmaller(visibleSize, size);
    if (hasDockClosed || isSmaller(visibleSize, previousSize)) {
      isPendingRef.current = true;
    }
    if (
      isPendingRef.current &&
      !isDragging &&
      isSameTransform(live.current.get(), transform)
    ) {
      isPendingRef.current = false;
      panIntoView();
    }
  }, [size, visibleSize, transform, isDragging, live, panIntoView]);
}
