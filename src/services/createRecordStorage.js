import {AppError} from './errors';
import {splitIntoBatches} from './splitIntoBatches';

// Android cannot read back a value above about 2 MB, and a character takes up to 3 bytes.
const MAX_RECORD_LENGTH = 330_000;
// SQLite accepts at most 999 parameters in one statement.
const MAX_KEYS_PER_CALL = 900;

function serializeRecord(key, record) {
  const json = JSON.stringify(record);
  if (json.length > MAX_RECORD_LENGTH) {
    throw new AppError(
      'recordTooLarge',
      `Record ${key} has ${json.length} characters; the limit is ${MAX_RECORD_LENGTH}`,
    );
  }
  return json;
}

/** Stores one JSON record per key, as `USER_ID/COLLECTION/RECORD_ID`. */
export function createRecordStorage(keyValueStorage) {
  let userId = null;
  let scheduledKeyRead = null;

  function getKey(collection, id) {
    if (userId === null) {
      throw new AppError('cancelled', `No account is open for ${collection}`);
    }
    return `${userId}/${collection}/${id}`;
  }

  // Every key crosses from native code on each read, so the loads of one tick share a read.
  function readAllKeys() {
    scheduledKeyRead ??= Promise.resolve().then(() => {
      scheduledKeyRead = null;
      return keyValueStorage.getAllKeys();
    });
    return scheduledKeyRead;
  }

  async function listKeys(prefix) {
    const keys = await readAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  async function removeKeys(keys) {
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
      await keyValueStorage.removeMany(batch);
    }
  }

  return {
    setUserId(nextUserId) {
      userId = nextUserId;
    },

    /** Returns the records of `collection`, including those of collections nested in it. */
    async load(collection) {
      const batches = await Promise.all(
        splitIntoBatches(
          await listKeys(getKey(collection, '')),
          MAX_KEYS_PER_CALL,
        ).map(keys => keyValueStorage.getMany(keys)),
      );
      return batches
        .flatMap(batch => Object.values(batch))
        .filter(json => json !== null)
        .map(json => JSON.parse(json));
    },

    /** Writes all `entries` in one transaction. */
    async save(entries) {
      const jsonByKey = {};
      for (const {collection, record} of entries) {
        const key = getKey(collection, record.id);
        jsonByKey[key] = serializeRecord(key, record);
      }
      await keyValueStorage.setMany(jsonByKey);
    },

    async remove(entries) {
      await removeKeys(
        entries.map(entry => getKey(entry.collection, entry.id)),
      );
    },

    async removeAccount(deletedUserId) {
      await removeKeys(await listKeys(`${deletedUserId}/`));
    },

    async removeCollection(collection) {
      await removeKeys(await listKeys(getKey(collection, '')));
    },
  };
}
