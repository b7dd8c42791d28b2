import {randomInt} from 'node:crypto';
import {getFirestore} from 'firebase-admin/firestore';
import {readProfile} from '../commands/profiles.js';
import {createRefusal} from '../commands/refusal.js';
import {
  assertIsUnlocked,
  getFileReference,
  readFile,
  readProjectAsMember,
  updateFile,
} from '../projects/projectDocuments.js';
import {createFile, readPdfSize} from '../projects/versions.js';
import {
  MAX_SESSION_DAYS,
  MAX_SESSION_FILES,
  PERMISSION_NAMES,
} from '../shared/commandSchemas.js';
import {
  assertHasPermission,
  closeSession,
  createAttendee,
  getSessionReference,
  recordActivity,
  runAttendeeTransaction,
  runHostTransaction,
} from './sessionDocuments.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const HOST_PERMISSIONS = Object.fromEntries(
  PERMISSION_NAMES.map(name => [name, true]),
);

const buildLock = (sessionId, {name, endsAt}) => ({
  kind: 'session',
  id: sessionId,
  sessionName: name,
  expiresAt: endsAt,
});

/** The version that a session shows, which its guests can still read after it ends. */
const pinFile = ({name, version, mediaId, sizeBytes, pageIds}) => ({
  name,
  version,
  mediaId,
  sizeBytes,
  pageIds,
});

async function findUnusedSessionReference(transaction) {
  const reference = getSessionReference(String(randomInt(1e8, 1e9)));
  const {exists} = await transaction.get(reference);
  return exists ? findUnusedSessionReference(transaction) : reference;
}

/** Locks all files or none. Repeating the call with the same `requestId` returns the same session. */
export async function createSession(
  {requestId, fileIds, ...settings},
  {userId},
) {
  const durationMs = settings.endsAt - Date.now();
  if (durationMs <= 0 || durationMs > MAX_SESSION_DAYS * DAY_MS) {
    throw createRefusal(
      'invalidEndDate',
      `endsAt must be within the next ${MAX_SESSION_DAYS} days`,
    );
  }
  const profile = await readProfile(userId);
  return getFirestore().runTransaction(async transaction => {
    await readProjectAsMember(transaction, settings.projectId, userId);
    const files = await Promise.all(
      [...new Set(fileIds)].map(async fileId => {
        const reference = getFileReference(settings.projectId, fileId);
        return {reference, file: await readFile(transaction, reference)};
      }),
    );
    // Outside the transaction, so that unrelated starts do not contend. A simultaneous repeat
    // conflicts on the files that were just read, and finds this session when it is retried.
    const earlierSessions = await getFirestore()
      .collection('sessions')
      .where('hostId', '==', userId)
      .where('requestId', '==', requestId)
      .get();
    if (!earlierSessions.empty) {
      return {sessionId: earlierSessions.docs[0].id};
    }
    const sessionReference = await findUnusedSessionReference(transaction);
    for (const {reference, file} of files) {
      assertIsUnlocked(file);
      updateFile(transaction, reference, file, {
        lock: buildLock(sessionReference.id, settings),
      });
    }
    transaction.create(sessionReference, {
      ...settings,
      requestId,
      hostId: userId,
      hostName: profile.displayName,
      state: 'active',
      removedIds: [],
      files: Object.fromEntries(
        files.map(({reference, file}) => [reference.id, pinFile(file)]),
      ),
      createdAt: Date.now(),
    });
    createAttendee(transaction, sessionReference, {
      userId,
      profile,
      permissions: HOST_PERMISSIONS,
    });
    recordActivity(transaction, sessionReference, {
      kind: 'started',
      actorName: profile.displayName,
    });
    return {sessionId: sessionReference.id};
  });
}

async function lockProjectFile(transaction, {projectId, fileId, userId, lock}) {
  await readProjectAsMember(transaction, projectId, userId);
  const fileReference = getFileReference(projectId, fileId);
  const file = await readFile(transaction, fileReference);
  assertIsUnlocked(file);
  updateFile(transaction, fileReference, file, {lock});
  return file;
}

async function createLockedFile(
  transaction,
  {projectId, fileId, userId, lock},
  newFile,
) {
  return createFile(transaction, getFileReference(projectId, fileId), {
    ...newFile,
    sizeBytes: await readPdfSize(transaction, newFile.mediaId, userId),
    directoryNames: [],
    creatorId: userId,
    lock,
  });
}

/** With `newFile`, adds an uploaded PDF to the project. Without it, `fileId` is a project file and the caller must be a member. */
export function addSessionFile({sessionId, fileId, newFile}, {userId}) {
  return runAttendeeTransaction(
    sessionId,
    userId,
    async ({transaction, sessionReference, session, attendee}) => {
      if (Object.hasOwn(session.files, fileId)) {
        return;
      }
      assertHasPermission(attendee, 'addDocuments');
      if (Object.keys(session.files).length >= MAX_SESSION_FILES) {
        throw createRefusal(
          'tooManyFiles',
          `A session has at most ${MAX_SESSION_FILES} files`,
        );
      }
      const target = {
        projectId: session.projectId,
        fileId,
        userId,
        lock: buildLock(sessionId, session),
      };
      const file = newFile
        ? await createLockedFile(transaction, target, newFile)
        : await lockProjectFile(transaction, target);
      transaction.update(sessionReference, {
        files: {...session.files, [fileId]: pinFile(file)},
      });
      recordActivity(transaction, sessionReference, {
        kind: 'fileAdded',
        actorName: attendee.displayName,
        subjectName: file.name,
      });
    },
  );
}

export function endSession({sessionId}, {userId}) {
  return runHostTransaction(
    sessionId,
    userId,
    async ({transaction, sessionReference, session}) => {
      const files = await transaction.getAll(
        ...Object.keys(session.files).map(fileId =>
          getFileReference(session.projectId, fileId),
        ),
      );
      closeSession(transaction, sessionReference, files);
    },
  );
}
