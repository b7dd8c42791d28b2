const {randomUUID} = require('node:crypto');
const {getBackendPorts, HOST} = require('../backend/ports');
const {password} = require('../backend/testAccounts.json');

const getBackendOrigin = () =>
  `http://${HOST}:${getBackendPorts().storageProviders}`;

/** A new, empty account at a fake provider, which a test changes as a colleague would. */
function createRemoteAccount(provider, origin = getBackendOrigin()) {
  const login = `${randomUUID().slice(0, 8)}@keelmark.test`;
  const controlUrl = `${origin}/control/${provider}/${login}`;

  async function sendControl(method, resourcePath, body) {
    const encodedPath = resourcePath.split('/').map(encodeURIComponent);
    const url = `${controlUrl}/${encodedPath.join('/')}`;
    const response = await fetch(url, {method, body});
    if (!response.ok) {
      throw new Error(`${method} ${url} has status ${response.status}`);
    }
    return response;
  }

  return {
    provider,
    login,
    webdavLogin: {url: `${origin}/webdav`, username: login, password},
    writeFile: (path, bytes) => sendControl('PUT', `files/${path}`, bytes),
    removeFile: path => sendControl('DELETE', `files/${path}`),
    setFaults: faults => sendControl('POST', 'faults', JSON.stringify(faults)),
    hasGrant: async () => (await sendControl('GET', 'grant')).json(),
    takeRequests: async () => (await sendControl('DELETE', 'requests')).json(),
    listNames: async path => (await sendControl('GET', `files/${path}`)).json(),

    async readFile(path) {
      const response = await sendControl('GET', `files/${path}`);
      return Buffer.from(await response.arrayBuffer());
    },

    /** Submits the consent form, and resolves the URL to which the provider redirects. */
    async submitConsent(authorizationUrl, decision = 'allow') {
      const response = await fetch(authorizationUrl, {
        method: 'POST',
        redirect: 'manual',
        body: new URLSearchParams({login, decision}),
      });
      return response.headers.get('Location');
    },
  };
}

module.exports = {createRemoteAccount};
