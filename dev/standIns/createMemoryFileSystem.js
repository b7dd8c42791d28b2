import {createFileSystemStandIn} from './createFileSystemStandIn';

function createMemoryByteStore() {
  const chunksByPath = new Map();

  function joinChunks(path) {
    const chunks = chunksByPath.get(path);
    if (chunks.length > 1) {
      chunksByPath.set(path, [Buffer.concat(chunks)]);
    }
    return chunksByPath.get(path)[0];
  }

  return {
    getSize: path => (chunksByPath.has(path) ? joinChunks(path).length : null),
    read: (path, start, end) => joinChunks(path).subarray(start, end),
    write: (path, bytes) => chunksByPath.set(path, [bytes]),
    append: (path, bytes) =>
      chunksByPath.set(path, [...(chunksByPath.get(path) ?? []), bytes]),
    copy: (fromPath, toPath) =>
      chunksByPath.set(toPath, chunksByPath.get(fromPath)),
    remove: path => chunksByPath.delete(path),
    listPaths: prefix =>
      [...chunksByPath.keys()].filter(path => path.startsWith(prefix)),
  };
}

/** The `fileSystem` service for Node.js, with the test switch `setStorageFull`. */
export function createMemoryFileSystem() {
  let isStorageFull = false;

  return {
    ...createFileSystemStandIn({
      byteStore: createMemoryByteStore(),
      encodeBase64: bytes => Buffer.from(bytes).toString('base64'),
      decodeBase64: base64 => Buffer.from(base64, 'base64'),
      isStorageFull: () => isStorageFull,
      getFileUri: path => `memory:///${path}`,
    }),
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
  };
}
