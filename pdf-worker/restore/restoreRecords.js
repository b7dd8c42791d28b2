import {readPrivateData} from '../annotations/privateData';
import {
  beginIncrementalUpdate,
  removeOwnUpdate,
} from '../export/incrementalUpdate';
import {saveChanges} from '../export/saveChanges';
import {loadPdf, loadSharedPdf} from '../pdfLib/loadPdf';
import {collectRecords} from './collectRecords';
import {amendmentDataSchema} from './privateDataSchemas';
import {listOwnDictionaries, removeOwnObjects} from './removeOwnObjects';

/** Returns `writeBytes(path, bytes)`. Bytes that are a range of the source file are copied natively, not sent as base64. */
function createByteWriter(source, pdf, host) {
  return (path, bytes) =>
    !pdf.encryption && bytes.buffer === pdf.bytes.buffer
      ? host.copyRange(source.path, path, {
          position: bytes.byteOffset - pdf.bytes.byteOffset,
          length: bytes.length,
        })
      : host.writeFile(path, bytes);
}

async function writeMediaFiles(mediaById, directory, writeBytes) {
  const files = [];
  for (const {bytes, ...media} of mediaById.values()) {
    const path = `${directory}/media-${files.length}`;
    await writeBytes(path, bytes);
    files.push({mimeType: null, ...media, path, sizeBytes: bytes.length});
  }
  return files;
}

/** Cutting our update off gives back the exact original, but only if every annotation in it became a record. */
function getOriginalBytes({pdfDocument, bytes}, removedDictionaries) {
  const isFullyRestored = listOwnDictionaries(pdfDocument).every(
    dictionary =>
      removedDictionaries.has(dictionary) ||
      readPrivateData(dictionary, amendmentDataSchema),
  );
  return isFullyRestored ? removeOwnUpdate(bytes) : undefined;
}

/**
 * Converts the annotations that Keelmark wrote into `source` back to records, and writes the PDF
 * without them to `outputPath` and their files into `mediaDirectory`. Resolves null when there are
 * none, and otherwise `{records, mediaFiles, lastPunchNumber}`.
 */
export async function restoreRecords(params, host) {
  const {source, pages, isSigned, outputPath, mediaDirectory} = params;
  const {pdfDocument} = await loadSharedPdf(source, host);
  if (listOwnDictionaries(pdfDocument).length === 0) {
    return null;
  }

  const pdf = await loadPdf(source, host);
  const {records, lastPunchNumber, mediaById, removedDictionaries} =
    collectRecords(pdf.pdfDocument, pages);
  const writeBytes = createByteWriter(source, pdf, host);
  const mediaFiles = await writeMediaFiles(
    mediaById,
    mediaDirectory,
    writeBytes,
  );

  const originalBytes = getOriginalBytes(pdf, removedDictionaries);
  if (originalBytes) {
    await writeBytes(outputPath, originalBytes);
  } else {
    const update =
      isSigned && !pdf.encryption
        ? beginIncrementalUpdate(pdf.pdfDocument, pdf.bytes)
        : undefined;
    const modifiedObjects = removeOwnObjects(
      pdf.pdfDocument,
      removedDictionaries,
    );
    await saveChanges(pdf, {source, outputPath, update, modifiedObjects}, host);
  }
  return {records, mediaFiles, lastPunchNumber};
}
