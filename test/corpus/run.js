// Usage: npm run test:corpus -- DIRECTORY [Jest options]
const {spawnSync} = require('node:child_process');
const {existsSync} = require('node:fs');
const {join, resolve} = require('node:path');

const [directory, ...jestOptions] = process.argv.slice(2);
if (!directory || !existsSync(join(directory, 'manifest.json'))) {
  console.error(
    'Usage: npm run test:corpus -- DIRECTORY, where DIRECTORY contains manifest.json',
  );
  process.exit(2);
}

const {status} = spawnSync(
  'jest',
  ['--config', join(__dirname, 'jest.config.js'), ...jestOptions],
  {
    stdio: 'inherit',
    env: {...process.env, KEELMARK_CORPUS_DIRECTORY: resolve(directory)},
  },
);
process.exit(status ?? 1);
