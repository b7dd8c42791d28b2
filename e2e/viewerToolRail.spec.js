const {createSampleDrawings} = require('../dev/sampleDrawings');
const {signIn} = require('./support/account');
const {WINDOW_SIZES} = require('./support/browser');
const {importPdf, openDocument} = require('./support/documents');
const {expect, test} = require('./support/fixtures');
const {addPdfs, createProject} = require('./support/projects');
const {
  getSheetTransform,
  pinchSheet,
  waitForSheet,
} = require('./support/viewer');

test.beforeEach(async ({page, account}) => {
  await signIn(page, account);
  await importPdf(
    page,
    'Plans',
    await createSampleDrawings({sheetNumbers: ['A101']}),
  );
  await createProject(page, 'Clinic');
  await addPdfs(page, ['Plans']);
  await openDocument(page, 'Plans');
  await waitForSheet(page);
});

async function checkOutInViewer(page) {
  await page.getByRole('button', {name: 'Check out'}).click();
  await expect(page.getByRole('button', {name: 'Select'})).toBeVisible();
  await waitForSheet(page);
}

for (const sizeName of ['landscape', 'portrait']) {
  test.describe(sizeName, () => {
    test.use({viewport: WINDOW_SIZES[sizeName]});

    test('a zoomed-in sheet does not move when the tools appear', async ({
      page,
    }) => {
      await pinchSheet(page, [900, 700], 3);
      const transform = await getSheetTransform(page);

      await checkOutInViewer(page);

      await expect.poll(() => getSheetTransform(page)).toEqual(transform);
    });
  });
}
