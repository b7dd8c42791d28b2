import {G, Path} from 'react-native-svg';
import {isPointInBounds, transformBounds} from 'markup/geometry/bounds';
import {colors, tones} from 'theme';
import {formatCircle} from './screenSpace';

const RADIUS = 9.5;
const MAX_INSET = 3;
// On a wide markup, badges start past the corner's resize handle.
const WIDE_MARKUP_WIDTH = 120;
const HANDLE_CLEARANCE = 22;
const MIN_SCALE = 0.6;
const FULL_SIZE_MARKUP_LENGTH = 32;

// A glyph is a list of polylines about the badge's centre.
const BADGE_KINDS = {
  completed: {color: tones.success.text, glyph: [[-4, 0.3, -1.2, 3, 4, -2.8]]},
  attachment: {
    color: colors.rail,
    glyph: [
      [
        -4.8, -2.4, -2.4, -2.4, -1.4, -4, 1.4, -4, 2.4, -2.4, 4.8, -2.4, 4.8,
        3.6, -4.8, 3.6, -4.8, -2.4,
      ],
      [-0.6, 0.4, 0, -0.2, 0.6, 0.4, 0, 1, -0.6, 0.4],
    ],
  },
};

/**
 * Badges start at the markup's top right corner, and shrink with a small markup. They stack leftwards
 * on a wide markup, and downwards on a narrow one, where they would cover a punch item's code.
 */
function calculateBadgePosition({bounds, index}, matrix) {
  const [left, top, right, bottom] = transformBounds(matrix, bounds);
  const length = Math.max(right - left, bottom - top);
  const scale = Math.min(
    Math.max(length / FULL_SIZE_MARKUP_LENGTH, MIN_SCALE),
    1,
  );
  const inset = Math.min(length * 0.08, MAX_INSET);
  const offset = index * 2 * RADIUS * scale;
  return right - left >= WIDE_MARKUP_WIDTH
    ? {x: right - HANDLE_CLEARANCE - offset, y: top + inset, scale}
    : {x: right - inset, y: top + inset + offset, scale};
}

function formatGlyph(glyph, {x, y, scale}) {
  const formatCoordinate = (value, index) =>
    value * scale + (index % 2 === 0 ? x : y);
  return glyph.map(line => `M${line.map(formatCoordinate).join(' ')}`).join('');
}

/** `badges` are {kind, bounds, index}. All of one kind share two paths. */
export default function Badges({badges, matrix, screenBounds}) {
  return Object.entries(BADGE_KINDS).map(([kind, {color, glyph}]) => {
    const positions = badges
      .filter(badge => badge.kind === kind)
      .map(badge => calculateBadgePosition(badge, matrix))
      .filter(({x, y}) => isPointInBounds(screenBounds, x, y));
    return (
      positions.length > 0 && (
        <G
          key={kind}
          testID={`${kind}-badges`}
          stroke={colors.surface}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path
            d={positions
              .map(({x, y, scale}) => formatCircle(x, y, RADIUS * scale))
              .join('')}
            fill={color}
          />
          <Path
            d={positions.map(position => formatGlyph(glyph, position)).join('')}
            fill="none"
          />
        </G>
      )
    );
  });
}
