import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {createRulesEnvironment} from '../createRulesEnvironment';

const PROFILE = {displayName: 'Site lead', initials: 'SL', color: '#1668DC'};

let environment;

const getProfileReference = (clientId, userId = 'owner') =>
  doc(environment.getFirestore(clientId), 'users', userId);

const writeProfile = (reference, fields) =>
  setDoc(reference, {...PROFILE, updatedAt: serverTimestamp(), ...fields});

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.seedDocuments({'users/owner': PROFILE});
});

afterAll(() => environment.close());

test('a user creates their own profile', () =>
  assertSucceeds(writeProfile(getProfileReference('newcomer', 'newcomer'))));

test('a user changes their own profile', () =>
  assertSucceeds(writeProfile(getProfileReference('owner'), {initials: 'ÉL'})));

test('a signed-in colleague reads a profile', () =>
  assertSucceeds(getDoc(getProfileReference('colleague'))));

test('a colleague cannot change a profile', () =>
  assertFails(writeProfile(getProfileReference('colleague'))));

test('a colleague cannot create another user’s profile', () =>
  assertFails(writeProfile(getProfileReference('colleague', 'absent'))));

test('an anonymous client cannot read a profile', () =>
  assertFails(getDoc(getProfileReference(null))));

test('an anonymous client cannot write a profile', () =>
  assertFails(writeProfile(getProfileReference(null))));

test('nobody lists profiles', () =>
  assertFails(getDocs(collection(environment.getFirestore('owner'), 'users'))));

test('the owner cannot delete a profile', () =>
  assertFails(deleteDoc(getProfileReference('owner'))));

test.each([
  ['a role', {role: 'admin'}],
  ['a paid plan', {plan: 'pro'}],
  ['an email address', {email: 'site.lead@keelmark.test'}],
  ['an empty name', {displayName: ''}],
  ['a name of 81 characters', {displayName: 'x'.repeat(81)}],
  ['four initials', {initials: 'ABCD'}],
  ['a colour that is not hexadecimal', {color: 'blue'}],
  ['a client timestamp', {updatedAt: new Date()}],
])('the owner cannot write %s', (description, fields) =>
  assertFails(writeProfile(getProfileReference('owner'), fields)),
);
