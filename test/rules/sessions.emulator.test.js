import {randomUUID} from 'node:crypto';
import {assertFails} from '@firebase/rules-unit-testing';
import {collection, doc, getDoc, getDocs, setDoc} from 'firebase/firestore';
import {
  getAttendanceQuery,
  SESSION_FEEDS,
  writeSessionEntry,
} from 'services/sessions/sessionGateway';
import {
  ATTENDEES,
  ENDED_SESSION_ID,
  EXPIRED_SESSION_ID,
  ROLES,
  SESSION_ID,
  setUpSharedProject,
} from './sharedProject';

const {getFirestore, expectAllowedOnlyFor} = setUpSharedProject();

const ENTRIES = {
  presence: userId => ({id: userId, fields: {online: true, followingId: null}}),
  viewports: userId => ({
    id: userId,
    fields: {fileId: 'live', pageId: 'page-1', x: 1, y: 2, zoom: 3},
  }),
  messages: userId => ({
    id: randomUUID(),
    fields: {authorId: userId, text: 'Hello'},
  }),
};

/** Writes, as the app does, the entry of `ownerId`. It rethrows Firestore's own error, which the rules assertions need. */
function writeEntry(
  firestore,
  collectionName,
  ownerId,
  {sessionId = SESSION_ID, fields, ...target} = {},
) {
  const entry = ENTRIES[collectionName](ownerId);
  return writeSessionEntry(
    {firestore},
    {sessionId, collectionName, id: entry.id, ...target},
    {...entry.fields, ...fields},
  ).catch(error => Promise.reject(error.cause));
}

describe('reading', () => {
  test.each([
    `sessions/${SESSION_ID}`,
    `sessions/${ENDED_SESSION_ID}`,
    `sessions/${SESSION_ID}/viewports/member`,
  ])('only attendees get %s', path =>
    expectAllowedOnlyFor(ATTENDEES, firestore => getDoc(doc(firestore, path))),
  );

  test('an unknown id is denied like a forbidden one', () =>
    expectAllowedOnlyFor([], firestore =>
      getDoc(doc(firestore, 'sessions/999999999')),
    ));

  test.each(['sessions', `sessions/${SESSION_ID}/viewports`])(
    'nobody lists %s',
    path =>
      expectAllowedOnlyFor([], firestore =>
        getDocs(collection(firestore, path)),
      ),
  );

  test.each(Object.keys(SESSION_FEEDS))(
    'only attendees list the %s',
    feedName =>
      expectAllowedOnlyFor(ATTENDEES, (firestore, userId) =>
        getDocs(
          SESSION_FEEDS[feedName].getQuery(firestore, SESSION_ID, userId),
        ),
      ),
  );

  test('a signed-in user lists the sessions that they attend', () =>
    expectAllowedOnlyFor(ROLES.filter(Boolean), (firestore, userId) =>
      getDocs(getAttendanceQuery(firestore, userId)),
    ));

  test('nobody else lists a user’s sessions', () =>
    expectAllowedOnlyFor(['guest'], firestore =>
      getDocs(getAttendanceQuery(firestore, 'guest')),
    ));
});

test.each([
  [
    'grant themselves a permission or attendance',
    userId => [`attendees/${userId}`, {userId, permissions: {markup: true}}],
  ],
  ['change the host', userId => ['', {hostId: userId}]],
  ['write the activity record', () => ['activity/entry', {kind: 'ended'}]],
])('no client, not even the host, can %s', (description, getWrite) =>
  expectAllowedOnlyFor([], (firestore, userId) => {
    const [path, fields] = getWrite(userId);
    return setDoc(doc(firestore, `sessions/${SESSION_ID}/${path}`), fields, {
      merge: true,
    });
  }),
);

describe.each(Object.keys(ENTRIES))('%s', collectionName => {
  test('are written only by attendees', () =>
    expectAllowedOnlyFor(ATTENDEES, (firestore, userId) =>
      writeEntry(firestore, collectionName, userId),
    ));

  test('are written only by their owner', () =>
    expectAllowedOnlyFor(['guest'], firestore =>
      writeEntry(firestore, collectionName, 'guest'),
    ));

  test.each([
    ['an ended', ENDED_SESSION_ID],
    ['an expired', EXPIRED_SESSION_ID],
  ])('are not written in %s session', (description, sessionId) =>
    expectAllowedOnlyFor([], (firestore, userId) =>
      writeEntry(firestore, collectionName, userId, {sessionId}),
    ),
  );

  test('cannot carry an unknown key', () =>
    assertFails(
      writeEntry(getFirestore('guest'), collectionName, 'guest', {
        fields: {permissions: {}},
      }),
    ));
});

test.each([0, 1001])('a message of %i characters is denied', length =>
  assertFails(
    writeEntry(getFirestore('guest'), 'messages', 'guest', {
      fields: {text: 'x'.repeat(length)},
    }),
  ),
);

test('a message of 1,000 characters cannot be changed after it is sent', async () => {
  await writeEntry(getFirestore('guest'), 'messages', 'guest', {
    id: 'sent',
    fields: {text: 'x'.repeat(1000)},
  });

  await assertFails(
    writeEntry(getFirestore('guest'), 'messages', 'guest', {id: 'sent'}),
  );
});
