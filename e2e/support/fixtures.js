const playwright = require('@playwright/test');
const {createUniqueAccount} = require('../../dev/backend/createAccount');

const {expect} = playwright;

function collectErrors(page, errors) {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
}

/** Playwright stops only CSS animations; Reanimated and Animated write inline styles on each frame. */
function waitForAnimations(page) {
  return page.evaluate(
    ({quietPeriodMs, timeoutMs}) =>
      new Promise(resolve => {
        let quietTimer = setTimeout(finish, quietPeriodMs);
        const observer = new window.MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(finish, quietPeriodMs);
        });
        function finish() {
          observer.disconnect();
          resolve();
        }
        observer.observe(document.body, {
          subtree: true,
          attributeFilter: ['style'],
        });
        // A loading skeleton animates without end.
        setTimeout(finish, timeoutMs);
      }),
    {quietPeriodMs: 150, timeoutMs: 1000},
  );
}

const test = playwright.test.extend({
  /** Any uncaught exception in a page fails the test. */
  pageErrors: [
    async ({page}, use) => {
      const errors = [];
      collectErrors(page, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],

  /** A new verified account: `{id, email, password, displayName}`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  account: async ({}, use) => use(await createUniqueAccount()),

  /** `openDevice(displayName)` resolves `{page, account}` for another user on another device. */
  openDevice: async ({browser, pageErrors}, use) => {
    const contexts = [];
    await use(async displayName => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      collectErrors(page, pageErrors);
      return {page, account: await createUniqueAccount(displayName)};
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  /** `capture(name)` writes build/screenshots/NAME-SIZE.png. */
  capture: async ({page}, use, testInfo) => {
    await use(async (name, targetPage = page) => {
      await waitForAnimations(targetPage);
      await targetPage.screenshot({
        path: `build/screenshots/${name}-${testInfo.project.name}.png`,
        animations: 'disabled',
      });
    });
  },
});

module.exports = {test, expect};
