import {getFirestore} from 'firebase-admin/firestore';
import {
  storeServerConnection,
  updateConnection,
} from 'store/connections/storage';
import {documentsLoaded} from 'store/documents/slice';
import {createDocumentLink} from 'store/storageSync/links';
import {requestSync} from 'store/storageSync/scheduling';
import {selectConnectionState} from 'store/storageSync/status';
import {getAdminApp} from '../../dev/backend/createAccount';
import {createRemoteAccount} from '../../dev/storageProviders/createRemoteAccount';
import {createFirebaseClient} from '../../test/createFirebaseClient';
import {createTestStore} from '../../test/createTestStore';
import {
  authorizeRemote,
  connectRemote,
  runStorageCommand,
} from '../../test/storageSync/storageCommands';

let owner;
let outsider;

beforeAll(async () => {
  [owner, outsider] = await Promise.all([
    createFirebaseClient(),
    createFirebaseClient(),
  ]);
});

afterAll(() => Promise.all([owner.close(), outsider.close()]));

const runCommand = (command, args, client = owner) =>
  runStorageCommand(client, command, args);

const listRoot = ({id}, client) =>
  runCommand(
    'listRemoteEntries',
    {connectionId: id, directoryId: null},
    client,
  );

const readCredential = async ({id}) =>
  (await getFirestore(getAdminApp()).doc(`credentials/${id}`).get()).data();

const authorize = (remote, decision) =>
  authorizeRemote(owner, remote, decision);
const connect = remote => connectRemote(owner, remote);

test.each(['dropbox', 'box', 'sharefile'])(
  '%s keeps working after its access token has expired twice',
  async provider => {
    const remote = createRemoteAccount(provider);
    const connection = await connect(remote);

    await remote.setFaults({expiresTokens: true});
    await listRoot(connection);
    await remote.setFaults({expiresTokens: true});

    expect(await listRoot(connection)).toMatchObject({entries: []});
  },
);

test('simultaneous calls use Box’s single-use refresh token once', async () => {
  const remote = createRemoteAccount('box');
  const connection = await connect(remote);
  await remote.setFaults({expiresTokens: true});

  const results = await Promise.all([1, 2, 3].map(() => listRoot(connection)));

  expect(results.map(({entries}) => entries)).toEqual([[], [], []]);
});

test('a revoked grant expires the connection until the account is connected again', async () => {
  const remote = createRemoteAccount('dropbox');
  const connection = await connect(remote);
  await remote.setFaults({revokesGrant: true});
  await expect(listRoot(connection)).rejects.toMatchObject({
    code: 'authExpired',
  });

  await connect(remote);

  expect(await listRoot(connection)).toMatchObject({entries: []});
});

test('denied access connects nothing', async () => {
  const parameters = await authorize(createRemoteAccount('box'), 'deny');

  await expect(
    runCommand('completeConnection', parameters),
  ).rejects.toMatchObject({
    code: 'authorizationDenied',
  });
});

test('an authorization can be completed only once', async () => {
  const parameters = await authorize(createRemoteAccount('box'));
  await runCommand('completeConnection', parameters);

  await expect(
    runCommand('completeConnection', parameters),
  ).rejects.toMatchObject({
    code: 'authorizationExpired',
  });
});

test('an authorization can be completed only by the user who started it', async () => {
  const parameters = await authorize(createRemoteAccount('box'));

  await expect(
    runCommand('completeConnection', parameters, outsider),
  ).rejects.toMatchObject({
    code: 'authorizationExpired',
  });
});

test.each([
  ['invalidLogin', login => ({...login, password: 'wrong'})],
  ['notWebdav', login => ({...login, url: `${login.url}/missing`})],
])(
  'a WebDAV login is refused with %s before it is saved',
  async (code, spoilLogin) => {
    const login = spoilLogin(createRemoteAccount('webdav').webdavLogin);

    await expect(
      runCommand('connectWebdav', login, outsider),
    ).rejects.toMatchObject({code});
    expect(
      (await runCommand('listConnections', {}, outsider)).connections,
    ).toEqual([]);
  },
);

describe('with a WebDAV connection', () => {
  let remote;
  let connection;

  beforeEach(async () => {
    remote = createRemoteAccount('webdav');
    connection = await connect(remote);
  });

  test('the password is neither stored nor returned as text', async () => {
    const {ciphertext, ...fields} = await readCredential(connection);
    const visibleData = [
      fields,
      Buffer.from(ciphertext, 'base64url').toString('latin1'),
      await runCommand('listConnections', {}),
    ];

    expect(JSON.stringify(visibleData)).not.toContain(
      remote.webdavLogin.password,
    );
  });

  test('another user cannot list through it', async () => {
    await expect(listRoot(connection, outsider)).rejects.toMatchObject({
      code: 'connectionRemoved',
    });
  });

  test('another user cannot remove it', async () => {
    await runCommand(
      'removeConnection',
      {connectionId: connection.id},
      outsider,
    );

    expect(await readCredential(connection)).toBeDefined();
  });

  test('removing it deletes its credential', async () => {
    await runCommand('removeConnection', {connectionId: connection.id});

    expect(await readCredential(connection)).toBeUndefined();
  });

  test('a listing has only directories and visible PDFs', async () => {
    for (const path of ['Set/a', 'Plan.PDF', '._Plan.pdf', 'Model.dwg']) {
      await remote.writeFile(path, 'content');
    }

    const {entries} = await listRoot(connection);

    expect(entries.map(({name}) => name)).toEqual(['Set', 'Plan.PDF']);
  });
});

test('syncing 1,000 unchanged files makes only listing requests', async () => {
  const remote = createRemoteAccount('box');
  for (let index = 0; index < 1000; index += 1) {
    await remote.writeFile(`Set/S${index}.pdf`, `sheet ${index}`);
  }
  const connection = await connect(remote);
  const connectionId = connection.id;
  const [directory] = (await listRoot(connection)).entries;
  const {entries} = await runCommand('listRemoteEntries', {
    connectionId,
    directoryId: directory.id,
  });
  const documents = entries.map(({id, name, revision}) => ({
    id,
    updatedAt: 1,
    remote: createDocumentLink(
      {connectionId, provider: 'box'},
      {entryId: id, parentId: directory.id, name, revision, syncedVersion: 1},
    ),
  }));
  const {store} = await createTestStore(owner);
  store.dispatch(documentsLoaded({documents, directories: []}));
  await store.dispatch(storeServerConnection(connection));
  await store.dispatch(
    updateConnection(connectionId, {selections: [directory]}),
  );
  await remote.takeRequests();

  await store.dispatch(requestSync(connectionId));

  expect(await remote.takeRequests()).toEqual([
    `GET /2.0/folders/${directory.id}/items`,
  ]);
  expect(selectConnectionState(store.getState(), connectionId)).toBe('synced');
});
