import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Chip from 'common/Chip';
import Text from 'common/Text';
import {listText} from 'localization/markupsList';
import {getTotalTexts} from 'store/markupsList/selectors';
import {colors, spacing} from 'theme';

/** The measurement totals of the shown rows and, while a filter applies, its count and controls. */
export default function Footer({
  rows,
  totalCount,
  isFiltered,
  isSelectionHidden,
  isSheetFiltered,
  onToggleSheetFilter,
  onClearFilters,
}) {
  const totalTexts = useMemo(() => getTotalTexts(rows), [rows]);
  const texts = [
    isFiltered && listText.shownCount(rows.length, totalCount),
    isSelectionHidden && listText.selectionFiltered,
    totalTexts.length > 0 && listText.totals(totalTexts),
  ].filter(Boolean);

  if (texts.length === 0) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <Text
        role="status"
        variant="caption"
        weight="medium"
        style={styles.summary}>
        {texts.join(' · ')}
      </Text>
      {isFiltered && (
        <View style={styles.controls}>
          <Chip
            role="checkbox"
            icon={EyeOff}
            label={listText.hideOthers}
            isSelected={isSheetFiltered}
            onPress={onToggleSheetFilter}
          />
          <Chip label={listText.clearFilters} onPress={onClearFilters} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  summary: {flexGrow: 1, flexShrink: 1, paddingVertical: 6},
  controls: {flexDirection: 'row', gap: spacing.sm},
});
