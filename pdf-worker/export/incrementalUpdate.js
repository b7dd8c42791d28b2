// An incremental update (ISO 32000-1, 7.5.6) leaves the original bytes, and so their signatures, intact.
import {mergeIntoTypedArray, PDFRef} from 'pdf-lib';
import {
  serializeIndirectObject,
  serializeObject,
} from '../pdfLib/serializeObjects';

const TAIL_LENGTH = 1024;
const XREF_OFFSET_BYTE_COUNT = 4;

// The comment lets an import cut the update off again, provided that nothing was appended after it.
const ORIGINAL_LENGTH_COMMENT = '%Keelmark-Original-Length';
const OWN_UPDATE_END = new RegExp(
  `${ORIGINAL_LENGTH_COMMENT} (\\d+)\\nstartxref\\n(\\d+)\\n%%EOF\\n$`,
);

function decodeLatin1(bytes) {
  return new TextDecoder('latin1').decode(bytes);
}

function findTrailerSize(bytes, xrefOffset) {
  const slash = '/'.charCodeAt(0);
  let index = bytes.indexOf(slash, xrefOffset);
  while (index >= 0) {
    const match = decodeLatin1(bytes.subarray(index, index + 32)).match(
      /^\/Size\s+(\d+)/,
    );
    if (match) {
      return Number(match[1]);
    }
    index = bytes.indexOf(slash, index + 1);
  }
  return undefined;
}

/** Returns undefined when `startxref` does not point at a cross-reference section. */
function readLastXrefSection(bytes) {
  const tail = decodeLatin1(bytes.subarray(-TAIL_LENGTH));
  const match = [...tail.matchAll(/startxref\s+(\d+)/g)].pop();
  if (!match) {
    return undefined;
  }
  const offset = Number(match[1]);
  const start = decodeLatin1(bytes.subarray(offset, offset + 32));
  const isStream = /^\s*\d+\s+\d+\s+obj/.test(start);
  const size = findTrailerSize(bytes, offset);
  return (isStream || /^\s*xref/.test(start)) && size
    ? {offset, isStream, size}
    : undefined;
}

/**
 * Call before adding objects to `pdfDocument`, which was loaded from `originalBytes`.
 * Returns undefined for a file with a damaged cross-reference, which needs a full save.
 */
export function beginIncrementalUpdate(pdfDocument, originalBytes) {
  const previousXref = readLastXrefSection(originalBytes);
  if (!previousXref) {
    return undefined;
  }
  const {context} = pdfDocument;
  // pdf-lib does not count object streams and cross-reference streams, whose numbers are in use too.
  context.largestObjectNumber = Math.max(
    context.largestObjectNumber,
    previousXref.size - 1,
  );
  return {
    context,
    previousXref,
    originalLength: originalBytes.length,
    firstNewObjectNumber: context.largestObjectNumber + 1,
  };
}

/** Groups entries, which are sorted by object number, into runs of consecutive numbers. */
function groupSubsections(entries) {
  const subsections = [];
  entries.forEach((entry, index) => {
    if (entries[index - 1]?.ref.objectNumber !== entry.ref.objectNumber - 1) {
      subsections.push([]);
    }
    subsections[subsections.length - 1].push(entry);
  });
  return subsections;
}

function serializeXrefTable(context, entries, trailer) {
  const padNumber = (number, length) => String(number).padStart(length, '0');
  const lines = groupSubsections(entries).flatMap(subsection => [
    `${subsection[0].ref.objectNumber} ${subsection.length}\n`,
    ...subsection.map(
      ({ref, offset}) =>
        `${padNumber(offset, 10)} ${padNumber(ref.generationNumber, 5)} n \n`,
    ),
  ]);
  return mergeIntoTypedArray(
    `xref\n${lines.join('')}trailer\n`,
    serializeObject(context.obj(trailer)),
    '\n',
  );
}

function serializeXrefStream(context, entries, trailer, xrefOffset) {
  const streamRef = PDFRef.of(trailer.Size);
  const allEntries = [...entries, {ref: streamRef, offset: xrefOffset}];
  const rowLength = 1 + XREF_OFFSET_BYTE_COUNT + 2;
  const rows = new DataView(new ArrayBuffer(allEntries.length * rowLength));
  allEntries.forEach(({ref, offset}, index) => {
    rows.setUint8(index * rowLength, 1);
    rows.setUint32(index * rowLength + 1, offset);
    rows.setUint16((index + 1) * rowLength - 2, ref.generationNumber);
  });
  const stream = context.flateStream(new Uint8Array(rows.buffer), {
    ...trailer,
    Type: 'XRef',
    Size: trailer.Size + 1,
    W: [1, XREF_OFFSET_BYTE_COUNT, 2],
    Index: groupSubsections(allEntries).flatMap(subsection => [
      subsection[0].ref.objectNumber,
      subsection.length,
    ]),
  });
  return serializeIndirectObject(streamRef, stream);
}

/**
 * Yields the bytes to append to the original: every new object, and each existing indirect
 * object in the set `modifiedObjects`. Yields nothing when there is no such object.
 * `isRemovable` marks the update for `removeOwnUpdate`.
 */
export function* serializeIncrementalUpdate(
  update,
  modifiedObjects,
  isRemovable,
) {
  const {context, previousXref, originalLength, firstNewObjectNumber} = update;
  const objects = context
    .enumerateIndirectObjects()
    .filter(
      ([ref, object]) =>
        ref.objectNumber >= firstNewObjectNumber || modifiedObjects.has(object),
    );
  if (objects.length === 0) {
    return;
  }

  // The original may end without a line break after %%EOF.
  yield mergeIntoTypedArray('\n');
  let offset = originalLength + 1;
  const entries = [];
  for (const [ref, object] of objects) {
    const bytes = serializeIndirectObject(ref, object);
    entries.push({ref, offset});
    offset += bytes.length;
    yield bytes;
  }

  const {Root, Info, ID} = context.trailerInfo;
  const Size = context.largestObjectNumber + 1;
  const trailer = {Size, Root, Info, ID, Prev: previousXref.offset};
  yield previousXref.isStream
    ? serializeXrefStream(context, entries, trailer, offset)
    : serializeXrefTable(context, entries, trailer);
  if (isRemovable) {
    yield mergeIntoTypedArray(`${ORIGINAL_LENGTH_COMMENT} ${originalLength}\n`);
  }
  yield mergeIntoTypedArray(`startxref\n${offset}\n%%EOF\n`);
}

/** Returns the original's bytes if `bytes` ends with an update from Keelmark, and otherwise undefined. */
export function removeOwnUpdate(bytes) {
  const match = decodeLatin1(bytes.subarray(-TAIL_LENGTH)).match(
    OWN_UPDATE_END,
  );
  if (!match) {
    return undefined;
  }
  const original = bytes.subarray(0, Number(match[1]));
  return original.length < Number(match[2]) && readLastXrefSection(original)
    ? original
    : undefined;
}
