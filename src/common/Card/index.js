import {StyleSheet, View} from 'react-native';
import Text from 'common/Text';
import {colors, radii, spacing} from 'theme';

export default function Card({
  title,
  isPadded = true,
  style,
  children,
  ...viewProps
}) {
  return (
    <View
      style={[styles.card, isPadded && styles.padded, style]}
      {...viewProps}>
      {title ? (
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: {padding: spacing.lg, gap: spacing.md},
});
