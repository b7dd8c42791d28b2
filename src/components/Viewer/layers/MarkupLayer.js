import {memo} from 'react';
import {G} from 'react-native-svg';
import MarkupShapes from 'common/MarkupShapes';
import {formatMatrix} from 'common/MarkupShapes/formatMatrix';
import Badges from './Badges';
import {buildMarkupLayer, getMarkupLayerBounds} from './buildMarkupLayer';
import Highlights from './Highlights';
import {getScreenMatrix} from './screenSpace';
import SvgLayer from './SvgLayer';

function MarkupLayer({
  context,
  transform,
  size,
  markups,
  hiddenIds,
  badges,
  highlights,
}) {
  const {page} = context;
  const screenBounds = getMarkupLayerBounds({page, transform, size});
  if (!screenBounds || markups.length + badges.length + highlights.length < 1) {
    return null;
  }
  const matrix = getScreenMatrix({page, transform});
  const primitives = buildMarkupLayer({
    markups,
    hiddenIds,
    context,
    transform,
    screenBounds,
  });
  return (
    <SvgLayer
      testID="markup-layer"
      transform={transform}
      screenBounds={screenBounds}>
      <Highlights highlights={highlights} matrix={matrix} />
      <G transform={formatMatrix(matrix)}>
        <MarkupShapes primitives={primitives} />
      </G>
      <Badges
        badges={badges.filter(badge => !hiddenIds.has(badge.markupId))}
        matrix={matrix}
        screenBounds={screenBounds}
      />
    </SvgLayer>
  );
}

export default memo(MarkupLayer);
