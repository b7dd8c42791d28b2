import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Icon from 'common/Icon';
import Menu from 'common/Menu';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {listText} from 'localization/markupsList';
import {setCustomValue} from 'store/markupsList/thunks';
import {colors, sizes, spacing} from 'theme';
import CustomValueInput from './CustomValueInput';

/** A custom column's value, edited in place. */
export default function CustomCell({
  documentId,
  row,
  column,
  canEdit,
  onEditRow,
}) {
  const dispatchEdit = useEditDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const {id, kind, choices} = column.definition;
  const value = column.getText(row);
  const label = listText.cellOf(column.label, row.title);
  const saveValue = newValue =>
    dispatchEdit(setCustomValue(documentId, row.id, id, newValue));

  const renderValue = onPress => (
    <Touchable
      aria-label={value === '' ? label : `${label}: ${value}`}
      onPress={onPress}
      style={styles.value}>
      <Text isSecondary={value === ''} numberOfLines={1} style={styles.text}>
        {value || listText.emptyCell}
      </Text>
      {kind === 'choice' && (
        <Icon icon={ChevronDown} size={16} color={colors.textSecondary} />
      )}
    </Touchable>
  );

  if (!canEdit) {
    return (
      <Text numberOfLines={1} style={styles.text}>
        {value}
      </Text>
    );
  }
  if (kind === 'choice') {
    const items = ['', ...choices].map((choice, index) => ({
      key: index,
      label: choice || listText.noChoice,
      isSelected: choice === value,
      onPress: () => saveValue(choice),
    }));
    return (
      <Menu title={column.label} items={items} renderTrigger={renderValue} />
    );
  }
  if (isEditing) {
    return (
      <CustomValueInput
        label={label}
        savedValue={value}
        isNumber={kind === 'number'}
        onSave={saveValue}
        onEnd={() => setIsEditing(false)}
      />
    );
  }
  return renderValue(() => {
    onEditRow?.(row.id);
    setIsEditing(true);
  });
}

const styles = StyleSheet.create({
  value: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: {flexShrink: 1, fontSize: 13},
});
