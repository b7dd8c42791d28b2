const {spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const readline = require('node:readline');
const deploymentConfig = require('../../firebase.json');
const {HOST, PROJECT_ID} = require('./ports');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const READY_MESSAGE = 'All emulators ready';
const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const SUPPORT_EMULATOR_NAMES = ['hub', 'logging', 'eventarc', 'tasks'];

function writeEmulatorConfig(ports) {
  const emulators = {ui: {enabled: false}};
  for (const name of [...EMULATOR_NAMES, ...SUPPORT_EMULATOR_NAMES]) {
    emulators[name] = {host: HOST, port: ports[name]};
  }
  emulators.firestore.websocketPort = ports.firestoreWebsocket;
  // The CLI resolves the config's relative paths against its directory.
  const configPath = path.join(ROOT_DIRECTORY, `.firebase-${ports.hub}.json`);
  fs.writeFileSync(
    configPath,
    JSON.stringify({...deploymentConfig, emulators}),
  );
  return configPath;
}

/** A private CLI profile with a fresh message of the day, so that the CLI does not request one. */
function writeCliProfile(parentDirectory) {
  const profileDirectory = path.join(parentDirectory, 'cli');
  fs.mkdirSync(path.join(profileDirectory, 'configstore'), {recursive: true});
  fs.writeFileSync(
    path.join(profileDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}, usage: false}),
  );
  return profileDirectory;
}

function waitUntilReady(child, logPath) {
  return new Promise((resolve, reject) => {
    readline.createInterface(child.stdout).on('line', line => {
      if (line.includes(READY_MESSAGE)) {
        resolve();
      }
    });
    child.on('error', cause =>
      reject(
        new Error('Cannot run `firebase`: install the Firebase CLI', {cause}),
      ),
    );
    child.on('close', code =>
      reject(
        new Error(
          `The Firebase CLI exited with code ${code}:\n${fs.readFileSync(logPath, 'utf8')}`,
        ),
      ),
    );
  });
}

/** Starts the Auth, Firestore and Functions emulators. Their output goes to `logPath`. */
async function startEmulators({ports, dataDirectory, environment, keepsData}) {
  const configPath = writeEmulatorConfig(ports);
  const exportDirectory = path.join(dataDirectory, 'emulators');
  const logPath = path.join(dataDirectory, 'emulators.log');
  // Not inside the project: it also holds Unix sockets, whose paths must be short.
  const temporaryDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'keelmark-'),
  );
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      `--only=${EMULATOR_NAMES.join(',')}`,
      ...(keepsData
        ? [`--import=${exportDirectory}`, `--export-on-exit=${exportDirectory}`]
        : []),
    ],
    {
      cwd: ROOT_DIRECTORY,
      // A second SIGINT would abort the export, so the terminal's must not reach the CLI.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        ...environment,
        CI: 'true',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '90',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        // The CLI finds a running hub through a file in TMPDIR that is named after the project.
        TMPDIR: temporaryDirectory,
        XDG_CONFIG_HOME: writeCliProfile(temporaryDirectory),
      },
    },
  );
  // Vite ends the process itself on SIGTERM.
  process.on('exit', () => child.killed || child.kill('SIGINT'));
  const log = fs.createWriteStream(logPath);
  child.stdout.pipe(log, {end: false});
  child.stderr.pipe(log, {end: false});

  return {
    logPath,
    ready: waitUntilReady(child, logPath),
    async close() {
      if (child.pid && child.exitCode === null) {
        child.kill('SIGINT');
        await once(child, 'exit');
      }
      fs.rmSync(configPath, {force: true});
      fs.rmSync(temporaryDirectory, {recursive: true, force: true});
    },
  };
}

module.exports = {startEmulators};
