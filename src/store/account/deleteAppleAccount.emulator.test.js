import {randomUUID} from 'node:crypto';
import {getAuth} from 'firebase-admin/auth';
import {selectLatestNotice} from 'store/notices/slice';
import {getAdminApp} from '../../../dev/backend/createAccount';
import {createFirebaseClient} from '../../../test/createFirebaseClient';
import {createTestStore} from '../../../test/createTestStore';
import {expectErrorCode} from '../../../test/expectErrorCode';
import {deleteAccount} from './deleteAccount';
import {selectUser} from './selectors';
import {signInWithApple, signOut} from './thunks';

const sendRequest = globalThis.fetch;
const requestCredential = jest.fn();
const handleRevocation = jest.fn();
const crashReporter = {setUser() {}, notify: jest.fn()};

let client;
let store;
let userId;

/** The Auth emulator accepts unsigned JSON claims in place of Apple's identity token. */
const buildCredential = appleUserId => ({
  idToken: JSON.stringify({sub: appleUserId}),
  rawNonce: 'nonce',
  authorization: {code: 'code-1', bundleId: 'app.keelmark'},
});

async function hasLogin() {
  const {users} = await getAuth(getAdminApp()).getUsers([{uid: userId}]);
  return users.length > 0;
}

beforeEach(async () => {
  // The Auth emulator does not implement accounts:revokeToken.
  handleRevocation.mockReset().mockResolvedValue(new Response('{}'));
  globalThis.fetch = (url, options) =>
    (String(url).includes('/v2/accounts:revokeToken')
      ? handleRevocation
      : sendRequest)(url, options);
  requestCredential.mockResolvedValue(buildCredential(randomUUID()));
  client = await createFirebaseClient();
  ({store} = await createTestStore({
    user: client.user,
    firebase: client.firebase,
    appleSignIn: {requestCredential},
    crashReporter,
  }));
  await store.dispatch(signOut());
  await store.dispatch(signInWithApple());
  userId = selectUser(store.getState()).id;
});

afterEach(() => client.close());

test('sends Apple’s authorization code for revocation', async () => {
  await store.dispatch(deleteAccount());

  const [, {body, headers}] = handleRevocation.mock.lastCall;
  expect(headers['X-Ios-Bundle-Identifier']).toBe('app.keelmark');
  expect(JSON.parse(body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code-1',
    idToken: expect.any(String),
  });
});

test('keeps the account when the user cancels Apple’s prompt', async () => {
  requestCredential.mockResolvedValue(null);

  await expectErrorCode(store.dispatch(deleteAccount()), 'appleNotConfirmed');
  expect(await hasLogin()).toBe(true);
});

test('revokes nothing of another Apple account', async () => {
  requestCredential.mockResolvedValue(buildCredential(randomUUID()));

  await expectErrorCode(store.dispatch(deleteAccount()), 'auth/user-mismatch');
  expect(handleRevocation).not.toHaveBeenCalled();
});

test('deletes the account and tells the user when the revocation fails', async () => {
  handleRevocation.mockResolvedValue(new Response('{}', {status: 503}));

  await store.dispatch(deleteAccount());

  expect(await hasLogin()).toBe(false);
  expect(selectLatestNotice(store.getState()).text).toContain(
    'Sign in with Apple',
  );
});
