import {sendRequest} from './http.js';
import {requestTokens} from './oauth.js';
import {createStatusError} from './StorageError.js';

async function sendRevocation(url, options) {
  const response = await sendRequest(url, {
    ...options,
    method: 'POST',
    redirect: 'error',
  });
  if (!response.ok) {
    throw createStatusError(response.status);
  }
}

/** Dropbox revokes the access token that authorizes the call, and with it the refresh token. */
export async function revokeDropboxGrant({apiUrl, client, credential}) {
  const {accessToken} = await requestTokens({
    tokenUrl: credential.account.tokenUrl,
    client,
    grant: {
      grant_type: 'refresh_token',
      refresh_token: credential.tokens.refreshToken,
    },
  });
  await sendRevocation(`${apiUrl}/2/auth/token/revoke`, {
    headers: {Authorization: `Bearer ${accessToken}`},
  });
}

/** Box revokes both tokens, given either. The refresh token is the one that is still valid. */
export function revokeBoxGrant({apiUrl, client, credential}) {
  return sendRevocation(`${apiUrl}/oauth2/revoke`, {
    body: new URLSearchParams({
      client_id: client.clientId,
      client_secret: client.clientSecret,
      token: credential.tokens.refreshToken,
    }),
  });
}
