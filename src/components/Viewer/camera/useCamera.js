import {useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {PixelRatio} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getDisplaySize} from 'markup/pageSpace';
import {planResize} from './resizedView';
import {isSameTransform, snapToPixels} from './viewTransform';

const DEFAULT_DURATION_MS = 260;

/**
 * Holds one page's transform. `live.current` changes on the UI thread during a gesture or an animation;
 * `transform` is React state and follows when the motion settles.
 * `size` is the whole surface, and `visibleSize` the part of it, from the top left, that no panel covers.
 */
export function useCamera({page, size, visibleSize, getInitialTransform}) {
  const pixelRatio = PixelRatio.get();
  const pageSize = useMemo(() => getDisplaySize(page), [page]);
  const [transform, setTransform] = useState(() =>
    snapToPixels(getInitialTransform(pageSize), pixelRatio),
  );
  const current = useSharedValue(transform);
  const isUserDriven = useSharedValue(false);

  const storeTransform = useCallback(next => {
    setTransform(previous =>
      isSameTransform(previous, next) ? previous : next,
    );
  }, []);

  const live = useMemo(() => {
    const settleAt = (target, durationMs) => {
      'worklet';
      // A default parameter cannot refer to a worklet's closure.
      const duration = durationMs ?? DEFAULT_DURATION_MS;
      const next = snapToPixels(target, pixelRatio);
      if (duration === 0) {
        current.set(next);
        scheduleOnRN(storeTransform, next);
        return;
      }
      const config = {duration, easing: Easing.out(Easing.cubic)};
      current.set(
        withTiming(next, config, isFinished => {
          'worklet';
          if (isFinished) {
            scheduleOnRN(storeTransform, next);
          }
        }),
      );
    };
    return {current, isUserDriven, settleAt};
  }, [current, isUserDriven, pixelRatio, storeTransform]);

  const previousSizeRef = useRef(size);
  useLayoutEffect(() => {
    const previousSize = previousSizeRef.current;
    previousSizeRef.current = size;
    if (previousSize.width !== size.width) {
      const {start, target} = planResize(
        current.get(),
        pageSize,
        previousSize,
        size,
      );
      live.settleAt(start, 0);
      if (target) {
        live.settleAt(target);
      }
    }
  }, [size, pageSize, current, live]);

  return useMemo(
    () => ({page, pageSize, size, visibleSize, transform, live}),
    [page, pageSize, size, visibleSize, transform, live],
  );
}
