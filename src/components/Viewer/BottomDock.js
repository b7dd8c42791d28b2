import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {viewerText} from 'localization/viewer';
import {clampValue} from 'markup/geometry/clampValue';
import {colors, radii, shadows} from 'theme';

const INITIAL_FRACTION = 0.46;
const MIN_FRACTION = 0.25;
const MAX_FRACTION = 0.88;
const ACCESSIBILITY_STEP = 0.15;
const HANDLE_HEIGHT = 14;

/** A panel below the sheet that the user resizes by its handle. `onResized` receives its share of `areaHeight`. */
export default function BottomDock({
  areaHeight,
  isRounded,
  bottomInset,
  initialFraction = INITIAL_FRACTION,
  onResized,
  children,
}) {
  const [fraction, setFraction] = useState(initialFraction);
  // Several gesture updates can arrive between two renders.
  const fractionRef = useRef(initialFraction);

  function resizeDock(change) {
    fractionRef.current = clampValue(
      fractionRef.current + change,
      MIN_FRACTION,
      MAX_FRACTION,
    );
    setFraction(fractionRef.current);
  }

  function handleAccessibilityAction({nativeEvent: {actionName}}) {
    resizeDock(
      actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
    );
    onResized?.(fractionRef.current);
  }

  const pan = usePanGesture({
    runOnJS: true,
    onUpdate: event => resizeDock(-event.changeY / areaHeight),
    onDeactivate: () => onResized?.(fractionRef.current),
  });

  return (
    <View
      style={[
        styles.dock,
        isRounded ? styles.rounded : styles.flat,
        {height: fraction * areaHeight, paddingBottom: bottomInset},
      ]}>
      {children}
      <GestureDetector gesture={pan}>
        <View
          role="slider"
          accessible
          aria-label={viewerText.resizeDock}
          aria-valuenow={Math.round(fraction * 100)}
          accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
          onAccessibilityAction={handleAccessibilityAction}
          hitSlop={{bottom: 20}}
          style={styles.handle}>
          <View style={styles.grip} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexShrink: 1,
    paddingTop: HANDLE_HEIGHT,
    backgroundColor: colors.surface,
  },
  flat: {borderTopWidth: 1, borderColor: colors.border},
  rounded: {
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    ...shadows.floating,
  },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 160,
    height: 24,
    alignItems: 'center',
    paddingTop: 8,
  },
  grip: {
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.borderStrong,
  },
});
