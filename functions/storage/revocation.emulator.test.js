import {getFirestore} from 'firebase-admin/firestore';
import {callCommand} from 'services/firebase/callFunction';
import {getAdminApp} from '../../dev/backend/createAccount';
import {createRemoteAccount} from '../../dev/storageProviders/createRemoteAccount';
import {createFirebaseClient} from '../../test/createFirebaseClient';
import {
  connectRemote,
  runStorageCommand,
} from '../../test/storageSync/storageCommands';

let client;

beforeEach(async () => {
  client = await createFirebaseClient();
});

afterEach(() => client.close());

const removeConnection = ({id}) =>
  runStorageCommand(client, 'removeConnection', {connectionId: id});

const hasCredential = async ({id}) =>
  (await getFirestore(getAdminApp()).doc(`credentials/${id}`).get()).exists;

test.each(['dropbox', 'box'])(
  'removing a %s connection revokes its grant, also after its access token has expired',
  async provider => {
    const remote = createRemoteAccount(provider);
    const connection = await connectRemote(client, remote);
    await remote.setFaults({expiresTokens: true});
    expect(await remote.hasGrant()).toBe(true);

    await removeConnection(connection);

    expect(await remote.hasGrant()).toBe(false);
  },
);

test.each([
  ['is unavailable', {revocationFault: 'unavailable'}],
  ['never responds', {revocationFault: 'unresponsive'}],
  ['has already revoked the grant', {revokesGrant: true}],
])('a connection is removed when the provider %s', async (_, faults) => {
  const remote = createRemoteAccount('dropbox');
  const connection = await connectRemote(client, remote);
  await remote.setFaults(faults);

  await removeConnection(connection);

  expect(await hasCredential(connection)).toBe(false);
});

test('deleting an account revokes its grants', async () => {
  const remote = createRemoteAccount('box');
  await connectRemote(client, remote);

  await callCommand(client.firebase, 'deleteAccount', {});

  expect(await remote.hasGrant()).toBe(false);
});

test('deleting an account deletes the credential of a provider without revocation', async () => {
  const connection = await connectRemote(
    client,
    createRemoteAccount('sharefile'),
  );

  await callCommand(client.firebase, 'deleteAccount', {});

  expect(await hasCredential(connection)).toBe(false);
});
