/** Bytes from the start of a file that detectFormat needs. */
export const HEADER_BYTES = 12;

// Formats that can be transparent are stored as PNG.
const JPEG = {kind: 'photo', extension: 'jpg', mimeType: 'image/jpeg'};
const PNG = {kind: 'photo', extension: 'png', mimeType: 'image/png'};
const QUICKTIME = {
  kind: 'video',
  extension: 'mov',
  mimeType: 'video/quicktime',
};
const WEBM = {kind: 'video', extension: 'webm', mimeType: 'video/webm'};
export const MP4 = {kind: 'video', extension: 'mp4', mimeType: 'video/mp4'};

// [byte offset, signatures, format]; the first match wins.
const SIGNATURES = [
  [0, ['\xff\xd8\xff'], JPEG],
  [0, ['\x89PNG', 'GIF87a', 'GIF89a'], PNG],
  [8, ['WEBP'], PNG],
  [4, ['ftyphei', 'ftyphev', 'ftypmif1', 'ftypmsf1', 'ftypavif'], JPEG],
  [4, ['ftypM4A', 'ftypM4B'], null],
  [4, ['ftypqt'], QUICKTIME],
  [4, ['ftyp'], MP4],
  [0, ['\x1a\x45\xdf\xa3'], WEBM],
];

/**
 * Returns `{kind, extension, mimeType}` under which a photo or video is stored, or null for any
 * other content. `header` is a binary string. Names and reported types are often wrong.
 */
export function detectFormat(header) {
  const match = SIGNATURES.find(([offset, signatures]) =>
    signatures.some(signature => header.startsWith(signature, offset)),
  );
  return match?.[2] ?? null;
}
