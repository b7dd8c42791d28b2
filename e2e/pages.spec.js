import {PDFDocument, StandardFonts} from 'pdf-lib';
import {createSampleDrawings} from '../dev/sampleDrawings/index.js';
import {getButton} from './support/buttons';
import {getEntry, openDocument} from './support/documents';
import {expect, test} from './support/fixtures';
import {
  addBookmark,
  choosePageAction,
  getPagesScreen,
  getTile,
  openBookmarks,
  openPagesScreen,
  openSearch,
  savePages,
  togglePage,
} from './support/pages';
import {dragItemBefore} from './support/tools';
import {dispatchTouch} from './support/touch';
import {
  chooseTool,
  convertToWindow,
  dragOnSheet,
  getSheet,
  openInViewer,
  waitForSheet,
} from './support/viewer';
import {setOnline} from './support/network';

const createThreeSheets = () =>
  createSampleDrawings({sheetNumbers: ['A101', 'A102', 'A201']});

/** Pages of 400 x 300 pt, each with "Sheet N" at (50, 200). */
async function createNumberedPages(pageCount, rotation = 0) {
  const pdfDocument = await PDFDocument.create();
  const font = await pdfDocument.embedFont(StandardFonts.Helvetica);
  for (let number = 1; number <= pageCount; number += 1) {
    const sheet = pdfDocument.addPage([400, 300]);
    sheet.setRotation({type: 'degrees', angle: rotation});
    sheet.drawText(`Sheet ${number}`, {font, size: 12, x: 50, y: 200});
  }
  return pdfDocument.save();
}

async function expectSheet(page, label, position) {
  await expect(getSheet(page)).toHaveAccessibleName(`Sheet ${label}`);
  await expect(getButton(page, 'Go to page')).toContainText(position);
}

test('acceptance 12: rotating, moving and deleting pages shows in the Viewer and the page count', async ({
  page,
  account,
}) => {
  await openInViewer(page, account, await createThreeSheets());
  await openPagesScreen(page);
  const screen = getPagesScreen(page);

  await togglePage(page, 2);
  await choosePageAction(page, 'Rotate right');
  await dragItemBefore(page, getTile(screen, 2), getTile(screen, 1));
  await choosePageAction(page, 'Deselect');
  await togglePage(page, 3);
  await choosePageAction(page, 'Delete');
  await getButton(
    page.getByRole('dialog', {name: 'Delete this page?'}),
    'Delete',
  ).click();
  await savePages(page);

  await expectSheet(page, 'A101', '2 of 2');
  await getButton(page, 'Previous page').click();
  await expectSheet(page, 'A102', '1 of 2');
  const {width, height} = await page.getByTestId('sheet-page').boundingBox();
  expect(width / height).toBeCloseTo(1296 / 1728, 1);
  await page.reload();
  await expect(getEntry(page, 'Plans')).toContainText('2 sheets');
});

test('deleting a page names its markups, and discarding keeps both', async ({
  page,
  account,
}) => {
  await openInViewer(page, account, await createThreeSheets());
  await chooseTool(page, 'Arrow');
  await dragOnSheet(page, [
    [400, 400],
    [700, 600],
  ]);
  await openPagesScreen(page);

  await togglePage(page, 1);
  await choosePageAction(page, 'Delete');
  await expect(page.getByText('1 markup on it will be deleted')).toBeVisible();
  await getButton(
    page.getByRole('dialog', {name: 'Delete this page?'}),
    'Delete',
  ).click();
  await getButton(page, 'Discard').click();
  await getButton(
    page.getByRole('dialog', {name: 'Discard page changes?'}),
    'Discard',
  ).click();

  await expect(getTile(page, 1)).toContainText('1 markup');
  await expect(getTile(page, 3)).toBeVisible();
});

test('the last page cannot be deleted', async ({page, account}) => {
  await openInViewer(page, account, await createNumberedPages(1));
  await openPagesScreen(page);

  await togglePage(page, 1);
  await choosePageAction(page, 'Delete');

  await expect(
    page.getByText('A document needs at least one page'),
  ).toBeVisible();
});

test('a page held at the edge scrolls to the end of a long set', async ({
  page,
  account,
}) => {
  await openInViewer(page, account, await createNumberedPages(72));
  await openPagesScreen(page);
  const start = await getTile(page, 1).boundingBox();
  await page.mouse.move(600, 400);
  await page.mouse.wheel(0, start.height * 4);
  await expect(getTile(page, 21)).toBeInViewport({ratio: 1});
  const {x, y} = await getTile(page, 21).boundingBox();
  await togglePage(page, 21);

  await dispatchTouch(page, 'touchStart', [[x + 60, y + 60]]);
  await expect(page.getByTestId('dragged-item')).toBeVisible();
  await dispatchTouch(page, 'touchMove', [[x + 90, y + 60]]);
  await dispatchTouch(page, 'touchMove', [[1140, 745]]);
  await expect(getTile(page, 72)).toBeInViewport({ratio: 1});
  await dispatchTouch(page, 'touchEnd', []);

  await expect(
    page.getByRole('checkbox', {name: 'Select page 72'}),
  ).toBeChecked();
});

test('inserts a page from a file', async ({page, account}) => {
  await openInViewer(page, account, await createNumberedPages(1));
  const buffer = Buffer.from(await createThreeSheets());
  await openPagesScreen(page);

  await choosePageAction(page, 'Insert', 'Pages from another PDF');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name: 'Choose from Files'}).click(),
  ]);
  await chooser.setFiles({
    name: 'Addendum.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await getTile(page.getByRole('dialog', {name: 'Addendum'}), 3).click();
  await getButton(page, 'Insert 1 page').click();
  await savePages(page);

  await getButton(page, 'Next page').click();
  await expectSheet(page, 'A201', '2 of 2');
});

test('a bookmark added offline leads to its page after a restart', async ({
  page,
  account,
}) => {
  await openInViewer(page, account, await createNumberedPages(3));
  await setOnline(page, false);
  await getButton(page, 'Next page').click();
  await openBookmarks(page);
  await addBookmark(page, 'Stair detail');

  await page.reload();
  await openDocument(page, 'Plans');
  await getButton(page, 'Next page').click();
  await getButton(await openBookmarks(page), 'Stair detail').click();

  await expect(getSheet(page)).toHaveAccessibleName('Sheet 2');
});

test('Previous wraps to the last hit and highlights it on a rotated page', async ({
  page,
  account,
}) => {
  await openInViewer(page, account, await createNumberedPages(3, 90));
  const panel = await openSearch(page);

  await panel.getByRole('searchbox').fill('SHEET');
  await expect(panel.getByText('3 results')).toBeVisible();
  await getButton(panel, 'Previous result').click();

  await expect(getSheet(page)).toHaveAccessibleName('Sheet 3');
  await waitForSheet(page);
  // "Sheet" covers about (50, 200) to (81, 209) in user space, and a rotation of 90° swaps x and y.
  const [[centerX, centerY]] = await convertToWindow(page, [[204.3, 65.7]]);
  const {x, y, width, height} = await page
    .getByTestId('current-highlight')
    .boundingBox();
  expect(
    Math.hypot(x + width / 2 - centerX, y + height / 2 - centerY),
  ).toBeLessThan(4);
});

test('the PDF worker’s page cannot reach the network', async ({
  page,
  baseURL,
}) => {
  await page.goto('/');
  const script = page
    .getByTitle('PDF worker')
    .contentFrame()
    .locator('body script');

  const directive = await script.evaluate(
    (element, url) =>
      new Promise(resolve => {
        document.addEventListener('securitypolicyviolation', event =>
          resolve(event.effectiveDirective),
        );
        fetch(url, {mode: 'no-cors'}).then(
          () => resolve('none'),
          () => null,
        );
      }),
    baseURL,
  );

  expect(directive).toBe('connect-src');
});
