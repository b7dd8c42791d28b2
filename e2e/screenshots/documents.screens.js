const {createSampleDrawings} = require('../../dev/sampleDrawings');
const {signIn} = require('../support/account');
const {
  chooseEntryAction,
  createDirectory,
  getEntry,
  pickPdfs,
} = require('../support/documents');
const {encryptPdf} = require('../support/encryptPdf');
const {expect, test} = require('../support/fixtures');

const SHEETS_BY_NAME = {
  'Clinic plans': ['A101', 'A102', 'A201'],
  'Power plan': ['E101'],
  'Door and finish schedules, issued for construction, revision 14': ['A601'],
  'Site plan': ['C101'],
  Elevations: ['A201'],
};

test('documents', async ({page, account, capture}) => {
  await signIn(page, account);
  await capture('documents-empty');

  await createDirectory(page, 'Punch walks');
  await createDirectory(page, 'Issued sets');
  const files = await Promise.all(
    Object.entries(SHEETS_BY_NAME).map(async ([name, sheetNumbers]) => ({
      name: `${name}.pdf`,
      bytes: await createSampleDrawings({sheetNumbers}),
    })),
  );
  await pickPdfs(page, [
    {name: 'Notes.pdf', bytes: 'plain text'},
    {name: 'Tender.pdf', bytes: encryptPdf(files[0].bytes, 'secret')},
    ...files,
  ]);
  await expect(page.getByRole('form', {name: 'Password needed'})).toBeVisible();
  await capture('documents-importing');

  await expect(getEntry(page, 'Elevations')).toBeVisible({timeout: 60_000});
  await page.getByRole('button', {name: 'Dismiss'}).click();
  await page.getByRole('button', {name: 'Skip this file'}).click();
  await capture('documents');

  await page.getByRole('button', {name: 'Actions for Elevations'}).click();
  await expect(page.getByRole('menu')).toBeVisible();
  await capture('documents-menu');

  await page.getByRole('menuitem', {name: 'Move to…'}).click();
  await expect(page.getByRole('button', {name: 'Move here'})).toBeVisible();
  await capture('documents-move');

  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Punch walks'})
    .click();
  await page.getByRole('button', {name: 'Move here'}).click();
  await page.getByRole('button', {name: 'Open folder Punch walks'}).click();
  await expect(getEntry(page, 'Elevations')).toBeVisible();
  await capture('documents-folder');

  await chooseEntryAction(page, 'Elevations', 'Rename');
  await expect(page.getByRole('textbox', {name: 'Name'})).toBeVisible();
  await capture('documents-rename');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('searchbox').fill('roof');
  await expect(page.getByText('Nothing is named')).toBeVisible();
  await capture('documents-no-matches');
});
