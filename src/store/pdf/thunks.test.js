import {PDFDocument, PDFName} from 'pdf-lib';
import {PNG} from 'pngjs';
import {selectPages, selectStructure} from 'store/records/selectors';
import {loadDocumentText} from 'store/search/textIndex';
import {extractText} from '../../../test/export/pdfTools';
import {createNavigationPdf} from '../../../test/pdfWorker/createNavigationPdf';
import {createPdfTestStore} from '../../../test/pdfWorker/createPdfTestStore';
import {createTextPdf, protectPdf} from '../../../test/pdfWorker/createTextPdf';
import {
  extractPageFile,
  renderPage,
  renderRegion,
  renderThumbnail,
} from './renderThunks';
import {closePdf, openPdf} from './thunks';

const PAGE_OPTIONS = {screenPixels: {width: 1194, height: 834}};

let app;
let documentId;
let pages;

async function importAndLoad(bytes, options) {
  app = await createPdfTestStore();
  documentId = (await app.importBytes(bytes, options)).id;
  pages = selectPages(app.store.getState(), documentId);
}

const getPath = ({uri}) => uri.replace('memory:///', '');

async function decodeImage(image) {
  return PNG.sync.read(Buffer.from(await app.readBytes(getPath(image))));
}

async function createContentPdf(size, content, entries = {}) {
  const pdfDocument = await PDFDocument.create();
  const {context} = pdfDocument;
  const {node} = pdfDocument.addPage(size);
  Object.entries({
    ...entries,
    Contents: context.register(context.stream(content)),
  }).forEach(([key, value]) => node.set(PDFName.of(key), context.obj(value)));
  return pdfDocument.save();
}

afterEach(() => app.store.dispatch(closePdf(documentId)));

test('fault case 17: a dense sheet at 16x is rendered at one image pixel per screen pixel', async () => {
  const segments = Array.from(
    {length: 100_000},
    (_, index) =>
      `${index % 2500} ${Math.floor(index / 2500) * 10} m ${index % 2500} ${Math.floor(index / 2500) * 10 + 5} l S`,
  );
  // At 16 pixels per point these are stripes of one pixel, which any enlarged image would blur to grey.
  const stripes = [0, 1, 2, 3].map(
    index => `${1000 + index / 8} 1000 0.0625 20 re f`,
  );
  await importAndLoad(
    await createContentPdf([2592, 1728], [...segments, ...stripes].join('\n')),
  );
  const request = {region: [1000, 710, 1149.25, 814.25], scale: 16};

  const image = await app.store.dispatch(
    renderRegion(documentId, pages[0].id, request),
  );

  const {width, height, data} = await decodeImage(image);
  expect([width, height]).toEqual([2388, 1668]);
  expect([0, 1, 2, 3, 4, 5].map(x => data[x * 4])).toEqual([
    0, 255, 0, 255, 0, 255,
  ]);
});

test('renders the display region of a rotated page with an inset CropBox', async () => {
  // Rotated 90°, the square at the CropBox's bottom left corner is displayed at the top left.
  await importAndLoad(
    await createContentPdf([400, 300], '1 0 0 rg 50 40 10 10 re f', {
      Rotate: 90,
      CropBox: [50, 40, 350, 240],
    }),
  );

  const image = await app.store.dispatch(
    renderRegion(documentId, pages[0].id, {region: [-5, 9, 1, 11], scale: 1}),
  );

  expect(image.region).toEqual([0, 9, 1, 11]);
  expect([...(await decodeImage(image)).data]).toEqual([
    255, 0, 0, 255, 255, 255, 255, 255,
  ]);
});

test('a newer region cancels the pending one', async () => {
  await importAndLoad(await createTextPdf(['Plan']));
  const render = scale =>
    app.store.dispatch(
      renderRegion(documentId, pages[0].id, {region: [0, 0, 10, 10], scale}),
    );

  const [older, newer] = await Promise.allSettled([render(2), render(4)]);

  expect([older.reason.code, newer.value.pixelWidth]).toEqual([
    'cancelled',
    40,
  ]);
});

test('the next page is ready without further work after a page is shown', async () => {
  await importAndLoad(await createTextPdf(['Plan', 'Section']));
  const request = jest.spyOn(app.services.pdfWorker, 'request');
  const countRenders = pageIndex =>
    request.mock.calls.filter(([, params]) => params.pageIndex === pageIndex)
      .length;
  await app.store.dispatch(renderPage(documentId, pages[0].id, PAGE_OPTIONS));
  await app.services.pdfWorker.request('initialize', {});
  const prefetchCount = countRenders(1);

  await app.store.dispatch(renderPage(documentId, pages[1].id, PAGE_OPTIONS));

  expect([prefetchCount, countRenders(1)]).toEqual([1, 1]);
});

test('still renders when storage is full', async () => {
  await importAndLoad(await createTextPdf(['Plan']));
  app.services.fileSystem.setStorageFull(true);

  const {uri} = await app.store.dispatch(
    renderThumbnail(documentId, pages[0].id),
  );

  expect(uri).toMatch(/^data:image\/png;base64,iVBOR/);
});

test('a one-page file leaves out the pages that its links lead to', async () => {
  await importAndLoad(await createNavigationPdf());

  const {path} = await app.store.dispatch(
    extractPageFile(documentId, pages[0].id),
  );

  const bytes = await app.readBytes(path);
  expect(extractText(bytes).trim()).toBe('Sheet one');
  expect(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/\/Type \/Page\b/g),
  ).toHaveLength(1);
});

describe('a password-protected PDF', () => {
  beforeEach(async () => {
    await importAndLoad(
      await protectPdf(await createNavigationPdf(), 'secret'),
      {password: 'secret'},
    );
    await app.store.dispatch(openPdf(documentId));
  });

  test('shows its bookmarks once it is unlocked', () => {
    expect(
      selectStructure(app.store.getState(), documentId).outline[0],
    ).toMatchObject({title: 'Plans', pageId: pages[1].id});
  });

  test('asks for the password again after closing', async () => {
    await app.store.dispatch(closePdf(documentId));

    await expect(app.store.dispatch(openPdf(documentId))).rejects.toMatchObject(
      {code: 'passwordRequired'},
    );
  });

  test('leaves no image or text on disk after closing', async () => {
    const {fileSystem} = app.services;
    await app.store.dispatch(loadDocumentText(documentId));
    await app.store.dispatch(renderPage(documentId, pages[1].id, PAGE_OPTIONS));

    await app.store.dispatch(closePdf(documentId));

    await app.services.pdfWorker.request('initialize', {});
    const {structurePath} =
      app.store.getState().documents.documentsById[documentId];
    expect(await fileSystem.listDirectory('cache')).toEqual([]);
    expect(await fileSystem.readText(structurePath)).not.toMatch(/Plans|"A-1"/);
  });
});
