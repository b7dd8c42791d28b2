import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, spacing} from 'theme';

/** The white card that holds controls above the drawing. */
export default function FloatingBar({label, style, ...viewProps}) {
  return (
    <View
      role="toolbar"
      aria-label={label}
      style={[styles.bar, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
