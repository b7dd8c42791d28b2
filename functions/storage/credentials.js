// A credential is `{account, tokens}`, encrypted. WebDAV has no tokens; its account has the password.
import {getFirestore} from 'firebase-admin/firestore';
import {setTimeout as delay} from 'node:timers/promises';
import {decryptJson, encryptJson} from './encryption.js';
import {requestTokens} from './oauth.js';
import {StorageError} from './StorageError.js';

const EXPIRY_MARGIN_MS = 60_000;
const LEASE_MS = 60_000;
const LEASE_POLL_INTERVAL_MS = 250;

export const getCredentialReference = connectionId =>
  getFirestore().doc(`credentials/${connectionId}`);

export const encryptCredential = (connectionId, credential) => ({
  ciphertext: encryptJson(credential, `credentials/${connectionId}`),
  leaseExpiresAt: 0,
});

function decryptCredential(snapshot) {
  const credential =
    snapshot.exists &&
    decryptJson(snapshot.get('ciphertext'), `credentials/${snapshot.id}`);
  if (!credential) {
    throw new StorageError(
      'authExpired',
      `Connection ${snapshot.id} has no readable credential`,
    );
  }
  return credential;
}

export async function readCredential(connectionId) {
  return decryptCredential(await getCredentialReference(connectionId).get());
}

const isUsable = (tokens, rejectedToken) =>
  tokens.accessToken !== rejectedToken &&
  tokens.expiresAt - EXPIRY_MARGIN_MS > Date.now();

function requestLease(reference, rejectedToken) {
  return getFirestore().runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const credential = decryptCredential(snapshot);
    const hasLease =
      !isUsable(credential.tokens, rejectedToken) &&
      snapshot.get('leaseExpiresAt') < Date.now();
    if (hasLease) {
      transaction.update(reference, {leaseExpiresAt: Date.now() + LEASE_MS});
    }
    return {credential, hasLease};
  });
}

/** Calls the provider outside a transaction, because a transaction can run more than once. */
async function refreshTokens(reference, {account, tokens}, client) {
  try {
    const newTokens = await requestTokens({
      tokenUrl: account.tokenUrl,
      client,
      grant: {grant_type: 'refresh_token', refresh_token: tokens.refreshToken},
    });
    await reference.update(
      encryptCredential(reference.id, {account, tokens: newTokens}),
    );
    return newTokens;
  } catch (error) {
    await reference.update({leaseExpiresAt: 0});
    throw error;
  }
}

/** Box's refresh token works once, so one caller takes a lease and the others wait for its result. */
async function getUsableTokens(connectionId, client, rejectedToken) {
  const reference = getCredentialReference(connectionId);
  for (;;) {
    const {credential, hasLease} = await requestLease(reference, rejectedToken);
    if (hasLease) {
      return refreshTokens(reference, credential, client);
    }
    if (isUsable(credential.tokens, rejectedToken)) {
      return credential.tokens;
    }
    await delay(LEASE_POLL_INTERVAL_MS);
  }
}

/** Returns the `getAccessToken` function of an adapter. */
export function createTokenSource(connectionId, client, initialTokens) {
  let tokens = initialTokens;
  return async rejectedToken => {
    if (!isUsable(tokens, rejectedToken)) {
      tokens = await getUsableTokens(connectionId, client, rejectedToken);
    }
    return tokens.accessToken;
  };
}
