// Usage: node dev/backend/runTests.js COMMAND...
// Runs each shell command in turn against an empty backend. Fails if any of them fails.
const fs = require('node:fs');
const path = require('node:path');
const {getBackendPorts} = require('./ports');
const {runCommand, runWithBackend} = require('./runWithBackend');

const dataDirectory = path.join(
  __dirname,
  `../../build/test-backend-${getBackendPorts().hub}`,
);

async function runTests(commands) {
  process.exitCode = 1;
  fs.rmSync(dataDirectory, {recursive: true, force: true});
  await runWithBackend({dataDirectory, keepsData: false}, async () => {
    const exitCodes = [];
    for (const command of commands) {
      exitCodes.push(await runCommand(command));
    }
    process.exitCode = Math.max(...exitCodes);
  });
}

runTests(process.argv.slice(2));
