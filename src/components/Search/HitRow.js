import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {searchText} from 'localization/search';
import {createSnippet} from 'services/search/textMatching';
import {colors, radii, spacing, tones} from 'theme';

function HitRow({hit, height, isCurrent, onPress}) {
  const {before, match, after} = createSnippet(hit.text, hit.range);
  const isComment = hit.kind === 'comment';

  return (
    <Touchable
      testID="search-hit"
      aria-selected={isCurrent}
      onPress={() => onPress(hit)}
      style={[styles.row, isCurrent && styles.current, {height}]}>
      <Text numberOfLines={isComment ? 1 : 2} isSecondary>
        {before}
        <Text weight="semibold" style={styles.match}>
          {match}
        </Text>
        {after}
      </Text>
      {isComment && (
        <View style={styles.source}>
          <Icon
            icon={MessageSquareText}
            size={14}
            color={tones.information.text}
          />
          <Text
            variant="caption"
            color={tones.information.text}
            numberOfLines={1}
            style={styles.author}>
            {searchText.comment(hit.authorName)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export default memo(HitRow);

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  current: {borderColor: colors.accent, backgroundColor: colors.accentWash},
  match: {backgroundColor: tones.warning.tint},
  source: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  author: {flex: 1},
});
