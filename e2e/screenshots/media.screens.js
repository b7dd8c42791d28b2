import {createSampleDrawings} from '../../dev/sampleDrawings/index.js';
import {openSection, signIn} from '../support/account';
import {getButton} from '../support/buttons';
import {getEntry, importPdf, openDocument} from '../support/documents';
import {expect, test} from '../support/fixtures';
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
} from '../support/media';
import {dragFinger} from '../support/touch';
import {
  chooseTool,
  dragOnSheet,
  openInViewer,
  tapSheet,
  typeOnSheet,
  waitForSheet,
} from '../support/viewer';
import {setOnline} from '../support/network';

const createPlan = () => createSampleDrawings({sheetNumbers: ['A101']});
const createPhotos = count =>
  Promise.all(
    Array.from({length: count}, (_, index) => createSitePhoto(index)),
  );

test('attachments', async ({page, account, capture}) => {
  await openInViewer(page, account, await createPlan());
  await drawSelectedMarkup(page);
  await openAddMenu(page);
  await capture('media-sources');

  await pickFromMenu(page, 'Photo library', await createPhotos(1));
  await expect(getTile(page, 'Photo 1 of 1, Uploaded')).toBeVisible();
  await attachRecording(page);
  await expect(getTile(page, 'Video 2 of 2, Uploaded')).toBeVisible();
  await setOnline(page, false);
  await attachFiles(
    page,
    [
      await createSitePhoto(1, {width: 1200, height: 1600}),
      {
        name: 'Corner bead data sheet.txt',
        mimeType: 'text/plain',
        buffer: Buffer.from('Vinyl'),
      },
      {
        name: 'Stair.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('broken'),
      },
    ],
    'Files',
  );
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('media-strip');

  await getTile(page, 'Photo 1 of 4').click();
  await page
    .getByRole('textbox', {name: 'Caption'})
    .fill('Crack below the sill');
  await getButton(page, 'Draw').click();
  await dragOnSheet(page, [
    [130, 130],
    [255, 275],
  ]);
  await getButton(page, 'Text').last().click();
  await tapSheet(page, [40, 80]);
  await typeOnSheet(page, 'Patch and sand');
  await capture('media-drawing');

  await getButton(page, 'Done').click();
  await capture('media-sheet');

  await getButton(page, 'Full screen').click();
  await capture('media-full-screen');

  await getButton(page, 'Close').last().click();
  await getTile(getAttachmentsSheet(page), 'Video 2').click();
  await expect(getButton(page, 'Play video')).toBeInViewport({ratio: 1});
  await capture('media-sheet-video');
});

test('failed uploads and permissions', async ({page, account, capture}) => {
  await page.clock.install();
  await openInViewer(page, account, await createPlan());
  await drawSelectedMarkup(page);
  await denyCamera(page);
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Allow camera access')).toBeVisible();
  await capture('media-permission');
  await getButton(page, 'Not now').click();

  await failUploads(page);
  await attachFiles(page, await createPhotos(7));
  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(page.getByText('7 uploads failed').last()).toBeVisible({
      timeout: 500,
    });
  }).toPass({timeout: 20_000});
  await capture('media-failed');

  await getButton(page, 'Show all 7 attachments').click();
  await capture('media-sheet-failed');

  await page.reload();
  await openSection(page, 'Account');
  await getButton(page, 'Sign out').click();
  await capture('media-sign-out');
});

test('photos in Documents and the Image tool', async ({
  page,
  account,
  capture,
}) => {
  await signIn(page, account);
  await importPdf(page, 'Plans', await createPlan());
  await getButton(page, 'Add photos or videos').click();
  await pickFromMenu(page, 'Photo library', await createPhotos(3));
  await expect(getEntry(page, 'Site 3')).toBeVisible();
  await capture('media-documents');

  await openDocument(page, 'Site 2');
  await expect(page.getByRole('img', {name: 'Photo 2 of 3'})).toBeVisible();
  await capture('media-document-open');
  await getButton(page, 'Close').click();

  await openDocument(page, 'Plans');
  await waitForSheet(page);
  await chooseTool(page, 'Image');
  await capture('media-image-sources');

  await getMenuItem(page, 'Documents').click();
  await page.getByRole('checkbox', {name: 'Site 1'}).click();
  await capture('media-document-chooser');

  await getButton(page, 'Add').click();
  await getButton(page, 'Crop').click();
  const {x, y} = await page
    .getByRole('slider', {name: 'Top left corner'})
    .boundingBox();
  await dragFinger(page, [
    [x + 22, y + 22],
    [x + 110, y + 60],
  ]);
  await capture('media-crop');

  await getButton(page, 'Done').click();
  await waitForSheet(page);
  await capture('media-image');
});
