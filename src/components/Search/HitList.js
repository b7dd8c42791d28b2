import {useEffect, useMemo, useRef} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/Badge';
import Text from 'common/Text';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {searchText} from 'localization/search';
import {selectPagesById} from 'store/records/selectors';
import {colors, spacing} from 'theme';
import HitRow from './HitRow';

const HEADING_HEIGHT = 40;
const HIT_HEIGHT = 56;

/** Returns a heading row before each page's hits. Known offsets let the list scroll to any of 2,000 rows. */
function layOutRows(hits, fontScale) {
  const rows = [];
  let offset = 0;
  let heading = null;
  function addRow(row, height) {
    const length = Math.round(height * Math.max(1, fontScale));
    rows.push({...row, length, offset});
    offset += length;
    return rows.at(-1);
  }
  for (const hit of hits) {
    if (heading?.id !== hit.pageId) {
      heading = addRow({id: hit.pageId, hitCount: 0}, HEADING_HEIGHT);
    }
    heading.hitCount += 1;
    addRow({id: hit.id, hit}, HIT_HEIGHT);
  }
  return rows;
}

export default function HitList({
  documentId,
  hits,
  currentId,
  footer,
  onOpenHit,
}) {
  const {fontScale} = useWindowDimensions();
  const pagesById = useSelector(state => selectPagesById(state, documentId));
  const rows = useMemo(() => layOutRows(hits, fontScale), [hits, fontScale]);
  const listRef = useRef(null);
  const handlePress = useLatestCallback(onOpenHit);
  const currentIndex = rows.findIndex(({id}) => id === currentId);

  useEffect(() => {
    if (currentIndex >= 0) {
      listRef.current.scrollToIndex({index: currentIndex, viewPosition: 0.5});
    }
  }, [currentIndex]);

  function renderRow({item: {id, hit, hitCount, length}}) {
    if (hit) {
      return (
        <HitRow
          hit={hit}
          height={length}
          isCurrent={id === currentId}
          onPress={handlePress}
        />
      );
    }
    return (
      <View style={[styles.heading, {height: length}]}>
        <Text
          role="heading"
          variant="label"
          weight="semibold"
          numberOfLines={1}
          style={styles.label}>
          {searchText.pageHeading(pagesById.get(id).label)}
        </Text>
        <View>
          <Badge label={hitCount} />
        </View>
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemLayout={(data, index) => ({
        length: data[index].length,
        offset: data[index].offset,
        index,
      })}
      initialNumToRender={12}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={footer}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.md, paddingBottom: spacing.lg},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: {flex: 1},
});
