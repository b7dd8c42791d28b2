import {PDFName} from 'pdf-lib';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {selectRows} from 'store/markupsList/rows';
import {selectAllMedia} from 'store/media/selectors';
import {addReply, deleteMarkups, editRecords} from 'store/records/thunks';
import {getText} from '../../../pdf-worker/pdfLib/readObjects';
import {createExportTestStore} from '../../../test/export/createExportTestStore';
import {describeContent} from '../../../test/export/describeContent';
import {checkWithQpdf} from '../../../test/export/pdfTools';
import {
  addAnnotation,
  containsContent,
  createSheet,
  readAnnotations,
  resaveSheet,
  text,
} from '../../../test/export/sampleDocuments';
import {
  createCornerJpeg,
  createCornerPng,
} from '../../../test/export/sampleImages';
import {customizeTool} from '../../../test/export/sampleMarkups';
import {TEST_USER} from '../../../test/createTestStore';
import {SYMBOL_SETS} from 'markup/symbols/catalog';

const {arrow, rectangle} = BUILT_IN_TOOLS;

let sender;
let recipient;

beforeAll(async () => {
  sender = await createExportTestStore();
  recipient = await createExportTestStore({
    user: {...TEST_USER, id: 'architect', displayName: 'Architect'},
  });
});

const listRows = (testStore, document) =>
  selectRows(testStore.store.getState(), document.id);

function createReviewedSheet(saveOptions) {
  const editPage = page =>
    ['Ana', 'Ben'].forEach(name => addAnnotation(page, {T: text(name)}));
  return createSheet({editPage, saveOptions});
}

/** Resolves a document with every type, and a reply, status, custom value and photo on a foreign and an own row. */
async function createFullDocument(originalBytes) {
  const document = await sender.importBytes(originalBytes);
  const [markup] = await sender.addEveryType(document);
  await sender.setField(document, 'cost', 'column', {
    name: 'Cost',
    kind: 'number',
    choices: [],
  });
  for (const id of [listRows(sender, document)[1].id, markup.id]) {
    await sender.store.dispatch(addReply(document.id, id, 'Vérifié (ok) \\'));
    await sender.setField(document, id, 'status', 'accepted');
    await sender.setField(document, id, 'custom.cost', '120');
    await sender.attachBytes(document, id, await createCornerPng(), {
      caption: 'North wall',
    });
  }
  return document;
}

test.each([
  ['a cross-reference stream', {useObjectStreams: true}],
  ['a cross-reference table', {useObjectStreams: false}],
])(
  'an export of a file with %s passes qpdf --check',
  async (_, saveOptions) => {
    const document = await createFullDocument(
      await createReviewedSheet(saveOptions),
    );

    expect(checkWithQpdf(await sender.exportBytes(document))).toBe('ok');
  },
);

describe('a document with every kind of record', () => {
  let originalBytes;
  let document;
  let exportedBytes;

  beforeAll(async () => {
    originalBytes = await createReviewedSheet();
    document = await createFullDocument(originalBytes);
    exportedBytes = await sender.exportBytes(document);
  });

  test('is restored in another account', async () => {
    const received = await recipient.importBytes(exportedBytes);

    expect(await describeContent(recipient, received)).toEqual(
      await describeContent(sender, document),
    );
  });

  test('is stored as the original file', async () => {
    const {filePath} = await recipient.importBytes(exportedBytes);

    expect(await recipient.readBytes(filePath)).toEqual(originalBytes);
  });

  test('has its own markups restored after another program saved it unchanged', async () => {
    const received = await recipient.importBytes(
      await resaveSheet(exportedBytes),
    );
    const listOwnRows = ({rows}) => rows.filter(row => !row.isForeign);

    expect(listOwnRows(await describeContent(recipient, received))).toEqual(
      listOwnRows(await describeContent(sender, document)),
    );
  });

  test('does not grow in a round trip', async () => {
    const secondBytes = await sender.exportBytes(
      await sender.importBytes(exportedBytes),
    );

    expect(secondBytes.length / exportedBytes.length).toBeCloseTo(1, 2);
  });

  test('does not store its photos twice in the account that has them', async () => {
    const mediaCount = selectAllMedia(sender.store.getState()).length;
    await sender.importBytes(exportedBytes);

    expect(selectAllMedia(sender.store.getState())).toHaveLength(mediaCount);
  });

  test('gives other programs the reply and the status in the standard form', async () => {
    const annotations = await readAnnotations(exportedBytes);
    const thread = annotations.filter(
      annotation => annotation.lookup(PDFName.of('IRT')) === annotations[1],
    );

    expect(
      thread.map(annotation =>
        ['Subtype', 'Contents', 'StateModel', 'State', 'RT'].map(key =>
          getText(annotation, key),
        ),
      ),
    ).toEqual([
      ['Text', 'Vérifié (ok) \\', undefined, undefined, undefined],
      ['Text', 'Accepted set by Site lead', 'Review', 'Accepted', undefined],
      ['FileAttachment', 'North wall', undefined, undefined, 'Group'],
    ]);
  });
});

test('fault case 4: two saves keep 2 foreign annotations and 5 markups, with their authors', async () => {
  const first = await sender.importBytes(await createReviewedSheet());
  await sender.addTools(first, [arrow, arrow, arrow]);
  const second = await recipient.importBytes(await sender.exportBytes(first));
  await recipient.addTools(second, [rectangle, rectangle]);
  const third = await sender.importBytes(await recipient.exportBytes(second));

  expect(
    listRows(sender, third)
      .map(row => row.authorName)
      .sort(),
  ).toEqual([
    'Ana',
    'Architect',
    'Architect',
    'Ben',
    'Site lead',
    'Site lead',
    'Site lead',
  ]);
});

test.each([
  ['as exported', bytes => bytes],
  ['saved by another program', bytes => resaveSheet(bytes)],
])(
  'a comment and a photo deleted from a file %s are in no stream of the next export',
  async (_, transferFile) => {
    const comment = 'Confidential price';
    const photoBytes = await createCornerJpeg();
    const first = await sender.importBytes(await createSheet());
    const [note, kept] = await sender.addTools(first, [
      customizeTool(BUILT_IN_TOOLS.text, {comment}),
      rectangle,
    ]);
    const attachment = await sender.attachBytes(first, kept.id, photoBytes);
    const firstBytes = await transferFile(await sender.exportBytes(first));
    const findSecrets = bytes =>
      Promise.all(
        [comment, photoBytes].map(secret => containsContent(bytes, secret)),
      );

    const second = await sender.importBytes(firstBytes);
    await sender.store.dispatch(deleteMarkups(second.id, [note.id]));
    await sender.store.dispatch(
      editRecords(second.id, {
        attachments: [{id: attachment.id, deleted: true}],
      }),
    );

    expect(await findSecrets(firstBytes)).toEqual([true, true]);
    expect(await findSecrets(await sender.exportBytes(second))).toEqual([
      false,
      false,
    ]);
  },
);

test('a deleted column and its values are not exported', async () => {
  const document = await sender.importBytes(await createSheet());
  const [markup] = await sender.addTools(document, [rectangle]);
  await sender.setField(document, markup.id, 'custom.margin', 'Margin 40%');
  await sender.setField(document, 'margin', 'column', {
    name: 'Margin',
    kind: 'text',
    choices: [],
    isDeleted: true,
  });

  expect(
    await containsContent(await sender.exportBytes(document), 'Margin'),
  ).toBe(false);
});

test('a deleted punch number is not reused after a round trip', async () => {
  const [punchTool] = SYMBOL_SETS[0].tools;
  const document = await sender.importBytes(await createSheet());
  const [, second] = await sender.addTools(document, [punchTool, punchTool]);
  await sender.store.dispatch(deleteMarkups(document.id, [second.id]));
  const received = await recipient.importBytes(
    await sender.exportBytes(document),
  );
  const [third] = await recipient.addTools(received, [punchTool]);

  expect(third.properties.punchNumber).toBe(3);
});
