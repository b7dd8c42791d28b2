const {spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const fakeServerStarters = require('./fakeServers');
const {getBackendPorts} = require('./ports');
const {startEmulators} = require('./startEmulators');
const {startFirestoreProxy} = require('./startFirestoreProxy');

const SECRETS_PATH = path.join(__dirname, '../../functions/.secret.local');
const PARAMETERS_PATH = path.join(__dirname, '../../functions/.env.local');

/** The emulator asks Google's Secret Manager for every secret that this file lacks. */
function writeLocalSecrets(servers) {
  const lines = servers
    .flatMap(server => Object.entries(server.secrets ?? {}))
    .map(([name, value]) => `${name}="${value}"\n`);
  fs.writeFileSync(SECRETS_PATH, lines.join(''));
}

/** The emulator prompts for every parameter that this file lacks, even one with a default. */
function writeLocalParameters() {
  fs.writeFileSync(PARAMETERS_PATH, 'COMMAND_MIN_INSTANCES=0\n');
}

function waitForStopSignal() {
  return new Promise(resolve => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(name => process.on(name, resolve));
  });
}

async function runCommand(command) {
  const child = spawn(command, {shell: true, stdio: 'inherit'});
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/** Starts the fake servers and emulators, runs `task`, and stops them when it ends or on Ctrl-C. */
async function runWithBackend({dataDirectory, keepsData}, task) {
  const ports = getBackendPorts();
  const stopSignal = waitForStopSignal();
  fs.mkdirSync(dataDirectory, {recursive: true});
  const servers = await Promise.all(
    fakeServerStarters.map(startServer => startServer({ports, dataDirectory})),
  );
  const environment = Object.assign(
    {},
    ...servers.map(server => server.environment),
  );
  writeLocalSecrets(servers);
  writeLocalParameters();
  const firestoreProxy = await startFirestoreProxy(ports);
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators({
    ports,
    dataDirectory,
    environment,
    keepsData,
  });
  try {
    const taskResult = emulators.ready.then(() =>
      task({ports, logPath: emulators.logPath}),
    );
    await Promise.race([taskResult, stopSignal]);
  } finally {
    await firestoreProxy.close();
    await emulators.close();
    await Promise.all(servers.map(server => server.close()));
  }
}

module.exports = {runCommand, runWithBackend};
