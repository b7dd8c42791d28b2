import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {createNameSchema} from 'common/createNameSchema';
import Dialog from 'common/Dialog';
import FormField from 'common/FormField';
import Text from 'common/Text';
import {commonText} from 'localization/common';
import {describeError} from 'localization/errors';

const nameSchema = createNameSchema();

/**
 * Asks for one value, validated by the zod `schema`. Awaits `onSubmit(value)`, then calls
 * `onClose`; a rejection is shown under the field. `fieldProps` go to TextField.
 */
export default function PromptDialog({
  message,
  label = commonText.name,
  initialValue = '',
  schema = nameSchema,
  submitLabel = commonText.save,
  cancelLabel = commonText.cancel,
  isDestructive = false,
  errorMessages,
  fieldProps,
  onSubmit,
  onClose,
  ...dialogProps
}) {
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {value: initialValue},
    resolver: zodResolver(z.object({value: schema})),
  });

  const submitForm = handleSubmit(async ({value}) => {
    try {
      await onSubmit(value);
      onClose();
    } catch (error) {
      setError('value', {message: describeError(error, errorMessages)});
    }
  });

  return (
    <Dialog
      width={440}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      actions={[
        {label: cancelLabel, variant: 'secondary', onPress: onClose},
        {
          label: submitLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          isBusy: formState.isSubmitting,
          onPress: submitForm,
        },
      ]}
      {...dialogProps}>
      {message ? <Text isSecondary>{message}</Text> : null}
      <FormField
        control={control}
        name="value"
        label={label}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
        {...fieldProps}
      />
    </Dialog>
  );
}
