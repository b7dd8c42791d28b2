import {createSampleDrawings} from '../../dev/sampleDrawings/index.js';
import {expect, test} from '../support/fixtures';
import {
  chooseTool,
  dragOnSheet,
  openInViewer,
  pinchSheet,
  tapSheet,
  typeOnSheet,
  waitForSheet,
} from '../support/viewer';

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
  await capture('viewer-selection');

  await page.getByRole('button', {name: 'More actions'}).click();
  await capture('viewer-selection-menu');
  await page.getByRole('menuitem', {name: 'Copy'}).click();

  await page.getByRole('button', {name: 'Next page'}).click();
  await waitForSheet(page);
  await capture('viewer-paste');

  await chooseTool(page, 'Shapes', 'Polygon');
  await tapSheet(page, [500, 400], [900, 400], [1000, 700]);
  await capture('viewer-polygon');

  await page.getByRole('button', {name: 'Go to page'}).click();
  await capture('viewer-go-to-page');
});
