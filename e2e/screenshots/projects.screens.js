const {createSampleDrawings} = require('../../dev/sampleDrawings');
const {openSection, signIn} = require('../support/account');
const {
  chooseEntryAction,
  getEntry,
  importPdf,
  openDocument,
} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {setOnline} = require('../support/network');
const {
  addMember,
  addPdfs,
  checkOut,
  createProject,
  openProject,
} = require('../support/projects');
const {waitForSheet} = require('../support/viewer');

const SHEETS = {
  'Floor plan': 'A101',
  'Ceiling plan': 'A102',
  'Site plan': 'C101',
  'Power plan': 'E101',
};

test('projects', async ({page, account, openDevice, capture}) => {
  test.slow();
  const colleague = await openDevice('Architect');
  await Promise.all([
    signIn(page, account),
    signIn(colleague.page, colleague.account),
  ]);
  for (const [name, sheetNumber] of Object.entries(SHEETS)) {
    await importPdf(
      page,
      name,
      await createSampleDrawings({sheetNumbers: [sheetNumber]}),
    );
  }
  await openSection(page, 'Projects');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await capture('projects-empty');

  await createProject(page, 'Harbour Street Clinic');
  await expect(page.getByText('No drawings here yet')).toBeVisible();
  await capture('project-empty');
  await addMember(page, colleague.account);
  await page.getByRole('button', {name: 'Add PDFs'}).click();
  await page.getByRole('checkbox', {name: 'Floor plan'}).click();
  await capture('project-add-pdfs');
  await page.getByRole('button', {name: 'Cancel'}).click();
  await addPdfs(page, ['Floor plan', 'Ceiling plan', 'Site plan']);
  await addPdfs(page, ['Power plan'], 'Issued / Electrical');
  await checkOut(page, 'Floor plan');
  await openProject(colleague.page, 'Harbour Street Clinic');
  await checkOut(colleague.page, 'Site plan');
  await expect(getEntry(page, 'Site plan')).toContainText(
    'Locked by Architect',
  );
  await capture('project-browser');

  await page.getByRole('button', {name: 'Members'}).click();
  await capture('project-members');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await colleague.page.getByRole('button', {name: 'Members'}).click();
  await colleague.page.getByRole('button', {name: 'Leave'}).click();
  await expect(
    colleague.page.getByRole('dialog', {name: /^Leave/}),
  ).toBeVisible();
  await capture('project-leave', colleague.page);
  await chooseEntryAction(page, 'Site plan', 'Release lock');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('project-release-lock');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await openDocument(page, 'Floor plan');
  await waitForSheet(page);
  await capture('project-viewer-checked-out');
  await page.getByRole('button', {name: 'Check in'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('project-check-in');
  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Back'}).click();

  await openDocument(page, 'Ceiling plan');
  await waitForSheet(page);
  await capture('project-viewer-read-only');
  await page.getByRole('button', {name: 'Back'}).click();
  await openSection(page, 'Projects');
  await expect(getEntry(page, 'Harbour Street Clinic')).toContainText(
    '4 files',
  );
  await capture('projects');

  await setOnline(page, false);
  await expect(
    page.getByRole('heading', {name: 'Offline — reconnect to continue'}),
  ).toBeVisible();
  await capture('projects-offline');
  await openSection(page, 'Documents');
  await page.getByRole('radio', {name: 'Recent'}).click();
  await capture('documents-project-files');
});
