import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import {useDispatch, useSelector} from 'react-redux';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import Icon from 'common/Icon';
import IconButton from 'common/IconButton';
import IconTile from 'common/IconTile';
import ListRow from 'common/ListRow';
import Text from 'common/Text';
import {showErrorToast, showToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {commonText} from 'localization/common';
import {documentsErrors, documentsText} from 'localization/documents';
import {selectChildDirectories} from 'store/documents/directoryTree';
import {moveDirectory, moveDocument} from 'store/documents/organize';
import {selectDirectory} from 'store/documents/selectors';
import {colors, spacing} from 'theme';

function MoveDialog({entry, sourceId, move, onClose}) {
  const dispatch = useDispatch();
  const [targetId, setTargetId] = useState(sourceId);
  const target = useSelector(state => selectDirectory(state, targetId));
  const children = useSelector(state =>
    selectChildDirectories(state, targetId),
  ).filter(directory => directory.id !== entry.id && !directory.remote);
  const targetName = target?.name ?? documentsText.title;

  const {run, isBusy, error} = useAsyncAction(async () => {
    await dispatch(move(entry.id, targetId));
    onClose();
    showToast({
      text: documentsText.moved(entry.name, targetName),
      onUndo: () =>
        dispatch(move(entry.id, sourceId)).catch(undoError =>
          showErrorToast(undoError, documentsErrors),
        ),
    });
  });

  return (
    <Dialog
      title={documentsText.moveTitle(entry.name)}
      subtitle={targetName}
      height={460}
      leading={
        target && (
          <IconButton
            icon={ChevronLeft}
            label={documentsText.parentDirectory}
            isOutlined
            onPress={() => setTargetId(target.parentId)}
          />
        )
      }
      contentStyle={styles.list}
      onClose={onClose}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {
          label: documentsText.moveHere,
          isBusy,
          isDisabled: targetId === sourceId,
          onPress: run,
        },
      ]}>
      <ErrorBanner error={error} messages={documentsErrors} />
      {children.map(directory => (
        <ListRow
          key={directory.id}
          title={directory.name}
          leading={<IconTile icon={Folder} size={36} />}
          trailing={
            <Icon icon={ChevronRight} size={18} color={colors.textSecondary} />
          }
          onPress={() => setTargetId(directory.id)}
        />
      ))}
      {children.length === 0 && (
        <Text isSecondary align="center" style={styles.empty}>
          {documentsText.noSubdirectories}
        </Text>
      )}
    </Dialog>
  );
}

export function MoveDocumentDialog({entry, onClose}) {
  return (
    <MoveDialog
      entry={entry}
      sourceId={entry.directoryId}
      move={moveDocument}
      onClose={onClose}
    />
  );
}

export function MoveDirectoryDialog({entry, onClose}) {
  return (
    <MoveDialog
      entry={entry}
      sourceId={entry.parentId}
      move={moveDirectory}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: 0},
  empty: {marginVertical: 'auto', padding: spacing.xl},
});
