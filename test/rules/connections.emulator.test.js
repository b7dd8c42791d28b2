import {assertFails} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import {createRulesEnvironment} from '../createRulesEnvironment';

// The app learns of its connections from syncStorage, so no client needs any of these.
const COLLECTION_NAMES = ['connections', 'credentials', 'oauthStates'];

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.seedDocuments(
    Object.fromEntries(
      COLLECTION_NAMES.map(name => [`${name}/owner`, {userId: 'owner'}]),
    ),
  );
});

afterAll(() => environment.close());

describe.each(COLLECTION_NAMES)('%s', name => {
  const getReference = (userId, id = 'owner') =>
    doc(environment.getFirestore(userId), name, id);

  test.each(['owner', 'outsider', null])(
    'user %s cannot read',
    async userId => {
      await assertFails(getDoc(getReference(userId)));
    },
  );

  test('the owner cannot query their own documents', async () => {
    const documents = collection(environment.getFirestore('owner'), name);

    await assertFails(
      getDocs(query(documents, where('userId', '==', 'owner'))),
    );
  });

  test.each(['owner', 'new'])(
    'the owner cannot write document %s',
    async id => {
      await assertFails(setDoc(getReference('owner', id), {userId: 'owner'}));
    },
  );

  test('the owner cannot delete', async () => {
    await assertFails(deleteDoc(getReference('owner')));
  });
});
