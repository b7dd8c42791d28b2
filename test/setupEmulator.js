import XMLHttpRequest from 'xhr2';
import {isFirestoreRequest} from './isFirestoreRequest';

const WEB_CHANNEL_TIMEOUT_MS = 45_000;

const {fetch: sendRequest, setTimeout: startTimer} = global;

// Firestore's browser build sends transactions with it.
global.XMLHttpRequest = XMLHttpRequest;

// The Firestore emulator closes the connection after a WebChannel response without announcing it.
// Node.js would reuse that connection, and WebChannel repeats a failed request only after 5 to 15 s.
global.fetch = (resource, options) => {
  if (isFirestoreRequest(resource)) {
    resource.headers.set('Connection', 'close');
  }
  return sendRequest(resource, options);
};

// A closed WebChannel leaves its last request's timeout running, which would delay Jest's exit.
global.setTimeout = (callback, delayMs, ...args) => {
  const timer = startTimer(callback, delayMs, ...args);
  return delayMs === WEB_CHANNEL_TIMEOUT_MS ? timer.unref() : timer;
};
