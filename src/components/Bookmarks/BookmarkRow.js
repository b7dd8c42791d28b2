import {StyleSheet, View} from 'react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Badge from 'common/Badge';
import Icon from 'common/Icon';
import IconButton from 'common/IconButton';
import Menu from 'common/Menu';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {bookmarksText} from 'localization/bookmarks';
import {colors, radii, sizes, spacing} from 'theme';

const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 5;

export default function BookmarkRow({
  row,
  pageLabel,
  isCurrent,
  isExpanded,
  menuItems,
  onToggle,
  onOpen,
}) {
  const {bookmark, depth, hasChildren} = row;
  const title = bookmark.title || bookmarksText.untitled;
  const color = isCurrent ? colors.accentText : colors.textSecondary;
  const canOpen = Boolean(bookmark.pageId || bookmark.uri);
  const detail = bookmark.uri ? bookmarksText.webLink : pageLabel;

  return (
    <View
      style={[
        styles.row,
        isCurrent && styles.current,
        {paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH},
      ]}>
      {hasChildren && (
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronRight}
          size={18}
          color={color}
          label={(isExpanded ? bookmarksText.collapse : bookmarksText.expand)(
            title,
          )}
          aria-expanded={isExpanded}
          onPress={onToggle}
        />
      )}
      <Touchable
        aria-label={
          bookmark.isPageMissing
            ? `${title}, ${bookmarksText.pageMissing}`
            : title
        }
        aria-selected={isCurrent}
        disabled={!canOpen && !hasChildren}
        onPress={canOpen ? onOpen : onToggle}
        style={styles.content}>
        {!hasChildren && (
          <View style={styles.icon}>
            <Icon icon={Bookmark} size={17} color={color} />
          </View>
        )}
        <View style={styles.texts}>
          <Text
            weight={hasChildren || isCurrent ? 'medium' : 'regular'}
            isSecondary={bookmark.isPageMissing}
            numberOfLines={3}>
            {title}
          </Text>
          {bookmark.isPageMissing && (
            <Badge tone="warning" label={bookmarksText.pageMissing} />
          )}
        </View>
        {detail ? (
          <Text
            variant="caption"
            color={color}
            numberOfLines={1}
            style={[styles.detail, !menuItems && styles.lastDetail]}>
            {detail}
          </Text>
        ) : null}
      </Touchable>
      {menuItems && (
        <Menu
          label={bookmarksText.actionsFor(title)}
          width={280}
          items={menuItems}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', borderRadius: radii.field},
  current: {backgroundColor: colors.accentWash},
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
  },
  icon: {width: sizes.touchTarget, alignItems: 'center'},
  texts: {flex: 1, alignItems: 'flex-start', gap: 2},
  detail: {maxWidth: 64, marginLeft: spacing.sm},
  lastDetail: {marginRight: spacing.md},
});
