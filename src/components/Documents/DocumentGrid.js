import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {calculateColumnCount, calculateColumnWidth} from 'common/gridLayout';
import {useLayout} from 'hooks/useLayout';
import {splitIntoBatches} from 'services/splitIntoBatches';
import {spacing} from 'theme';
import DirectoryTile from './DirectoryTile';
import DocumentCard from './DocumentCard';

const MIN_CARD_WIDTH = 212;
const GAP = spacing.lg;

/** Directories, then documents, in as many columns as fit. A phone has one column of wide cards. */
export default function DocumentGrid({
  directories,
  documents,
  emptyState,
  onOpenDirectory,
  onOpenDocument,
  onOpenDialog,
}) {
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState(0);
  const columnCount = isPhone
    ? 1
    : calculateColumnCount(width, MIN_CARD_WIDTH, GAP);
  const cardWidth = calculateColumnWidth(width, columnCount, GAP);

  const rows = [
    ...splitIntoBatches(directories, columnCount).map(entries => ({
      entries,
      isDirectoryRow: true,
    })),
    ...splitIntoBatches(documents, columnCount).map(entries => ({
      entries,
      isDirectoryRow: false,
    })),
  ];

  function renderRow({item: {entries, isDirectoryRow}}) {
    return (
      <View style={[styles.row, isPhone && styles.phoneRow]}>
        {entries.map(entry =>
          isDirectoryRow ? (
            <DirectoryTile
              key={entry.id}
              directory={entry}
              width={cardWidth}
              onOpen={onOpenDirectory}
              onOpenDialog={onOpenDialog}
            />
          ) : (
            <DocumentCard
              key={entry.id}
              document={entry}
              width={cardWidth}
              isPhone={isPhone}
              onOpen={onOpenDocument}
              onOpenDialog={onOpenDialog}
            />
          ),
        )}
      </View>
    );
  }

  function handleLayout({nativeEvent: {layout}}) {
    // A screen that another one covers can report no width.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return (
    <FlatList
      data={width > 0 ? rows : []}
      renderItem={renderRow}
      keyExtractor={(row, index) => String(index)}
      ListEmptyComponent={rows.length === 0 ? emptyState : null}
      initialNumToRender={isPhone ? 8 : 4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onLayout={handleLayout}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: isPhone ? 0 : insets.bottom},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  row: {flexDirection: 'row', gap: GAP, paddingBottom: GAP},
  phoneRow: {paddingBottom: spacing.md},
});
