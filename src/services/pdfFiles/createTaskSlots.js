/** Named slots that each hold one task: starting a task aborts the slot's previous one. */
export function createTaskSlots() {
  const controllers = new Map();

  function abortTask(name) {
    controllers.get(name)?.abort();
    controllers.delete(name);
  }

  /** Returns the new task's signal, which is also aborted with `parentSignal`. */
  function startTask(name, parentSignal) {
    abortTask(name);
    const controller = new AbortController();
    controllers.set(name, controller);
    if (parentSignal?.aborted) {
      controller.abort();
    }
    parentSignal?.addEventListener('abort', () => controller.abort());
    return controller.signal;
  }

  return {startTask, abortTask};
}
