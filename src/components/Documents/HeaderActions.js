import {StyleSheet} from 'react-native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import {useLayout} from 'hooks/useLayout';
import {documentsText} from 'localization/documents';
import {colors} from 'theme';

export default function HeaderActions({onNewDirectory, onImport}) {
  const {isPhone} = useLayout();
  return isPhone ? (
    <>
      <IconButton
        isOutlined
        icon={FolderPlus}
        size={20}
        label={documentsText.newDirectory}
        onPress={onNewDirectory}
      />
      <IconButton
        icon={Plus}
        color={colors.textInverse}
        label={documentsText.importPdf}
        onPress={onImport}
        style={styles.primary}
      />
    </>
  ) : (
    <>
      <Button
        variant="secondary"
        icon={FolderPlus}
        label={documentsText.newDirectory}
        onPress={onNewDirectory}
      />
      <Button icon={Plus} label={documentsText.importPdf} onPress={onImport} />
    </>
  );
}

const styles = StyleSheet.create({
  primary: {backgroundColor: colors.accent},
});
