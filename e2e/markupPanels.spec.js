const {createSampleDrawings} = require('../dev/sampleDrawings');
const {getButton} = require('./support/buttons');
const {openDocument} = require('./support/documents');
const {expect, test} = require('./support/fixtures');
const {getSwatch, pickTextFile} = require('./support/tools');
const {countTouches} = require('./support/touch');
const {
  chooseTool,
  dragOnSheet,
  getSheet,
  openInViewer,
  tapSheet,
  waitForSheet,
  waitUntilSaved,
} = require('./support/viewer');

const PUNCH_POINT = [500, 400];

const getField = (page, name) => page.getByRole('textbox', {name, exact: true});

async function addPunchItem(page) {
  await chooseTool(page, 'Symbols');
  await getButton(page, 'Drywall').click();
  await tapSheet(page, PUNCH_POINT);
  await expect(page.getByRole('region', {name: 'Drywall 1'})).toBeVisible();
}

test.beforeEach(async ({page, account}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings({sheetNumbers: ['A101']}),
  );
});

test('each repeat of a punch symbol takes one touch and the next number', async ({
  page,
}) => {
  await addPunchItem(page);

  const touchCount = await countTouches(page, () =>
    tapSheet(page, [300, 600], [600, 600]),
  );

  await expect(page.getByRole('region', {name: 'Drywall 3'})).toBeVisible();
  await expect(page.getByText('Next no. 4')).toBeVisible();
  expect(touchCount).toBe(2);
});

test('a comment, status and reply survive a restart without being confirmed', async ({
  page,
}) => {
  await addPunchItem(page);
  await page.getByRole('radio', {name: 'Completed'}).click();
  await getField(page, 'Write a reply').fill('Done on Friday');
  await getButton(page, 'Send reply').click();
  await getField(page, 'Comment').pressSequentially('Cracked bead');
  await waitUntilSaved(page);

  await page.reload();
  await openDocument(page, 'Plans');
  await waitForSheet(page);
  await tapSheet(page, PUNCH_POINT);

  await expect(getField(page, 'Comment')).toHaveValue('Cracked bead');
  await expect(page.getByRole('radio', {name: 'Completed'})).toBeChecked();
  await expect(page.getByRole('list', {name: 'Replies'})).toContainText(
    'Done on Friday',
  );
});

test('a comment stops at 4,000 characters and shows a counter', async ({
  page,
}) => {
  await addPunchItem(page);
  await getField(page, 'Comment').fill('x'.repeat(3999));

  await getField(page, 'Comment').pressSequentially('yz');

  await expect(getField(page, 'Comment')).toHaveValue(`${'x'.repeat(3999)}y`);
  await expect(page.getByText('4000 / 4000')).toBeVisible();
});

test('selected markups become a symbol that can be placed', async ({page}) => {
  await chooseTool(page, 'Shapes', 'Ellipse');
  await dragOnSheet(page, [
    [300, 300],
    [420, 420],
  ]);
  await page.getByRole('tab', {name: 'Style'}).click();
  await getButton(page, 'Save as symbol').click();
  await getField(page, 'Name').fill('Core hole');
  await getButton(page, 'Save').click();

  await chooseTool(page, 'Symbols');
  await getButton(page, 'Core hole').click();
  await tapSheet(page, [600, 700]);

  await getButton(page, 'Details').click();
  await expect(page.getByRole('region', {name: 'Core hole'})).toBeVisible();
});

test('an SVG file becomes a symbol in the chosen colour', async ({page}) => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M2 22 12 2l10 20z"/></svg>';
  await chooseTool(page, 'Symbols');
  await pickTextFile(
    page,
    () => getButton(page, 'Import SVG symbol').click(),
    'Benchmark.SVG',
    svg,
  );
  await getSwatch(page, 'Colour', 'Teal').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Benchmark')).toBeVisible();

  await tapSheet(page, [600, 700]);

  await expect(
    getSheet(page).locator('path[fill="#0B7A70"]').first(),
  ).toBeVisible();
});

test('an own stamp shows its text and its author on the sheet', async ({
  page,
  account,
}) => {
  await chooseTool(page, 'Stamp');
  await getButton(page, 'New stamp').click();
  await getField(page, 'Stamp text').fill('Hold for RFI');
  await getButton(page, 'Create').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await tapSheet(page, [600, 700]);

  await expect(getSheet(page)).toContainText('HOLD FOR RFI');
  await expect(getSheet(page)).toContainText(account.displayName);
});

test('the tool editor keeps its input when the selection leaves the visible area', async ({
  page,
}) => {
  await chooseTool(page, 'Shapes', 'Ellipse');
  await dragOnSheet(page, [
    [300, 1000],
    [420, 1100],
  ]);
  await getButton(page, 'Save as tool').click();
  await getField(page, 'Name').fill('Core hole');

  await page.setViewportSize({width: 1194, height: 420});
  await waitForSheet(page);

  await expect(getField(page, 'Name')).toHaveValue('Core hole');
});
