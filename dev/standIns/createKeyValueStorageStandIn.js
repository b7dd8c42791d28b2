import {AppError} from 'services/errors';

// Android writes a larger value but cannot read it back: the row exceeds SQLite's CursorWindow.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

function assertReadable(key, value) {
  if (new TextEncoder().encode(value ?? '').length > MAX_READABLE_BYTES) {
    throw new Error(`Value of key ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
  }
}

/** Gives an entry store the interface and the limits of the device's key-value storage. */
export function createKeyValueStorageStandIn({entryStore, isStorageFull}) {
  async function getMany(keys) {
    const values = await entryStore.getValues(keys);
    keys.forEach((key, index) => assertReadable(key, values[index]));
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  }

  async function setMany(valuesByKey) {
    const entries = Object.entries(valuesByKey);
    for (const [key, value] of entries) {
      if (typeof value !== 'string') {
        throw new TypeError(`Value of key ${key} is not a string`);
      }
    }
    if (isStorageFull()) {
      throw new AppError('storageFull', 'No space left for key-value storage');
    }
    await entryStore.setEntries(entries);
  }

  async function removeMany(keys) {
    await entryStore.removeKeys(keys);
  }

  return {
    getMany,
    setMany,
    removeMany,
    getItem: async key => (await getMany([key]))[key],
    setItem: (key, value) => setMany({[key]: value}),
    removeItem: key => removeMany([key]),
    getAllKeys: async () => entryStore.listKeys(),
  };
}
