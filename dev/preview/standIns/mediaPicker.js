import {chooseBrowserFiles, copyBrowserFileToCache} from './browserFiles';
import {openCamera} from './openCamera';

const MIME_TYPES = {photo: 'image/*', video: 'video/*'};

export const mediaPicker = {
  async captureMedia({kind}) {
    const file = await openCamera(kind);
    return file ? [await copyBrowserFileToCache(file)] : [];
  },

  // As on iOS, the camera ends with the app.
  takeInterruptedCapture: async () => null,

  async pickFromLibrary({kinds, allowMultiple}) {
    const accept = kinds.map(kind => MIME_TYPES[kind]).join(',');
    const files = await chooseBrowserFiles({accept, allowMultiple});
    return Promise.all(files.map(copyBrowserFileToCache));
  },

  async openSettings() {
    alert('On a device, this opens Keelmark’s page in Settings.');
  },
};
