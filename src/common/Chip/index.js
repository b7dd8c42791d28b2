import {StyleSheet, View} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Badge from 'common/Badge';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, sizes, spacing, tones} from 'theme';

/** Draws 36 pt high inside a 44 pt touch target, so wrapped rows need no row gap. */
export default function Chip({
  label,
  icon,
  count = 0,
  tone = 'accent',
  role = 'button',
  isSelected,
  hasMenu = false,
  style,
  ...touchableProps
}) {
  const {text, tint} = tones[tone];
  const color = isSelected ? text : colors.text;
  const stateProp =
    role === 'radio' || role === 'checkbox' ? 'aria-checked' : 'aria-selected';

  return (
    <Touchable
      role={role}
      aria-label={label}
      {...{[stateProp]: isSelected}}
      style={[styles.target, style]}
      {...touchableProps}>
      <View
        style={[
          styles.chip,
          isSelected && {
            backgroundColor: tint,
            borderColor: tone === 'accent' ? tint : text,
          },
        ]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {count > 0 && <Badge label={count} tone={tone} />}
        {hasMenu && <Icon icon={ChevronDown} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: {flexShrink: 1, fontSize: 13},
});
