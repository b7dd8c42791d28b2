import {AppError} from '../errors';
import {createAppCalls} from './createAppCalls';
import {
  createFrameReader,
  deserializeError,
  encodeFrames,
  serializeError,
} from './protocol';
import {Watchdog} from './Watchdog';

const START_TIMEOUT_MS = 20_000;
// Parsing or encrypting a file sends no message, and takes up to 50 ms per MB on a desktop processor.
const TIMEOUT_MS_PER_MEGABYTE = 1000;

/**
 * One life of the worker page, which runs one request at a time.
 * A host component calls `connect`, `receiveFrame` and `terminate`.
 */
export class WorkerInstance {
  constructor({
    id,
    isPageInline,
    fileSystem,
    fileTransfer,
    onReady,
    onTerminate,
  }) {
    this.id = id;
    this.isPageInline = isPageInline;
    this.fileSystem = fileSystem;
    this.fileTransfer = fileTransfer;
    this.onReady = onReady;
    this.onTerminate = onTerminate;
    this.isReady = false;
    this.isTerminated = false;
    this.running = null;
    this.callsInProgress = Promise.resolve();
    this.receiveFrame = createFrameReader(message => this.receive(message));
    this.watchdog = new Watchdog(() => this.terminate('The worker timed out'));
  }

  /** `bridge` is `{sendFrame(frame), getFileUrl(path), readAsset(name)}`. A null URL selects chunked reads. */
  connect(bridge) {
    this.bridge = bridge;
    this.appCalls = createAppCalls(this.fileSystem, this.fileTransfer, bridge);
    this.watchdog.start(START_TIMEOUT_MS);
  }

  /** Rejects with `workerCrashed` if the instance terminates first. */
  async run({method, params, onProgress, timeoutMs}) {
    try {
      return await new Promise((resolve, reject) => {
        this.running = {resolve, reject, onProgress, isCancelled: false};
        this.watchdog.start(timeoutMs);
        this.send({type: 'request', method, params});
      });
    } finally {
      this.running = null;
      this.watchdog.stop();
      // The caller may remove or rewrite the output file next.
      await this.callsInProgress;
    }
  }

  /** The request stops at its next file access or cancellation check. Resolves once it can write nothing more. */
  cancel() {
    if (this.running && !this.running.isCancelled) {
      this.running.isCancelled = true;
      this.send({type: 'cancel'});
    }
    return this.callsInProgress;
  }

  terminate(reason) {
    if (this.isTerminated) {
      return;
    }
    const error = new AppError('workerCrashed', reason);
    this.dispose(error);
    this.onTerminate(error);
  }

  dispose(error) {
    this.isTerminated = true;
    this.watchdog.stop();
    this.running?.reject(error);
  }

  send(message) {
    if (!this.isTerminated) {
      encodeFrames(message).forEach(frame => this.bridge.sendFrame(frame));
    }
  }

  receive(message) {
    if (this.isTerminated) {
      return;
    }
    this.watchdog.reset();
    switch (message.type) {
      case 'ready':
        return this.handleReady(message);
      case 'call':
        return this.handleCall(message);
      case 'heartbeat':
        return undefined;
      case 'extendTimeout':
        return this.watchdog.extend(
          (message.byteCount / 1e6) * TIMEOUT_MS_PER_MEGABYTE,
        );
      case 'progress':
        return this.running?.onProgress?.(message.fraction);
      case 'result':
        return this.running?.resolve(message.result);
      case 'error':
        return this.running?.reject(deserializeError(message.error));
      default:
        return this.terminate(`The worker crashed: ${message.reason}`);
    }
  }

  handleReady({hasWebAssembly}) {
    if (!hasWebAssembly) {
      this.terminate('The WebView has no WebAssembly');
    } else if (this.isReady) {
      this.terminate('The worker page reloaded');
    } else {
      this.isReady = true;
      this.watchdog.stop();
      this.onReady();
    }
  }

  handleCall(call) {
    const reply = this.answerCall(call);
    this.callsInProgress = this.callsInProgress.then(() => reply);
  }

  async answerCall({callId, method, params}) {
    try {
      // PDFium's initialization is shared by later requests, so assets are served regardless.
      if (this.running?.isCancelled && method !== 'readAssetChunk') {
        throw new AppError('cancelled', `Refused ${method} after cancellation`);
      }
      const result = await this.appCalls[method](params);
      this.send({type: 'reply', callId, result});
    } catch (error) {
      this.send({type: 'reply', callId, error: serializeError(error)});
    }
  }
}
