import {useDispatch, useSelector} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog';
import {showToast} from 'common/Toast';
import {commonText} from 'localization/common';
import {connectionsText} from 'localization/connections';
import {documentsErrors, documentsText} from 'localization/documents';
import {deleteSyncedEntry} from 'store/connections/thunks';
import {selectDirectoryContents} from 'store/documents/directoryTree';
import {hasLocalChanges, isStorageEntry} from 'store/storageSync/status';

/** `entry` is a synced document or directory. */
export default function DeleteSyncedDialog({entry, onClose}) {
  const dispatch = useDispatch();
  const {documents} = useSelector(state =>
    selectDirectoryContents(state, entry.id),
  );
  const unsyncedCount = (entry.kind ? [entry] : documents).filter(
    document => !isStorageEntry(document) || hasLocalChanges(document),
  ).length;

  async function deleteEntry() {
    await dispatch(deleteSyncedEntry(entry));
    showToast({text: documentsText.deleted(entry.name)});
  }

  return (
    <ConfirmDialog
      title={documentsText.deleteTitle(entry.name)}
      message={connectionsText.deleteMessage(
        entry.remote.provider,
        unsyncedCount,
      )}
      confirmLabel={commonText.delete}
      isDestructive
      errorMessages={documentsErrors}
      onConfirm={deleteEntry}
      onClose={onClose}
    />
  );
}
