const {openSection, signIn, submitSignIn} = require('../support/account');
const {expect, test} = require('../support/fixtures');
const {setOnline} = require('../support/network');

test('sign-in forms', async ({page, capture}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  await capture('sign-in');

  await submitSignIn(page, {email: 'nobody@keelmark.test', password: 'wrong'});
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');

  await page.getByRole('link', {name: 'Forgot password?'}).click();
  await page.getByRole('button', {name: 'Send reset link'}).click();
  await expect(page.getByText('a reset link is on its way')).toBeVisible();
  await capture('reset-password');

  await page.getByRole('link', {name: 'Back to sign in'}).click();
  await page.getByRole('link', {name: 'Create an account'}).click();
  await page.getByRole('button', {name: 'Create account'}).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await capture('create-account');
});

test('account', async ({page, account, capture}) => {
  await signIn(page, account);
  await openSection(page, 'Account');
  await expect(page.getByRole('button', {name: 'Save profile'})).toBeVisible();
  await capture('account');

  await page.getByRole('button', {name: 'Delete account'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('account-delete');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await setOnline(page, false);
  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('account-offline-sign-out');
});

test('licences', async ({page, account, capture}) => {
  await signIn(page, account);
  await openSection(page, 'Account');
  await page.getByRole('button', {name: 'Open-source licences'}).click();
  await expect(page.getByRole('button', {name: 'Poppins'})).toBeVisible();
  await capture('licenses');

  await page.getByRole('button', {name: /^PDFium/}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('licenses-text');
  await page.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('searchbox').fill('no such package');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await capture('licenses-no-match');
});

test('data from a newer version', async ({page, capture}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  await page.evaluate(() =>
    window.keelmarkPreview.services.keyValueStorage.setItem(
      'formatVersion',
      '999',
    ),
  );
  await page.reload();
  await expect(page.getByText('Update Keelmark to continue')).toBeVisible();
  await capture('newer-version');
});
