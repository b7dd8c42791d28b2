import {openDB} from 'idb';

// A file is a series of Blobs keyed [path, offset], so an append does not rewrite the file.
const database = await openDB('keelmark-files', 1, {
  upgrade: newDatabase => newDatabase.createObjectStore('chunks'),
});

const getChunkRange = path => IDBKeyRange.bound([path, 0], [path, Infinity]);

async function getStoredSize(chunkStore, path) {
  const lastChunk = await chunkStore.openCursor(getChunkRange(path), 'prev');
  return lastChunk ? lastChunk.key[1] + lastChunk.value.size : null;
}

async function readBlob(path) {
  return new Blob(await database.getAll('chunks', getChunkRange(path)));
}

export const indexedDbByteStore = {
  readBlob,
  getSize: path => getStoredSize(database.transaction('chunks').store, path),
  remove: path => database.delete('chunks', getChunkRange(path)),

  async read(path, start, end) {
    const file = await readBlob(path);
    return new Uint8Array(await file.slice(start, end).arrayBuffer());
  },

  async write(path, bytesOrBlob) {
    const {store, done} = database.transaction('chunks', 'readwrite');
    await Promise.all([
      store.delete(getChunkRange(path)),
      store.put(new Blob([bytesOrBlob]), [path, 0]),
      done,
    ]);
  },

  // The copy shares the Blobs' data. In a private window Chromium holds only about 500 MB of it.
  async copy(fromPath, toPath) {
    await this.write(toPath, await readBlob(fromPath));
  },

  async append(path, bytes) {
    const {store, done} = database.transaction('chunks', 'readwrite');
    const offset = (await getStoredSize(store, path)) ?? 0;
    await Promise.all([store.put(new Blob([bytes]), [path, offset]), done]);
  },

  async listPaths(prefix) {
    const range = IDBKeyRange.bound([prefix], [`${prefix}\uffff`]);
    const keys = await database.getAllKeys('chunks', range);
    return [...new Set(keys.map(([path]) => path))];
  },
};
