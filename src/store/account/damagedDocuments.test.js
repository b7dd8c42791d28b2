import {AppError} from 'services/errors';
import {duplicateDocument} from 'store/documents/duplicateDocument';
import {deleteDocument} from 'store/documents/organize';
import {salvageDocuments} from 'store/documents/salvageDocuments';
import {selectDocument, selectDocuments} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {shareStoredPdf} from 'store/export/thunks';
import {selectRows} from 'store/markupsList/rows';
import {createDocumentPath} from 'store/pdf/revisions';
import {selectMarkups, selectPages} from 'store/records/selectors';
import {loadDocument, releaseDocument} from 'store/records/thunks';
import {setStatus} from 'store/review/thunks';
import {openViewer} from 'store/viewer/thunks';
import {TEST_USER} from '../../../test/createTestStore';
import {expectErrorCode} from '../../../test/expectErrorCode';
import {createPagesTestStore} from '../../../test/pdfWorker/createPagesTestStore';
import {createTextPdf, protectPdf} from '../../../test/pdfWorker/createTextPdf';
import {
  listFilePaths,
  listUnreferencedData,
} from '../../../test/storageOperations';
import {addDesktopAnnotation} from '../../../test/storageSync/desktopEdits';

const TRUNCATED_JSON = '{"id":"';

let app;
let id;

const dispatch = action => app.store.dispatch(action);
const getDocument = () => selectDocument(app.store.getState(), id);
const getKey = collection => `${TEST_USER.id}/${collection}/${id}`;
const corruptRecord = collection =>
  app.services.keyValueStorage.setItem(getKey(collection), TRUNCATED_JSON);
const removeRecord = collection =>
  app.services.keyValueStorage.removeItem(getKey(collection));
const writeStructureFile = text =>
  app.services.fileSystem.writeText(getDocument().structurePath, text);

async function relaunch() {
  const {fileSystem, keyValueStorage} = app.services;
  app = await createPagesTestStore({
    fileSystem,
    keyValueStorage,
    crashReporter: {setUser() {}, notify() {}},
  });
}

/** Resolves the text of the page that each markup is on. */
async function readMarkedPageTexts(documentId) {
  await dispatch(loadDocument(documentId));
  const state = app.store.getState();
  const pageIds = selectPages(state, documentId).map(page => page.id);
  const pageTexts = await app.readPageTexts(documentId);
  return selectMarkups(state, documentId).map(
    ({pageId}) => pageTexts[pageIds.indexOf(pageId)],
  );
}

beforeEach(async () => {
  app = await createPagesTestStore();
  const document = await app.importDocument(createTextPdf(['Plan', 'Section']));
  id = document.id;
  await app.addRectangle(id, document.pages[1]);
});

describe('a damaged structure file', () => {
  test.each([
    ['truncated', () => writeStructureFile('{"pages":[')],
    ['empty', () => writeStructureFile('')],
    ['without pages', () => writeStructureFile('null')],
    [
      'missing',
      () => app.services.fileSystem.remove(getDocument().structurePath),
    ],
  ])('that is %s leaves the markup on its sheet', async (_, damageFile) => {
    await damageFile();

    await relaunch();

    expect(await readMarkedPageTexts(id)).toEqual(['Section']);
  });

  test('leaves the markup on its sheet after the pages were reordered', async () => {
    await app.savePages(id, app.stage(id).reverse());
    await writeStructureFile('');

    await relaunch();

    expect(await readMarkedPageTexts(id)).toEqual(['Section']);
  });

  test('leaves the markup on its sheet in a copy that was never opened', async () => {
    ({id} = await dispatch(duplicateDocument(id, {name: 'Copy'})));
    await writeStructureFile('');

    await relaunch();

    expect(await readMarkedPageTexts(id)).toEqual(['Section']);
  });

  test('is rebuilt for a document without page ids that has been viewed since', async () => {
    await removeRecord('pageIds');
    await dispatch(openViewer(id));
    await writeStructureFile('');

    await relaunch();

    expect(await readMarkedPageTexts(id)).toEqual(['Section']);
  });

  test('keeps the status of another program’s annotation', async () => {
    ({id} = await app.importDocument(
      addDesktopAnnotation(await createTextPdf(['Plan']), 'Theirs'),
    ));
    const [row] = selectRows(app.store.getState(), id);
    await dispatch(setStatus(id, [row.id], 'completed'));
    await writeStructureFile('');
    await relaunch();

    await dispatch(loadDocument(id));

    expect(selectRows(app.store.getState(), id)).toMatchObject([
      {status: {value: 'completed'}},
    ]);
  });

  test('of a protected PDF is rebuilt once the password is given', async () => {
    const bytes = await protectPdf(await createTextPdf(['Plan']), 'secret');
    ({id} = await app.importBytes(bytes, {password: 'secret'}));
    const [page] = selectPages(app.store.getState(), id);
    await writeStructureFile('');
    await relaunch();
    await expectErrorCode(dispatch(loadDocument(id)), 'passwordRequired');

    await dispatch(loadDocument(id, {password: 'secret'}));

    expect(selectPages(app.store.getState(), id)).toMatchObject([
      {id: page.id},
    ]);
  });

  test('is refused when the page ids are corrupt too', async () => {
    await corruptRecord('pageIds');
    await writeStructureFile('');

    await relaunch();

    await expectErrorCode(dispatch(loadDocument(id)), 'pageIdsLost');
  });

  test('is refused when the page ids are those of an earlier revision', async () => {
    const {keyValueStorage} = app.services;
    const earlierValue = await keyValueStorage.getItem(getKey('pageIds'));
    await app.savePages(id, app.stage(id).reverse());
    await keyValueStorage.setItem(getKey('pageIds'), earlierValue);
    await writeStructureFile('');

    await relaunch();

    await expectErrorCode(dispatch(loadDocument(id)), 'pageIdsLost');
  });

  test('does not keep the PDF from being shared', async () => {
    await dispatch(updateDocument(id, {name: 'Level 2'}));
    await writeStructureFile('');
    dispatch(releaseDocument(id));
    const shareFile = jest.fn();
    app.services.shareSheet = {shareFile};

    await dispatch(shareStoredPdf(id));

    expect(shareFile.mock.calls).toMatchObject([
      [{path: getDocument().filePath, fileName: 'Level 2.pdf'}],
    ]);
  });
});

describe('a document’s record', () => {
  test.each([
    ['corrupt', corruptRecord],
    ['missing', removeRecord],
  ])('that is %s comes back with its last change', async (_, damageRecord) => {
    const document = await dispatch(updateDocument(id, {name: 'Level 2'}));
    await damageRecord('documents');

    await relaunch();

    expect(getDocument()).toEqual(document);
  });

  test('does not come back after the document is deleted', async () => {
    await dispatch(deleteDocument(id));

    await relaunch();

    expect(await app.services.keyValueStorage.getAllKeys()).toEqual([
      'cachedUser',
    ]);
  });
});

describe('a document whose record and backup are both corrupt', () => {
  async function relaunchWithCorruptRecords() {
    await corruptRecord('documents');
    await corruptRecord('documentBackups');
    await relaunch();
  }

  async function relaunchAndSalvage() {
    await relaunchWithCorruptRecords();
    await dispatch(salvageDocuments());
    return selectDocuments(app.store.getState())[0];
  }

  test('is salvaged with the markup on its sheet', async () => {
    const document = await relaunchAndSalvage();

    expect(await readMarkedPageTexts(document.id)).toEqual(['Section']);
  });

  test('leaves nothing behind', async () => {
    await relaunchAndSalvage();

    expect(await listUnreferencedData(app)).toEqual([]);
  });

  test('is salvaged with the markup on its sheet when its structure file is damaged too', async () => {
    await writeStructureFile('');

    const document = await relaunchAndSalvage();

    expect(await readMarkedPageTexts(document.id)).toEqual(['Section']);
  });

  test('is not left as a partial copy when storage is full', async () => {
    const {fileSystem, keyValueStorage} = app.services;
    const paths = await listFilePaths(fileSystem, 'accounts');
    await relaunchWithCorruptRecords();
    jest
      .spyOn(keyValueStorage, 'setMany')
      .mockRejectedValue(new AppError('storageFull', 'Simulated full disk'));

    await expectErrorCode(dispatch(salvageDocuments()), 'storageFull');

    expect(await listFilePaths(fileSystem, 'accounts')).toEqual(paths);
  });

  describe('beside the partial PDF of an interrupted save', () => {
    beforeEach(() =>
      app.services.fileSystem.writeText(
        dispatch(createDocumentPath(id, 'pdf')),
        '%PDF-1.7',
      ),
    );

    test('is salvaged with the markup on its sheet', async () => {
      const document = await relaunchAndSalvage();

      expect(await readMarkedPageTexts(document.id)).toEqual(['Section']);
    });

    test('keeps its complete PDF when it has no page ids', async () => {
      const {sizeBytes} = getDocument();
      await removeRecord('pageIds');

      expect(await relaunchAndSalvage()).toMatchObject({sizeBytes});
    });

    test('is not paired with a structure file when it has no page ids', async () => {
      await removeRecord('pageIds');

      const document = await relaunchAndSalvage();

      await expectErrorCode(dispatch(loadDocument(document.id)), 'pageIdsLost');
    });
  });
});
