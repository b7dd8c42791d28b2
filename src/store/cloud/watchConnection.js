import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {selectIsSessionExpired, selectUser} from 'store/account/selectors';
import {subscribeToSelector} from 'store/listeners';
import {selectIsOnline} from 'store/network/slice';

export const selectIsConnected = state =>
  selectIsOnline(state) && !selectIsSessionExpired(state);

export const selectConnectedUserId = state =>
  selectIsConnected(state) && selectUser(state)?.id;

/** Firestore gets no connectivity events on a device, and would back off for up to a minute after a reconnect. */
export const watchFirestoreNetwork =
  () =>
  (dispatch, getState, {firebase, crashReporter}) => {
    let isEnabled = true;

    // Enabling an enabled network opens a second stream and abandons the first.
    function setNetworkEnabled(shouldEnable) {
      if (shouldEnable !== isEnabled) {
        isEnabled = shouldEnable;
        (isEnabled ? enableNetwork : disableNetwork)(firebase.firestore).catch(
          error => crashReporter.notify(error),
        );
      }
    }

    setNetworkEnabled(selectIsOnline(getState()));
    const unsubscribe = dispatch(
      subscribeToSelector(selectIsOnline, setNetworkEnabled),
    );
    return () => {
      unsubscribe();
      // The next sign-in reads its profile before this watcher starts again.
      setNetworkEnabled(true);
    };
  };

const RESTART_DELAY_MS = 3000;

/**
 * Keeps `start(key, restart)` running while `selectKey` gives a truthy key, and starts it anew when
 * the key changes. `start` returns a function that stops it, and calls `restart` when a listener
 * fails, because a Firestore listener ends at its first error. Returns a function that stops watching.
 */
export const runWhileSelected = (selectKey, start) => (dispatch, getState) => {
  let stop = null;
  let restartTimer = null;

  function applyKey(key) {
    clearTimeout(restartTimer);
    stop?.();
    stop = key ? start(key, scheduleRestart) : null;
  }

  function scheduleRestart() {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(
      () => applyKey(selectKey(getState())),
      RESTART_DELAY_MS,
    );
  }

  const unsubscribe = dispatch(subscribeToSelector(selectKey, applyKey));
  applyKey(selectKey(getState()));
  return () => {
    unsubscribe();
    applyKey(null);
  };
};
