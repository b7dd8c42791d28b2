import {createSampleDrawings} from '../../dev/sampleDrawings/index.js';
import {protectPdf} from '../../test/pdfWorker/createTextPdf';
import {signIn} from '../support/account';
import {getEntry, openDocument, pickPdfs} from '../support/documents';
import {expect, test} from '../support/fixtures';
import {
  chooseTool,
  dragOnSheet,
  dragStylusOnSheet,
  openInViewer,
  pinchSheet,
  tapSheet,
  typeOnSheet,
  waitForSheet,
} from '../support/viewer';

const PRINT_ONLY_PERMISSIONS = 4;

test('viewer with tools and a selection', async ({page, account, capture}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings(),
    'Clinic fit-out',
  );
  await capture('viewer-open');

  await pinchSheet(page, [700, 560], 2);
  await chooseTool(page, 'Cloud');
  await capture('viewer-tool-variants');

  await dragOnSheet(page, [
    [560, 620],
    [700, 740],
  ]);
  await page
    .getByRole('textbox', {name: 'Markup text'})
    .fill('Door swings into the exit path.');
  await waitForSheet(page);
  await capture('viewer-typing');
  await typeOnSheet(page, 'Door swings into the exit path. Reverse it.');
  await expect(page.getByRole('toolbar', {name: 'Selection'})).toBeVisible();
  await page
    .getByRole('toolbar', {name: 'Selection'})
    .getByRole('button', {name: 'Details'})
    .click();
  await page.getByRole('radio', {name: 'Completed'}).click();
  await waitForSheet(page);
  await capture('viewer-selection');

  await page.getByRole('button', {name: 'More actions'}).click();
  await expect(page.getByRole('menuitem', {name: 'Copy'})).toBeVisible();
  await capture('viewer-selection-menu');
  await page.getByRole('menuitem', {name: 'Copy'}).click();

  await page.getByRole('button', {name: 'Close', exact: true}).click();
  await page.getByRole('button', {name: 'Next page'}).click();
  await waitForSheet(page);
  await capture('viewer-paste');

  await chooseTool(page, 'Shapes', 'Polygon');
  await tapSheet(page, [500, 400], [900, 400], [1000, 700]);
  await capture('viewer-polygon');

  await page.getByRole('button', {name: 'Go to page'}).click();
  await capture('viewer-go-to-page');
});

const createFloorPlan = () => createSampleDrawings({sheetNumbers: ['A101']});

test('viewer after a failed save', async ({page, account, capture}) => {
  await openInViewer(
    page,
    account,
    await createFloorPlan(),
    'Alder Street Clinic fit-out, issued for construction, revision C with addenda',
  );
  await page.evaluate(() => window.keelmarkPreview.setStorageFull(true));
  await chooseTool(page, 'Highlight');
  await dragStylusOnSheet(page, [
    [400, 600],
    [1200, 600],
  ]);
  await expect(page.getByText('Not saved')).toBeVisible();
  await capture('viewer-save-failed');
});

test('viewer on a protected PDF that forbids markups', async ({
  page,
  account,
  capture,
}) => {
  const bytes = await protectPdf(
    await createFloorPlan(),
    'site',
    PRINT_ONLY_PERMISSIONS,
  );
  const submitPassword = async () => {
    await page.getByLabel('Password', {exact: true}).fill('site');
    await page.keyboard.press('Enter');
  };
  await signIn(page, account);
  await pickPdfs(page, [{name: 'Permit set.pdf', bytes}]);
  await submitPassword();
  await expect(getEntry(page, 'Permit set')).toBeVisible();
  await page.reload();
  await openDocument(page, 'Permit set');
  await expect(
    page.getByRole('heading', {name: 'Password needed'}),
  ).toBeVisible();
  await capture('viewer-password');

  await submitPassword();
  await waitForSheet(page);
  await capture('viewer-read-only');
});

test('viewer without its PDF worker', async ({page, account, capture}) => {
  await openInViewer(page, account, await createFloorPlan());
  // Lockdown Mode removes WebAssembly from web views. An init script can reach the worker's iframe
  // after its own scripts have run, so the removal is prepended to the iframe's HTML.
  await page.addInitScript(() => {
    Object.defineProperty(window.HTMLIFrameElement.prototype, 'srcdoc', {
      set(html) {
        this.setAttribute(
          'srcdoc',
          `<script>delete window.WebAssembly</script>${html}`,
        );
      },
    });
  });
  await page.reload();
  await openDocument(page, 'Plans');
  await expect(page.getByText('View only, without your markups')).toBeVisible();
  await expect(page.locator('canvas[width]')).toBeVisible();
  await capture('viewer-fallback');
});
