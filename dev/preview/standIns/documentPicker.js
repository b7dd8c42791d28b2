import {chooseBrowserFiles, copyBrowserFileToCache} from './browserFiles';

const MIME_TYPES = {
  pdf: 'application/pdf',
  image: 'image/*',
  video: 'video/*',
  any: '*/*',
};

export const documentPicker = {
  async pickFiles({kinds, allowMultiple}) {
    const accept = kinds.map(kind => MIME_TYPES[kind]).join(',');
    const files = await chooseBrowserFiles({accept, allowMultiple});
    return Promise.all(files.map(copyBrowserFileToCache));
  },
};
