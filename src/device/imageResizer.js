import {Image} from 'react-native';
import {
  Image as ImageCompressor,
  getImageMetaData,
} from 'react-native-compressor';
import {parse} from 'date-fns/parse';
import {AppError} from 'services/errors';
import {assertResizable} from 'services/media/assertResizable';
import {adoptCompressorOutput} from './adoptCompressorOutput';
import {assertFreeSpace, fileSystem} from './fileSystem';

const JPEG_QUALITY = 0.8;
const MAX_BYTES_PER_PIXEL = 4;

function parseCaptureTime(exif) {
  // iOS nests the tags by IFD; Android lists them flat.
  const text = (exif['{Exif}'] ?? exif).DateTimeOriginal ?? '';
  return parse(text, 'yyyy:MM:dd HH:mm:ss', Date.now()).getTime() || null;
}

async function resizeImage(sourcePath, {maxSize, extension}) {
  const uri = fileSystem.getFileUri(sourcePath);
  // iOS terminates the app when the compressor cannot decode its input, so these reads come first.
  const {exif} = await getImageMetaData(uri);
  const {width, height} = await Image.getSize(uri);
  assertResizable({width, height}, maxSize);
  // The manual method also enlarges an image that is smaller than its limits.
  const targetSize = Math.min(maxSize, Math.max(width, height));
  // A failed write terminates the app on iOS, and returns no output on Android.
  await assertFreeSpace(MAX_BYTES_PER_PIXEL * targetSize ** 2);
  const output = await ImageCompressor.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: targetSize,
    maxHeight: targetSize,
    quality: JPEG_QUALITY,
    output: extension,
  });
  const path = await adoptCompressorOutput(output, sourcePath);
  return {
    path,
    ...(await Image.getSize(fileSystem.getFileUri(path))),
    sourceSize: {width, height},
    capturedAt: parseCaptureTime(exif),
  };
}

export const imageResizer = {
  /**
   * Writes an upright copy, at most `maxSize` pixels long, into cache/. `extension` is 'jpg' or 'png'.
   * Resolves `{path, width, height, sourceSize, capturedAt}`.
   */
  resizeImage: (sourcePath, options) =>
    resizeImage(sourcePath, options).catch(cause => {
      throw cause instanceof AppError
        ? cause
        : new AppError('unreadableMedia', `Cannot decode ${sourcePath}`, {
            cause,
          });
    }),
};
