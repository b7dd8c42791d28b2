import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import CollapsibleButton from 'common/CollapsibleButton';
import {useLayout} from 'hooks/useLayout';
import {documentsText} from 'localization/documents';

export default function HeaderActions({onNewDirectory, onImport}) {
  const {isPhone} = useLayout();
  return (
    <>
      <CollapsibleButton
        isCollapsed={isPhone}
        variant="secondary"
        icon={FolderPlus}
        label={documentsText.newDirectory}
        onPress={onNewDirectory}
      />
      <CollapsibleButton
        isCollapsed={isPhone}
        icon={Plus}
        label={documentsText.importPdf}
        onPress={onImport}
      />
    </>
  );
}
