// Readers return undefined, or an empty value, for an entry that is missing or has the wrong type.
import {
  decodePDFRawStream,
  hasUtf16BOM,
  parseDate,
  PDFArray,
  PDFDict,
  pdfDocEncodingDecode,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFString,
  utf16Decode,
} from 'pdf-lib';

const UTF8_BOM = [0xef, 0xbb, 0xbf];
const PRINTABLE_ASCII = /^[\x20-\x7e]*$/;

export function readValue(dictionary, key) {
  return dictionary?.lookup(PDFName.of(key));
}

function readInstance(dictionary, key, type) {
  const value = readValue(dictionary, key);
  return value instanceof type ? value : undefined;
}

export function readDictionary(dictionary, key) {
  return readInstance(dictionary, key, PDFDict);
}

export function readStream(dictionary, key) {
  return readInstance(dictionary, key, PDFRawStream);
}

export function readName(dictionary, key) {
  return readInstance(dictionary, key, PDFName)?.decodeText();
}

export function readNumber(dictionary, key) {
  return readInstance(dictionary, key, PDFNumber)?.asNumber();
}

/** Returns the array's items as they are stored: references stay references. */
export function readRawItems(dictionary, key) {
  return readInstance(dictionary, key, PDFArray)?.asArray() ?? [];
}

/** Returns the array's items with references resolved. */
export function readItems(dictionary, key) {
  return readRawItems(dictionary, key).map(item =>
    dictionary.context.lookup(item),
  );
}

export function readDictionaries(dictionary, key) {
  return readItems(dictionary, key).filter(item => item instanceof PDFDict);
}

export function readNumbers(dictionary, key) {
  return readItems(dictionary, key)
    .filter(item => item instanceof PDFNumber)
    .map(item => item.asNumber());
}

/** Returns a normalized [minX, minY, maxX, maxY]. */
export function readRectangle(dictionary, key) {
  const numbers = readNumbers(dictionary, key);
  if (numbers.length !== 4) {
    return undefined;
  }
  const [x0, y0, x1, y1] = numbers;
  return [
    Math.min(x0, x1),
    Math.min(y0, y1),
    Math.max(x0, x1),
    Math.max(y0, y1),
  ];
}

function decodeTextBytes(bytes) {
  if (hasUtf16BOM(bytes)) {
    return utf16Decode(bytes);
  }
  if (UTF8_BOM.every((byte, index) => bytes[index] === byte)) {
    return new TextDecoder().decode(bytes);
  }
  return pdfDocEncodingDecode(bytes);
}

/** Decodes a PDFDocEncoding, UTF-16 or UTF-8 string, with line breaks as \n and no NUL terminator. */
export function decodeText(value) {
  if (!(value instanceof PDFString || value instanceof PDFHexString)) {
    return '';
  }
  return decodeTextBytes(value.asBytes())
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n');
}

export function readText(dictionary, key) {
  return decodeText(readValue(dictionary, key));
}

/** Returns epoch milliseconds. */
export function readDate(dictionary, key) {
  const text = readText(dictionary, key).trim();
  const time = parseDate(text.startsWith('D:') ? text : `D:${text}`)?.getTime();
  return Number.isFinite(time) ? time : undefined;
}

/** Throws when the stream is corrupt or uses an image filter. */
export function decodeStream(stream) {
  return decodePDFRawStream(stream).decode();
}

export function createText(text) {
  return PRINTABLE_ASCII.test(text)
    ? PDFString.of(text.replace(/[\\()]/g, '\\$&'))
    : PDFHexString.fromText(text);
}

export function createDate(epochMilliseconds) {
  return PDFString.fromDate(new Date(epochMilliseconds));
}

// Initializing the compressor costs more than it saves on the thousands of small streams in an export.
const MIN_COMPRESSED_LENGTH = 1024;

export function registerStream(context, contents, entries = {}) {
  return context.register(
    contents.length < MIN_COMPRESSED_LENGTH
      ? context.stream(contents, entries)
      : context.flateStream(contents, entries),
  );
}
