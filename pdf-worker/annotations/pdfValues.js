// Annotation values: tolerant readers in the manner of pdfLib/readObjects, and their writers.
import {
  decodePDFRawStream,
  parseDate,
  PDFHexString,
  PDFRawStream,
  PDFString,
} from 'pdf-lib';
import {decodeText, getEntry, getText} from '../pdfLib/readObjects';

const PRINTABLE_ASCII = /^[\x20-\x7e]*$/;

// Initializing the compressor costs more than it saves on the thousands of small streams in an export.
const MIN_COMPRESSED_LENGTH = 1024;

export function getStream(dictionary, key) {
  const value = getEntry(dictionary, key);
  return value instanceof PDFRawStream ? value : undefined;
}

const normalizeLineBreaks = text => text.replace(/\r\n?/g, '\n');

/** Returns the string with its line breaks as \n, or '' when it is missing. */
export function getPlainText(dictionary, key) {
  return normalizeLineBreaks(getText(dictionary, key) ?? '');
}

/** Returns epoch milliseconds. */
export function getDate(dictionary, key) {
  const text = getPlainText(dictionary, key).trim();
  const time = parseDate(text.startsWith('D:') ? text : `D:${text}`)?.getTime();
  return Number.isFinite(time) ? time : undefined;
}

/** Returns undefined when the stream is corrupt or uses an image filter. */
export function decodeStream(stream) {
  try {
    return decodePDFRawStream(stream).decode();
  } catch {
    return undefined;
  }
}

export function createText(text) {
  return PRINTABLE_ASCII.test(text)
    ? PDFString.of(text.replace(/[\\()]/g, '\\$&'))
    : PDFHexString.fromText(text);
}

/** True when `storedText` is what reading `createText(text)` gives: reading drops NULs, truncates and may change line breaks. */
export function isStoredFormOf(storedText, text) {
  return (
    normalizeLineBreaks(storedText) ===
    normalizeLineBreaks(decodeText(createText(text)))
  );
}

export function createDate(epochMilliseconds) {
  return PDFString.fromDate(new Date(epochMilliseconds));
}

export function registerStream(context, contents, entries = {}) {
  return context.register(
    contents.length < MIN_COMPRESSED_LENGTH
      ? context.stream(contents, entries)
      : context.flateStream(contents, entries),
  );
}
