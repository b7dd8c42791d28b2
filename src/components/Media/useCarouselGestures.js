import {useEffect} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getSwipeDirection, SWIPE_FRACTION} from './getSwipeDirection';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DRAG_THRESHOLD = 12;
const NO_ZOOM = {scale: 1, x: 0, y: 0};

/** Returns the zoom after scaling by `factor` about `[x, y]`, kept so that the frame stays covered. */
function changeZoom(zoom, frame, {factor = 1, x = 0, y = 0, dx = 0, dy = 0}) {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const limitX = (frame.width * (scale - 1)) / 2;
  const limitY = (frame.height * (scale - 1)) / 2;
  const focalX = x - frame.width / 2;
  const focalY = y - frame.height / 2;
  return {
    scale,
    x: clamp(focalX + (zoom.x - focalX) * ratio + dx, -limitX, limitX),
    y: clamp(focalY + (zoom.y - focalY) * ratio + dy, -limitY, limitY),
  };
}

/**
 * Swipe, pinch and taps, on the UI thread. `position` is the fractional slide index and `zoom`
 * is `{scale, x, y}` of the current slide.
 */
export function useCarouselGestures({
  index,
  count,
  frame,
  canSwipe,
  canZoom,
  onIndexChange,
  onTap,
}) {
  const position = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    position.set(withTiming(index));
    zoom.set(NO_ZOOM);
  }, [index, position, zoom]);

  const pan = usePanGesture({
    enabled: canSwipe,
    averageTouches: true,
    // Without zoom the carousel is in a scrolling sheet, which keeps vertical drags.
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    activeOffsetY: canZoom ? [-DRAG_THRESHOLD, DRAG_THRESHOLD] : undefined,
    onUpdate: ({changeX: dx, changeY: dy, numberOfPointers}) => {
      'worklet';
      if (zoom.get().scale > 1) {
        zoom.set(changeZoom(zoom.get(), frame, {dx, dy}));
      } else if (numberOfPointers === 1) {
        const next = position.get() - dx / frame.width;
        position.set(clamp(next, -SWIPE_FRACTION, count - 1 + SWIPE_FRACTION));
      }
    },
    onDeactivate: ({velocityX, canceled}) => {
      'worklet';
      const direction = canceled
        ? 0
        : getSwipeDirection(position.get() - index, -velocityX / frame.width);
      const nextIndex = clamp(index + direction, 0, count - 1);
      position.set(withTiming(nextIndex));
      if (nextIndex !== index) {
        scheduleOnRN(onIndexChange, nextIndex);
      }
    },
  });

  const pinch = usePinchGesture({
    enabled: canZoom,
    onUpdate: ({scaleChange: factor, focalX: x, focalY: y}) => {
      'worklet';
      zoom.set(changeZoom(zoom.get(), frame, {factor, x, y}));
    },
  });

  const doubleTap = useTapGesture({
    enabled: canZoom,
    numberOfTaps: 2,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({x, y}) => {
      'worklet';
      const factor = zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(changeZoom(zoom.get(), frame, {factor, x, y})));
    },
  });

  const tap = useTapGesture({
    enabled: Boolean(onTap),
    maxDistance: DRAG_THRESHOLD,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap);
    },
  });

  const gesture = useSimultaneousGestures(pan, pinch, doubleTap, tap);
  return {gesture, position, zoom};
}
