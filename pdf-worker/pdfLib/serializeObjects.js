import {
  mergeIntoTypedArray,
  PDFCrossRefSection,
  PDFHeader,
  PDFTrailer,
  PDFTrailerDict,
} from 'pdf-lib';
import {CHUNK_BYTES} from 'services/pdfWorker/protocol';

export function serializeObject(object) {
  const bytes = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return bytes;
}

export function serializeIndirectObject(ref, object) {
  return mergeIntoTypedArray(
    `${ref.objectNumber} ${ref.generationNumber} obj\n`,
    serializeObject(object),
    '\nendobj\n',
  );
}

/** Yields a whole file object by object. pdf-lib's own writer would hold a second copy of it in memory. */
export function* serializeFile(context, onProgress) {
  const header = mergeIntoTypedArray(
    serializeObject(PDFHeader.forVersion(1, 7)),
    '\n',
  );
  yield header;
  const objects = context.enumerateIndirectObjects();
  const xref = PDFCrossRefSection.create();
  let offset = header.length;
  for (const [index, [ref, object]] of objects.entries()) {
    const bytes = serializeIndirectObject(ref, object);
    xref.addEntry(ref, offset);
    offset += bytes.length;
    onProgress((index + 1) / objects.length);
    yield bytes;
  }
  const {Root, Info, ID} = context.trailerInfo;
  const trailer = context.obj({
    Size: objects[objects.length - 1][0].objectNumber + 1,
    Root,
    Info,
    ID,
  });
  for (const part of [
    xref,
    PDFTrailerDict.of(trailer),
    PDFTrailer.forLastCrossRefSectionOffset(offset),
  ]) {
    yield mergeIntoTypedArray(serializeObject(part), '\n');
  }
}

/** Yields `parts` as chunks of the transport's size, since each write is a round trip to the app. */
export function* groupIntoChunks(parts) {
  let chunk = new Uint8Array(CHUNK_BYTES);
  let length = 0;
  for (const part of parts) {
    for (let position = 0; position < part.length;) {
      const piece = part.subarray(position, position + CHUNK_BYTES - length);
      chunk.set(piece, length);
      length += piece.length;
      position += piece.length;
      if (length === CHUNK_BYTES) {
        yield chunk;
        chunk = new Uint8Array(CHUNK_BYTES);
        length = 0;
      }
    }
  }
  yield chunk.subarray(0, length);
}
