import {AppError} from '../errors';
import {PRIORITIES, shouldPreempt} from './priorities';
import {WorkerInstance} from './WorkerInstance';

// Both are limits on silence: any message from the worker restarts them.
const REQUEST_TIMEOUT_MS = 120_000;
const INITIALIZE_TIMEOUT_MS = 20_000;
// Loading a page cannot be interrupted, so background work starts only when the user has paused.
const BACKGROUND_DELAY_MS = 1500;

/** Queues requests for the PDF worker and restarts it when it fails. PdfWorkerMount renders its instance. */
export class PdfWorkerClient {
  constructor({fileSystem, fileTransfer}) {
    this.fileSystem = fileSystem;
    this.fileTransfer = fileTransfer;
    this.listeners = new Set();
    this.queue = [];
    this.runningRequest = null;
    this.instanceCount = 0;
    this.isAppActive = true;
    this.backgroundStartTime = 0;
    this.suspensionCount = 0;
    this.startInstance({isPageInline: false});
  }

  /** Returns `{status: 'starting' | 'ready' | 'unavailable', instance}`. */
  getState = () => this.state;

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Runs a handler of pdf-worker/handlers.js. A request with the same `replaceKey` cancels the previous one.
   * With `restartsWorker`, the page is replaced afterwards: the only certain way to free its memory.
   * Rejects with the handler's AppError, or `cancelled`, `workerFailed` or `workerUnavailable`.
   */
  request(method, params, options = {}) {
    const {
      priority = PRIORITIES.userAction,
      timeoutMs = REQUEST_TIMEOUT_MS,
      signal,
      onProgress,
      replaceKey,
      restartsWorker = false,
    } = options;
    const request = {
      method,
      params,
      priority,
      timeoutMs,
      onProgress,
      replaceKey,
      restartsWorker,
    };
    const cancelRequest = () => this.cancel(request);
    const promise = new Promise((resolve, reject) => {
      Object.assign(request, {resolve, reject});
    });

    if (replaceKey) {
      this.findRequests(replaceKey).forEach(other => this.cancel(other));
    }
    if (signal?.aborted) {
      cancelRequest();
    } else {
      signal?.addEventListener('abort', cancelRequest);
      this.queue.push(request);
      this.runNextRequest();
    }
    return promise.finally(() =>
      signal?.removeEventListener('abort', cancelRequest),
    );
  }

  /** Makes the request with `replaceKey`, if there is one, at least as urgent as `priority`. */
  raisePriority(replaceKey, priority) {
    for (const request of this.findRequests(replaceKey)) {
      request.priority = Math.min(request.priority, priority);
    }
    this.runNextRequest();
  }

  /**
   * Keeps thumbnails, prefetches and indexing waiting while `task` runs. Between two of its requests they would
   * make the worker read another file, and then the task's file again.
   */
  async suspendLowPriorityWork(task) {
    this.suspensionCount += 1;
    try {
      return await task();
    } finally {
      this.suspensionCount -= 1;
      this.runNextRequest();
    }
  }

  /** Tries again after the worker could not start. */
  restart() {
    if (this.state.status === 'unavailable') {
      this.startInstance({isPageInline: false});
    }
  }

  /** The system suspends the page in the background, and may end it without notice. */
  setAppActive(isAppActive) {
    const isResuming = isAppActive && !this.isAppActive;
    this.isAppActive = isAppActive;
    this.state.instance?.watchdog.setPaused(!isAppActive);
    if (isResuming && this.state.status === 'ready') {
      this.initializeWorker();
    }
  }

  findRequests(replaceKey) {
    return [this.runningRequest, ...this.queue].filter(
      request => request?.replaceKey === replaceKey,
    );
  }

  setState(state) {
    this.state = state;
    this.listeners.forEach(listener => listener());
    this.runNextRequest();
  }

  startInstance({isPageInline}) {
    this.instanceCount += 1;
    const instance = new WorkerInstance({
      id: this.instanceCount,
      isPageInline,
      fileSystem: this.fileSystem,
      fileTransfer: this.fileTransfer,
      onReady: () => this.handleReady(instance),
      onTerminate: error => this.handleTermination(instance, error),
    });
    instance.watchdog.setPaused(!this.isAppActive);
    this.setState({status: 'starting', instance});
  }

  handleReady(instance) {
    this.setState({status: 'ready', instance});
    if (instance.id === 1) {
      this.initializeWorker();
    }
  }

  handleTermination({isReady, isPageInline}, error) {
    if (isReady) {
      this.startInstance({isPageInline});
    } else if (!isPageInline) {
      this.startInstance({isPageInline: true});
    } else {
      this.markUnavailable(error);
    }
  }

  markUnavailable(error) {
    this.state.instance?.dispose(error);
    this.startError = error;
    this.setState({status: 'unavailable', instance: null});
  }

  /** Compiles PDFium before the first document needs it, which also proves that the page is alive. */
  async initializeWorker() {
    try {
      await this.request(
        'initialize',
        {},
        {
          priority: PRIORITIES.visible,
          timeoutMs: INITIALIZE_TIMEOUT_MS,
        },
      );
    } catch (error) {
      this.markUnavailable(error);
    }
  }

  async cancel(request) {
    request.isCancelled = true;
    this.queue = this.queue.filter(other => other !== request);
    if (request === this.runningRequest) {
      await this.state.instance?.cancel();
    }
    request.reject(new AppError('cancelled', `Cancelled ${request.method}`));
    this.runNextRequest();
  }

  runNextRequest() {
    clearTimeout(this.backgroundTimer);
    const {status, instance} = this.state;
    if (status === 'unavailable') {
      const error = new AppError('workerUnavailable', this.startError.message);
      this.queue.splice(0).forEach(request => request.reject(error));
    }
    if (status !== 'ready' || this.queue.length === 0) {
      return;
    }
    const next = this.queue.reduce((best, request) =>
      request.priority < best.priority ? request : best,
    );
    if (this.suspensionCount > 0 && next.priority > PRIORITIES.userAction) {
      return;
    }
    const delayMs =
      next.priority === PRIORITIES.background
        ? this.backgroundStartTime - performance.now()
        : 0;
    if (this.runningRequest) {
      if (shouldPreempt(this.runningRequest.priority, next.priority)) {
        instance.cancel();
      }
    } else if (delayMs > 0) {
      this.backgroundTimer = setTimeout(() => this.runNextRequest(), delayMs);
    } else {
      this.queue = this.queue.filter(request => request !== next);
      this.runRequest(next, instance);
    }
  }

  async runRequest(request, instance) {
    this.runningRequest = request;
    try {
      request.resolve(await instance.run(request));
      if (request.restartsWorker) {
        instance.terminate(`Releasing the memory of ${request.method}`);
      }
    } catch (error) {
      this.handleFailure(request, error);
    }
    if (request.priority !== PRIORITIES.background) {
      this.backgroundStartTime = performance.now() + BACKGROUND_DELAY_MS;
    }
    this.runningRequest = null;
    this.runNextRequest();
  }

  handleFailure(request, error) {
    if (request.isCancelled) {
      return;
    }
    if (error.code === 'cancelled') {
      // It was preempted.
      this.queue.unshift(request);
    } else if (error.code !== 'workerCrashed') {
      request.reject(error);
    } else if (request.hasCrashed) {
      request.reject(new AppError('workerFailed', error.message));
    } else {
      request.hasCrashed = true;
      this.queue.unshift(request);
    }
  }
}
