import blobUtil from 'react-native-blob-util';
import {AppError, throwIfAborted} from 'services/errors';
import {fileSystem, getAbsolutePath} from './fileSystem';
import {isOutOfSpaceError} from './isOutOfSpaceError';

// Android sets no read timeout for a download to a file, so a dead connection would never end.
const STALL_TIMEOUT_MS = 90_000;

async function runRequest(request) {
  const {method, url, headers, bodyText, bodyPath, responsePath} = request;
  const task = blobUtil
    .config(responsePath ? {path: getAbsolutePath(responsePath)} : {})
    .fetch(
      method,
      url,
      headers,
      bodyPath ? blobUtil.wrap(getAbsolutePath(bodyPath)) : bodyText,
    );
  const cancelTask = () => task.cancel();
  let stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);

  function reportProgress(doneBytes, totalBytes) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
    if (totalBytes > 0) {
      request.onProgress?.(doneBytes / totalBytes);
    }
  }

  if (bodyPath) {
    task.uploadProgress(reportProgress);
  } else {
    task.progress(reportProgress);
  }
  request.signal?.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    clearTimeout(stallTimer);
    request.signal?.removeEventListener('abort', cancelTask);
  }
}

/** iOS ignores write errors in `slice` and `appendFile`, so only the size shows a full disk. */
async function writeChecked(path, expectedBytes, write) {
  try {
    await write(getAbsolutePath(path));
  } catch (error) {
    if (!isOutOfSpaceError(error)) {
      throw error;
    }
  }
  if ((await fileSystem.getSize(path)) !== expectedBytes) {
    throw new AppError('storageFull', `No space left to write ${path}`);
  }
}

/** Moves bytes between files and the network in native code, so that none enter JavaScript. */
export const fileTransfer = {
  /**
   * Sends `bodyText` or the file at `bodyPath`. Resolves `{status, text}` for any HTTP status; with
   * `responsePath`, a 200 response goes into that file instead. Rejects with 'offline' without a response.
   */
  async sendRequest(request) {
    const {method, responsePath, signal} = request;
    if (responsePath) {
      await fileSystem.writeBase64(responsePath, '');
    }
    throwIfAborted(signal);
    const response = await runRequest(request).catch(cause => {
      throwIfAborted(signal);
      const code = isOutOfSpaceError(cause) ? 'storageFull' : 'offline';
      throw new AppError(code, `${method} request failed`, {cause});
    });
    const {status} = response.info();
    const isBodyInFile = responsePath && status === 200;
    return {status, text: isBodyInFile ? '' : await response.text()};
  },

  async copyRange(fromPath, toPath, {position, length}) {
    await fileSystem.writeBase64(toPath, '');
    await writeChecked(toPath, length, target =>
      blobUtil.fs.slice(
        getAbsolutePath(fromPath),
        target,
        position,
        position + length,
      ),
    );
  },

  /** Appends the file at `fromPath` to the existing file at `toPath`. */
  async appendFile(fromPath, toPath) {
    const expectedBytes =
      (await fileSystem.getSize(toPath)) + (await fileSystem.getSize(fromPath));
    await writeChecked(toPath, expectedBytes, target =>
      blobUtil.fs.appendFile(target, getAbsolutePath(fromPath), 'uri'),
    );
  },
};
