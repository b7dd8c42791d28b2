import {orientation as readExifOrientation} from 'exifr';
import {JpegEmbedder, PngEmbedder} from 'pdf-lib';
import {IDENTITY_MATRIX} from 'markup/geometry/matrix';
import {AppError} from 'services/errors';

const JPEG_FIRST_BYTE = 0xff;

// By EXIF orientation: from the stored image's unit square, y up, to the upright one.
const ORIENTATION_MATRICES = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

async function embedImage(context, bytes) {
  const isJpeg = bytes[0] === JPEG_FIRST_BYTE;
  const embedder = await (isJpeg ? JpegEmbedder : PngEmbedder).for(bytes);
  const orientation = isJpeg ? await readExifOrientation(bytes) : undefined;
  const orientationMatrix =
    ORIENTATION_MATRICES[orientation] ?? IDENTITY_MATRIX;
  const isTransposed = orientationMatrix[0] === 0;
  const {width, height} = embedder;
  return {
    ref: await embedder.embedIntoContext(context),
    orientationMatrix,
    aspectRatio: isTransposed ? height / width : width / height,
  };
}

/** Embeds each JPEG or PNG of `mediaById`, `{path}` by id, once. */
export function createImageEmbedder(context, host, mediaById) {
  const imagesById = new Map();

  /** Adds an image that has no media record. */
  async function addImage(id, bytes) {
    try {
      imagesById.set(id, await embedImage(context, bytes));
    } catch (cause) {
      throw new AppError('unsupportedImage', `Image ${id}: ${cause}`, {cause});
    }
  }

  /** Resolves `{ref, orientationMatrix, aspectRatio}`; the ratio is that of the upright image. */
  async function getImage(id) {
    if (!imagesById.has(id)) {
      await addImage(id, await host.readFile(mediaById[id].path));
    }
    return imagesById.get(id);
  }

  return {addImage, getImage};
}
