import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import KeyRound from 'lucide-react-native/icons/key-round';
import Package from 'lucide-react-native/icons/package';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {connectionsText} from 'localization/connections';

export const PROVIDER_ICONS = {
  dropbox: Cloud,
  box: Package,
  sharefile: FolderSync,
  webdav: Server,
};

const STATE_APPEARANCES = {
  synced: {icon: Check, tone: 'success'},
  pending: {icon: RefreshCw, tone: 'warning'},
  conflict: {icon: TriangleAlert, tone: 'error'},
  error: {icon: CircleAlert, tone: 'error'},
  syncing: {icon: RefreshCw, tone: 'information'},
  expired: {icon: KeyRound, tone: 'error'},
};

/** Returns the Badge props of a document's or a connection's state. */
export function getSyncBadge(state) {
  return {...STATE_APPEARANCES[state], label: connectionsText.states[state]};
}
