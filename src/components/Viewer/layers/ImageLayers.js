import {memo} from 'react';
import {Image, PixelRatio} from 'react-native';
import Layer from './Layer';

/** `images` are {uri, pixelWidth, pixelHeight, region}, bottom to top, with `region` in display space. */
function ImageLayers({images, onLoad, onError}) {
  const pixelRatio = PixelRatio.get();
  return images.map(image => {
    // iOS decodes an image at its layout size, so the layout must match its pixels.
    const size = {
      width: image.pixelWidth / pixelRatio,
      height: image.pixelHeight / pixelRatio,
    };
    return (
      <Layer key={image.uri} region={image.region} {...size}>
        <Image
          testID="sheet-image"
          source={{uri: image.uri}}
          style={size}
          fadeDuration={0}
          resizeMethod="none"
          resizeMode="stretch"
          onLoad={() => onLoad?.(image)}
          onError={() => onError?.(image)}
        />
      </Layer>
    );
  });
}

export default memo(ImageLayers);
