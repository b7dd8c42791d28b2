import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import {commonText} from 'localization/common';

/** A dialog that submits `form`, a result of useActionForm. */
export default function MeasureFormDialog({
  form,
  submitLabel,
  onClose,
  children,
  ...dialogProps
}) {
  return (
    <Dialog
      width={460}
      onClose={onClose}
      hasUnsavedInput={form.formState.isDirty}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {label: submitLabel, isBusy: form.isBusy, onPress: form.submit},
      ]}
      {...dialogProps}>
      {children}
      <ErrorBanner error={form.error} />
    </Dialog>
  );
}
