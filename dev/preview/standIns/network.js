import {offlineCondition} from './conditions';

// A request to an unsupported scheme fails as a network error without opening a connection.
const UNREACHABLE_URL = 'offline://unreachable';

function isRemoteUrl(url) {
  const {protocol, origin} = new URL(url, location.href);
  return protocol.startsWith('http') && origin !== location.origin;
}

/** Makes fetch and XMLHttpRequest to other origins fail, in flight too, while offline. */
export function interceptRemoteRequests() {
  let connection = new AbortController();
  offlineCondition.subscribe(() => {
    if (offlineCondition.isActive()) {
      connection.abort(new TypeError('Network request failed'));
      connection = new AbortController();
    }
  });

  const browserFetch = window.fetch;
  window.fetch = (resource, options) => {
    if (!isRemoteUrl(resource.url ?? resource)) {
      return browserFetch(resource, options);
    }
    if (offlineCondition.isActive()) {
      return Promise.reject(new TypeError('Network request failed'));
    }
    const signals = [connection.signal, options?.signal ?? resource.signal];
    const signal = AbortSignal.any(signals.filter(Boolean));
    return browserFetch(resource, {...options, signal});
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...options) {
      if (!isRemoteUrl(url)) {
        super.open(method, url, ...options);
      } else if (offlineCondition.isActive()) {
        super.open(method, UNREACHABLE_URL, ...options);
      } else {
        super.open(method, url, ...options);
        connection.signal.addEventListener('abort', () => this.abort());
      }
    }
  };
}

export const networkMonitor = {
  subscribe(listener) {
    const reportStatus = () =>
      listener(navigator.onLine && !offlineCondition.isActive());

    const unsubscribeFromCondition = offlineCondition.subscribe(reportStatus);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();

    return () => {
      unsubscribeFromCondition();
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
