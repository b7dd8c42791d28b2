import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {storageFullCondition} from './conditions';
import {indexedDbByteStore} from './indexedDbByteStore';

/** Opens the browser's file chooser. Resolves the chosen Files, or [] on cancel. */
export function chooseBrowserFiles({accept, allowMultiple = false}) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = allowMultiple;
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Copies a File into cache/ and describes it as a device picker does. */
export async function copyBrowserFileToCache(file) {
  const path = `cache/incoming/${createId()}`;
  if (storageFullCondition.isActive()) {
    const error = new AppError('storageFull', `No space left to write ${path}`);
    return {name: file.name, error};
  }
  await indexedDbByteStore.write(path, await file.bytes());
  return {
    name: file.name,
    mimeType: file.type || null,
    path,
    sizeBytes: file.size,
  };
}

export function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}
