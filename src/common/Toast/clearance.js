import {useEffect, useSyncExternalStore} from 'react';

let clearance = 0;
const listeners = new Set();

function setClearance(height) {
  clearance = height;
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Keeps toasts above the lowest `height` points of the window while the caller is mounted. */
export function useReservedToastClearance(height) {
  useEffect(() => {
    setClearance(height);
    return () => setClearance(0);
  }, [height]);
}

export function useToastClearance() {
  return useSyncExternalStore(subscribe, () => clearance);
}
