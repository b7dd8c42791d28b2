import {useRef, useState} from 'react';

/**
 * Tracks one asynchronous action. `run` never rejects: it resolves true on success, and false
 * after a failure or while an earlier call is pending, so a double tap runs the action once.
 */
export function useAsyncAction(action, {onError} = {}) {
  const [state, setState] = useState({isBusy: false, error: null});
  const isPendingRef = useRef(false);

  async function run(...args) {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setState({isBusy: true, error: null});
    try {
      await action(...args);
      setState({isBusy: false, error: null});
      return true;
    } catch (error) {
      setState({isBusy: false, error});
      onError?.(error);
      return false;
    } finally {
      isPendingRef.current = false;
    }
  }

  function clearError() {
    setState(current => ({...current, error: null}));
  }

  return {...state, run, clearError};
}
