import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {calculateColumnCount, calculateColumnWidth} from 'common/gridLayout';
import SectionLabel from 'common/SectionLabel';
import {splitIntoBatches} from 'services/splitIntoBatches';
import {spacing} from 'theme';

const GAP = spacing.sm;

function listRows(sections, columnCount) {
  return sections.flatMap(section => [
    {key: section.id, section},
    ...splitIntoBatches(section.tools, columnCount).map((tools, rowIndex) => ({
      key: `${section.id}/${rowIndex}`,
      section,
      tools,
      firstIndex: rowIndex * columnCount,
    })),
  ]);
}

function renderSectionLabel({name}) {
  return (
    <SectionLabel role="heading" style={styles.heading}>
      {name}
    </SectionLabel>
  );
}

/**
 * A scrolling grid of `sections` (`{id, name, tools}`) with as many columns as fit.
 * `renderTile({tool, section, index, width})` draws one tool. Other props go to FlatList.
 */
export default function ToolGrid({
  sections,
  renderTile,
  renderHeader = renderSectionLabel,
  minTileWidth = 92,
  sidePadding = 20,
  ...listProps
}) {
  const [listWidth, setListWidth] = useState(0);
  const rowWidth = listWidth - 2 * sidePadding;
  const columnCount = calculateColumnCount(rowWidth, minTileWidth, GAP);
  const width = calculateColumnWidth(rowWidth, columnCount, GAP);

  function renderRow({item: {section, tools, firstIndex}}) {
    if (!tools) {
      return renderHeader(section);
    }
    return (
      <View style={styles.row}>
        {tools.map((tool, offset) => (
          <View key={tool.id} style={{width}}>
            {renderTile({tool, section, index: firstIndex + offset, width})}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View
      style={styles.grid}
      onLayout={event => setListWidth(event.nativeEvent.layout.width)}>
      {listWidth > 0 && (
        <FlatList
          data={listRows(sections, columnCount)}
          renderItem={renderRow}
          initialNumToRender={12}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[
            styles.content,
            {paddingHorizontal: sidePadding},
          ]}
          {...listProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
  content: {flexGrow: 1, paddingBottom: spacing.lg},
  heading: {paddingTop: spacing.xs, paddingBottom: 6},
  row: {flexDirection: 'row', gap: GAP, paddingBottom: GAP},
});
