import {createSerialQueue} from './createSerialQueue';

const getParentPrefix = key => key.slice(0, key.lastIndexOf('/') + 1);

/**
 * Holds the keys of `keyValueStorage`, which can only list all of them: without this index, opening
 * one document would take longer with every record of every other. Report each finished write to it.
 */
export function createKeyIndex(keyValueStorage) {
  const keysByPrefix = new Map();
  // A write that finishes while the keys are being read must apply after that read.
  const queue = createSerialQueue();
  let isLoaded = false;

  function addKeys(keys) {
    for (const key of keys) {
      const prefix = getParentPrefix(key);
      const siblings = keysByPrefix.get(prefix);
      if (siblings) {
        siblings.add(key);
      } else {
        keysByPrefix.set(prefix, new Set([key]));
      }
    }
  }

  function removeKeys(keys) {
    keys.forEach(key => keysByPrefix.get(getParentPrefix(key))?.delete(key));
  }

  async function listKeys(prefix) {
    if (!isLoaded) {
      addKeys(await keyValueStorage.getAllKeys());
      isLoaded = true;
    }
    return [...keysByPrefix.keys()]
      .filter(parentPrefix => parentPrefix.startsWith(prefix))
      .flatMap(parentPrefix => [...keysByPrefix.get(parentPrefix)]);
  }

  return {
    addKeys: keys => queue.runTask(() => addKeys(keys)),
    removeKeys: keys => queue.runTask(() => removeKeys(keys)),
    /** Resolves the keys that start with `prefix`, which ends in a slash. */
    listKeys: prefix => queue.runTask(() => listKeys(prefix)),
  };
}
