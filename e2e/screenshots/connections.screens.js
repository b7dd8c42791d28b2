const {createSampleDrawings} = require('../../dev/sampleDrawings');
const {
  createRemoteAccount,
} = require('../../dev/storageProviders/createRemoteAccount');
const {openSection, signIn} = require('../support/account');
const {
  connectAccount,
  createConflict,
  getConnectionCard,
  submitWebdavLogin,
  syncEntries,
  syncPlan,
  waitForConnectionState,
} = require('../support/connections');
const {chooseEntryAction} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {setOnline} = require('../support/network');

const LONG_NAME =
  'Door and finish schedules, issued for construction, revision 14.pdf';

test('adding a connection', async ({page, account, capture}) => {
  const remote = createRemoteAccount('webdav');
  const bytes = await createSampleDrawings({sheetNumbers: ['A601']});
  for (const path of [LONG_NAME, 'Submittals/Doors.pdf', 'Archive/Old.pdf']) {
    await remote.writeFile(path, bytes);
  }
  await remote.writeFile('Submittals/Hardware.pdf', 'not a PDF');
  await signIn(page, account);
  await openSection(page, 'Connections');
  await capture('connections-empty');

  await page.getByRole('button', {name: 'Connect WebDAV'}).click();
  await submitWebdavLogin(page, {...remote.webdavLogin, password: 'wrong'});
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('connections-webdav');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await connectAccount(page, remote);
  await page.getByRole('checkbox', {name: 'Sync Submittals'}).click();
  await capture('connections-browse');
  await syncEntries(page, [LONG_NAME]);
  await expect(page.getByRole('progressbar', {name: /^Syncing/})).toBeVisible();
  await capture('connections-syncing');
  await waitForConnectionState(page, remote, 'Sync error');

  await remote.setFaults({password: 'changed'});
  await page.getByRole('button', {name: 'Sync now'}).click();
  await waitForConnectionState(page, remote, 'Sign-in needed');
  await capture('connections-expired');

  await page.getByRole('button', {name: 'Actions for WebDAV'}).click();
  await page.getByRole('menuitem', {name: 'Remove connection'}).click();
  await capture('connections-remove');
  await page.getByRole('button', {name: 'Remove', exact: true}).click();
  await expect(getConnectionCard(page, remote)).toBeHidden();
});

test('a sync conflict', async ({page, account, capture}) => {
  const remote = await syncPlan(page, account, 'dropbox');
  await capture('connections-synced');
  await createConflict(page, remote);
  await capture('connections-badge');

  await chooseEntryAction(page, 'Plan', 'Resolve conflict…');
  await capture('connections-conflict');
  await page.getByRole('button', {name: 'Decide later'}).click();

  await openSection(page, 'Documents');
  await capture('connections-directory');
  await openSection(page, 'Connections');
  await setOnline(page, false);
  await capture('connections-offline');
});
