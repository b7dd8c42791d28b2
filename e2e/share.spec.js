import {extractText} from '../test/export/pdfTools';
import {readAnnotations} from '../test/export/sampleDocuments';
import {createPunchWalk} from './support/createPunchWalk';
import {expect, test} from './support/fixtures';
import {openList, toggleFilter} from './support/markupsList';
import {getDialog, openExportDialog, receiveExport} from './support/share';
import {openInViewer} from './support/viewer';
import {setOnline} from './support/network';

const countPages = bytes => extractText(bytes).split('\f').length - 1;

let punchWalk;

test.beforeAll(async () => {
  punchWalk = await createPunchWalk();
});

test.beforeEach(({page, account}) =>
  openInViewer(page, account, punchWalk, 'Clinic'),
);

test('shares chosen sheets flattened, after refusing a page that does not exist', async ({
  page,
}) => {
  await openExportDialog(page, 'Share', 'Flattened PDF');
  await getDialog(page).getByRole('tab', {name: 'Choose'}).click();
  const rangeField = page.getByRole('textbox', {
    name: 'Page numbers or sheet names',
  });
  await rangeField.fill('9');
  await getDialog(page).getByRole('button', {name: 'Share'}).click();
  await expect(page.getByText('There is no page “9”')).toBeVisible();
  await rangeField.fill('A101, 3');

  const {fileName, bytes} = await receiveExport(page);

  expect(fileName).toBe('Clinic (flattened).pdf');
  expect(countPages(bytes)).toBe(2);
  expect(extractText(bytes)).toContain('FIELD VERIFY');
});

test('prints the current sheet', async ({page}) => {
  await openExportDialog(page, 'Share', 'Print');
  await getDialog(page).getByRole('tab', {name: 'This sheet'}).click();

  const {bytes} = await receiveExport(page, 'Print');

  expect(countPages(bytes)).toBe(1);
});

test('says that storage is full, and shares once there is space', async ({
  page,
}) => {
  await openExportDialog(page, 'Share');
  await page.evaluate(() => window.keelmarkPreview.setStorageFull(true));
  await getDialog(page).getByRole('button', {name: 'Share'}).click();
  await expect(getDialog(page).getByText('out of storage')).toBeVisible();
  await page.evaluate(() => window.keelmarkPreview.setStorageFull(false));

  const {bytes} = await receiveExport(page);

  expect(await readAnnotations(bytes)).toHaveLength(
    (await readAnnotations(punchWalk)).length,
  );
});

test('makes a report of the filtered rows while offline', async ({page}) => {
  await setOnline(page, false);
  await openList(page);
  await toggleFilter(page, 'Status', 'Accepted');
  await openExportDialog(page, 'Report');

  const reportText = extractText((await receiveExport(page)).bytes);

  expect(reportText).toContain('Crack at the window return');
  expect(reportText).not.toContain('Roller marks');
});

test('shares the visible columns as a CSV', async ({page}) => {
  await openList(page);
  await openExportDialog(page, 'Report', 'Spreadsheet (CSV)');

  const lines = (await receiveExport(page)).bytes
    .toString()
    .trim()
    .split('\r\n');

  expect(lines[0]).toBe('Type,Subject,Comment,Author,Date,Status,Page');
  expect(lines).toHaveLength(7);
});
