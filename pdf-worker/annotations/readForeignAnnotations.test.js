import fc from 'fast-check';
import {PDFDocument, PDFHexString, PDFName} from 'pdf-lib';
import {
  addAnnotation,
  addState,
  createSheet,
  text,
} from '../../test/export/sampleDocuments';
import {LETTER_PAGE, PROPERTY_OPTIONS} from '../../test/markupFixtures';
import {readForeignAnnotations} from './readForeignAnnotations';

async function readSheet(editPage) {
  const pdfDocument = await PDFDocument.load(await createSheet({editPage}));
  return readForeignAnnotations(pdfDocument, [LETTER_PAGE]);
}

async function readRows(editPage) {
  return (await readSheet(editPage)).annotations;
}

test('reads the author, subject, comment, colour and date', async () => {
  const [row] = await readRows(page =>
    addAnnotation(page, {
      T: PDFHexString.fromText('Zoë'),
      Subj: text('Door'),
      Contents: text('First\rsecond'),
      C: [1, 0, 0],
      CreationDate: text("D:20210420202020-06'00'"),
    }),
  );

  expect(row).toMatchObject({
    authorName: 'Zoë',
    subject: 'Door',
    comment: 'First\nsecond',
    color: '#FF0000',
    createdAt: Date.parse('2021-04-21T02:20:20Z'),
  });
});

test('fault case 6: a cloud with a reply and a Completed state is one row', async () => {
  const rows = await readRows(page => {
    const cloud = addAnnotation(page, {Subtype: 'Polygon', IT: 'PolygonCloud'});
    addAnnotation(page, {Subtype: 'Text', IRT: cloud, Contents: text('Fixed')});
    addState(page, cloud, 'Completed');
  });

  expect(rows).toMatchObject([
    {type: 'cloud', status: 'completed', replies: [{text: 'Fixed'}]},
  ]);
});

test('takes the newest review state, wherever it is in the file', async () => {
  const [row] = await readRows(page => {
    const root = addAnnotation(page, {});
    addState(page, root, 'Rejected', {M: text('D:20240102'), T: text('Ana')});
    addState(page, root, 'Accepted', {M: text('D:20240101')});
  });

  expect(row).toMatchObject({status: 'rejected', statusAuthorName: 'Ana'});
});

test('does not take a Marked check mark for a status or a reply', async () => {
  const [row] = await readRows(page =>
    addState(page, addAnnotation(page, {}), 'Marked', {
      StateModel: text('Marked'),
    }),
  );

  expect(row).toMatchObject({status: 'none', replies: []});
});

test('puts a reply to a reply in the same thread', async () => {
  const [row] = await readRows(page => {
    const reply = addAnnotation(page, {
      Subtype: 'Text',
      IRT: addAnnotation(page, {}),
    });
    addAnnotation(page, {Subtype: 'Text', IRT: reply});
  });

  expect(row.replies).toHaveLength(2);
});

test('lists a group once, with the bounds and text of its members', async () => {
  const rows = await readRows(page =>
    addAnnotation(page, {
      Subtype: 'FreeText',
      Rect: [300, 400, 200, 350],
      Contents: text('Move wall'),
      IRT: addAnnotation(page, {Rect: [50, 50, 150, 100]}),
      RT: 'Group',
    }),
  );

  expect(rows).toMatchObject([
    {bounds: [50, 50, 300, 400], comment: 'Move wall', replies: []},
  ]);
});

test('leaves out links, form fields, popups and AutoCAD SHX text', async () => {
  const rows = await readRows(page => {
    ['Link', 'Widget', 'Popup'].forEach(Subtype =>
      addAnnotation(page, {Subtype}),
    );
    addAnnotation(page, {T: text('AutoCAD SHX Text')});
  });

  expect(rows).toEqual([]);
});

test('takes the comment from rich text when /Contents is missing', async () => {
  const [row] = await readRows(page =>
    addAnnotation(page, {RC: text('<body><p>Gap &lt; 3 mm</p></body>')}),
  );

  expect(row.comment).toBe('Gap < 3 mm');
});

test('names an attached file without its directory', async () => {
  const [row] = await readRows((page, {context}) =>
    addAnnotation(page, {
      Subtype: 'FileAttachment',
      FS: {
        F: text('/C/Jobs/spec.txt'),
        EF: {F: context.register(context.stream('abc'))},
      },
    }),
  );

  expect(row.files).toMatchObject([{name: 'spec.txt', sizeBytes: 3}]);
});

test('matches Bluebeam column values by array index, past a deleted column', async () => {
  const {annotations, customColumns} = await readSheet(
    (page, {catalog, context}) => {
      const columns = [
        {Name: text('Old'), Subtype: 'Text', Deleted: true},
        {
          Name: text('Trade'),
          Subtype: 'Choice',
          Items: [text('Paint'), [text('Tile'), text('09')]],
        },
      ];
      catalog.set(PDFName.of('BSIAnnotColumns'), context.obj(columns));
      addAnnotation(page, {BSIColumnData: [text('stale'), text('Tile')]});
    },
  );

  expect(customColumns).toMatchObject([
    {name: 'Trade', kind: 'choice', choices: ['Paint', 'Tile']},
  ]);
  expect(annotations[0].customValues).toEqual({[customColumns[0].id]: 'Tile'});
});

test('lists an annotation whose comment has 300,000 characters', async () => {
  const [row] = await readRows(page =>
    addAnnotation(page, {
      Contents: PDFHexString.of(`FEFF${'00E9'.repeat(300_000)}`),
    }),
  );

  expect(row.comment).toMatch(/^é{4000}/);
});

test('lists both annotations of a reply cycle', async () => {
  const rows = await readRows((page, {context}) => {
    const first = addAnnotation(page, {});
    context
      .lookup(first)
      .set(PDFName.of('IRT'), addAnnotation(page, {IRT: first}));
  });

  expect(rows).toHaveLength(2);
});

test('lists an annotation whatever its entries hold', async () => {
  const pdfDocument = await PDFDocument.create();
  const page = pdfDocument.addPage();
  const keys =
    'Rect C T Subj Contents RC M CreationDate IRT RT IT BE LE FS Measure State BSIColumnData'.split(
      ' ',
    );
  const {value} = fc.letrec(tie => ({
    value: fc.oneof(
      {maxDepth: 2},
      fc.constantFrom(null, true, 'constructor', PDFHexString.of('FEFFD8')),
      fc.integer(),
      fc.string().map(text),
      fc.array(tie('value'), {maxLength: 5}),
      fc.dictionary(fc.constantFrom('S', 'EF', 'F'), tie('value'), {
        noNullPrototype: true,
      }),
    ),
  }));

  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...keys), value), entries => {
      page.node.set(PDFName.of('Annots'), pdfDocument.context.obj([null, 7]));
      addAnnotation(page, entries);
      const {annotations} = readForeignAnnotations(pdfDocument, [LETTER_PAGE]);

      expect(annotations).toHaveLength(1);
      expect(annotations[0].bounds.filter(Number.isFinite)).toHaveLength(4);
    }),
    PROPERTY_OPTIONS,
  );
});
