const {PDFDocument} = require('pdf-lib');
const {createSampleDrawings} = require('../dev/sampleDrawings');
const {openSection, signIn, submitSignIn} = require('./support/account');
const {
  chooseEntryAction,
  getEntry,
  openDocument,
} = require('./support/documents');
const {expect, test} = require('./support/fixtures');
const {setOnline} = require('./support/network');
const {
  checkInRotatedPage,
  checkOut,
  enterPdfPassword,
  getTileImages,
  holdPdfDownloads,
  shareProject,
  shareProtectedFile,
  waitForTiles,
} = require('./support/projects');
const {
  chooseTool,
  dragOnSheet,
  getSheetTransform,
  waitForSheet,
  waitUntilSaved,
} = require('./support/viewer');

const createPlans = () => createSampleDrawings({sheetNumbers: ['A101']});

test('acceptance 8: a file that user A checks out is locked by A and read-only for user B', async ({
  page,
  account,
  openDevice,
}) => {
  const colleague = await openDevice('Architect');
  await shareProject({page, account}, colleague, await createPlans());

  await checkOut(page, 'Plans');

  await expect(getEntry(colleague.page, 'Plans')).toContainText(
    'Locked by Site lead',
  );
  await openDocument(colleague.page, 'Plans');
  await expect(
    colleague.page.getByText('Read-only. Locked by Site lead.'),
  ).toBeVisible();
  await expect(
    colleague.page.getByRole('button', {name: 'Pen', exact: true}),
  ).toBeHidden();
});

test('acceptance 9: a check-in made offline is queued, then raises the version and releases the lock', async ({
  page,
  account,
  openDevice,
}) => {
  const colleague = await openDevice('Architect');
  await shareProject({page, account}, colleague, await createPlans());
  await checkOut(page, 'Plans');
  await setOnline(page, false);
  await expect(
    page.getByRole('heading', {name: 'Offline — reconnect to continue'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Open Documents'}).click();
  await page.getByRole('radio', {name: 'Checked out', exact: true}).click();
  await openDocument(page, 'Plans');
  await waitForSheet(page);
  await chooseTool(page, 'Arrow');
  await dragOnSheet(page, [
    [400, 400],
    [700, 600],
  ]);
  await waitUntilSaved(page);

  await page.getByRole('button', {name: 'Check in'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Check in'})
    .click();
  await expect(
    page.getByText('Read-only until the check-in has been sent.'),
  ).toBeVisible();
  await page.reload();
  await page.getByRole('radio', {name: 'Recent'}).click();
  await expect(getEntry(page, 'Plans')).toContainText('Check-in pending');
  await setOnline(page, true);

  await expect(getEntry(page, 'Plans')).toContainText('Synced');
  await expect(getEntry(colleague.page, 'Plans')).toContainText('Version 2');
  await checkOut(colleague.page, 'Plans');
  await openSection(colleague.page, 'Documents');
  await colleague.page
    .getByRole('radio', {name: 'Checked out', exact: true})
    .click();
  await expect(getEntry(colleague.page, 'Plans')).toContainText('1 markup');
});

test('a large sheet shows tiles while its PDF downloads, then changes over without moving', async ({
  page,
  account,
  openDevice,
}) => {
  const colleague = await openDevice('Architect');
  const sheet = await PDFDocument.load(await createPlans());
  sheet.getPage(0).setMediaBox(0, 600, 2592, 600);
  await shareProject({page, account}, colleague, await sheet.save());
  await waitForTiles(account.id);
  const releaseDownloads = await holdPdfDownloads(colleague.page);

  await openDocument(colleague.page, 'Plans');
  await expect(getTileImages(colleague.page).first()).toBeAttached();
  const transform = await getSheetTransform(colleague.page);
  releaseDownloads();

  await waitForSheet(colleague.page);
  await expect(getTileImages(colleague.page)).toHaveCount(0);
  expect(await getSheetTransform(colleague.page)).toEqual(transform);
});

test('cancelling Leave returns to the members', async ({
  page,
  account,
  openDevice,
}) => {
  const colleague = await openDevice('Architect');
  await shareProject({page, account}, colleague, await createPlans());
  await colleague.page.getByRole('button', {name: 'Members'}).click();
  await colleague.page.getByRole('button', {name: 'Leave'}).click();

  await colleague.page.getByRole('button', {name: 'Cancel'}).click();

  await expect(colleague.page.getByText('Architect (you)')).toBeVisible();
});

test('a new version of a protected file syncs once its password is entered', async ({
  page,
  account,
  openDevice,
}) => {
  const colleague = await openDevice('Architect');
  await shareProtectedFile(
    {page, account},
    colleague,
    await createPlans(),
    'secret',
  );
  await checkInRotatedPage(page);
  await expect(getEntry(colleague.page, 'Plans')).toContainText('Sync error');
  await chooseEntryAction(colleague.page, 'Plans', 'Show sync error');

  await enterPdfPassword(colleague.page, 'guess');
  await expect(
    colleague.page.getByText('That password is not correct.'),
  ).toBeVisible();
  await enterPdfPassword(colleague.page, 'secret');

  await expect(colleague.page.getByRole('dialog')).toBeHidden();
  await expect(getEntry(colleague.page, 'Plans')).toContainText('Synced');
});

test('a deleted account can no longer sign in', async ({page, account}) => {
  await signIn(page, account);
  await openSection(page, 'Account');
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page
    .getByRole('textbox', {name: 'Type DELETE to confirm'})
    .fill('delete');

  await page.getByRole('button', {name: 'Delete forever'}).click();

  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toBeVisible();
});
