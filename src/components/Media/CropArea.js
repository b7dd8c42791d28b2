import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {mediaText} from 'localization/media';
import {adjustCrop} from 'markup/crop';
import {colors, radii, shadows, sizes} from 'theme';

/** The margin around the image, which keeps the handles inside their parent's touch area. */
export const CROP_MARGIN = sizes.touchTarget / 2;

const ACCESSIBLE_STEP = 0.05;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const WHOLE_AREA = ['both', 'both'];
const CORNERS = {
  topLeft: ['start', 'start'],
  topRight: ['end', 'start'],
  bottomLeft: ['start', 'end'],
  bottomRight: ['end', 'end'],
};

function CropHandle({label, edges, imageSize, onChange, style, children}) {
  const moveBy = (changeX, changeY) =>
    onChange(crop => adjustCrop(crop, edges, changeX, changeY));
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: ({changeX, changeY}) =>
      moveBy(changeX / imageSize.width, changeY / imageSize.height),
  });

  function handleAction({nativeEvent: {actionName}}) {
    const step =
      actionName === 'increment' ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP;
    moveBy(step, step);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
        collapsable={false}
        style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Shows `children`, an image of `imageSize`, with a draggable `crop`. `onChange` takes an updater. */
export default function CropArea({imageSize, crop, onChange, children}) {
  const left = crop.x * imageSize.width;
  const top = crop.y * imageSize.height;
  const width = crop.width * imageSize.width;
  const height = crop.height * imageSize.height;
  const shade = {
    borderLeftWidth: left,
    borderTopWidth: top,
    borderRightWidth: Math.max(0, imageSize.width - left - width),
    borderBottomWidth: Math.max(0, imageSize.height - top - height),
  };
  const frame = {
    left: left + CROP_MARGIN,
    top: top + CROP_MARGIN,
    width,
    height,
  };

  return (
    <View style={styles.area}>
      <View style={[styles.image, imageSize]}>
        {children}
        <View style={[styles.shade, shade]} />
      </View>
      <CropHandle
        label={mediaText.cropArea}
        edges={WHOLE_AREA}
        imageSize={imageSize}
        onChange={onChange}
        style={[styles.frame, frame]}
      />
      {Object.entries(CORNERS).map(([name, edges]) => (
        <CropHandle
          key={name}
          label={mediaText.cropHandles[name]}
          edges={edges}
          imageSize={imageSize}
          onChange={onChange}
          style={[
            styles.corner,
            {
              left: edges[0] === 'start' ? left : left + width,
              top: edges[1] === 'start' ? top : top + height,
            },
          ]}>
          <View style={styles.knob} />
        </CropHandle>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {padding: CROP_MARGIN},
  image: {backgroundColor: colors.surface},
  shade: {position: 'absolute', inset: 0, borderColor: colors.backdrop},
  frame: {position: 'absolute', borderWidth: 2, borderColor: colors.selection},
  corner: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 20,
    height: 20,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.selection,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
