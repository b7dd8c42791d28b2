/** Lower values run first. */
export const PRIORITIES = {
  visible: 0,
  userAction: 1,
  thumbnail: 2,
  prefetch: 3,
  background: 4,
};

/** Work that the user is not waiting for is interrupted for work that they are, and runs again later. */
export function shouldPreempt(runningPriority, queuedPriority) {
  return (
    runningPriority >= PRIORITIES.prefetch && queuedPriority < runningPriority
  );
}
