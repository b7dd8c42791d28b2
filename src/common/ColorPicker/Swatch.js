import {StyleSheet, View} from 'react-native';
import Touchable from 'common/Touchable';
import {colors, radii, sizes} from 'theme';

/** A round colour button. The selected one has a ring, so that colour is not the only signal. */
export default function Swatch({
  color,
  label,
  isSelected,
  children,
  ...touchableProps
}) {
  const isPlain = !color || color === colors.surface;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}>
      <View
        style={[
          styles.ring,
          isSelected && {borderColor: isPlain ? colors.text : color},
        ]}>
        <View
          style={[
            styles.disc,
            {backgroundColor: color},
            isPlain && styles.outlined,
          ]}>
          {children}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: {borderWidth: 1, borderColor: colors.borderStrong},
});
