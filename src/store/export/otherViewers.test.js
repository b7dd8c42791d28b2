import {rgb} from 'pdf-lib';
import {getBoundsCenter} from 'markup/geometry/bounds';
import {MARKUP_TYPES} from 'markup/markupTypes';
import {convertBoundsToDisplay, convertToUser} from 'markup/pageSpace';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {addMarkups} from 'store/records/thunks';
import {openDocument} from '../../../pdf-worker/pdfium/documentCache';
import {
  getBounds,
  getDictionary,
  getEntry,
  getNumber,
} from '../../../pdf-worker/pdfLib/readObjects';
import {renderPixels} from '../../../pdf-worker/render/renderPixels';
import {createExportTestStore} from '../../../test/export/createExportTestStore';
import {
  findPixels,
  isInk,
  isRed,
  renderWithPdfjs,
  renderWithPoppler,
} from '../../../test/export/pdfTools';
import {
  createSheet,
  readAnnotations,
} from '../../../test/export/sampleDocuments';
import {drawMarkup} from '../../../test/markupFixtures';
import {createNodeHost} from '../../../test/pdfWorker/createNodeHost';

const PRINT_FLAG = 4;

let testStore;

beforeAll(async () => {
  testStore = await createExportTestStore();
});

describe('fault case 3: one markup of each type', () => {
  // Large enough that no markup reaches into the /Rect of another.
  const SIZE = 1200;
  let bytes;
  let page;
  let entries;

  beforeAll(async () => {
    const document = await testStore.importBytes(
      await createSheet({mediaBox: [0, 0, SIZE, SIZE]}),
    );
    const markups = await testStore.addEveryType(document);
    page = testStore.getPage(document);
    bytes = await testStore.exportBytes(document);
    entries = (await readAnnotations(bytes)).map((annotation, index) => ({
      annotation,
      type: markups[index].type,
    }));
  });

  const listTypes = isMatch =>
    new Set(
      entries
        .filter(({annotation}) => isMatch(annotation))
        .map(({type}) => type),
    );

  async function renderWithPdfium() {
    const host = createNodeHost({path: bytes});
    const area = {
      pageWidth: SIZE,
      pageHeight: SIZE,
      left: 0,
      top: 0,
      width: SIZE,
      height: SIZE,
    };
    const {pixels, ...size} = await renderPixels(
      await openDocument({path: 'path'}, host),
      0,
      area,
      host,
    );
    return {...size, data: pixels};
  }

  test('has /AP /N and the Print flag', () => {
    expect(
      listTypes(
        annotation =>
          getEntry(getDictionary(annotation, 'AP'), 'N') &&
          getNumber(annotation, 'F') & PRINT_FLAG,
      ),
    ).toEqual(new Set(MARKUP_TYPES));
  });

  test.each([
    ['pdf.js', () => renderWithPdfjs(bytes)],
    ['PDFium', renderWithPdfium],
  ])('changes pixels inside its /Rect in %s', async (_, renderPage) => {
    const image = await renderPage();

    expect(
      listTypes(
        annotation =>
          findPixels(
            image,
            isInk,
            convertBoundsToDisplay(page, getBounds(annotation, 'Rect')),
          ).count > 0,
      ),
    ).toEqual(new Set(MARKUP_TYPES));
  });
});

describe.each([
  ...[0, 90, 180, 270].map(rotation => ({
    mediaBox: [0, 0, 500, 400],
    rotation,
  })),
  {mediaBox: [0, 0, 500, 400], cropBox: [40.5, 30.25, 460, 380], rotation: 90},
  {mediaBox: [-250, -200, 250, 200], rotation: 270},
])(
  'on the page %j, a circle drawn around a printed crosshair',
  sheetOptions => {
    const CROSSHAIR = {x: 130, y: 110};
    const ZOOM = 16;
    const isBlue = ([red, , blue]) => blue > 200 && red < 128;
    let bytes;
    let center;

    function drawCrosshair(page) {
      const {x, y} = CROSSHAIR;
      const color = rgb(0, 0, 1);
      page.drawRectangle({x: x - 5, y: y - 1, width: 10, height: 2, color});
      page.drawRectangle({x: x - 1, y: y - 5, width: 2, height: 10, color});
    }

    function renderAround(pdfBytes, [x, y], scale) {
      const area = [x - 15, y - 15, 30, 30].map(value =>
        Math.round(value * scale),
      );
      return {area, image: renderWithPoppler(pdfBytes, {scale, area})};
    }

    beforeAll(async () => {
      // The user taps where the crosshair appears, so its display position comes from Poppler and not from our matrices.
      const originalBytes = await createSheet({
        ...sheetOptions,
        editPage: drawCrosshair,
      });
      const estimate = getBoundsCenter(
        findPixels(renderWithPoppler(originalBytes), isBlue).bounds,
      );
      const {area, image} = renderAround(originalBytes, estimate, ZOOM);
      center = getBoundsCenter(findPixels(image, isBlue).bounds).map(
        (value, axis) => (value + area[axis]) / ZOOM,
      );

      const document = await testStore.importBytes(originalBytes);
      const page = testStore.getPage(document);
      const points = [-10, 10].flatMap(offset =>
        convertToUser(page, center[0] + offset, center[1] + offset),
      );
      await testStore.store.dispatch(
        addMarkups(document.id, [
          drawMarkup(BUILT_IN_TOOLS.ellipse, points, {page}),
        ]),
      );
      bytes = await testStore.exportBytes(document);
    });

    test.each([1, ZOOM])('is within 1 px of it in Poppler at %ix', scale => {
      const {image} = renderAround(bytes, center, scale);
      const [circleX, circleY] = getBoundsCenter(
        findPixels(image, isRed).bounds,
      );
      const [crosshairX, crosshairY] = getBoundsCenter(
        findPixels(image, isBlue).bounds,
      );

      expect(
        Math.hypot(circleX - crosshairX, circleY - crosshairY),
      ).toBeLessThanOrEqual(1);
    });
  },
);
