import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import {commonText} from 'localization/common';

/**
 * A dialog that submits `form`, a result of useActionForm. The backdrop never closes it,
 * because it opens under a finger that may still be double-tapping the sheet.
 */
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
      hasUnsavedInput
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
