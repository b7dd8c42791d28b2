import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import FormField from 'common/FormField';
import SectionLabel from 'common/SectionLabel';
import SegmentedControl from 'common/SegmentedControl';
import {exportText} from 'localization/export';
import {spacing} from 'theme';

/** Edits the form's `pageScope` and `pageRange`. */
export default function PageChooser({control, pageCount}) {
  const {field} = useController({control, name: 'pageScope'});
  return (
    <View style={styles.chooser}>
      <SectionLabel>{exportText.pages}</SectionLabel>
      <SegmentedControl
        label={exportText.pages}
        options={[
          {value: 'all', label: exportText.allPages(pageCount)},
          {value: 'current', label: exportText.currentPage},
          {value: 'range', label: exportText.chosenPages},
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'range' && (
        <FormField
          control={control}
          name="pageRange"
          label={exportText.pageRange}
          hint={exportText.pageRangeHint}
          autoFocus
          autoCorrect={false}
          inputMode="text"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: {gap: spacing.sm},
});
