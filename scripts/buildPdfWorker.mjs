// Builds the PDF worker's page and base64 assets into pdf-worker/generated/.
import {createHash} from 'node:crypto';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {build} from 'esbuild';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = resolve(ROOT_DIRECTORY, 'pdf-worker/generated');

const calculateHash = (text, encoding) =>
  createHash('sha256').update(text).digest(encoding);

const writeOutput = (name, text) =>
  writeFile(resolve(OUTPUT_DIRECTORY, name), text);

async function bundleScript() {
  const {outputFiles} = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['pdf-worker/index.js'],
    tsconfig: 'jsconfig.json',
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    // PDFium reads it only to locate the wasm file, which the app supplies.
    define: {'import.meta.url': '""'},
    write: false,
  });
  return outputFiles[0].text;
}

async function buildPage() {
  const script = await bundleScript();
  const policy = [
    "default-src 'none'",
    // Before iOS 16, WebAssembly needs 'unsafe-eval' and not 'wasm-unsafe-eval'.
    `script-src 'sha256-${calculateHash(script, 'base64')}' 'unsafe-eval'`,
    'connect-src file: blob:',
    'img-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const html = `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><body><script>${script}</script>`;
  const hash = calculateHash(html, 'hex').slice(0, 16);
  await writeOutput('page.json', JSON.stringify({hash, html}));
}

async function buildAssets() {
  const manifestPath = resolve(ROOT_DIRECTORY, 'pdf-worker/assets.json');
  const assetPaths = JSON.parse(await readFile(manifestPath, 'utf8'));
  const loaders = [];
  for (const [name, path] of Object.entries(assetPaths)) {
    const base64 = await readFile(resolve(ROOT_DIRECTORY, path), 'base64');
    await writeOutput(`assets/${name}.json`, JSON.stringify(base64));
    loaders.push(`  '${name}': () => require('./assets/${name}.json'),`);
  }
  await writeOutput(
    'assetLoaders.js',
    `export const assetLoaders = {\n${loaders.join('\n')}\n};\n`,
  );
}

await mkdir(resolve(OUTPUT_DIRECTORY, 'assets'), {recursive: true});
await Promise.all([buildPage(), buildAssets()]);
