import {AppError} from 'services/errors';
import {MAX_PHOTO_PIXELS} from './limits';

/** Throws unless an image of `width` x `height` can be decoded and scaled to at most `maxSize` pixels. */
export function assertResizable({width, height}, maxSize) {
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new AppError(
      'photoTooLarge',
      `${width} x ${height} exceeds ${MAX_PHOTO_PIXELS} pixels`,
    );
  }
  const scale = Math.min(1, maxSize / Math.max(width, height));
  if (!(Math.min(width, height) * scale >= 1)) {
    throw new AppError(
      'unreadableMedia',
      `${width} x ${height} scales to less than one pixel`,
    );
  }
}
