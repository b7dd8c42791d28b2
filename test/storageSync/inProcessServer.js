import {createHash, randomUUID} from 'node:crypto';
import {AppError} from 'services/errors';
import {createMediaUrl} from 'shared/mediaProtocol';

/**
 * Does what syncStorage and serveMedia do, with a real provider `adapter` and without the
 * emulators. `interceptCall(name, phase)` runs 'before' and 'after' each call, and may throw.
 */
export function createInProcessServer({adapter, fileSystem}) {
  const bytesByUrl = new Map();

  function stageBytes(bytes) {
    const mediaId = randomUUID();
    bytesByUrl.set(createMediaUrl(mediaId), bytes);
    return mediaId;
  }

  const handlers = {
    listConnections: () => ({connections: [], configuredProviders: []}),
    removeConnection: () => ({}),
    listRemoteEntries: async ({directoryId}) => ({
      entries: await adapter.listEntries(directoryId),
    }),

    async downloadRemoteFile({entryId}) {
      const {entry, bytes} = await adapter.downloadFile(entryId);
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      return {entry, sha256, mediaId: stageBytes(bytes)};
    },

    async uploadRemoteFile({mediaId, target}) {
      const upload = {
        ...target,
        bytes: bytesByUrl.get(createMediaUrl(mediaId)),
      };
      const write = target.entryId ? adapter.replaceFile : adapter.createFile;
      return {entry: await write(upload)};
    },

    async putMedia(path) {
      const base64 = await fileSystem.readBase64(path);
      return createMediaUrl(stageBytes(Buffer.from(base64, 'base64')));
    },

    getMedia: (url, {targetPath}) =>
      fileSystem.writeBase64(
        targetPath,
        bytesByUrl.get(url).toString('base64'),
      ),
  };

  const server = {
    callNames: [],
    interceptCall() {},

    async runCall(name, ...args) {
      server.callNames.push(name);
      await server.interceptCall(name, 'before');
      let result;
      try {
        result = await handlers[name](...args);
      } catch (error) {
        throw error.code ? new AppError(error.code, error.message) : error;
      }
      await server.interceptCall(name, 'after');
      return result;
    },

    mediaStore: {
      put: path => server.runCall('putMedia', path),
      get: (url, options) => server.runCall('getMedia', url, options),
      remove: async url => bytesByUrl.delete(url),
    },
  };
  return server;
}
