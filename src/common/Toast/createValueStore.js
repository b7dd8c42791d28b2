/** Holds one value outside React, in the form that `useSyncExternalStore` reads. */
export function createValueStore(initialValue) {
  let value = initialValue;
  const listeners = new Set();
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
