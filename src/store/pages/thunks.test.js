import fc from 'fast-check';
import {
  decodePDFRawStream,
  PDFDocument,
  PDFName,
  PDFRawStream,
  PDFString,
  StandardFonts,
} from 'pdf-lib';
import {selectDocument} from 'store/documents/selectors';
import {selectCustomColumns} from 'store/markupsList/customColumns';
import {renderThumbnail, unlockPdf} from 'store/pdf/thunks';
import {
  selectFieldValue,
  selectMarkups,
  selectRepliesByMarkup,
  selectStructure,
} from 'store/records/selectors';
import {
  addMarkups,
  addReply,
  loadDocument,
  setFieldValues,
} from 'store/records/thunks';
import {createTestStore} from '../../../test/createTestStore';
import {
  checkWithQpdf,
  extractText,
  findPixels,
  isEncrypted,
  isRed,
  renderWithPoppler,
} from '../../../test/export/pdfTools';
import {
  addAnnotation,
  createNavigationDocument,
  createNavigationPdf,
} from '../../../test/pdfWorker/createNavigationPdf';
import {createPdfTestStore} from '../../../test/pdfWorker/createPdfTestStore';
import {
  createTextDocument,
  createTextPdf,
  protectPdf,
} from '../../../test/pdfWorker/createTextPdf';
import {
  deletePages,
  insertPages,
  movePages,
  rotatePages,
  stageBlankPage,
  stageCopies,
  stagePages,
} from './stagedPages';
import {savePageEdits} from './thunks';

let app;

beforeEach(async () => {
  app = await createPdfTestStore();
});

const getStructure = id => selectStructure(app.store.getState(), id);
const getMarkups = id => selectMarkups(app.store.getState(), id);
const stage = id => stagePages(id, getStructure(id).pages);
const savePages = (id, stagedPages, options) =>
  app.store.dispatch(savePageEdits(id, stagedPages, options));
const readStoredPdf = id =>
  app.readBytes(selectDocument(app.store.getState(), id).filePath);
const readPageTexts = async id =>
  extractText(await readStoredPdf(id))
    .split('\f')
    .slice(0, -1)
    .map(text => text.trim());

async function importDocument(bytes) {
  const {id} = await app.importBytes(await bytes);
  return {id, pages: getStructure(id).pages};
}

async function addRectangle(documentId, page, fields) {
  const style = {color: '#E0261B', width: 2, opacity: 1};
  const [markup] = await app.store.dispatch(
    addMarkups(documentId, [
      {
        pageId: page.id,
        type: 'rectangle',
        geometry: [10, 10, 50, 50],
        style,
        ...fields,
      },
    ]),
  );
  return markup;
}

/** Looks in every stream of the file, also in those that no page draws. */
async function isTextInFile(bytes, text) {
  const {context} = await PDFDocument.load(bytes);
  const hex = Buffer.from(text).toString('hex').toUpperCase();
  return context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFRawStream)
    .some(([, stream]) =>
      Buffer.from(decodePDFRawStream(stream).decode()).includes(hex),
    );
}

async function insertAllPages(target, source) {
  await savePages(target.id, [
    ...stage(target.id),
    ...stageCopies(source.id, source.pages),
  ]);
}

test('fault case 5: a markup, scale and bookmark follow their page past an inserted one', async () => {
  const {id, pages} = await importDocument(createNavigationPdf());
  const calibration = {realPerPoint: 0.01, unit: 'm'};
  await addRectangle(id, pages[1]);
  await app.store.dispatch(
    setFieldValues(id, [
      {targetId: pages[1].id, field: 'calibration', value: calibration},
    ]),
  );

  await savePages(id, insertPages(stage(id), [stageBlankPage([400, 300])], 1));

  const pageIds = getStructure(id).pages.map(page => page.id);
  expect(await readPageTexts(id)).toEqual([
    'Sheet one',
    '',
    'Sheet two',
    'Sheet three',
  ]);
  expect(getMarkups(id).map(markup => markup.pageId)).toEqual([pageIds[2]]);
  expect(
    pageIds.map(pageId =>
      selectFieldValue(app.store.getState(), id, pageId, 'calibration'),
    ),
  ).toEqual([null, null, calibration, null]);
  expect(getStructure(id).outline[0]).toMatchObject({
    title: 'Plans',
    pageId: pageIds[2],
  });
});

test('after any edits each markup is on the same content, and deleted text is not in the file', async () => {
  const source = await importDocument(createTextPdf(['Copy']));
  await addRectangle(source.id, source.pages[0], {comment: 'Copy'});
  const words = ['Alpha', 'Bravo', 'Charlie', 'Delta'];
  const bytes = await createTextPdf(words);
  const operations = {
    rotate: (pages, id) => rotatePages(pages, [id], 90),
    move: (pages, id, index) => movePages(pages, [id], index),
    delete: (pages, id) =>
      pages.length > 1 ? deletePages(pages, [id]) : pages,
    blank: (pages, id, index) =>
      insertPages(pages, [stageBlankPage([200, 200])], index),
    copy: (pages, id, index) =>
      insertPages(pages, stageCopies(source.id, source.pages), index),
  };
  const editArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(operations), 'delete'),
    fc.nat(9),
    fc.nat(9),
  );
  const savesArbitrary = fc.array(
    fc.array(editArbitrary, {minLength: 1, maxLength: 5}),
    {minLength: 1, maxLength: 2},
  );

  await fc.assert(
    fc.asyncProperty(savesArbitrary, async saves => {
      const {id, pages} = await importDocument(bytes);
      await Promise.all(
        pages.map((page, index) =>
          addRectangle(id, page, {comment: words[index]}),
        ),
      );
      let stagedPages;
      for (const edits of saves) {
        stagedPages = edits.reduce(
          (current, [name, first, second]) =>
            operations[name](
              current,
              current[first % current.length].id,
              second % current.length,
            ),
          stage(id),
        );
        await savePages(id, stagedPages);
      }

      const comments = stagedPages.map(
        page =>
          getMarkups(id).find(markup => markup.pageId === page.id)?.comment ??
          '',
      );
      expect(await readPageTexts(id)).toEqual(comments);
      for (const [index, word] of words.entries()) {
        const isKept = stagedPages.some(page => page.id === pages[index].id);
        expect(await isTextInFile(await readStoredPdf(id), word)).toBe(isKept);
      }
    }),
    {seed: 7, numRuns: 20},
  );
});

test('labels and links follow reordered pages', async () => {
  const {id, pages} = await importDocument(createNavigationPdf());

  await savePages(id, movePages(stage(id), [pages[2].id], 0));

  expect(getStructure(id).pages.map(page => page.label)).toEqual([
    'A-3',
    'A-1',
    'A-2',
  ]);
  expect(getStructure(id).links).toMatchObject([
    {pageId: pages[0].id, destination: {pageId: pages[2].id}},
  ]);
});

test('deleting a page removes links to it and marks its bookmark as missing', async () => {
  const {id, pages} = await importDocument(createNavigationPdf());

  await savePages(id, deletePages(stage(id), [pages[2].id]));

  expect(getStructure(id).links).toEqual([]);
  expect(getStructure(id).outline[1]).toMatchObject({
    title: 'Détails',
    isPageMissing: true,
  });
  expect(checkWithQpdf(await readStoredPdf(id))).toBe('ok');
});

test('a deleted sheet leaves a resource dictionary that all pages share', async () => {
  const pdfDocument = await PDFDocument.create();
  const {context} = pdfDocument;
  const font = await pdfDocument.embedFont(StandardFonts.Helvetica);
  const resources = context.nextRef();
  const createForm = text =>
    context.register(
      context.stream(`BT /F 12 Tf 9 9 Td ${font.encodeText(text)} Tj ET`, {
        Subtype: 'Form',
        BBox: [0, 0, 99, 99],
        Resources: resources,
      }),
    );
  context.assign(
    resources,
    context.obj({
      Font: {F: font.ref},
      XObject: {Kept: createForm('Kept'), Secret: createForm('Secret')},
    }),
  );
  for (const name of ['Kept', 'Secret']) {
    const {node} = pdfDocument.addPage([99, 99]);
    node.set(PDFName.Resources, resources);
    node.set(PDFName.Contents, context.register(context.stream(`/${name} Do`)));
  }
  const {id, pages} = await importDocument(pdfDocument.save());

  await savePages(id, deletePages(stage(id), [pages[1].id]));

  expect(await readPageTexts(id)).toEqual(['Kept']);
  expect(await isTextInFile(await readStoredPdf(id), 'Secret')).toBe(false);
});

test('a save with thumbnails still queued reads the new file once', async () => {
  const {id, pages} = await importDocument(createNavigationPdf());
  const readFile = jest.spyOn(app.services.fileSystem, 'readBase64');

  await Promise.all([
    savePages(id, rotatePages(stage(id), [pages[0].id], 90)),
    ...pages.map(page => app.store.dispatch(renderThumbnail(id, page.id))),
  ]);

  expect(
    readFile.mock.calls.filter(([path]) => path.endsWith('.pdf')),
  ).toHaveLength(1);
});

test('the last page cannot be deleted', () => {
  expect(() => deletePages([{id: 'only'}], ['only'])).toThrow(RangeError);
});

test('a password-protected PDF stays protected', async () => {
  const {id} = await app.importBytes(
    await protectPdf(await createNavigationPdf(), 'secret'),
    {password: 'secret'},
  );
  await app.store.dispatch(unlockPdf(id));

  await savePages(id, stage(id).slice(1));

  const bytes = await readStoredPdf(id);
  expect(isEncrypted(bytes)).toBe(true);
  expect(extractText(bytes, 'secret')).toMatch(/^Sheet two/);
});

describe('pages from another PDF', () => {
  let target;

  beforeEach(async () => {
    target = await importDocument(createTextPdf(['Target']));
  });

  test('bring their labels, links and bookmarks', async () => {
    await insertAllPages(target, await importDocument(createNavigationPdf()));

    const {pages, links, outline} = getStructure(target.id);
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
    const source = await importDocument(createNavigationPdf());

    await insertAllPages(target, {...source, pages: [source.pages[0]]});

    expect(await isTextInFile(await readStoredPdf(target.id), 'three')).toBe(
      false,
    );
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
    const source = await importDocument(pdfDocument.save());
    await app.store.dispatch(
      addReply(source.id, getStructure(source.id).annotations[0].id, 'Checked'),
    );

    await insertAllPages(target, source);

    const state = app.store.getState();
    const [{id}] = getStructure(target.id).annotations;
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
    const source = await importDocument(createTextPdf(['Source']));
    for (const {id, pages} of [target, source, source]) {
      await addRectangle(id, pages[0], {properties: {punchNumber: null}});
    }

    await insertAllPages(target, source);

    expect(
      getMarkups(target.id).map(markup => markup.properties.punchNumber),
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
    const layered = await importDocument(createLayeredPdf());

    await insertAllPages(layered, await importDocument(createLayeredPdf()));

    const bytes = await readStoredPdf(layered.id);
    const countRedPixels = pageNumber =>
      findPixels(renderWithPoppler(bytes, {pageNumber}), isRed).count;
    expect([1, 2].map(countRedPixels)).toEqual([0, 0]);
  });
});

describe('a failed save leaves the previous version whole', () => {
  const FAILURES = {
    'full file storage': ({fileSystem}) => fileSystem.setStorageFull(true),
    'full record storage': ({keyValueStorage}) =>
      keyValueStorage.setStorageFull(true),
    'an unreadable source PDF': ({fileSystem}, source) =>
      fileSystem.writeText(source.filePath, 'Not a PDF'),
  };

  test.each(Object.keys(FAILURES))('after %s', async name => {
    const source = await app.importBytes(await createTextPdf(['Source']));
    const {id, pages} = await importDocument(
      createTextPdf(['Plan', 'Section']),
    );
    await addRectangle(id, pages[1]);
    await FAILURES[name](app.services, source);

    const stagedPages = [
      stage(id)[0],
      ...stageCopies(source.id, getStructure(source.id).pages),
    ];
    await expect(savePages(id, stagedPages)).rejects.toMatchObject({
      code: expect.stringMatching(/storageFull|damagedPdf/),
    });

    expect(await readPageTexts(id)).toEqual(['Plan', 'Section']);
    expect(getMarkups(id)).toHaveLength(1);
    expect(
      await app.services.fileSystem.listDirectory(
        `accounts/site-lead/documents/${id}`,
      ),
    ).toHaveLength(3);
  });

  test('after a forced stop just before the record is written', async () => {
    const {fileSystem, keyValueStorage, recordStorage} = app.services;
    const {id, pages} = await importDocument(
      createTextPdf(['Plan', 'Section']),
    );
    await addRectangle(id, pages[1]);
    await new Promise(resolve => {
      recordStorage.save = () => new Promise(() => resolve());
      savePages(id, stage(id).slice(0, 1));
    });

    app = {...app, ...(await createTestStore({fileSystem, keyValueStorage}))};
    await app.store.dispatch(loadDocument(id));

    expect(await readPageTexts(id)).toEqual(['Plan', 'Section']);
    expect(getMarkups(id)).toHaveLength(1);
  });
});
