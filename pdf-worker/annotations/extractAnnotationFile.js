import {AppError} from 'services/errors';
import {loadSharedPdf} from '../pdfLib/loadPdf';
import {readForeignThreads} from './annotationThreads';
import {listThreadFiles} from './embeddedFiles';
import {decodeStream} from './pdfValues';

/** Writes `files[fileIndex]` of another program's annotation to `outputPath`. */
export async function extractAnnotationFile(params, host) {
  const {source, pages, annotationId, fileIndex, outputPath} = params;
  const {pdfDocument} = await loadSharedPdf(source, host);
  const thread = readForeignThreads(pdfDocument, pages).find(
    ({id}) => id === annotationId,
  );
  const bytes = decodeStream(listThreadFiles(thread)[fileIndex].stream);
  if (!bytes) {
    throw new AppError(
      'damagedAttachment',
      `Cannot decode file ${fileIndex} of annotation ${annotationId}`,
    );
  }
  await host.writeFile(outputPath, bytes);
}
