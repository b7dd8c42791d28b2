import {getFirestore} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {createRefusal} from '../commands/refusal.js';
import {getConfiguredProvider, saveConnection} from './connections.js';
import {decryptJson} from './encryption.js';
import {requestTokens} from './oauth.js';

const STATE_LIFETIME_MS = 15 * 60 * 1000;

// What a failed first request to a WebDAV URL means for the user who typed it.
const LOGIN_REASONS = {
  authExpired: 'invalidLogin',
  fileTooLarge: 'notWebdav',
  notFound: 'notWebdav',
  providerFailed: 'notWebdav',
};

const getRedirectUri = () =>
  process.env.STORAGE_REDIRECT_URL ??
  `https://us-central1-${process.env.GCLOUD_PROJECT}.cloudfunctions.net/handleOAuthRedirect`;

// One document per user: a new attempt replaces an abandoned one.
const getStateReference = userId => getFirestore().doc(`oauthStates/${userId}`);

export async function startConnection({provider}, {userId}) {
  const {authorizeUrl, authorizeParameters, client} =
    getConfiguredProvider(provider);
  const state = randomUUID();
  await getStateReference(userId).set({
    userId,
    provider,
    state,
    expiresAt: Date.now() + STATE_LIFETIME_MS,
  });
  const query = new URLSearchParams({
    ...authorizeParameters,
    response_type: 'code',
    client_id: client.clientId,
    redirect_uri: getRedirectUri(),
    state,
  });
  return {authorizationUrl: `${authorizeUrl}?${query}`};
}

/** Resolves the provider for which this user was given `state`, once. */
function consumeState(state, userId) {
  return getFirestore().runTransaction(async transaction => {
    const snapshot = await transaction.get(getStateReference(userId));
    if (
      snapshot.get('state') !== state ||
      snapshot.get('expiresAt') < Date.now()
    ) {
      throw createRefusal(
        'authorizationExpired',
        'state is unknown or expired',
      );
    }
    transaction.delete(snapshot.ref);
    return snapshot.get('provider');
  });
}

/** `state` and `response` are the parameters with which handleOAuthRedirect opened the app. */
export async function completeConnection({state, response}, {userId}) {
  const provider = await consumeState(state, userId);
  const query = decryptJson(response, `oauthStates/${state}`);
  if (typeof query?.code !== 'string') {
    throw createRefusal('authorizationDenied', 'The provider sent no code');
  }
  const {client, createAdapter, parseAccount} = getConfiguredProvider(provider);
  const urls = parseAccount(query);
  const tokens = await requestTokens({
    tokenUrl: urls.tokenUrl,
    client,
    grant: {
      grant_type: 'authorization_code',
      code: query.code,
      redirect_uri: getRedirectUri(),
    },
  });
  const adapter = createAdapter({
    account: urls,
    getAccessToken: () => tokens.accessToken,
  });
  const account = {...urls, ...(await adapter.getAccount())};
  return saveConnection({userId, provider, credential: {account, tokens}});
}

async function verifyWebdavLogin(login) {
  const adapter = getConfiguredProvider('webdav').createAdapter({
    account: login,
  });
  try {
    return {...login, ...(await adapter.getAccount())};
  } catch (error) {
    const reason = LOGIN_REASONS[error.code];
    throw reason ? createRefusal(reason, error.message) : error;
  }
}

export async function connectWebdav(login, {userId}) {
  const account = await verifyWebdavLogin(login);
  return saveConnection({userId, provider: 'webdav', credential: {account}});
}
