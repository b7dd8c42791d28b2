import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import {describeStorageAdapterContract} from '../../test/contracts/storageAdapterContract';
import {startApache} from '../../test/startApache';
import {
  describeProviders,
  SHAREFILE_QUERY,
  startFakeProviders,
} from '../../test/storageSync/startFakeProviders';

const createWebdavAdapter = (account, environment) =>
  describeProviders(environment).webdav.createAdapter({account});

describe('against the fake providers', () => {
  let providers;

  beforeAll(async () => {
    providers = await startFakeProviders();
  });

  afterAll(() => providers.close());

  describe.each(['dropbox', 'box', 'sharefile', 'webdav'])('%s', provider => {
    const upload = {parentId: null, name: 'A101.pdf', bytes: Buffer.from('x')};

    describeStorageAdapterContract(() => providers.createAccount(provider));

    test('repeats a rate-limited request', async () => {
      const {adapter, remote} = providers.createAccount(provider);
      await remote.setFaults({rateLimitedCount: 2});

      expect(await adapter.listEntries(null)).toEqual([]);
    });

    test('reports a rate limit that persists', async () => {
      const {adapter, remote} = providers.createAccount(provider);
      await remote.setFaults({rateLimitedCount: 100});

      await expect(adapter.listEntries(null)).rejects.toMatchObject({
        code: 'rateLimited',
      });
    });

    test('reports a full account', async () => {
      const {adapter, remote} = providers.createAccount(provider);
      await remote.setFaults({isFull: true});

      await expect(adapter.createFile(upload)).rejects.toMatchObject({
        code: 'accountFull',
      });
    });
  });

  test.each([
    ['dropbox', /upload_session\/(start|append_v2)/],
    ['box', /^PUT .*upload_sessions/],
    ['sharefile', /upload-streaming/],
  ])('%s receives 21 MiB in three chunks', async (provider, chunkRequest) => {
    const {adapter, remote} = providers.createAccount(provider);
    const bytes = Buffer.alloc(21 * 1024 * 1024);

    await adapter.createFile({parentId: null, name: 'Set.pdf', bytes});

    const requests = await remote.takeRequests();
    expect(requests.filter(line => chunkRequest.test(line))).toHaveLength(3);
  });
});

describe('webdav against Apache mod_dav', () => {
  let apache;

  beforeAll(async () => {
    apache = await startApache();
  });

  afterAll(() => apache.close());

  function createSubject(login = apache.login) {
    const name = `job ${randomUUID()}`;
    const getPath = file => path.join(apache.rootDirectory, name, file);
    function createDirectory(directory) {
      fs.mkdirSync(directory, {recursive: true});
      fs.chmodSync(directory, 0o777);
    }
    function writeFile(file, content) {
      createDirectory(path.dirname(getPath(file)));
      fs.writeFileSync(getPath(file), content);
      // An old file has a strong ETag, so only the test of repeated uploads waits for one.
      fs.utimesSync(getPath(file), 1e9, 1e9);
    }
    createDirectory(getPath(''));
    return {
      adapter: createWebdavAdapter(
        {url: `${apache.origin}/${encodeURIComponent(name)}/`, ...login},
        {WEBDAV_TRUSTED_ORIGINS: apache.origin},
      ),
      remote: {
        writeFile,
        writeFiles: (files, content) =>
          files.forEach(file => writeFile(file, content)),
        readFile: file => fs.readFileSync(getPath(file)),
        removeFile: file => fs.rmSync(getPath(file), {recursive: true}),
      },
    };
  }

  describeStorageAdapterContract(createSubject);

  test('keeps apart names that differ only in case', async () => {
    const {adapter, remote} = createSubject();
    remote.writeFile('plan.pdf', 'lower');

    await adapter.createFile({
      parentId: null,
      name: 'PLAN.pdf',
      bytes: Buffer.from('upper'),
    });

    expect(remote.readFile('plan.pdf').toString()).toBe('lower');
  });

  test('reports a wrong password', async () => {
    const {adapter} = createSubject({...apache.login, password: 'wrong'});

    await expect(adapter.getAccount()).rejects.toMatchObject({
      code: 'authExpired',
    });
  });
});

describe('user-supplied hosts', () => {
  const login = {username: 'site', password: 'secret'};
  let connectionCount = 0;
  const server = net.createServer(socket => {
    connectionCount += 1;
    socket.destroy();
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  test.each(['http://127.0.0.1', 'https://127.0.0.1', 'https://localhost'])(
    'production makes no connection to this test’s server at %s',
    async origin => {
      const url = `${origin}:${server.address().port}/`;
      const getAccount = async () =>
        createWebdavAdapter({url, ...login}, {}).getAccount();
      connectionCount = 0;

      await expect(getAccount()).rejects.toMatchObject({code: 'urlNotAllowed'});
      expect(connectionCount).toBe(0);
    },
  );

  test('a host that drops the connection is reported as unreachable', async () => {
    const url = `http://127.0.0.1:${server.address().port}`;
    const adapter = createWebdavAdapter(
      {url, ...login},
      {WEBDAV_TRUSTED_ORIGINS: url},
    );

    await expect(adapter.getAccount()).rejects.toMatchObject({
      code: 'hostUnreachable',
    });
  });

  test.each([{subdomain: 'other.invalid/'}, {appcp: 'other.invalid'}])(
    'ShareFile refuses to build URLs from %j',
    fields => {
      const {parseAccount} = describeProviders({}).sharefile;

      expect(() => parseAccount({...SHAREFILE_QUERY, ...fields})).toThrow(
        'Not a ShareFile account host',
      );
    },
  );
});

test('a provider without a client id is not configured', () => {
  const providers = describeProviders({BOX_CLIENT_ID: 'id'});

  expect(providers.box.isConfigured).toBe(true);
  expect(providers.dropbox.isConfigured).toBe(false);
});
