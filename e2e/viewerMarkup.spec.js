import {PDFDocument} from 'pdf-lib';
import {importPdf, openDocument} from './support/documents';
import {expect, test} from './support/fixtures';
import {findColorCenter} from './support/pixels';
import {shareAndReadAnnotations} from './support/sharedPdf';
import {countTouches} from './support/touch';
import {
  chooseTool,
  convertToWindow,
  dragOnSheet,
  getSheet,
  getSheetTransform,
  openInViewer,
  tapSheet,
  typeOnSheet,
  waitForSheet,
  waitUntilSaved,
} from './support/viewer';
import {setOnline} from './support/network';

const BLANK_POINT = [60, 1100];

async function createBlankPdf() {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.addPage([1728, 1296]);
  return pdfDocument.save();
}

const getTextField = page => page.getByRole('textbox', {name: 'Markup text'});

function pressSelectionAction(page, name) {
  return page
    .getByRole('toolbar', {name: 'Selection'})
    .getByRole('button', {name, exact: true})
    .click();
}

async function chooseFromSelectionMenu(page, name) {
  await pressSelectionAction(page, 'More actions');
  await page.getByRole('menuitem', {name, exact: true}).click();
  await expect(page.getByRole('menu')).toBeHidden();
}

async function drawRectangle(page, points) {
  await chooseTool(page, 'Shapes', 'Rectangle');
  await dragOnSheet(page, points);
}

async function hasInkAt(page, point) {
  const [windowPoint] = await convertToWindow(page, [point]);
  return (await findColorCenter(page, 'red', windowPoint, 8)) !== null;
}

test.beforeEach(async ({page, account}) => {
  await openInViewer(page, account, await createBlankPdf());
});

test('each first tool draws a markup that survives an offline restart and is shared', async ({
  page,
}) => {
  await chooseTool(page, 'Pen');
  await dragOnSheet(page, [
    [400, 300],
    [480, 340],
    [560, 300],
  ]);
  await chooseTool(page, 'Cloud', 'Cloud');
  await dragOnSheet(page, [
    [700, 280],
    [900, 400],
  ]);
  await chooseTool(page, 'Arrow');
  await dragOnSheet(page, [
    [400, 500],
    [560, 560],
  ]);
  await drawRectangle(page, [
    [700, 500],
    [900, 620],
  ]);
  await chooseTool(page, 'Shapes', 'Ellipse');
  await dragOnSheet(page, [
    [400, 700],
    [560, 820],
  ]);
  await chooseTool(page, 'Arrow', 'Polyline');
  await tapSheet(page, [700, 700], [800, 820], [900, 700]);
  await page.getByRole('button', {name: 'Finish'}).click();
  await chooseTool(page, 'Text');
  await tapSheet(page, [400, 950]);
  await typeOnSheet(page, 'Verify on site');
  await waitUntilSaved(page);

  await setOnline(page, false);
  await page.reload();
  await openDocument(page, 'Plans');
  await waitForSheet(page);

  await expect(getSheet(page).getByText('Verify on site')).toBeVisible();
  for (const point of [
    [400, 300],
    [700, 340],
    [480, 530],
    [700, 560],
    [400, 760],
    [800, 820],
  ]) {
    expect(await hasInkAt(page, point), `ink at ${point}`).toBe(true);
  }
  const [annotations] = await shareAndReadAnnotations(page);
  expect(annotations.map(({subtype}) => subtype)).toEqual([
    'Ink',
    'Polygon',
    'Line',
    'Square',
    'Circle',
    'PolyLine',
    'FreeText',
  ]);
});

test('leaving the document keeps an unfinished polygon', async ({page}) => {
  await chooseTool(page, 'Shapes', 'Polygon');
  await tapSheet(page, [500, 400], [900, 400], [900, 700]);

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await openDocument(page, 'Plans');

  await expect.poll(() => hasInkAt(page, [700, 400])).toBe(true);
});

test('a cloud with a note takes 3 touches', async ({page}) => {
  const touchCount = await countTouches(page, async () => {
    await chooseTool(page, 'Cloud');
    await dragOnSheet(page, [
      [600, 500],
      [800, 650],
    ]);
    await expect(getTextField(page)).toBeFocused();
    await page.keyboard.type('Door swings the wrong way');
    await tapSheet(page, BLANK_POINT);
    await expect(getTextField(page)).toBeHidden();
  });

  await expect(
    getSheet(page).getByText('Door swings the wrong way'),
  ).toBeVisible();
  expect(touchCount).toBe(3);
});

test('each repeat of a punch symbol takes 1 touch', async ({page}) => {
  await chooseTool(page, 'Symbols');
  await page.getByRole('button', {name: 'Drywall', exact: true}).click();
  await tapSheet(page, [400, 400]);

  const touchCount = await countTouches(page, async () => {
    await tapSheet(page, [700, 400]);
    await tapSheet(page, [1000, 400]);
  });

  await expect(page.getByRole('region', {name: 'Drywall 3'})).toBeVisible();
  expect(touchCount).toBe(2);
});

test('a text tool leaves no markup when nothing is typed', async ({page}) => {
  await chooseTool(page, 'Text');
  await tapSheet(page, [600, 500]);
  await expect(getTextField(page)).toBeFocused();

  await typeOnSheet(page, '');

  await expect(page.getByRole('button', {name: 'Undo'})).toBeDisabled();
});

test('a move is one undo step', async ({page}) => {
  await drawRectangle(page, [
    [500, 400],
    [700, 600],
  ]);
  await dragOnSheet(page, [
    [600, 500],
    [800, 700],
    [900, 800],
  ]);
  await tapSheet(page, BLANK_POINT);
  await expect.poll(() => hasInkAt(page, [800, 800])).toBe(true);

  await page.getByRole('button', {name: 'Undo'}).click();

  await expect.poll(() => hasInkAt(page, [500, 500])).toBe(true);
});

test('a locked markup does not move', async ({page}) => {
  await drawRectangle(page, [
    [500, 400],
    [700, 600],
  ]);
  await chooseFromSelectionMenu(page, 'Lock');

  await dragOnSheet(page, [
    [600, 500],
    [680, 500],
  ]);
  await tapSheet(page, BLANK_POINT);

  await expect.poll(() => hasInkAt(page, [500, 500])).toBe(true);
});

test('copied markups paste into another document', async ({page}) => {
  await drawRectangle(page, [
    [500, 400],
    [600, 500],
  ]);
  await pressSelectionAction(page, 'Duplicate');
  await chooseFromSelectionMenu(page, 'Select more');
  await dragOnSheet(page, [
    [400, 300],
    [800, 700],
  ]);
  await expect(page.getByText('2 selected')).toBeVisible();
  await chooseFromSelectionMenu(page, 'Copy');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await importPdf(page, 'Revision', await createBlankPdf());
  await openDocument(page, 'Revision');
  await page.getByRole('button', {name: 'Paste'}).click();

  expect((await shareAndReadAnnotations(page)).flat()).toHaveLength(2);
});

test('the details panel moves the drawing only to keep the selection visible', async ({
  page,
}) => {
  const before = await getSheetTransform(page);
  const panel = page.getByRole('region', {name: 'Rectangle'});

  await drawRectangle(page, [
    [500, 400],
    [700, 600],
  ]);
  await expect(panel).toBeVisible();
  expect(await getSheetTransform(page)).toEqual(before);

  await drawRectangle(page, [
    [1400, 400],
    [1600, 600],
  ]);
  await expect(panel).toBeVisible();
  const {x: panelLeft} = await panel.boundingBox();
  await expect
    .poll(async () => (await convertToWindow(page, [[1600, 600]]))[0][0])
    .toBeLessThan(panelLeft);
});

test('a save that fails on a full device is shown, and a retry stores the markup', async ({
  page,
}) => {
  await page.evaluate(() => window.keelmarkPreview.setStorageFull(true));
  await drawRectangle(page, [
    [500, 400],
    [700, 600],
  ]);
  const retryButton = page.getByRole('button', {
    name: 'Not saved — tap to retry',
  });
  await expect(retryButton).toBeVisible();

  await retryButton.evaluate(button => {
    window.keelmarkPreview.setStorageFull(false);
    button.click();
  });
  await waitUntilSaved(page);
  await page.reload();
  await openDocument(page, 'Plans');

  await expect.poll(() => hasInkAt(page, [500, 500])).toBe(true);
});
