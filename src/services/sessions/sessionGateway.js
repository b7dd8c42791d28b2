import {
  collection,
  collectionGroup,
  doc,
  limitToLast,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import {
  parseSnapshots,
  subscribeToServer,
  waitForWrite,
} from 'services/firebase/firestoreAccess';
import {
  activitySchema,
  attendeeSchema,
  messageSchema,
  presenceSchema,
  sessionSchema,
  viewportSchema,
} from './schemas';

const MAX_HISTORY_ENTRIES = 1000;

const getCollection = (firestore, sessionId, name) =>
  collection(firestore, 'sessions', sessionId, name);

const getHistoryQuery = (name, timeField) => (firestore, sessionId) =>
  query(
    getCollection(firestore, sessionId, name),
    orderBy(timeField),
    limitToLast(MAX_HISTORY_ENTRIES),
  );

/** The lists of a session that an attendee listens to. */
export const SESSION_FEEDS = {
  attendees: {
    schema: attendeeSchema,
    getQuery: (firestore, sessionId) =>
      getCollection(firestore, sessionId, 'attendees'),
  },
  presence: {
    schema: presenceSchema,
    getQuery: (firestore, sessionId) =>
      getCollection(firestore, sessionId, 'presence'),
  },
  followers: {
    schema: presenceSchema,
    getQuery: (firestore, sessionId, userId) =>
      query(
        getCollection(firestore, sessionId, 'presence'),
        where('followingId', '==', userId),
      ),
  },
  messages: {
    schema: messageSchema,
    getQuery: getHistoryQuery('messages', 'updatedAt'),
  },
  activity: {
    schema: activitySchema,
    getQuery: getHistoryQuery('activity', 'createdAt'),
  },
};

export const getAttendanceQuery = (firestore, userId) =>
  query(collectionGroup(firestore, 'attendees'), where('userId', '==', userId));

export function subscribeToFeed(
  {firestore},
  {feedName, sessionId, userId},
  onChange,
  onError,
) {
  const {schema, getQuery} = SESSION_FEEDS[feedName];
  const isAccepted = snapshot => !snapshot.metadata.hasPendingWrites;
  return subscribeToServer(
    getQuery(firestore, sessionId, userId),
    ({docs}) => onChange(parseSnapshots(docs.filter(isAccepted), schema)),
    onError,
  );
}

/** Calls `onChange` with the user's permissions in each session that they attend, by session id. */
export function subscribeToAttendance({firestore}, userId, onChange, onError) {
  const readEntries = snapshot =>
    parseSnapshots([snapshot], attendeeSchema).map(({permissions}) => [
      snapshot.ref.parent.parent.id,
      permissions,
    ]);
  return subscribeToServer(
    getAttendanceQuery(firestore, userId),
    ({docs}) => onChange(Object.fromEntries(docs.flatMap(readEntries))),
    onError,
  );
}

function subscribeToDocument(reference, schema, onChange, onError) {
  return subscribeToServer(
    reference,
    snapshot =>
      parseSnapshots(snapshot.exists() ? [snapshot] : [], schema).forEach(
        onChange,
      ),
    onError,
  );
}

export function subscribeToSession({firestore}, sessionId, onChange, onError) {
  return subscribeToDocument(
    doc(firestore, 'sessions', sessionId),
    sessionSchema,
    onChange,
    onError,
  );
}

export function subscribeToViewport(
  {firestore},
  {sessionId, userId},
  onChange,
  onError,
) {
  return subscribeToDocument(
    doc(getCollection(firestore, sessionId, 'viewports'), userId),
    viewportSchema,
    onChange,
    onError,
  );
}

/** Writes the user's `presence` or `viewports` entry, or a new one of the `messages`. */
export function writeSessionEntry(
  {firestore},
  {sessionId, collectionName, id},
  fields,
) {
  return waitForWrite(
    setDoc(doc(getCollection(firestore, sessionId, collectionName), id), {
      ...fields,
      updatedAt: serverTimestamp(),
    }),
  );
}
