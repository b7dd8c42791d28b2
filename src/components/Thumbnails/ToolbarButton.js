import {StyleSheet} from 'react-native';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, spacing} from 'theme';

export default function ToolbarButton({
  icon,
  label,
  color = colors.text,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon icon={icon} color={color} />
      <Text
        variant="rail"
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 52,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});
