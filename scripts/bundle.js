// Builds everything of a release that needs no platform SDK, into build/bundle/.
const {execFile} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {promisify} = require('node:util');
const {dependencies} = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundle');
const PLATFORMS = ['ios', 'android'];
const NON_RELEASE_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const getPackagePath = (...segments) =>
  path.join(ROOT_DIRECTORY, 'node_modules', ...segments);

async function runProgram(program, programArguments) {
  const options = {cwd: ROOT_DIRECTORY, maxBuffer: Infinity};
  return (await promisify(execFile)(program, programArguments, options)).stdout;
}

const runReactNative = (...cliArguments) =>
  runProgram(process.execPath, [
    getPackagePath('react-native/cli.js'),
    ...cliArguments,
  ]);

function assertOnlyReleaseModules(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const forbiddenPaths = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source =>
      NON_RELEASE_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The release bundle contains ${forbiddenPaths.join(', ')}`);
  }
}

async function bundleJavaScript(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  await runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle do not minify either: hermesc optimizes the code.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  assertOnlyReleaseModules(`${bundlePath}.map`);
  return bundlePath;
}

async function compileBytecode(bundlePath) {
  const outputPath = bundlePath.replace(/\.js$/, '.hbc');
  await runProgram(
    getPackagePath('hermes-compiler/hermesc', HERMESC_PATHS[process.platform]),
    ['-O', '-w', '-emit-binary', '-out', outputPath, bundlePath],
  );
  const megabytes = (fs.statSync(outputPath).size / 1e6).toFixed(1);
  console.log(`${path.relative(ROOT_DIRECTORY, outputPath)}: ${megabytes} MB`);
}

function isNativeLibrary(name) {
  return fs
    .readdirSync(getPackagePath(name))
    .some(fileName => fileName.endsWith('.podspec'));
}

async function checkAutolinking() {
  const config = JSON.parse(await runReactNative('config'));
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && isNativeLibrary(name),
  );
  for (const name of libraryNames) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(`Autolinking: ${libraryNames.length} libraries on each platform`);
}

async function runCodegen() {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  await runReactNative('codegen', '--platform=all', '--outputPath', outputPath);
  console.log(`Codegen: ${path.relative(ROOT_DIRECTORY, outputPath)}`);
}

async function buildRelease() {
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  await Promise.all([checkAutolinking(), runCodegen()]);

  // Metro uses every core and hermesc only one, so only the compilations overlap.
  const compilations = [];
  for (const platform of PLATFORMS) {
    compilations.push(compileBytecode(await bundleJavaScript(platform)));
  }
  await Promise.all(compilations);
}

buildRelease().catch(error => {
  console.error(error.stdout ?? '', error.message);
  process.exitCode = 1;
});
