import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, sizes, spacing} from 'theme';

/** `trailing` is outside the pressable area, so it can hold its own controls. */
export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isSelected,
  onPress,
  style,
  ...touchableProps
}) {
  const content = (
    <>
      {icon && (
        <Icon
          icon={icon}
          color={isSelected ? colors.accentText : colors.textSecondary}
        />
      )}
      {leading}
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" isSecondary numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      {onPress ? (
        <Touchable
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.content}
          {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', borderRadius: radii.field},
  selected: {backgroundColor: colors.accentWash},
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  labels: {flex: 1},
});
