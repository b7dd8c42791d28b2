import {mergeIntoTypedArray} from 'pdf-lib';
import {CHUNK_BYTES} from 'services/pdfWorker/protocol';
import {savePdf} from '../pdfLib/savePdf';
import {serializeIncrementalUpdate} from './incrementalUpdate';

/** Joins small parts, since each write is a round trip to the app. */
function* groupIntoChunks(parts) {
  let pendingParts = [];
  let pendingLength = 0;
  for (const part of parts) {
    pendingParts.push(part);
    pendingLength += part.length;
    if (pendingLength >= CHUNK_BYTES) {
      yield mergeIntoTypedArray(...pendingParts);
      pendingParts = [];
      pendingLength = 0;
    }
  }
  yield mergeIntoTypedArray(...pendingParts);
}

/**
 * Writes `pdf`, the result of `loadPdf(source)`, to `outputPath`. With `update`, the result of
 * `beginIncrementalUpdate`, it appends to a copy of the source; without it, it saves in full.
 */
export async function saveChanges(pdf, options, host) {
  const {source, outputPath, update, modifiedObjects, isRemovable, onProgress} =
    options;
  if (!update) {
    await host.writeFile(outputPath, await savePdf(pdf, host), onProgress);
    return;
  }
  await host.copyFile(source.path, outputPath);
  const parts = serializeIncrementalUpdate(
    update,
    modifiedObjects,
    isRemovable,
  );
  for (const chunk of groupIntoChunks(parts)) {
    await host.checkCancellation();
    await host.appendFile(outputPath, chunk);
  }
}
