import {randomUUID} from 'node:crypto';
import {selectDocumentAccess} from 'store/documents/access';
import {updateDocument} from 'store/documents/thunks';
import {attachItems} from 'store/media/attachments';
import {selectAllMedia} from 'store/media/selectors';
import {setKeptOffline} from 'store/projects/keptDirectories';
import {selectFieldValue, selectRepliesByMarkup} from 'store/records/selectors';
import {
  addReply,
  deleteMarkups,
  loadDocument,
  setFieldValues,
} from 'store/records/thunks';
import {
  addProjectFile,
  closeCloudDevices,
  createProjectTeam,
  waitUntil,
} from '../../../test/createCloudDevice';
import {downloadFile} from './downloadFile';
import {updateRemote} from './remote';
import {getProjectStatus} from './status';
import {syncDocument} from './syncDocument';
import {checkInDocument, checkOutFile, undoCheckout} from './thunks';

let admin;
let member;
let project;
let file;

beforeEach(async () => {
  ({admin, member, project, file} = await createProjectTeam(
    (device, documentId) => device.addMarkup(documentId, {comment: 'Original'}),
  ));
});

afterEach(closeCloudDevices);

async function checkIn(device) {
  await device.dispatch(checkInDocument(file.fileId));
  await device.dispatch(syncDocument(file.fileId));
}

async function refresh(device) {
  await device.dispatch(updateRemote(file.fileId, {revision: null}));
  await device.dispatch(syncDocument(file.fileId));
}

async function readComments(device, documentId = file.fileId) {
  return (await device.readMarkups(documentId))
    .map(markup => markup.comment)
    .sort();
}

async function releaseMemberLock() {
  const lockId = member.getDocument(file.fileId).remote.checkout.id;
  await admin.runCommand('releaseLock', {...file, lockId});
}

test('a member downloads an added file with its markups', async () => {
  await member.dispatch(downloadFile(file));

  expect(await readComments(member)).toEqual(['Original']);
});

test('a file that someone else checked out is read-only, with their name', async () => {
  await member.dispatch(checkOutFile(file));

  await refresh(admin);

  expect(selectDocumentAccess(admin.getState(), file.fileId)).toMatchObject({
    canMarkup: false,
    readOnlyReason: 'Read-only. Locked by Architect.',
  });
});

test('a second checkout is refused with the holder’s name', async () => {
  await member.dispatch(checkOutFile(file));

  await expect(admin.dispatch(checkOutFile(file))).rejects.toMatchObject({
    code: 'fileCheckedOut',
    details: {holderName: 'Architect'},
  });
});

test('check-in shares a markup, a reply and a status as version 2', async () => {
  await member.dispatch(checkOutFile(file));
  await member.dispatch(loadDocument(file.fileId));
  const [original] = await member.readMarkups(file.fileId);
  await member.addMarkup(file.fileId, {comment: 'Added'});
  await member.dispatch(addReply(file.fileId, original.id, 'Fixed'));
  for (const value of ['accepted', 'rejected', 'completed']) {
    await member.dispatch(
      setFieldValues(file.fileId, [
        {targetId: original.id, field: 'status', value},
      ]),
    );
  }

  await checkIn(member);
  await refresh(admin);

  expect(admin.getDocument(file.fileId).remote).toMatchObject({
    version: 2,
    lock: null,
  });
  expect(await readComments(admin)).toEqual(['Added', 'Original']);
  expect(
    selectRepliesByMarkup(admin.getState(), file.fileId).get(original.id)[0]
      .text,
  ).toBe('Fixed');
  expect(
    selectFieldValue(admin.getState(), file.fileId, original.id, 'status'),
  ).toBe('completed');
});

test('a deleted markup disappears for colleagues after check-in', async () => {
  await member.dispatch(downloadFile(file));
  await admin.dispatch(checkOutFile(file));
  const [original] = await admin.readMarkups(file.fileId);
  await admin.dispatch(deleteMarkups(file.fileId, [original.id]));

  await checkIn(admin);
  await refresh(member);

  expect(await readComments(member)).toEqual([]);
});

test('a check-in queued offline is sent on reconnect', async () => {
  await member.watchProject(project);
  await member.dispatch(checkOutFile(file));
  member.setOnline(false);
  await member.addMarkup(file.fileId, {comment: 'Offline'});
  await member.dispatch(checkInDocument(file.fileId));
  expect(getProjectStatus(member.getDocument(file.fileId)).name).toBe(
    'checkInPending',
  );

  member.setOnline(true);

  await waitUntil(() => member.getDocument(file.fileId).remote.version === 2);
  expect(getProjectStatus(member.getDocument(file.fileId)).name).toBe('synced');
});

test('an attachment reaches a colleague’s device without being opened', async () => {
  await admin.watchProject(project);
  await admin.dispatch(checkOutFile(file));
  const [original] = await admin.readMarkups(file.fileId);
  const pickedFile = {
    ...(await admin.pickBytes(Buffer.from('door,width'), 'schedule.csv')),
    id: randomUUID(),
    mimeType: 'text/csv',
  };
  await admin.dispatch(
    attachItems({documentId: file.fileId, markupId: original.id}, [pickedFile]),
  );
  await admin.dispatch(checkInDocument(file.fileId));
  await waitUntil(() => admin.getDocument(file.fileId).remote.version === 2);

  await member.dispatch(downloadFile(file));

  await waitUntil(() => selectAllMedia(member.getState()).length > 0);
  expect(
    await member.fileSystem.readText(selectAllMedia(member.getState())[0].path),
  ).toBe('door,width');
});

test('undoing a checkout discards its edits and frees the file', async () => {
  await member.dispatch(checkOutFile(file));
  await member.addMarkup(file.fileId, {comment: 'Discarded'});

  await member.dispatch(undoCheckout(file.fileId));

  expect(await readComments(member)).toEqual(['Original']);
  expect(member.getDocument(file.fileId).remote.lock).toBeNull();
});

test('a check-in after the lock was released keeps the work as a conflict copy and rolls back', async () => {
  await member.dispatch(checkOutFile(file));
  await member.addMarkup(file.fileId, {comment: 'Unsent'});
  await releaseMemberLock();

  await checkIn(member);

  expect(await readComments(member, member.findConflictCopy().id)).toEqual([
    'Original',
    'Unsent',
  ]);
  expect(member.findConflictCopy().name).toBe('Plans (conflict)');
  expect(await readComments(member)).toEqual(['Original']);
  expect(member.getState().notices.latest.text).toContain('Plans (conflict)');
});

test('a removed member keeps unsent work and loses the project’s file', async () => {
  await member.watchProject(project);
  await member.dispatch(checkOutFile(file));
  await member.addMarkup(file.fileId, {comment: 'Unsent'});

  await admin.runCommand('removeMember', {
    projectId: project.id,
    userId: member.user.id,
  });

  await waitUntil(() => !member.getDocument(file.fileId));
  expect(await readComments(member, member.findConflictCopy().id)).toContain(
    'Unsent',
  );
});

test('an expired sign-in is not mistaken for lost access', async () => {
  await member.dispatch(checkOutFile(file));
  await member.services.firebase.auth.signOut();

  await expect(checkIn(member)).rejects.toMatchObject({code: 'sessionExpired'});

  expect(member.getDocument(file.fileId).remote.checkout.state).toBe(
    'checkingIn',
  );
});

test('a directory kept offline receives files that are added later', async () => {
  await member.watchProject(project);
  await member.dispatch(setKeptOffline(project, ['Issued'], true));

  const {fileId} = await addProjectFile(admin, project, {
    directoryNames: ['Issued', 'Electrical'],
  });

  await waitUntil(() => member.getDocument(fileId));
  expect(member.getDocument(file.fileId)).toBeUndefined();
});

test('a punch number is not reused by the next holder after its markup was deleted', async () => {
  const punchItem = {properties: {punchNumber: null}};
  await admin.dispatch(checkOutFile(file));
  const {id} = await admin.addMarkup(file.fileId, punchItem);
  await admin.dispatch(deleteMarkups(file.fileId, [id]));
  await checkIn(admin);
  await member.dispatch(checkOutFile(file));

  const markup = await member.addMarkup(file.fileId, punchItem);

  expect(markup.properties.punchNumber).toBe(2);
});

test('a PDF of 5,000 pages is added to the project', async () => {
  const {fileId} = await addProjectFile(admin, project, {
    prepare: id => admin.dispatch(updateDocument(id, {pageCount: 5000})),
  });

  expect(admin.getDocument(fileId).remote.version).toBe(1);
});

test('a PDF of 5,001 pages stays a local document, with the reason', async () => {
  const {fileId} = await addProjectFile(admin, project, {
    prepare: id => admin.dispatch(updateDocument(id, {pageCount: 5001})),
  });

  expect(admin.getDocument(fileId).remote).toBeNull();
  expect(admin.getState().notices.latest.text).toContain('up to 5,000 pages');
});
