import {useController} from 'react-hook-form';
import {Platform, StyleSheet, View} from 'react-native';
import SegmentedControl from 'common/SegmentedControl';
import TextField from 'common/TextField';
import {measureText} from 'localization/measure';
import {spacing} from 'theme';
import {
  changeInputFormat,
  formatParsedLength,
  getFormat,
  isImperialFormat,
  LENGTH_FORMAT_OPTIONS,
  parseLengthInput,
} from './lengthInput';

// A length needs quotes, slashes and spaces, which the decimal pad lacks.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** Edits the length input `name` of a form, and shows how its text is read. */
export default function LengthField({control, name, label, ...textFieldProps}) {
  const {field, fieldState} = useController({control, name});
  const {text, format} = field.value;
  const length = parseLengthInput(field.value);
  const example =
    measureText.lengthExample[isImperialFormat(format) ? 'imperial' : 'metric'];

  return (
    <View style={styles.field}>
      <TextField
        ref={field.ref}
        label={label}
        value={text}
        onChangeText={nextText => field.onChange({text: nextText, format})}
        error={fieldState.error?.message}
        hint={
          length.error
            ? example
            : measureText.parsedLength(formatParsedLength(length))
        }
        keyboardType={KEYBOARD_TYPE}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        {...textFieldProps}
      />
      <SegmentedControl
        label={measureText.unitOf(label)}
        options={LENGTH_FORMAT_OPTIONS}
        value={length.error ? format : getFormat(length)}
        onChange={nextFormat =>
          field.onChange(changeInputFormat(text, nextFormat))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: spacing.sm}});
