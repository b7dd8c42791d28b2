import {PDFDocument} from 'pdf-lib';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {AppError} from 'services/errors';
import {updateMedia} from 'store/media/thunks';
import {addReply, releaseDocument} from 'store/records/thunks';
import {
  getDictionaries,
  getDictionary,
  getNumber,
  getNumbers,
  getText,
} from '../../../pdf-worker/pdfLib/readObjects';
import {createExportTestStore} from '../../../test/export/createExportTestStore';
import {extractText, renderWithPoppler} from '../../../test/export/pdfTools';
import {
  addAnnotation,
  containsContent,
  createSheet,
  readAnnotations,
} from '../../../test/export/sampleDocuments';
import {
  createMetricCalibration,
  customizeTool,
} from '../../../test/export/sampleMarkups';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {writeEditablePdf} from './thunks';

const {area, rectangle} = BUILT_IN_TOOLS;

let testStore;

beforeAll(async () => {
  testStore = await createExportTestStore();
});

const listExportFiles = () =>
  testStore.services.fileSystem.listDirectory('cache/exports');

test('a document without records is exported byte for byte', async () => {
  const bytes = await createSheet();

  expect(
    await testStore.exportBytes(await testStore.importBytes(bytes)),
  ).toEqual(bytes);
});

describe('a flattened export', () => {
  let document;
  let bytes;

  beforeAll(async () => {
    const editPage = (page, {context}) => {
      const form = context.stream('0 0 1 rg 0 0 10 5 re f', {
        BBox: [0, 0, 10, 10],
      });
      addAnnotation(page, {AP: {N: context.register(form)}});
    };
    document = await testStore.importBytes(
      await createSheet({rotation: 90, editPage}),
    );
    const [markup] = await testStore.addEveryType(document);
    await testStore.store.dispatch(
      addReply(document.id, markup.id, 'Internal remark'),
    );
    bytes = await testStore.exportBytes(document, {format: 'flattened'});
  });

  test('looks like the editable one', async () => {
    const editable = renderWithPoppler(await testStore.exportBytes(document));

    expect(Buffer.compare(renderWithPoppler(bytes).data, editable.data)).toBe(
      0,
    );
  });

  test('has no annotations', async () => {
    expect(await readAnnotations(bytes)).toEqual([]);
  });

  test('does not contain replies', async () => {
    expect(await containsContent(bytes, 'Internal remark')).toBe(false);
  });
});

test('a flattened export keeps the values of form fields', async () => {
  const editPage = (page, pdfDocument) => {
    const field = pdfDocument.getForm().createTextField('inspector');
    field.addToPage(page);
    field.setText('Ana Ruiz');
  };
  const document = await testStore.importBytes(await createSheet({editPage}));

  expect(
    extractText(await testStore.exportBytes(document, {format: 'flattened'})),
  ).toContain('Ana Ruiz');
});

test('an export of chosen pages contains nothing of the others', async () => {
  const document = await testStore.importBytes(
    await createTextPdf(['First', 'Second']),
  );
  await testStore.addTools(document, [
    customizeTool(rectangle, {comment: 'On page one'}),
  ]);
  const bytes = await testStore.exportBytes(document, {
    pageIds: [testStore.getPage(document, 1).id],
  });
  const encodedText = Buffer.from('First').toString('hex').toUpperCase();

  expect(extractText(bytes).trim()).toBe('Second');
  expect(await containsContent(bytes, encodedText)).toBe(false);
  expect(await containsContent(bytes, 'On page one')).toBe(false);
});

test('videos are embedded unless they are left out', async () => {
  const {document, markup} = await testStore.importMarkedSheet(
    await createSheet(),
  );
  await testStore.attachBytes(
    document,
    markup.id,
    Buffer.from('video frames'),
    {name: 'Clip.bin', kind: 'video'},
  );
  const hasVideo = async omitVideos =>
    containsContent(
      await testStore.exportBytes(document, {omitVideos}),
      'video frames',
    );

  expect([await hasVideo(false), await hasVideo(true)]).toEqual([true, false]);
});

describe('on a sheet at 1:100 in metres', () => {
  // One point is 25.4 / 72 mm on paper.
  const metersPerPoint = 0.0352778;
  let bytes;

  beforeAll(async () => {
    const document = await testStore.importBytes(await createSheet());
    const page = testStore.getPage(document);
    await testStore.setField(
      document,
      page.id,
      'calibration',
      createMetricCalibration(page),
    );
    await testStore.addTools(document, [area]);
    bytes = await testStore.exportBytes(document);
  });

  const getFactor = (owner, key) =>
    getNumber(getDictionaries(getDictionary(owner, 'Measure'), key)[0], 'C');

  test('the page has a viewport with that scale', async () => {
    const [viewport] = getDictionaries(
      (await PDFDocument.load(bytes)).getPage(0).node,
      'VP',
    );

    expect(getFactor(viewport, 'X')).toBeCloseTo(metersPerPoint, 7);
  });

  test('an area computed from /Vertices and /Measure equals /Contents', async () => {
    const [annotation] = await readAnnotations(bytes);
    const [x0, y0, x1, y1, x2, y2, x3, y3] = getNumbers(annotation, 'Vertices');
    const squarePoints =
      Math.abs((x2 - x0) * (y3 - y1) - (x3 - x1) * (y2 - y0)) / 2;
    const squareMeters =
      squarePoints *
      getFactor(annotation, 'X') ** 2 *
      getFactor(annotation, 'A');

    expect(getText(annotation, 'Contents')).toBe(
      `${squareMeters.toFixed(2)} m²`,
    );
  });
});

test('attachments that exceed the import limit are refused', async () => {
  const {document, markup} = await testStore.importMarkedSheet(
    await createSheet(),
  );
  const {mediaId} = await testStore.attachBytes(
    document,
    markup.id,
    Buffer.from('scan'),
    {name: 'Scan.e57'},
  );
  await testStore.store.dispatch(updateMedia(mediaId, {sizeBytes: 301e6}));

  await expect(testStore.exportBytes(document)).rejects.toMatchObject({
    code: 'exportTooLarge',
  });
});

test('a cancelled export leaves no file', async () => {
  const {document} = await testStore.importMarkedSheet(
    await createTextPdf(['1', '2', '3']),
  );
  const previousFiles = await listExportFiles();
  const controller = new AbortController();
  const onProgress = fraction => fraction === 1 && controller.abort();

  await expect(
    testStore.exportBytes(document, {
      format: 'flattened',
      signal: controller.signal,
      onProgress,
    }),
  ).rejects.toMatchObject({code: 'cancelled'});
  expect(await listExportFiles()).toEqual(previousFiles);
});

test('an export that runs out of storage halfway leaves no file', async () => {
  const {document} = await testStore.importMarkedSheet(await createSheet());
  const previousFiles = await listExportFiles();
  jest
    .spyOn(testStore.services.fileSystem, 'appendBase64')
    .mockRejectedValueOnce(new AppError('storageFull', 'No space left'));

  await expect(testStore.exportBytes(document)).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(await listExportFiles()).toEqual(previousFiles);
});

test('writeEditablePdf exports a document that is not open', async () => {
  const {document} = await testStore.importMarkedSheet(await createSheet());
  testStore.store.dispatch(releaseDocument(document.id));
  await testStore.store.dispatch(
    writeEditablePdf(document.id, 'cache/upload.pdf'),
  );

  expect(
    await readAnnotations(await testStore.readBytes('cache/upload.pdf')),
  ).toHaveLength(1);
});
