const {createSampleDrawings} = require('../dev/sampleDrawings');
const {openSection, signIn, submitSignIn} = require('./support/account');
const {getEntry, importPdf, openDocument} = require('./support/documents');
const {expect, test} = require('./support/fixtures');
const {setOnline} = require('./support/network');
const {
  addMember,
  addPdfs,
  checkOut,
  createProject,
  openProject,
} = require('./support/projects');
const {
  chooseTool,
  dragOnSheet,
  waitForSheet,
  waitUntilSaved,
} = require('./support/viewer');

/** Both users end in the browser of a project that has the file "Plans". */
async function shareProject(page, account, colleague) {
  await Promise.all([
    signIn(page, account),
    signIn(colleague.page, colleague.account),
  ]);
  await importPdf(
    page,
    'Plans',
    await createSampleDrawings({sheetNumbers: ['A101']}),
  );
  await createProject(page, 'Clinic');
  await addMember(page, colleague.account);
  await addPdfs(page, ['Plans']);
  await openProject(colleague.page, 'Clinic');
}

test('acceptance 8: a file that user A checks out is locked by A and read-only for user B', async ({
  page,
  account,
  openDevice,
}) => {
  const colleague = await openDevice('Architect');
  await shareProject(page, account, colleague);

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
  await shareProject(page, account, colleague);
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
