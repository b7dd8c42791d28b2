import {createSerialQueues} from './createSerialQueue';

/**
 * Runs one task at a time for each key. Requests that arrive during a run share the next run,
 * because that run starts from the latest state anyway.
 */
export function createCoalescingRunner() {
  const queues = createSerialQueues();
  const controllers = new Map();
  const waitingRuns = new Map();

  /** Aborts the signal of the current run and drops the waiting one. */
  function abortRuns(key) {
    controllers.get(key)?.abort();
    controllers.delete(key);
    waitingRuns.delete(key);
  }

  function enqueueRun(key, run) {
    if (!controllers.has(key)) {
      controllers.set(key, new AbortController());
    }
    const {signal} = controllers.get(key);
    return queues.getQueue(key).runTask(() => {
      if (!signal.aborted) {
        waitingRuns.delete(key);
        return run(signal);
      }
    });
  }

  return {
    abortRuns,
    abortAllRuns: () => [...controllers.keys()].forEach(abortRuns),

    /** `run` receives an AbortSignal. */
    requestRun(key, run) {
      if (!waitingRuns.has(key)) {
        waitingRuns.set(key, enqueueRun(key, run));
      }
      return waitingRuns.get(key);
    },

    /** Aborts the runs of `key`, and resolves the result of `task`, which starts when they have ended. */
    interruptRuns(key, task) {
      abortRuns(key);
      return queues.getQueue(key).runTask(task);
    },
  };
}
