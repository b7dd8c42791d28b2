import {chooseBrowserFiles} from './standIns/browserFiles';
import {offlineCondition, storageFullCondition} from './standIns/conditions';
import {deliverIncomingFile} from './standIns/incomingFiles';

const TITLE = 'Keelmark preview';
const HINT = `${TITLE}
  Alt+Shift+N  network on or off
  Alt+Shift+F  storage full or not
  Alt+Shift+O  open a PDF from another app
Scripts use window.keelmarkPreview.`;

const toggleCondition = condition => condition.setActive(!condition.isActive());

const SHORTCUTS = {
  KeyN: () => toggleCondition(offlineCondition),
  KeyF: () => toggleCondition(storageFullCondition),
  KeyO: async () => {
    const files = await chooseBrowserFiles({accept: 'application/pdf'});
    files.forEach(deliverIncomingFile);
  },
};

function showConditionsInTitle() {
  document.title = [
    offlineCondition.isActive() && 'Offline',
    storageFullCondition.isActive() && 'Storage full',
    TITLE,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Lets people and end-to-end tests simulate what happens to a device. */
export function installPreviewControls(services) {
  window.keelmarkPreview = {
    services,
    setOnline: isOnline => offlineCondition.setActive(!isOnline),
    setStorageFull: storageFullCondition.setActive,
    openIncomingFile: ({name, base64, mimeType = 'application/pdf'}) =>
      deliverIncomingFile(
        new File([Uint8Array.fromBase64(base64)], name, {type: mimeType}),
      ),
  };

  window.addEventListener('keydown', ({altKey, shiftKey, code}) => {
    if (altKey && shiftKey) {
      SHORTCUTS[code]?.();
    }
  });
  offlineCondition.subscribe(showConditionsInTitle);
  storageFullCondition.subscribe(showConditionsInTitle);
  showConditionsInTitle();
  console.info(HINT);
}
