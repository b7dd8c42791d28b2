import {PDFName, PDFString} from 'pdf-lib';
import {
  addAnnotation,
  createNavigationDocument,
} from '../../test/pdfWorker/createNavigationPdf';
import {createNodeHost} from '../../test/pdfWorker/createNodeHost';
import {encryptPdf} from '../pdfium/encryption';
import {inspect} from './inspect';

const KNOWN_PAGES = [{id: 'first'}, {id: 'second'}, {id: 'third'}];

let pdfDocument;

beforeEach(async () => {
  pdfDocument = await createNavigationDocument();
});

async function inspectDocument(bytes) {
  const host = createNodeHost({'a.pdf': bytes ?? (await pdfDocument.save())});
  return inspect({source: {path: 'a.pdf'}, knownPages: KNOWN_PAGES}, host);
}

function setEntries(dictionary, entries) {
  Object.entries(entries).forEach(([key, value]) =>
    dictionary.set(PDFName.of(key), pdfDocument.context.obj(value)),
  );
}

test('reads page labels', async () => {
  const {pages} = await inspectDocument();

  expect(pages.map(page => page.label)).toEqual(['A-1', 'A-2', 'A-3']);
});

test('normalizes an inverted CropBox that exceeds the MediaBox, and a negative rotation', async () => {
  setEntries(pdfDocument.getPage(0).node, {
    CropBox: [500, 250, 20, 30],
    Rotate: -90,
  });

  const {pages} = await inspectDocument();

  expect(pages[0]).toMatchObject({box: [20, 30, 400, 250], rotation: 270});
});

test('reads the outline with named and unresolved destinations', async () => {
  const {outline} = await inspectDocument();

  expect(outline).toMatchObject([
    {title: 'Plans', parentId: null, pageId: 'second', isPageMissing: false},
    {
      title: 'Détails',
      parentId: outline[0].id,
      pageId: 'third',
      bounds: [10, 20, 110, 120],
    },
    {title: 'Broken', parentId: null, pageId: null, isPageMissing: true},
  ]);
});

test('a heading with a null destination, as Revit writes it, is not a missing page', async () => {
  const root = pdfDocument.catalog.lookup(PDFName.of('Outlines'));
  setEntries(root.lookup(PDFName.of('First')), {
    Dest: [null, 'XYZ', null, null, null],
  });

  expect((await inspectDocument()).outline[0]).toMatchObject({
    pageId: null,
    isPageMissing: false,
  });
});

test('reads an outline whose items form a cycle', async () => {
  const root = pdfDocument.catalog.lookup(PDFName.of('Outlines'));
  setEntries(root.lookup(PDFName.of('Last')), {
    Next: root.get(PDFName.of('First')),
  });

  expect((await inspectDocument()).outline).toHaveLength(3);
});

test('keeps page links and web links, and drops links to files', async () => {
  for (const uri of ['https://example.com/spec', 'file:///C:/spec.pdf']) {
    addAnnotation(pdfDocument.getPage(1), {
      Subtype: 'Link',
      A: {S: 'URI', URI: PDFString.of(uri)},
    });
  }

  expect((await inspectDocument()).links).toMatchObject([
    {pageId: 'first', destination: {pageId: 'third'}},
    {pageId: 'second', uri: 'https://example.com/spec'},
  ]);
});

test('reads the scale of a viewport', async () => {
  const Measure = {
    R: PDFString.of('1:100'),
    X: [{U: PDFString.of('m'), C: 0.03527778}],
  };
  setEntries(pdfDocument.getPage(0).node, {
    VP: [{BBox: [0, 0, 400, 300], Measure}],
  });

  expect((await inspectDocument()).pages[0].viewports).toEqual([
    {
      bounds: [0, 0, 400, 300],
      realPerPoint: 0.03527778,
      unitLabel: 'm',
      ratioLabel: '1:100',
    },
  ]);
});

test('reads the restrictions of a PDF that has only an owner password', async () => {
  const encryption = {userPassword: '', ownerPassword: 'owner', permissions: 4};
  const bytes = await encryptPdf(
    await pdfDocument.save(),
    encryption,
    createNodeHost(),
  );

  expect(await inspectDocument(bytes)).toMatchObject({
    isEncrypted: true,
    requiresPassword: false,
    permissions: {canPrint: true, canAnnotate: false, canModify: false},
  });
});

test.each([
  [
    'an empty signature field',
    undefined,
    {isSigned: false, certificationLevel: null},
  ],
  [
    'a certification signature',
    {
      Contents: PDFString.of('signature'),
      Reference: [{TransformMethod: 'DocMDP', TransformParams: {P: 1}}],
    },
    {isSigned: true, certificationLevel: 1},
  ],
])('recognizes %s', async (_, V, expected) => {
  setEntries(pdfDocument.catalog, {AcroForm: {Fields: [{FT: 'Sig', V}]}});

  expect(await inspectDocument()).toMatchObject(expected);
});
