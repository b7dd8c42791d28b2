import {degrees, PDFDocument} from 'pdf-lib';
import {expect, test} from './support/fixtures';
import {findColorCenter} from './support/pixels';
import {shareAndReadAnnotations} from './support/sharedPdf';
import {dragFinger, pinchFingers} from './support/touch';
import {
  chooseTool,
  getSheet,
  getSheetTransform,
  openInViewer,
  pinchSheet,
  waitForSheet,
} from './support/viewer';

const ARCH_D = [0, 0, 2592, 1728];
const SHEETS = [
  ...[0, 90, 180, 270].map(rotation => ({
    name: `/Rotate ${rotation}`,
    rotation,
    mediaBox: ARCH_D,
    crosshair: [1430, 770],
  })),
  {
    name: 'an inset CropBox',
    rotation: 90,
    mediaBox: ARCH_D,
    cropBox: [200, 120, 2200, 1500],
    crosshair: [1430, 770],
  },
  {
    name: 'a centred origin',
    rotation: 0,
    mediaBox: [-1685, -1192, 3370, 2384],
    crosshair: [-170, 110],
  },
];
const VIEW_CENTER = [637, 449];

async function createCrosshairPdf() {
  const pdfDocument = await PDFDocument.create();
  for (const {rotation, mediaBox, cropBox = mediaBox, crosshair} of SHEETS) {
    const page = pdfDocument.addPage();
    page.setMediaBox(...mediaBox);
    page.setCropBox(...cropBox);
    page.setRotation(degrees(rotation));
    const [x, y] = crosshair;
    page.drawLine({start: {x: x - 12, y}, end: {x: x + 12, y}, thickness: 4});
    page.drawLine({start: {x, y: y - 12}, end: {x, y: y + 12}, thickness: 4});
  }
  return pdfDocument.save();
}

const getDistance = ([x0, y0], [x1, y1]) => Math.hypot(x1 - x0, y1 - y0);

async function zoomAbout(page, point, factor) {
  await pinchFingers(page, point, factor);
  await waitForSheet(page);
}

/** Draws a square about the crosshair as the screen shows it at 16x. Resolves the errors there and at fit. */
async function measureSheetErrors(page) {
  await waitForSheet(page);
  const atFit = await findColorCenter(page, 'black', VIEW_CENTER, 150);
  await zoomAbout(page, atFit, 16);
  const [x, y] = await findColorCenter(page, 'black', atFit, 150);
  await dragFinger(page, [
    [x - 170, y - 170],
    [x + 170, y + 170],
  ]);
  const zoomedMarkup = await findColorCenter(page, 'red', [x, y], 195);
  await zoomAbout(page, [x, y], 1 / 16);
  const [crosshair, markup] = [
    await findColorCenter(page, 'black', [x, y], 30),
    await findColorCenter(page, 'red', [x, y], 30),
  ];
  return {
    zoomed: getDistance(zoomedMarkup, [x, y]),
    fit: getDistance(markup, crosshair),
  };
}

test('a markup stays within 1 px of a printed crosshair at fit, at 16x and in the export', async ({
  page,
  account,
}) => {
  await openInViewer(page, account, await createCrosshairPdf());
  await chooseTool(page, 'Shapes', 'Rectangle');
  await page
    .getByRole('toolbar', {name: 'Tool options'})
    .getByText('Keep tool')
    .click();

  for (const [index, {name}] of SHEETS.entries()) {
    if (index > 0) {
      await page.getByRole('button', {name: 'Next page'}).click();
    }
    const errors = await measureSheetErrors(page);
    expect.soft(errors.zoomed, `${name} at 16x`).toBeLessThan(1);
    expect.soft(errors.fit, `${name} at fit`).toBeLessThan(1);
  }

  const exportErrors = (await shareAndReadAnnotations(page)).map(
    ([{rect}], index) =>
      getDistance(
        [rect.x + rect.width / 2, rect.y + rect.height / 2],
        SHEETS[index].crosshair,
      ),
  );
  expect(Math.max(...exportErrors)).toBeLessThan(0.5);
});

async function createDensePdf(segmentCount) {
  const pdfDocument = await PDFDocument.create();
  const segments = Array.from({length: segmentCount}, (_, index) => {
    const [x, y] = [(index % 400) * 6.48, Math.floor(index / 400) * 6.9];
    return `${x.toFixed(1)} ${y.toFixed(1)} m ${(x + 4).toFixed(1)} ${(y + 4).toFixed(1)} l S`;
  });
  const {context} = pdfDocument;
  const stream = context.flateStream(`0.3 w ${segments.join('\n')}`);
  pdfDocument
    .addPage([2592, 1728])
    .node.addContentStream(context.register(stream));
  return pdfDocument.save();
}

test.describe('on a screen with two pixels per point', () => {
  test.use({deviceScaleFactor: 2});

  test('fault case 17: a dense sheet at 16x has one image pixel per screen pixel', async ({
    page,
    account,
  }) => {
    await openInViewer(page, account, await createDensePdf(100_000));
    const fitted = await getSheetTransform(page);

    await pinchSheet(page, [1296, 864], 16);

    const {scale} = await getSheetTransform(page);
    const view = await getSheet(page).boundingBox();
    const image = page.getByTestId('sheet-image').last();
    const shown = await image.boundingBox();
    const pixels = await image
      .locator('img')
      .evaluate(({naturalWidth, naturalHeight}) => [
        naturalWidth,
        naturalHeight,
      ]);
    expect(scale / fitted.scale).toBeCloseTo(16, 1);
    expect(pixels).toEqual([
      expect.closeTo(shown.width * 2, 0),
      expect.closeTo(shown.height * 2, 0),
    ]);
    expect(getDistance([shown.x, shown.y], [view.x, view.y])).toBeLessThan(1);
    expect(
      getDistance([shown.width, shown.height], [view.width, view.height]),
    ).toBeLessThan(2);
  });
});
