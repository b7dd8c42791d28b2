// `client` is a result of createFirebaseClient, and `remote` one of createRemoteAccount.
import {callFunction} from 'services/firebase/callFunction';

export const runStorageCommand = (client, command, args) =>
  callFunction(client.firebase, 'syncStorage', {command, args});

/** Follows the browser's redirects, and resolves the parameters with which the app is opened. */
export async function authorizeRemote(client, remote, decision) {
  const {authorizationUrl} = await runStorageCommand(
    client,
    'startConnection',
    {
      provider: remote.provider,
    },
  );
  const callbackUrl = await remote.submitConsent(authorizationUrl, decision);
  const response = await fetch(callbackUrl, {redirect: 'manual'});
  const appUrl = new URL(response.headers.get('Location'));
  return Object.fromEntries(appUrl.searchParams);
}

export async function connectRemote(client, remote) {
  const {connection} = await (remote.provider === 'webdav'
    ? runStorageCommand(client, 'connectWebdav', remote.webdavLogin)
    : runStorageCommand(
        client,
        'completeConnection',
        await authorizeRemote(client, remote),
      ));
  return connection;
}
