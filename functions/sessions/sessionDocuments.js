import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import {createRefusal} from '../commands/refusal.js';
import {updateFile} from '../projects/projectDocuments.js';
import {isSessionActive} from '../shared/locks.js';

export const getSessionReference = sessionId =>
  getFirestore().doc(`sessions/${sessionId}`);

export const getAttendeeReference = (sessionReference, userId) =>
  sessionReference.collection('attendees').doc(userId);

/** One refusal for an unknown, ended or forbidden session, so that it reveals nothing about an id. */
export const createUnavailableRefusal = () =>
  createRefusal(
    'sessionUnavailable',
    'The session is unknown, ended or closed to the caller',
  );

/** Runs `callback({transaction, sessionReference, session, attendee})` for an attendee of an active session. */
export function runAttendeeTransaction(sessionId, userId, callback) {
  return getFirestore().runTransaction(async transaction => {
    const sessionReference = getSessionReference(sessionId);
    const snapshots = await transaction.getAll(
      sessionReference,
      getAttendeeReference(sessionReference, userId),
    );
    const [session, attendee] = snapshots.map(snapshot => snapshot.data());
    if (!attendee || !isSessionActive(session, Date.now())) {
      throw createUnavailableRefusal();
    }
    return callback({transaction, sessionReference, session, attendee});
  });
}

export function runHostTransaction(sessionId, userId, callback) {
  return runAttendeeTransaction(sessionId, userId, context => {
    if (context.session.hostId !== userId) {
      throw createRefusal(
        'notHost',
        `User ${userId} does not host session ${sessionId}`,
      );
    }
    return callback(context);
  });
}

export function assertHasPermission(attendee, permissionName) {
  if (!attendee.permissions[permissionName]) {
    throw createRefusal(
      'permissionDenied',
      `The attendee lacks the ${permissionName} permission`,
    );
  }
}

export function recordActivity(transaction, sessionReference, entry) {
  transaction.create(sessionReference.collection('activity').doc(), {
    ...entry,
    createdAt: Date.now(),
  });
}

export function createAttendee(
  transaction,
  sessionReference,
  {userId, profile, permissions},
) {
  transaction.create(getAttendeeReference(sessionReference, userId), {
    userId,
    ...profile,
    permissions,
    joinedAt: Date.now(),
  });
}

/** Also bars the user from joining again. */
export function deleteAttendee(transaction, sessionReference, userId) {
  transaction.update(sessionReference, {
    removedIds: FieldValue.arrayUnion(userId),
  });
  for (const collectionName of ['attendees', 'presence', 'viewports']) {
    transaction.delete(sessionReference.collection(collectionName).doc(userId));
  }
}

/** Ends a session and clears those locks of `fileSnapshots` that still carry its id. */
export function closeSession(transaction, sessionReference, fileSnapshots) {
  transaction.update(sessionReference, {state: 'ended', endedAt: Date.now()});
  recordActivity(transaction, sessionReference, {kind: 'ended'});
  for (const file of fileSnapshots) {
    if (file.get('lock')?.id === sessionReference.id) {
      updateFile(transaction, file.ref, file.data(), {lock: null});
    }
  }
}
