import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {mergeBounds, transformBounds} from 'markup/geometry/bounds';
import {isSameTransform} from '../camera/viewTransform';
import {getSelectionBounds, getSelectionHandles} from '../editing/selection';
import {getScreenMatrix} from '../layers/screenSpace';
import {calculateToolbarPosition} from './calculateToolbarPosition';
import {useSheet} from './SheetContext';

/** Holds its children beside the selection, and hides them while the page moves. */
export default function SelectionAnchor({environment, children}) {
  const {camera} = useSheet();
  const {transform, visibleSize} = camera;
  const {current: liveTransform} = camera.live;
  const [size, setSize] = useState({width: 0, height: 0});
  const isMeasured = size.width > 0;
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity:
      isMeasured && isSameTransform(liveTransform.get(), transform) ? 1 : 0,
  }));

  const bounds = mergeBounds([
    getSelectionBounds(environment.selection, environment.context),
    ...getSelectionHandles(environment).map(({x, y}) => [x, y, x, y]),
  ]);
  const screenBounds = transformBounds(getScreenMatrix(camera), bounds);
  const position = calculateToolbarPosition(screenBounds, size, visibleSize);

  return (
    position && (
      <Animated.View
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={[styles.anchor, position, visibilityStyle]}>
        {children}
      </Animated.View>
    )
  );
}

const styles = StyleSheet.create({anchor: {position: 'absolute'}});
