// Tolerant readers: each follows references and returns undefined (or []) for a missing or mistyped entry.
import {
  hasUtf16BOM,
  PDFArray,
  PDFDict,
  pdfDocEncodingDecode,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFString,
  utf16Decode,
} from 'pdf-lib';

// pdf-lib passes each character as an argument, so a longer string can overflow the stack.
const MAX_TEXT_BYTES = 32_768;

const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

export function getEntry(dictionary, key) {
  return dictionary?.lookup(PDFName.of(key));
}

export function getDictionary(dictionary, key) {
  const value = getEntry(dictionary, key);
  return value instanceof PDFDict ? value : undefined;
}

/** Returns the resolved elements of a PDFArray. */
export function getElements(array) {
  return array instanceof PDFArray
    ? array.asArray().map((_, index) => array.lookup(index))
    : [];
}

/** Returns the elements of an array entry with its references unresolved. */
export function getRawElements(dictionary, key) {
  const array = getEntry(dictionary, key);
  return array instanceof PDFArray ? array.asArray() : [];
}

export function getDictionaries(dictionary, key) {
  return getElements(getEntry(dictionary, key)).filter(
    element => element instanceof PDFDict,
  );
}

export function decodeNumber(object) {
  return object instanceof PDFNumber ? object.asNumber() : undefined;
}

export function getNumber(dictionary, key) {
  return decodeNumber(getEntry(dictionary, key));
}

export function decodeNumbers(array) {
  const numbers = getElements(array).map(decodeNumber);
  return numbers.includes(undefined) ? [] : numbers;
}

export function getNumbers(dictionary, key) {
  return decodeNumbers(getEntry(dictionary, key));
}

/** Returns a PDF rectangle as normalized `[minX, minY, maxX, maxY]`. */
export function decodeBounds(array) {
  const numbers = decodeNumbers(array);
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

export function getBounds(dictionary, key) {
  return decodeBounds(getEntry(dictionary, key));
}

/** pdf-lib does not know the UTF-8 strings of PDF 2.0. */
function decodeStringBytes(bytes) {
  if (UTF8_BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte)) {
    return new TextDecoder().decode(bytes);
  }
  return hasUtf16BOM(bytes) ? utf16Decode(bytes) : pdfDocEncodingDecode(bytes);
}

/** Decodes the first MAX_TEXT_BYTES of a string or a name. */
export function decodeText(object) {
  if (object instanceof PDFName) {
    return String.fromCharCode(...object.asBytes().subarray(0, MAX_TEXT_BYTES));
  }
  if (!(object instanceof PDFString || object instanceof PDFHexString)) {
    return undefined;
  }
  const bytes = object.asBytes();
  const text = decodeStringBytes(bytes.subarray(0, MAX_TEXT_BYTES)).replaceAll(
    '\0',
    '',
  );
  // A character that spans the limit decodes as U+FFFD.
  return bytes.length > MAX_TEXT_BYTES ? text.replace(/\uFFFD$/, '') : text;
}

/** Returns a string or a name (without its slash). */
export function getText(dictionary, key) {
  return decodeText(getEntry(dictionary, key));
}
