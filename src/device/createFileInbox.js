/** Holds files until there is a listener: a file can arrive before the user has signed in. */
export function createFileInbox() {
  const heldFiles = [];
  let currentListener = null;

  function flushFiles() {
    while (currentListener && heldFiles.length > 0) {
      currentListener(heldFiles.shift());
    }
  }

  return {
    deliver(file) {
      heldFiles.push(file);
      flushFiles();
    },

    subscribe(listener) {
      currentListener = listener;
      flushFiles();
      return () => {
        if (currentListener === listener) {
          currentListener = null;
        }
      };
    },
  };
}
