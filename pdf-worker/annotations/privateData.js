// Standard entries cannot hold everything in a record, so each exported object also carries its record as JSON.
import {PDFName} from 'pdf-lib';
import {
  decodeNumbers,
  getBounds,
  getDictionary,
  getElements,
  getEntry,
  getNumber,
  getNumbers,
} from '../pdfLib/readObjects';
import {
  decodeStream,
  getPlainText,
  getStream,
  registerStream,
} from './pdfValues';

const PRIVATE_DATA_KEY = 'KeelmarkData';
export const PRIVATE_IMAGE_KEY = 'KeelmarkImage';
export const PRIVATE_DATA_VERSION = 1;

// Other programs rewrite numbers with fewer digits when they save.
const SNAPSHOT_TOLERANCE = 0.02;

export function writePrivateData(dictionary, data) {
  const json = JSON.stringify({version: PRIVATE_DATA_VERSION, ...data});
  dictionary.set(
    PDFName.of(PRIVATE_DATA_KEY),
    registerStream(dictionary.context, new TextEncoder().encode(json)),
  );
}

export function hasPrivateData(dictionary) {
  return dictionary.has(PDFName.of(PRIVATE_DATA_KEY));
}

/** Returns undefined when the data is missing, is not JSON or does not match the zod `schema`. */
export function readPrivateData(dictionary, schema) {
  const stream = getStream(dictionary, PRIVATE_DATA_KEY);
  const bytes = stream && decodeStream(stream);
  if (!bytes) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return undefined;
  }
}

export function removePrivateData(dictionary) {
  dictionary.delete(PDFName.of(PRIVATE_DATA_KEY));
  dictionary.delete(PDFName.of(PRIVATE_IMAGE_KEY));
}

function sumCoordinates(dictionary) {
  return [
    ...['L', 'CL', 'Vertices'].flatMap(key => getNumbers(dictionary, key)),
    ...getElements(getEntry(dictionary, 'InkList')).flatMap(decodeNumbers),
  ].reduce((sum, coordinate) => sum + coordinate, 0);
}

/** Summarizes the entries that change when someone edits the annotation in another program. */
export function createSnapshot(dictionary) {
  return {
    texts: ['NM', 'Subtype', 'T', 'Subj', 'Contents', 'DA', 'State'].map(key =>
      getPlainText(dictionary, key),
    ),
    numbers: [
      ...(getBounds(dictionary, 'Rect') ?? []),
      ...getNumbers(dictionary, 'C'),
      ...getNumbers(dictionary, 'IC'),
      getNumber(dictionary, 'CA') ?? 1,
      getNumber(getDictionary(dictionary, 'BS'), 'W') ?? 1,
      sumCoordinates(dictionary),
    ],
  };
}

export function isSnapshotCurrent(dictionary, snapshot) {
  const {texts, numbers} = createSnapshot(dictionary);
  return (
    texts.every((text, index) => text === snapshot.texts[index]) &&
    numbers.length === snapshot.numbers.length &&
    numbers.every(
      (number, index) =>
        Math.abs(number - snapshot.numbers[index]) <= SNAPSHOT_TOLERANCE,
    )
  );
}
