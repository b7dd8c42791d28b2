import {StyleSheet} from 'react-native';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, sizes, spacing} from 'theme';

/** Shows `icon`, or `children` in its place. */
export default function SectionButton({
  label,
  icon,
  isActive,
  isCompact,
  onPress,
  children,
}) {
  const color = isActive ? colors.textInverse : colors.railContent;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isActive && styles.active,
      ]}>
      {children ?? <Icon icon={icon} color={color} />}
      <Text
        variant="rail"
        weight={isActive ? 'medium' : 'regular'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={isCompact && styles.compactLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  compact: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: 52,
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  compactLabel: {fontSize: 10},
  active: {backgroundColor: colors.accent},
});
