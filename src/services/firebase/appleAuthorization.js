import {OAuthProvider, reauthenticateWithCredential} from 'firebase/auth';

const PROVIDER_ID = 'apple.com';
const REVOCATION_TIMEOUT_MS = 15_000;

export function createAppleCredential({idToken, rawNonce}) {
  return new OAuthProvider(PROVIDER_ID).credential({idToken, rawNonce});
}

export function hasAppleSignIn({auth}) {
  return auth.currentUser.providerData.some(
    ({providerId}) => providerId === PROVIDER_ID,
  );
}

/** Rejects with 'auth/user-mismatch' when `credential` is of another Apple account. */
export function reauthenticateWithApple({auth}, credential) {
  return reauthenticateWithCredential(
    auth.currentUser,
    createAppleCredential(credential),
  );
}

/**
 * The SDK's `revokeAccessToken` always sends the token type ACCESS_TOKEN, but a device gets only
 * an authorization code. This calls the same REST method with the type CODE, as the iOS SDK does.
 */
export async function revokeAppleAuthorization(
  {auth, identityToolkitUrl},
  {code, bundleId, redirectUri},
) {
  const idToken = await auth.currentUser.getIdToken();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REVOCATION_TIMEOUT_MS);
  const response = await fetch(
    `${identityToolkitUrl}/v2/accounts:revokeToken?key=${auth.config.apiKey}`,
    {
      method: 'POST',
      signal: controller.signal,
      headers: {
        'Content-Type': 'application/json',
        ...(bundleId && {'X-Ios-Bundle-Identifier': bundleId}),
      },
      body: JSON.stringify({
        providerId: PROVIDER_ID,
        tokenType: 'CODE',
        token: code,
        idToken,
        redirectUri,
      }),
    },
  ).finally(() => clearTimeout(timer));
  if (!response.ok) {
    throw new Error(
      `accounts:revokeToken has status ${response.status}: ${await response.text()}`,
    );
  }
}
