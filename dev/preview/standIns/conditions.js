const changes = new EventTarget();

/** A simulated device condition. It is kept in localStorage, so it survives a reload. */
function createCondition(name) {
  const storageKey = `keelmarkPreview.${name}`;
  return {
    isActive: () => localStorage.getItem(storageKey) === 'true',

    setActive(isActive) {
      localStorage.setItem(storageKey, String(isActive));
      changes.dispatchEvent(new Event(name));
    },

    subscribe(listener) {
      changes.addEventListener(name, listener);
      return () => changes.removeEventListener(name, listener);
    },
  };
}

export const offlineCondition = createCondition('offline');
export const storageFullCondition = createCondition('storageFull');
