import {writeFile} from 'node:fs/promises';
import {PNG} from 'pngjs';
import {
  DASH_STYLES,
  LINE_END_STYLES,
  MARKUP_PALETTE,
  TEXT_ALIGNMENTS,
} from 'markup/style';
import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {BUILT_IN_TOOLS, createImageTool} from 'markup/tools';
import {rotateMarkup} from 'markup/markupTypes';
import {updateMarkups} from 'store/records/thunks';
import {createExportTestStore} from '../test/export/createExportTestStore';
import {findPixels, isInk, renderWithPoppler} from '../test/export/pdfTools';
import {createSheet} from '../test/export/sampleDocuments';
import {createCornerJpeg, createCornerPng} from '../test/export/sampleImages';
import {
  createMetricCalibration,
  customizeTool,
  listTypeTools,
} from '../test/export/sampleMarkups';
import {expect, test} from './support/fixtures';
import {openExportDialog, receiveExport} from './support/share';
import {getSheetTransform, openInViewer} from './support/viewer';

const SHEET = {width: 1400, height: 1000};
const PIXEL_RATIO = 2;

// One screen point: a screenshot starts on a whole point, and each renderer snaps baselines in its own way.
const MAX_OFFSET_PIXELS = PIXEL_RATIO;
const MAX_COLOR_DIFFERENCE = 24;
// A stroke under two pixels wide is never fully covered, and each renderer estimates its coverage differently.
const MAX_COVERAGE_DIFFERENCE = 0.4;
const MAX_DIFFERING_FRACTION = 0.01;
const TILE_PIXELS = 200;

const {arrow, cloud, ellipse, line, rectangle, text} = BUILT_IN_TOOLS;

function listStyleTools(png) {
  const image = createImageTool(png);
  const comment = 'Verify\nin the field';
  return [
    ...LINE_END_STYLES.map(end => [arrow, {startStyle: end, endStyle: end}]),
    ...DASH_STYLES.map(dash => [rectangle, {dash}]),
    ...MARKUP_PALETTE.map(color => [ellipse, {color, fillColor: color}]),
    ...TEXT_ALIGNMENTS.map(textAlign => [
      text,
      {textAlign, fontSize: 8, hasBorder: true},
    ]),
    [text, {isBold: true, fontSize: 8, fillColor: '#FFD60A'}],
    [line, {width: 0.75}],
    [line, {width: 12, opacity: 0.4}],
    [cloud, {arcSize: 8, fillColor: '#1668DC', opacity: 0.6}],
    [image, {size: 60, opacity: 0.5, hasBorder: true}],
    [image, {size: 60}, {crop: {x: 0.25, y: 0.25, width: 0.5, height: 0.7}}],
  ].map(([tool, style, properties]) =>
    customizeTool(tool, {style, properties, comment}),
  );
}

/** The page is rotated, so that the comparison also covers upright text and symbols. */
async function createCatalogSheet() {
  const testStore = await createExportTestStore();
  const document = await testStore.importBytes(
    await createSheet({
      mediaBox: [0, 0, SHEET.height, SHEET.width],
      rotation: 90,
    }),
  );
  const page = testStore.getPage(document);
  await testStore.setField(
    document,
    page.id,
    'calibration',
    createMetricCalibration(page),
  );
  const markups = await testStore.addTools(document, [
    ...SYMBOL_SETS.flatMap(set => set.tools).map(tool =>
      customizeTool(tool, {
        style: {size: Math.min(tool.template.style.size, 84)},
      }),
    ),
    ...listTypeTools(await testStore.addMedia(await createCornerJpeg())),
    ...listStyleTools(await testStore.addMedia(await createCornerPng())),
  ]);
  const rotatedMarkups = markups
    .slice(-6)
    .map(markup => rotateMarkup(markup, 30));
  await testStore.store.dispatch(updateMarkups(document.id, rotatedMarkups));
  return testStore.exportBytes(document);
}

/** True when each channel of `pixel` is within the range that `image` has around (x, y). */
function isInRange(pixel, image, x, y) {
  return pixel.every((value, channel) => {
    let minimum = 255;
    let maximum = 0;
    for (let dy = -MAX_OFFSET_PIXELS; dy <= MAX_OFFSET_PIXELS; dy++) {
      for (let dx = -MAX_OFFSET_PIXELS; dx <= MAX_OFFSET_PIXELS; dx++) {
        const neighbor =
          image.data[((y + dy) * image.width + x + dx) * 4 + channel];
        minimum = Math.min(minimum, neighbor);
        maximum = Math.max(maximum, neighbor);
      }
    }
    const tolerance =
      MAX_COLOR_DIFFERENCE + (maximum - minimum) * MAX_COVERAGE_DIFFERENCE;
    return value >= minimum - tolerance && value <= maximum + tolerance;
  });
}

/** Returns the tiles in which too much of the ink in `image` has no counterpart in `otherImage`. */
function listDifferingTiles(image, otherImage) {
  const margin = 4;
  const tiles = [];
  for (let top = margin; top < image.height - margin; top += TILE_PIXELS) {
    for (let left = margin; left < image.width - margin; left += TILE_PIXELS) {
      const bounds = [
        left,
        top,
        Math.min(left + TILE_PIXELS, image.width - margin),
        Math.min(top + TILE_PIXELS, image.height - margin),
      ];
      const inkCount = findPixels(image, isInk, bounds).count;
      const differingCount = findPixels(
        image,
        (pixel, x, y) => isInk(pixel) && !isInRange(pixel, otherImage, x, y),
        bounds,
      ).count;
      if (differingCount > inkCount * MAX_DIFFERING_FRACTION) {
        tiles.push({left, top, inkCount, differingCount});
      }
    }
  }
  return tiles;
}

// Tall enough that no floating control covers the sheet.
test.use({
  viewport: {width: 1540, height: 1400},
  deviceScaleFactor: PIXEL_RATIO,
});

test('every type, style and symbol looks the same on screen and in the export as Poppler renders it', async ({
  page,
  account,
}, testInfo) => {
  await openInViewer(page, account, await createCatalogSheet());
  const {left, top, scale} = await getSheetTransform(page);
  const clip = {
    x: left,
    y: top,
    width: SHEET.width * scale,
    height: SHEET.height * scale,
  };
  const screen = PNG.sync.read(
    await page.screenshot({clip, path: testInfo.outputPath('screen.png')}),
  );

  await openExportDialog(page, 'Share');
  const exported = renderWithPoppler((await receiveExport(page)).bytes, {
    scale: scale * PIXEL_RATIO,
  });
  await writeFile(testInfo.outputPath('export.png'), PNG.sync.write(exported));

  expect(findPixels(screen, isInk).count).toBeGreaterThan(100_000);
  expect(listDifferingTiles(screen, exported)).toEqual([]);
  expect(listDifferingTiles(exported, screen)).toEqual([]);
});
