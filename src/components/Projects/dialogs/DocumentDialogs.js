import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog';
import PasswordDialog from 'common/PasswordDialog';
import {commonText} from 'localization/common';
import {describeError} from 'localization/errors';
import {projectErrors, projectsText} from 'localization/projects';
import {deleteDocument} from 'store/documents/organize';
import {selectIsOnline} from 'store/network/slice';
import {isPasswordError} from 'store/pdf/source';
import {downloadFile} from 'store/projectSync/downloadFile';
import {hasEditedPdf} from 'store/projectSync/remote';
import {syncDocument} from 'store/projectSync/syncDocument';
import {
  checkInDocument,
  checkOutFile,
  undoCheckout,
} from 'store/projectSync/thunks';

// Each dialog receives `{entry, onClose}`, where `entry` is a project document.

export function ProjectConfirmDialog({createThunk, ...dialogProps}) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      errorMessages={projectErrors}
      onConfirm={() => dispatch(createThunk())}
      {...dialogProps}
    />
  );
}

export function CheckOutDialog({entry, onClose}) {
  const {projectId, fileId} = entry.remote;
  return (
    <ProjectConfirmDialog
      title={projectsText.checkOutTitle(entry.name)}
      message={projectsText.checkOutMessage}
      confirmLabel={projectsText.checkOut}
      createThunk={() => checkOutFile({projectId, fileId})}
      onClose={onClose}
    />
  );
}

export function CheckInDialog({entry, onClose}) {
  const isOnline = useSelector(selectIsOnline);
  return (
    <ProjectConfirmDialog
      title={projectsText.checkInTitle(entry.name)}
      message={
        isOnline
          ? projectsText.checkInMessage
          : projectsText.checkInOfflineMessage
      }
      confirmLabel={projectsText.checkIn}
      createThunk={() => checkInDocument(entry.id)}
      onClose={onClose}
    />
  );
}

export function UndoCheckoutDialog({entry, onClose}) {
  return (
    <ProjectConfirmDialog
      title={projectsText.undoCheckoutTitle(entry.name)}
      message={projectsText.undoCheckoutMessage({
        changeCount: entry.pendingCount,
        hasEditedPages: hasEditedPdf(entry),
      })}
      confirmLabel={projectsText.undoCheckout}
      isDestructive
      createThunk={() => undoCheckout(entry.id)}
      onClose={onClose}
    />
  );
}

export function RemoveDownloadDialog({entry, onClose}) {
  return (
    <ProjectConfirmDialog
      title={projectsText.removeDownloadTitle(entry.name)}
      message={projectsText.removeDownloadMessage}
      confirmLabel={projectsText.remove}
      createThunk={() => deleteDocument(entry.id)}
      onClose={onClose}
    />
  );
}

export function SyncErrorDialog({entry, onClose}) {
  const dispatch = useDispatch();
  const {projectId, fileId, errorCode} = entry.remote;
  const [isPasswordNeeded, setIsPasswordNeeded] = useState(false);
  const storedError = {code: errorCode, details: {}};

  async function retrySync() {
    try {
      await dispatch(syncDocument(entry.id));
    } catch (error) {
      setIsPasswordNeeded(isPasswordError(error));
      throw error;
    }
  }

  const passwordDialog = (
    <PasswordDialog
      name={entry.name}
      errorMessages={projectErrors}
      onSubmit={password =>
        dispatch(downloadFile({projectId, fileId, password}))
      }
      onClose={onClose}
    />
  );
  if (isPasswordError(storedError)) {
    return passwordDialog;
  }
  return (
    <ConfirmDialog
      title={projectsText.syncErrorTitle(entry.name)}
      message={describeError(storedError, projectErrors)}
      confirmLabel={commonText.retry}
      errorMessages={projectErrors}
      onConfirm={retrySync}
      onClose={onClose}>
      {isPasswordNeeded && passwordDialog}
    </ConfirmDialog>
  );
}
