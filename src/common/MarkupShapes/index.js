import {memo} from 'react';
import {Path, Text} from 'react-native-svg';
import {multiplyMatrices} from 'markup/geometry/matrix';
import {fonts} from 'theme';
import {formatMatrix} from './formatMatrix';
import ImageShape from './ImageShape';

const FLIP_Y_MATRIX = [1, 0, 0, -1, 0, 0];

function PathShape({primitive}) {
  return (
    <Path
      d={primitive.d}
      stroke={primitive.stroke ?? 'none'}
      strokeWidth={primitive.strokeWidth}
      strokeOpacity={primitive.strokeOpacity}
      strokeDasharray={primitive.dash ?? undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={primitive.fill ?? 'none'}
      fillOpacity={primitive.fillOpacity}
      fillRule={primitive.fillRule}
    />
  );
}

function TextShape({primitive}) {
  return (
    <Text
      transform={formatMatrix(
        multiplyMatrices(FLIP_Y_MATRIX, primitive.matrix),
      )}
      fontFamily={primitive.isBold ? fonts.semibold : fonts.regular}
      fontSize={primitive.fontSize}
      fill={primitive.color}
      fillOpacity={primitive.opacity}>
      {primitive.text}
    </Text>
  );
}

const SHAPES = {
  path: memo(PathShape),
  text: memo(TextShape),
  image: memo(ImageShape),
};

/** Draws markup primitives inside an Svg. The parent's transform must map user space (y up) to the Svg. */
export default function MarkupShapes({primitives}) {
  return primitives.map((primitive, index) => {
    const Shape = SHAPES[primitive.kind];
    return <Shape key={index} primitive={primitive} />;
  });
}
