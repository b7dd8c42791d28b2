import {writeFile} from 'node:fs/promises';
import sharp from 'sharp';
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
import {renderAreaWithPoppler} from '../test/export/pdfTools';
import {createSheet} from '../test/export/sampleDocuments';
import {createCornerJpeg, createCornerPng} from '../test/export/sampleImages';
import {
  createMetricCalibration,
  customizeTool,
  listTypeTools,
} from '../test/export/sampleMarkups';
import {filterRendering, findDifferences} from './support/compareRenderings';
import {expect, test} from './support/fixtures';
import {openExportDialog, receiveExport} from './support/share';
import {getSheetTransform, openInViewer} from './support/viewer';

const SHEET = {width: 1400, height: 1000};
// Pixels per screen point.
const SCREEN_PIXEL_RATIO = 4;
const EXPORT_PIXEL_RATIO = 8;
// Leaves out the sheet's edge and shadow.
const MARGIN_POINTS = 2;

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

/** Renders the part of a PDF that `clip` covers in the window when the sheet has `transform`. */
function renderExport(bytes, {left, top, scale}, clip) {
  const area = [clip.x - left, clip.y - top, clip.width, clip.height].map(
    points => Math.round(points * EXPORT_PIXEL_RATIO),
  );
  const pixels = renderAreaWithPoppler(bytes, {
    scale: scale * EXPORT_PIXEL_RATIO,
    area,
  });
  return sharp(pixels, {raw: {width: area[2], height: area[3], channels: 3}});
}

// Tall enough that no floating control covers the sheet.
test.use({
  viewport: {width: 1540, height: 1400},
  deviceScaleFactor: SCREEN_PIXEL_RATIO,
});

test('every type, style and symbol looks the same on screen and in the export as Poppler renders it', async ({
  page,
  account,
}, testInfo) => {
  await openInViewer(page, account, await createCatalogSheet());
  const transform = await getSheetTransform(page);
  const clip = {
    x: Math.ceil(transform.left) + MARGIN_POINTS,
    y: Math.ceil(transform.top) + MARGIN_POINTS,
    width: Math.floor(SHEET.width * transform.scale) - 3 * MARGIN_POINTS,
    height: Math.floor(SHEET.height * transform.scale) - 3 * MARGIN_POINTS,
  };
  const screenshot = await page.screenshot({
    clip,
    path: testInfo.outputPath('screen.png'),
    // Chromium would hint the glyphs, which no PDF renderer does.
    style: 'svg text {text-rendering: geometricPrecision}',
  });
  await openExportDialog(page, 'Share');
  const {bytes} = await receiveExport(page);
  await writeFile(testInfo.outputPath('export.pdf'), bytes);

  const screen = await filterRendering(sharp(screenshot), clip);
  const exported = await filterRendering(
    renderExport(bytes, transform, clip),
    clip,
  );

  const inkCount = screen.data.reduce(
    (count, value) => count + (value < 235),
    0,
  );
  expect(inkCount).toBeGreaterThan(300_000);
  expect(findDifferences(screen, exported)).toEqual({});
});
