import {CHUNK_BASE64_LENGTH, CHUNK_BYTES} from 'services/pdfWorker/protocol';
import {decodeBase64, encodeBase64} from './base64';

/** The worker's file operations, carried out by the app one acknowledged chunk at a time. */
export function createFileAccess({callApp, readUrl}) {
  async function readChunks(path, sizeBytes) {
    const bytes = new Uint8Array(sizeBytes);
    for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
      const length = Math.min(CHUNK_BYTES, sizeBytes - position);
      const base64 = await callApp('readChunk', {path, position, length});
      bytes.set(decodeBase64(base64), position);
    }
    return bytes;
  }

  /** Calls `onFound` when the file is known to exist, before memory is allocated for it. */
  async function readFile(path, onFound) {
    const {sizeBytes, url} = await callApp('locateFile', {path});
    onFound?.();
    const bytes = url ? await readUrl(url) : null;
    // A WebView that denies access may report success with an empty body.
    return bytes?.length === sizeBytes ? bytes : readChunks(path, sizeBytes);
  }

  async function readAsset(name) {
    const parts = [];
    let chunk;
    do {
      chunk = await callApp('readAssetChunk', {name, chunkIndex: parts.length});
      parts.push(chunk.base64);
    } while (!chunk.isLast);
    return decodeBase64(parts.join(''));
  }

  async function appendFile(path, bytes, onProgress) {
    for (let position = 0; position < bytes.length; position += CHUNK_BYTES) {
      const chunk = bytes.subarray(position, position + CHUNK_BYTES);
      await callApp('appendChunk', {path, base64: encodeBase64(chunk)});
      onProgress?.((position + chunk.length) / bytes.length);
    }
  }

  async function writeFile(path, bytes, onProgress) {
    await callApp('writeChunk', {path, base64: ''});
    await appendFile(path, bytes, onProgress);
  }

  async function writeBase64(path, base64) {
    let position = 0;
    do {
      await callApp(position === 0 ? 'writeChunk' : 'appendChunk', {
        path,
        base64: base64.slice(position, position + CHUNK_BASE64_LENGTH),
      });
      position += CHUNK_BASE64_LENGTH;
    } while (position < base64.length);
  }

  const copyFile = (from, to) => callApp('copyFile', {from, to});
  const copyRange = (from, to, range) =>
    callApp('copyRange', {from, to, range});

  return {
    readFile,
    readAsset,
    appendFile,
    writeFile,
    writeBase64,
    copyFile,
    copyRange,
  };
}
