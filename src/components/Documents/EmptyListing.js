import FilePlus from 'lucide-react-native/icons/file-plus';
import Folder from 'lucide-react-native/icons/folder';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import EmptyState from 'common/EmptyState';
import {connectionsText} from 'localization/connections';
import {documentsText} from 'localization/documents';

export default function EmptyListing({
  query,
  isFiltered,
  isInDirectory,
  onShowAll,
  onImport,
  onConnect,
}) {
  if (query !== '' || isFiltered) {
    return (
      <EmptyState
        icon={Search}
        message={
          query === ''
            ? documentsText.noFilterMatches
            : documentsText.noMatches(query)
        }
        action={{
          label: documentsText.showAll,
          variant: 'secondary',
          onPress: onShowAll,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={isInDirectory ? Folder : FilePlus}
      message={
        isInDirectory ? documentsText.emptyDirectory : documentsText.empty
      }
      action={{label: documentsText.importFirst, icon: Plus, onPress: onImport}}
      secondaryAction={
        !isInDirectory && {
          label: connectionsText.connectStorage,
          icon: Plug,
          onPress: onConnect,
        }
      }
    />
  );
}
