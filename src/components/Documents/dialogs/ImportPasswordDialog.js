import {useDispatch} from 'react-redux';
import {z} from 'zod';
import Dialog from 'common/Dialog';
import FormField from 'common/FormField';
import Text from 'common/Text';
import {useActionForm} from 'hooks/useActionForm';
import {documentsText} from 'localization/documents';
import {describeError} from 'localization/errors';
import {pdfErrors} from 'localization/pdf';
import {retryImport} from 'store/imports/thunks';

const schema = z.object({
  password: z.string().min(1, documentsText.passwordMissing),
});

export default function ImportPasswordDialog({job, onSkip}) {
  const dispatch = useDispatch();
  const {control, formState, submit} = useActionForm({
    schema,
    defaultValues: {password: ''},
    onSubmit: ({password}) => dispatch(retryImport(job.id, password)),
  });
  const rejection =
    job.error.code === 'wrongPassword' && !formState.isDirty
      ? {error: describeError(job.error, pdfErrors)}
      : {};

  return (
    <Dialog
      title={documentsText.passwordTitle}
      width={440}
      hasUnsavedInput={formState.isDirty}
      onClose={onSkip}
      actions={[
        {label: documentsText.skip, variant: 'secondary', onPress: onSkip},
        {label: documentsText.unlock, onPress: submit},
      ]}>
      <Text isSecondary>{documentsText.passwordMessage(job.file.name)}</Text>
      <FormField
        control={control}
        name="password"
        label={documentsText.password}
        isPassword
        autoFocus
        onSubmitEditing={submit}
        {...rejection}
      />
    </Dialog>
  );
}
