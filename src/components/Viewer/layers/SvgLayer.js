import Svg from 'react-native-svg';
import {convertScreenToDisplay} from '../camera/viewTransform';
import Layer from './Layer';

/** An Svg over the whole-number `screenBounds`; its children draw in screen points at `transform`. */
export default function SvgLayer({transform, screenBounds, testID, children}) {
  const [left, top, right, bottom] = screenBounds;
  const width = right - left;
  const height = bottom - top;
  const region = [
    ...convertScreenToDisplay(transform, left, top),
    ...convertScreenToDisplay(transform, right, bottom),
  ];
  return (
    <Layer region={region} width={width} height={height}>
      <Svg
        testID={testID}
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width} ${height}`}>
        {children}
      </Svg>
    </Layer>
  );
}
