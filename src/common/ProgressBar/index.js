import {StyleSheet, View} from 'react-native';
import {colors, radii} from 'theme';

/** `progress` is a fraction from 0 to 1. */
export default function ProgressBar({progress, label, style}) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: {height: 6, borderRadius: radii.round, backgroundColor: colors.accent},
});
