import {readFile} from 'node:fs/promises';
import {createSampleDrawings} from '../dev/sampleDrawings/index.js';
import {createCornerJpeg} from '../test/export/sampleImages.js';
import {openSection, submitSignIn} from './support/account';
import {WINDOW_SIZES} from './support/browser';
import {getButton} from './support/buttons';
import {getEntry, openDocument} from './support/documents';
import {expect, test} from './support/fixtures';
import {
  attachFiles,
  attachRecording,
  createSitePhoto,
  denyCamera,
  drawSelectedMarkup,
  failUploads,
  getAttachmentsSheet,
  getMenuItem,
  getTile,
  openAddMenu,
  pickFromMenu,
  readColorName,
  takePhoto,
} from './support/media';
import {dragItemBefore} from './support/tools';
import {dragFinger, pinchFingers} from './support/touch';
import {
  dragOnSheet,
  openInViewer,
  tapSheet,
  waitForSheet,
} from './support/viewer';
import {setOnline} from './support/network';

const SMALL_SIZE = {width: 80, height: 60};

const createFile = (name, buffer) => ({name, mimeType: 'image/jpeg', buffer});
const createSmallPhotos = count =>
  Promise.all(
    Array.from({length: count}, (_, index) =>
      createSitePhoto(index, SMALL_SIZE),
    ),
  );
const getSlide = (page, name) => page.getByRole('img', {name}).last();

async function shareVersion(page, version) {
  await getButton(getAttachmentsSheet(page), 'Share').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getMenuItem(page, version).click(),
  ]);
  return readFile(await download.path());
}

test.beforeEach(async ({page, account}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings({sheetNumbers: ['A601']}),
  );
});

test.describe('on a selected markup', () => {
  test.beforeEach(({page}) => drawSelectedMarkup(page));

  test('acceptance 5: three photos are queued offline and upload when online', async ({
    page,
  }) => {
    await setOnline(page, false);
    await takePhoto(page);
    await takePhoto(page);
    await attachFiles(page, await createSmallPhotos(1));
    await getTile(page, 'Photo 3 of 3').click();
    const sheet = getAttachmentsSheet(page);

    await expect(sheet.getByText('3 of 3')).toBeVisible();
    await expect(getTile(sheet, 'Photo . of 3, Queued')).toHaveCount(3);

    await setOnline(page, true);

    await expect(getTile(sheet, 'Photo . of 3, Uploaded')).toHaveCount(3);
  });

  test('fault case 11: the carousel shows EXIF orientation 6 as 3:4, red at the top right', async ({
    page,
  }) => {
    await attachFiles(page, [
      createFile('Sideways.jpg', await createCornerJpeg(6)),
    ]);
    await getTile(page, 'Photo 1 of 1').click();
    const slide = getSlide(page, 'Photo 1 of 1');

    const {width, height} = await slide.boundingBox();
    expect(width / height).toBeCloseTo(3 / 4, 2);
    await expect
      .poll(async () => readColorName(await slide.screenshot(), [0.75, 0.25]))
      .toBe('red');
  });

  test('fault case 13: signing out names 80 pending photos and keeps them', async ({
    page,
    account,
  }) => {
    await setOnline(page, false);
    await attachFiles(page, await createSmallPhotos(80));
    await expect(getButton(page, 'Show all 80 attachments')).toBeVisible({
      timeout: 60_000,
    });
    await getButton(page, 'Back').click();
    await openSection(page, 'Account');
    await getButton(page, 'Sign out').click();

    await expect(
      page.getByText('80 photos and files haven’t been uploaded'),
    ).toBeVisible();

    await getButton(page.getByRole('dialog'), 'Sign out').click();
    await setOnline(page, true);
    await submitSignIn(page, account);
    await openDocument(page, 'Plans');
    await waitForSheet(page);
    await tapSheet(page, [500, 450]);

    await expect(getButton(page, 'Show all 80 attachments')).toBeVisible();
  });

  test('Retry all uploads the photos that failed', async ({page}) => {
    await page.clock.install();
    const restoreUploads = await failUploads(page);
    await attachFiles(page, await createSmallPhotos(2));
    await expect(async () => {
      await page.clock.fastForward(20_000);
      expect(await page.getByText('failed — tap to retry').count()).toBe(2);
    }).toPass({intervals: [200], timeout: 20_000});

    await restoreUploads();
    await getButton(page, 'Retry all').last().click();

    await expect(getTile(page, 'Photo . of 2, Uploaded')).toHaveCount(2);
  });

  test('a denied camera is explained with a link to Settings', async ({
    page,
  }) => {
    await denyCamera(page);

    await getButton(page, 'Take photo').click();

    await expect(
      getButton(
        page.getByRole('dialog', {name: 'Allow camera access'}),
        'Open Settings',
      ),
    ).toBeVisible();
  });

  test('a caption follows its photo through reordering, deletion and Undo', async ({
    page,
  }) => {
    await attachFiles(page, await createSmallPhotos(3));
    await getTile(page, 'Photo 3 of 3').click();
    const sheet = getAttachmentsSheet(page);
    const caption = sheet.getByRole('textbox', {name: 'Caption'});
    await caption.fill('Sill');

    await dragItemBefore(
      page,
      getTile(sheet, 'Photo 3'),
      getTile(sheet, 'Photo 1'),
    );
    await expect(sheet.getByText('1 of 3')).toBeVisible();
    await getButton(sheet, 'Delete').click();
    await expect(sheet.getByText('1 of 2')).toBeVisible();
    await getButton(page.getByRole('status'), 'Undo').click();

    await expect(sheet.getByText('1 of 3')).toBeVisible();
    await expect(caption).toHaveValue('Sill');
  });

  test('full screen zooms a photo, swipes to a video and plays it', async ({
    page,
  }) => {
    await attachFiles(page, await createSmallPhotos(1));
    await attachRecording(page);
    await getTile(page, 'Photo 1 of 2').click();
    await getSlide(page, 'Photo 1 of 2').tap();
    const viewer = page.getByRole('dialog', {name: 'Full screen'});
    const getPhotoWidth = async () =>
      (await getSlide(viewer, 'Photo 1 of 2').boundingBox()).width;
    const fittedWidth = await getPhotoWidth();

    await pinchFingers(page, [600, 400], 3);
    await expect.poll(getPhotoWidth).toBeGreaterThan(fittedWidth * 1.5);
    await pinchFingers(page, [600, 400], 0.1);
    await dragFinger(page, [
      [900, 300],
      [300, 300],
    ]);
    await expect(viewer.getByText(/^2 of 2/)).toBeVisible();
    await getButton(viewer, 'Play video').click();

    await expect
      .poll(() => viewer.locator('video').evaluate(video => video.currentTime))
      .toBeGreaterThan(0);
  });

  test('a drawing is in the shared photo, and the original is kept', async ({
    page,
  }) => {
    await attachFiles(page, [await createSitePhoto(0)]);
    await getTile(page, 'Photo 1 of 1').click();
    await getButton(page, 'Draw').click();
    // The photo's page is 600 x 450.
    await dragOnSheet(page, [
      [320, 360],
      [580, 360],
    ]);
    await getButton(page, 'Done').click();

    const arrowPoint = [0.75, 0.8];
    expect(
      await readColorName(await shareVersion(page, 'With drawing'), arrowPoint),
    ).toBe('red');
    expect(
      await readColorName(
        await shareVersion(page, 'Original photo'),
        arrowPoint,
      ),
    ).toBe('other');
  });

  test('rotating the tablet keeps the Attachments sheet open', async ({
    page,
  }) => {
    await attachFiles(page, await createSmallPhotos(1));
    await getTile(page, 'Photo 1 of 1').click();

    await page.setViewportSize(WINDOW_SIZES.portrait);

    await expect
      .poll(async () => (await getAttachmentsSheet(page).boundingBox()).x)
      .toBeLessThan(100);
  });

  test('a photo in Documents can be attached', async ({page}) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Add photos or videos').click();
    await pickFromMenu(page, 'Files', await createSmallPhotos(1));
    await expect(getEntry(page, 'Site 1')).toBeVisible();
    await openDocument(page, 'Plans');
    await waitForSheet(page);
    await tapSheet(page, [500, 450]);

    await openAddMenu(page);
    await getMenuItem(page, 'Documents').click();
    await page.getByRole('checkbox', {name: 'Site 1'}).click();
    await getButton(page, 'Add').click();

    await expect(getTile(page, 'Photo 1 of 1')).toBeVisible();
  });
});
