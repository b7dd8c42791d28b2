import {useDispatch} from 'react-redux';
import PromptDialog from 'common/PromptDialog';
import {commonText} from 'localization/common';
import {documentsErrors, documentsText} from 'localization/documents';
import {
  createDirectory,
  renameDirectory,
  renameDocument,
} from 'store/documents/organize';

function RenameDialog({title, entry, rename, onClose}) {
  const dispatch = useDispatch();
  return (
    <PromptDialog
      title={title}
      initialValue={entry.name}
      submitLabel={commonText.rename}
      errorMessages={documentsErrors}
      onSubmit={name => dispatch(rename(entry.id, name))}
      onClose={onClose}
    />
  );
}

export function RenameDocumentDialog(props) {
  return (
    <RenameDialog
      title={documentsText.renameDocument}
      rename={renameDocument}
      {...props}
    />
  );
}

export function RenameDirectoryDialog(props) {
  return (
    <RenameDialog
      title={documentsText.renameDirectory}
      rename={renameDirectory}
      {...props}
    />
  );
}

/** `entry` is the parent directory, or undefined at the top level. */
export function NewDirectoryDialog({entry, onClose}) {
  const dispatch = useDispatch();
  return (
    <PromptDialog
      title={documentsText.newDirectory}
      submitLabel={commonText.create}
      errorMessages={documentsErrors}
      onSubmit={name =>
        dispatch(createDirectory({parentId: entry?.id ?? null, name}))
      }
      onClose={onClose}
    />
  );
}
