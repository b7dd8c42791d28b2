import {StyleSheet} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import {colors, fonts} from 'theme';

const GRID_XS = [60, 240, 420, 600];
const GRID_YS = [170, 350, 580];

const GRID = [
  ...GRID_XS.map(x => `M${x} 60V700`),
  ...GRID_YS.map(y => `M0 ${y}H660`),
].join('');
const COLUMNS = GRID_XS.flatMap(x =>
  GRID_YS.map(y => `M${x - 7} ${y - 7}h14v14h-14z`),
).join('');
const WALLS =
  'M90 170H60V420M60 470V580H280M380 580H660M660 170H570M450 170H390M270 170H210M240 170V350M420 170V350M600 170V350' +
  'M60 350H180M220 350H256M296 350H436M476 350H660M60 410H130M170 410H220V580M500 580V410H560M600 410H660';
const WINDOWS = [90, 270, 450]
  .map(x => `M${x} 167h120v6h-120zM${x + 60} 167v6`)
  .join('');
const DOORS =
  'M220 350v-40a40 40 0 0 0-40 40M256 350v-40a40 40 0 0 1 40 40M436 350v-40a40 40 0 0 1 40 40' +
  'M170 410v40a40 40 0 0 1-40-40M560 410v40a40 40 0 0 0 40-40M280 580v50a50 50 0 0 0 50-50a50 50 0 0 0 50 50v-50';
const STAIR = `M76 480h128v84H76zM76 522h128${Array.from({length: 9}, (_, index) => `M${90 + index * 12} 480v84`).join('')}`;
const CHAIRS = [0, 1, 2, 3]
  .flatMap(index => [
    `M${292 + index * 21} 200h15v11h-15z`,
    `M${292 + index * 21} 253h15v11h-15z`,
  ])
  .join('');
const FURNITURE =
  'M286 214h90v36h-90zM80 196h76v28h-50v44H80zM116 234h18v18h-18zM504 196h76v72h-26v-44h-50zM526 234h18v18h-18z' +
  'M262 440h110a34 34 0 0 1 34 34v10h-20v-10a14 14 0 0 0-14-14H262zM452 500h30v62h-30zM452 521h30M452 541h30M520 548h130v24H520z';
const DIMENSIONS = `M60 136H660${GRID_XS.map(x => `M${x - 5} 141l10-10`).join('')}`;
const CLOUD = `M404 292${'a13 13 0 0 1 22 0'.repeat(5)}${'a13 13 0 0 1 0 22'.repeat(4)}${'a13 13 0 0 1-22 0'.repeat(5)}${'a13 13 0 0 1 0-22'.repeat(4)}z`;

const LABELS = [
  ['OFFICE 101', 130, 298],
  ['MEETING 102', 336, 292],
  ['OFFICE 103', 512, 282],
  ['CORRIDOR', 150, 385],
  ['LOBBY 100', 330, 500],
  ['STORAGE', 575, 510],
  ['15\' - 0"', 150, 130],
  ['15\' - 0"', 330, 130],
  ['15\' - 0"', 510, 130],
];

/** A floor plan with a revision cloud, a punch item and a measurement. `isCropped` shows one corner of it. */
export default function PlanArtwork({isCropped}) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={isCropped ? '20 110 290 370' : '0 0 660 834'}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="planFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.09" stopColor={colors.rail} stopOpacity={1} />
          <Stop offset="0.24" stopColor={colors.rail} stopOpacity={0} />
          <Stop offset="0.58" stopColor={colors.rail} stopOpacity={0} />
          <Stop offset="0.77" stopColor={colors.rail} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <G fill="none" stroke={colors.railContent}>
        <Path d={GRID} strokeOpacity={0.22} strokeDasharray="14 4 2 4" />
        <Path d={WALLS} strokeOpacity={0.42} strokeWidth={6} />
        <Path d={WINDOWS + DOORS + DIMENSIONS} strokeOpacity={0.5} />
        <Path
          d={STAIR + CHAIRS + FURNITURE}
          strokeOpacity={0.36}
          fill={colors.railRaised}
        />
        <Path d={COLUMNS} strokeOpacity={0.6} fill={colors.railRaised} />
      </G>
      <G
        fill={colors.railContent}
        fillOpacity={0.6}
        fontFamily={fonts.medium}
        fontSize={10}
        textAnchor="middle">
        {LABELS.map(([label, x, y]) => (
          <Text key={`${x},${y}`} x={x} y={y}>
            {label}
          </Text>
        ))}
      </G>
      <Rect width={660} height={834} fill="url(#planFade)" />
      <G stroke={colors.brand} strokeWidth={2.5} strokeLinejoin="round">
        <Path d={CLOUD} fill={colors.brand} fillOpacity={0.12} />
        <Circle cx={196} cy={250} r={22} fill={colors.surface} />
        <Path d="M174 250h44" />
        <Path d="M226 532h220M226 523v18M446 523v18" strokeWidth={2} />
      </G>
      <Rect x={302} y={520} width={68} height={24} rx={6} fill={colors.brand} />
      <G
        fill={colors.brand}
        fontFamily={fonts.semibold}
        fontSize={13}
        textAnchor="middle">
        <Text x={196} y={246}>
          DW
        </Text>
        <Text x={196} y={265}>
          12
        </Text>
        <Text x={336} y={537} fill={colors.textInverse}>
          {'18\'-4"'}
        </Text>
      </G>
    </Svg>
  );
}
