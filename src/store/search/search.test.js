import {PDFString} from 'pdf-lib';
import {selectPages} from 'store/records/selectors';
import {addMarkups} from 'store/records/thunks';
import {addAnnotation} from '../../../test/pdfWorker/createNavigationPdf';
import {createPdfTestStore} from '../../../test/pdfWorker/createPdfTestStore';
import {createTextDocument} from '../../../test/pdfWorker/createTextPdf';
import {selectHits, selectIndexSummary} from './selectors';
import {showHit} from './showHit';
import {queryChanged, searchCleared} from './slice';
import {loadDocumentText} from './textIndex';

let app;
let documentId;
let pages;

function search(query) {
  app.store.dispatch(queryChanged(query));
  return selectHits(app.store.getState(), documentId);
}

beforeEach(async () => {
  const pdfDocument = await createTextDocument([
    'Kitchen and kitchenette',
    {text: 'Stair', rotation: 90},
    '',
    '',
    '',
  ]);
  const shxText = {
    Subtype: 'Square',
    T: PDFString.of('AutoCAD SHX Text'),
    Contents: PDFString.of('KITCHEN HOOD'),
  };
  addAnnotation(pdfDocument.getPage(2), shxText);
  pdfDocument.getPage(3).drawRectangle({width: 400, height: 300});
  app = await createPdfTestStore();
  documentId = (await app.importBytes(await pdfDocument.save())).id;
  pages = selectPages(app.store.getState(), documentId);
});

const loadText = () => app.store.dispatch(loadDocumentText(documentId));

test('finds page text, comments and SHX text in page order', async () => {
  const fields = {
    pageId: pages[1].id,
    type: 'rectangle',
    geometry: [0, 0, 9, 9],
    style: {width: 1},
    comment: 'See kitchen',
  };
  await app.store.dispatch(addMarkups(documentId, [fields]));
  await loadText();

  expect(search('kitchen').map(hit => [hit.kind, hit.pageId])).toEqual([
    ['text', pages[0].id],
    ['text', pages[0].id],
    ['comment', pages[1].id],
    ['shx', pages[2].id],
  ]);
});

test('hits appear before the last page is read', async () => {
  const hitCounts = new Set();
  search('kitchen');
  app.store.subscribe(() =>
    hitCounts.add(selectHits(app.store.getState(), documentId).length),
  );

  await loadText();

  expect([...hitCounts]).toEqual([2, 3]);
});

test('a hit on a rotated page is highlighted at its glyphs in user space', async () => {
  await loadText();

  await app.store.dispatch(showHit(documentId, search('stair')[0]));

  // "Stair" in 12 pt Helvetica is 24.7 pt wide and 8.6 pt high, and starts at (50, 200).
  const {highlights, pageId} = app.store.getState().viewer;
  const bounds = [50, 200, 74.7, 208.6].map(value =>
    expect.closeTo(value, -0.4),
  );
  expect(highlights).toEqual([{pageId: pages[1].id, bounds, isCurrent: true}]);
  expect(pageId).toBe(pages[1].id);
});

test('reports a page without text as a scan, but not a blank page', async () => {
  await loadText();

  expect(
    selectIndexSummary(app.store.getState(), documentId).scanLabels,
  ).toEqual(['4']);
});

test('reads each page’s text from the PDF only once', async () => {
  await loadText();
  app.store.dispatch(searchCleared());
  const request = jest.spyOn(app.services.pdfWorker, 'request');

  await loadText();

  expect([request.mock.calls, search('stair').length]).toEqual([[], 1]);
});

test('works when storage is full', async () => {
  app.services.fileSystem.setStorageFull(true);

  await loadText();

  expect(search('stair')).toHaveLength(1);
});

test.each([
  [2000, 2000],
  [2001, 2000],
])('of %i matches, %i are listed', async (matchCount, expectedCount) => {
  const markup = {
    pageId: pages[0].id,
    type: 'rectangle',
    geometry: [0, 0, 9, 9],
    style: {width: 1},
    comment: 'Zinc',
  };
  await app.store.dispatch(
    addMarkups(documentId, Array(matchCount).fill(markup)),
  );
  await loadText();

  expect(search('zinc')).toHaveLength(expectedCount);
});
