import {addListener} from '@reduxjs/toolkit';

/** Calls `listener(value)` after each action that changes the selected value. Returns a function that unsubscribes. */
export const subscribeToSelector = (selector, listener) => dispatch =>
  dispatch(
    addListener({
      predicate: (action, state, previousState) =>
        selector(state) !== selector(previousState),
      effect: (action, {getState}) => listener(selector(getState())),
    }),
  );
