import {StyleSheet, View} from 'react-native';
import TextField from 'common/TextField';
import {toolsText} from 'localization/tools';
import {MAX_FIELD_LENGTH} from 'markup/schemas';
import {getSymbolFields} from 'markup/symbols/fields';
import {spacing} from 'theme';

const INPUT_PROPS = {
  maxLength: MAX_FIELD_LENGTH,
  autoCapitalize: 'characters',
  autoCorrect: false,
};

/** The text that a symbol or a stamp shows. `item` is a markup or a template; `onChange` receives its new `properties`. */
export default function SymbolFields({item, onChange}) {
  const {properties} = item;
  const fields = getSymbolFields(item);

  if (item.type === 'stamp') {
    return (
      <TextField
        {...INPUT_PROPS}
        label={toolsText.stampText}
        value={properties.title}
        onChangeText={title => onChange({...properties, title})}
      />
    );
  }
  return fields.length === 0 ? null : (
    <View style={styles.row}>
      {fields.map(({name, value}) => (
        <TextField
          {...INPUT_PROPS}
          key={name}
          label={toolsText.fieldLabel(name)}
          value={value}
          onChangeText={text =>
            onChange({
              ...properties,
              fields: {...properties.fields, [name]: text},
            })
          }
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  field: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
});
