const {expect} = require('@playwright/test');

async function submitSignIn(page, {email, password}) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}

/** Loads the preview and signs `account` in. Ends on Documents. */
async function signIn(page, account) {
  await page.goto('/');
  await submitSignIn(page, account);
  await expect(page.getByRole('heading', {name: 'Documents'})).toBeVisible();
}

function openSection(page, name) {
  return page
    .getByRole('tablist', {name: 'Sections'})
    .getByRole('tab', {name})
    .click();
}

async function signOut(page) {
  await openSection(page, 'Account');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
}

module.exports = {openSection, signIn, signOut, submitSignIn};
