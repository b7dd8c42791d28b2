import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {moveCenter} from './dockedView';
import {convertToViewport} from './viewTransform';

/**
 * Calls `listener({x, y, zoom}, isUserDriven)` on mount and on each frame in which the page moves.
 * `x` and `y` are the centre of the part that no panel covers.
 */
export function useViewportListener(
  {live, pageSize, size, visibleSize},
  listener,
) {
  const notifyListener = useLatestCallback(listener);
  const {current, isUserDriven} = live;
  useAnimatedReaction(
    () => current.get(),
    transform => {
      const viewport = convertToViewport(
        moveCenter(transform, visibleSize, size),
        pageSize,
        size,
      );
      scheduleOnRN(notifyListener, viewport, isUserDriven.get());
    },
  );
}
