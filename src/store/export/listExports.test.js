import {SYMBOL_SETS} from 'markup/symbols/catalog';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {createCustomColumn} from 'store/markupsList/columns';
import {selectRows} from 'store/markupsList/rows';
import {addReply} from 'store/records/thunks';
import {createExportTestStore} from '../../../test/export/createExportTestStore';
import {
  checkWithQpdf,
  extractText,
  findPixels,
  renderWithPoppler,
} from '../../../test/export/pdfTools';
import {
  addAnnotation,
  createSheet,
  text,
} from '../../../test/export/sampleDocuments';
import {createCornerJpeg} from '../../../test/export/sampleImages';
import {customizeTool} from '../../../test/export/sampleMarkups';
import {createReportExport} from './listExports';

const ITEM_PAGE_NUMBER = 3;

let testStore;

beforeAll(async () => {
  testStore = await createExportTestStore();
});

async function createReport(
  document,
  {isListed = () => true, columns = []} = {},
) {
  const {store, readBytes} = testStore;
  const rows = selectRows(store.getState(), document.id).filter(isListed);
  const file = await store.dispatch(
    createReportExport(document.id, {
      rows,
      columns,
      title: 'Punch walk',
      paperSize: 'a4',
    }),
  );
  return readBytes(file.path);
}

const listPageTexts = bytes => extractText(bytes).split('\f').slice(0, -1);

describe('a report of the filtered rows', () => {
  let bytes;
  let pageTexts;

  beforeAll(async () => {
    const {store, setField} = testStore;
    const editPage = page =>
      addAnnotation(page, {T: text('Ana'), Contents: text('From Bluebeam')});
    const document = await testStore.importBytes(await createSheet({editPage}));
    const [punch, unlisted] = await testStore.addTools(document, [
      customizeTool(SYMBOL_SETS[0].tools[0], {
        subject: 'Drywall',
        comment: 'Corner bead cracked',
      }),
      customizeTool(BUILT_IN_TOOLS.cloud, {comment: 'Filtered out'}),
    ]);
    for (const name of ['Trade', 'Cost']) {
      await setField(document, name.toLowerCase(), 'column', {
        name,
        kind: 'text',
        choices: [],
      });
    }
    await setField(document, punch.id, 'status', 'completed');
    await setField(document, punch.id, 'custom.trade', 'Acme Walls');
    await setField(document, punch.id, 'custom.cost', 'Hidden cost');
    await store.dispatch(addReply(document.id, punch.id, 'Patched on Friday'));
    await testStore.attachBytes(document, punch.id, await createCornerJpeg(6), {
      caption: 'Before repair',
    });
    bytes = await createReport(document, {
      isListed: row => row.id !== unlisted.id,
      columns: [createCustomColumn({id: 'trade', name: 'Trade', kind: 'text'})],
    });
    pageTexts = listPageTexts(bytes);
  });

  test('passes qpdf --check', () => {
    expect(checkWithQpdf(bytes)).toBe('ok');
  });

  test('has a cover, an overview and the items', () => {
    expect(pageTexts).toEqual([
      expect.stringContaining('Prepared by'),
      expect.stringContaining('Overview of sheet 1'),
      expect.stringContaining('Corner bead cracked'),
    ]);
  });

  test.each([
    'Drywall',
    'Completed',
    'Patched on Friday',
    'Before repair',
    'Trade: Acme Walls',
    'From Bluebeam',
  ])('shows "%s" with the items', expectedText => {
    expect(pageTexts[ITEM_PAGE_NUMBER - 1]).toContain(expectedText);
  });

  test.each(['Filtered out', 'Hidden cost'])('leaves out "%s"', hiddenText => {
    expect(pageTexts.join()).not.toContain(hiddenText);
  });

  test('fault case 11: shows a photo with EXIF orientation 6 as 3:4, red at the top right', () => {
    const image = renderWithPoppler(bytes, {pageNumber: ITEM_PAGE_NUMBER});
    const findColor = index =>
      findPixels(image, pixel =>
        pixel.every((value, channel) =>
          channel === index ? value > 240 : value < 15,
        ),
      ).bounds;
    const [left, top, right, bottom] = findColor(2);
    const [redLeft, redTop, redRight] = findColor(0);

    expect((right - left) / (bottom - top)).toBeCloseTo(3 / 4, 1);
    expect([redLeft, redTop, redRight]).toEqual(
      [(left + right) / 2, top, right].map(edge => expect.closeTo(edge, -0.7)),
    );
  });
});

test('a comment of 4,000 characters continues on the next page in full', async () => {
  const document = await testStore.importBytes(await createSheet());
  const lines = Array.from({length: 100}, (_, index) =>
    `Line ${index} `.padEnd(39, 'x'),
  );
  await testStore.addTools(document, [
    customizeTool(BUILT_IN_TOOLS.note, {comment: lines.join('\n')}),
  ]);
  const itemText = listPageTexts(await createReport(document))
    .slice(ITEM_PAGE_NUMBER - 1)
    .join();

  expect(lines.filter(line => !itemText.includes(line))).toEqual([]);
});

test('the crop of another program’s annotation outlines it', async () => {
  const editPage = page => addAnnotation(page, {Contents: text('Door 118')});
  const document = await testStore.importBytes(await createSheet({editPage}));

  const image = renderWithPoppler(await createReport(document), {
    pageNumber: ITEM_PAGE_NUMBER,
    scale: 2,
  });

  const isBlue = ([red, , blue]) => red < 60 && blue > 200;
  expect(findPixels(image, isBlue).count).toBeGreaterThan(100);
});
