const path = require('node:path');
const {compilerOptions} = require('./jsconfig.json');

// jsconfig.json declares the import aliases; Babel, Vite, esbuild and Playwright all read them there.
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    pattern.replace('/*', ''),
    path.join(__dirname, target.replace('/*', '')),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      exclude: filename => Boolean(filename?.includes('node_modules')),
      plugins: [['module-resolver', {alias}]],
    },
  ],
};
