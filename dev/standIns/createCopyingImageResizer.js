import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {assertResizable} from 'services/media/assertResizable';

const PNG_SIGNATURE = '\x89PNG';

function readImageSize(bytes) {
  if (bytes.toString('latin1', 0, 4) === PNG_SIGNATURE && bytes.length > 24) {
    return {width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20)};
  }
  for (let offset = 2; bytes[offset] === 0xff && offset + 9 <= bytes.length;) {
    const isStartOfFrame = [0xc0, 0xc1, 0xc2].includes(bytes[offset + 1]);
    if (isStartOfFrame) {
      return {
        width: bytes.readUInt16BE(offset + 7),
        height: bytes.readUInt16BE(offset + 5),
      };
    }
    offset += 2 + bytes.readUInt16BE(offset + 2);
  }
  throw new AppError('unreadableMedia', 'The image has no PNG or JPEG header');
}

/** The `imageResizer` service for Node.js. It reads the size from the header and changes no pixel. */
export function createCopyingImageResizer(fileSystem) {
  return {
    async resizeImage(sourcePath, {maxSize, extension}) {
      const base64 = await fileSystem.readBase64(sourcePath);
      const size = readImageSize(Buffer.from(base64, 'base64'));
      assertResizable(size, maxSize);
      const path = `cache/media/${createId()}.${extension}`;
      await fileSystem.writeBase64(path, base64);
      return {path, ...size, sourceSize: size, capturedAt: null};
    },
  };
}
