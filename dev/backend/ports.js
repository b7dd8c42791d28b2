const HOST = '127.0.0.1';
const PROJECT_ID = 'demo-keelmark';

const FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
};

// Tests use their own ports, so they run beside `npm run dev` and leave its data alone.
const DEVELOPMENT_BASE_PORT = 9100;
const TEST_BASE_PORT = 9200;

function getPorts(basePort) {
  return {
    preview: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    functions: basePort + 3,
    fileServer: basePort + 4,
    storageProviders: basePort + 5,
    firestoreProxy: basePort + 6,
    firestoreWebsocket: basePort + 10,
    hub: basePort + 11,
    logging: basePort + 12,
    eventarc: basePort + 13,
    tasks: basePort + 14,
  };
}

/** The ports of this process's backend: the tests', unless `npm run dev` started the process. */
function getBackendPorts() {
  return getPorts(Number(process.env.KEELMARK_TEST_PORT ?? TEST_BASE_PORT));
}

/** The second argument of `connectEmulators`. */
function getEmulatorAddresses(ports) {
  return {
    host: HOST,
    authPort: ports.auth,
    firestorePort: ports.firestoreProxy,
    functionsPort: ports.functions,
  };
}

module.exports = {
  DEVELOPMENT_BASE_PORT,
  FIREBASE_OPTIONS,
  HOST,
  PROJECT_ID,
  getBackendPorts,
  getEmulatorAddresses,
  getPorts,
};
