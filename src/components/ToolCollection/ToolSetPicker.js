import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from 'common/Chip';
import SectionLabel from 'common/SectionLabel';
import {toolsText} from 'localization/tools';
import {selectToolSets} from 'store/toolSets/selectors';
import {spacing} from 'theme';

/** Offers every set, and `suggestedSet` even when it does not exist yet. */
export default function ToolSetPicker({suggestedSet, value, onChange}) {
  const sets = useSelector(selectToolSets);
  const options = sets.some(set => set.id === suggestedSet.id)
    ? sets
    : [suggestedSet, ...sets];
  return (
    <View style={styles.picker}>
      <SectionLabel aria-hidden>{toolsText.set}</SectionLabel>
      <View role="radiogroup" aria-label={toolsText.set} style={styles.chips}>
        {options.map(set => (
          <Chip
            key={set.id}
            role="radio"
            label={set.name}
            isSelected={set.id === value.id}
            onPress={() => onChange(set)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.xs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
