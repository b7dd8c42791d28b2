import {StyleSheet} from 'react-native';
import Icon from 'common/Icon';
import Touchable from 'common/Touchable';
import {colors, radii, sizes} from 'theme';

export default function IconButton({
  icon,
  label,
  isPrimary = false,
  color = isPrimary ? colors.textInverse : colors.text,
  size,
  isActive,
  isOutlined = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      style={[
        styles.button,
        isOutlined && styles.outlined,
        isPrimary && styles.primary,
        isActive && styles.active,
        style,
      ]}
      {...touchableProps}>
      <Icon
        icon={icon}
        size={size}
        color={isActive ? colors.accentText : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primary: {backgroundColor: colors.accent},
  active: {backgroundColor: colors.accentTint},
});
