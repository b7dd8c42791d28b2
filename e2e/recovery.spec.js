const {createSampleDrawings} = require('../dev/sampleDrawings');
const {signIn} = require('./support/account');
const {damageStructureFile} = require('./support/damage');
const {getEntry, openDocument, pickPdfs} = require('./support/documents');
const {encryptPdf} = require('./support/encryptPdf');
const {expect, test} = require('./support/fixtures');
const {
  chooseTool,
  dragOnSheet,
  openInViewer,
  tapSheet,
  waitForSheet,
  waitUntilSaved,
} = require('./support/viewer');

const createPlan = () => createSampleDrawings({sheetNumbers: ['A601']});

async function submitPassword(page) {
  await page.getByRole('textbox', {name: 'Password'}).fill('secret');
  await page.keyboard.press('Enter');
}

async function openAndDraw(page, account) {
  await openInViewer(page, account, await createPlan());
  await chooseTool(page, 'Shapes', 'Rectangle');
  await dragOnSheet(page, [
    [400, 400],
    [700, 600],
  ]);
  await waitUntilSaved(page);
}

test('a document whose page list is lost offers its PDF', async ({
  page,
  account,
}) => {
  await openAndDraw(page, account);
  await damageStructureFile(page, {losesPageIds: true});
  await page.reload();
  await openDocument(page, 'Plans');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: 'Share the PDF'}).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Plans.pdf');
});

test('a protected PDF with a damaged structure file opens with its password', async ({
  page,
  account,
}) => {
  const bytes = encryptPdf(await createPlan(), 'secret');
  await signIn(page, account);
  await pickPdfs(page, [{name: 'Tender.pdf', bytes}]);
  await submitPassword(page);
  await expect(getEntry(page, 'Tender')).toBeVisible();
  await damageStructureFile(page);
  await page.reload();

  await openDocument(page, 'Tender');
  await submitPassword(page);

  await waitForSheet(page);
});

test('an unsent reply is still in its field after a relaunch', async ({
  page,
  account,
}) => {
  const field = page.getByRole('textbox', {name: 'Write a reply'});
  await openAndDraw(page, account);
  await field.fill('Done on Friday');

  await page.reload();

  await openDocument(page, 'Plans');
  await waitForSheet(page);
  await tapSheet(page, [400, 500]);
  await expect(field).toHaveValue('Done on Friday');
});

test('leaving a polygon with two points says that it was not kept', async ({
  page,
  account,
}) => {
  await openInViewer(page, account, await createPlan());
  await chooseTool(page, 'Shapes', 'Polygon');
  await tapSheet(page, [400, 400], [700, 600]);

  await chooseTool(page, 'Pen');

  await expect(page.getByText('It needs at least 3 points.')).toBeVisible();
});
