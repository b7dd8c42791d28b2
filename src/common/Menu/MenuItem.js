import {StyleSheet, View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import CheckMark from 'common/Checkbox/CheckMark';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, sizes, spacing, tones} from 'theme';

export default function MenuItem({item, onPress}) {
  const {
    label,
    description,
    icon,
    count,
    isChecked,
    isSelected,
    isDestructive,
    isDisabled,
  } = item;
  const isToggle = isChecked !== undefined;
  const color = isDestructive ? tones.error.text : colors.text;

  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'menuitem'}
      aria-label={label}
      aria-checked={isChecked}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.item}
      pressedStyle={styles.pressed}>
      {isToggle && <CheckMark isChecked={isChecked} />}
      {icon && <Icon icon={icon} size={20} color={color} />}
      <View style={styles.labels}>
        <Text
          color={color}
          weight={isSelected ? 'medium' : 'regular'}
          numberOfLines={2}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" isSecondary>
            {description}
          </Text>
        ) : null}
      </View>
      {count !== undefined && (
        <Text variant="caption" isSecondary>
          {count}
        </Text>
      )}
      {isSelected && <Icon icon={Check} size={18} color={colors.accentText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  pressed: {backgroundColor: colors.background},
  labels: {flex: 1},
});
