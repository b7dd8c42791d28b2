// Writes the texts of the "Open-source licences" screen into src/generated/.
const fs = require('node:fs');
const path = require('node:path');
const {collectLicenses} = require('./licenses/collectLicenses');
const embeddedComponents = require('./licenses/embeddedComponents.json');
const nativeLibraries = require('./licenses/nativeLibraries.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/generated');

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
fs.writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'licenses.json'),
  JSON.stringify(
    collectLicenses(ROOT_DIRECTORY, [
      ...embeddedComponents,
      ...nativeLibraries,
    ]),
  ),
);
