import {StyleSheet, View} from 'react-native';
import Chip from 'common/Chip';
import {spacing} from 'theme';

/** One choice among `options` ([{value, label}]). `children` follow the chips in the same rows. */
export default function ChoiceChips({
  label,
  options,
  value,
  onChange,
  chipStyle,
  children,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={chipStyle}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
