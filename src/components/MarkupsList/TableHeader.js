import {StyleSheet, View} from 'react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {Row} from 'react-native-table-component';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {listText} from 'localization/markupsList';
import {toggleSort} from 'store/markupsList/thunks';
import {colors, sizes, spacing} from 'theme';

function HeaderCell({column, sort, onPress}) {
  const isSorted = sort.columnId === column.id;
  const color = isSorted ? colors.accentText : colors.textSecondary;
  const direction = sort.isDescending
    ? listText.descending
    : listText.ascending;

  return (
    <View role="columnheader">
      <Touchable
        aria-label={
          isSorted
            ? `${listText.sortBy(column.label)}: ${direction}`
            : listText.sortBy(column.label)
        }
        onPress={onPress}
        style={styles.cell}>
        <Text
          variant="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {column.label}
        </Text>
        {isSorted && (
          <Icon
            icon={sort.isDescending ? ArrowDown : ArrowUp}
            size={14}
            color={color}
          />
        )}
      </Touchable>
    </View>
  );
}

export default function TableHeader({documentId, columns, widths, sort}) {
  const dispatchEdit = useEditDispatch();
  const cells = columns.map(column => (
    <HeaderCell
      key={column.id}
      column={column}
      sort={sort}
      onPress={() => dispatchEdit(toggleSort(documentId, column.id))}
    />
  ));

  return (
    <View role="row" style={styles.header}>
      <Row data={['', ...cells, '']} widthArr={widths} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  cell: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  label: {flexShrink: 1},
});
