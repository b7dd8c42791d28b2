import {AppError, throwIfAborted} from 'services/errors';

/** The `fileTransfer` service over `fetch` and a `fileSystem`. */
export function createFileTransferStandIn({
  fileSystem,
  encodeBase64,
  decodeBase64,
}) {
  async function fetchBytes(url, options) {
    try {
      const response = await fetch(url, options);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return {status: response.status, bytes};
    } catch (cause) {
      throwIfAborted(options.signal);
      throw new AppError('offline', `${options.method} ${url} failed`, {cause});
    }
  }

  return {
    async sendRequest(request) {
      const {url, method, headers, signal, bodyPath, responsePath} = request;
      if (responsePath) {
        await fileSystem.writeBase64(responsePath, '');
      }
      // A typed array body occupies Chromium's page and browser processes, which file reads wait for. A Blob does not.
      const body = bodyPath
        ? new Blob([decodeBase64(await fileSystem.readBase64(bodyPath))])
        : request.bodyText;
      const {status, bytes} = await fetchBytes(url, {
        method,
        headers,
        body,
        signal,
      });
      request.onProgress?.(1);
      if (responsePath) {
        await fileSystem.writeBase64(responsePath, encodeBase64(bytes));
      }
      const isBodyInFile = responsePath && status === 200;
      return {
        status,
        text: isBodyInFile ? '' : new TextDecoder().decode(bytes),
      };
    },

    async copyRange(fromPath, toPath, range) {
      const base64 = await fileSystem.readBase64(fromPath, range);
      await fileSystem.writeBase64(toPath, base64);
    },

    async appendFile(fromPath, toPath) {
      // Rejects when the target is missing, as on a device.
      await fileSystem.getSize(toPath);
      const base64 = await fileSystem.readBase64(fromPath);
      await fileSystem.appendBase64(toPath, base64);
    },
  };
}
