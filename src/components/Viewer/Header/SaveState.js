import {StyleSheet, View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import Loader from 'lucide-react-native/icons/loader';
import Icon from 'common/Icon';
import Text from 'common/Text';
import {viewerText} from 'localization/viewer';
import {colors, spacing, tones} from 'theme';

const APPEARANCES = {
  opening: {icon: Loader, text: viewerText.opening},
  viewOnly: {icon: Eye, text: viewerText.viewOnly},
  saving: {icon: Loader, text: viewerText.saving},
  saved: {icon: Check, text: viewerText.saved, iconColor: tones.success.text},
  failed: {
    icon: CircleAlert,
    text: viewerText.saveFailed,
    color: tones.error.text,
  },
};

export default function SaveState({state}) {
  const {
    icon,
    text,
    color = colors.textSecondary,
    iconColor = color,
  } = APPEARANCES[state];
  return (
    <View role={state === 'failed' ? 'alert' : undefined} style={styles.row}>
      <Icon icon={icon} size={14} strokeWidth={2.2} color={iconColor} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2},
  text: {flexShrink: 1},
});
