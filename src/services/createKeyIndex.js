import {createSerialQueue} from './createSerialQueue';

const getParentPrefix = key => key.slice(0, key.lastIndexOf('/') + 1);

/**
 * Holds the keys of `keyValueStorage`, which can only list all of them: without this index, opening
 * one document would take longer with every record of every other. Report each finished write to it.
 */
export function createKeyIndex(keyValueStorage) {
  const nodesByPrefix = new Map();
  // A write that finishes while the keys are being read must apply after that read.
  const queue = createSerialQueue();
  let isLoaded = false;

  function getNode(prefix) {
    if (!nodesByPrefix.has(prefix)) {
      nodesByPrefix.set(prefix, {keys: new Set(), childPrefixes: []});
      if (prefix !== '') {
        getNode(getParentPrefix(prefix.slice(0, -1))).childPrefixes.push(
          prefix,
        );
      }
    }
    return nodesByPrefix.get(prefix);
  }

  function addKeys(keys) {
    for (const key of keys) {
      getNode(getParentPrefix(key)).keys.add(key);
    }
  }

  function removeKeys(keys) {
    keys.forEach(key => getNode(getParentPrefix(key)).keys.delete(key));
  }

  function collectKeys(prefix) {
    const {keys, childPrefixes} = getNode(prefix);
    return [...keys].concat(childPrefixes.flatMap(collectKeys));
  }

  async function listKeys(prefix) {
    if (!isLoaded) {
      addKeys(await keyValueStorage.getAllKeys());
      isLoaded = true;
    }
    return collectKeys(prefix);
  }

  return {
    addKeys: keys => queue.runTask(() => addKeys(keys)),
    removeKeys: keys => queue.runTask(() => removeKeys(keys)),
    /** Resolves the keys that start with `prefix`, which ends in a slash. */
    listKeys: prefix => queue.runTask(() => listKeys(prefix)),
  };
}
