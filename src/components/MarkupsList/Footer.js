import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Chip from 'common/Chip';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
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
  const {isPhone} = useLayout();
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
        <>
          {isPhone ? (
            <IconButton
              icon={EyeOff}
              size={20}
              label={listText.hideOthers}
              isActive={isSheetFiltered}
              onPress={onToggleSheetFilter}
            />
          ) : (
            <Chip
              role="checkbox"
              icon={EyeOff}
              label={listText.hideOthers}
              isSelected={isSheetFiltered}
              onPress={onToggleSheetFilter}
            />
          )}
          <Chip label={listText.clearFilters} onPress={onClearFilters} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  summary: {flex: 1, paddingVertical: 6},
});
