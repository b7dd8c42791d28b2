import {readJson, sendRequest} from './http.js';
import {createStatusError} from './StorageError.js';

/** Exchanges `grant` (a code or a refresh token) for `{accessToken, refreshToken, expiresAt}`. */
export async function requestTokens({tokenUrl, client, grant}) {
  const response = await sendRequest(tokenUrl, {
    method: 'POST',
    redirect: 'error',
    body: new URLSearchParams({
      ...grant,
      client_id: client.clientId,
      client_secret: client.clientSecret,
    }),
  });
  const body = await readJson(response);
  if (!response.ok) {
    // Any other error, such as invalid_client, is not one that the user can mend by reconnecting.
    const isRevoked = body.error === 'invalid_grant';
    throw createStatusError(
      response.status,
      isRevoked ? 'authExpired' : 'providerFailed',
    );
  }
  return {
    accessToken: body.access_token,
    // Dropbox does not rotate its refresh token.
    refreshToken: body.refresh_token ?? grant.refresh_token,
    expiresAt: Date.now() + body.expires_in * 1000,
  };
}

/**
 * Returns a function that sends a request with the bearer token, and again with a fresh token
 * after status 401. `getAccessToken(rejectedToken)` must not resolve `rejectedToken` again.
 */
export function createAuthorizedSender(getAccessToken) {
  // `fetch` drops the Authorization header when a redirect leads to another origin.
  const sendWithToken = (url, options, accessToken) =>
    sendRequest(url, {
      ...options,
      headers: {...options.headers, Authorization: `Bearer ${accessToken}`},
    });

  return async (url, options = {}) => {
    const accessToken = await getAccessToken();
    const response = await sendWithToken(url, options, accessToken);
    return response.status === 401
      ? sendWithToken(url, options, await getAccessToken(accessToken))
      : response;
  };
}
