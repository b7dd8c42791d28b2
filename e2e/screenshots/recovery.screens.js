const {createSampleDrawings} = require('../../dev/sampleDrawings');
const {openSyncedDirectory, syncPlan} = require('../support/connections');
const {damageStructureFile} = require('../support/damage');
const {createDirectory, openDocument} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {
  chooseTool,
  dragOnSheet,
  openInViewer,
  waitUntilSaved,
} = require('../support/viewer');

test('a document whose page list is lost', async ({page, account, capture}) => {
  const bytes = await createSampleDrawings({sheetNumbers: ['A601']});
  await openInViewer(page, account, bytes);
  await chooseTool(page, 'Pen');
  await dragOnSheet(page, [
    [400, 400],
    [700, 600],
  ]);
  await waitUntilSaved(page);
  await damageStructureFile(page, {losesPageIds: true});
  await page.reload();
  await openDocument(page, 'Plans');
  await expect(page.getByRole('button', {name: 'Share the PDF'})).toBeVisible();
  await capture('viewer-page-list-lost');
});

test('a directory that does not sync', async ({page, account, capture}) => {
  await syncPlan(page, account, 'webdav');
  await openSyncedDirectory(page);
  await createDirectory(page, 'RFIs');
  await capture('connections-unsynced-tile');
  await page.getByRole('button', {name: 'Open folder RFIs'}).click();
  await expect(page.getByText('stay on this device')).toBeVisible();
  await capture('connections-unsynced-directory');
});
