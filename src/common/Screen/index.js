import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import FieldScrollView from 'common/FieldScrollView';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {colors, spacing} from 'theme';

const TABLET_GUTTER = 28;

/**
 * A section's title bar, fixed `header` and body, inside the side gutters.
 * Pass `isScrollable={false}` when the body is a list that scrolls by itself.
 */
export default function Screen({
  title,
  subtitle,
  onBack,
  actions,
  header,
  isScrollable = true,
  contentStyle,
  children,
}) {
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const gutter = isPhone ? spacing.lg : TABLET_GUTTER;
  const sidePadding = {
    paddingLeft: gutter,
    paddingRight: gutter + insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.header,
          sidePadding,
          {paddingTop: Math.max(gutter, insets.top + spacing.lg)},
        ]}>
        <View style={styles.titleBar}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label={commonText.back}
              isOutlined
              onPress={onBack}
            />
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={isPhone && onBack ? 'heading' : 'title'}
              numberOfLines={isPhone && onBack ? 2 : 1}>
              {title}
            </Text>
            {subtitle ? (
              <Text isSecondary numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        {header}
      </View>
      {isScrollable ? (
        <FieldScrollView
          contentContainerStyle={[
            styles.content,
            sidePadding,
            {paddingBottom: gutter + insets.bottom},
            contentStyle,
          ]}>
          {children}
        </FieldScrollView>
      ) : (
        <View style={[styles.fixedBody, sidePadding, contentStyle]}>
          {children}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  titleBar: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: {flex: 1},
  content: {flexGrow: 1, gap: spacing.lg},
  fixedBody: {flex: 1},
});
