import {MAX_PDF_BYTES} from 'shared/pdfLimits';
import {selectStructure} from 'store/records/selectors';
import {createPdfTestStore} from '../../../test/pdfWorker/createPdfTestStore';
import {createTextPdf, protectPdf} from '../../../test/pdfWorker/createTextPdf';
import {removeOrphanFiles} from '../pdf/watchPdfFiles';
import {importPdf} from './importPdf';
import {selectDocuments} from './selectors';

const DOCUMENTS_DIRECTORY = 'accounts/site-lead/documents';

let app;
let bytes;

beforeEach(async () => {
  app = await createPdfTestStore();
  bytes = await createTextPdf(['Plan', 'Section']);
});

const replaceText = (source, pattern, replacement) =>
  Buffer.from(
    Buffer.from(source).toString('latin1').replace(pattern, replacement),
    'latin1',
  );

test('stores the PDF unchanged, with its page count and a thumbnail', async () => {
  const document = await app.importBytes(bytes);

  expect(await app.readBytes(document.filePath)).toEqual(bytes);
  expect(document).toMatchObject({pageCount: 2, sizeBytes: bytes.length});
  expect(await app.services.fileSystem.exists(document.thumbnailPath)).toBe(
    true,
  );
});

test('keeps any file name as the name and out of the paths', async () => {
  const name = '../100% Issued #2 図面?.pdf';

  const document = await app.importBytes(bytes, {name});

  expect(document.name).toBe(name);
  expect(document.filePath).toMatch(/^[\w/-]+\.pdf$/);
});

test.each([
  ['an empty file', () => new Uint8Array(), 'notPdf'],
  ['a text file', () => Buffer.from('Site notes'), 'notPdf'],
  [
    'the first 80% of a PDF',
    () => bytes.subarray(0, bytes.length * 0.8),
    'truncatedPdf',
  ],
  ['a PDF without objects', () => Buffer.from('%PDF-1.7\n%%EOF'), 'damagedPdf'],
])('refuses %s and leaves nothing behind', async (_, getBytes, code) => {
  await expect(app.importBytes(getBytes())).rejects.toMatchObject({code});

  expect(selectDocuments(app.store.getState())).toEqual([]);
  expect(await app.services.fileSystem.exists(DOCUMENTS_DIRECTORY)).toBe(false);
});

test.each([
  [
    'padding after the end marker',
    () => Buffer.concat([bytes, Buffer.alloc(9000)]),
  ],
  [
    'a mail header before it',
    () => Buffer.concat([Buffer.from('Content-Type: pdf\r\n\r\n'), bytes]),
  ],
  [
    'a wrong cross-reference offset',
    () => replaceText(bytes, /startxref\n\d+/, 'startxref\n7'),
  ],
  [
    'an obsolete page tree that only its cross-reference table excludes',
    () =>
      replaceText(
        bytes,
        'startxref',
        '1 0 obj <</Type /Pages /Kids [] /Count 0>> endobj\nstartxref',
      ),
  ],
  [
    'pages without a /Type',
    () => replaceText(bytes, /\/Type \/Page\n/g, '/Typo /Page\n'),
  ],
])('imports a PDF with %s', async (_, getBytes) => {
  const document = await app.importBytes(getBytes());

  expect(document.pageCount).toBe(2);
});

test('refuses a file above the size limit without reading it', async () => {
  const file = await app.pickBytes(bytes);
  app.services.fileSystem.getSize = async () => MAX_PDF_BYTES + 1;

  await expect(app.store.dispatch(importPdf({file}))).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});

test('imports the same picked file once the password is given', async () => {
  const file = await app.pickBytes(await protectPdf(bytes, 'secret'));
  const tryPassword = password =>
    app.store.dispatch(importPdf({file, password}));

  await expect(tryPassword()).rejects.toMatchObject({code: 'passwordRequired'});
  await expect(tryPassword('guess')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
  await expect(tryPassword('secret')).resolves.toMatchObject({
    thumbnailPath: null,
  });
});

test('ignores a password that the file does not need', async () => {
  const {id} = await app.importBytes(bytes, {password: 'secret'});

  expect(selectStructure(app.store.getState(), id).requiresPassword).toBe(
    false,
  );
});

test.each(['fileSystem', 'keyValueStorage'])(
  'keeps the picked file when the %s is full',
  async service => {
    const file = await app.pickBytes(bytes);
    app.services[service].setStorageFull(true);

    await expect(app.store.dispatch(importPdf({file}))).rejects.toMatchObject({
      code: 'storageFull',
    });

    expect(await app.readBytes(file.path)).toEqual(bytes);
    expect(await app.services.fileSystem.exists(DOCUMENTS_DIRECTORY)).toBe(
      false,
    );
  },
);

test('clean-up removes files without a record and keeps the others', async () => {
  const {fileSystem} = app.services;
  const document = await app.importBytes(bytes);
  const orphanPath = document.filePath.replace(document.id, 'interrupted');
  await fileSystem.copyFile(document.filePath, orphanPath);

  await app.store.dispatch(removeOrphanFiles(Date.now() + 1));

  expect(await fileSystem.exists(orphanPath)).toBe(false);
  expect(
    await fileSystem.listDirectory(`${DOCUMENTS_DIRECTORY}/${document.id}`),
  ).toHaveLength(3);
});
