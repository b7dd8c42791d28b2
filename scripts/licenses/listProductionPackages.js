const fs = require('node:fs');
const {createRequire} = require('node:module');
const path = require('node:path');

const readManifest = directory =>
  JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));

/** `require.resolve` refuses a package.json that the package's `exports` omits. */
function findPackageDirectory(name, dependentDirectory) {
  const directory = createRequire(path.join(dependentDirectory, 'package.json'))
    // The suffix prevents `name` from matching a Node.js built-in module.
    .resolve.paths(`${name}/package.json`)
    .map(modulesDirectory => path.join(modulesDirectory, name))
    .find(candidate => fs.existsSync(candidate));
  if (!directory) {
    throw new Error(`${name} of ${dependentDirectory} is not installed`);
  }
  return directory;
}

/**
 * Returns `{directory, manifest}` of the direct and transitive `dependencies` of `rootDirectory`.
 * `npm ls --omit=dev` would add the server's workspace and optional peers such as Jest.
 */
function listProductionPackages(rootDirectory) {
  const manifests = new Map([[rootDirectory, readManifest(rootDirectory)]]);
  // The iteration also visits the entries that it adds.
  for (const [dependentDirectory, {dependencies = {}}] of manifests) {
    for (const name of Object.keys(dependencies)) {
      const directory = findPackageDirectory(name, dependentDirectory);
      manifests.set(directory, readManifest(directory));
    }
  }
  return [...manifests]
    .map(([directory, manifest]) => ({directory, manifest}))
    .filter(({manifest}) => !manifest.private);
}

module.exports = {listProductionPackages};
