import {useSyncExternalStore} from 'react';
import {useServices} from './useServices';

/** Returns 'starting', 'ready' or 'unavailable'. */
export function usePdfWorkerStatus() {
  const {pdfWorker} = useServices();
  return useSyncExternalStore(
    pdfWorker.subscribe,
    () => pdfWorker.getState().status,
  );
}
