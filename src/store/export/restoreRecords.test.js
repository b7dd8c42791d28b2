import {PDFName} from 'pdf-lib';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {selectRows} from 'store/markupsList/rows';
import {createExportTestStore} from '../../../test/export/createExportTestStore';
import {
  addAnnotation,
  addState,
  createSheet,
  resaveSheet,
  text,
} from '../../../test/export/sampleDocuments';
import {TEST_USER} from '../../../test/createTestStore';

const {rectangle} = BUILT_IN_TOOLS;
const LATER_DATE = text('D:20990101');

let testStore;

beforeAll(async () => {
  testStore = await createExportTestStore();
});

const listRows = document =>
  selectRows(testStore.store.getState(), document.id);

/** Resolves the rows after another program has edited a sheet with one Keelmark rectangle. */
async function receiveEditedSheet(editPage) {
  const document = await testStore.importBytes(await createSheet());
  await testStore.addTools(document, [rectangle]);
  const bytes = await resaveSheet(
    await testStore.exportBytes(document),
    (page, [annotation]) =>
      editPage(page, annotation, page.node.Annots().get(0)),
  );
  return listRows(await testStore.importBytes(bytes));
}

test('restores an export without sending the drawing or its attachments through the bridge', async () => {
  const {document, markup} = await testStore.importMarkedSheet(
    await createSheet(),
  );
  await testStore.attachBytes(document, markup.id, Buffer.from('Schedule'), {
    name: 'Doors.txt',
  });
  const bytes = await testStore.exportBytes(document);
  const receiver = await createExportTestStore();
  const appendBase64 = jest.spyOn(receiver.services.fileSystem, 'appendBase64');

  await receiver.importBytes(bytes);

  expect(appendBase64).not.toHaveBeenCalled();
});

describe('after another program', () => {
  test('edits the comment, the markup is listed once, as that program left it', async () => {
    const rows = await receiveEditedSheet((page, annotation) =>
      annotation.set(PDFName.of('Contents'), text('Edited')),
    );

    expect(rows).toMatchObject([
      {markup: {isForeign: true, comment: 'Edited'}},
    ]);
  });

  test('moves the markup, it stays at the new position', async () => {
    const rows = await receiveEditedSheet((page, annotation) =>
      annotation.set(PDFName.of('Rect'), page.doc.context.obj([1, 2, 30, 40])),
    );

    expect(rows).toMatchObject([
      {markup: {isForeign: true, bounds: [1, 2, 30, 40]}},
    ]);
  });

  test('replies and sets a status, the markup is still editable and has both', async () => {
    const rows = await receiveEditedSheet((page, annotation, ref) => {
      addAnnotation(page, {
        Subtype: 'Text',
        IRT: ref,
        T: text('Ana'),
        Contents: text('Agreed'),
      });
      addState(page, ref, 'Completed', {M: LATER_DATE});
    });

    expect(rows).toMatchObject([
      {
        markup: {authorId: TEST_USER.id},
        status: {value: 'completed'},
        replies: [{authorName: 'Ana', text: 'Agreed'}],
      },
    ]);
  });

  test('damages the private data, the markup is listed as a foreign annotation', async () => {
    const rows = await receiveEditedSheet((page, annotation) => {
      const {context} = page.doc;
      annotation.set(
        PDFName.of('KeelmarkData'),
        context.register(context.stream('{"version":1,')),
      );
    });

    expect(rows).toMatchObject([
      {markup: {isForeign: true, type: 'rectangle'}},
    ]);
  });

  test('replaces our status on its own annotation, its status is shown', async () => {
    const document = await testStore.importBytes(
      await createSheet({editPage: page => addAnnotation(page, {})}),
    );
    await testStore.setField(
      document,
      listRows(document)[0].id,
      'status',
      'completed',
    );
    const bytes = await resaveSheet(
      await testStore.exportBytes(document),
      page =>
        addState(page, page.node.Annots().get(1), 'Rejected', {M: LATER_DATE}),
    );

    expect(listRows(await testStore.importBytes(bytes))[0].status.value).toBe(
      'rejected',
    );
  });
});
