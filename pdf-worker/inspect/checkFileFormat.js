import {AppError} from 'services/errors';

// Readers accept a header anywhere in the first kilobyte.
const HEADER_SEARCH_BYTES = 1024;
const TRAILER_SEARCH_BYTES = 1024 * 1024;

const decodeLatin1 = bytes =>
  Array.from(bytes, byte => String.fromCharCode(byte)).join('');

export function checkHeader(bytes) {
  if (!decodeLatin1(bytes.subarray(0, HEADER_SEARCH_BYTES)).includes('%PDF-')) {
    throw new AppError('notPdf', 'The file has no %PDF- header');
  }
}

/**
 * For a file whose cross-reference table is unusable. Padding may follow the last end marker, but objects may not.
 * PDFium would open what remains of a truncated file, with sheets or annotations silently missing.
 */
export function checkTrailer(bytes) {
  const tail = decodeLatin1(bytes.subarray(-TRAILER_SEARCH_BYTES));
  const markerIndex = tail.lastIndexOf('%%EOF');
  if (markerIndex === -1 || /\d\s+obj\b/.test(tail.slice(markerIndex))) {
    throw new AppError('truncatedPdf', 'The file does not end with %%EOF');
  }
}
