import {beginIncrementalUpdate} from '../export/incrementalUpdate';
import {saveChanges} from '../export/saveChanges';
import {loadPdf} from '../pdfLib/loadPdf';
import {writeOutline} from './writeOutline';

/** Writes a copy of `source` with `outline`, as `writeOutline` defines it. Only the changes cross the bridge. */
export async function editOutline({source, outline, outputPath}, host) {
  const pdf = await loadPdf(source, host);
  const {pdfDocument, bytes, encryption} = pdf;
  const update = encryption
    ? undefined
    : beginIncrementalUpdate(pdfDocument, bytes);
  const pageReferences = pdfDocument.getPages().map(page => page.ref);
  const modifiedObjects = writeOutline(pdfDocument, outline, pageReferences);
  await saveChanges(pdf, {source, outputPath, update, modifiedObjects}, host);
}
