import {writeFile} from 'node:fs/promises';
import {encryptPdf} from '../../pdf-worker/pdfium/encryption';
import {
  addAnnotation,
  createSheet,
  text,
} from '../../test/export/sampleDocuments';
import {createNodeHost} from '../../test/pdfWorker/createNodeHost';
import {createPunchWalk} from '../support/createPunchWalk';
import {expect, test} from '../support/fixtures';
import {openList} from '../support/markupsList';
import {getDialog, openExportDialog, receiveExport} from '../support/share';
import {openInViewer, tapSheet} from '../support/viewer';

// Every permission bit but printing (4), modification (8) and assembly (1024).
const COMMENT_ONLY_PERMISSIONS = ~(3 | 4 | 8 | 1024);

test('share and report dialogs', async ({page, account, capture}) => {
  await openInViewer(
    page,
    account,
    await createPunchWalk(),
    'Alder Street Clinic',
  );
  await openExportDialog(page, 'Share');
  await capture('share');

  await getDialog(page).getByRole('radio', {name: 'Print'}).click();
  await getDialog(page).getByRole('tab', {name: 'Choose'}).click();
  await page.getByRole('textbox', {name: 'Page numbers'}).fill('A101, 7');
  await getDialog(page).getByRole('button', {name: 'Print'}).click();
  await expect(page.getByText('There is no page')).toBeVisible();
  await capture('share-page-range');

  await getDialog(page).getByRole('tab', {name: 'All 3'}).click();
  await page.evaluate(() => window.keelmarkPreview.setStorageFull(true));
  await getDialog(page).getByRole('button', {name: 'Print'}).click();
  await expect(getDialog(page).getByText('out of storage')).toBeVisible();
  await capture('share-error');
  await page.evaluate(() => window.keelmarkPreview.setStorageFull(false));
  await getDialog(page).getByRole('button', {name: 'Cancel'}).click();

  await openList(page);
  await openExportDialog(page, 'Report');
  await capture('report');

  const report = receiveExport(page);
  await expect(
    page.getByRole('progressbar', {name: 'Export progress'}),
  ).toBeVisible();
  await capture('report-progress');
  await writeFile('build/screenshots/report.pdf', (await report).bytes);
});

test('a restricted PDF with an attached file', async ({
  page,
  account,
  capture,
}) => {
  const editPage = (pdfPage, {context}) =>
    addAnnotation(pdfPage, {
      Subtype: 'FileAttachment',
      Rect: [280, 580, 320, 620],
      T: text('Architect'),
      Contents: text('Use the attached hardware schedule.'),
      FS: {
        F: text('Door hardware schedule.xlsx'),
        EF: {F: context.register(context.stream('x'.repeat(48_000)))},
      },
    });
  const encryption = {
    userPassword: '',
    ownerPassword: 'owner',
    permissions: COMMENT_ONLY_PERMISSIONS,
  };
  const bytes = await encryptPdf(
    await createSheet({editPage}),
    encryption,
    createNodeHost(),
  );
  await openInViewer(page, account, bytes, 'Hardware submittal');
  await openExportDialog(page, 'Share');
  await capture('share-restricted');
  await getDialog(page).getByRole('button', {name: 'Cancel'}).click();

  await tapSheet(page, [300, 192]);
  await page
    .getByRole('button', {name: 'Details'})
    .or(page.getByText('Files in the PDF'))
    .first()
    .click();
  await expect(page.getByText('Door hardware schedule.xlsx')).toBeVisible();
  await capture('details-attached-file');
});
