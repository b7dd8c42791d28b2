import {randomUUID} from 'node:crypto';
import {getFirestore} from 'firebase-admin/firestore';
import {checkOutFile} from 'store/projectSync/thunks';
import {getAdminApp} from '../../dev/backend/createAccount';
import {
  addProjectFile,
  closeCloudDevices,
  createCloudDevice,
} from '../createCloudDevice';
import {ALL_PERMISSIONS, createLiveSession} from '../createLiveSession';
import {expectErrorCode} from '../expectErrorCode';

const UNKNOWN_SESSION_ID = '000000001';

let host;
let guest;
let sessionId;
let file;

beforeEach(async () => {
  [host, guest] = await Promise.all([
    createCloudDevice(),
    createCloudDevice({displayName: 'Architect'}),
  ]);
  ({sessionId, ...file} = await createLiveSession(host, {
    defaultPermissions: {...ALL_PERMISSIONS, addDocuments: false},
  }));
});

afterEach(closeCloudDevices);

const getServerDocument = path => getFirestore(getAdminApp()).doc(path);
const join = () => guest.runCommand('joinSession', {sessionId});

const createSession = (fileIds, requestId = randomUUID()) =>
  host.runCommand('createSession', {
    requestId,
    projectId: file.projectId,
    name: 'Second',
    endsAt: Date.now() + 60_000,
    fileIds,
    defaultPermissions: ALL_PERMISSIONS,
  });

const addFreeFile = () =>
  addProjectFile(host, {id: file.projectId, name: 'Clinic'});

test('a session id has 9 digits', () => {
  expect(sessionId).toMatch(/^[1-9]\d{8}$/);
});

test('repeating a request returns the same session', async () => {
  const {fileId} = await addFreeFile();
  const first = await createSession([fileId], 'request-1');

  expect((await createSession([fileId], 'request-1')).sessionId).toBe(
    first.sessionId,
  );
});

test('a request that arrives twice at once starts one session', async () => {
  const {fileId} = await addFreeFile();

  const [first, second] = await Promise.all([
    createSession([fileId], 'request-1'),
    createSession([fileId], 'request-1'),
  ]);

  expect(second.sessionId).toBe(first.sessionId);
});

test('a session locks none of its files when one is taken', async () => {
  const freeFile = await addFreeFile();

  await expectErrorCode(
    createSession([freeFile.fileId, file.fileId]),
    'fileInSession',
  );

  expect(
    (
      await getServerDocument(
        `projects/${file.projectId}/files/${freeFile.fileId}`,
      ).get()
    ).get('lock'),
  ).toBeNull();
});

test('a file cannot be checked out during a session', () =>
  expectErrorCode(host.dispatch(checkOutFile(file)), 'fileInSession'));

test('an expired session’s file can be checked out', async () => {
  await getServerDocument(
    `projects/${file.projectId}/files/${file.fileId}`,
  ).update({'lock.expiresAt': 1});

  await host.dispatch(checkOutFile(file));

  expect(host.getDocument(file.fileId).remote.checkout.state).toBe('active');
});

test.each([
  ['ended', () => host.runCommand('endSession', {sessionId})],
  [
    'expired',
    () => getServerDocument(`sessions/${sessionId}`).update({endsAt: 1}),
  ],
  [
    'closed to a removed attendee',
    () => host.runCommand('removeAttendee', {sessionId, userId: guest.user.id}),
  ],
])(
  'a session that is %s gets the same refusal as an unknown id',
  async (description, closeSession) => {
    await join();
    await closeSession();

    await expectErrorCode(join(), 'sessionUnavailable');
  },
);

test('after 10 wrong ids even the right one is refused', async () => {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await expectErrorCode(
      guest.runCommand('previewSession', {sessionId: UNKNOWN_SESSION_ID}),
      'sessionUnavailable',
    );
  }

  await expectErrorCode(join(), 'tooManyAttempts');
});

test('joining again keeps the permissions that the host set', async () => {
  await join();
  await host.runCommand('setAttendeePermissions', {
    sessionId,
    userId: guest.user.id,
    permissions: {markup: false},
  });

  await join();

  expect(
    (
      await getServerDocument(
        `sessions/${sessionId}/attendees/${guest.user.id}`,
      ).get()
    ).get('permissions.markup'),
  ).toBe(false);
});

test.each(['setAttendeePermissions', 'removeAttendee', 'endSession'])(
  'only the host may call %s',
  async command => {
    await join();

    await expectErrorCode(
      guest.runCommand(command, {
        sessionId,
        userId: guest.user.id,
        permissions: ALL_PERMISSIONS,
      }),
      'notHost',
    );
  },
);

test('adding a file needs the addDocuments permission', async () => {
  await join();

  await expectErrorCode(
    guest.runCommand('addSessionFile', {sessionId, fileId: randomUUID()}),
    'permissionDenied',
  );
});

test('a guest cannot bring a project file into the session', async () => {
  const {fileId} = await addFreeFile();
  await join();
  await host.runCommand('setAttendeePermissions', {
    sessionId,
    userId: guest.user.id,
    permissions: {addDocuments: true},
  });

  await expectErrorCode(
    guest.runCommand('addSessionFile', {sessionId, fileId}),
    'notMember',
  );
});
