import {StyleSheet, View} from 'react-native';
import MarkupPreview from 'common/MarkupPreview';
import Text from 'common/Text';
import {spacing} from 'theme';
import CountBadges from './CountBadges';
import CustomCell from './CustomCell';
import StatusMenu from './StatusMenu';

function TextCell({row, column}) {
  return (
    <Text
      weight={column.id === 'subject' ? 'medium' : 'regular'}
      isSecondary={column.id === 'date'}
      numberOfLines={2}
      style={styles.text}>
      {column.getText(row)}
    </Text>
  );
}

function TypeCell({row, column}) {
  return (
    <View accessible role="img" aria-label={column.getText(row)}>
      <MarkupPreview markup={row.markup} size={32} />
    </View>
  );
}

function CommentCell({row}) {
  return (
    <View style={styles.comment}>
      <Text numberOfLines={2} style={styles.text}>
        {row.summary}
      </Text>
      <CountBadges row={row} />
    </View>
  );
}

const CELLS_BY_COLUMN_ID = {
  type: TypeCell,
  comment: CommentCell,
  status: StatusMenu,
};

export default function TableCell(props) {
  const {column} = props;
  const Cell = column.definition
    ? CustomCell
    : (CELLS_BY_COLUMN_ID[column.id] ?? TextCell);
  return (
    <View role="cell" style={styles.cell}>
      <Cell {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {paddingRight: spacing.md},
  text: {flexShrink: 1, fontSize: 13, lineHeight: 18},
  comment: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
