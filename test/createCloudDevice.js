import {onLog} from 'firebase/app';
import {createId} from 'services/createId';
import {waitForDelay} from 'services/waitForDelay';
import {startAccountWatchers} from 'store/account/lifecycle';
import {runCommand} from 'store/cloud/callServer';
import {selectDocument} from 'store/documents/selectors';
import {connectivityChanged, selectIsOnline} from 'store/network/slice';
import {addDocumentToProject, waitUntilSynced} from 'store/projectSync/thunks';
import {selectMarkups, selectPages} from 'store/records/selectors';
import {addMarkups, withLoadedDocument} from 'store/records/thunks';
import {createMemoryFileSystem} from '../dev/standIns/createMemoryFileSystem';
import {createMemoryKeyValueStorage} from '../dev/standIns/createMemoryKeyValueStorage';
import {createNodeFileTransfer} from '../dev/standIns/createNodeFileTransfer';
import {buildRectangle} from './buildDocument';
import {createFirebaseClient} from './createFirebaseClient';
import {createPdfTestStore} from './pdfWorker/createPdfTestStore';
import {createTextPdf} from './pdfWorker/createTextPdf';

const WAIT_TIMEOUT_MS = 40_000;

const openDevices = [];

/** After the emulator corrupts a stream (see setupEmulator.js), the SDK would wait a minute to reconnect. */
function reconnectAfterCorruption({message}) {
  if (message.includes('Received message larger than max')) {
    for (const device of openDevices.filter(({getState}) =>
      selectIsOnline(getState()),
    )) {
      device.setOnline(false);
      device.setOnline(true);
    }
  }
}

onLog(reconnectAfterCorruption, {level: 'error'});

/** Resolves when `isMet()` is truthy. */
export async function waitUntil(isMet) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadline) {
      throw new Error(`Not met within ${WAIT_TIMEOUT_MS} ms: ${isMet}`);
    }
    await waitForDelay(20);
  }
}

/**
 * The whole app below its screens, signed in to the emulators as a new user. Pass an earlier
 * device's `user`, `fileSystem` and `keyValueStorage` to restart it. Call `closeCloudDevices` afterwards.
 */
export async function createCloudDevice({
  displayName,
  user,
  fileSystem = createMemoryFileSystem(),
  keyValueStorage = createMemoryKeyValueStorage(),
} = {}) {
  const client = await createFirebaseClient({displayName, user});
  const app = await createPdfTestStore({
    user: client.user,
    firebase: client.firebase,
    fileTransfer: createNodeFileTransfer(fileSystem),
    fileSystem,
    keyValueStorage,
  });
  const {dispatch, getState} = app.store;
  let stopWatchers = null;

  const device = {
    ...app,
    user: client.user,
    fileSystem,
    keyValueStorage,
    dispatch,
    getState,
    getDocument: documentId => selectDocument(getState(), documentId),
    runCommand: (command, args) => dispatch(runCommand(command, args)),
    setOnline: isOnline => dispatch(connectivityChanged(isOnline)),

    startWatchers() {
      stopWatchers = dispatch(startAccountWatchers());
    },

    readMarkups: documentId =>
      dispatch(
        withLoadedDocument(documentId, () =>
          selectMarkups(getState(), documentId),
        ),
      ),

    /** Adds a rectangle to the first page, and resolves it. */
    addMarkup: (documentId, fields) =>
      dispatch(
        withLoadedDocument(documentId, async () => {
          const pageId = selectPages(getState(), documentId)[0].id;
          const [markup] = await dispatch(
            addMarkups(documentId, [buildRectangle({pageId, ...fields})]),
          );
          return markup;
        }),
      ),

    async close() {
      stopWatchers?.();
      await client.close();
    },
  };
  openDevices.push(device);
  return device;
}

export function closeCloudDevices() {
  return Promise.all(openDevices.splice(0).map(device => device.close()));
}

/** Resolves `{id, name}` of a new project that `admin` shares with `members`. */
export async function createSharedProject(admin, members = []) {
  const project = {id: createId(), name: 'Clinic'};
  await admin.runCommand('createProject', {
    projectId: project.id,
    name: project.name,
  });
  for (const member of members) {
    await admin.runCommand('addMember', {
      projectId: project.id,
      email: member.user.email,
    });
  }
  return project;
}

/** Uploads a PDF, by default of two pages, and resolves `{projectId, fileId}`. `prepare(documentId)` runs while it is still local. */
export async function addProjectFile(
  device,
  project,
  {bytes, prepare, directoryNames = []} = {},
) {
  const document = await device.importBytes(
    bytes ?? (await createTextPdf(['First', 'Second'])),
    {name: 'Plans'},
  );
  await prepare?.(document.id);
  const fileId = await device.dispatch(
    addDocumentToProject(document.id, project, directoryNames),
  );
  await device.dispatch(waitUntilSynced(fileId));
  return {projectId: project.id, fileId};
}
