/** Runs asynchronous tasks one at a time, in call order. A rejected task does not stop later ones. */
export function createSerialQueue() {
  let previousTask = Promise.resolve();

  return {
    runTask(task) {
      previousTask = previousTask.then(task, task);
      return previousTask;
    },
  };
}

/** One serial queue per key. */
export function createSerialQueues() {
  const queues = new Map();

  return {
    getQueue(key) {
      if (!queues.has(key)) {
        queues.set(key, createSerialQueue());
      }
      return queues.get(key);
    },
  };
}
