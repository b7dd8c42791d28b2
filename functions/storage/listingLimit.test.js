import {connectionErrors} from 'localization/connections';
import {describeError} from 'localization/errors';
import {startFakeProviders} from '../../test/storageSync/startFakeProviders';

let providers;

beforeAll(async () => {
  providers = await startFakeProviders();
});

afterAll(() => providers.close());

describe.each(['dropbox', 'box', 'sharefile', 'webdav'])('%s', provider => {
  function listRoot(entryCount) {
    const {adapter, remote} = providers.createAccount(provider);
    remote.addEmptyDirectories(entryCount);
    return adapter.listEntries(null);
  }

  test('lists a directory of 20,000 entries', async () => {
    expect((await listRoot(20_000)).length).toBe(20_000);
  });

  test('names the limit for a directory of 20,001 entries', async () => {
    const message = await listRoot(20_001).catch(error =>
      describeError(error, connectionErrors),
    );

    expect(message).toContain('more than 20,000 items');
  });
});
