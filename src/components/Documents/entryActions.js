import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {commonText} from 'localization/common';
import {documentsText} from 'localization/documents';
import {
  DeleteDirectoryDialog,
  DeleteDocumentDialog,
} from './dialogs/DeleteDialogs';
import {MoveDirectoryDialog, MoveDocumentDialog} from './dialogs/MoveDialogs';
import {
  RenameDirectoryDialog,
  RenameDocumentDialog,
} from './dialogs/NameDialogs';

const RENAME = {label: commonText.rename, icon: Pencil};
const MOVE = {label: documentsText.move, icon: FolderInput};
const DELETE = {
  label: commonText.delete,
  icon: Trash,
  isDestructive: true,
  hasDivider: true,
};

export const DOCUMENT_ACTIONS = [
  {...RENAME, Dialog: RenameDocumentDialog},
  {...MOVE, Dialog: MoveDocumentDialog},
  {...DELETE, Dialog: DeleteDocumentDialog},
];

export const DIRECTORY_ACTIONS = [
  {...RENAME, Dialog: RenameDirectoryDialog},
  {...MOVE, Dialog: MoveDirectoryDialog},
  {...DELETE, Dialog: DeleteDirectoryDialog},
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
