import {useEffect} from 'react';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {expandBounds} from 'markup/geometry/bounds';
import {convertBoundsToDisplay} from 'markup/pageSpace';
import {isSameTransform, revealBounds} from '../camera/viewTransform';
import {getSelectionBounds} from '../editing/selection';

// Screen points. The selection counts as covered once its handles are.
const HANDLE_EXTENT = 12;
const REVEAL_MARGIN = 60;

/** Pans the selection back into view when a panel or the keyboard covers it. */
export function useRevealSelection(camera, selection, context) {
  const {page, transform, visibleSize, size, live} = camera;
  const revealSelection = useLatestCallback(() => {
    const isUncovered =
      visibleSize.width >= size.width && visibleSize.height >= size.height;
    const isMoving = !isSameTransform(live.current.get(), transform);
    if (selection.length === 0 || isUncovered || isMoving) {
      return;
    }
    const bounds = convertBoundsToDisplay(
      page,
      expandBounds(
        getSelectionBounds(selection, context),
        HANDLE_EXTENT / transform.scale,
      ),
    );
    const target = revealBounds(transform, bounds, visibleSize, REVEAL_MARGIN);
    if (!isSameTransform(target, transform)) {
      live.settleAt(target);
    }
  });
  useEffect(revealSelection, [visibleSize, revealSelection]);
}
