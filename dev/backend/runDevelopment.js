// Starts the backend, the test logins and the preview. Data is kept in .dev-data/.
const path = require('node:path');
const {createAccount} = require('./createAccount');
const {DEVELOPMENT_BASE_PORT, HOST} = require('./ports');
const {runWithBackend} = require('./runWithBackend');
const {accounts, password} = require('./testAccounts.json');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

function printInstructions(ports, logPath) {
  console.log(`\nKeelmark preview: http://${HOST}:${ports.preview}/\n`);
  console.log(`Test logins (password ${password}):`);
  for (const {email, hasSampleDocuments} of accounts) {
    console.log(`  ${email}${hasSampleDocuments ? '' : ' (no documents)'}`);
  }
  console.log(
    `\nVerification and reset links appear in ${path.relative('.', logPath)}.`,
  );
  console.log('Press Ctrl-C to stop.');
}

async function servePreview({ports, logPath}) {
  await Promise.all(accounts.map(createAccount));
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
    server: {host: HOST, port: ports.preview, strictPort: true},
  });
  await server.listen();
  printInstructions(ports, logPath);
  await new Promise(resolve => server.httpServer.on('close', resolve));
}

process.env.KEELMARK_TEST_PORT = String(DEVELOPMENT_BASE_PORT);
runWithBackend(
  {dataDirectory: path.join(ROOT_DIRECTORY, '.dev-data'), keepsData: true},
  servePreview,
).then(() => process.exit());
