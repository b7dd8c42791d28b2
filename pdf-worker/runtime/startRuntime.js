import {AppError} from 'services/errors';
import {
  createFrameReader,
  deserializeError,
  encodeFrames,
  serializeError,
} from 'services/pdfWorker/protocol';
import {createFileAccess} from './createFileAccess';

const HEARTBEAT_INTERVAL_MS = 5000;

/** After a wasm trap PDFium's memory cannot be trusted, so the app must replace the page. */
function isFatalError(error) {
  return error instanceof WebAssembly.RuntimeError;
}

/**
 * Serves requests from the app with `handlers`, and returns the function that takes the app's frames.
 * `platform` is `{sendFrame, readUrl, yieldToMessages, encodeImage}`.
 */
export function startRuntime(handlers, platform) {
  const pendingCalls = new Map();
  let callCount = 0;
  let isCancelled = false;
  let lastSendTime = 0;

  function send(message) {
    lastSendTime = performance.now();
    encodeFrames(message).forEach(frame => platform.sendFrame(frame));
  }

  function callApp(method, params) {
    callCount += 1;
    const callId = callCount;
    return new Promise((resolve, reject) => {
      pendingCalls.set(callId, {resolve, reject});
      send({type: 'call', callId, method, params});
    });
  }

  const host = {
    ...createFileAccess({callApp, readUrl: platform.readUrl}),
    state: {},
    encodeImage: platform.encodeImage,
    reportProgress: fraction => send({type: 'progress', fraction}),
    /** Await it before a synchronous step whose duration grows with `byteCount`. */
    async extendTimeout(byteCount) {
      send({type: 'extendTimeout', byteCount});
      await platform.yieldToMessages();
    },
    async checkCancellation() {
      if (performance.now() - lastSendTime > HEARTBEAT_INTERVAL_MS) {
        send({type: 'heartbeat'});
      }
      await platform.yieldToMessages();
      if (isCancelled) {
        throw new AppError('cancelled', 'The app cancelled the request');
      }
    },
  };

  async function runRequest({method, params}) {
    isCancelled = false;
    try {
      send({type: 'result', result: await handlers[method](params, host)});
    } catch (error) {
      send(
        isFatalError(error)
          ? {type: 'crash', reason: error.message}
          : {type: 'error', error: serializeError(error)},
      );
    }
  }

  function settleCall({callId, result, error}) {
    const {resolve, reject} = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    return error ? reject(deserializeError(error)) : resolve(result);
  }

  function receive(message) {
    if (message.type === 'request') {
      runRequest(message);
    } else if (message.type === 'reply') {
      settleCall(message);
    } else {
      isCancelled = true;
    }
  }

  send({type: 'ready', hasWebAssembly: typeof WebAssembly === 'object'});
  return createFrameReader(receive);
}
