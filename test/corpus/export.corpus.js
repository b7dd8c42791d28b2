import {mkdirSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {selectDocumentAccess} from 'store/documents/access';
import {selectRows} from 'store/markupsList/rows';
import {selectStructure} from 'store/records/selectors';
import {addReply} from 'store/records/thunks';
import {createExportTestStore} from '../export/createExportTestStore';
import {describeContent} from '../export/describeContent';
import {checkWithQpdf, isEncrypted, isSignatureValid} from '../export/pdfTools';
import {createCornerJpeg} from '../export/sampleImages';
import {CORPUS_ENTRIES, importCorpusFile, readCorpusFile} from './corpus';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../build/corpus');

/** Adds one markup of each type, then reviews the first and the last row: the first is the file's own, if it has any. */
async function addReview(testStore, document) {
  const {store, setField} = testStore;
  await testStore.addEveryType(document);
  await setField(document, 'trade', 'column', {
    name: 'Trade',
    kind: 'text',
    choices: [],
  });
  const rows = selectRows(store.getState(), document.id);
  for (const {id} of [rows[0], rows.at(-1)]) {
    await store.dispatch(addReply(document.id, id, 'Checked on site'));
    await setField(document, id, 'status', 'completed');
    await setField(document, id, 'custom.trade', 'Drywall');
    await testStore.attachBytes(document, id, await createCornerJpeg());
  }
}

describe.each(CORPUS_ENTRIES)('$file', entry => {
  const {encrypted, password, qpdfCheck, signed} = entry.groundTruth;
  const acceptedQpdfResults = ['ok', qpdfCheck];
  let sender;
  let sentDocument;
  let exportedBytes;
  let recipient;
  let receivedDocument;

  beforeAll(async () => {
    sender = await createExportTestStore();
    sentDocument = await importCorpusFile(sender, entry);
    if (
      selectDocumentAccess(sender.store.getState(), sentDocument.id).canMarkup
    ) {
      await addReview(sender, sentDocument);
    }
    exportedBytes = await sender.exportBytes(sentDocument);
    mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    writeFileSync(join(OUTPUT_DIRECTORY, entry.file), exportedBytes);
    recipient = await createExportTestStore();
    receivedDocument = await importCorpusFile(recipient, entry, exportedBytes);
  });

  // Jest keeps each suite's variables, and with them two PDF workers, until the file ends.
  afterAll(() => {
    sender = recipient = exportedBytes = null;
  });

  test('the export passes qpdf --check as well as the original', () => {
    expect(acceptedQpdfResults).toContain(
      checkWithQpdf(exportedBytes, password ?? ''),
    );
  });

  test('the export is encrypted only if the original is', () => {
    expect(isEncrypted(exportedBytes)).toBe(encrypted);
  });

  test('importing the export restores every row', async () => {
    expect(await describeContent(recipient, receivedDocument)).toEqual(
      await describeContent(sender, sentDocument),
    );
  });

  if (!encrypted) {
    test('importing the export stores the original bytes', async () => {
      const storedBytes = await recipient.readBytes(receivedDocument.filePath);

      expect(Buffer.compare(storedBytes, readCorpusFile(entry))).toBe(0);
    });
  }

  if (signed) {
    test('the signature of the export verifies with pdfsig', () => {
      expect(isSignatureValid(exportedBytes)).toBe(true);
    });

    test('the signature survives the import of an export that another program appended to', async () => {
      const appendedBytes = Buffer.concat([exportedBytes, Buffer.from('\n')]);
      const document = await importCorpusFile(recipient, entry, appendedBytes);

      expect(document.markupCount).toBe(receivedDocument.markupCount);
      expect(isSignatureValid(await recipient.exportBytes(document))).toBe(
        true,
      );
    });
  }

  test('a flattened export of page 1 passes qpdf --check as well as the original', async () => {
    const {permissions, pages} = selectStructure(
      sender.store.getState(),
      sentDocument.id,
    );
    const format = permissions.canModify ? 'flattened' : 'print';
    const bytes = await sender.exportBytes(sentDocument, {
      format,
      pageIds: [pages[0].id],
    });

    expect(acceptedQpdfResults).toContain(checkWithQpdf(bytes, password ?? ''));
  });
});
