import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon';
import Text from 'common/Text';
import {radii, spacing, tones} from 'theme';

/** `tone` is a key of `tones`. */
export default function Badge({
  label,
  icon,
  tone = 'neutral',
  style,
  ...viewProps
}) {
  const {text, tint} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: tint}, style]} {...viewProps}>
      {icon && <Icon icon={icon} size={14} strokeWidth={2} color={text} />}
      <Text
        variant="caption"
        weight="medium"
        color={text}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: {flexShrink: 1},
});
