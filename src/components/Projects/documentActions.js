import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo from 'lucide-react-native/icons/undo-2';
import {projectsText} from 'localization/projects';
import {hasProjectWork} from 'store/documents/organize';
import {canCheckOut, isCheckedOut} from 'store/projectSync/status';
import {isProjectDocument} from 'store/records/pendingRecords';
import {
  CheckInDialog,
  CheckOutDialog,
  RemoveDownloadDialog,
  SyncErrorDialog,
  UndoCheckoutDialog,
} from './dialogs/DocumentDialogs';

/** The menu of a downloaded project file, in the form that `getMenuItems` takes. */
export const PROJECT_DOCUMENT_ACTIONS = [
  {
    label: projectsText.showSyncError,
    icon: RefreshCw,
    Dialog: SyncErrorDialog,
    isAvailable: document =>
      isProjectDocument(document) && Boolean(document.remote.errorCode),
  },
  {
    label: projectsText.checkOut,
    icon: Pencil,
    Dialog: CheckOutDialog,
    isAvailable: canCheckOut,
  },
  {
    label: projectsText.checkIn,
    icon: CloudUpload,
    Dialog: CheckInDialog,
    isAvailable: isCheckedOut,
  },
  {
    label: projectsText.undoCheckout,
    icon: Undo,
    Dialog: UndoCheckoutDialog,
    isAvailable: isCheckedOut,
  },
  {
    label: projectsText.removeDownload,
    icon: CloudOff,
    Dialog: RemoveDownloadDialog,
    isAvailable: document =>
      isProjectDocument(document) && !hasProjectWork(document),
  },
];
