import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {getList, openList} from './support/markupsList';
import {
  calibrateByLine,
  calibrateByPreset,
  createBlankSheets,
  drawKnownLength,
  getScaleBar,
  getScalePanel,
  submitLength,
  traceRectangle,
} from './support/measure';
import {
  chooseTool,
  dragOnSheet,
  getSheet,
  openInViewer,
  tapSheet,
  waitForSheet,
} from './support/viewer';

const EIGHTH_INCH = `1/8" = 1'-0"`;
const QUARTER_INCH = `1/4" = 1'-0"`;

const traceLine = length => [
  [200, 400],
  [200 + length, 400],
];
const getLabel = (page, text) => getSheet(page).getByText(text, {exact: true});

test.describe('on blank sheets', () => {
  test.beforeEach(async ({page, account}) => {
    await openInViewer(page, account, await createBlankSheets(2));
  });

  test('acceptance 2: a 250 pt line reads 2.50 m when 100 pt is 1 m', async ({
    page,
  }) => {
    await calibrateByLine(page, traceLine(100), '1 m');

    await dragOnSheet(page, traceLine(250));

    await expect(getLabel(page, '2.50 m')).toBeVisible();
  });

  test('acceptance 3: a 10 m x 5 m outline 2 m deep reads 50.00 m² and 100.00 m³', async ({
    page,
  }) => {
    await calibrateByLine(page, traceLine(500), '10 m');

    await chooseTool(page, 'Measure', 'Area');
    await tapSheet(page, ...traceRectangle(100, 250, 500, 250));
    await expect(getLabel(page, '50.00 m²')).toBeVisible();

    await chooseTool(page, 'Measure', 'Volume');
    await tapSheet(page, ...traceRectangle(700, 250, 500, 250));
    await submitLength(page, 'Depth', '2', 'Set depth');
    await expect(getLabel(page, '100.00 m³')).toBeVisible();
  });

  test('acceptance 4: the length tool on an uncalibrated page prompts and creates nothing', async ({
    page,
  }) => {
    await chooseTool(page, 'Measure', 'Length');
    await expect(page.getByText('Calibrate this page first')).toBeVisible();

    await getScalePanel(page).getByRole('button', {name: 'Close'}).click();
    await dragOnSheet(page, traceLine(250));

    await expect(getScalePanel(page)).toContainText(
      'Calibrate this page first',
    );
    await expect(page.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  test('shows the value and a magnifier while the finger is down', async ({
    page,
  }) => {
    await calibrateByPreset(page, QUARTER_INCH);

    await dragOnSheet(page, traceLine(225.75), async () => {
      await expect(getScaleBar(page)).toContainText(`12'-6 1/2"`);
      await expect(page.getByTestId('magnifier')).toBeVisible();
    });
  });

  test('Undo waits until an outline is finished, so that it cannot revert the scale', async ({
    page,
  }) => {
    const undoButton = page.getByRole('button', {name: 'Undo', exact: true});
    await calibrateByPreset(page, QUARTER_INCH);
    await chooseTool(page, 'Measure', 'Area');

    await tapSheet(page, ...traceRectangle(100, 250, 500, 250).slice(0, 3));
    await expect(undoButton).toBeDisabled();

    await pressButton(page, 'Finish');
    await expect(undoButton).toBeEnabled();
  });

  test('a negative length is refused with the reason, and the old scale stays', async ({
    page,
  }) => {
    await calibrateByPreset(page, QUARTER_INCH);
    await drawKnownLength(page, traceLine(100));

    await submitLength(page, 'Real length', '-3 m', 'Calibrate');

    await expect(
      page.getByText('The length must be more than zero.'),
    ).toBeVisible();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Cancel'})
      .click();
    await pressButton(page, 'Cancel');
    await expect(getScaleBar(page)).toContainText(QUARTER_INCH);
  });

  test('a calibration line of zero length is refused with the reason', async ({
    page,
  }) => {
    await chooseTool(page, 'Measure', 'Scale and units');
    await pressButton(page, 'Draw a known length');

    await tapSheet(page, [300, 400], [300, 400]);

    await expect(page.getByText('That line has no length.')).toBeVisible();
  });

  test('the Markups List totals measurements from sheets that share a scale', async ({
    page,
  }) => {
    await drawKnownLength(page, traceLine(100));
    await page.getByRole('tab', {name: 'All 2'}).click();
    await submitLength(page, 'Real length', '1 m', 'Calibrate');
    await expect(getScaleBar(page)).toBeVisible();
    await dragOnSheet(page, traceLine(250));
    await pressButton(page, 'Next page');
    await waitForSheet(page);
    await dragOnSheet(page, traceLine(400));

    await openList(page);

    await expect(getList(page)).toContainText('Total 6.50 m');
  });
});

test('fault case 9: an enlarged plan is measured at the sheet’s scale, which is shown beside the result', async ({
  page,
  account,
}) => {
  const viewports = [
    {bounds: [0, 0, 1296, 864], feetPerPoint: 1 / 9},
    {bounds: [100, 200, 500, 600], feetPerPoint: 1 / 18},
  ];
  await openInViewer(page, account, await createBlankSheets(1, viewports));
  await chooseTool(page, 'Measure', 'Area');
  await expect(page.getByText('views at several scales')).toBeVisible();
  await page
    .getByRole('radiogroup', {name: 'Found in this PDF'})
    .getByRole('radio', {name: EIGHTH_INCH})
    .click();
  await pressButton(page, 'Start measuring');

  await tapSheet(page, ...traceRectangle(200, 400, 144, 144));

  await expect(getScaleBar(page)).toHaveText(`256.00 ft²${EIGHTH_INCH}`);
  await expect(
    page.getByText(`The PDF says this view is at ${QUARTER_INCH}`),
  ).toBeVisible();
});

test('dragging a vertex updates the length', async ({page, account}) => {
  await openInViewer(page, account, await createBlankSheets(1));
  await calibrateByLine(page, traceLine(100), '1 m');
  await dragOnSheet(page, traceLine(250));
  await chooseTool(page, 'Select');
  await tapSheet(page, [230, 400]);

  await dragOnSheet(page, [
    [450, 400],
    [400, 400],
  ]);

  await expect(getLabel(page, '2.00 m')).toBeVisible();
  await expect(page.getByRole('group', {name: 'Measurement'})).toContainText(
    '2.00 m',
  );
});
