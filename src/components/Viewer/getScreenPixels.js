import {Dimensions} from 'react-native';

/** Returns the whole screen's `{width, height}` in pixels, which a split view does not change. */
export function getScreenPixels() {
  const {width, height, scale} = Dimensions.get('screen');
  return {width: width * scale, height: height * scale};
}
