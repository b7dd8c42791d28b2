import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {styleText} from 'localization/style';
import {clampValue} from 'markup/geometry/clampValue';
import {colors, radii, shadows} from 'theme';
import {convertHslToHex} from './colorValues';

const HEIGHT = 128;
const MARKER_SIZE = 24;
const HUES = [0, 60, 120, 180, 240, 300, 360];

const clampFraction = value => clampValue(value, 0, 1);

/** Hue runs left to right and lightness top to bottom. Calls `onChange` during a drag and `onCommit` at its end. */
export default function Spectrum({value, onChange, onCommit}) {
  const [width, setWidth] = useState(1);
  const [marker, setMarker] = useState(null);
  const originRef = useRef([0, 0]);

  function handleMove({nativeEvent: {pageX, pageY}}) {
    const x = clampFraction((pageX - originRef.current[0]) / width);
    const y = clampFraction((pageY - originRef.current[1]) / HEIGHT);
    const color = convertHslToHex(x * 360, 1, 1 - y);
    setMarker({
      color,
      left: x * width - MARKER_SIZE / 2,
      top: y * HEIGHT - MARKER_SIZE / 2,
    });
    onChange(color);
  }

  function handleGrant(event) {
    const {pageX, pageY, locationX, locationY} = event.nativeEvent;
    originRef.current = [pageX - locationX, pageY - locationY];
    handleMove(event);
    // Returning true stops an enclosing Android ScrollView from taking the drag.
    return true;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={styleText.spectrum}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={onCommit}
      style={styles.spectrum}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id="hue" x1="0" y1="0" x2="1" y2="0">
            {HUES.map(hue => (
              <Stop
                key={hue}
                offset={hue / 360}
                stopColor={convertHslToHex(hue, 1, 0.5)}
              />
            ))}
          </LinearGradient>
          <LinearGradient id="lightness" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.surface} />
            <Stop offset={0.5} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={0.501} stopColor={colors.black} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.black} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={HEIGHT} fill="url(#hue)" />
        <Rect width={width} height={HEIGHT} fill="url(#lightness)" />
      </Svg>
      {marker && marker.color === value && (
        <View
          style={[
            styles.marker,
            {left: marker.left, top: marker.top, backgroundColor: value},
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spectrum: {
    height: HEIGHT,
    borderRadius: radii.field,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    ...shadows.floating,
  },
});
