import {z} from 'zod';

export const PART_BYTES = 8 * 1024 * 1024;
export const MAX_MEDIA_BYTES = 1024 * 1024 * 1024;

const URL_PREFIX = 'media:';

export const mediaIdSchema = z.string().regex(/^[\w-]{16,128}$/);

export function countParts(sizeBytes) {
  return Math.ceil(sizeBytes / PART_BYTES);
}

/** Returns the byte range `{position, length}` of one part of an object. */
export function getPartRange(sizeBytes, partIndex) {
  const position = partIndex * PART_BYTES;
  return {position, length: Math.min(PART_BYTES, sizeBytes - position)};
}

export const manifestSchema = z
  .object({
    sizeBytes: z.int().min(0).max(MAX_MEDIA_BYTES),
    mimeType: z.string().max(255),
    partHashes: z.array(z.string().regex(/^[0-9a-f]{64}$/)),
    isTemporary: z.boolean().default(false),
  })
  .refine(
    ({sizeBytes, partHashes}) => partHashes.length === countParts(sizeBytes),
    'partHashes must have one SHA-256 hash per part',
  );

/** HTTP status of each error code that serveMedia returns. */
export const MEDIA_ERROR_STATUSES = {
  invalidRequest: 400,
  unauthenticated: 401,
  permissionDenied: 403,
  notFound: 404,
  mediaConflict: 409,
  mediaReferenced: 409,
  fileTooLarge: 413,
  hashMismatch: 422,
  fileServerFailed: 502,
  mediaNotConfigured: 503,
  quotaExceeded: 507,
};

export function createMediaUrl(mediaId) {
  return `${URL_PREFIX}${mediaId}`;
}

export function parseMediaUrl(url) {
  if (!url.startsWith(URL_PREFIX)) {
    throw new TypeError(`url "${url}" does not start with "${URL_PREFIX}"`);
  }
  return mediaIdSchema.parse(url.slice(URL_PREFIX.length));
}
