// version1/ is what release 1 stored for one account. Never regenerate it: a change of format needs a migration.
import fs from 'node:fs';
import path from 'node:path';
import {MARKUP_TYPES} from 'markup/markupTypes';
import {createAppServices} from 'services/createAppServices';
import {launchApp} from 'store/account/lifecycle';
import {selectLaunchErrorCode, selectUser} from 'store/account/selectors';
import {getDirectoryPath} from 'store/documents/directoryTree';
import {salvageDocuments} from 'store/documents/salvageDocuments';
import {
  selectDirectoriesById,
  selectDocuments,
} from 'store/documents/selectors';
import {createPdfExport} from 'store/export/thunks';
import {createStore} from 'store/index';
import {selectRows} from 'store/markupsList/rows';
import {
  selectListPreferences,
  selectVisibleColumns,
} from 'store/markupsList/selectors';
import {selectAttachments, selectMedia} from 'store/media/selectors';
import {removeOrphanFiles} from 'store/pdf/watchPdfFiles';
import {isCheckedOut} from 'store/projectSync/status';
import {isPending, listEntries} from 'store/records/pendingRecords';
import {removeOrphanRecords} from 'store/records/removeOrphanRecords';
import {selectContent} from 'store/records/selectors';
import {loadDocument} from 'store/records/thunks';
import {selectToolSets} from 'store/toolSets/selectors';
import {createMemoryFileSystem} from '../../dev/standIns/createMemoryFileSystem';
import {createMemoryKeyValueStorage} from '../../dev/standIns/createMemoryKeyValueStorage';
import {checkWithQpdf} from '../export/pdfTools';
import {connectNodeWorker} from '../pdfWorker/connectNodeWorker';
import {listFilePaths} from '../storageOperations';
import storedValues from './version1/keyValues.json';

const FIXTURE_DIRECTORY = path.join(__dirname, 'version1');

async function launchOnFixture(valuesByKey) {
  const fileSystem = createMemoryFileSystem();
  for (const filePath of fs.readdirSync(FIXTURE_DIRECTORY, {recursive: true})) {
    const sourcePath = path.join(FIXTURE_DIRECTORY, filePath);
    if (fs.statSync(sourcePath).isFile()) {
      await fileSystem.writeBase64(
        filePath,
        fs.readFileSync(sourcePath, 'base64'),
      );
    }
  }
  const keyValueStorage = createMemoryKeyValueStorage();
  await keyValueStorage.setMany(valuesByKey);
  const crashReporter = {setUser() {}, notify: jest.fn()};
  const services = createAppServices({
    fileSystem,
    keyValueStorage,
    crashReporter,
  });
  const store = createStore(services);
  await store.dispatch(launchApp());
  return {store, services};
}

describe('stored format version 1', () => {
  let store;
  let services;
  let state;
  let localDocument;
  let projectDocument;
  let row;

  beforeAll(async () => {
    ({store, services} = await launchOnFixture(storedValues));
    const documents = selectDocuments(store.getState());
    await Promise.all(
      documents.map(({id}) => store.dispatch(loadDocument(id))),
    );
    state = store.getState();
    localDocument = documents.find(({name}) => name === 'Punch walk');
    projectDocument = documents.find(({name}) => name === 'Plans');
    row = selectRows(state, localDocument.id).find(
      ({title}) => title === 'Corridor',
    );
  });

  test('opens its account without an error report', () => {
    expect(selectUser(state).displayName).toBe('Site lead');
    expect(services.crashReporter.notify).not.toHaveBeenCalled();
  });

  test('has the document in its nested directory', () => {
    const directories = getDirectoryPath(
      selectDirectoriesById(state),
      localDocument.directoryId,
    );

    expect(directories.map(({name}) => name)).toEqual(['Site', 'Level 1']);
  });

  test('has a markup of every type', () => {
    const types = selectRows(state, localDocument.id).map(
      ({markup}) => markup.type,
    );

    expect(new Set(types)).toEqual(new Set(MARKUP_TYPES));
  });

  test('has a markup’s comment, status and reply', () => {
    expect(row).toMatchObject({
      markup: {comment: 'Ø 3⅛″ short'},
      status: {value: 'completed'},
      replies: [{text: 'Checked on site'}],
    });
  });

  test('measures 10 inches at 1:100 as 25.40 m', () => {
    expect(row.measurementText).toBe('25.40 m');
  });

  test('has a custom column with its value', () => {
    const column = selectVisibleColumns(state, localDocument.id).at(-1);

    expect([column.label, column.getText(row)]).toEqual(['Trade', 'Paint']);
  });

  test('has the list’s sort order', () => {
    expect(selectListPreferences(state, localDocument.id).sort.columnId).toBe(
      'date',
    );
  });

  test('has a photo that waits for its upload', () => {
    const [{mediaId}] = selectAttachments(state, localDocument.id, row.id);

    expect(selectMedia(state, mediaId)).toMatchObject({
      name: 'Corridor.jpg',
      uploadState: 'queued',
    });
  });

  test('has a tool set', () => {
    expect(selectToolSets(state)[0]).toMatchObject({
      name: 'RFIs',
      tools: [{label: 'RFI cloud', template: {style: {color: '#1668DC'}}}],
    });
  });

  test('has a checked-out project file with its unsent records', () => {
    const entries = listEntries(
      selectContent(state, projectDocument.id),
      isPending,
    );

    expect(isCheckedOut(projectDocument)).toBe(true);
    expect(entries.map(({kind}) => kind)).toEqual(['markups', 'replies']);
  });

  test('exports the document, which draws every markup and reads every file', async () => {
    connectNodeWorker(services.pdfWorker);

    const file = await store.dispatch(
      createPdfExport(localDocument.id, {format: 'editable', pageIds: null}),
    );

    const base64 = await services.fileSystem.readBase64(file.path);
    expect(checkWithQpdf(Buffer.from(base64, 'base64'))).toBe('ok');
  });
});

test('the clean-up at launch keeps every record and file of version 1', async () => {
  const {store, services} = await launchOnFixture(storedValues);
  const paths = await listFilePaths(services.fileSystem, 'accounts');

  await store.dispatch(removeOrphanFiles(Infinity));
  await store.dispatch(removeOrphanRecords());
  await store.dispatch(salvageDocuments());

  expect(
    await services.keyValueStorage.getMany(Object.keys(storedValues)),
  ).toEqual(storedValues);
  expect(await listFilePaths(services.fileSystem, 'accounts')).toEqual(paths);
});

test('a newer stored format is refused and left as it is', async () => {
  const newerValues = {...storedValues, formatVersion: '2'};

  const {store, services} = await launchOnFixture(newerValues);

  expect(selectLaunchErrorCode(store.getState())).toBe('newerFormat');
  expect(
    await services.keyValueStorage.getMany(Object.keys(newerValues)),
  ).toEqual(newerValues);
});
