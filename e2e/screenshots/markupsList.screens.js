const {createSampleDrawings} = require('../../dev/sampleDrawings');
const {createReviewedPlan} = require('../support/createReviewedPlan');
const {expect, test} = require('../support/fixtures');
const {
  addCustomColumn,
  getList,
  getRow,
  openList,
  toggleFilter,
} = require('../support/markupsList');
const {
  chooseTool,
  dragOnSheet,
  openInViewer,
  waitForSheet,
} = require('../support/viewer');

test('empty markups list', async ({page, account, capture}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings({sheetNumbers: ['A101']}),
  );
  await openList(page);
  await expect(page.getByText('No markups yet')).toBeVisible();
  await capture('list-empty');
});

test('markups list', async ({page, account, capture}) => {
  await openInViewer(page, account, await createReviewedPlan(), 'Clinic plans');
  await chooseTool(page, 'Arrow');
  await dragOnSheet(page, [
    [300, 300],
    [600, 420],
  ]);
  await openList(page);
  await getRow(page, 'Item 2').getByText('Item 2').click();
  await waitForSheet(page);
  await capture('list');

  await getRow(page, 'Item 2').getByRole('button', {name: 'Status of'}).click();
  await expect(page.getByRole('menu')).toBeVisible();
  await capture('list-status-menu');
  await page.keyboard.press('Escape');

  await getList(page).getByRole('button', {name: 'Columns'}).click();
  await addCustomColumn(page, {
    name: 'Trade',
    kind: 'Choice',
    choices: ['Drywall', 'Paint'],
  });
  await capture('list-columns');
  await page.getByRole('button', {name: 'Add column'}).click();
  await page.getByRole('tab', {name: 'Choice'}).click();
  await capture('list-add-column');
  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Done'}).click();

  await page.getByRole('button', {name: 'Replies to Item 10'}).click();
  await expect(page.getByText('Revised on the next issue.')).toBeVisible();
  await capture('list-thread');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();

  await toggleFilter(page, 'author', 'Architect');
  await capture('list-filtered');

  await page.getByRole('button', {name: 'Select rows'}).click();
  await page.getByRole('checkbox', {name: 'Select Item 10'}).click();
  await capture('list-bulk-status');
});
