import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useSelector} from 'react-redux';
import Checkbox from 'common/Checkbox';
import Dialog from 'common/Dialog';
import IconButton from 'common/IconButton';
import Menu from 'common/Menu';
import {showToast} from 'common/Toast';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {commonText} from 'localization/common';
import {listText} from 'localization/markupsList';
import {selectDocumentAccess} from 'store/documents/access';
import {selectColumns} from 'store/markupsList/selectors';
import {
  deleteCustomColumn,
  moveColumn,
  saveCustomColumn,
  setColumnVisibility,
} from 'store/markupsList/thunks';
import {colors} from 'theme';
import CustomColumnDialog from './CustomColumnDialog';

const MAX_CUSTOM_COLUMN_COUNT = 50;

export default function ColumnsDialog({documentId, onClose}) {
  const dispatchEdit = useEditDispatch();
  const columns = useSelector(state => selectColumns(state, documentId));
  const {canMarkup} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const [editedDefinition, setEditedDefinition] = useState(null);
  const visibleCount = columns.filter(column => column.isVisible).length;
  const isAtColumnLimit =
    columns.filter(column => column.definition).length >=
    MAX_CUSTOM_COLUMN_COUNT;

  async function deleteColumn(definition) {
    if (await dispatchEdit(deleteCustomColumn(documentId, definition))) {
      showToast({
        text: listText.columnDeleted(definition.name),
        onUndo: () => dispatchEdit(saveCustomColumn(documentId, definition)),
      });
    }
  }

  function renderColumn({id, label, isVisible, definition}, index) {
    const arrowProps = {size: 20, color: colors.textSecondary};
    return (
      <View key={id} style={styles.row}>
        <Checkbox
          label={label}
          description={listText.columnKinds[definition?.kind]}
          value={isVisible}
          isDisabled={isVisible && visibleCount === 1}
          onChange={value =>
            dispatchEdit(setColumnVisibility(documentId, id, value))
          }
          style={styles.checkbox}
        />
        {definition && canMarkup && (
          <Menu
            label={listText.actionsFor(label)}
            items={[
              {
                label: listText.editColumn,
                icon: Pencil,
                onPress: () => setEditedDefinition(definition),
              },
              {
                label: commonText.delete,
                icon: Trash,
                isDestructive: true,
                onPress: () => deleteColumn(definition),
              },
            ]}
          />
        )}
        <IconButton
          icon={ChevronUp}
          label={listText.moveUp(label)}
          isDisabled={index === 0}
          onPress={() => dispatchEdit(moveColumn(documentId, id, index - 1))}
          {...arrowProps}
        />
        <IconButton
          icon={ChevronDown}
          label={listText.moveDown(label)}
          isDisabled={index === columns.length - 1}
          onPress={() => dispatchEdit(moveColumn(documentId, id, index + 1))}
          {...arrowProps}
        />
      </View>
    );
  }

  return (
    <Dialog
      title={listText.columns}
      subtitle={
        canMarkup && isAtColumnLimit
          ? listText.columnLimit(MAX_CUSTOM_COLUMN_COUNT)
          : undefined
      }
      contentStyle={styles.list}
      onClose={onClose}
      actions={[
        canMarkup && {
          label: listText.addColumn,
          icon: Plus,
          variant: 'secondary',
          isDisabled: isAtColumnLimit,
          onPress: () => setEditedDefinition({}),
        },
        {label: commonText.done, onPress: onClose},
      ]}>
      {columns.map(renderColumn)}
      {editedDefinition && (
        <CustomColumnDialog
          documentId={documentId}
          definition={editedDefinition}
          takenNames={columns.map(column => column.label)}
          onClose={() => setEditedDefinition(null)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  checkbox: {flex: 1},
});
