import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from 'react-native-table-component';
import {spacing} from 'theme';
import {RowCheckbox, ThreadButton} from './RowControls';
import RowFrame from './RowFrame';
import TableCell from './TableCell';

/** `widths` covers the leading cell, the `columns` and the trailing cell. */
function TableRow({
  documentId,
  columns,
  widths,
  onOpenThread,
  onEditRow,
  ...frameProps
}) {
  const {row, canEdit, isChecking, isChecked, onToggle} = frameProps;
  const cells = [
    isChecking ? (
      <RowCheckbox
        row={row}
        isChecked={isChecked}
        onToggle={onToggle}
        style={styles.checkbox}
      />
    ) : (
      ''
    ),
    ...columns.map(column => (
      <TableCell
        key={column.id}
        documentId={documentId}
        row={row}
        column={column}
        canEdit={canEdit}
        onEditRow={onEditRow}
      />
    )),
    <ThreadButton key="thread" row={row} onOpenThread={onOpenThread} />,
  ];

  return (
    <RowFrame {...frameProps}>
      <Row data={cells} widthArr={widths} />
    </RowFrame>
  );
}

export default memo(TableRow);

const styles = StyleSheet.create({
  checkbox: {marginLeft: spacing.sm},
});
