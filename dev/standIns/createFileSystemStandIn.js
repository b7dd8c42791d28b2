import {AppError} from 'services/errors';

/**
 * Gives a byte store the interface and the errors of the device's file system.
 * The store holds files only: a directory exists while it contains a file.
 */
export function createFileSystemStandIn({
  byteStore,
  encodeBase64,
  decodeBase64,
  isStorageFull,
  getFileUri,
}) {
  async function getSize(path) {
    const sizeBytes = await byteStore.getSize(path);
    if (sizeBytes === null) {
      throw new AppError('notFound', `path ${path} does not exist`);
    }
    return sizeBytes;
  }

  async function readBytes(path, {position = 0, length = Infinity} = {}) {
    const end = Math.min(position + length, await getSize(path));
    return byteStore.read(path, Math.min(position, end), end);
  }

  async function exists(path) {
    return (
      (await byteStore.getSize(path)) !== null ||
      (await byteStore.listPaths(`${path}/`)).length > 0
    );
  }

  function assertFreeSpace(path) {
    if (isStorageFull()) {
      throw new AppError('storageFull', `No space left to write ${path}`);
    }
  }

  async function writeBytes(path, bytes) {
    assertFreeSpace(path);
    await byteStore.write(path, bytes);
  }

  async function transferFile(fromPath, toPath) {
    if (await exists(toPath)) {
      throw new AppError('alreadyExists', `toPath ${toPath} already exists`);
    }
    await getSize(fromPath);
    await byteStore.copy(fromPath, toPath);
  }

  async function listDirectory(path) {
    const entries = new Map();
    for (const filePath of await byteStore.listPaths(`${path}/`)) {
      const [name, ...descendants] = filePath.slice(path.length + 1).split('/');
      const isDirectory = descendants.length > 0;
      const sizeBytes = isDirectory ? 0 : await byteStore.getSize(filePath);
      entries.set(name, {name, isDirectory, sizeBytes});
    }
    return [...entries.values()];
  }

  return {
    exists,
    getFileUri,
    getSize,
    listDirectory,
    readBase64: async (path, range) =>
      encodeBase64(await readBytes(path, range)),
    readText: async path =>
      new TextDecoder('utf-8', {ignoreBOM: true}).decode(await readBytes(path)),
    writeBase64: async (path, base64) => writeBytes(path, decodeBase64(base64)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),

    async appendBase64(path, base64) {
      assertFreeSpace(path);
      await byteStore.append(path, decodeBase64(base64));
    },

    async copyFile(fromPath, toPath) {
      assertFreeSpace(toPath);
      await transferFile(fromPath, toPath);
    },

    async moveFile(fromPath, toPath) {
      await transferFile(fromPath, toPath);
      await byteStore.remove(fromPath);
    },

    async remove(path) {
      const descendantPaths = await byteStore.listPaths(`${path}/`);
      await Promise.all([path, ...descendantPaths].map(byteStore.remove));
    },

    async calculateSha256(path) {
      const hash = await crypto.subtle.digest('SHA-256', await readBytes(path));
      return Array.from(new Uint8Array(hash), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
  };
}
