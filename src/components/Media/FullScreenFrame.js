import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import X from 'lucide-react-native/icons/x';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import {commonText} from 'localization/common';
import {colors, spacing} from 'theme';

/** A dark frame that fills the window. `actions` are elements for the title bar's right side. */
export default function FullScreenFrame({
  title,
  subtitle,
  actions,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.layer, padding]}>
        <View style={styles.bar}>
          {onClose && (
            <IconButton
              icon={X}
              color={colors.textInverse}
              label={commonText.close}
              onPress={onClose}
            />
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="subheading"
              color={colors.textInverse}
              numberOfLines={1}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color={colors.railContent}
                numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1, backgroundColor: colors.rail},
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  titles: {flex: 1, paddingHorizontal: spacing.xs},
});
