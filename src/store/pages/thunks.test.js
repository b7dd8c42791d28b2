import fc from 'fast-check';
import {PDFDocument, PDFName, StandardFonts} from 'pdf-lib';
import {renderThumbnail} from 'store/pdf/renderThunks';
import {unlockPdf} from 'store/pdf/thunks';
import {selectFieldValue} from 'store/records/selectors';
import {setFieldValues} from 'store/records/thunks';
import {
  checkWithQpdf,
  extractText,
  isEncrypted,
} from '../../../test/export/pdfTools';
import {createNavigationPdf} from '../../../test/pdfWorker/createNavigationPdf';
import {
  createPagesTestStore,
  isTextInFile,
} from '../../../test/pdfWorker/createPagesTestStore';
import {createTextPdf, protectPdf} from '../../../test/pdfWorker/createTextPdf';
import {
  deletePages,
  insertPages,
  movePages,
  rotatePages,
  stageBlankPage,
  stageCopies,
} from './stagedPages';

let app;

beforeEach(async () => {
  app = await createPagesTestStore();
});

test('fault case 5: a markup, scale and bookmark follow their page past an inserted one', async () => {
  const {id, pages} = await app.importDocument(createNavigationPdf());
  const calibration = {realPerPoint: 0.01, unit: 'm'};
  await app.addRectangle(id, pages[1]);
  await app.store.dispatch(
    setFieldValues(id, [
      {targetId: pages[1].id, field: 'calibration', value: calibration},
    ]),
  );

  await app.savePages(
    id,
    insertPages(app.stage(id), [stageBlankPage([400, 300])], 1),
  );

  const pageIds = app.getStructure(id).pages.map(page => page.id);
  expect(await app.readPageTexts(id)).toEqual([
    'Sheet one',
    '',
    'Sheet two',
    'Sheet three',
  ]);
  expect(app.getMarkups(id).map(markup => markup.pageId)).toEqual([pageIds[2]]);
  expect(
    pageIds.map(pageId =>
      selectFieldValue(app.store.getState(), id, pageId, 'calibration'),
    ),
  ).toEqual([null, null, calibration, null]);
  expect(app.getStructure(id).outline[0]).toMatchObject({
    title: 'Plans',
    pageId: pageIds[2],
  });
});

test('after any edits each markup is on the same content, and deleted text is not in the file', async () => {
  const source = await app.importDocument(createTextPdf(['Copy']));
  await app.addRectangle(source.id, source.pages[0], {comment: 'Copy'});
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
      const {id, pages} = await app.importDocument(bytes);
      await Promise.all(
        pages.map((page, index) =>
          app.addRectangle(id, page, {comment: words[index]}),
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
          app.stage(id),
        );
        await app.savePages(id, stagedPages);
      }

      const comments = stagedPages.map(
        page =>
          app.getMarkups(id).find(markup => markup.pageId === page.id)
            ?.comment ?? '',
      );
      expect(await app.readPageTexts(id)).toEqual(comments);
      for (const [index, word] of words.entries()) {
        const isKept = stagedPages.some(page => page.id === pages[index].id);
        expect(await isTextInFile(await app.readStoredPdf(id), word)).toBe(
          isKept,
        );
      }
    }),
    {seed: 7, numRuns: 20},
  );
});

test('labels and links follow reordered pages', async () => {
  const {id, pages} = await app.importDocument(createNavigationPdf());

  await app.savePages(id, movePages(app.stage(id), [pages[2].id], 0));

  expect(app.getStructure(id).pages.map(page => page.label)).toEqual([
    'A-3',
    'A-1',
    'A-2',
  ]);
  expect(app.getStructure(id).links).toMatchObject([
    {pageId: pages[0].id, destination: {pageId: pages[2].id}},
  ]);
});

test('deleting a page removes links to it and marks its bookmark as missing', async () => {
  const {id, pages} = await app.importDocument(createNavigationPdf());

  await app.savePages(id, deletePages(app.stage(id), [pages[2].id]));

  expect(app.getStructure(id).links).toEqual([]);
  expect(app.getStructure(id).outline[1]).toMatchObject({
    title: 'Détails',
    isPageMissing: true,
  });
  expect(checkWithQpdf(await app.readStoredPdf(id))).toBe('ok');
});

describe('a deleted sheet’s form leaves the file', () => {
  /** `createResources(context, entries)` returns the resources of the two pages. */
  async function createFormSheets(createResources) {
    const pdfDocument = await PDFDocument.create();
    const {context} = pdfDocument;
    const font = await pdfDocument.embedFont(StandardFonts.Helvetica);
    const createForm = text =>
      context.register(
        context.stream(`BT /F 12 Tf 9 9 Td ${font.encodeText(text)} Tj ET`, {
          Subtype: 'Form',
          BBox: [0, 0, 99, 99],
        }),
      );
    const resources = createResources(context, {
      Font: {F: font.ref},
      XObject: {Kept: createForm('Kept'), Secret: createForm('Secret')},
    });
    ['Kept', 'Secret'].forEach((name, index) => {
      const {node} = pdfDocument.addPage([99, 99]);
      node.set(PDFName.Resources, resources[index]);
      node.set(
        PDFName.Contents,
        context.register(context.stream(`/${name} Do`)),
      );
    });
    return pdfDocument.save();
  }

  const RESOURCE_LAYOUTS = {
    'share one resource dictionary': (context, entries) =>
      Array(2).fill(context.register(context.obj(entries))),
    'each list every form': (context, entries) => [
      context.obj(entries),
      context.obj(entries),
    ],
  };

  test.each(Object.keys(RESOURCE_LAYOUTS))('when the pages %s', async name => {
    const {id, pages} = await app.importDocument(
      createFormSheets(RESOURCE_LAYOUTS[name]),
    );

    await app.savePages(id, deletePages(app.stage(id), [pages[1].id]));

    expect(await app.readPageTexts(id)).toEqual(['Kept']);
    expect(await isTextInFile(await app.readStoredPdf(id), 'Secret')).toBe(
      false,
    );
  });
});

test('a save with thumbnails still queued reads the new file once', async () => {
  const {id, pages} = await app.importDocument(createNavigationPdf());
  const readFile = jest.spyOn(app.services.fileSystem, 'readBase64');

  await Promise.all([
    app.savePages(id, rotatePages(app.stage(id), [pages[0].id], 90)),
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

  await app.savePages(id, app.stage(id).slice(1));

  const bytes = await app.readStoredPdf(id);
  expect(isEncrypted(bytes)).toBe(true);
  expect(extractText(bytes, 'secret')).toMatch(/^Sheet two/);
});
