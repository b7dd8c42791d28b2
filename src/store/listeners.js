import {addListener} from '@reduxjs/toolkit';

/** Calls `listener(value)` after each action that changes the selected value. Returns a function that unsubscribes. */
export const subscribeToSelector = (selector, listener) => dispatch => {
  // The middleware still calls a listener that was removed while it handles the current action.
  let isSubscribed = true;
  const removeListener = dispatch(
    addListener({
      predicate: (action, state, previousState) =>
        isSubscribed && selector(state) !== selector(previousState),
      effect: (action, {getState}) => listener(selector(getState())),
    }),
  );
  return () => {
    isSubscribed = false;
    removeListener();
  };
};

/** Resolves the selected value as soon as it is truthy, or undefined after `timeoutMs`, if that is given. */
export const waitForState = (selector, timeoutMs) => (dispatch, getState) =>
  selector(getState()) ||
  new Promise(resolve => {
    const timer = timeoutMs && setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = dispatch(
      subscribeToSelector(selector, value => value && finishWaiting(value)),
    );

    function finishWaiting(value) {
      clearTimeout(timer);
      unsubscribe();
      resolve(value);
    }
  });
