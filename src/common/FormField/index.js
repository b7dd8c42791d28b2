import {useController} from 'react-hook-form';
import TextField from 'common/TextField';

/** A TextField bound to the react-hook-form field `name`. */
export default function FormField({control, name, ...textFieldProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
