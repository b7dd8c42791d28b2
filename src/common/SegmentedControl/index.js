import {StyleSheet, View} from 'react-native';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii, shadows, sizes, spacing} from 'theme';

/** `options` is `[{value, label}]`. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                isSecondary={!isSelected}
                numberOfLines={1}
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  target: {flex: 1, minHeight: sizes.touchTarget, padding: 3},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
  selected: {backgroundColor: colors.surface, ...shadows.raised},
  label: {fontSize: 13},
});
