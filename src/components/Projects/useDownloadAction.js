import {useState} from 'react';
import PasswordDialog from 'common/PasswordDialog';
import {showErrorToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {projectErrors} from 'localization/projects';
import {isPasswordError} from 'store/pdf/source';

/**
 * `run(action)` awaits `action(password)`, which may download a PDF. If the PDF is protected,
 * `passwordDialog` asks for its password and repeats the action. Other failures show as a toast.
 */
export function useDownloadAction(fileName, errorMessages = projectErrors) {
  const [lockedAction, setLockedAction] = useState(null);
  const {run, isBusy} = useAsyncAction(async action => {
    try {
      await action();
    } catch (error) {
      if (isPasswordError(error)) {
        setLockedAction(() => action);
      } else {
        showErrorToast(error, errorMessages);
      }
    }
  });

  const passwordDialog = lockedAction && (
    <PasswordDialog
      name={fileName}
      errorMessages={errorMessages}
      onSubmit={lockedAction}
      onClose={() => setLockedAction(null)}
    />
  );
  return {run, isBusy, passwordDialog};
}
