import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {connectionsText} from 'localization/connections';
import {getSyncState} from 'store/storageSync/status';
import SyncProblemDialog from './SyncProblemDialog';

export const STORAGE_DOCUMENT_ACTIONS = [
  {
    label: connectionsText.resolveConflict,
    icon: TriangleAlert,
    Dialog: SyncProblemDialog,
    isAvailable: document => getSyncState(document) === 'conflict',
  },
  {
    label: connectionsText.showSyncError,
    icon: CircleAlert,
    Dialog: SyncProblemDialog,
    isAvailable: document => getSyncState(document) === 'error',
  },
];
