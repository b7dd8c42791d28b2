const {execSync} = require('node:child_process');

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', {
      encoding: 'utf8',
    }).trim()
  );
}

const launchOptions = {
  executablePath: findChromium(),
  args: [
    // Offline, Firestore's browser transport probes a Google host.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-gpu',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ],
};

const WINDOW_SIZES = {
  landscape: {width: 1194, height: 834},
  portrait: {width: 834, height: 1194},
  phone: {width: 390, height: 844},
};

module.exports = {launchOptions, WINDOW_SIZES};
