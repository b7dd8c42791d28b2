import {ActivityIndicator, StyleSheet} from 'react-native';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, sizes, spacing, tones} from 'theme';

const VARIANTS = {
  primary: {fill: colors.accent, content: colors.textInverse},
  secondary: {
    fill: colors.surface,
    content: colors.text,
    border: colors.border,
  },
  tinted: {fill: colors.accentTint, content: colors.accentText},
  ghost: {fill: colors.transparent, content: colors.accentText},
  destructive: {fill: tones.error.text, content: colors.textInverse},
  dark: {fill: colors.black, content: colors.textInverse},
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isLarge = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const {fill, content, border = fill} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isLarge && styles.large,
        {backgroundColor: fill, borderColor: border},
        style,
      ]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {!isBusy && icon && <Icon icon={icon} size={19} color={content} />}
      <Text
        variant={isLarge ? 'subheading' : 'label'}
        weight="medium"
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  large: {minHeight: 50},
  label: {flexShrink: 1},
});
