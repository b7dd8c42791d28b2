import {StyleSheet} from 'react-native';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {colors, radii} from 'theme';

export default function RailButton({
  entry,
  isActive,
  isRaised,
  isNarrow,
  onPress,
}) {
  const color = isActive || isRaised ? colors.textInverse : colors.railContent;
  return (
    <Touchable
      aria-label={entry.label}
      aria-selected={isActive}
      onPress={event => onPress(entry, event.nativeEvent.pageY ?? 0)}
      style={[
        styles.button,
        isNarrow && styles.narrow,
        isRaised && styles.raised,
        isActive && styles.active,
      ]}>
      <Icon icon={entry.icon} color={color} />
      <Text
        variant="rail"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {entry.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 64,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 3,
    borderRadius: radii.card,
  },
  // At this width a phone shows part of the next tool, which tells that the strip scrolls.
  narrow: {width: 58},
  raised: {backgroundColor: colors.railRaised},
  active: {backgroundColor: colors.accent},
});
