import {createKeyValueStorageStandIn} from './createKeyValueStorageStandIn';

/** The `keyValueStorage` service for Node.js, with the test switch `setStorageFull`. */
export function createMemoryKeyValueStorage() {
  const valuesByKey = new Map();
  let isStorageFull = false;

  const entryStore = {
    getValues: keys => keys.map(key => valuesByKey.get(key)),
    setEntries: entries =>
      entries.forEach(([key, value]) => valuesByKey.set(key, value)),
    removeKeys: keys => keys.forEach(key => valuesByKey.delete(key)),
    listKeys: () => [...valuesByKey.keys()],
  };

  return {
    ...createKeyValueStorageStandIn({
      entryStore,
      isStorageFull: () => isStorageFull,
    }),
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
  };
}
