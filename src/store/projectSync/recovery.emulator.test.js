import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {deleteDocument} from 'store/documents/organize';
import {selectDocuments} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {attachItems} from 'store/media/attachments';
import {freeUnusedMedia} from 'store/media/freeUnusedMedia';
import {selectMedia} from 'store/media/selectors';
import {
  fillKeptDirectories,
  setKeptOffline,
} from 'store/projects/keptDirectories';
import {selectProject} from 'store/projects/selectors';
import {selectFieldValue} from 'store/records/selectors';
import {setFieldValues} from 'store/records/thunks';
import {
  endSession,
  joinSession,
  prepareSessionDocument,
  startSession,
} from 'store/sessions/thunks';
import {
  closeCloudDevices,
  createProjectTeam,
  waitUntil,
} from '../../../test/createCloudDevice';
import {ALL_PERMISSIONS} from '../../../test/createLiveSession';
import {createTextPdf} from '../../../test/pdfWorker/createTextPdf';
import {downloadFile} from './downloadFile';
import {updateRemote} from './remote';
import {selectNextStep, syncDocument} from './syncDocument';
import {addDocumentToProject, checkInDocument, checkOutFile} from './thunks';

let admin;
let member;
let project;
let file;

beforeEach(async () => {
  ({admin, member, project, file} = await createProjectTeam());
});

afterEach(closeCloudDevices);

const startReview = settings =>
  admin.dispatch(
    startSession({
      requestId: createId(),
      name: 'Review',
      endsAt: Date.now() + 3_600_000,
      project,
      documentIds: [file.fileId],
      defaultPermissions: ALL_PERMISSIONS,
      ...settings,
    }),
  );

/** Puts the member's download in a session, with no watcher running, so that a test decides when it syncs. */
async function enterReview(permissions = ALL_PERMISSIONS) {
  const id = await startReview({defaultPermissions: permissions});
  await member.dispatch(joinSession(id));
  const session = {
    id,
    name: 'Review',
    endsAt: Date.now() + 3_600_000,
    isActive: true,
    permissions,
  };
  await member.dispatch(downloadFile({...file, session}));
  return session;
}

async function leaveReview(session) {
  await admin.dispatch(endSession(session.id));
  await member.dispatch(
    updateRemote(file.fileId, {session: {...session, isActive: false}}),
  );
  await member.dispatch(syncDocument(file.fileId));
}

test('a record that the server refuses does not leave the file locked', async () => {
  await member.dispatch(checkOutFile(file));
  await member.addMarkup(file.fileId, {comment: 'x'.repeat(4001)});
  await member.dispatch(checkInDocument(file.fileId));

  await member.dispatch(syncDocument(file.fileId));

  expect(member.getDocument(file.fileId).remote.lock).toBeNull();
});

test('a sync that cannot store its acknowledgements fails each time instead of looping', async () => {
  await enterReview();
  await member.addMarkup(file.fileId);
  jest
    .spyOn(member.keyValueStorage, 'setMany')
    .mockRejectedValue(new AppError('storageFull', 'The disk is full'));
  await Promise.allSettled([member.dispatch(syncDocument(file.fileId))]);

  await expect(
    member.dispatch(syncDocument(file.fileId)),
  ).rejects.toMatchObject({code: 'storageFull'});
});

test('a photo that colleagues are waiting for outlasts its document until it is uploaded', async () => {
  await enterReview();
  const {id: markupId} = await member.addMarkup(file.fileId);
  const item = {
    ...(await member.pickBytes(Buffer.from('door,width'), 'schedule.csv')),
    id: createId(),
  };
  await member.dispatch(
    attachItems({documentId: file.fileId, markupId}, [item]),
  );
  await member.dispatch(syncDocument(file.fileId));

  await member.dispatch(deleteDocument(file.fileId));
  await member.dispatch(freeUnusedMedia());

  expect(selectMedia(member.getState(), item.id).uploadState).toBe('queued');
});

test('a member keeps work that an ended session refused, although it forbade saving', async () => {
  const session = await enterReview({...ALL_PERMISSIONS, save: false});
  await member.addMarkup(file.fileId, {comment: 'Unsent'});

  await leaveReview(session);

  expect(await member.readMarkups(member.findConflictCopy().id)).toMatchObject([
    {comment: 'Unsent'},
  ]);
});

test('a sheet that still shows tiles takes no markup, which no conflict copy could keep', async () => {
  await enterReview();
  await member.dispatch(
    updateDocument(file.fileId, ({remote}) => ({
      filePath: null,
      remote: {...remote, mediaId: null, syncedFilePath: null},
    })),
  );

  await expect(member.addMarkup(file.fileId)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('a former member who returns as a session’s guest syncs to a stop', async () => {
  await member.watchProject(project);
  await admin.runCommand('removeMember', {
    projectId: project.id,
    userId: member.user.id,
  });
  await waitUntil(() => !selectProject(member.getState(), project.id));
  const sessionId = await startReview();
  await member.dispatch(joinSession(sessionId));

  await member.dispatch(prepareSessionDocument(sessionId));

  await waitUntil(() => !selectNextStep(member.getState(), file.fileId));
  expect(member.getDocument(file.fileId).remote.isGuest).toBe(true);
});

test('a status can still be changed after the project refused the document', async () => {
  const {id} = await member.importBytes(await createTextPdf(['Detail']));
  const {id: targetId} = await member.addMarkup(id);
  const setStatus = value =>
    member.dispatch(setFieldValues(id, [{targetId, field: 'status', value}]));
  await setStatus('accepted');
  await member.dispatch(
    addDocumentToProject(id, {id: createId(), name: 'Unknown'}, []),
  );
  await member.dispatch(syncDocument(id));

  await setStatus('completed');

  expect(selectFieldValue(member.getState(), id, targetId, 'status')).toBe(
    'completed',
  );
});

test('repeating a session’s start adds a storage-synced document once', async () => {
  const {id} = await admin.importBytes(await createTextPdf(['Detail']));
  await admin.dispatch(updateDocument(id, {remote: {kind: 'storage'}}));
  const settings = {requestId: createId(), documentIds: [id]};
  await startReview(settings);
  const documentCount = selectDocuments(admin.getState()).length;

  await startReview(settings);

  expect(selectDocuments(admin.getState())).toHaveLength(documentCount);
});

test('a directory kept offline fetches a file again after the file server failed', async () => {
  jest
    .spyOn(member.services.mediaStore, 'get')
    .mockRejectedValueOnce(new AppError('fileServerFailed', 'Status 502'));
  await member.watchProject(project);
  await member.dispatch(setKeptOffline(project, [], true));
  await waitUntil(() => member.getState().notices.latest);

  await member.dispatch(fillKeptDirectories(project.id));

  expect(member.getDocument(file.fileId)).toBeDefined();
});
