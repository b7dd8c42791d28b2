import Svg, {Path, Rect} from 'react-native-svg';
import {colors} from 'theme';

export default function Logo({size = 48}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={colors.brand} />
      <Path
        d="M16 12v24M33 12 20 24l13 12"
        fill="none"
        stroke={colors.textInverse}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
