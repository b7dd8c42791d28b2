import {createSerialQueue} from '../createSerialQueue';
import {PdfWorkerClient} from '../pdfWorker/PdfWorkerClient';
import {createPageFiles} from './createPageFiles';
import {createTaskSlots} from './createTaskSlots';

export function createPdfServices({fileSystem}) {
  const pdfWorker = new PdfWorkerClient({fileSystem});
  return {
    pdfWorker,
    pageFiles: createPageFiles({fileSystem, pdfWorker}),
    pdfTasks: createTaskSlots(),
    pdfEditQueue: createSerialQueue(),
    // By document id. They are never stored, and stay out of Redux and crash reports.
    pdfPasswords: new Map(),
  };
}
