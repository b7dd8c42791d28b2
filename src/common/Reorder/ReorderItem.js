import {useContext, useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {colors, radii} from 'theme';
import {calculateMove} from './dropTarget';
import {ReorderContext} from './ReorderContext';

const HOLD_DURATION_MS = 300;

/** Spread on a Pressable inside an item: once it has counted a long press, the drop does not also press it. */
export const DRAGGABLE_PRESS_PROPS = {
  delayLongPress: HOLD_DURATION_MS - 50,
  onLongPress() {},
};

/**
 * One item of a `ReorderArea`. An item that is not draggable is still a drop target; with `isPlaceholder` it stands for
 * the gap at `index`, as in an empty group.
 */
const ReorderItem = ({
  id,
  groupId = null,
  index,
  isDraggable = true,
  isPlaceholder = false,
  style,
  children,
}) => {
  const {registry, axis, drag, target, translation, startDrag, endDrag} =
    useContext(ReorderContext);
  const viewRef = useRef(null);

  useLayoutEffect(() => {
    registry.set(id, {id, groupId, index, isPlaceholder, viewRef});
    return () => registry.delete(id);
  }, [registry, id, groupId, index, isPlaceholder]);

  const handleStart = localPoint =>
    startDrag({id, groupId, index, viewRef, content: children}, localPoint);

  const gesture = usePanGesture({
    enabled: isDraggable && !isPlaceholder,
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: event => {
      'worklet';
      translation.set([0, 0]);
      scheduleOnRN(handleStart, [event.x, event.y]);
    },
    onUpdate: event => {
      'worklet';
      translation.set([event.translationX, event.translationY]);
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(
        endDrag,
        [event.translationX, event.translationY],
        event.canceled,
      );
    },
  });

  const isTarget =
    drag && target?.id === id && calculateMove(drag.source, target) !== null;

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={viewRef}
        collapsable={false}
        style={[style, drag?.source.id === id && styles.dragged]}>
        {children}
        {isTarget && (
          <View
            style={[
              styles.indicator,
              styles[axis],
              EDGE_STYLES[axis][Number(target.isAfter)],
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
};

const EDGE_STYLES = {
  horizontal: [{left: -6}, {right: -6}],
  vertical: [{top: -6}, {bottom: -6}],
};

const styles = StyleSheet.create({
  dragged: {opacity: 0.3},
  indicator: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  horizontal: {top: 0, bottom: 0, width: 4},
  vertical: {left: 0, right: 0, height: 4},
});

export default ReorderItem;
