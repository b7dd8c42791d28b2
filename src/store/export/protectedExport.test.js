import {selectRows} from 'store/markupsList/rows';
import {encryptPdf} from '../../../pdf-worker/pdfium/encryption';
import {createExportTestStore} from '../../../test/export/createExportTestStore';
import {extractText, isEncrypted} from '../../../test/export/pdfTools';
import {createNodeHost} from '../../../test/pdfWorker/createNodeHost';
import {createTextPdf, protectPdf} from '../../../test/pdfWorker/createTextPdf';
import {createReportExport} from './listExports';

// Every permission bit but printing (4), modification (8) and assembly (1024).
const COMMENT_ONLY_PERMISSIONS = ~(3 | 4 | 8 | 1024);

let testStore;

beforeAll(async () => {
  testStore = await createExportTestStore();
});

describe('fault case 16: a PDF with only an owner password', () => {
  let originalBytes;
  let document;
  let exportedBytes;

  beforeAll(async () => {
    originalBytes = await protectPdf(await createTextPdf(['Level 2']), '');
    ({document} = await testStore.importMarkedSheet(originalBytes));
    exportedBytes = await testStore.exportBytes(document);
  });

  test('keeps its content', () => {
    expect(extractText(exportedBytes)).toContain('Level 2');
  });

  test('is exported encrypted', () => {
    expect(isEncrypted(exportedBytes)).toBe(true);
  });

  test('is unchanged in storage', async () => {
    expect(await testStore.readBytes(document.filePath)).toEqual(originalBytes);
  });
});

test.each(['editable', 'flattened'])(
  'the %s export of a protected PDF needs the same password',
  async format => {
    const bytes = await protectPdf(await createTextPdf(['Level 2']), 'secret');
    const {document} = await testStore.importMarkedSheet(bytes, {
      password: 'secret',
    });
    const exportedBytes = await testStore.exportBytes(document, {format});

    expect(() => extractText(exportedBytes)).toThrow(/Incorrect password/);
    expect(extractText(exportedBytes, 'secret')).toContain('Level 2');
  },
);

test('the photo report of a protected PDF needs the same password', async () => {
  const {store, readBytes} = testStore;
  const bytes = await protectPdf(await createTextPdf(['Level 2']), 'secret');
  const {document} = await testStore.importMarkedSheet(bytes, {
    password: 'secret',
  });

  const file = await store.dispatch(
    createReportExport(document.id, {
      rows: selectRows(store.getState(), document.id),
      columns: [],
      title: 'Punch walk',
      paperSize: 'a4',
    }),
  );

  const reportBytes = await readBytes(file.path);
  expect(() => extractText(reportBytes)).toThrow(/Incorrect password/);
  expect(extractText(reportBytes, 'secret')).toContain('Punch walk');
});

test.each([
  ['printed', () => ({format: 'print'})],
  ['flattened', () => ({format: 'flattened'})],
  ['split', document => ({pageIds: [testStore.getPage(document).id]})],
])('a PDF that allows only comments cannot be %s', async (_, getOptions) => {
  const encryption = {
    userPassword: '',
    ownerPassword: 'owner',
    permissions: COMMENT_ONLY_PERMISSIONS,
  };
  const document = await testStore.importBytes(
    await encryptPdf(
      await createTextPdf(['1', '2']),
      encryption,
      createNodeHost(),
    ),
  );

  await expect(
    testStore.exportBytes(document, getOptions(document)),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});
