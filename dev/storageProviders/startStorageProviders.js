const {once} = require('node:events');
const fs = require('node:fs');
const {createServer} = require('node:http');
const path = require('node:path');
const {buffer} = require('node:stream/consumers');
const {HOST, PROJECT_ID} = require('../backend/ports');
const {CLIENT, DEFAULT_LOGIN} = require('./oauth');
const {ProviderState} = require('./ProviderState');
const {routeRequest} = require('./routeRequest');

const OAUTH_PREFIXES = ['DROPBOX', 'BOX', 'SHAREFILE'];
const SAMPLE_FILES = [
  ['Issued sets/A101 Floor plan.pdf', 'A101'],
  ['Issued sets/A201 Elevations.pdf', 'A201'],
  ['Issued sets/Electrical/E101 Power plan.pdf', 'E101'],
  ['Submittals/Door schedule.pdf', 'A601'],
  ['Site plan.pdf', 'C101'],
];

async function addSampleFiles(state) {
  const {createSampleDrawings} = await import('../sampleDrawings/index.js');
  for (const [filePath, sheetNumber] of SAMPLE_FILES) {
    const bytes = await createSampleDrawings({sheetNumbers: [sheetNumber]});
    for (const provider of ['dropbox', 'box', 'sharefile', 'webdav']) {
      state
        .getDrive(provider, DEFAULT_LOGIN)
        .writeByPath(filePath.split('/'), Buffer.from(bytes));
    }
  }
}

async function startServer(port, context) {
  const server = createServer(async (request, response) => {
    const {method, headers} = request;
    const url = new URL(request.url, `http://${headers.host}`);
    const result = await buffer(request)
      .then(body => routeRequest({method, headers, body, url}, context))
      .catch(error => ({status: 500, body: error.stack}));
    response
      .writeHead(result.status ?? 200, result.headers)
      .end(result.body ?? JSON.stringify(result.json));
  });
  await once(server.listen(port, HOST), 'listening');
  return {server, origin: `http://${HOST}:${server.address().port}`};
}

function describeEnvironment(origin, redirectUri) {
  const environment = {
    BOX_API_URL: `${origin}/box`,
    BOX_UPLOAD_URL: `${origin}/box`,
    DROPBOX_API_URL: `${origin}/dropbox`,
    DROPBOX_CONTENT_URL: `${origin}/dropbox`,
    SHAREFILE_ACCOUNT_URL: `${origin}/sharefile/{subdomain}.{domain}`,
    STORAGE_REDIRECT_URL: redirectUri,
    WEBDAV_TRUSTED_ORIGINS: origin,
  };
  const secrets = {
    STORAGE_CREDENTIALS_KEY: Buffer.alloc(32, 'development').toString('base64'),
  };
  for (const prefix of OAUTH_PREFIXES) {
    environment[`${prefix}_AUTHORIZE_URL`] =
      `${origin}/${prefix.toLowerCase()}/authorize`;
    environment[`${prefix}_CLIENT_ID`] = CLIENT.id;
    secrets[`${prefix}_CLIENT_SECRET`] = CLIENT.secret;
  }
  return {environment, secrets};
}

/** Serves fakes of Dropbox, Box, ShareFile and a WebDAV server, each below its own path. */
async function startProviderServers({port, state, redirectUri}) {
  const downloads = await startServer(0, {state});
  const context = {state, redirectUri, downloadOrigin: downloads.origin};
  const api = await startServer(port, context);
  return {
    origin: api.origin,
    ...describeEnvironment(api.origin, redirectUri),
    async close() {
      for (const {server} of [api, downloads]) {
        server.closeAllConnections();
        await once(server.close(), 'close');
      }
    },
  };
}

/** The fakes as part of the backend, with sample files, and state that survives a restart. */
async function startStorageProviders({ports, dataDirectory}) {
  const statePath = path.join(dataDirectory, 'storage-providers.bin');
  const state = new ProviderState();
  if (fs.existsSync(statePath)) {
    state.loadFrom(statePath);
  } else {
    await addSampleFiles(state);
  }
  const servers = await startProviderServers({
    port: ports.storageProviders,
    state,
    redirectUri: `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/handleOAuthRedirect`,
  });
  return {
    ...servers,
    async close() {
      await servers.close();
      state.saveTo(statePath);
    },
  };
}

module.exports = {startProviderServers, startStorageProviders};
