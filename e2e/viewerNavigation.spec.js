import {createSampleDrawings} from '../dev/sampleDrawings/index.js';
import {WINDOW_SIZES} from './support/browser';
import {openDocument} from './support/documents';
import {expect, test} from './support/fixtures';
import {findColorCenter} from './support/pixels';
import {shareAndReadAnnotations} from './support/sharedPdf';
import {dispatchTouch, dragStylus} from './support/touch';
import {
  chooseTool,
  convertToWindow,
  dragOnSheet,
  dragStylusOnSheet,
  getSheet,
  getSheetTransform,
  openInViewer,
  pinchSheet,
  tapSheet,
  waitForSheet,
} from './support/viewer';

const ELEVATION_MARKER = [918, 1053];

const expectSheet = (page, label) =>
  expect(getSheet(page)).toHaveAccessibleName(`Sheet ${label}`);

test.beforeEach(async ({page, account}) => {
  await openInViewer(page, account, await createSampleDrawings());
});

test('a document reopens at the sheet and view where it was left', async ({
  page,
}) => {
  await page.getByRole('button', {name: 'Go to page'}).click();
  await page.getByRole('searchbox').fill('e-101');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pinchSheet(page, [600, 500], 4);
  const {left, top, scale} = await getSheetTransform(page);

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await openDocument(page, 'Plans');

  await expectSheet(page, 'E101');
  expect(await getSheetTransform(page)).toEqual({
    left,
    top,
    scale: expect.closeTo(scale),
  });
});

test('a docked panel leaves the whole sheet in view in portrait', async ({
  page,
}) => {
  await page.setViewportSize(WINDOW_SIZES.portrait);
  await page.getByRole('button', {name: 'Next page'}).click();
  await waitForSheet(page);

  await page.getByRole('button', {name: 'Bookmarks'}).click();

  const dock = await page
    .getByRole('slider', {name: 'Resize panel'})
    .boundingBox();
  await expect
    .poll(async () => {
      const {y, height} = await page.getByTestId('sheet-page').boundingBox();
      return y + height;
    })
    .toBeLessThanOrEqual(dock.y + 1);
});

test('closing a docked panel returns the sheet to the centre', async ({
  page,
}) => {
  await page.setViewportSize(WINDOW_SIZES.portrait);
  await page.getByRole('button', {name: 'Next page'}).click();
  await waitForSheet(page);
  const getTop = async () => (await getSheetTransform(page)).top;
  const centeredTop = await getTop();
  await page.getByRole('button', {name: 'Bookmarks'}).click();
  await expect.poll(getTop).toBeLessThan(centeredTop);

  await page.getByRole('button', {name: 'Close', exact: true}).click();

  await expect.poll(getTop).toBeCloseTo(centeredTop, 0);
});

test('opening Stamps deactivates the pen', async ({page}) => {
  await chooseTool(page, 'Pen');

  await chooseTool(page, 'Stamp');

  await expect(page.getByRole('toolbar', {name: 'Tool options'})).toBeHidden();
});

test('a swipe across the whole sheet turns the page', async ({page}) => {
  await dragOnSheet(page, [
    [1400, 600],
    [200, 600],
  ]);

  await expectSheet(page, 'A102');
});

test('a link leads to its sheet and offers the way back', async ({page}) => {
  await tapSheet(page, ELEVATION_MARKER);
  await expectSheet(page, 'A201');

  await page.getByRole('button', {name: 'Back to A101'}).click();

  await expectSheet(page, 'A101');
});

test('a double tap zooms in about the tapped point', async ({page}) => {
  const before = await getSheetTransform(page);
  const [[x, y]] = await convertToWindow(page, [[400, 1000]]);

  await page.mouse.dblclick(x, y);

  await expect
    .poll(async () => (await getSheetTransform(page)).scale)
    .toBeCloseTo(before.scale * 3);
  const [[zoomedX, zoomedY]] = await convertToWindow(page, [[400, 1000]]);
  expect(Math.hypot(zoomedX - x, zoomedY - y)).toBeLessThan(3);
});

test('a second finger cancels the stroke just begun', async ({page}) => {
  await chooseTool(page, 'Pen');

  await dispatchTouch(page, 'touchStart', [[500, 400]]);
  await dispatchTouch(page, 'touchMove', [[540, 400]]);
  await expect(page.getByTestId('draft-layer')).toBeVisible();
  await dispatchTouch(page, 'touchStart', [
    [540, 400],
    [700, 400],
  ]);
  await dispatchTouch(page, 'touchEnd', []);

  await expect(page.getByTestId('draft-layer')).toBeHidden();
  await expect(page.getByRole('button', {name: 'Undo'})).toBeDisabled();
});

test.describe('once a stylus has been used', () => {
  test.beforeEach(async ({page}) => {
    await dragStylusOnSheet(page, [
      [500, 400],
      [600, 500],
    ]);
    await chooseTool(page, 'Pen', 'Pen');
  });

  test('fault case 14: a resting palm neither draws nor moves the sheet', async ({
    page,
  }) => {
    const before = await getSheetTransform(page);

    await dispatchTouch(page, 'touchStart', [[900, 600]]);
    await dragStylus(page, [
      [500, 400],
      [700, 400],
    ]);
    await dispatchTouch(page, 'touchMove', [[920, 600]]);
    await dispatchTouch(page, 'touchEnd', []);

    expect(await getSheetTransform(page)).toEqual(before);
    expect(await findColorCenter(page, 'red', [600, 400], 150)).toEqual([
      expect.closeTo(600, 0),
      expect.closeTo(400, 0),
    ]);
    expect((await shareAndReadAnnotations(page)).flat()).toHaveLength(1);
  });

  test('a finger pans instead of drawing', async ({page}) => {
    const before = await getSheetTransform(page);

    await dragOnSheet(page, [
      [800, 600],
      [900, 600],
    ]);

    await waitForSheet(page);
    expect((await getSheetTransform(page)).left).toBeGreaterThan(
      before.left + 40,
    );
    await expect(page.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });
});
