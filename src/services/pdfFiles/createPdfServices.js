import {createSerialQueue} from '../createSerialQueue';
import {PdfWorkerClient} from '../pdfWorker/PdfWorkerClient';
import {createPageFiles} from './createPageFiles';
import {createTaskSlots} from './createTaskSlots';

export function createPdfServices({fileSystem, fileTransfer}) {
  const pdfWorker = new PdfWorkerClient({fileSystem, fileTransfer});
  return {
    pdfWorker,
    pageFiles: createPageFiles({fileSystem, pdfWorker}),
    pdfTasks: createTaskSlots(),
    pdfEditQueue: createSerialQueue(),
    // By document id. They are never stored, and stay out of Redux and crash reports.
    pdfPasswords: new Map(),
  };
}
