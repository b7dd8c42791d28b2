import {StyleSheet} from 'react-native';
import IconButton from 'common/IconButton';
import {colors, radii} from 'theme';

/** A round button that floats over a photo; `style` positions it. */
export default function OverlayButton({style, ...buttonProps}) {
  return (
    <IconButton
      color={colors.textInverse}
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    // Without an outline, the part that lies over the dark letterbox is invisible.
    borderWidth: 1,
    borderColor: colors.railContent,
    borderRadius: radii.round,
    backgroundColor: colors.backdrop,
  },
});
