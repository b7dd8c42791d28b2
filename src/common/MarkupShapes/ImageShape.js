import {useId} from 'react';
import {ClipPath, G, Image, Rect} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {useMedia} from 'hooks/useMedia';
import {multiplyMatrices} from 'markup/geometry/matrix';
import {colors} from 'theme';
import {formatMatrix} from './formatMatrix';

// The image is drawn in a square of this side, y down: native renderers round small rectangles.
const SIDE = 1000;
const SQUARE_TO_UNIT_MATRIX = [1 / SIDE, 0, 0, -1 / SIDE, 0, 1];

export default function ImageShape({primitive}) {
  const {mediaId, matrix, crop, opacity} = primitive;
  const clipId = `clip${useId().replace(/\W/g, '')}`;
  const documentId = useSelector(state => state.viewer.documentId);
  const {uri} = useMedia(mediaId, {documentId});
  const transform = formatMatrix(
    multiplyMatrices(SQUARE_TO_UNIT_MATRIX, matrix),
  );

  if (!uri) {
    return (
      <Rect
        transform={transform}
        width={SIDE}
        height={SIDE}
        fill={colors.border}
      />
    );
  }
  return (
    <G transform={transform}>
      <ClipPath id={clipId}>
        <Rect width={SIDE} height={SIDE} />
      </ClipPath>
      <Image
        href={{uri}}
        x={(-crop.x / crop.width) * SIDE}
        y={(-crop.y / crop.height) * SIDE}
        width={SIDE / crop.width}
        height={SIDE / crop.height}
        preserveAspectRatio="none"
        opacity={opacity}
        clipPath={`url(#${clipId})`}
      />
    </G>
  );
}
