import FilePlus from 'lucide-react-native/icons/file-plus';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import EmptyState from 'common/EmptyState';
import {documentsText} from 'localization/documents';

export default function EmptyListing({
  query,
  isFiltered,
  isInDirectory,
  onShowAll,
  onImport,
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
      message={isInDirectory ? documentsText.emptyFolder : documentsText.empty}
      action={{label: documentsText.importFirst, icon: Plus, onPress: onImport}}
    />
  );
}
