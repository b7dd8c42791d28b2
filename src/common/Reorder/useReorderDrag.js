import {useCallback, useEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {calculateMove, findDropTarget} from './dropTarget';

const TRACKING_INTERVAL_MS = 32;
const AUTO_SCROLL_MARGIN = 56;
const AUTO_SCROLL_STEP = 20;

function measureFrame(viewRef) {
  return new Promise(resolve => {
    viewRef.current.measureInWindow((x, y, width, height) =>
      resolve({x, y, width, height}),
    );
  });
}

function measureItems(registry) {
  return Promise.all(
    [...registry.values()].map(async item => ({
      ...item,
      frame: await measureFrame(item.viewRef),
    })),
  );
}

function getScrollDirection(areaFrame, pointY) {
  if (pointY < areaFrame.y + AUTO_SCROLL_MARGIN) {
    return -1;
  }
  return pointY > areaFrame.y + areaFrame.height - AUTO_SCROLL_MARGIN ? 1 : 0;
}

/** Tracks one drag: the dragged item, the drop target under the pointer, and scrolling near the area's edges. */
export default function useReorderDrag({areaRef, axis, scrollBy, onMove}) {
  const [registry] = useState(() => new Map());
  const [drag, setDrag] = useState(null);
  const [target, setTarget] = useState(null);
  const pendingDragRef = useRef(null);
  const translation = useSharedValue([0, 0]);

  const findTarget = useCallback(
    async ({startPoint}, [deltaX, deltaY]) => {
      const point = [startPoint[0] + deltaX, startPoint[1] + deltaY];
      return findDropTarget(await measureItems(registry), point, axis);
    },
    [axis, registry],
  );

  async function measureDrag(source, [localX, localY]) {
    const [areaFrame, frame] = await Promise.all([
      measureFrame(areaRef),
      measureFrame(source.viewRef),
    ]);
    const measured = {
      source,
      areaFrame,
      frame,
      startPoint: [frame.x + localX, frame.y + localY],
    };
    setDrag(measured);
    return measured;
  }

  function startDrag(source, localPoint) {
    pendingDragRef.current = measureDrag(source, localPoint);
  }

  async function endDrag(finalTranslation, isCancelled) {
    const ended = await pendingDragRef.current;
    const move = calculateMove(
      ended.source,
      await findTarget(ended, finalTranslation),
    );
    setDrag(null);
    setTarget(null);
    if (move && !isCancelled) {
      onMove(move);
    }
  }

  useEffect(() => {
    if (!drag) {
      return undefined;
    }
    const interval = setInterval(async () => {
      const delta = translation.get();
      scrollBy(
        getScrollDirection(drag.areaFrame, drag.startPoint[1] + delta[1]) *
          AUTO_SCROLL_STEP,
      );
      const next = await findTarget(drag, delta);
      setTarget(current =>
        current?.id === next.id && current.isAfter === next.isAfter
          ? current
          : next,
      );
    }, TRACKING_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [drag, findTarget, scrollBy, translation]);

  return {registry, drag, target, translation, startDrag, endDrag};
}
