import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform, Pressable, StyleSheet, Text, View} from 'react-native';
import {formatDate} from 'localization/format';
import {colors, radii, sizes, spacing, typography} from 'theme';

/** A field that shows `value` (a Date) and opens the system's calendar. */
export default function DatePicker({value, onChange, label}) {
  const pickerProps = {
    value,
    mode: 'date',
    onValueChange: (event, date) => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.compactPicker}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accentColor={colors.accent}
          accessibilityLabel={label}
        />
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={formatDate(value)}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={({pressed}) => [styles.field, pressed && styles.pressedField]}>
      <Text style={styles.date}>{formatDate(value)}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compactPicker: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  field: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
  },
  pressedField: {backgroundColor: colors.background},
  date: {...typography.body, color: colors.text},
});
