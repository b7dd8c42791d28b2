import {createSampleDrawings} from '../dev/sampleDrawings/index.js';
import {createCornerPng} from '../test/export/sampleImages.js';
import {getButton} from './support/buttons';
import {getEntry} from './support/documents';
import {expect, test} from './support/fixtures';
import {
  getTile,
  pickFromMenu,
  pressShutter,
  readColorName,
  takePhoto,
} from './support/media';
import {countTouches, dragFinger} from './support/touch';
import {
  chooseTool,
  convertToWindow,
  openInViewer,
  tapSheet,
} from './support/viewer';

test.beforeEach(async ({page, account}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings({sheetNumbers: ['A601']}),
  );
});

test('a punch symbol with photo and comment takes 5 touches, and at most 4 on repeat', async ({
  page,
}) => {
  const comment = page.getByRole('textbox', {name: 'Comment'});

  async function recordItem(point, text) {
    await tapSheet(page, point);
    await takePhoto(page);
    await expect(getTile(page, 'Photo 1 of 1')).toBeVisible();
    await expect(comment).toBeFocused();
    await page.keyboard.type(text);
    await expect(comment).toHaveValue(text);
  }

  const firstCount = await countTouches(page, async () => {
    await chooseTool(page, 'Symbols');
    await page.getByRole('button', {name: 'Drywall'}).first().click();
    await recordItem([400, 500], 'Cracked bead');
  });
  const repeatCount = await countTouches(page, () =>
    recordItem([800, 800], 'Nail pops'),
  );

  expect(firstCount).toBe(5);
  expect(repeatCount).toBeLessThanOrEqual(4);
});

test('the Media tool places a marker with its photo', async ({page}) => {
  await chooseTool(page, 'Media');
  await tapSheet(page, [700, 500]);
  await pressShutter(page);

  await expect(getTile(page, 'Photo 1 of 1')).toBeVisible();
});

test('cancelling the Media tool’s camera leaves no marker', async ({page}) => {
  await chooseTool(page, 'Media');
  await tapSheet(page, [700, 500]);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await expect(getEntry(page, 'Plans')).toContainText('no markups');
});

test('the Image tool keeps transparency, and cropping removes only what is cut off', async ({
  page,
}) => {
  // The image is 250 x 187.5 pt about the page centre (864, 648); its top left quarter is red.
  async function readSheetColor(point) {
    const [[x, y]] = await convertToWindow(page, [point]);
    return readColorName(
      await page.screenshot({clip: {x, y, width: 1, height: 1}}),
      [0, 0],
    );
  }
  await chooseTool(page, 'Image');
  await pickFromMenu(page, 'Files', [
    {name: 'Logo.png', mimeType: 'image/png', buffer: await createCornerPng()},
  ]);
  await expect.poll(() => readSheetColor([770, 600])).toBe('red');
  expect(await readSheetColor([930, 700])).toBe('other');

  await getButton(page, 'Crop').click();
  const {x, y} = await page
    .getByRole('slider', {name: 'Top left corner'})
    .boundingBox();
  await dragFinger(page, [
    [x + 22, y + 22],
    [x + 200, y + 22],
  ]);
  await getButton(page, 'Done').click();

  await expect.poll(() => readSheetColor([770, 600])).toBe('other');
  expect(await readSheetColor([845, 600])).toBe('red');
});
