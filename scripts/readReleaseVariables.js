const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

function readVariables(fileName) {
  const filePath = path.resolve(__dirname, '..', fileName);
  return fs.existsSync(filePath)
    ? parseEnv(fs.readFileSync(filePath, 'utf8'))
    : {};
}

/** Returns the settings of a release build. Throws unless every variable of .env.example is set. */
function readReleaseVariables() {
  // react-native-config reads the file that ENVFILE names.
  const fileName = process.env.ENVFILE || '.env';
  const variables = readVariables(fileName);
  const missingNames = Object.keys(readVariables('.env.example')).filter(
    name => !variables[name],
  );
  if (missingNames.length > 0) {
    throw new Error(`${fileName} does not set ${missingNames.join(', ')}`);
  }
  return variables;
}

module.exports = {readReleaseVariables};
