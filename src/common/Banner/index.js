import {StyleSheet, View} from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import Icon from 'common/Icon';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {commonText} from 'localization/common';
import {radii, sizes, spacing, tones} from 'theme';

export const TONE_ICONS = {
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
  information: Info,
  neutral: Info,
  accent: Info,
};

/** `action` is `{label, onPress}`. */
export default function Banner({
  text,
  title,
  tone = 'information',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  style,
}) {
  const {text: color, tint} = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: tint}, style]}>
      <Icon icon={icon} size={19} color={color} />
      <View style={styles.message}>
        {title ? (
          <Text variant="label" color={color} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        <Text color={color} style={styles.text}>
          {text}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text weight="semibold" color={color} style={styles.text}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          size={18}
          color={color}
          label={commonText.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.field,
  },
  message: {flex: 1, padding: 10},
  text: {fontSize: 13, lineHeight: 19},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
