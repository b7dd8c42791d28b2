import {createCoalescingRunner} from './createCoalescingRunner';
import {createRecordStorage} from './createRecordStorage';
import {createSerialQueue, createSerialQueues} from './createSerialQueue';
import {createMediaStore} from './media/createMediaStore';
import {createPdfServices} from './pdfFiles/createPdfServices';

/** Adds the services that are the same everywhere to those that an entry point supplies. */
export function createAppServices(platformServices) {
  return {
    mediaStore: createMediaStore(platformServices),
    ...createPdfServices(platformServices),
    ...platformServices,
    recordStorage: createRecordStorage(platformServices),
    documentWriteQueue: createSerialQueue(),
    draftWriteQueue: createSerialQueue(),
    mediaDownloadQueue: createSerialQueue(),
    mediaWriteQueue: createSerialQueue(),
    projectSyncQueues: createSerialQueues(),
    importQueue: createSerialQueue(),
    storagePasswords: new Map(),
    storageSyncRunner: createCoalescingRunner(),
    toolSetWriteQueue: createSerialQueue(),
  };
}
