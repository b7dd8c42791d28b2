import {StyleSheet} from 'react-native';
import Touchable from 'common/Touchable';
import {colors} from 'theme';

/** A press shows the markup, or toggles its checkbox while rows are being checked. A long press starts checking. */
export default function RowFrame({
  row,
  height,
  isSelected,
  isChecking,
  isChecked,
  canEdit,
  onShow,
  onToggle,
  style,
  children,
}) {
  const isHighlighted = isChecking ? isChecked : isSelected;
  return (
    <Touchable
      role="row"
      // An accessible parent would hide the row's own controls from VoiceOver.
      accessible={false}
      aria-label={row.title}
      aria-selected={isHighlighted}
      onPress={() => (isChecking ? onToggle(row) : onShow(row))}
      onLongPress={canEdit ? () => onToggle(row) : undefined}
      style={[styles.row, {height}, isHighlighted && styles.highlighted, style]}
      pressedStyle={styles.pressed}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  highlighted: {backgroundColor: colors.accentWash},
  pressed: {backgroundColor: colors.background},
});
