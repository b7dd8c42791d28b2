import {StyleSheet, View} from 'react-native';
import {colors, radii} from 'theme';

/** A grey block in the shape of content that is loading. */
export default function Skeleton({width = '100%', height = 16, style}) {
  return <View aria-hidden style={[styles.block, {width, height}, style]} />;
}

const styles = StyleSheet.create({
  block: {
    borderRadius: radii.badge,
    backgroundColor: colors.border,
    opacity: 0.7,
  },
});
