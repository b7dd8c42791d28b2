import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {radii, shadows} from 'theme';
import {ReorderContext} from './ReorderContext';
import useReorderDrag from './useReorderDrag';

/**
 * Lets the user touch, hold and drag the `ReorderItem`s inside it, within a group or between groups.
 *
 * `children(scrollProps)` renders them; spread `scrollProps` on a vertical ScrollView or FlatList to have it scroll near
 * its edges. `axis` is 'horizontal' for a grid or a row and 'vertical' for a list. `onMove({id, groupId, index})`
 * receives the item's index in its group after the move.
 */
const ReorderArea = ({axis = 'horizontal', onMove, style, children}) => {
  const areaRef = useRef(null);
  const scrollRef = useRef(null);
  const offsetRef = useRef({current: 0, maximum: Infinity});

  const scrollBy = useCallback(distance => {
    const {current, maximum} = offsetRef.current;
    if (distance !== 0) {
      const y = Math.max(0, Math.min(maximum, current + distance));
      scrollRef.current?.getScrollResponder().scrollTo({y, animated: false});
    }
  }, []);

  const reorder = useReorderDrag({areaRef, axis, scrollBy, onMove});
  const {drag, translation} = reorder;

  const followStyle = useAnimatedStyle(() => {
    const [translateX, translateY] = translation.get();
    return {transform: [{translateX}, {translateY}, {scale: 1.05}]};
  });

  function handleScroll({
    nativeEvent: {contentOffset, contentSize, layoutMeasurement},
  }) {
    offsetRef.current = {
      current: contentOffset.y,
      maximum: contentSize.height - layoutMeasurement.height,
    };
  }

  return (
    <ReorderContext.Provider value={{...reorder, axis}}>
      <View ref={areaRef} collapsable={false} style={style}>
        {children({
          ref: scrollRef,
          onScroll: handleScroll,
          scrollEventThrottle: 16,
          scrollEnabled: !drag,
        })}
        {drag && (
          <Animated.View
            aria-hidden
            testID="dragged-item"
            style={[
              styles.draggedCopy,
              {
                left: drag.frame.x - drag.areaFrame.x,
                top: drag.frame.y - drag.areaFrame.y,
                width: drag.frame.width,
                height: drag.frame.height,
              },
              followStyle,
            ]}>
            {drag.source.content}
          </Animated.View>
        )}
      </View>
    </ReorderContext.Provider>
  );
};

const styles = StyleSheet.create({
  draggedCopy: {
    ...shadows.floating,
    position: 'absolute',
    borderRadius: radii.card,
    opacity: 0.92,
    pointerEvents: 'none',
  },
});

export default ReorderArea;
