import {createSampleDrawings} from '../../dev/sampleDrawings/index.js';
import {pressButton} from '../support/buttons';
import {expect, test} from '../support/fixtures';
import {
  createBlankSheets,
  getScaleBar,
  submitLength,
  traceRectangle,
} from '../support/measure';
import {
  chooseTool,
  dragOnSheet,
  openInViewer,
  tapSheet,
  waitForSheet,
} from '../support/viewer';

const cancelDialog = page =>
  page.getByRole('dialog').getByRole('button', {name: 'Cancel'}).click();

test('calibrating and measuring', async ({page, account, capture}) => {
  await openInViewer(
    page,
    account,
    await createSampleDrawings(),
    'Clinic fit-out',
  );
  await chooseTool(page, 'Measure');
  await capture('measure-tools');
  await page.getByRole('menuitem', {name: 'Length', exact: true}).click();
  await capture('measure-uncalibrated');

  await pressButton(page, 'Draw a known length');
  await dragOnSheet(
    page,
    [
      [270, 250],
      [1350, 250],
    ],
    () => capture('measure-calibration-line'),
  );
  await submitLength(page, 'Real length', '60’-14”', 'Calibrate');
  await capture('measure-known-length-error');
  await page.getByRole('textbox', {name: 'Real length'}).fill('60’');
  await page.getByRole('tab', {name: 'All 6'}).click();
  await capture('measure-known-length');
  await pressButton(page, 'Calibrate');
  await expect(getScaleBar(page)).toBeVisible();

  await dragOnSheet(
    page,
    [
      [270, 980],
      [990, 980],
    ],
    () => capture('measure-length'),
  );
  await chooseTool(page, 'Measure', 'Volume');
  await tapSheet(page, ...traceRectangle(270, 600, 360, 298));
  await page.getByRole('textbox', {name: 'Depth'}).fill('4"');
  await capture('measure-depth');
  await pressButton(page, 'Set depth');
  await chooseTool(page, 'Measure', 'Area');
  await tapSheet(
    page,
    [900, 600],
    [1350, 898],
    [1350, 600],
    [900, 898],
    [900, 600],
  );
  await capture('measure-crossed-outline');

  await chooseTool(page, 'Select');
  await tapSheet(page, [450, 749]);
  await waitForSheet(page);
  await capture('measure-details');

  await chooseTool(page, 'Measure', 'Scale and units');
  await capture('measure-scale');
  await pressButton(page, 'Custom…');
  await page.getByRole('textbox', {name: 'Real length'}).fill('15');
  await capture('measure-custom-scale');
  await cancelDialog(page);
  await pressButton(page, 'Other sheets…');
  await capture('measure-apply');
  await cancelDialog(page);
  await page.getByRole('tab', {name: 'Units'}).click();
  await capture('measure-units');
});

test('scales that the PDF declares', async ({page, account, capture}) => {
  const viewports = [
    {bounds: [0, 0, 1296, 864], feetPerPoint: 1 / 9},
    {bounds: [100, 200, 600, 600], feetPerPoint: 1 / 18},
  ];
  await openInViewer(page, account, await createBlankSheets(1, viewports));
  await chooseTool(page, 'Measure', 'Radius');
  await capture('measure-embedded-scales');

  await page.getByRole('radio', {name: `1/8" = 1'-0"`}).first().click();
  await pressButton(page, 'Start measuring');
  await dragOnSheet(page, [
    [400, 500],
    [600, 500],
  ]);
  await capture('measure-conflicting-scale');
});
