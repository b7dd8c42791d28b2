import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {convertToViewport} from './viewTransform';

/** Calls `listener({x, y, zoom}, isUserDriven)` on mount and on each frame in which the page moves. */
export function useViewportListener({live, pageSize, size}, listener) {
  const notifyListener = useLatestCallback(listener);
  const {current, isUserDriven} = live;
  useAnimatedReaction(
    () => current.get(),
    transform => {
      const viewport = convertToViewport(transform, pageSize, size);
      scheduleOnRN(notifyListener, viewport, isUserDriven.get());
    },
  );
}
