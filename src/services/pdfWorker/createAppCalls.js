import {CHUNK_BASE64_LENGTH} from './protocol';

/** What the worker may ask of the app. Base64 passes through undecoded, because Hermes is slow to decode it. */
export function createAppCalls(fileSystem, fileTransfer, bridge) {
  return {
    // One call, because each reply waits for whatever the app is rendering.
    async locateFile({path}) {
      const [sizeBytes, url] = await Promise.all([
        fileSystem.getSize(path),
        bridge.getFileUrl(path),
      ]);
      return {sizeBytes, url};
    },
    readChunk: ({path, position, length}) =>
      fileSystem.readBase64(path, {position, length}),
    writeChunk: ({path, base64}) => fileSystem.writeBase64(path, base64),
    appendChunk: ({path, base64}) => fileSystem.appendBase64(path, base64),
    async copyFile({from, to}) {
      await fileSystem.remove(to);
      await fileSystem.copyFile(from, to);
    },
    copyRange: ({from, to, range}) => fileTransfer.copyRange(from, to, range),
    async readAssetChunk({name, chunkIndex}) {
      const base64 = await bridge.readAsset(name);
      const endIndex = (chunkIndex + 1) * CHUNK_BASE64_LENGTH;
      return {
        base64: base64.slice(chunkIndex * CHUNK_BASE64_LENGTH, endIndex),
        isLast: endIndex >= base64.length,
      };
    },
  };
}
