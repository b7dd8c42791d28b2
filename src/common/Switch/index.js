import {
  Pressable,
  StyleSheet,
  Switch as NativeSwitch,
  View,
} from 'react-native';
import Text from 'common/Text';
import {colors, sizes, spacing} from 'theme';

const TRACK_COLORS = {false: colors.borderStrong, true: colors.accent};

export default function Switch({label, description, value, onChange}) {
  return (
    <View style={styles.row}>
      {/* The switch alone is under 44 pt high, so its label toggles it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.labels}>
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" isSecondary>
            {description}
          </Text>
        ) : null}
      </Pressable>
      <View>
        <NativeSwitch
          // The native Switch ignores aria-label.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.surface}
          activeThumbColor={colors.surface}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
});
