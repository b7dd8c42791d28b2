import {AppError} from 'services/errors';
import {writeScaledImage} from './imageResizer';
import {indexedDbByteStore} from './indexedDbByteStore';

const POSTER_SIZE = 512;

function waitForVideoEvent(video, eventName) {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, {once: true});
    video.onerror = () =>
      reject(new AppError('unreadableMedia', video.error.message));
  });
}

export const videoCompressor = {
  async inspectVideo(path) {
    const video = document.createElement('video');
    video.src = URL.createObjectURL(await indexedDbByteStore.readBlob(path));
    try {
      await waitForVideoEvent(video, 'loadeddata');
      if (video.videoWidth === 0) {
        throw new AppError('unreadableMedia', `${path} has no video track`);
      }
      // Chromium can report `loadeddata` before a frame can be drawn.
      video.currentTime = 0.001;
      await waitForVideoEvent(video, 'seeked');
      const poster = await writeScaledImage(
        video,
        {width: video.videoWidth, height: video.videoHeight},
        {maxSize: POSTER_SIZE, extension: 'jpg'},
      );
      return {posterPath: poster.path, durationSeconds: video.duration};
    } finally {
      URL.revokeObjectURL(video.src);
    }
  },

  /** The preview has no transcoder, so it takes the path of a device whose compression fails. */
  async compressVideo(path) {
    throw new AppError('compressionFailed', `Cannot transcode ${path}`);
  },
};
