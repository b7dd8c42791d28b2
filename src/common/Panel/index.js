import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import X from 'lucide-react-native/icons/x';
import FieldScrollView from 'common/FieldScrollView';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import {commonText} from 'localization/common';
import {colors, spacing} from 'theme';

/**
 * A title bar, a fixed `header`, a body and a fixed `footer`; it fills its parent.
 * Pass `isScrollable={false}` when the body is a list that scrolls by itself.
 */
export default function Panel({
  title,
  subtitle,
  leading,
  actions,
  onClose,
  header,
  footer,
  isScrollable = true,
  hasLargeTitle = false,
  style,
  contentStyle,
  children,
}) {
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - bodyHeight) > 0;

  return (
    <View role="region" aria-label={title} style={[styles.panel, style]}>
      <View style={[styles.titleBar, hasLargeTitle && styles.largeTitleBar]}>
        {leading}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={subtitle && !hasLargeTitle ? 'subheading' : 'heading'}
            numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" isSecondary numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>
          {actions}
          {onClose && (
            <IconButton
              icon={X}
              color={colors.textSecondary}
              label={commonText.close}
              onPress={onClose}
            />
          )}
        </View>
      </View>
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <FieldScrollView
          onLayout={({nativeEvent}) => setBodyHeight(nativeEvent.layout.height)}
          onContentSizeChange={(width, height) => setContentHeight(height)}
          contentContainerStyle={[styles.content, contentStyle]}>
          {children}
        </FieldScrollView>
      ) : (
        <View style={[styles.fixedBody, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1, flexShrink: 1, backgroundColor: colors.surface},
  titleBar: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  largeTitleBar: {paddingTop: spacing.lg, paddingBottom: spacing.md},
  titles: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center'},
  header: {gap: spacing.md, paddingHorizontal: 20, paddingBottom: spacing.md},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: 20,
    paddingBottom: spacing.lg,
  },
  fixedBody: {flexGrow: 1, flexShrink: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.transparent,
  },
  // The line shows that the body continues below it.
  dividedFooter: {borderColor: colors.border},
});
