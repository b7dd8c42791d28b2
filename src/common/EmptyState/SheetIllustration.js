import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import Icon from 'common/Icon';
import {colors, radii, shadows} from 'theme';

const WIDTH = 240;
const HEIGHT = 168;
const EMBLEM_SIZE = 56;

/** Two drawing sheets with a revision cloud, and the subject's `icon` as an emblem. */
export default function SheetIllustration({
  icon,
  color = colors.brand,
  scale = 1,
}) {
  const emblemSize = EMBLEM_SIZE * scale;
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle
          cx={120}
          cy={84}
          r={82}
          fill={colors.accentTint}
          opacity={0.7}
        />
        <G fill={colors.surface} stroke={colors.borderStrong} strokeWidth={1.5}>
          <Rect
            x={34}
            y={26}
            width={164}
            height={112}
            rx={6}
            transform="rotate(-6 116 82)"
          />
          <Rect x={36} y={28} width={168} height={114} rx={6} />
          <Path d="M178 28v114M185 42h12M185 50h12M185 58h8M54 130h108M54 127v6M102 127v6M162 127v6" />
          <Path
            d="M102 72a14 14 0 0 1 14 14h-14M70 92V80a12 12 0 0 1 12 12"
            strokeWidth={1}
          />
        </G>
        <Path
          d="M122 118H54V44h108v74h-22M102 44v28M102 86v32M54 92h16M82 92h20"
          fill="none"
          stroke={colors.rail}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d="M126 56a6 6 0 0 1 11 0a6 6 0 0 1 11 0a6 6 0 0 1 4 10a6 6 0 0 1-4 10a6 6 0 0 1-11 0a6 6 0 0 1-11 0a6 6 0 0 1-4-10a6 6 0 0 1 4-10z"
          fill={colors.accentWash}
          stroke={colors.brand}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View
        style={[
          styles.emblem,
          {
            width: emblemSize,
            height: emblemSize,
            right: 16 * scale,
            backgroundColor: color,
          },
        ]}>
        <Icon icon={icon} size={emblemSize / 2} color={colors.textInverse} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    position: 'absolute',
    bottom: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    ...shadows.raised,
  },
});
