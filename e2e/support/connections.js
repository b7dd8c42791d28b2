const {expect} = require('@playwright/test');
const {openSection} = require('./account');

const PROVIDER_NAMES = {
  dropbox: 'Dropbox',
  box: 'Box',
  sharefile: 'ShareFile',
  webdav: 'WebDAV',
};

const getConnectionCard = (page, {provider}) =>
  page.getByRole('group', {name: PROVIDER_NAMES[provider], exact: true});

async function submitWebdavLogin(page, {url, username, password}) {
  await page.getByLabel('Server address').fill(url);
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Connect', exact: true}).click();
}

async function allowAccess(page, {login}) {
  const browser = page.frameLocator('iframe[title="Browser"]');
  await browser.getByLabel('Account').fill(login, {timeout: 60_000});
  await browser.getByRole('button', {name: 'Allow'}).click();
}

/** Connects `remote`, from createRemoteAccount, and ends in the dialog that browses it. */
async function connectAccount(page, remote) {
  await openSection(page, 'Connections');
  const name = `Connect ${PROVIDER_NAMES[remote.provider]}`;
  await page.getByRole('button', {name}).click();
  await (remote.provider === 'webdav'
    ? submitWebdavLogin(page, remote.webdavLogin)
    : allowAccess(page, remote));
  await expect(
    page.getByRole('heading', {name: 'Choose what to sync'}),
  ).toBeVisible({timeout: 60_000});
}

async function waitForConnectionState(page, remote, stateLabel) {
  await expect(
    getConnectionCard(page, remote).getByText(stateLabel, {exact: true}),
  ).toBeVisible({timeout: 60_000});
}

async function syncEntries(page, names) {
  for (const name of names) {
    await page.getByRole('checkbox', {name: `Sync ${name}`}).click();
  }
  await page.getByRole('button', {name: 'Sync', exact: true}).click();
}

const setOnline = (page, isOnline) =>
  page.evaluate(value => window.keelmarkPreview.setOnline(value), isOnline);

module.exports = {
  allowAccess,
  connectAccount,
  getConnectionCard,
  setOnline,
  submitWebdavLogin,
  syncEntries,
  waitForConnectionState,
};
