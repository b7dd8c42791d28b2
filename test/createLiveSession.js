import {createId} from 'services/createId';
import {selectDocumentAccess} from 'store/documents/access';
import {selectMarkups} from 'store/records/selectors';
import {loadDocument} from 'store/records/thunks';
import {sessionEntered} from 'store/sessions/slice';
import {
  joinSession,
  prepareSessionDocument,
  startSession,
} from 'store/sessions/thunks';
import {openViewer} from 'store/viewer/thunks';
import {createCloudDevice} from './createCloudDevice';
import {createTextPdf} from './pdfWorker/createTextPdf';

export const ALL_PERMISSIONS = {
  markup: true,
  save: true,
  print: true,
  addDocuments: true,
};

/** Starts a session on a new two-page PDF in a new project, and resolves `{sessionId, projectId, fileId}`. */
export async function createLiveSession(host, settings) {
  const document = await host.importBytes(
    await createTextPdf(['First', 'Second']),
    {name: 'Plans'},
  );
  const project = {id: createId(), name: 'Clinic'};
  const sessionId = await host.dispatch(
    startSession({
      requestId: createId(),
      name: 'Review',
      endsAt: Date.now() + 3_600_000,
      project,
      isNewProject: true,
      documentIds: [document.id],
      defaultPermissions: ALL_PERMISSIONS,
      ...settings,
    }),
  );
  return {sessionId, projectId: project.id, fileId: document.id};
}

/** Does what the screens do from Join Session to the Viewer. */
export async function enterLiveSession(device, {sessionId, fileId}) {
  await device.dispatch(joinSession(sessionId));
  device.startWatchers();
  await device.dispatch(prepareSessionDocument(sessionId, {fileId}));
  await device.dispatch(loadDocument(fileId));
  await device.dispatch(openViewer(fileId));
  device.dispatch(sessionEntered(sessionId));
  await device.waitForListeners();
}

/** Resolves `{host, guest, session}`, with both devices in the Viewer. */
export async function createSessionWithGuest() {
  const [host, guest] = await Promise.all([
    createCloudDevice(),
    createCloudDevice({displayName: 'Architect'}),
  ]);
  const session = await createLiveSession(host);
  await enterLiveSession(guest, session);
  await enterLiveSession(host, session);
  return {host, guest, session};
}

export const getMarkups = (device, {fileId}) =>
  selectMarkups(device.getState(), fileId);

export const getAccess = (device, {fileId}) =>
  selectDocumentAccess(device.getState(), fileId);

/** Whether `device` has nothing left to send for the session's file. */
export function isSettled(device, {fileId}) {
  const {pendingCount, remote} = device.getDocument(fileId);
  return pendingCount === 0 && remote.checkout === null;
}
