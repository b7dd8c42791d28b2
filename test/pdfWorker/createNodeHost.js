import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {PNG} from 'pngjs';
import {AppError} from 'services/errors';
import assetPaths from '../../pdf-worker/assets.json';

export function getAssetPath(name) {
  return resolve(__dirname, '../..', assetPaths[name]);
}

// Jest gives each test file its own Uint8Array, and pdf-lib checks its input with instanceof.
export async function readAsset(name) {
  return new Uint8Array(await readFile(getAssetPath(name)));
}

export function encodeImage({pixels, width, height}) {
  const data = Buffer.from(pixels.buffer, pixels.byteOffset, pixels.length);
  return PNG.sync
    .write({width, height, data}, {deflateLevel: 1, filterType: 0})
    .toString('base64');
}

/** Returns a host for calling worker handlers directly. `host.files` maps each path to its bytes. */
export function createNodeHost(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  function getFile(path) {
    if (!files.has(path)) {
      throw new AppError('notFound', `No file at ${path}`);
    }
    return files.get(path);
  }

  return {
    files,
    state: {},
    readAsset,
    encodeImage,
    reportProgress: () => {},
    extendTimeout: async () => {},
    checkCancellation: async () => {},
    async copyFile(from, to) {
      files.set(to, files.get(from));
    },
    async copyRange(from, to, {position, length}) {
      files.set(to, getFile(from).slice(position, position + length));
    },
    async readFile(path, onFound) {
      const bytes = getFile(path);
      onFound?.();
      return new Uint8Array(bytes);
    },
    async writeFile(path, bytes) {
      files.set(path, bytes);
    },
    async writeBase64(path, base64) {
      files.set(path, Buffer.from(base64, 'base64'));
    },
    async appendFile(path, bytes) {
      files.set(path, Buffer.concat([files.get(path), bytes]));
    },
  };
}
