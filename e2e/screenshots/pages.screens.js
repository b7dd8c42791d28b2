import {grayscale, PDFDocument, PDFName, PDFString} from 'pdf-lib';
import {createSampleDrawings} from '../../dev/sampleDrawings/index.js';
import {signIn} from '../support/account';
import {importPdf, openDocument} from '../support/documents';
import {expect, test} from '../support/fixtures';
import {
  choosePageAction,
  getPagesScreen,
  openBookmarks,
  openPagesScreen,
  openSearch,
  savePages,
  togglePage,
} from '../support/pages';
import {openInViewer, waitForSheet} from '../support/viewer';

async function createSignedScan() {
  const pdfDocument = await PDFDocument.create();
  const sheet = pdfDocument.addPage([792, 612]);
  sheet.drawSvgPath('M90 90H700V380L520 520H90ZM220 200H480V400H220Z', {
    y: 612,
    borderWidth: 2,
    borderColor: grayscale(0.3),
  });
  const Fields = [{FT: 'Sig', V: {Contents: PDFString.of('signature')}}];
  pdfDocument.catalog.set(
    PDFName.of('AcroForm'),
    pdfDocument.context.obj({Fields}),
  );
  return pdfDocument.save();
}

const pressButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true}).last().click();

test('pages and their dialogs', async ({page, account, capture}) => {
  await signIn(page, account);
  await importPdf(
    page,
    'Addendum 2',
    await createSampleDrawings({sheetNumbers: ['E101', 'C101']}),
  );
  await importPdf(page, 'Clinic fit-out', await createSampleDrawings());
  await openDocument(page, 'Clinic fit-out');
  await openPagesScreen(page);
  const thumbnails = page.getByTestId('page-thumbnail');
  await expect(thumbnails).toHaveCount(6);
  await capture('pages');

  await togglePage(page, 2);
  await choosePageAction(page, 'Rotate right');
  await choosePageAction(page, 'Insert');
  await capture('pages-insert-menu');
  await page.getByRole('menuitem', {name: 'Blank page'}).click();
  await page.getByRole('radio', {name: 'ARCH D'}).click();
  await capture('pages-blank');
  await pressButton(page, 'Insert');

  await choosePageAction(page, 'Insert', 'Pages from another PDF');
  await capture('pages-insert-source');
  await page.getByRole('button', {name: /^Addendum 2/}).click();
  await pressButton(
    page.getByRole('dialog', {name: 'Addendum 2'}),
    'Select all',
  );
  await expect(thumbnails).toHaveCount(8);
  await capture('pages-insert-choose');
  await pressButton(page, 'Insert 2 pages');
  await capture('pages-edited');

  await choosePageAction(page, 'Delete');
  await capture('pages-delete');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => window.keelmarkPreview.setStorageFull(true));
  await pressButton(getPagesScreen(page), 'Save');
  await expect(
    page.getByText('Not saved. The document is unchanged.'),
  ).toBeVisible();
  await capture('pages-save-failed');
});

test('bookmarks', async ({page, account, capture}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings(),
    'Clinic fit-out',
  );
  await openPagesScreen(page);
  await togglePage(page, 3);
  await choosePageAction(page, 'Delete');
  await pressButton(page, 'Delete');
  await savePages(page);
  const panel = await openBookmarks(page);
  await waitForSheet(page);
  await capture('bookmarks');

  await panel
    .getByRole('button', {name: /^Actions for/})
    .nth(1)
    .click();
  await capture('bookmarks-menu');
});

test('search', async ({page, account, capture}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings(),
    'Clinic fit-out',
  );
  const panel = await openSearch(page);
  await capture('search-empty');

  await panel.getByRole('searchbox').fill('exam');
  await panel.getByTestId('search-hit').nth(1).click();
  await expect(panel.getByText(/^2 of \d+ results/)).toBeVisible();
  await expect(page.getByTestId('current-highlight')).toBeVisible();
  await waitForSheet(page);
  await capture('search-results');
});

test('a signed scan without bookmarks', async ({page, account, capture}) => {
  await openInViewer(page, account, await createSignedScan(), 'Signed survey');
  const panel = await openSearch(page);
  await panel.getByRole('searchbox').fill('easement');
  await expect(panel.getByText(/was not found/)).toBeVisible();
  await capture('search-no-results');

  await openBookmarks(page);
  await capture('bookmarks-empty');

  await openPagesScreen(page);
  await togglePage(page, 1);
  await choosePageAction(page, 'Rotate left');
  await pressButton(page, 'Save');
  await capture('pages-signature');
});
