const {
  createRemoteAccount,
} = require('../dev/storageProviders/createRemoteAccount');
const {readRectangleComments} = require('../test/storageSync/desktopEdits');
const {signIn} = require('./support/account');
const {
  allowAccess,
  createConflict,
  drawRectangle,
  openSyncedDirectory,
  submitWebdavLogin,
  syncPlan,
  waitForConnectionState,
  waitForDocumentState,
  PLAN_PATH,
} = require('./support/connections');
const {chooseEntryAction, getEntry} = require('./support/documents');
const {expect, test} = require('./support/fixtures');

const readComments = async (remote, path = PLAN_PATH) =>
  readRectangleComments(await remote.readFile(path));

async function resolveConflict(page, decision) {
  await chooseEntryAction(page, 'Plan', 'Resolve conflict…');
  await page.getByRole('radio', {name: decision}).click();
  await page.getByRole('button', {name: decision}).click();
}

test('Dropbox: keep mine replaces the remote file', async ({page, account}) => {
  const remote = await syncPlan(page, account, 'dropbox');
  await createConflict(page, remote);

  await resolveConflict(page, 'Keep mine');

  await waitForDocumentState(page, 'Plan', 'Synced');
  expect(await readComments(remote)).toEqual(['']);
});

test('Box: keep theirs replaces the document', async ({page, account}) => {
  const remote = await syncPlan(page, account, 'box');
  await createConflict(page, remote);

  await resolveConflict(page, 'Keep theirs');

  await waitForDocumentState(page, 'Plan', 'Synced');
  await expect(getEntry(page, 'Plan')).toContainText('2 markups');
  expect(await readComments(remote)).toEqual(['Door', 'Wall']);
});

test('ShareFile: keep both adds a conflict copy on both sides', async ({
  page,
  account,
}) => {
  const remote = await syncPlan(page, account, 'sharefile');
  await createConflict(page, remote);

  await resolveConflict(page, 'Keep both');

  await waitForDocumentState(page, 'Plan (conflict)', 'Synced');
  await expect(getEntry(page, 'Plan')).toContainText('2 markups');
  expect(await readComments(remote, 'Issued sets/Plan (conflict).pdf')).toEqual(
    [''],
  );
});

test('WebDAV: closing an edited document uploads it', async ({
  page,
  account,
}) => {
  const remote = await syncPlan(page, account, 'webdav');
  await openSyncedDirectory(page);

  await drawRectangle(page, 'Plan');

  await expect.poll(() => readComments(remote)).toEqual(['']);
  await waitForDocumentState(page, 'Plan', 'Synced');
});

test('WebDAV: a wrong password is refused in the form', async ({
  page,
  account,
}) => {
  const {webdavLogin} = createRemoteAccount('webdav');
  await signIn(page, account);
  await page.getByRole('button', {name: 'Connect storage'}).click();
  await page.getByRole('button', {name: 'Connect WebDAV'}).click();

  await submitWebdavLogin(page, {...webdavLogin, password: 'wrong'});

  await expect(page.getByRole('alert')).toContainText(
    'didn’t accept that user name and password',
  );
});

test('WebDAV: a changed password is named on the connection', async ({
  page,
  account,
}) => {
  const remote = await syncPlan(page, account, 'webdav');
  await remote.setFaults({password: 'changed'});

  await page.getByRole('button', {name: 'Sync now'}).click();

  await expect(page.getByRole('alert')).toContainText(
    'no longer accepts the saved password',
  );
});

test('an expired grant is renewed with Reconnect', async ({page, account}) => {
  const remote = await syncPlan(page, account, 'box');
  await remote.setFaults({revokesGrant: true});
  await page.getByRole('button', {name: 'Sync now'}).click();

  await page.getByRole('button', {name: 'Reconnect'}).click();
  await allowAccess(page, remote);

  await waitForConnectionState(page, remote, 'Synced');
});
