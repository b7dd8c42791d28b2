/** A timeout that restarts on activity and does not run while the app is in the background. */
export class Watchdog {
  constructor(onTimeout) {
    this.onTimeout = onTimeout;
    this.timeoutMs = null;
    this.isPaused = false;
  }

  start(timeoutMs) {
    this.timeoutMs = timeoutMs;
    this.reset();
  }

  /** Lengthens the timeout until the next `start`. */
  extend(extraMs) {
    if (this.timeoutMs !== null) {
      this.start(this.timeoutMs + extraMs);
    }
  }

  stop() {
    this.start(null);
  }

  setPaused(isPaused) {
    this.isPaused = isPaused;
    this.reset();
  }

  reset() {
    clearTimeout(this.timer);
    if (this.timeoutMs !== null && !this.isPaused) {
      this.timer = setTimeout(this.onTimeout, this.timeoutMs);
    }
  }
}
