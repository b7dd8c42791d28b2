const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const EMPTY_SETTINGS = fs.readFileSync(
  path.join(__dirname, '../.env.example'),
  'utf8',
);
const SETTINGS = EMPTY_SETTINGS.replace(/^(\w+)=$/gm, '$1=value-of-$1');

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'keelmark-'));
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

/** PATH has only a `bugsnag-cli` that runs `shellCommand`, so nothing can be uploaded. */
function runUpload(
  platform,
  {settings = SETTINGS, shellCommand = 'echo "$@"'} = {},
) {
  const settingsPath = path.join(directory, 'settings');
  fs.writeFileSync(settingsPath, settings);
  fs.writeFileSync(
    path.join(directory, 'bugsnag-cli'),
    `#!/bin/sh\n${shellCommand}`,
    {mode: 0o755},
  );
  return spawnSync(
    process.execPath,
    [path.join(__dirname, 'uploadSymbols.js'), platform],
    {
      env: {PATH: directory, ENVFILE: settingsPath},
      encoding: 'utf8',
    },
  );
}

test.each([
  ['android', 'react-native-android'],
  ['ios', 'react-native-ios'],
  ['ios', 'xcode-archive'],
])('%s runs `upload %s` with the app’s key', (platform, command) => {
  expect(runUpload(platform).stdout).toMatch(
    new RegExp(`^upload ${command} .*--api-key=value-of-BUGSNAG_API_KEY$`, 'm'),
  );
});

test('names a missing key and uploads nothing', () => {
  expect(runUpload('ios', {settings: EMPTY_SETTINGS})).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('BUGSNAG_API_KEY'),
  });
});

test('fails when an upload fails', () => {
  expect(runUpload('android', {shellCommand: 'exit 2'}).status).toBe(1);
});
