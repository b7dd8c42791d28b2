import {createRemoteAccount} from '../../dev/storageProviders/createRemoteAccount';
import {ROOT_ID} from '../../dev/storageProviders/Drive';
import {requireNatively} from '../requireNatively';

export const {describeProviders} = requireNatively(
  'functions/storage/providers.js',
);
const {ProviderState} = requireNatively(
  'dev/storageProviders/ProviderState.js',
);
const {startProviderServers} = requireNatively(
  'dev/storageProviders/startStorageProviders.js',
);

export const SHAREFILE_QUERY = {
  subdomain: 'builder',
  apicp: 'sf-api.com',
  appcp: 'sharefile.com',
};

/** Starts the fake providers on a free port, for tests that need no emulator. */
export async function startFakeProviders() {
  const state = new ProviderState();
  const {origin, environment, close} = await startProviderServers({
    port: 0,
    state,
  });

  /** Returns `{adapter, remote}` for a new, empty account. */
  function createAccount(provider) {
    const remote = createRemoteAccount(provider, origin);
    const drive = state.getDrive(provider, remote.login);
    const token = state.createGrant('access', drive, {expiresAt: Infinity});
    const {createAdapter, parseAccount} =
      describeProviders(environment)[provider];
    const adapter = createAdapter({
      account: parseAccount?.(SHAREFILE_QUERY) ?? remote.webdavLogin,
      getAccessToken: () => token,
    });
    const writeFiles = (paths, content) =>
      paths.forEach(path =>
        drive.writeByPath(path.split('/'), Buffer.from(content)),
      );
    // `writeFiles` searches the directory for each name, which is too slow for thousands.
    function addEmptyDirectories(count) {
      for (let index = 0; index < count; index += 1) {
        const id = `directory-${index}`;
        drive.nodes.set(id, {id, parentId: ROOT_ID, name: id, version: 1});
      }
    }
    return {adapter, remote: {...remote, writeFiles, addEmptyDirectories}};
  }

  return {createAccount, close};
}
