const {readFile} = require('node:fs/promises');
const {createSampleDrawings} = require('../dev/sampleDrawings');
const {openSection, signIn} = require('./support/account');
const {getButton} = require('./support/buttons');
const {expect, test} = require('./support/fixtures');
const {
  chooseSetAction,
  dragItemBefore,
  getSwatch,
  pickTextFile,
} = require('./support/tools');
const {chooseTool, dragOnSheet, openInViewer} = require('./support/viewer');

async function openToolCollection(page, account) {
  await signIn(page, account);
  await openSection(page, 'Tools');
}

test('acceptance 6: a cloud saved as a tool returns with the same style after export, delete and import', async ({
  page,
  account,
}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings({sheetNumbers: ['A101']}),
  );
  await chooseTool(page, 'Cloud', 'Cloud');
  await dragOnSheet(page, [
    [300, 300],
    [600, 480],
  ]);
  await page.getByRole('tab', {name: 'Style'}).click();
  await getSwatch(page, 'Colour', 'Purple').click();
  await getSwatch(page, 'Fill', 'Yellow').click();
  await page.getByRole('tab', {name: 'Dashed'}).click();
  await getButton(page, 'Save as tool').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('RFI cloud');
  await getButton(page, 'Save').click();

  await chooseTool(page, 'My tools');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseSetAction(page, 'My tools', 'Export set'),
  ]);
  await chooseSetAction(page, 'My tools', 'Delete set');
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getButton(page, 'RFI cloud')).toBeHidden();

  await getButton(page, 'Add a set').click();
  await pickTextFile(
    page,
    () => page.getByRole('menuitem', {name: 'Import set'}).click(),
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
  await getButton(page, 'RFI cloud').click();
  await dragOnSheet(page, [
    [300, 600],
    [600, 780],
  ]);

  await getButton(page, 'Details').click();
  await page.getByRole('tab', {name: 'Style'}).click();
  await expect(getSwatch(page, 'Colour', 'Purple')).toBeChecked();
  await expect(getSwatch(page, 'Fill', 'Yellow')).toBeChecked();
  await expect(
    page.getByRole('tab', {name: 'Dashed', selected: true}),
  ).toBeVisible();
});

test('a tool dragged to another set is there after a restart', async ({
  page,
  account,
}) => {
  await openToolCollection(page, account);
  const tiles = page.getByRole('button', {
    name: /^(Final clean|Revision|Patch wall|Question)$/,
  });
  const expectedOrder = [/Final clean/, /Revision/, /Patch wall/, /Question/];

  await dragItemBefore(
    page,
    getButton(page, 'Patch wall'),
    getButton(page, 'Question'),
  );
  await expect(tiles).toHaveText(expectedOrder);
  await page.reload();
  await openSection(page, 'Tools');

  await expect(tiles).toHaveText(expectedOrder);
});

test('a built-in symbol can be copied into a set and edited with a live preview', async ({
  page,
  account,
}) => {
  await openToolCollection(page, account);
  await getButton(page, 'New tool in Punch walk').click();
  await getButton(page, 'Drywall').click();

  await page.getByRole('textbox', {name: 'Code'}).fill('RF');
  await expect(page.getByRole('img', {name: 'Preview'})).toContainText('RF');
  await page.getByRole('textbox', {name: 'Name'}).fill('Roofing');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Roofing')).toContainText('RF');
});

test('a deleted tool returns with Undo', async ({page, account}) => {
  await openToolCollection(page, account);
  await getButton(page, 'Revision').click();
  await getButton(page, 'Delete tool').click();
  await expect(getButton(page, 'Revision')).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Revision')).toBeVisible();
});

test('closing the editor asks before discarding a change', async ({
  page,
  account,
}) => {
  await openToolCollection(page, account);
  await getButton(page, 'Revision').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Revision B');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue(
    'Revision B',
  );
});
