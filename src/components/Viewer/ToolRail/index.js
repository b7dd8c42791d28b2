import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import IconButton from 'common/IconButton';
import {commonText} from 'localization/common';
import {viewerText} from 'localization/viewer';
import {colors, sizes, spacing} from 'theme';
import {
  PINNED_RAIL_ENTRIES,
  RAIL_ENTRIES,
  SELECT_ENTRY,
} from '../registries/railEntries';
import RailButton from './RailButton';

/** The left rail on a tablet, or with `isHorizontal` the bottom strip on a phone. */
export default function ToolRail({rail, canMarkup, isHorizontal, onBack}) {
  const insets = useSafeAreaInsets();
  const renderEntry = (entry, isRaised) => (
    <RailButton
      key={entry.label}
      entry={entry}
      isActive={entry === rail.activeEntry}
      isRaised={isRaised || entry === rail.flyout?.entry}
      isNarrow={isHorizontal}
      onPress={rail.pressEntry}
    />
  );
  const frameStyle = isHorizontal
    ? [styles.strip, {paddingBottom: insets.bottom + spacing.xs}]
    : {
        width: sizes.toolRail + insets.left,
        paddingLeft: insets.left,
        paddingTop: insets.top + 10,
        paddingBottom: insets.bottom + spacing.md,
      };

  return (
    <View
      role="toolbar"
      aria-label={viewerText.tools}
      style={[styles.rail, frameStyle]}>
      {!isHorizontal && (
        <IconButton
          icon={ChevronLeft}
          color={colors.textInverse}
          label={commonText.back}
          onPress={onBack}
        />
      )}
      {canMarkup && (
        <>
          {isHorizontal && renderEntry(SELECT_ENTRY)}
          <ScrollView
            horizontal={isHorizontal}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            showsVerticalScrollIndicator={false}
            style={isHorizontal && styles.stripScroller}
            contentContainerStyle={!isHorizontal && styles.column}>
            {!isHorizontal && renderEntry(SELECT_ENTRY)}
            {RAIL_ENTRIES.map(entry => renderEntry(entry))}
          </ScrollView>
          {PINNED_RAIL_ENTRIES.map(entry => renderEntry(entry, true))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {alignItems: 'center', backgroundColor: colors.rail},
  strip: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  // The borders keep a clipped label apart from the pinned ones.
  stripScroller: {
    marginHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.railBorder,
  },
  column: {gap: 3, paddingVertical: spacing.sm},
});
