import Send from 'lucide-react-native/icons/send';
import {StyleSheet} from 'react-native';
import IconButton from 'common/IconButton';
import TextField from 'common/TextField';
import {colors, sizes} from 'theme';

/** A field with a send button. It grows to `rows` once it has text. Other props go to TextField. */
export default function MessageComposer({
  label,
  sendLabel,
  value,
  rows,
  isSending = false,
  onSend,
  ...fieldProps
}) {
  const isEmpty = value.trim() === '';
  return (
    <TextField
      multiline
      rows={value === '' ? 1 : rows}
      aria-label={label}
      placeholder={label}
      value={value}
      inputStyle={styles.input}
      trailing={
        <IconButton
          icon={Send}
          size={20}
          label={sendLabel}
          color={isEmpty ? colors.text : colors.accent}
          isDisabled={isEmpty || isSending}
          onPress={onSend}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: sizes.touchTarget, maxHeight: 120},
});
