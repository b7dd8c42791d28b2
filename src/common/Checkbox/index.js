import {StyleSheet, View} from 'react-native';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {sizes, spacing} from 'theme';
import CheckMark from './CheckMark';

/** `role="radio"` draws a round mark for one choice among several. */
export default function Checkbox({
  label,
  description,
  value,
  onChange,
  role = 'checkbox',
  isLabelHidden = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, isLabelHidden && styles.markOnly, style]}
      {...touchableProps}>
      <CheckMark isChecked={value} isRound={role === 'radio'} />
      {!isLabelHidden && (
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          {description ? (
            <Text variant="caption" isSecondary>
              {description}
            </Text>
          ) : null}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  markOnly: {width: sizes.touchTarget, justifyContent: 'center'},
  labels: {flexShrink: 1, paddingVertical: spacing.xs},
});
