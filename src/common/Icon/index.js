import {View} from 'react-native';
import {colors, sizes} from 'theme';

/** Draws a lucide icon. It is decorative: the enclosing control carries the label. */
export default function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = colors.text,
  strokeWidth = sizes.iconStroke,
}) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}
