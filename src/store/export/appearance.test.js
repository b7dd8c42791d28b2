import {getBoundsCenter} from 'markup/geometry/bounds';
import {getMarkupBounds, translateMarkup} from 'markup/markupTypes';
import {convertToUser} from 'markup/pageSpace';
import {BUILT_IN_TOOLS, createImageTool} from 'markup/tools';
import {addMarkups} from 'store/records/thunks';
import {getBounds, getText} from '../../../pdf-worker/pdfLib/readObjects';
import {createExportTestStore} from '../../../test/export/createExportTestStore';
import {
  extractText,
  findPixels,
  getPixel,
  isInk,
  isRed,
  renderWithPoppler,
} from '../../../test/export/pdfTools';
import {
  createSheet,
  readAnnotations,
} from '../../../test/export/sampleDocuments';
import {
  createCornerJpeg,
  createCornerPng,
} from '../../../test/export/sampleImages';
import {drawMarkup} from '../../../test/markupFixtures';
import {createPdfExport} from './thunks';

const PORTRAIT_BOX = [0, 0, 1728, 2592];
const CENTERED_BOX = [-1685, -1192, 1685, 1192];

let testStore;

beforeAll(async () => {
  testStore = await createExportTestStore();
});

/** Resolves a document with one markup of `tool`, centred on the display point `center`. */
async function insertMarkup(sheetOptions, tool, center, overrides) {
  const document = await testStore.importBytes(await createSheet(sheetOptions));
  const page = testStore.getPage(document);
  const [x, y] = convertToUser(page, ...center);
  const markup = drawMarkup(tool, [x, y], {page, ...overrides});
  const [centerX, centerY] = getBoundsCenter(getMarkupBounds(markup, {page}));
  await testStore.store.dispatch(
    addMarkups(document.id, [
      translateMarkup(markup, x - centerX, y - centerY),
    ]),
  );
  return document;
}

async function exportText(sheetOptions, comment) {
  return testStore.exportBytes(
    await insertMarkup(sheetOptions, BUILT_IN_TOOLS.text, [100, 200], {
      comment,
    }),
  );
}

describe.each([
  [1, {mediaBox: PORTRAIT_BOX, rotation: 0}, [100, 2392]],
  [1, {mediaBox: PORTRAIT_BOX, rotation: 90}, [200, 100]],
  [1, {mediaBox: PORTRAIT_BOX, rotation: 180}, [1628, 200]],
  [1, {mediaBox: PORTRAIT_BOX, rotation: 270}, [1528, 2492]],
  [2, {mediaBox: CENTERED_BOX}, [-1585, 992]],
  [
    2,
    {mediaBox: CENTERED_BOX, cropBox: [-1600, -1100, 1600, 1100]},
    [-1500, 900],
  ],
])('fault case %i: text on the page %j', (_, sheetOptions, [x, y]) => {
  let bytes;

  beforeAll(async () => {
    bytes = await exportText(sheetOptions, 'L');
  });

  test(`is centred on (${x}, ${y})`, async () => {
    const [annotation] = await readAnnotations(bytes);

    expect(getBoundsCenter(getBounds(annotation, 'Rect'))).toEqual([
      expect.closeTo(x, 0),
      expect.closeTo(y, 0),
    ]);
  });

  test('is upright: the L has ink in every corner but the top right', () => {
    const image = renderWithPoppler(bytes, {
      scale: 4,
      area: [200, 600, 400, 400],
    });
    const [left, top, right, bottom] = findPixels(image, isRed).bounds;
    const corners = [
      [left + 2, top + 2],
      [right - 2, top + 2],
      [left + 2, bottom - 2],
      [right - 2, bottom - 2],
    ];

    expect(corners.map(corner => isRed(getPixel(image, ...corner)))).toEqual([
      true,
      false,
      true,
      true,
    ]);
  });
});

describe('fault case 15: text outside WinAnsi', () => {
  const comment = '⌀ 3⅛″ ≥ Δ2 ł';

  test('is identical in /Contents', async () => {
    const [annotation] = await readAnnotations(await exportText({}, comment));

    expect(getText(annotation, 'Contents')).toBe(comment);
  });

  test('is drawn with its own glyphs', async () => {
    expect(extractText(await exportText({}, comment))).toContain(comment);
  });
});

test.each([
  'Проверить',
  'Ελέγξτε',
  'tường',
  'باب',
  'דלת',
  '检查墙壁',
  '壁のひび',
  '균열',
  '擰緊',
  'ตรวจสอบ',
  'दरार',
  '✅',
])('%s is drawn, and Poppler reads it back in order', async comment => {
  const bytes = await exportText({}, comment);

  expect(extractText(bytes)).toContain(comment);
  expect(
    findPixels(renderWithPoppler(bytes, {area: [0, 180, 200, 40]}), isInk)
      .count,
  ).toBeGreaterThan(30);
});

test('names the characters that no font has', async () => {
  const document = await insertMarkup({}, BUILT_IN_TOOLS.text, [100, 200], {
    comment: 'OK ক',
  });
  const file = await testStore.store.dispatch(
    createPdfExport(document.id, {format: 'editable'}),
  );

  expect(file.missingCharacters).toEqual(['ক']);
});

describe('an image markup, 200 pt long', () => {
  async function renderImage(imageBytes, size, overrides) {
    const tool = createImageTool({
      ...(await testStore.addMedia(imageBytes)),
      ...size,
    });
    const document = await insertMarkup({}, tool, [200, 200], overrides);
    return renderWithPoppler(await testStore.exportBytes(document), {
      area: [0, 0, 400, 400],
    });
  }

  const expectBounds = (image, isMatch, bounds) =>
    expect(findPixels(image, isMatch).bounds).toEqual(
      bounds.map(edge => expect.closeTo(edge, -0.5)),
    );

  test('fault case 11: with EXIF orientation 6 is 3:4, red at the top right', async () => {
    const image = await renderImage(await createCornerJpeg(6), {
      width: 300,
      height: 400,
    });

    expectBounds(image, isInk, [125, 100, 275, 300]);
    expectBounds(image, isRed, [200, 100, 275, 200]);
  });

  test('keeps PNG transparency', async () => {
    expectBounds(
      await renderImage(await createCornerPng()),
      isInk,
      [100, 125, 200, 200],
    );
  });

  test('shows only its crop', async () => {
    const crop = {x: 0.25, y: 0, width: 0.5, height: 0.5};
    const image = await renderImage(
      await createCornerJpeg(),
      {},
      {properties: {crop}},
    );

    expectBounds(image, isInk, [100, 125, 300, 275]);
    expectBounds(image, isRed, [100, 125, 200, 275]);
  });

  test('blends with the sheet at half opacity', async () => {
    const image = await renderImage(
      await createCornerPng(),
      {},
      {style: {opacity: 0.5}},
    );

    expect(getPixel(image, 150, 160)).toEqual([
      255,
      expect.closeTo(128, -1),
      expect.closeTo(128, -1),
    ]);
  });
});
