import {writePdf} from '../pdfLib/savePdf';
import {groupIntoChunks} from '../pdfLib/serializeObjects';
import {serializeIncrementalUpdate} from './incrementalUpdate';

/**
 * Writes `pdf`, the result of `loadPdf(source)`, to `outputPath`. With `update`, the result of
 * `beginIncrementalUpdate`, it appends to a copy of the source; without it, it saves in full.
 */
export async function saveChanges(pdf, options, host) {
  const {source, outputPath, update, modifiedObjects, isRemovable, onProgress} =
    options;
  if (!update) {
    await writePdf(pdf, outputPath, host, onProgress);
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
