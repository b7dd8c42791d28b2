import {StyleSheet, View} from 'react-native';

/**
 * Places content laid out at `width` x `height` over `region` of display space. Only a transform
 * positions it: the parent's zoom would magnify the rounding of a layout position.
 */
export default function Layer({region, width, height, children}) {
  const [minX, minY, maxX, maxY] = region;
  const transform = [
    {translateX: minX},
    {translateY: minY},
    {scaleX: (maxX - minX) / width},
    {scaleY: (maxY - minY) / height},
  ];
  return (
    <View
      testID="sheet-layer"
      style={[styles.layer, {width, height, transform}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', left: 0, top: 0, transformOrigin: 'left top'},
});
