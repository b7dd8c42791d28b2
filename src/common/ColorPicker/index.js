import Pipette from 'lucide-react-native/icons/pipette';
import Slash from 'lucide-react-native/icons/slash';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Icon from 'common/Icon';
import SectionLabel from 'common/SectionLabel';
import {styleText} from 'localization/style';
import {getContrastColor, MARKUP_COLORS, WHITE} from 'markup/style';
import {colors, spacing} from 'theme';
import ColorCodeField from './ColorCodeField';
import Spectrum from './Spectrum';
import Swatch from './Swatch';

const PALETTE = Object.entries({...MARKUP_COLORS, white: WHITE});

/**
 * The palette and any other colour. `value` is #RRGGBB, null for none, or undefined for several.
 * `onChange` reports each colour and `onCommit` the end of a choice.
 */
export default function ColorPicker({
  label,
  value,
  isOptional = false,
  onChange,
  onCommit,
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const color = value && value.toUpperCase();
  const isCustom =
    Boolean(color) &&
    PALETTE.every(([, paletteColor]) => paletteColor !== color);

  function chooseColor(nextColor) {
    onChange(nextColor);
    onCommit?.();
  }

  return (
    <View style={styles.picker}>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {PALETTE.map(([name, paletteColor]) => (
          <Swatch
            key={name}
            color={paletteColor}
            label={styleText.colorNames[name]}
            isSelected={paletteColor === color}
            onPress={() => chooseColor(paletteColor)}
          />
        ))}
        <Swatch
          color={isCustom ? color : undefined}
          label={styleText.anyColor}
          isSelected={isCustom}
          onPress={() => setIsExpanded(!isExpanded)}>
          <Icon
            icon={Pipette}
            size={15}
            color={isCustom ? getContrastColor(color) : colors.text}
          />
        </Swatch>
        {isOptional && (
          <Swatch
            label={styleText.noFill}
            isSelected={color === null}
            onPress={() => chooseColor(null)}>
            <Icon icon={Slash} size={20} color={colors.accent} />
          </Swatch>
        )}
      </View>
      {isExpanded && (
        <View style={styles.custom}>
          <Spectrum value={color} onChange={onChange} onCommit={onCommit} />
          <ColorCodeField value={color} onChange={chooseColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.xs},
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  custom: {gap: spacing.md, paddingTop: spacing.xs},
});
