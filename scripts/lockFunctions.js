// Runs before `firebase deploy`, which uploads functions/ without the root's lock file.
const fs = require('node:fs');
const path = require('node:path');
const {createFunctionsLock} = require('./createFunctionsLock');

fs.writeFileSync(
  path.join(__dirname, '../functions/package-lock.json'),
  createFunctionsLock(),
);
