import {PDFDocument, PDFName} from 'pdf-lib';
import {selectDocument} from 'store/documents/selectors';
import {writeEditablePdf} from 'store/export/thunks';
import {selectStructure} from 'store/records/selectors';
import {checkWithQpdf} from '../../../test/export/pdfTools';
import {createNavigationPdf} from '../../../test/pdfWorker/createNavigationPdf';
import {createPdfTestStore} from '../../../test/pdfWorker/createPdfTestStore';
import {
  addBookmark,
  deleteBookmark,
  renameBookmark,
  restoreBookmark,
  shiftBookmark,
} from './thunks';

const ORIGINAL_OUTLINE = ['Plans A-2', 'Plans > Détails A-3', 'Broken missing'];

let app;
let originalBytes;
let documentId;

const getStructure = (id = documentId) =>
  selectStructure(app.store.getState(), id);
const findId = title =>
  getStructure().outline.find(bookmark => bookmark.title === title).id;
const readStoredPdf = () =>
  app.readBytes(selectDocument(app.store.getState(), documentId).filePath);

function describeOutline(id) {
  const {outline, pages} = getStructure(id);
  const getPath = ({parentId, title}) =>
    parentId
      ? `${getPath(outline.find(other => other.id === parentId))} > ${title}`
      : title;
  return outline.map(bookmark => {
    const page = pages.find(other => other.id === bookmark.pageId);
    return `${getPath(bookmark)} ${bookmark.isPageMissing ? 'missing' : page.label}`;
  });
}

/** Checks the app's outline, and the one that an export carries. */
async function expectOutline(expected) {
  await app.store.dispatch(
    writeEditablePdf(documentId, 'cache/export.pdf', {}),
  );
  const bytes = await app.readBytes('cache/export.pdf');
  const exported = await app.importBytes(bytes);
  expect([describeOutline(documentId), describeOutline(exported.id)]).toEqual([
    expected,
    expected,
  ]);
  expect(checkWithQpdf(bytes)).toBe('ok');
}

beforeEach(async () => {
  app = await createPdfTestStore();
  originalBytes = await createNavigationPdf();
  documentId = (await app.importBytes(originalBytes)).id;
});

test('adds a bookmark inside another', async () => {
  const fields = {
    title: '⌀ (150) 図\\',
    pageId: getStructure().pages[0].id,
    parentId: findId('Plans'),
  };

  await app.store.dispatch(addBookmark(documentId, fields));

  await expectOutline([
    'Plans A-2',
    'Plans > Détails A-3',
    'Plans > ⌀ (150) 図\\ A-1',
    'Broken missing',
  ]);
});

test('applies simultaneous renames one after the other', async () => {
  await Promise.all([
    app.store.dispatch(renameBookmark(documentId, findId('Plans'), 'Level 1')),
    app.store.dispatch(renameBookmark(documentId, findId('Broken'), 'Old')),
  ]);

  await expectOutline(['Level 1 A-2', 'Level 1 > Détails A-3', 'Old missing']);
});

test.each([
  [
    'Broken',
    'indent',
    ['Plans A-2', 'Plans > Détails A-3', 'Plans > Broken missing'],
  ],
  ['Détails', 'outdent', ['Plans A-2', 'Détails A-3', 'Broken missing']],
  ['Plans', 'down', ['Broken missing', 'Plans A-2', 'Plans > Détails A-3']],
  ['Broken', 'up', ['Broken missing', 'Plans A-2', 'Plans > Détails A-3']],
])('shifts %s: %s', async (title, direction, expected) => {
  await app.store.dispatch(shiftBookmark(documentId, findId(title), direction));

  await expectOutline(expected);
});

test('deletes a bookmark with its children', async () => {
  await app.store.dispatch(deleteBookmark(documentId, findId('Plans')));

  await expectOutline(['Broken missing']);
});

test('restores a deleted bookmark to its position', async () => {
  const deletion = await app.store.dispatch(
    deleteBookmark(documentId, findId('Plans')),
  );

  await app.store.dispatch(restoreBookmark(documentId, deletion));

  await expectOutline(ORIGINAL_OUTLINE);
});

test('a renamed bookmark keeps its view of the page', async () => {
  await app.store.dispatch(
    renameBookmark(documentId, findId('Plans'), 'Level 1'),
  );

  const {catalog} = await PDFDocument.load(await readStoredPdf());
  const item = catalog
    .lookup(PDFName.of('Outlines'))
    .lookup(PDFName.of('First'));
  expect(item.lookup(PDFName.of('Dest')).toString()).toMatch('/XYZ 10 20 2');
});

test('an edit is appended to the original bytes', async () => {
  await app.store.dispatch(
    renameBookmark(documentId, findId('Plans'), 'Level 1'),
  );

  expect((await readStoredPdf()).subarray(0, originalBytes.length)).toEqual(
    originalBytes,
  );
});

test('full storage leaves the outline unchanged', async () => {
  app.services.fileSystem.setStorageFull(true);

  await expect(
    app.store.dispatch(deleteBookmark(documentId, findId('Plans'))),
  ).rejects.toMatchObject({code: 'storageFull'});

  expect(describeOutline(documentId)).toEqual(ORIGINAL_OUTLINE);
});
