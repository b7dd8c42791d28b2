const {availableParallelism} = require('node:os');
const {defineConfig} = require('@playwright/test');
const {getBackendPorts, HOST} = require('./dev/backend/ports');
const {launchOptions, WINDOW_SIZES} = require('./e2e/support/browser');

const previewPort =
  process.env.KEELMARK_PREVIEW_PORT ?? getBackendPorts().preview;
const previewUrl = `http://${HOST}:${previewPort}/`;
const viteConfig = '--config dev/preview/vite.config.mjs';

const screenshotProjects = Object.entries(WINDOW_SIZES).map(
  ([name, viewport]) => ({
    name,
    testMatch: '**/*.screens.js',
    use: {viewport},
  }),
);

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: previewUrl,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    {
      name: 'e2e',
      testMatch: '**/*.spec.js',
      use: {viewport: WINDOW_SIZES.landscape},
    },
    ...screenshotProjects,
  ],
  webServer: {
    command: `vite build ${viteConfig} --logLevel error && vite preview ${viteConfig} --host ${HOST} --port ${previewPort} --strictPort`,
    url: previewUrl,
    timeout: 240_000,
  },
});
