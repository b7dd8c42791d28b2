import {onRequest} from 'firebase-functions/v2/https';
import {APP_REDIRECT_URL} from '../shared/storageProviders.js';
import {ENCRYPTION_SECRET, encryptJson} from './encryption.js';

/**
 * Providers redirect only to HTTPS, so this forwards their query to the app. Any app can register
 * the app's URL scheme, so the query is encrypted, and useful only to the user who owns `state`.
 */
export const handleOAuthRedirect = onRequest(
  {secrets: [ENCRYPTION_SECRET]},
  (request, response) => {
    const state = String(request.query.state ?? '');
    const query = new URLSearchParams({
      state,
      response: encryptJson(request.query, `oauthStates/${state}`),
    });
    response.set('Cache-Control', 'no-store');
    response.redirect(`${APP_REDIRECT_URL}?${query}`);
  },
);
