// Follows fetch.js, ReactNativeBlobUtilFS.mm and ReactNativeBlobUtilFS.java of react-native-blob-util 0.25.
import nodeFiles from 'node:fs';
import {Platform} from 'react-native';
import {deviceDisk} from './deviceDisk';

/** The requests so far. A test ends one with `respond(status, body)` or `fail(error)`. */
export const requests = [];

let handleRequest = null;

/** Calls `listener(request)` when the test's next request starts. */
export function answerNextRequest(listener) {
  handleRequest = listener;
}

beforeEach(() => {
  requests.splice(0);
  handleRequest = null;
});

function startRequest(options, method, url, headers, body) {
  const request = {method, url, headers, body};
  const task = new Promise((resolve, reject) => {
    request.fail = reject;
    request.respond = (status, text) => {
      if (options.path) {
        nodeFiles.writeFileSync(options.path, text);
      }
      resolve({info: () => ({status}), text: () => text});
    };
  });
  requests.push(request);
  handleRequest?.(request);
  return Object.assign(task, {
    cancel: () => request.fail(new Error('canceled')),
    progress: listener => (request.reportDownload = listener),
    uploadProgress: listener => (request.reportUpload = listener),
  });
}

/** On a full disk iOS resolves without writing, and Android rejects. */
async function writeUnlessFull(write) {
  if (!deviceDisk.isFull) {
    write();
  } else if (Platform.OS === 'android') {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

export default {
  config: options => ({fetch: (...args) => startRequest(options, ...args)}),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    slice: (source, target, start, end) =>
      writeUnlessFull(() =>
        nodeFiles.writeFileSync(
          target,
          nodeFiles.readFileSync(source).subarray(start, end),
        ),
      ),
    appendFile: (target, source) =>
      writeUnlessFull(() =>
        nodeFiles.appendFileSync(target, nodeFiles.readFileSync(source)),
      ),
  },
};
