import {randomUUID} from 'node:crypto';
import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {toCloudFields} from 'services/projects/cloudRecords';
import {
  getFilesQuery,
  getProjectsQuery,
} from 'services/projects/projectGateway';
import {getRecordsQuery} from 'services/projects/recordGateway';
import indexes from '../../firestore.indexes.json';
import {buildRectangle} from '../buildDocument';
import {
  ATTENDEES,
  ENDED_SESSION_ID,
  EXPIRED_SESSION_ID,
  MEMBERS,
  ROLES,
  SESSION_ID,
  setUpSharedProject,
} from './sharedProject';

const {getFirestore, seedDocuments, expectAllowedOnlyFor} =
  setUpSharedProject();

const CONTENTS = {
  markups: buildRectangle({
    properties: {},
    subject: '',
    comment: 'Crack',
    zIndex: 1,
    isLocked: false,
  }),
  attachments: {
    markupId: 'markup-1',
    mediaId: 'media-1',
    kind: 'photo',
    caption: '',
    order: 0,
    drawings: [],
  },
  changes: {targetId: 'markup-1', field: 'status', value: 'completed'},
  replies: {markupId: 'markup-1', text: 'Fixed'},
};
const KINDS = Object.keys(CONTENTS);

const getRecordPath = (fileId, kind, id) =>
  `projects/clinic/files/${fileId}/${kind}/${id}`;

/** Writes as the app does. `record` changes the local record, and `fields` the Firestore document. */
function writeRecord(
  userId,
  {
    kind = 'markups',
    fileId = 'live',
    lockId = SESSION_ID,
    id = randomUUID(),
    record,
    fields,
  } = {},
) {
  const localRecord = {
    ...CONTENTS[kind],
    authorId: userId,
    authorName: 'Name',
    createdAt: 1,
    modifiedAt: 1,
    pendingOperationId: 'operation-1',
    ...record,
  };
  return setDoc(
    doc(
      getFirestore(userId === 'anonymous' ? null : userId),
      getRecordPath(fileId, kind, id),
    ),
    {
      ...toCloudFields(kind, localRecord, lockId),
      updatedAt: serverTimestamp(),
      ...fields,
    },
  );
}

async function createRecord(userId, kind) {
  const id = randomUUID();
  await writeRecord(userId, {kind, id});
  return id;
}

describe('projects and files', () => {
  test.each([
    'projects/clinic',
    'projects/clinic/files/live',
    'projects/clinic/files/free/versions/first',
  ])('only members read %s', path =>
    expectAllowedOnlyFor(MEMBERS, firestore => getDoc(doc(firestore, path))),
  );

  test('a signed-in user lists their own projects', () =>
    expectAllowedOnlyFor(ROLES.filter(Boolean), (firestore, userId) =>
      getDocs(getProjectsQuery(firestore, userId)),
    ));

  test('nobody lists all projects', () =>
    expectAllowedOnlyFor([], firestore =>
      getDocs(collection(firestore, 'projects')),
    ));

  test('only members list the files', () =>
    expectAllowedOnlyFor(MEMBERS, firestore =>
      getDocs(getFilesQuery(firestore, 'clinic')),
    ));

  test.each([
    ['membership', 'projects/clinic', userId => ({memberIds: [userId]})],
    ['the administrator', 'projects/clinic', userId => ({adminId: userId})],
    ['a new project', 'projects/other', userId => ({memberIds: [userId]})],
    ['a lock', 'projects/clinic/files/checkedOut', () => ({lock: null})],
    [
      'a version',
      'projects/clinic/files/free/versions/next',
      () => ({version: 2}),
    ],
    [
      'the punch counter',
      'projects/clinic/files/live/counters/punchNumber',
      () => ({value: 0}),
    ],
    ['a rate limit', 'rateLimits/any', () => ({failureCount: 0})],
  ])('no client writes %s', (description, path, getFields) =>
    expectAllowedOnlyFor([], (firestore, userId) =>
      setDoc(doc(firestore, path), getFields(userId), {merge: true}),
    ),
  );
});

describe.each(KINDS)('%s', kind => {
  const listRecords = source => firestore =>
    getDocs(getRecordsQuery(firestore, {projectId: 'clinic', ...source}, kind));

  test('of a checked-out file are read only by members', () =>
    expectAllowedOnlyFor(MEMBERS, listRecords({fileId: 'checkedOut'})));

  test('of a file in a session are also read by its attendees', () =>
    expectAllowedOnlyFor(
      [...MEMBERS, ...ATTENDEES],
      listRecords({fileId: 'live'}),
    ));

  test('from an ended session stay readable for its attendees', () =>
    expectAllowedOnlyFor(
      [...MEMBERS, ...ATTENDEES],
      listRecords({fileId: 'free', lockId: ENDED_SESSION_ID}),
    ));

  test('of a checked-out file are written only by the holder', () =>
    expectAllowedOnlyFor(['holder'], (firestore, userId) =>
      writeRecord(userId, {kind, fileId: 'checkedOut', lockId: 'checkout-1'}),
    ));

  test('in a session are written only by attendees with the markup permission', () =>
    expectAllowedOnlyFor(['member', 'guest'], (firestore, userId) =>
      writeRecord(userId, {kind}),
    ));

  test('cannot name another user as author', () =>
    assertFails(writeRecord('guest', {kind, record: {authorId: 'member'}})));

  test('cannot be taken over by another user', async () => {
    const id = await createRecord('member', kind);

    await assertFails(writeRecord('guest', {kind, id}));
  });

  test('cannot carry an unknown key', () =>
    assertFails(writeRecord('guest', {kind, fields: {isAdmin: true}})));

  test('cannot be removed, even by their author', async () => {
    const id = await createRecord('guest', kind);

    await assertFails(
      deleteDoc(doc(getFirestore('guest'), getRecordPath('live', kind, id))),
    );
  });
});

describe('a record write', () => {
  test.each([
    ['without a lock', {fileId: 'free', lockId: null}],
    ['after the session ended', {fileId: 'free', lockId: ENDED_SESSION_ID}],
    [
      'after the session expired',
      {fileId: 'expired', lockId: EXPIRED_SESSION_ID},
    ],
    ['with a stale lockId', {fileId: 'checkedOut', lockId: 'checkout-0'}],
    ['with a client’s timestamp', {fields: {updatedAt: new Date(0)}}],
    [
      'with a comment of 4,001 characters',
      {record: {comment: 'x'.repeat(4001)}},
    ],
    [
      'with a reply over 2,000 characters',
      {kind: 'replies', record: {text: 'x'.repeat(2001)}},
    ],
    ['with an empty reply', {kind: 'replies', record: {text: ''}}],
    [
      'that deletes a markup but keeps its comment',
      {record: {deleted: true}, fields: {comment: 'Crack'}},
    ],
  ])('is denied %s', (description, options) =>
    expectAllowedOnlyFor([], (firestore, userId) =>
      writeRecord(userId, options),
    ),
  );

  test.each(['markups', 'attachments'])(
    'lets the author replace one of their %s by a tombstone',
    async kind => {
      const id = await createRecord('guest', kind);

      await assertSucceeds(
        writeRecord('guest', {kind, id, record: {deleted: true}}),
      );
    },
  );

  test.each(['changes', 'replies'])(
    'cannot replay the creation of one of the %s',
    async kind => {
      const id = await createRecord('guest', kind);

      await assertFails(writeRecord('guest', {kind, id}));
    },
  );

  test('cannot change createdAt', async () => {
    const id = await createRecord('guest', 'markups');

    await assertFails(
      updateDoc(
        doc(getFirestore('guest'), getRecordPath('live', 'markups', id)),
        {createdAt: 2, updatedAt: serverTimestamp()},
      ),
    );
  });
});

test('a guest cannot read a markup that was written after their session', async () => {
  const path = getRecordPath('free', 'markups', 'later');
  await seedDocuments({[path]: {lockId: 'checkout-2'}});

  await assertFails(getDoc(doc(getFirestore('guest'), path)));
});

// The emulator does not enforce the limit of 40,000 index entries per document.
test.each([
  ['markups', 'geometry'],
  ['markups', 'properties'],
  ['attachments', 'drawings'],
  ['files', 'pageIds'],
  ['versions', 'pageIds'],
  ['sessions', 'files'],
  ['viewports', '*'],
])('%s.%s is exempt from indexing', (collectionGroup, fieldPath) => {
  expect(indexes.fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath,
    indexes: [],
  });
});
