import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import DeleteSyncedDialog from 'components/Connections/DeleteSyncedDialog';
import {STORAGE_DOCUMENT_ACTIONS} from 'components/Connections/documentActions';
import {PROJECT_DOCUMENT_ACTIONS} from 'components/Projects/documentActions';
import {commonText} from 'localization/common';
import {documentsText} from 'localization/documents';
import {isStorageEntry} from 'store/storageSync/status';
import {
  DeleteDirectoryDialog,
  DeleteDocumentDialog,
} from './dialogs/DeleteDialogs';
import {MoveDirectoryDialog, MoveDocumentDialog} from './dialogs/MoveDialogs';
import {
  RenameDirectoryDialog,
  RenameDocumentDialog,
} from './dialogs/NameDialogs';

// The project decides the names and locations of its files and directories.
const isOutsideProject = entry => entry.remote?.kind !== 'project';

const RENAME = {
  label: commonText.rename,
  icon: Pencil,
  isAvailable: isOutsideProject,
};
const MOVE = {
  label: documentsText.move,
  icon: FolderInput,
  isAvailable: isOutsideProject,
};
const DELETE = {
  label: commonText.delete,
  icon: Trash,
  isDestructive: true,
  hasDivider: true,
};
const DELETE_SYNCED = {
  ...DELETE,
  Dialog: DeleteSyncedDialog,
  isAvailable: isStorageEntry,
};

export const DOCUMENT_ACTIONS = [
  ...PROJECT_DOCUMENT_ACTIONS,
  ...STORAGE_DOCUMENT_ACTIONS,
  {...RENAME, Dialog: RenameDocumentDialog},
  {...MOVE, Dialog: MoveDocumentDialog},
  {
    ...DELETE,
    Dialog: DeleteDocumentDialog,
    isAvailable: document => !document.remote,
  },
  DELETE_SYNCED,
];

export const DIRECTORY_ACTIONS = [
  {...RENAME, Dialog: RenameDirectoryDialog},
  {...MOVE, Dialog: MoveDirectoryDialog},
  {
    ...DELETE,
    Dialog: DeleteDirectoryDialog,
    isAvailable: directory => !isStorageEntry(directory),
  },
  DELETE_SYNCED,
];

/**
 * An action is a Menu item with a `Dialog`, which receives `{entry, onClose}`, and an optional
 * `isAvailable(entry)`. An entry is a document or a directory.
 */
export function getMenuItems(actions, entry, openDialog) {
  return actions
    .filter(action => action.isAvailable?.(entry) ?? true)
    .map(({Dialog, ...item}) => ({
      ...item,
      onPress: () => openDialog({Dialog, entry}),
    }));
}
