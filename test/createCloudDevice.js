import {doc, getDocFromServer} from 'firebase/firestore';
import {createId} from 'services/createId';
import {waitForDelay} from 'services/waitForDelay';
import {startAccountWatchers} from 'store/account/lifecycle';
import {runCommand} from 'store/cloud/callServer';
import {selectDocument, selectDocuments} from 'store/documents/selectors';
import {connectivityChanged} from 'store/network/slice';
import {selectProjectFiles} from 'store/projects/selectors';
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
    findConflictCopy: () =>
      selectDocuments(getState()).find(document => document.isConflictCopy),
    runCommand: (command, args) => dispatch(runCommand(command, args)),
    setOnline: isOnline => dispatch(connectivityChanged(isOnline)),

    startWatchers() {
      stopWatchers = dispatch(startAccountWatchers());
    },

    /**
     * Resolves when the emulator has registered the listeners started so far: it answers a read on
     * the same stream after them. A root or document listener can miss a write that commits earlier.
     */
    waitForListeners: () =>
      getDocFromServer(doc(client.firebase.firestore, 'users', createId())),

    /** Starts the watchers, and resolves when they listen to the files of `project`. */
    async watchProject(project) {
      device.startWatchers();
      await waitUntil(() => selectProjectFiles(getState(), project.id));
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
      if (stopWatchers) {
        stopWatchers();
        // The emulator keeps evaluating the listeners of a closed channel, so their removal must arrive first.
        await Promise.allSettled([device.waitForListeners()]);
      }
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

/** Resolves `{admin, member, project, file}`: two devices that share a project with one PDF. `prepare(admin, documentId)` runs before its upload. */
export async function createProjectTeam(prepare) {
  const [admin, member] = await Promise.all([
    createCloudDevice(),
    createCloudDevice({displayName: 'Architect'}),
  ]);
  const project = await createSharedProject(admin, [member]);
  const file = await addProjectFile(admin, project, {
    prepare: documentId => prepare?.(admin, documentId),
  });
  return {admin, member, project, file};
}
