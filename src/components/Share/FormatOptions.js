import {StyleSheet, View} from 'react-native';
import CheckMark from 'common/Checkbox/CheckMark';
import IconTile from 'common/IconTile';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {exportText} from 'localization/export';
import {colors, radii, spacing} from 'theme';

function FormatOption({option, isSelected, onPress}) {
  const {icon, title, description, unavailableReason} = option;
  const isDisabled = Boolean(unavailableReason);
  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={unavailableReason ?? description}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && styles.selected,
        isDisabled && styles.unavailable,
      ]}>
      <IconTile icon={icon} tone={isSelected ? 'accent' : 'neutral'} />
      <View style={styles.labels}>
        <Text variant="label" isSecondary={isDisabled}>
          {title}
        </Text>
        <Text variant="caption" isSecondary>
          {unavailableReason ?? description}
        </Text>
      </View>
      {!isDisabled && <CheckMark isChecked={isSelected} isRound />}
    </Touchable>
  );
}

/** `options` is `[{value, icon, title, description, unavailableReason}]`. */
export default function FormatOptions({options, value, onChange}) {
  return (
    <View role="radiogroup" aria-label={exportText.format} style={styles.group}>
      {options.map(option => (
        <FormatOption
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentWash},
  unavailable: {backgroundColor: colors.background},
  labels: {flex: 1},
});
