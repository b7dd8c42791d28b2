// Each limit of the guides, at its value and one above. A refusal is checked as the user reads it.
import {createHash, randomUUID} from 'node:crypto';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import {connectionErrors} from 'localization/connections';
import {describeError} from 'localization/errors';
import {sessionErrors} from 'localization/sessions';
import {documentsLoaded} from 'store/documents/slice';
import {uploadContent} from 'store/projectSync/checkoutSteps';
import {
  createUniqueAccount,
  getAdminApp,
} from '../../dev/backend/createAccount';
import {createRemoteAccount} from '../../dev/storageProviders/createRemoteAccount';
import {
  closeCloudDevices,
  createCloudDevice,
  createSharedProject,
} from '../createCloudDevice';
import {ALL_PERMISSIONS} from '../createLiveSession';
import {createTextPdf} from '../pdfWorker/createTextPdf';
import {connectRemote} from '../storageSync/storageCommands';

const DAY_MS = 24 * 60 * 60 * 1000;
const ACCEPTED = 'accepted';

const firestore = getFirestore(getAdminApp());

let host;
let guest;
let projectId;

beforeEach(async () => {
  [host, guest] = await Promise.all([createCloudDevice(), createCloudDevice()]);
  projectId = (await createSharedProject(host)).id;
});

afterEach(closeCloudDevices);

const createIds = count => Array.from({length: count}, () => randomUUID());

const describeOutcome = (request, messages = sessionErrors) =>
  request.then(
    () => ACCEPTED,
    error => describeError(error, messages),
  );

/** Writes `count` documents with `fields`, and resolves their ids. */
async function seedDocuments(collectionPath, count, fields) {
  const ids = createIds(count);
  const batch = firestore.batch();
  ids.forEach(id =>
    batch.set(firestore.doc(`${collectionPath}/${id}`), fields),
  );
  await batch.commit();
  return ids;
}

const seedFiles = count =>
  seedDocuments(`projects/${projectId}/files`, count, {
    name: 'Plans',
    version: 1,
    revision: 1,
    mediaId: 'media',
    sizeBytes: 1,
    pageIds: ['page'],
    lock: null,
  });

function seedFailures(key, failureCount) {
  return firestore
    .doc(`rateLimits/${createHash('sha256').update(key).digest('hex')}`)
    .set({failureCount, expiresAt: new Date(Date.now() + DAY_MS)});
}

async function createSession({fileCount = 1, durationMs = DAY_MS} = {}) {
  return host.runCommand('createSession', {
    requestId: randomUUID(),
    projectId,
    name: 'Review',
    endsAt: Date.now() + durationMs,
    fileIds: await seedFiles(fileCount),
    defaultPermissions: ALL_PERMISSIONS,
  });
}

test.each([
  [500, ACCEPTED],
  [501, 'A project can have up to 500 members.'],
])('project member %i: %s', async (memberCount, expectedOutcome) => {
  await firestore.doc(`projects/${projectId}`).update({
    memberIds: FieldValue.arrayUnion(...createIds(memberCount - 2)),
  });
  const {email} = await createUniqueAccount();

  const request = host.runCommand('addMember', {projectId, email});

  expect(await describeOutcome(request)).toBe(expectedOutcome);
});

test.each([
  [500, ACCEPTED],
  [501, 'This session already has 500 attendees.'],
])('session attendee %i: %s', async (attendeeCount, expectedOutcome) => {
  const {sessionId} = await createSession();
  await seedDocuments(`sessions/${sessionId}/attendees`, attendeeCount - 2, {});

  const request = guest.runCommand('joinSession', {sessionId});

  expect(await describeOutcome(request)).toBe(expectedOutcome);
});

test('an attendee of a full session can join again', async () => {
  const {sessionId} = await createSession();
  await seedDocuments(`sessions/${sessionId}/attendees`, 499, {});

  const request = host.runCommand('joinSession', {sessionId});

  expect(await describeOutcome(request)).toBe(ACCEPTED);
});

test.each([
  [50, ACCEPTED],
  [51, 'A session can have up to 50 documents.'],
])('session document %i: %s', async (fileCount, expectedOutcome) => {
  const {sessionId} = await createSession({fileCount: fileCount - 1});
  const [fileId] = await seedFiles(1);

  const request = host.runCommand('addSessionFile', {sessionId, fileId});

  expect(await describeOutcome(request)).toBe(expectedOutcome);
});

test.each([
  [-1, ACCEPTED],
  [1, 'Choose today or a day within the next 365 days.'],
])(
  'a session of 366 days and %i minute: %s',
  async (minutes, expectedOutcome) => {
    const request = createSession({
      durationMs: 366 * DAY_MS + minutes * 60_000,
    });

    expect(await describeOutcome(request)).toBe(expectedOutcome);
  },
);

test.each([
  [9, ACCEPTED],
  [10, 'Too many IDs didn’t match. Try again in an hour.'],
])('joining after %i wrong ids: %s', async (failureCount, expectedOutcome) => {
  const {sessionId} = await createSession();
  await seedFailures(`user:${guest.user.id}`, failureCount);

  const request = guest.runCommand('joinSession', {sessionId});

  expect(await describeOutcome(request)).toBe(expectedOutcome);
});

test.each([
  [99, {result: {name: 'Review'}}],
  [100, {error: {details: {reason: 'tooManyAttempts'}}}],
])(
  'joining after %i wrong ids from one address gives %j',
  async (failureCount, expectedBody) => {
    const {sessionId} = await createSession();
    const {auth, functionsUrl} = guest.services.firebase;
    // The other tests share the counter of the real address.
    const address = randomUUID();
    await seedFailures(`address:${address}`, failureCount);

    const response = await fetch(`${functionsUrl}/handleCommand`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await auth.currentUser.getIdToken()}`,
        'Content-Type': 'application/json',
        'X-Forwarded-For': address,
      },
      body: JSON.stringify({data: {command: 'joinSession', args: {sessionId}}}),
    });

    expect(await response.json()).toMatchObject(expectedBody);
  },
);

test.each([
  [20, ACCEPTED],
  [21, 'You have 20 connections. Remove one first.'],
])('storage connection %i: %s', async (connectionCount, expectedOutcome) => {
  await seedDocuments('connections', connectionCount - 1, {
    userId: host.user.id,
  });

  const request = connectRemote(host.services, createRemoteAccount('webdav'));

  expect(await describeOutcome(request, connectionErrors)).toBe(
    expectedOutcome,
  );
});

test.each([
  [0, ACCEPTED],
  [1, 'Your cloud storage is full.'],
])(
  'an upload to %i bytes above the 20 GiB quota: %s',
  async (excessBytes, expectedOutcome) => {
    const {path, sizeBytes} = await host.pickBytes(Buffer.alloc(100));
    await firestore
      .doc(`accounts/${host.user.id}`)
      .set({mediaBytes: 20 * 1024 ** 3 - sizeBytes + excessBytes});

    const request = host.services.mediaStore.put(path);

    expect(await describeOutcome(request)).toBe(expectedOutcome);
  },
);

test.each([
  [5000, ACCEPTED],
  [5001, 'A project file can have up to 5,000 pages.'],
])(
  'uploading a document of %i pages: %s',
  async (pageCount, expectedOutcome) => {
    const document = await host.importBytes(await createTextPdf(['Plan']));
    host.dispatch(
      documentsLoaded({documents: [{...document, pageCount}], directories: []}),
    );

    const request = host.dispatch(uploadContent(document.id, randomUUID()));

    expect(await describeOutcome(request)).toBe(expectedOutcome);
  },
);

// The app checks both limits before it sends this command.
describe('addFile', () => {
  async function addFile({pageCount = 1, directoryDepth = 0}) {
    const [mediaId] = await seedDocuments('media', 1, {
      ownerId: host.user.id,
      state: 'complete',
      isTemporary: false,
      sizeBytes: 1,
    });
    return host.runCommand('addFile', {
      projectId,
      fileId: randomUUID(),
      checkoutId: randomUUID(),
      name: 'Plans',
      mediaId,
      lastPunchNumber: 0,
      pageIds: createIds(pageCount),
      directoryNames: createIds(directoryDepth),
    });
  }

  test('accepts 5,000 pages in a directory at depth 10', () =>
    expect(
      addFile({pageCount: 5000, directoryDepth: 10}),
    ).resolves.toBeDefined());

  test('refuses 5,001 pages', () =>
    expect(addFile({pageCount: 5001})).rejects.toThrow('pageIds'));

  test('refuses a directory at depth 11', () =>
    expect(addFile({directoryDepth: 11})).rejects.toThrow('directoryNames'));
});
