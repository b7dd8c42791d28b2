import {createFileSystemStandIn} from '../../standIns/createFileSystemStandIn';
import {storageFullCondition} from './conditions';
import {indexedDbByteStore} from './indexedDbByteStore';

export const fileSystem = createFileSystemStandIn({
  byteStore: indexedDbByteStore,
  encodeBase64: bytes => bytes.toBase64(),
  decodeBase64: base64 => Uint8Array.fromBase64(base64),
  isStorageFull: storageFullCondition.isActive,
  getFileUri: path =>
    `${location.origin}/files/${path.split('/').map(encodeURIComponent).join('/')}`,
});

/** Resolves when the URIs from `getFileUri` can be loaded. */
export async function startFileServiceWorker() {
  const {serviceWorker} = navigator;
  if (serviceWorker.controller) {
    return;
  }
  const controllerChanged = new Promise(resolve =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  registration.active.postMessage('claim');
  await controllerChanged;
}
