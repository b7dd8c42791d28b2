export const MAX_VIDEO_SECONDS = 120;
export const MAX_FILE_BYTES = 250 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 65_000_000;
export const MAX_CAPTION_LENGTH = 500;

/** Longer side in pixels. */
export const PHOTO_SIZE = 2560;
// Reports print the thumbnail, at about 300 dpi.
export const THUMBNAIL_SIZE = 720;
