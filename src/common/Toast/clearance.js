import {useEffect, useSyncExternalStore} from 'react';
import {createValueStore} from './createValueStore';

const clearance = createValueStore(0);

/** Keeps toasts above the lowest `height` points of the window while the caller is mounted. */
export function useReservedToastClearance(height) {
  useEffect(() => {
    clearance.setValue(height);
    return () => clearance.setValue(0);
  }, [height]);
}

export function useToastClearance() {
  return useSyncExternalStore(clearance.subscribe, clearance.getValue);
}
