import {useWindowDimensions} from 'react-native';

const MIN_TABLET_WIDTH = 700;
const MIN_LANDSCAPE_WIDTH = 1000;

function getLayoutName(width) {
  if (width < MIN_TABLET_WIDTH) {
    return 'phone';
  }
  return width < MIN_LANDSCAPE_WIDTH ? 'portrait' : 'landscape';
}

/** Chooses by window width, so that rotation and split view change the layout. */
export function useLayout() {
  const {width, height} = useWindowDimensions();
  const layout = getLayoutName(width);
  return {
    layout,
    isPhone: layout === 'phone',
    isPortrait: layout === 'portrait',
    isLandscape: layout === 'landscape',
    width,
    height,
  };
}
