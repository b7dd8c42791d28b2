import XMLHttpRequest from 'xhr2';

const WEB_CHANNEL_TIMEOUT_MS = 45_000;

const startTimer = global.setTimeout;

// Firestore's browser build sends transactions with it.
global.XMLHttpRequest = XMLHttpRequest;

// A closed WebChannel leaves its last request's timeout running, which would delay Jest's exit.
global.setTimeout = (callback, delayMs, ...args) => {
  const timer = startTimer(callback, delayMs, ...args);
  return delayMs === WEB_CHANNEL_TIMEOUT_MS ? timer.unref() : timer;
};
