// Usage: npm run upload-symbols -- android|ios
// Sends the latest release build's source map, and on iOS its dSYMs, to Bugsnag.
const {execFileSync} = require('node:child_process');
const path = require('node:path');
const {readReleaseVariables} = require('./readReleaseVariables');

const ARCHIVE_PATH = 'ios/build/Keelmark.xcarchive';

// The CLI finds each source map, and reads the version from the manifest or the archive.
const UPLOADS = {
  android: [['react-native-android', '--variant=release']],
  ios: [
    [
      'react-native-ios',
      '--scheme=Keelmark',
      `--xcarchive-path=${ARCHIVE_PATH}`,
    ],
    ['xcode-archive', ARCHIVE_PATH],
  ],
};

function uploadSymbols(platform) {
  if (!Object.hasOwn(UPLOADS, platform)) {
    throw new Error(`platform is ${platform}; expected android or ios`);
  }
  const {BUGSNAG_API_KEY: apiKey} = readReleaseVariables();
  for (const upload of UPLOADS[platform]) {
    // It is not a dependency, because its npm package downloads a binary at every install.
    execFileSync('bugsnag-cli', ['upload', ...upload, `--api-key=${apiKey}`], {
      cwd: path.join(__dirname, '..'),
      stdio: 'inherit',
    });
  }
}

try {
  uploadSymbols(process.argv[2]);
} catch (error) {
  console.error(
    error.code === 'ENOENT'
      ? 'bugsnag-cli is not on PATH: see docs/device-builds.md'
      : error.message,
  );
  process.exitCode = 1;
}
