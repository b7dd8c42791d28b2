import {createRefusal} from '../commands/refusal.js';
import {
  deleteAttendee,
  getAttendeeReference,
  recordActivity,
  runHostTransaction,
} from './sessionDocuments.js';

async function readOtherAttendee(
  {transaction, sessionReference, session},
  userId,
) {
  const snapshot = await transaction.get(
    getAttendeeReference(sessionReference, userId),
  );
  if (!snapshot.exists || userId === session.hostId) {
    throw createRefusal(
      'attendeeNotFound',
      `User ${userId} is the host or not an attendee`,
    );
  }
  return snapshot;
}

/** `permissions` holds only the permissions that change. */
export function setAttendeePermissions(
  {sessionId, userId, permissions},
  caller,
) {
  return runHostTransaction(sessionId, caller.userId, async context => {
    const {transaction, sessionReference, attendee: host} = context;
    const attendee = await readOtherAttendee(context, userId);
    transaction.update(attendee.ref, {
      permissions: {...attendee.get('permissions'), ...permissions},
    });
    recordActivity(transaction, sessionReference, {
      kind: 'permissionsChanged',
      actorName: host.displayName,
      subjectName: attendee.get('displayName'),
      permissions,
    });
  });
}

export function removeAttendee({sessionId, userId}, caller) {
  return runHostTransaction(sessionId, caller.userId, async context => {
    const {transaction, sessionReference, attendee: host} = context;
    const attendee = await readOtherAttendee(context, userId);
    deleteAttendee(transaction, sessionReference, userId);
    recordActivity(transaction, sessionReference, {
      kind: 'removed',
      actorName: host.displayName,
      subjectName: attendee.get('displayName'),
    });
  });
}
