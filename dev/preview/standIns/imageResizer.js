import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {assertResizable} from 'services/media/assertResizable';
import {fileSystem} from './fileSystem';
import {indexedDbByteStore} from './indexedDbByteStore';

const MIME_TYPES = {jpg: 'image/jpeg', png: 'image/png'};

/** Draws a bitmap or video frame of `size`, at most `maxSize` long, into a new file in cache/. */
export async function writeScaledImage(source, size, {maxSize, extension}) {
  const scale = Math.min(1, maxSize / Math.max(size.width, size.height));
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const [, base64] = canvas.toDataURL(MIME_TYPES[extension], 0.8).split(',');
  const path = `cache/media/${createId()}.${extension}`;
  await fileSystem.writeBase64(path, base64);
  return {path, width, height};
}

export const imageResizer = {
  async resizeImage(path, options) {
    const blob = await indexedDbByteStore.readBlob(path);
    const bitmap = await createImageBitmap(blob).catch(cause => {
      throw new AppError('unreadableMedia', `Cannot decode ${path}`, {cause});
    });
    try {
      assertResizable(bitmap, options.maxSize);
      const image = await writeScaledImage(bitmap, bitmap, options);
      const sourceSize = {width: bitmap.width, height: bitmap.height};
      return {...image, sourceSize, capturedAt: null};
    } finally {
      bitmap.close();
    }
  },
};
