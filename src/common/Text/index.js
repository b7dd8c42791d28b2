import {Text as NativeText} from 'react-native';
import {colors, fonts, typography} from 'theme';

export const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `typography`; `weight` is a key of `fonts`. */
export default function Text({
  variant = 'body',
  weight,
  isSecondary = false,
  color = isSecondary ? colors.textSecondary : colors.text,
  align,
  style,
  ...textProps
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color, textAlign: align},
        weight && {fontFamily: fonts[weight]},
        style,
      ]}
      {...textProps}
    />
  );
}
