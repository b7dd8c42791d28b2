import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import SectionLabel from 'common/SectionLabel';
import Text from 'common/Text';
import {clampValue} from 'markup/geometry/clampValue';
import {colors, radii, shadows, sizes} from 'theme';

const THUMB_SIZE = 26;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Chooses an integer. Calls `onChange` at every step of a drag and `onCommit` once, on release. */
export default function Slider({
  label,
  value,
  min,
  max,
  formatValue = String,
  onChange,
  onCommit,
}) {
  const [width, setWidth] = useState(0);
  const [draftValue, setDraftValue] = useState(null);
  const trackPageXRef = useRef(0);
  const displayedValue = draftValue ?? value;
  const travel = Math.max(1, width - THUMB_SIZE);
  const fraction = clampValue((displayedValue - min) / (max - min), 0, 1);

  function snapValue(rawValue) {
    return clampValue(Math.round(rawValue), min, max);
  }

  function getValueAt({nativeEvent}) {
    const offset = nativeEvent.pageX - trackPageXRef.current - THUMB_SIZE / 2;
    return snapValue(min + (offset / travel) * (max - min));
  }

  function handleMove(event) {
    const nextValue = getValueAt(event);
    if (nextValue !== displayedValue) {
      setDraftValue(nextValue);
      onChange?.(nextValue);
    }
  }

  function handleGrant(event) {
    trackPageXRef.current =
      event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
    // Returning true stops an enclosing Android ScrollView from taking the drag.
    return true;
  }

  function handleRelease(event) {
    setDraftValue(null);
    onCommit?.(getValueAt(event));
  }

  function handleAccessibilityAction({nativeEvent}) {
    const nextValue = snapValue(
      value + (nativeEvent.actionName === 'increment' ? 1 : -1),
    );
    onChange?.(nextValue);
    onCommit?.(nextValue);
  }

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <SectionLabel>{label}</SectionLabel>
        <Text variant="caption" weight="medium">
          {formatValue(displayedValue)}
        </Text>
      </View>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={formatValue(displayedValue)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setDraftValue(null)}
        style={styles.target}>
        <View style={styles.track}>
          <View
            style={[styles.fill, {width: fraction * travel + THUMB_SIZE / 2}]}
          />
        </View>
        <View style={[styles.thumb, {left: fraction * travel}]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
  target: {height: sizes.touchTarget, justifyContent: 'center'},
  track: {
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  fill: {height: 4, borderRadius: radii.round, backgroundColor: colors.accent},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.raised,
  },
});
