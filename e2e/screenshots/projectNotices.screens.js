const {PDFDocument} = require('pdf-lib');
const {createSampleDrawings} = require('../../dev/sampleDrawings');
const {openSection} = require('../support/account');
const {
  chooseEntryAction,
  getEntry,
  openDocument,
} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {
  checkInRotatedPage,
  checkOut,
  enterPdfPassword,
  getTileImages,
  holdPdfDownloads,
  PDF_DOWNLOAD_URL,
  shareProject,
  shareProtectedFile,
  waitForTiles,
} = require('../support/projects');
const {
  enterSessionId,
  fillSessionSetup,
  submitSessionSetup,
} = require('../support/sessions');
const {chooseTool, dragOnSheet, waitForSheet} = require('../support/viewer');

const createPlans = () => createSampleDrawings({sheetNumbers: ['A101']});

test('a sync error and its password prompt', async ({
  page,
  account,
  openDevice,
  capture,
}) => {
  const owner = await openDevice('Architect');
  await shareProtectedFile(
    owner,
    {page, account},
    await createPlans(),
    'secret',
  );
  await page.context().route(PDF_DOWNLOAD_URL, route =>
    route.fulfill({
      status: 404,
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );
  await checkInRotatedPage(owner.page);
  await expect(getEntry(page, 'Plans')).toContainText('Sync error');
  await chooseEntryAction(page, 'Plans', 'Show sync error');
  await expect(page.getByText('“Plans” didn’t sync')).toBeVisible();
  await capture('project-sync-error');

  await page.context().unroute(PDF_DOWNLOAD_URL);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Try again'})
    .click();
  await enterPdfPassword(page, 'guess');
  await expect(page.getByText('That password is not correct.')).toBeVisible();
  await capture('project-sync-password');
});

test('a session’s sheet while its PDF downloads', async ({
  page,
  account,
  openDevice,
  capture,
}) => {
  const host = await openDevice('Architect');
  const sheet = await PDFDocument.load(await createPlans());
  sheet.getPage(0).setMediaBox(0, 600, 2592, 600);
  await shareProject(host, {page, account}, await sheet.save());
  await waitForTiles(account.id);
  await fillSessionSetup(host.page, 'Review', ['Plans']);
  const sessionId = await submitSessionSetup(host.page);
  const releaseDownloads = await holdPdfDownloads(page);

  await enterSessionId(page, sessionId);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Join', exact: true})
    .click();

  await expect(getTileImages(page).first()).toBeAttached();
  await expect(page.getByText('You can mark up as soon as')).toBeVisible();
  await capture('session-awaiting-pdf');
  releaseDownloads();
});

test('signing out with unsent changes', async ({
  page,
  account,
  openDevice,
  capture,
}) => {
  await shareProject(
    {page, account},
    await openDevice('Architect'),
    await createPlans(),
  );
  await checkOut(page, 'Plans');
  await openDocument(page, 'Plans');
  await waitForSheet(page);
  await chooseTool(page, 'Arrow');
  await dragOnSheet(page, [
    [400, 400],
    [900, 800],
  ]);
  await page.getByRole('button', {name: 'Back'}).click();
  await openSection(page, 'Account');

  await page.getByRole('button', {name: 'Sign out'}).click();

  await expect(page.getByText('1 change hasn’t been sent')).toBeVisible();
  await capture('account-unsent-sign-out');
});
