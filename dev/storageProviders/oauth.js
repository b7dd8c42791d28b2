const {accounts} = require('../backend/testAccounts.json');

const CLIENT = {id: 'development-client', secret: 'development-secret'};
const DEFAULT_LOGIN = accounts[0].email;
const ACCESS_TOKEN_SECONDS = 3600;
const INVALID_CLIENT = {status: 400, json: {error: 'invalid_client'}};
const PROVIDER_NAMES = {dropbox: 'Dropbox', box: 'Box', sharefile: 'ShareFile'};
const SHAREFILE_ACCOUNT = {
  subdomain: 'builder',
  apicp: 'sf-api.com',
  appcp: 'sharefile.com',
};

const createHtmlResponse = body => ({
  headers: {'Content-Type': 'text/html; charset=utf-8'},
  body: `<!doctype html><meta name="viewport" content="width=device-width">${body}`,
});

function renderConsentForm(provider) {
  return createHtmlResponse(`
    <style>
      form {max-width: 340px; margin: 64px auto; font: 16px/1.5 system-ui}
      input, button {width: 100%; box-sizing: border-box; margin-bottom: 12px; padding: 12px; font: inherit}
    </style>
    <form method="post">
      <h1>Fake ${PROVIDER_NAMES[provider]}</h1>
      <p>Keelmark would like to read and write your files.</p>
      <label>Account <input name="login" value="${DEFAULT_LOGIN}"></label>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button>
    </form>`);
}

/** A browser cannot follow the final redirect to the app's scheme, so the preview's frame posts it. */
async function postRedirectToParent(callbackUrl) {
  const response = await fetch(callbackUrl, {redirect: 'manual'});
  const appUrl = JSON.stringify(response.headers.get('Location'));
  return createHtmlResponse(
    `<script>parent.postMessage({appUrl: ${appUrl}}, '*')</script>`,
  );
}

function handleAuthorization(request, {provider, state, redirectUri}) {
  const {query} = request;
  if (query.client_id !== CLIENT.id || query.redirect_uri !== redirectUri) {
    return {status: 400, body: 'Unknown client_id or redirect_uri'};
  }
  if (request.method === 'GET') {
    return renderConsentForm(provider);
  }
  const form = new URLSearchParams(request.body.toString());
  const drive = state.getDrive(provider, form.get('login'));
  const isOffline =
    provider !== 'dropbox' || query.token_access_type === 'offline';
  const result =
    form.get('decision') === 'allow'
      ? {
          code: state.createGrant('code', drive, {isOffline}),
          ...(provider === 'sharefile' && SHAREFILE_ACCOUNT),
        }
      : {error: 'access_denied'};
  const callbackUrl = `${redirectUri}?${new URLSearchParams({...result, state: query.state})}`;
  return request.headers['sec-fetch-dest'] === 'iframe'
    ? postRedirectToParent(callbackUrl)
    : {status: 302, headers: {Location: callbackUrl}};
}

const parseForm = request =>
  Object.fromEntries(new URLSearchParams(request.body.toString()));

const isKnownClient = form =>
  form.client_id === CLIENT.id && form.client_secret === CLIENT.secret;

/** Dropbox's refresh token is reusable. The others' is replaced at each use. */
function handleTokenRequest(request, {provider, state}) {
  const form = parseForm(request);
  if (!isKnownClient(form)) {
    return INVALID_CLIENT;
  }
  const isRefresh = form.grant_type === 'refresh_token';
  const key = isRefresh ? form.refresh_token : form.code;
  const grant = state.findGrant(isRefresh ? 'refresh' : 'code', key);
  if (grant?.drive.provider !== provider) {
    return {status: 400, json: {error: 'invalid_grant'}};
  }
  const isReused = isRefresh && provider === 'dropbox';
  if (!isReused) {
    state.grants.delete(key);
  }
  const {drive, isOffline} = grant;
  const expiresAt = Date.now() + ACCESS_TOKEN_SECONDS * 1000;
  return {
    json: {
      token_type: 'bearer',
      access_token: state.createGrant('access', drive, {expiresAt}),
      expires_in: ACCESS_TOKEN_SECONDS,
      ...(isOffline &&
        !isReused && {
          refresh_token: state.createGrant('refresh', drive, {isOffline}),
        }),
    },
  };
}

/** Returns the drive of the request's bearer token, or undefined. */
function findAuthorizedDrive(request, {provider, state}) {
  const token = request.headers.authorization?.replace('Bearer ', '');
  const grant = state.findGrant('access', token);
  const isValid =
    grant?.drive.provider === provider && grant.expiresAt > Date.now();
  return isValid ? grant.drive : undefined;
}

/** A drive's `revocationFault` is 'unavailable' for status 503, or 'unresponsive' for no response. */
function revokeTokens(drive, state) {
  if (drive.revocationFault === 'unresponsive') {
    return new Promise(() => {});
  }
  if (drive.revocationFault === 'unavailable') {
    return {status: 503, headers: {'Retry-After': '0'}, json: {}};
  }
  state.removeGrants(drive, 'access');
  state.removeGrants(drive, 'refresh');
  return {json: null};
}

function handleDropboxRevocation(request, context) {
  const drive = findAuthorizedDrive(request, context);
  return drive
    ? revokeTokens(drive, context.state)
    : {status: 401, json: {error_summary: 'invalid_access_token/'}};
}

function handleBoxRevocation(request, {state}) {
  const form = parseForm(request);
  if (!isKnownClient(form)) {
    return INVALID_CLIENT;
  }
  const grant =
    state.findGrant('refresh', form.token) ??
    state.findGrant('access', form.token);
  return grant ? revokeTokens(grant.drive, state) : {json: null};
}

module.exports = {
  CLIENT,
  DEFAULT_LOGIN,
  findAuthorizedDrive,
  handleAuthorization,
  handleBoxRevocation,
  handleDropboxRevocation,
  handleTokenRequest,
};
