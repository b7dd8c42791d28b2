import {waitForDelay} from '../waitForDelay';

/**
 * Calls `write(value)` with the latest value only, one call at a time, at least `intervalMs` apart,
 * and not for a value equal to the last one written. A failed write is repeated.
 */
export function createThrottledWriter(write, intervalMs) {
  let latestJson = null;
  let writtenJson = null;
  let isWriting = false;
  let isStopped = false;

  async function writeLatest() {
    isWriting = true;
    while (!isStopped && latestJson !== writtenJson) {
      const json = latestJson;
      const interval = waitForDelay(intervalMs);
      const [result] = await Promise.allSettled([
        write(JSON.parse(json)),
        interval,
      ]);
      // A refusal will not change, whereas a lost connection can.
      if (
        result.status === 'fulfilled' ||
        result.reason.code === 'permissionDenied'
      ) {
        writtenJson = json;
      }
    }
    isWriting = false;
  }

  return {
    push(value) {
      latestJson = JSON.stringify(value);
      if (!isWriting) {
        writeLatest();
      }
    },
    stop() {
      isStopped = true;
    },
  };
}
