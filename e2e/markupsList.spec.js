const {createSampleDrawings} = require('../dev/sampleDrawings');
const {createReviewedPlan} = require('./support/createReviewedPlan');
const {openDocument} = require('./support/documents');
const {encryptPdf} = require('./support/encryptPdf');
const {expect, test} = require('./support/fixtures');
const {
  addCustomColumn,
  expectRowTitles,
  getList,
  getRow,
  openList,
  setRowStatus,
  toggleFilter,
} = require('./support/markupsList');
const {dragFinger} = require('./support/touch');
const {
  chooseTool,
  dragOnSheet,
  openInViewer,
  tapSheet,
  waitUntilSaved,
} = require('./support/viewer');

async function openReviewedPlan(page, account) {
  await openInViewer(page, account, await createReviewedPlan());
  await openList(page);
}

async function reopenList(page) {
  await waitUntilSaved(page);
  await page.reload();
  await openDocument(page, 'Plans');
  await openList(page);
}

const closeColumnsDialog = page =>
  page.getByRole('dialog').getByRole('button', {name: 'Done'}).click();

test('acceptance 7: sort order, hidden column and status persist after reopening', async ({
  page,
  account,
}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings({sheetNumbers: ['A101']}),
  );
  for (const [index, tool] of [
    ['Shapes', 'Rectangle'],
    ['Shapes', 'Ellipse'],
    ['Arrow'],
  ].entries()) {
    await chooseTool(page, ...tool);
    await dragOnSheet(page, [
      [200 + index * 300, 600],
      [400 + index * 300, 750],
    ]);
  }
  await openList(page);
  await expectRowTitles(page, ['Rectangle', 'Ellipse', 'Arrow']);

  await page.getByRole('button', {name: 'Sort by Date'}).click();
  await page.getByRole('button', {name: 'Sort by Date: Ascending'}).click();
  await page.getByRole('button', {name: 'Columns'}).click();
  await page.getByRole('checkbox', {name: 'Author'}).click();
  await closeColumnsDialog(page);
  await setRowStatus(page, 'Ellipse', 'Completed');
  await expect(getRow(page, 'Ellipse')).toContainText('Completed');
  await reopenList(page);

  await expectRowTitles(page, ['Arrow', 'Ellipse', 'Rectangle']);
  await expect(page.getByRole('columnheader')).toHaveText([
    'Type',
    'Subject',
    'Comment',
    'Date',
    'Status',
    'Page',
  ]);
  await expect(getRow(page, 'Ellipse')).toContainText('Completed');
});

test('a row shows its markup, and a selected markup shows its row', async ({
  page,
  account,
}) => {
  await openReviewedPlan(page, account);
  await tapSheet(page, [480, 476]);
  await expect(getRow(page, 'Item 10')).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await getRow(page, 'Item 3').getByText('Item 3').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a reply joins the thread that came with the PDF', async ({
  page,
  account,
}) => {
  await openReviewedPlan(page, account);
  await page.getByRole('button', {name: 'Replies to Item 10'}).click();
  await page
    .getByRole('textbox', {name: 'Write a reply'})
    .fill('Confirmed on site.');
  await page.getByRole('button', {name: 'Send reply'}).click();

  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    /Architect.*Revised on the next issue/,
    /Site lead.*Confirmed on site/,
  ]);
});

test('one status applies to all filtered rows and to no other', async ({
  page,
  account,
}) => {
  await openReviewedPlan(page, account);
  await toggleFilter(page, 'author', 'Architect');
  await page.getByRole('button', {name: 'Select rows'}).click();
  await page.getByRole('checkbox', {name: 'Select all'}).click();
  await page.getByRole('button', {name: 'Set status'}).click();
  await page.getByRole('menuitem', {name: 'Accepted'}).click();
  await page.getByRole('button', {name: 'Clear filters'}).click();

  await expect(page.getByRole('button', {name: 'Status of'})).toHaveText([
    'Accepted',
    'Completed',
    'Accepted',
  ]);
});

test('values typed into a number column sort as numbers after reopening', async ({
  page,
  account,
}) => {
  await openReviewedPlan(page, account);
  await page.getByRole('button', {name: 'Columns'}).click();
  await addCustomColumn(page, {name: 'Cost', kind: 'Number'});
  await closeColumnsDialog(page);
  await page.getByRole('button', {name: 'Sort by Cost'}).click();
  for (const [title, cost] of [
    ['Item 10', '1,200'],
    ['Item 3', '95.5'],
  ]) {
    await page.getByRole('button', {name: `Cost of ${title}`}).click();
    await page.getByRole('textbox', {name: `Cost of ${title}`}).fill(cost);
    await page.keyboard.press('Enter');
    await expect(getRow(page, title)).toContainText(cost);
  }
  await reopenList(page);

  await expectRowTitles(page, ['Item 3', 'Item 10', 'Item 2']);
});

test('the list keeps the height that it was dragged to', async ({
  page,
  account,
}) => {
  await openReviewedPlan(page, account);
  const {x, y, width, height} = await getList(page).boundingBox();
  await dragFinger(page, [
    [x + width / 2, y - 6],
    [x + width / 2, y - 206],
  ]);
  await reopenList(page);

  expect((await getList(page).boundingBox()).height).toBeGreaterThan(
    height + 150,
  );
});

test('a PDF that forbids commenting is listed without editing controls', async ({
  page,
  account,
}) => {
  await openInViewer(
    page,
    account,
    encryptPdf(await createReviewedPlan(), '', ['--annotate=n']),
  );
  await openList(page);
  await expectRowTitles(page, ['Item 10', 'Item 2', 'Item 3']);
  await expect(page.getByRole('button', {name: 'Select rows'})).toBeHidden();

  await page.getByRole('button', {name: 'Status of Item 10'}).click();
  await expect(page.getByRole('menuitem', {name: 'Completed'})).toBeDisabled();
});
