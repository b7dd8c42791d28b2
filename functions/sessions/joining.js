import {createHash} from 'node:crypto';
import {getFirestore} from 'firebase-admin/firestore';
import {readProfile} from '../commands/profiles.js';
import {createRefusal} from '../commands/refusal.js';
import {MAX_SESSION_ATTENDEES} from '../shared/commandSchemas.js';
import {isSessionActive} from '../shared/locks.js';
import {
  createAttendee,
  createUnavailableRefusal,
  getAttendeeReference,
  getSessionReference,
  recordActivity,
} from './sessionDocuments.js';

const WINDOW_MS = 60 * 60 * 1000;
const MAX_FAILURES_PER_USER = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

async function readFailureCounter(transaction, key, maxFailureCount) {
  const hash = createHash('sha256').update(key).digest('hex');
  const snapshot = await transaction.get(
    getFirestore().doc(`rateLimits/${hash}`),
  );
  const isCurrent =
    snapshot.exists && snapshot.get('expiresAt').toMillis() > Date.now();
  const counter = isCurrent
    ? snapshot.data()
    : {failureCount: 0, expiresAt: new Date(Date.now() + WINDOW_MS)};
  if (counter.failureCount >= maxFailureCount) {
    throw createRefusal(
      'tooManyAttempts',
      `${maxFailureCount} session ids failed within an hour`,
    );
  }
  return {reference: snapshot.ref, counter};
}

/** Runs `callback` if the caller may join, and otherwise counts a failure against the user and the IP address. */
async function runJoinTransaction(sessionId, {userId, ipAddress}, callback) {
  const result = await getFirestore().runTransaction(async transaction => {
    const counters = await Promise.all([
      readFailureCounter(transaction, `user:${userId}`, MAX_FAILURES_PER_USER),
      readFailureCounter(
        transaction,
        `address:${ipAddress}`,
        MAX_FAILURES_PER_ADDRESS,
      ),
    ]);
    const sessionReference = getSessionReference(sessionId);
    const session = (await transaction.get(sessionReference)).data();
    if (
      session &&
      isSessionActive(session, Date.now()) &&
      !session.removedIds.includes(userId)
    ) {
      await callback({transaction, sessionReference, session});
      return {
        name: session.name,
        hostName: session.hostName,
        endsAt: session.endsAt,
        fileCount: Object.keys(session.files).length,
      };
    }
    for (const {reference, counter} of counters) {
      transaction.set(reference, {
        ...counter,
        failureCount: counter.failureCount + 1,
      });
    }
    // Throwing here would roll the counters back.
    return null;
  });
  if (!result) {
    throw createUnavailableRefusal();
  }
  return result;
}

export function previewSession({sessionId}, caller) {
  return runJoinTransaction(sessionId, caller, () => {});
}

/** Joining again keeps the permissions that the host has set. */
export async function joinSession({sessionId}, caller) {
  const {userId} = caller;
  const profile = await readProfile(userId);
  return runJoinTransaction(
    sessionId,
    caller,
    async ({transaction, sessionReference, session}) => {
      if (
        (await transaction.get(getAttendeeReference(sessionReference, userId)))
          .exists
      ) {
        return;
      }
      // Outside the transaction, so that simultaneous joins do not contend; the limit is approximate.
      const attendees = await sessionReference
        .collection('attendees')
        .count()
        .get();
      if (attendees.data().count >= MAX_SESSION_ATTENDEES) {
        throw createRefusal(
          'sessionFull',
          `A session has at most ${MAX_SESSION_ATTENDEES} attendees`,
        );
      }
      createAttendee(transaction, sessionReference, {
        userId,
        profile,
        permissions: session.defaultPermissions,
      });
      recordActivity(transaction, sessionReference, {
        kind: 'joined',
        actorName: profile.displayName,
      });
    },
  );
}
