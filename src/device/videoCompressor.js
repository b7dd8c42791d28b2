import {
  Video,
  createVideoThumbnail,
  getVideoMetaData,
} from 'react-native-compressor';
import {AppError} from 'services/errors';
import {adoptCompressorOutput} from './adoptCompressorOutput';
import {assertFreeSpace, fileSystem} from './fileSystem';

// The library's default of 640 pixels blurs the detail that an inspection video is taken for.
const MAX_FRAME_SIZE = 1280;
const PROGRESS_STEP_PERCENT = 2;
const MAX_POSTER_BYTES = 4 * 1024 * 1024;
const DURATION_TOLERANCE_SECONDS = 1;

async function readVideo(uri, sourcePath) {
  // On iOS getVideoMetaData never settles for a file without a video track; this call rejects.
  const poster = await createVideoThumbnail(uri);
  const {duration} = await getVideoMetaData(uri);
  const posterPath = await adoptCompressorOutput(poster.path, sourcePath);
  return {durationSeconds: duration, posterPath};
}

/** The output replaces the only copy, and iOS reports success whenever the writer has finished. */
async function assertCompleteOutput(outputUri, sourcePath) {
  const {duration} = await getVideoMetaData(fileSystem.getFileUri(sourcePath));
  const {durationSeconds, posterPath} = await readVideo(outputUri, sourcePath);
  await fileSystem.remove(posterPath);
  if (durationSeconds < duration - DURATION_TOLERANCE_SECONDS) {
    throw new Error(`The output has ${durationSeconds} of ${duration} seconds`);
  }
}

export const videoCompressor = {
  /** Resolves `{durationSeconds, posterPath}`, with the first frame written into cache/. */
  async inspectVideo(path) {
    await assertFreeSpace(MAX_POSTER_BYTES);
    try {
      return await readVideo(fileSystem.getFileUri(path), path);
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
      await assertCompleteOutput(output, path);
      return await adoptCompressorOutput(output, path);
    } catch (cause) {
      throw new AppError('compressionFailed', `Cannot compress ${path}`, {
        cause,
      });
    }
  },
};
