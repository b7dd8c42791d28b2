const {encryptPdf} = require('./support/encryptPdf');
const {createSampleDrawings} = require('../dev/sampleDrawings');
const {signIn, submitSignIn} = require('./support/account');
const {
  chooseEntryAction,
  createDirectory,
  getEntry,
  importPdf,
  openDocument,
  pickPdfs,
} = require('./support/documents');
const {expect, test} = require('./support/fixtures');
const {waitForSheet} = require('./support/viewer');

let planBytes;

test.beforeAll(async () => {
  planBytes = await createSampleDrawings({sheetNumbers: ['A101', 'A102']});
});

test('acceptance 1: a fresh install shows the empty state, and an imported PDF appears and opens', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await expect(
    page.getByText(
      'No documents yet — import a PDF or connect a storage account.',
      {exact: true},
    ),
  ).toBeVisible();

  await importPdf(page, 'Clinic plans', planBytes);
  await expect(getEntry(page, 'Clinic plans')).toContainText(
    '2 sheets · no markups',
  );

  await openDocument(page, 'Clinic plans');
  await waitForSheet(page);
  await expect(page.getByText('1 of 2')).toBeVisible();
});

test('an import names the cause of each bad file and imports the rest', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await pickPdfs(page, [
    {name: 'Notes.pdf', bytes: 'plain text'},
    {name: 'Half.pdf', bytes: planBytes.slice(0, planBytes.length / 2)},
    {name: '平面図 #2 100%?.PDF', bytes: planBytes},
  ]);

  await expect(getEntry(page, '平面図 #2 100%?')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText([
    /Notes\.pdf.*not a PDF/,
    /Half\.pdf.*incomplete/,
  ]);
});

test('an import into full storage says so', async ({page, account}) => {
  await signIn(page, account);
  await page.evaluate(() => window.keelmarkPreview.setStorageFull(true));
  await pickPdfs(page, [{name: 'Plans.pdf', bytes: planBytes}]);
  await expect(page.getByRole('alert')).toContainText('out of storage');
});

test('a protected PDF imports once its password is right', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await pickPdfs(page, [
    {name: 'Tender.pdf', bytes: encryptPdf(planBytes, 'secret')},
  ]);
  await page.getByRole('textbox', {name: 'Password'}).fill('guess');
  await page.keyboard.press('Enter');
  await expect(page.getByText('That password is not correct.')).toBeVisible();

  await page.getByRole('textbox', {name: 'Password'}).fill('secret');
  await page.keyboard.press('Enter');
  await expect(getEntry(page, 'Tender')).toBeVisible();
});

test('a PDF from another app waits for sign-in and then opens', async ({
  page,
  account,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  await page.evaluate(file => window.keelmarkPreview.openIncomingFile(file), {
    name: 'RFI 14.pdf',
    base64: Buffer.from(planBytes).toString('base64'),
  });
  await expect(page.getByText('Sign in to open “RFI 14.pdf”.')).toBeVisible();

  await submitSignIn(page, account);
  await waitForSheet(page);
});

test('a renamed and moved document is found by search after a restart', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await importPdf(page, 'Scan 0042', planBytes);
  await createDirectory(page, 'Issued sets');
  await chooseEntryAction(page, 'Scan 0042', 'Rename');
  await page.getByRole('textbox', {name: 'Name'}).fill('Café plan');
  await page.keyboard.press('Enter');
  await chooseEntryAction(page, 'Café plan', 'Move to…');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Issued sets'})
    .click();
  await page.getByRole('button', {name: 'Move here'}).click();
  await expect(getEntry(page, 'Issued sets')).toContainText('1 document');

  await page.reload();
  await expect(getEntry(page, 'Issued sets')).toBeVisible();
  await expect(getEntry(page, 'Café plan')).toBeHidden();
  await page.getByRole('searchbox').fill('cafe');
  await expect(getEntry(page, 'Café plan')).toBeVisible();
});

test('deleting a folder names what it holds and removes it', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await createDirectory(page, 'Superseded');
  await page.getByRole('button', {name: 'Open folder Superseded'}).click();
  await importPdf(page, 'Revision A', planBytes);
  await page.getByRole('button', {name: 'Back'}).click();

  await chooseEntryAction(page, 'Superseded', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('its 1 document');
  await page.getByRole('button', {name: 'Delete'}).click();

  await expect(page.getByText('No documents yet')).toBeVisible();
});
