import {StyleSheet, Switch as NativeSwitch, View} from 'react-native';
import Text from 'common/Text';
import {colors, sizes, spacing} from 'theme';

const TRACK_COLORS = {false: colors.borderStrong, true: colors.accent};

/** A labelled row with the platform's switch. */
export default function Switch({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.labels}>
        <Text variant="label" isSecondary={isDisabled}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" isSecondary>
            {description}
          </Text>
        ) : null}
      </View>
      <View>
        <NativeSwitch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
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
  labels: {flex: 1},
});
