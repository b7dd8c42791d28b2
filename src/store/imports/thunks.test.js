import {AppError} from 'services/errors';
import {closeAccount} from 'store/account/lifecycle';
import {selectDocuments} from 'store/documents/selectors';
import {subscribeToSelector} from 'store/listeners';
import {createPdfTestStore} from '../../../test/pdfWorker/createPdfTestStore';
import {createTextPdf, protectPdf} from '../../../test/pdfWorker/createTextPdf';
import {selectImportJobs} from './slice';
import {dismissImports, importFiles, retryImport} from './thunks';

let store;
let services;
let pickBytes;
let pdfBytes;

const getJobs = () => selectImportJobs(store.getState());
const getDocumentNames = () =>
  selectDocuments(store.getState()).map(document => document.name);
const runImport = files =>
  store.dispatch(importFiles(files, {directoryId: null}));

function waitUntilImporting() {
  return new Promise(resolve =>
    store.dispatch(
      subscribeToSelector(
        state => selectImportJobs(state)[0]?.status === 'importing',
        resolve,
      ),
    ),
  );
}

beforeEach(async () => {
  ({store, services, pickBytes} = await createPdfTestStore());
  pdfBytes = await createTextPdf(['Plan']);
});

test('a file that waits for its password does not hold up the next', async () => {
  await runImport([
    await pickBytes(await protectPdf(pdfBytes, 'secret'), 'Tender.pdf'),
    await pickBytes(pdfBytes, 'Plans.pdf'),
  ]);

  expect(getDocumentNames()).toEqual(['Plans']);
  expect(getJobs()).toMatchObject([{status: 'needsPassword'}]);
});

test('a file that the picker could not copy is reported with its cause', async () => {
  await runImport([
    {
      name: 'Remote.pdf',
      error: new AppError('unreadableFile', 'The copy failed'),
    },
  ]);

  expect(getJobs()).toMatchObject([
    {status: 'failed', error: {code: 'unreadableFile'}},
  ]);
});

test('an import that found storage full succeeds on retry', async () => {
  const file = await pickBytes(pdfBytes, 'Plans.pdf');
  services.keyValueStorage.setStorageFull(true);
  await runImport([file]);
  services.keyValueStorage.setStorageFull(false);

  await store.dispatch(retryImport(getJobs()[0].id));

  expect(getDocumentNames()).toEqual(['Plans']);
});

test('cancelling leaves no document and no cached file', async () => {
  const files = [await pickBytes(pdfBytes), await pickBytes(pdfBytes)];
  const started = waitUntilImporting();
  const finished = runImport(files);
  await started;

  await store.dispatch(dismissImports(getJobs().map(job => job.id)));
  await finished;

  expect(getDocumentNames()).toEqual([]);
  expect(await services.fileSystem.listDirectory('cache/picked')).toEqual([]);
});

test('signing out during an import stores no document', async () => {
  const file = await pickBytes(pdfBytes);
  const started = waitUntilImporting();
  const finished = runImport([file]);
  await started;

  await store.dispatch(closeAccount());
  await finished;

  const keys = await services.keyValueStorage.getAllKeys();
  expect(keys.filter(key => key.includes('/documents/'))).toEqual([]);
});
