const {expect} = require('@playwright/test');
const {createSampleDrawings} = require('../../dev/sampleDrawings');
const {
  createRemoteAccount,
} = require('../../dev/storageProviders/createRemoteAccount');
const {addDesktopAnnotation} = require('../../test/storageSync/desktopEdits');
const {openSection, signIn} = require('./account');
const {getEntry, openDocument} = require('./documents');
const {
  chooseTool,
  dragOnSheet,
  waitForSheet,
  waitUntilSaved,
} = require('./viewer');
const {setOnline} = require('./network');

const PLAN_PATH = 'Issued sets/Plan.pdf';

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

function waitForDocumentState(page, name, stateLabel) {
  return expect(
    getEntry(page, name).getByText(stateLabel, {exact: true}),
  ).toBeVisible({timeout: 60_000});
}

/** Signs in, and syncs the directory of PLAN_PATH from a new account, which it resolves. */
async function syncPlan(page, account, provider) {
  const remote = createRemoteAccount(provider);
  await remote.writeFile(
    PLAN_PATH,
    await createSampleDrawings({sheetNumbers: ['A101']}),
  );
  await signIn(page, account);
  await connectAccount(page, remote);
  await syncEntries(page, ['Issued sets']);
  await waitForConnectionState(page, remote, 'Synced');
  return remote;
}

async function openSyncedDirectory(page) {
  await openSection(page, 'Documents');
  await page.getByRole('button', {name: 'Open folder Issued sets'}).click();
}

/** Opens a document, draws a rectangle and closes it. */
async function drawRectangle(page, name) {
  await openDocument(page, name);
  await waitForSheet(page);
  await chooseTool(page, 'Shapes', 'Rectangle');
  await dragOnSheet(page, [
    [400, 400],
    [700, 600],
  ]);
  await waitUntilSaved(page);
  await page.getByRole('button', {name: 'Back', exact: true}).click();
}

/** Adds one markup offline while a colleague adds two, and reconnects. */
async function createConflict(page, remote) {
  await setOnline(page, false);
  await openSyncedDirectory(page);
  await drawRectangle(page, 'Plan');
  await waitForDocumentState(page, 'Plan', 'Pending');
  for (const comment of ['Door', 'Wall']) {
    const bytes = await remote.readFile(PLAN_PATH);
    await remote.writeFile(
      PLAN_PATH,
      await addDesktopAnnotation(bytes, comment),
    );
  }
  await setOnline(page, true);
  await waitForDocumentState(page, 'Plan', 'Conflict');
}

module.exports = {
  PLAN_PATH,
  allowAccess,
  connectAccount,
  createConflict,
  drawRectangle,
  getConnectionCard,
  openSyncedDirectory,
  submitWebdavLogin,
  syncEntries,
  syncPlan,
  waitForConnectionState,
  waitForDocumentState,
};
