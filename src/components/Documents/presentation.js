import Building from 'lucide-react-native/icons/building-2';
import FileLock from 'lucide-react-native/icons/file-lock';
import Folder from 'lucide-react-native/icons/folder';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import {getSyncBadge, PROVIDER_ICONS} from 'components/Connections/appearance';
import {getStatusBadge} from 'components/Projects/statusBadges';
import {connectionsText} from 'localization/connections';
import {documentsText} from 'localization/documents';
import {mediaText} from 'localization/media';
import {projectsText} from 'localization/projects';
import {ROUTES} from 'navigation/routes';
import {getProjectStatus} from 'store/projectSync/status';
import {isProjectDocument} from 'store/records/pendingRecords';
import {getSyncState, isStorageEntry} from 'store/storageSync/status';

/**
 * How each `document.kind` is shown and opened. `placeholderIcon` stands in for a missing
 * thumbnail: a PDF has none only when it needs a password.
 */
export const DOCUMENT_KINDS = {
  pdf: {
    placeholderIcon: FileLock,
    getSummary: documentsText.pdfSummary,
    routeName: ROUTES.viewer,
  },
  photo: {getSummary: mediaText.photoSummary, routeName: ROUTES.mediaViewer},
  video: {getSummary: mediaText.videoSummary, routeName: ROUTES.mediaViewer},
};

export function openDocument(navigation, document) {
  navigation.navigate(DOCUMENT_KINDS[document.kind].routeName, {
    documentId: document.id,
  });
}

/** Returns the Badge props that say where a document is kept. */
export function getDocumentBadge(document, {isPhone}) {
  if (isProjectDocument(document)) {
    return getStatusBadge(getProjectStatus(document));
  }
  if (isStorageEntry(document)) {
    return getSyncBadge(getSyncState(document));
  }
  if (document.isConflictCopy) {
    return getStatusBadge({name: 'conflict'});
  }
  return isPhone
    ? {icon: Smartphone, label: documentsText.onThisPhone}
    : {icon: Tablet, label: documentsText.onThisTablet};
}

export function getDirectoryAppearance(
  directory,
  {documentCount, lastSyncAt, isUnsynced},
) {
  if (isStorageEntry(directory) && directory.parentId === null) {
    const {provider} = directory.remote;
    return {
      icon: PROVIDER_ICONS[provider],
      subtitle: connectionsText.directorySummary(provider, lastSyncAt),
    };
  }
  if (directory.remote?.kind === 'project' && directory.parentId === null) {
    return {
      icon: Building,
      subtitle: projectsText.directorySummary(documentCount),
    };
  }
  return {
    icon: Folder,
    subtitle: isUnsynced
      ? connectionsText.notSynced
      : documentsText.documentCount(documentCount),
  };
}
