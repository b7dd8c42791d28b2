import {decodePDFRawStream, PDFContext, PDFRawStream} from 'pdf-lib';

const WOFF_HEADER_BYTES = 44;
const WOFF_ENTRY_BYTES = 20;
const SFNT_HEADER_BYTES = 12;
const SFNT_ENTRY_BYTES = 16;

function inflate(bytes) {
  const dictionary = PDFContext.create().obj({Filter: 'FlateDecode'});
  return decodePDFRawStream(PDFRawStream.of(dictionary, bytes)).decode();
}

/** Unpacks a WOFF 1.0 font, which PDFium's FreeType cannot read, to TrueType. */
export function convertWoffToSfnt(woffBytes) {
  const woff = new DataView(woffBytes.buffer, woffBytes.byteOffset);
  const tableCount = woff.getUint16(12);
  const sfntBytes = new Uint8Array(woff.getUint32(16));
  const sfnt = new DataView(sfntBytes.buffer);
  sfnt.setUint32(0, woff.getUint32(4));
  sfnt.setUint16(4, tableCount);

  let tableOffset = SFNT_HEADER_BYTES + tableCount * SFNT_ENTRY_BYTES;
  for (let index = 0; index < tableCount; index += 1) {
    const [tag, offset, storedLength, length, checksum] = [0, 4, 8, 12, 16].map(
      position =>
        woff.getUint32(WOFF_HEADER_BYTES + index * WOFF_ENTRY_BYTES + position),
    );
    const stored = woffBytes.subarray(offset, offset + storedLength);
    sfntBytes.set(
      storedLength < length ? inflate(stored) : stored,
      tableOffset,
    );
    [tag, checksum, tableOffset, length].forEach((value, fieldIndex) =>
      sfnt.setUint32(
        SFNT_HEADER_BYTES + index * SFNT_ENTRY_BYTES + fieldIndex * 4,
        value,
      ),
    );
    tableOffset += Math.ceil(length / 4) * 4;
  }
  return sfntBytes;
}
