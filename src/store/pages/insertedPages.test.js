import {PDFName, PDFString} from 'pdf-lib';
import {selectCustomColumns} from 'store/markupsList/customColumns';
import {selectFieldValue, selectRepliesByMarkup} from 'store/records/selectors';
import {addReply} from 'store/records/thunks';
import {
  findPixels,
  isRed,
  renderWithPoppler,
} from '../../../test/export/pdfTools';
import {
  addAnnotation,
  createNavigationDocument,
  createNavigationPdf,
} from '../../../test/pdfWorker/createNavigationPdf';
import {
  createPagesTestStore,
  isTextInFile,
} from '../../../test/pdfWorker/createPagesTestStore';
import {
  createTextDocument,
  createTextPdf,
} from '../../../test/pdfWorker/createTextPdf';
import {stageCopies} from './stagedPages';

let app;

beforeEach(async () => {
  app = await createPagesTestStore();
});

async function insertAllPages(target, source) {
  await app.savePages(target.id, [
    ...app.stage(target.id),
    ...stageCopies(source.id, source.pages),
  ]);
}

describe('pages from another PDF', () => {
  let target;

  beforeEach(async () => {
    target = await app.importDocument(createTextPdf(['Target']));
  });

  test('bring their labels, links and bookmarks', async () => {
    await insertAllPages(
      target,
      await app.importDocument(createNavigationPdf()),
    );

    const {pages, links, outline} = app.getStructure(target.id);
    expect(pages.map(page => page.label)).toEqual(['1', 'A-1', 'A-2', 'A-3']);
    expect(links).toMatchObject([
      {pageId: pages[1].id, destination: {pageId: pages[3].id}},
    ]);
    expect(outline).toMatchObject([
      {title: 'Plans', pageId: pages[2].id},
      {title: 'Détails', parentId: outline[0].id},
    ]);
  });

  test('do not bring the pages that they link to', async () => {
    const source = await app.importDocument(createNavigationPdf());

    await insertAllPages(target, {...source, pages: [source.pages[0]]});

    expect(
      await isTextInFile(await app.readStoredPdf(target.id), 'three'),
    ).toBe(false);
  });

  test('bring other programs’ annotations with their replies and column values', async () => {
    const pdfDocument = await createNavigationDocument();
    pdfDocument.catalog.set(
      PDFName.of('BSIAnnotColumns'),
      pdfDocument.context.obj([{Name: PDFString.of('Trade')}]),
    );
    addAnnotation(pdfDocument.getPage(1), {
      Subtype: 'Square',
      BSIColumnData: [PDFString.of('Electrical')],
    });
    const source = await app.importDocument(pdfDocument.save());
    await app.store.dispatch(
      addReply(
        source.id,
        app.getStructure(source.id).annotations[0].id,
        'Checked',
      ),
    );

    await insertAllPages(target, source);

    const state = app.store.getState();
    const [{id}] = app.getStructure(target.id).annotations;
    const [column] = selectCustomColumns(state, target.id);
    expect(selectRepliesByMarkup(state, target.id).get(id)).toMatchObject([
      {text: 'Checked'},
    ]);
    expect([
      column.name,
      selectFieldValue(state, target.id, id, `custom.${column.id}`),
    ]).toEqual(['Trade', 'Electrical']);
  });

  test('do not repeat a punch number', async () => {
    const source = await app.importDocument(createTextPdf(['Source']));
    for (const {id, pages} of [target, source, source]) {
      await app.addRectangle(id, pages[0], {properties: {punchNumber: null}});
    }

    await insertAllPages(target, source);

    expect(
      app.getMarkups(target.id).map(markup => markup.properties.punchNumber),
    ).toEqual([1, 3, 2]);
  });

  test('keep hidden layers hidden, as the target does', async () => {
    async function createLayeredPdf() {
      const pdfDocument = await createTextDocument(['']);
      const {catalog, context} = pdfDocument;
      const layer = context.register(
        context.obj({Type: 'OCG', Name: PDFString.of('Demolition')}),
      );
      catalog.set(
        PDFName.of('OCProperties'),
        context.obj({OCGs: [layer], D: {OFF: [layer]}}),
      );
      const {node} = pdfDocument.getPage(0);
      node.set(PDFName.Resources, context.obj({Properties: {Hidden: layer}}));
      node.set(
        PDFName.Contents,
        context.register(
          context.stream('/OC /Hidden BDC 1 0 0 rg 0 0 99 99 re f EMC'),
        ),
      );
      return pdfDocument.save();
    }
    const layered = await app.importDocument(createLayeredPdf());

    await insertAllPages(layered, await app.importDocument(createLayeredPdf()));

    const bytes = await app.readStoredPdf(layered.id);
    const countRedPixels = pageNumber =>
      findPixels(renderWithPoppler(bytes, {pageNumber}), isRed).count;
    expect([1, 2].map(countRedPixels)).toEqual([0, 0]);
  });
});
