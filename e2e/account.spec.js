const {randomUUID} = require('node:crypto');
const {getAuth} = require('firebase-admin/auth');
const {
  createUniqueAccount,
  getAdminApp,
} = require('../dev/backend/createAccount');
const {getBackendPorts, HOST, PROJECT_ID} = require('../dev/backend/ports');
const {
  openSection,
  signIn,
  signOut,
  submitSignIn,
} = require('./support/account');
const {createDirectory, getEntry} = require('./support/documents');
const {expect, test} = require('./support/fixtures');
const {setOnline} = require('./support/network');

const getDocumentsHeading = page =>
  page.getByRole('heading', {name: 'Documents'});
const setOffline = page => setOnline(page, false);

/** Resolves the link that the Auth emulator would have mailed to `email`. */
async function fetchMailedLink(email, requestType) {
  const response = await fetch(
    `http://${HOST}:${getBackendPorts().auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const {oobCodes} = await response.json();
  return oobCodes.findLast(
    code => code.email === email && code.requestType === requestType,
  ).oobLink;
}

test('a wrong password and an unreachable service get different messages', async ({
  page,
  account,
}) => {
  await page.goto('/');
  await submitSignIn(page, {...account, password: 'not the password'});
  await expect(page.getByRole('alert')).toContainText('don’t match');

  await setOffline(page);
  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
});

test('a new account becomes verified through the mailed link', async ({
  page,
}) => {
  const email = `${randomUUID()}@keelmark.test`;
  await page.goto('/');
  await page.getByRole('link', {name: 'Create an account'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Émile Okafor');
  await page
    .getByRole('textbox', {name: 'Email'})
    .fill(` ${email.toUpperCase()} `);
  await page.getByRole('textbox', {name: 'Password'}).fill('long enough');
  await page.getByRole('button', {name: 'Create account'}).click();
  await expect(
    page.getByText(`Verification link sent to ${email}`),
  ).toBeVisible();

  await fetch(await fetchMailedLink(email, 'VERIFY_EMAIL'));
  await openSection(page, 'Account');
  await page.getByRole('button', {name: 'I’ve opened the link'}).click();

  await expect(page.getByText('Email verified')).toBeVisible();
  await expect(page.getByText('Verify your email')).toBeHidden();
});

test('a password reset lets the new password sign in', async ({
  page,
  account,
}) => {
  await page.goto('/');
  await page.getByLabel('Email').fill(account.email);
  await page.getByRole('link', {name: 'Forgot password?'}).click();
  await page.getByRole('button', {name: 'Send reset link'}).click();
  await expect(page.getByText('a reset link is on its way')).toBeVisible();

  const link = new URL(await fetchMailedLink(account.email, 'PASSWORD_RESET'));
  link.searchParams.set('newPassword', 'another-password');
  await fetch(link);
  await page.getByRole('link', {name: 'Back to sign in'}).click();
  await submitSignIn(page, {...account, password: 'another-password'});

  await expect(getDocumentsHeading(page)).toBeVisible();
});

test('signing in with Apple names the profile after the Apple account', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', {name: 'Sign in with Apple'}).click();
  await openSection(page, 'Account');

  await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue(
    'Avery Quinn',
  );
});

test('an offline start goes straight to Documents', async ({page, account}) => {
  await signIn(page, account);
  await setOffline(page);
  await page.reload();

  await expect(getDocumentsHeading(page)).toBeVisible();
  await expect(page.getByText('sign-in has expired')).toBeHidden();
});

test.describe('an expired sign-in', () => {
  const getSignInAgain = page =>
    page.getByRole('button', {name: 'Sign in again'});

  test.beforeEach(async ({page, account}) => {
    const auth = getAuth(getAdminApp());
    await signIn(page, account);
    await createDirectory(page, 'Punch walks');
    await auth.updateUser(account.id, {disabled: true});
    await page.reload();
    await expect(page.getByText('sign-in has expired')).toBeVisible();
    await auth.updateUser(account.id, {disabled: false});
  });

  test('is renewed from its banner, and keeps the work', async ({
    page,
    account,
  }) => {
    await getSignInAgain(page).click();
    await submitSignIn(page, account);

    await expect(getEntry(page, 'Punch walks')).toBeVisible();
    await expect(page.getByText('sign-in has expired')).toBeHidden();
  });

  test('does not offer to leave the account while offline', async ({page}) => {
    await setOffline(page);

    await expect(getSignInAgain(page)).toBeHidden();
    await expect(getEntry(page, 'Punch walks')).toBeVisible();
  });
});

test('a saved profile returns at the next sign-in', async ({page, account}) => {
  await signIn(page, account);
  await openSection(page, 'Account');
  await page.getByRole('textbox', {name: 'Initials'}).fill('pm');
  await page.getByRole('radio', {name: 'Purple'}).click();
  await page.getByRole('button', {name: 'Save profile'}).click();
  await expect(page.getByText('Profile saved')).toBeVisible();

  await signOut(page);
  await submitSignIn(page, account);
  await openSection(page, 'Account');

  await expect(page.getByRole('textbox', {name: 'Initials'})).toHaveValue('PM');
  await expect(page.getByRole('radio', {name: 'Purple'})).toBeChecked();
});

test('leaving an edited profile asks before discarding it', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await openSection(page, 'Account');
  await page.getByRole('textbox', {name: 'Name'}).fill('Superintendent');
  await openSection(page, 'Documents');
  await page.getByRole('button', {name: 'Discard'}).click();

  await expect(getDocumentsHeading(page)).toBeVisible();
});

test('each account sees only its own work, which outlasts signing out', async ({
  page,
  account,
}) => {
  const colleague = await createUniqueAccount('Architect');
  await signIn(page, account);
  await createDirectory(page, 'Punch walks');

  await signOut(page);
  await submitSignIn(page, colleague);
  await expect(page.getByText('No documents yet')).toBeVisible();

  await signOut(page);
  await submitSignIn(page, account);
  await expect(getEntry(page, 'Punch walks')).toBeVisible();
});

test('a search of the licences leads to a font’s full text', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await openSection(page, 'Account');
  await page.getByRole('button', {name: 'Open-source licences'}).click();
  await page.getByRole('searchbox').fill('Thai OFL');
  await page.getByRole('button', {name: 'noto-sans-thai'}).click();

  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
});
