import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import babel from '@babel/core';
import {transform as transformSvg} from '@svgr/core';
import {defineConfig, transformWithOxc} from 'vite';
import backend from '../backend/ports.js';

const resolveProjectPath = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

const {paths} = JSON.parse(
  readFileSync(resolveProjectPath('jsconfig.json'), 'utf8'),
).compilerOptions;

const projectAliases = Object.entries(paths).map(([pattern, [target]]) => ({
  find: new RegExp(`^${pattern.replace('*', '(.*)')}$`),
  replacement: resolveProjectPath(target).replace('*', '$1'),
}));

// `.web.js` selects the libraries' own browser files; the app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const WORKLET_SOURCE =
  /'worklet'|'react-native-(reanimated|worklets|gesture-handler)'/;

async function compileWorklets(code, filename) {
  const result = await babel.transformAsync(code, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: {plugins: ['jsx']},
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return result.code;
}

async function compileAppSource(code, filename) {
  let source = code;
  if (filename.endsWith('.svg')) {
    source = await transformSvg(readFileSync(filename, 'utf8'), {
      native: true,
      plugins: ['@svgr/plugin-jsx'],
    });
  } else if (WORKLET_SOURCE.test(code)) {
    source = await compileWorklets(code, filename);
  }
  const compiled = await transformWithOxc(source, filename, {
    lang: 'jsx',
    jsx: {runtime: 'automatic'},
  });
  return {code: compiled.code, map: compiled.map, moduleType: 'js'};
}

const appSourcePlugin = {
  name: 'keelmark-app-source',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.(js|svg)$/, exclude: /\/(node_modules|generated)\/|\0/},
    },
    handler: compileAppSource,
  },
};

const pdfWorkerPlugin = {
  name: 'keelmark-pdf-worker',
  buildStart() {
    execFileSync(
      process.execPath,
      [resolveProjectPath('scripts/buildPdfWorker.mjs')],
      {stdio: 'inherit'},
    );
  },
};

export default defineConfig(({command}) => {
  const isDevelopment = command === 'serve';
  const reactNativeGlobals = {
    __DEV__: JSON.stringify(isDevelopment),
    global: 'globalThis',
    'process.env': JSON.stringify({
      NODE_ENV: isDevelopment ? 'development' : 'production',
    }),
  };

  return {
    root: resolveProjectPath('dev/preview'),
    cacheDir: resolveProjectPath('build/vite-cache'),
    define: {
      ...reactNativeGlobals,
      'import.meta.env.FIREBASE_SETTINGS': JSON.stringify({
        options: backend.FIREBASE_OPTIONS,
        emulators: backend.getEmulatorAddresses(backend.getBackendPorts()),
      }),
    },
    plugins: [pdfWorkerPlugin, appSourcePlugin],
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        ...projectAliases,
      ],
    },
    optimizeDeps: {
      include: ['react/jsx-runtime', '@embedpdf/pdfium'],
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: {'.js': 'jsx'},
        transform: {define: reactNativeGlobals},
      },
    },
    worker: {format: 'es'},
    build: {
      outDir: resolveProjectPath('build/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: {'.js': 'jsx'},
        onwarn(warning, warn) {
          // The libraries' "use client" directives concern only server rendering.
          if (warning.code !== 'MODULE_LEVEL_DIRECTIVE') {
            warn(warning);
          }
        },
      },
    },
    server: {host: '127.0.0.1', strictPort: true},
    preview: {host: '127.0.0.1', strictPort: true},
  };
});
