import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {collection, doc, getDoc, getDocs, setDoc} from 'firebase/firestore';
import {createRulesEnvironment} from '../createRulesEnvironment';

let environment;

const getReference = (userId, path) =>
  doc(environment.getFirestore(userId), path);

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.seedDocuments({
    'accounts/owner': {mediaBytes: 100},
    'media/photo': {ownerId: 'owner', state: 'complete'},
  });
});

afterAll(() => environment.close());

test('a user reads their own media usage', async () => {
  await assertSucceeds(getDoc(getReference('owner', 'accounts/owner')));
});

test.each(['outsider', null])(
  'user %s cannot read the account of another user',
  async userId => {
    await assertFails(getDoc(getReference(userId, 'accounts/owner')));
  },
);

test('a user cannot list accounts', async () => {
  const firestore = environment.getFirestore('owner');

  await assertFails(getDocs(collection(firestore, 'accounts')));
});

test.each(['mediaBytes', 'mediaQuotaBytes'])(
  'a user cannot write their own %s',
  async field => {
    const reference = getReference('owner', 'accounts/owner');

    await assertFails(setDoc(reference, {[field]: 1}, {merge: true}));
  },
);

test('a user cannot create their own account document', async () => {
  const reference = getReference('outsider', 'accounts/outsider');

  await assertFails(setDoc(reference, {mediaQuotaBytes: 1e15}));
});

test('the owner cannot read a manifest directly', async () => {
  await assertFails(getDoc(getReference('owner', 'media/photo')));
});

test('a user cannot write a manifest directly', async () => {
  const reference = getReference('owner', 'media/forged');

  await assertFails(setDoc(reference, {ownerId: 'owner', state: 'complete'}));
});
