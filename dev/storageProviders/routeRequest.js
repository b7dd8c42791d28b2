const {handleBoxRequest} = require('./box');
const {handleControlRequest} = require('./control');
const {handleDropboxRequest} = require('./dropbox');
const oauth = require('./oauth');
const {handleSharefileChunk, handleSharefileRequest} = require('./sharefile');
const {findWebdavDrive, handleWebdavRequest} = require('./webdav');

const API_HANDLERS = {
  box: handleBoxRequest,
  dropbox: handleDropboxRequest,
  sharefile: handleSharefileRequest,
  webdav: handleWebdavRequest,
};

/** A download link is on another origin, which must not receive the account's token. */
function handleDownload(request, {state}) {
  const key = request.path.slice(1);
  const grant = state.findGrant('download', key);
  state.grants.delete(key);
  return grant && !request.headers.authorization
    ? {body: grant.bytes}
    : {status: 403};
}

function handleApiRequest(request, context) {
  const {provider, state, downloadOrigin} = context;
  const findDrive =
    provider === 'webdav' ? findWebdavDrive : oauth.findAuthorizedDrive;
  const drive = findDrive(request, context);
  if (!drive) {
    return {status: 401, json: {error: 'invalid_token'}};
  }
  drive.requests.push(`${request.method} ${request.path}`);
  if (drive.rateLimitedCount > 0) {
    drive.rateLimitedCount -= 1;
    return {status: 429, headers: {'Retry-After': '0'}, json: {}};
  }
  function redirectToDownload({bytes}) {
    const key = state.createGrant('download', drive, {bytes});
    const Location = `${downloadOrigin}/download/${key}`;
    return {status: 302, headers: {Location}};
  }
  return API_HANDLERS[provider](request, {
    ...context,
    drive,
    redirectToDownload,
  });
}

function chooseHandler(section, path) {
  if (section === 'control') {
    return handleControlRequest;
  }
  if (section === 'download') {
    return handleDownload;
  }
  if (!API_HANDLERS[section]) {
    return () => ({status: 404});
  }
  if (path === '/authorize') {
    return oauth.handleAuthorization;
  }
  if (/\/oauth2?\/token$/.test(path)) {
    return oauth.handleTokenRequest;
  }
  if (section === 'dropbox' && path === '/2/auth/token/revoke') {
    return oauth.handleDropboxRevocation;
  }
  if (section === 'box' && path === '/oauth2/revoke') {
    return oauth.handleBoxRevocation;
  }
  return path === '/upload-streaming.aspx'
    ? handleSharefileChunk
    : handleApiRequest;
}

/** Routes `/SECTION/PATH`, and resolves `{status, headers, body | json}`. */
async function routeRequest({method, headers, body, url}, context) {
  const [, section, ...segments] = url.pathname.split('/');
  const path = `/${segments.join('/')}`;
  const query = Object.fromEntries(url.searchParams);
  return chooseHandler(section, path)(
    {method, headers, body, path, query},
    {...context, provider: section, baseUrl: `${url.origin}/${section}`},
  );
}

module.exports = {routeRequest};
