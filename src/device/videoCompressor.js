import {
  Video,
  createVideoThumbnail,
  getVideoMetaData,
} from 'react-native-compressor';
import {AppError} from 'services/errors';
import {adoptCompressorOutput} from './adoptCompressorOutput';
import {fileSystem} from './fileSystem';

// The library's default of 640 pixels blurs the detail that an inspection video is taken for.
const MAX_FRAME_SIZE = 1280;
const PROGRESS_STEP_PERCENT = 2;

export const videoCompressor = {
  /** Resolves `{durationSeconds, posterPath}`, with the first frame written into cache/. */
  async inspectVideo(path) {
    const uri = fileSystem.getFileUri(path);
    try {
      // On iOS getVideoMetaData never settles for a file without a video track; this call rejects.
      const poster = await createVideoThumbnail(uri);
      const {duration} = await getVideoMetaData(uri);
      const posterPath = await adoptCompressorOutput(poster.path, path);
      return {durationSeconds: duration, posterPath};
    } catch (cause) {
      throw cause instanceof AppError
        ? cause
        : new AppError('unreadableMedia', `Cannot decode ${path}`, {cause});
    }
  },

  /** Resolves the path of an H.264 copy in cache/. The source is left as it is. */
  async compressVideo(path, {onProgress}) {
    try {
      const output = await Video.compress(
        fileSystem.getFileUri(path),
        {maxSize: MAX_FRAME_SIZE, progressDivider: PROGRESS_STEP_PERCENT},
        onProgress,
      );
      return await adoptCompressorOutput(output, path);
    } catch (cause) {
      throw new AppError('compressionFailed', `Cannot compress ${path}`, {
        cause,
      });
    }
  },
};
