import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Badge from 'common/Badge';
import CheckMark from 'common/Checkbox/CheckMark';
import {DRAGGABLE_PRESS_PROPS} from 'common/Reorder/ReorderItem';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {pagesText} from 'localization/pages';
import {countStagedMarkups} from 'store/pages/selectors';
import {isNewPage} from 'store/pages/stagedPages';
import {selectPages} from 'store/records/selectors';
import {colors, radii, sizes, spacing, tones} from 'theme';
import PageImage from './PageImage';

const PREVIEW_ASPECT_RATIO = 1.45;
const BORDER_WIDTH = 2;
const CAPTION_HEIGHT = 56;

/** The caption grows with the system's text size, `fontScale`. */
export function getTileHeight(width, fontScale) {
  return Math.round(
    width / PREVIEW_ASPECT_RATIO + CAPTION_HEIGHT * Math.max(1, fontScale),
  );
}

/** Returns null for a page whose label is only its number, which reordering changes. */
function selectOwnLabel(state, {page, origin}) {
  if (!origin) {
    return pagesText.blankPage;
  }
  const pageAtLabel = selectPages(state, origin.documentId)[
    Number(page.label) - 1
  ];
  return pageAtLabel?.id === page.id ? null : page.label;
}

function getBadge(stagedPage, isCurrent) {
  if (isNewPage(stagedPage)) {
    return {label: pagesText.newBadge, tone: 'success'};
  }
  if (stagedPage.rotation !== stagedPage.page.rotation) {
    return {label: pagesText.rotatedBadge, tone: 'warning'};
  }
  return isCurrent
    ? {label: pagesText.currentBadge, tone: 'information'}
    : null;
}

function PageTile({
  stagedPage,
  number,
  width,
  height,
  isSelected,
  isCurrent,
  onPress,
  onToggle,
}) {
  const markupCount = useSelector(state =>
    countStagedMarkups(state, [stagedPage]),
  );
  const label = useSelector(state => selectOwnLabel(state, stagedPage));
  const badge = getBadge(stagedPage, isCurrent);
  const previewHeight = Math.round(width / PREVIEW_ASPECT_RATIO);
  const markupText =
    markupCount > 0 ? pagesText.markupCount(markupCount) : pagesText.noMarkups;

  return (
    <View style={[styles.tile, isSelected && styles.selected, {width, height}]}>
      <Touchable
        aria-label={pagesText.tileName(number, label)}
        {...DRAGGABLE_PRESS_PROPS}
        onPress={() => onPress(stagedPage)}
        style={styles.content}>
        <View style={[styles.preview, {height: previewHeight}]}>
          <PageImage
            stagedPage={stagedPage}
            width={width - 2 * (spacing.sm + BORDER_WIDTH)}
            height={previewHeight - 2 * spacing.sm}
          />
          {badge && <Badge {...badge} style={styles.badge} />}
        </View>
        <View style={styles.caption}>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {label ?? pagesText.pageNumber(number)}
          </Text>
          <Text variant="caption" isSecondary numberOfLines={1}>
            {label
              ? `${pagesText.shortPageNumber(number)} · ${markupText}`
              : markupText}
          </Text>
        </View>
      </Touchable>
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={pagesText.selectPage(number)}
          onPress={() => onToggle(stagedPage)}
          style={styles.checkbox}>
          <CheckMark isRound isChecked={isSelected} />
        </Touchable>
      )}
    </View>
  );
}

export default memo(PageTile);

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}`,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accentTint}`,
    backgroundColor: colors.accentWash,
  },
  content: {flex: 1},
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
    backgroundColor: tones.neutral.tint,
  },
  badge: {position: 'absolute', top: spacing.xs, left: spacing.xs},
  caption: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: sizes.touchTarget - spacing.xs,
  },
  checkbox: {
    position: 'absolute',
    right: 0,
    bottom: spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
