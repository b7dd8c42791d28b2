import {useMemo} from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {MAX_FONT_SCALE} from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {listText} from 'localization/markupsList';
import MarkupCard from './MarkupCard';
import TableHeader from './TableHeader';
import {
  calculateColumnWidths,
  CHECKBOX_WIDTH,
  LEADING_WIDTH,
  TRAILING_WIDTH,
} from './tableLayout';
import TableRow from './TableRow';
import {useRowScrolling} from './useRowScrolling';

const TABLE_ROW_HEIGHT = 48;
const CARD_HEIGHT = 90;

/** The virtualized rows: a table on a tablet and cards on a phone. `checkedIds` is null unless rows are being checked. */
export default function RowList({
  rows,
  width,
  sort,
  selectedIds,
  checkedIds,
  ...rowProps
}) {
  const {documentId, columns} = rowProps;
  const {isPhone} = useLayout();
  const fontScale = Math.min(
    Math.max(useWindowDimensions().fontScale, 1),
    MAX_FONT_SCALE,
  );
  const height = Math.round(
    (isPhone ? CARD_HEIGHT : TABLE_ROW_HEIGHT) * fontScale,
  );
  const isChecking = checkedIds !== null;
  const {scrollProps, keepRowInView} = useRowScrolling({
    rows,
    rowHeight: height,
    selectedId: selectedIds[0],
    sort,
  });

  const widths = useMemo(() => {
    const leadingWidth = isChecking ? CHECKBOX_WIDTH : LEADING_WIDTH;
    return [
      leadingWidth,
      ...calculateColumnWidths(
        columns,
        width - leadingWidth - TRAILING_WIDTH,
        fontScale,
      ),
      TRAILING_WIDTH,
    ];
  }, [columns, width, isChecking, fontScale]);

  function renderRow({item: row}) {
    const props = {
      ...rowProps,
      row,
      height,
      isChecking,
      isChecked: checkedIds?.has(row.id) ?? false,
      isSelected: selectedIds.includes(row.id),
    };
    return isPhone ? (
      <MarkupCard {...props} />
    ) : (
      <TableRow {...props} widths={widths} onEditRow={keepRowInView} />
    );
  }

  const list = (
    <FlatList
      data={rows}
      renderItem={renderRow}
      getItemLayout={(data, index) => ({
        index,
        length: height,
        offset: height * index,
      })}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // Android takes the focus from a field in a clipped row.
      removeClippedSubviews={false}
      style={styles.fill}
      {...scrollProps}
    />
  );

  if (isPhone) {
    return (
      <View role="table" aria-label={listText.title} style={styles.fill}>
        {list}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.grow}>
      <View role="table" aria-label={listText.title} style={styles.grow}>
        <TableHeader
          documentId={documentId}
          sort={sort}
          columns={columns}
          widths={widths}
        />
        {list}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
});
