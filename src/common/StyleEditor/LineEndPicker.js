import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import SectionLabel from 'common/SectionLabel';
import Touchable from 'common/Touchable';
import {styleText} from 'localization/style';
import {LINE_END_STYLES} from 'markup/style';
import {colors, radii, sizes, spacing} from 'theme';

// Closed subpaths are filled; each glyph ends a line that comes from the left.
const GLYPHS = {
  none: 'M3 12H21',
  openArrow: 'M3 12H21M15 7L21 12L15 17',
  closedArrow: 'M3 12H14M14 8L21 12L14 16Z',
  circle: 'M3 12H14M14 12a3.5 3.5 0 0 1 7 0a3.5 3.5 0 0 1 -7 0Z',
  square: 'M3 12H14M14 8.5H21V15.5H14Z',
  slash: 'M3 12H18M15 17L21 7',
  butt: 'M3 12H21M21 6V18',
};

export default function LineEndPicker({
  option,
  label,
  value,
  onChange,
  onCommit,
}) {
  return (
    <View style={styles.picker}>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {LINE_END_STYLES.map(endStyle => {
          const isSelected = endStyle === value;
          const color = isSelected ? colors.accentText : colors.text;
          return (
            <Touchable
              key={endStyle}
              role="radio"
              aria-label={styleText.lineEndNames[endStyle]}
              aria-checked={isSelected}
              onPress={() => {
                onChange(endStyle);
                onCommit();
              }}
              style={[
                styles.button,
                isSelected && styles.selected,
                option === 'startStyle' && styles.mirrored,
              ]}>
              <Svg width={24} height={24}>
                <Path
                  d={GLYPHS[endStyle]}
                  stroke={color}
                  strokeWidth={sizes.iconStroke}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                  fill={GLYPHS[endStyle].endsWith('Z') ? color : 'none'}
                />
              </Svg>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5},
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  selected: {backgroundColor: colors.accentTint},
  mirrored: {transform: [{scaleX: -1}]},
});
