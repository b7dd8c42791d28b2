import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {projectsText} from 'localization/projects';

const PENDING = {icon: RefreshCw, tone: 'warning'};

const APPEARANCES = {
  checkingOut: PENDING,
  checkInPending: PENDING,
  uploadPending: PENDING,
  downloading: PENDING,
  pending: PENDING,
  checkedOut: {icon: Pencil, tone: 'information'},
  synced: {icon: Check, tone: 'success'},
  online: {icon: Cloud, tone: 'neutral'},
  locked: {icon: Lock, tone: 'neutral'},
  inSession: {icon: Radio, tone: 'success'},
  conflict: {icon: TriangleAlert, tone: 'error'},
  error: {icon: CircleAlert, tone: 'error'},
};

/** Returns the Badge props of a status from store/projectSync/status. */
export function getStatusBadge({name, holderName}) {
  return {...APPEARANCES[name], label: projectsText.statuses[name](holderName)};
}
