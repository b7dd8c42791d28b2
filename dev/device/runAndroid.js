// Installs the debug build, then lets the device reach the backend of `npm run dev` at 127.0.0.1.
const {execFileSync} = require('node:child_process');
const {DEVELOPMENT_BASE_PORT, getPorts} = require('../backend/ports');

const {auth, firestoreProxy, functions, storageProviders} = getPorts(
  DEVELOPMENT_BASE_PORT,
);

execFileSync('react-native', ['run-android', ...process.argv.slice(2)], {
  stdio: 'inherit',
  shell: process.platform === 'win32',
});
for (const port of [auth, firestoreProxy, functions, storageProviders]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
