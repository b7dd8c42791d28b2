import {StyleSheet, View} from 'react-native';
import {clampValue} from 'markup/geometry/clampValue';
import {convertToDisplay} from 'markup/pageSpace';
import {colors, shadows} from 'theme';
import {convertDisplayToScreen} from '../camera/viewTransform';
import ImageLayers from '../layers/ImageLayers';
import {useSheet} from './SheetContext';

const DIAMETER = 120;
const RADIUS = DIAMETER / 2;
const MAGNIFICATION = 2;
const FINGER_CLEARANCE = 48;

/** Shows the point under the finger, enlarged, above it or else beside it. */
export default function Magnifier({images, children}) {
  const {camera, draft} = useSheet();
  const point = draft.points?.slice(-2) ?? (draft.handle && draft.point);
  if (!point) {
    return null;
  }
  const {page, pageSize, transform, visibleSize} = camera;
  const [x, y] = convertToDisplay(page, ...point);
  const [screenX, screenY] = convertDisplayToScreen(transform, x, y);
  const top = screenY - FINGER_CLEARANCE - DIAMETER;
  const sideShift = Math.sign(screenX - DIAMETER * 1.5 || 1) * DIAMETER;
  const left = screenX - RADIUS - (top < 0 ? sideShift : 0);
  const position = {
    left: clampValue(left, 0, visibleSize.width - DIAMETER),
    top: Math.max(top, 0),
  };
  const scale = transform.scale * MAGNIFICATION;
  const pageTransform = [
    {translateX: RADIUS - x * scale},
    {translateY: RADIUS - y * scale},
    {scale},
  ];

  return (
    <View testID="magnifier" aria-hidden style={[styles.lens, position]}>
      <View style={[styles.page, pageSize, {transform: pageTransform}]}>
        <ImageLayers images={images} />
        {children}
      </View>
      <View style={[styles.crosshair, {width: 1, height: 28}]} />
      <View style={[styles.crosshair, {width: 28, height: 1}]} />
      <View style={styles.rim} />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.canvas,
    overflow: 'hidden',
    pointerEvents: 'none',
    ...shadows.floating,
  },
  page: {position: 'absolute', left: 0, top: 0, transformOrigin: 'left top'},
  crosshair: {position: 'absolute', backgroundColor: colors.accent},
  rim: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS,
    borderWidth: 3,
    borderColor: colors.surface,
  },
});
