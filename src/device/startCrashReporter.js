import Bugsnag from '@bugsnag/react-native';

/** Requires the native client, which only release builds start. */
export function startCrashReporter() {
  Bugsnag.start();
  return {
    setUser: uid => Bugsnag.setUser(uid ?? undefined),
    notify: error => Bugsnag.notify(error),
  };
}
