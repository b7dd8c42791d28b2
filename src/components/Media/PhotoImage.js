import {Image, PixelRatio, StyleSheet, View} from 'react-native';

/** A photo shown at `size` that stays sharp when a parent's transform enlarges it. */
export default function PhotoImage({uri, pixelWidth, size}) {
  // iOS decodes an image at its layout size, so lay it out at its own pixels and scale it down.
  const width = Math.max(size.width, pixelWidth / PixelRatio.get());
  const height = (width * size.height) / size.width;
  return (
    <View style={[styles.frame, size]}>
      <Image
        key={uri}
        source={{uri}}
        fadeDuration={0}
        resizeMethod="none"
        style={{width, height, transform: [{scale: size.width / width}]}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
