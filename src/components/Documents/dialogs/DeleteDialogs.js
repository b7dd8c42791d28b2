import {useDispatch, useSelector} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog';
import {showToast} from 'common/Toast';
import {commonText} from 'localization/common';
import {documentsErrors, documentsText} from 'localization/documents';
import {selectDirectoryContents} from 'store/documents/directoryTree';
import {deleteDirectory, deleteDocument} from 'store/documents/organize';

function DeleteDialog({entry, message, remove, onClose}) {
  const dispatch = useDispatch();

  async function deleteEntry() {
    await dispatch(remove(entry.id));
    showToast({text: documentsText.deleted(entry.name)});
  }

  return (
    <ConfirmDialog
      title={documentsText.deleteTitle(entry.name)}
      message={message}
      confirmLabel={commonText.delete}
      isDestructive
      errorMessages={documentsErrors}
      onConfirm={deleteEntry}
      onClose={onClose}
    />
  );
}

export function DeleteDocumentDialog({entry, onClose}) {
  return (
    <DeleteDialog
      entry={entry}
      message={documentsText.deleteDocumentMessage(entry.markupCount)}
      remove={deleteDocument}
      onClose={onClose}
    />
  );
}

export function DeleteDirectoryDialog({entry, onClose}) {
  const {documents} = useSelector(state =>
    selectDirectoryContents(state, entry.id),
  );
  const markupCount = documents.reduce(
    (total, document) => total + (document.markupCount ?? 0),
    0,
  );
  return (
    <DeleteDialog
      entry={entry}
      message={documentsText.deleteDirectoryMessage(
        documents.length,
        markupCount,
      )}
      remove={deleteDirectory}
      onClose={onClose}
    />
  );
}
