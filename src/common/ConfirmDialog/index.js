import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import Text from 'common/Text';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {commonText} from 'localization/common';

/** Awaits `onConfirm`, then calls `onClose`. A rejection is shown in the dialog, which stays open. */
export default function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
  isDestructive = false,
  errorMessages,
  onConfirm,
  onClose,
  children,
  ...dialogProps
}) {
  const {run, isBusy, error} = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Dialog
      width={440}
      onClose={onClose}
      actions={[
        {label: cancelLabel, variant: 'secondary', onPress: onClose},
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          isBusy,
          onPress: run,
        },
      ]}
      {...dialogProps}>
      <Text isSecondary>{message}</Text>
      {children}
      <ErrorBanner error={error} messages={errorMessages} />
    </Dialog>
  );
}
