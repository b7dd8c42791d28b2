import {getFirestore} from 'firebase-admin/firestore';
import {warn} from 'firebase-functions/logger';
import {createHash} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import {createRefusal} from '../commands/refusal.js';
import {MAX_CONNECTIONS} from '../shared/storageProviders.js';
import {
  createTokenSource,
  encryptCredential,
  getCredentialReference,
  readCredential,
} from './credentials.js';
import {describeProviders} from './providers.js';

const REVOCATION_TIMEOUT_MS = 5000;

const getConnectionReference = connectionId =>
  getFirestore().doc(`connections/${connectionId}`);

const queryConnections = userId =>
  getFirestore().collection('connections').where('userId', '==', userId);

export function getConfiguredProvider(providerName) {
  const provider = describeProviders()[providerName];
  if (!provider.isConfigured) {
    throw createRefusal('notConfigured', `${providerName} has no client id`);
  }
  return provider;
}

/** The id depends on the remote account, so connecting it again renews the same connection. */
export async function saveConnection({userId, provider, credential}) {
  const {id: accountId, label, url, username} = credential.account;
  const id = createHash('sha256')
    .update(JSON.stringify([userId, provider, accountId]))
    .digest('hex');
  const fields = {provider, label, status: 'ok', ...(url && {url, username})};

  await getFirestore().runTransaction(async transaction => {
    const {docs} = await transaction.get(queryConnections(userId).select());
    if (docs.filter(other => other.id !== id).length >= MAX_CONNECTIONS) {
      throw createRefusal(
        'tooManyConnections',
        `A user has at most ${MAX_CONNECTIONS} connections`,
      );
    }
    transaction.set(getConnectionReference(id), {...fields, userId});
    transaction.set(getCredentialReference(id), {
      ...encryptCredential(id, credential),
      userId,
    });
  });
  return {connection: {...fields, id}};
}

export async function listConnections(args, {userId}) {
  const {docs} = await queryConnections(userId).get();
  const providers = describeProviders();
  return {
    connections: docs.map(snapshot => {
      const {userId: ownerId, ...fields} = snapshot.data();
      return {...fields, id: snapshot.id};
    }),
    configuredProviders: Object.keys(providers).filter(
      name => providers[name].isConfigured,
    ),
  };
}

async function revokeGrant(snapshot) {
  const {client, revokeGrant: revokeAtProvider} =
    describeProviders()[snapshot.get('provider')];
  await revokeAtProvider?.({
    client,
    credential: await readCredential(snapshot.id),
  });
}

async function rejectAfterTimeout() {
  await delay(REVOCATION_TIMEOUT_MS, undefined, {ref: false});
  throw new Error(`No response within ${REVOCATION_TIMEOUT_MS} ms`);
}

/** A failed revocation is only logged, so that a provider's outage cannot prevent the deletion. */
async function deleteConnection(snapshot) {
  await Promise.race([revokeGrant(snapshot), rejectAfterTimeout()]).catch(
    error =>
      warn(`Connection ${snapshot.id} was not revoked: ${error.message}`),
  );
  await getFirestore()
    .batch()
    .delete(snapshot.ref)
    .delete(getCredentialReference(snapshot.id))
    .commit();
}

export async function removeConnection({connectionId}, {userId}) {
  const snapshot = await getConnectionReference(connectionId).get();
  if (snapshot.get('userId') === userId) {
    await deleteConnection(snapshot);
  }
}

export async function removeAllConnections(userId) {
  const {docs} = await queryConnections(userId).get();
  await Promise.all(docs.map(deleteConnection));
}

/** Runs `task` with the adapter of the caller's connection, and records an expired grant. */
export async function withAdapter(connectionId, userId, task) {
  const snapshot = await getConnectionReference(connectionId).get();
  if (snapshot.get('userId') !== userId) {
    throw createRefusal(
      'connectionRemoved',
      `The caller has no connection ${connectionId}`,
    );
  }
  // Repeating a rejected password could lock the user out of the server.
  if (snapshot.get('status') === 'expired') {
    throw createRefusal('authExpired', `Connection ${connectionId} expired`);
  }
  const {client, createAdapter} = getConfiguredProvider(
    snapshot.get('provider'),
  );
  try {
    const {account, tokens} = await readCredential(connectionId);
    const getAccessToken = createTokenSource(connectionId, client, tokens);
    return await task(createAdapter({account, getAccessToken}));
  } catch (error) {
    if (error.code === 'authExpired') {
      await snapshot.ref.update({status: 'expired'});
    }
    throw error;
  }
}
