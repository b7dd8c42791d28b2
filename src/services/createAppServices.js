import {createRecordStorage} from './createRecordStorage';
import {createSerialQueue} from './createSerialQueue';

/** Adds the services that are the same everywhere to those that an entry point supplies. */
export function createAppServices(platformServices) {
  return {
    ...platformServices,
    recordStorage: createRecordStorage(platformServices.keyValueStorage),
    documentWriteQueue: createSerialQueue(),
    toolSetWriteQueue: createSerialQueue(),
  };
}
