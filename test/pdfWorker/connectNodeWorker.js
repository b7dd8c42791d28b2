import {readFile} from 'node:fs/promises';
import {setImmediate} from 'node:timers';
import {handlers} from '../../pdf-worker/handlers';
import {startRuntime} from '../../pdf-worker/runtime/startRuntime';
import {encodeImage, getAssetPath} from './createNodeHost';

const assetPromises = new Map();

function readAssetBase64(name) {
  if (!assetPromises.has(name)) {
    assetPromises.set(name, readFile(getAssetPath(name), 'base64'));
  }
  return assetPromises.get(name);
}

/** Runs the worker's runtime in this process and returns the function that takes the app's frames. */
export function startNodeRuntime({
  sendFrame,
  readUrl,
  workerHandlers = handlers,
}) {
  const receiveFrame = startRuntime(workerHandlers, {
    sendFrame: frame => setImmediate(sendFrame, frame),
    readUrl,
    yieldToMessages: () => new Promise(resolve => setImmediate(resolve)),
    encodeImage,
  });
  return frame => setImmediate(receiveFrame, frame);
}

/** Connects a WorkerInstance to the real handlers, or to `workerHandlers`, through the real protocol. */
function connectInstance(instance, {workerHandlers, readUrl} = {}) {
  const readStoredFile = async path =>
    new Uint8Array(
      Buffer.from(await instance.fileSystem.readBase64(path), 'base64'),
    );
  instance.connect({
    sendFrame: startNodeRuntime({
      sendFrame: instance.receiveFrame,
      readUrl: readUrl ?? readStoredFile,
      workerHandlers,
    }),
    getFileUrl: path => path,
    readAsset: readAssetBase64,
  });
}

/** Serves a PdfWorkerClient without React, across restarts. */
export function connectNodeWorker(pdfWorker, options) {
  const connectNewInstance = () => {
    const {instance} = pdfWorker.getState();
    if (instance && !instance.bridge) {
      connectInstance(instance, options);
    }
  };
  pdfWorker.subscribe(connectNewInstance);
  connectNewInstance();
}
