import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {ActivityIndicator, FlatList, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button';
import ListRow from 'common/ListRow';
import {useOpenSession} from 'components/Sessions/useOpenSession';
import {sessionsText} from 'localization/sessions';
import {stopFollowing} from 'store/sessions/follow';
import {listSessionFiles} from 'store/sessions/selectors';
import {colors, spacing} from 'theme';
import AddDocumentsDialog from './AddDocumentsDialog';

function FileRow({sessionId, file, isOpen}) {
  const dispatch = useDispatch();
  const {openSession, isBusy, passwordDialog} = useOpenSession(file.name);

  function openFile() {
    dispatch(stopFollowing());
    openSession(sessionId, file.id);
  }

  return (
    <>
      <ListRow
        icon={FileText}
        title={file.name}
        subtitle={sessionsText.sheetCount(file.pageIds.length)}
        isSelected={isOpen}
        trailing={isBusy && <ActivityIndicator color={colors.accent} />}
        onPress={isOpen ? undefined : openFile}
      />
      {passwordDialog}
    </>
  );
}

export default function FilesTab({documentId, session}) {
  const [isAdding, setIsAdding] = useState(false);
  const canAdd = session.isActive && session.permissions.addDocuments;

  return (
    <>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={listSessionFiles(session)}
        renderItem={({item}) => (
          <FileRow
            sessionId={session.id}
            file={item}
            isOpen={item.id === documentId}
          />
        )}
        style={styles.list}
      />
      {canAdd && (
        <Button
          variant="secondary"
          icon={Plus}
          label={sessionsText.addDocument}
          onPress={() => setIsAdding(true)}
        />
      )}
      {canAdd && isAdding && (
        <AddDocumentsDialog
          session={session}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.sm},
});
