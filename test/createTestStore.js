import {createAppServices} from 'services/createAppServices';
import {openAccount} from 'store/account/lifecycle';
import {createStore} from 'store/index';
import {connectivityChanged} from 'store/network/slice';
import {createCopyingImageResizer} from '../dev/standIns/createCopyingImageResizer';
import {createMemoryFileSystem} from '../dev/standIns/createMemoryFileSystem';
import {createMemoryKeyValueStorage} from '../dev/standIns/createMemoryKeyValueStorage';
import {createNodeFileTransfer} from '../dev/standIns/createNodeFileTransfer';

export const TEST_USER = {
  id: 'site-lead',
  displayName: 'Site lead',
  email: 'site.lead@keelmark.test',
  initials: 'SL',
  color: '#1668DC',
};

/**
 * Resolves `{store, services}` with in-memory storage and `user` signed in. Pass an earlier
 * result's `fileSystem` and `keyValueStorage` to simulate a restart. Watchers are not started.
 */
export async function createTestStore({
  user = TEST_USER,
  isOnline = true,
  fileSystem = createMemoryFileSystem(),
  ...platformServices
} = {}) {
  const services = createAppServices({
    fileSystem,
    fileTransfer: createNodeFileTransfer(fileSystem),
    imageResizer: createCopyingImageResizer(fileSystem),
    keyValueStorage: createMemoryKeyValueStorage(),
    crashReporter: {setUser() {}, notify: error => console.error(error)},
    ...platformServices,
  });
  const store = createStore(services);
  store.dispatch(connectivityChanged(isOnline));
  await store.dispatch(openAccount(user));
  return {store, services};
}
