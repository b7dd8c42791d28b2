import {Path} from 'react-native-svg';
import {
  expandBounds,
  getBoundsCorners,
  transformBounds,
} from 'markup/geometry/bounds';
import {colors} from 'theme';
import {formatPolygon} from './screenSpace';

const PADDING = 2;

export default function Highlights({highlights, matrix}) {
  const formatBoxes = list =>
    list
      .map(({bounds}) => expandBounds(transformBounds(matrix, bounds), PADDING))
      .map(bounds => formatPolygon(getBoundsCorners(bounds)))
      .join('');
  const others = formatBoxes(highlights.filter(({isCurrent}) => !isCurrent));
  const current = formatBoxes(highlights.filter(({isCurrent}) => isCurrent));
  return (
    <>
      {others !== '' && (
        <Path d={others} fill={colors.searchHit} fillOpacity={0.4} />
      )}
      {current !== '' && (
        <Path
          testID="current-highlight"
          d={current}
          fill={colors.searchHit}
          fillOpacity={0.4}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
