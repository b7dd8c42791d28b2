import {createKeyIndex} from './createKeyIndex';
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

/** Returns null unless `json` is the record that `key` names. */
function parseRecord(key, json) {
  try {
    const record = JSON.parse(json);
    return key.endsWith(`/${record?.id}`) ? record : null;
  } catch {
    return null;
  }
}

/** For a nested key, the id is the name of the nested collection. */
function extractIds(keys, prefix) {
  const ids = keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length).split('/')[0]);
  return [...new Set(ids)];
}

/** Stores one JSON record per key, as `USER_ID/COLLECTION/RECORD_ID`. */
export function createRecordStorage({keyValueStorage, crashReporter}) {
  const corruptKeys = new Set();
  const keyIndex = createKeyIndex(keyValueStorage);
  let userId = null;

  function getKey(collection, id) {
    if (userId === null) {
      throw new AppError('cancelled', `No account is open for ${collection}`);
    }
    return `${userId}/${collection}/${id}`;
  }

  function reportCorruptKey(key) {
    if (!corruptKeys.has(key)) {
      corruptKeys.add(key);
      crashReporter.notify(new Error(`The value of key ${key} is corrupt`));
    }
  }

  async function removeKeys(keys) {
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
      await keyValueStorage.removeMany(batch);
      await keyIndex.removeKeys(batch);
      batch.forEach(key => corruptKeys.delete(key));
    }
  }

  return {
    setUserId(nextUserId) {
      userId = nextUserId;
      corruptKeys.clear();
    },

    /** Counts the records that `load` has skipped in this account. They stay stored. */
    getCorruptRecordCount: () => corruptKeys.size,

    listCorruptIds: collection =>
      extractIds([...corruptKeys], getKey(collection, '')),

    /** Resolves the ids in `collection`, corrupt records included, without reading a value. */
    async listIds(collection) {
      const prefix = getKey(collection, '');
      return extractIds(await keyIndex.listKeys(prefix), prefix);
    },

    /** Returns the records of `collection`, including those of collections nested in it. Skips corrupt ones. */
    async load(collection) {
      const batches = await Promise.all(
        splitIntoBatches(
          await keyIndex.listKeys(getKey(collection, '')),
          MAX_KEYS_PER_CALL,
        ).map(keys => keyValueStorage.getMany(keys)),
      );
      const records = [];
      for (const [key, json] of batches.flatMap(Object.entries)) {
        const record = parseRecord(key, json);
        if (record) {
          records.push(record);
        } else if (json !== null) {
          reportCorruptKey(key);
        }
      }
      return records;
    },

    /** Writes all `entries` in one transaction. */
    async save(entries) {
      // Only a record's last version counts, so undoing an oversized edit lets the save succeed.
      const recordsByKey = new Map(
        entries.map(({collection, record}) => [
          getKey(collection, record.id),
          record,
        ]),
      );
      const jsonByKey = {};
      for (const [key, record] of recordsByKey) {
        jsonByKey[key] = serializeRecord(key, record);
      }
      await keyValueStorage.setMany(jsonByKey);
      await keyIndex.addKeys(recordsByKey.keys());
      recordsByKey.forEach((record, key) => corruptKeys.delete(key));
    },

    /** Removes `entries` and then all of `collections`, in one transaction up to MAX_KEYS_PER_CALL records. */
    async remove(entries, collections = []) {
      const keys = entries.map(entry => getKey(entry.collection, entry.id));
      const collectionKeys = await Promise.all(
        collections.map(collection =>
          keyIndex.listKeys(getKey(collection, '')),
        ),
      );
      await removeKeys([...keys, ...collectionKeys.flat()]);
    },

    async removeAccount(deletedUserId) {
      await removeKeys(await keyIndex.listKeys(`${deletedUserId}/`));
    },
  };
}
