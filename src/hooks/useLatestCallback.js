import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns a function with a stable identity that calls the most recently rendered `callback`. */
export function useLatestCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
