import {AppError} from 'services/errors';
import {MAX_MEDIA_BYTES} from 'shared/mediaProtocol';
import {HEADER_BYTES, detectFormat} from './detectFormat';
import {
  MAX_FILE_BYTES,
  MAX_VIDEO_SECONDS,
  PHOTO_SIZE,
  THUMBNAIL_SIZE,
} from './limits';

/** The error codes that blame a file's content, so that a second attempt would fail too. */
export const REFUSED_CONTENT_CODES = [
  'fileTooLarge',
  'photoTooLarge',
  'unreadableMedia',
  'unsupportedMedia',
  'videoTooLong',
];

const MEDIA_NAME_PATTERN = /\.(jpe?g|png|gif|webp|hei[cf]|mp4|m4v|mov|webm)$/i;
const VIDEO_NAME_PATTERN = /\.(avi|wmv|mkv|mpe?g|m2?ts|flv)$/i;

// A recording that the camera stops at the limit runs a few frames longer.
const DURATION_TOLERANCE_SECONDS = 0.5;

/** Resolves the format of the file at `path`, or null when it is neither photo nor video. */
export async function readFormat(fileSystem, path) {
  const range = {position: 0, length: HEADER_BYTES};
  return detectFormat(atob(await fileSystem.readBase64(path, range)));
}

function getDocumentFormat({name, mimeType}) {
  if (MEDIA_NAME_PATTERN.test(name)) {
    throw new AppError('unreadableMedia', `"${name}" has no known signature`);
  }
  // The duration of such a video cannot be read, so its limit cannot be enforced.
  if (VIDEO_NAME_PATTERN.test(name)) {
    throw new AppError('unsupportedMedia', `"${name}" is not a playable video`);
  }
  return {
    kind: 'file',
    extension: /\.([a-z0-9]{1,8})$/i.exec(name)?.[1].toLowerCase() ?? 'bin',
    mimeType: mimeType || 'application/octet-stream',
  };
}

async function resizeInto(services, sourcePath, targetPath, options) {
  const {path, ...image} = await services.imageResizer.resizeImage(
    sourcePath,
    options,
  );
  await services.fileSystem.moveFile(path, targetPath);
  return image;
}

/** Writes the thumbnail of a photo and resolves `{thumbnailPath, width, height}`. */
async function createPhotoPreview(services, path, directory, format) {
  const thumbnailPath = `${directory}/thumbnail.${format.extension}`;
  const {sourceSize} = await resizeInto(services, path, thumbnailPath, {
    maxSize: THUMBNAIL_SIZE,
    extension: format.extension,
  });
  return {thumbnailPath, ...sourceSize};
}

/** Writes the thumbnail of a video and resolves `{thumbnailPath, durationSeconds, width, height}`. */
async function createVideoPreview(services, path, directory) {
  const {posterPath, durationSeconds} =
    await services.videoCompressor.inspectVideo(path);
  try {
    const thumbnailPath = `${directory}/thumbnail.jpg`;
    const {width, height} = await resizeInto(
      services,
      posterPath,
      thumbnailPath,
      {maxSize: THUMBNAIL_SIZE, extension: 'jpg'},
    );
    return {thumbnailPath, durationSeconds, width, height};
  } finally {
    await services.fileSystem.remove(posterPath);
  }
}

const PREVIEW_WRITERS = {photo: createPhotoPreview, video: createVideoPreview};

/** Writes the thumbnail of a file of any `format`, and resolves its fields. A file that is neither photo nor video has none. */
export async function createPreview(services, path, directory, format) {
  return (
    PREVIEW_WRITERS[format?.kind]?.(services, path, directory, format) ?? {}
  );
}

async function storePhoto(
  services,
  {sourcePath, path, directory, format, isPrepared},
) {
  if (isPrepared) {
    await services.fileSystem.copyFile(sourcePath, path);
    return createPhotoPreview(services, path, directory, format);
  }
  const {capturedAt} = await resizeInto(services, sourcePath, path, {
    maxSize: PHOTO_SIZE,
    extension: format.extension,
  });
  const preview = await createPhotoPreview(services, path, directory, format);
  return {...preview, capturedAt};
}

async function storeVideo(services, {sourcePath, path, directory}) {
  // iOS chooses the demuxer by extension, so only the copy can be inspected.
  await services.fileSystem.copyFile(sourcePath, path);
  const preview = await createVideoPreview(services, path, directory);
  const {durationSeconds} = preview;
  if (durationSeconds > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new AppError(
      'videoTooLong',
      `durationSeconds ${durationSeconds} exceeds ${MAX_VIDEO_SECONDS}`,
    );
  }
  return preview;
}

async function storeDocument(services, {sourcePath, path}) {
  await services.fileSystem.copyFile(sourcePath, path);
  return {};
}

const WRITERS_BY_KIND = {
  photo: storePhoto,
  video: storeVideo,
  file: storeDocument,
};

async function getAcceptedFormat(fileSystem, file, kinds) {
  const sizeBytes = await fileSystem.getSize(file.path);
  if (sizeBytes === 0) {
    throw new AppError('unreadableMedia', `"${file.name}" is empty`);
  }
  const format =
    (await readFormat(fileSystem, file.path)) ?? getDocumentFormat(file);
  if (!kinds.includes(format.kind)) {
    throw new AppError(
      'unsupportedMedia',
      `kind "${format.kind}" is not one of ${kinds.join(', ')}`,
    );
  }
  const maxBytes = format.kind === 'video' ? MAX_MEDIA_BYTES : MAX_FILE_BYTES;
  if (sizeBytes > maxBytes) {
    throw new AppError(
      'fileTooLarge',
      `sizeBytes ${sizeBytes} exceeds ${maxBytes}`,
    );
  }
  return format;
}

/**
 * Validates `file` and writes its stored form and thumbnail into `directory`, leaving `file` as it
 * is. A photo is stored upright and at most PHOTO_SIZE long, unless `isPrepared` says that it
 * already is. Resolves the media record's file fields.
 */
export async function createMediaFiles(
  services,
  {file, directory, kinds, isPrepared},
) {
  const {fileSystem} = services;
  const format = await getAcceptedFormat(fileSystem, file, kinds);
  const path = `${directory}/original.${format.extension}`;
  await fileSystem.remove(directory);
  try {
    const details = await WRITERS_BY_KIND[format.kind](services, {
      sourcePath: file.path,
      path,
      directory,
      format,
      isPrepared,
    });
    return {
      kind: format.kind,
      mimeType: format.mimeType,
      path,
      sizeBytes: await fileSystem.getSize(path),
      ...details,
    };
  } catch (error) {
    await fileSystem.remove(directory);
    throw error;
  }
}
