import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {createRulesEnvironment} from '../createRulesEnvironment';

export const SESSION_ID = '111222333';
export const ENDED_SESSION_ID = '444555666';
export const EXPIRED_SESSION_ID = '777888999';

/** `viewer` is a guest whose markup permission is off, and `removed` one whom the host removed. */
export const ROLES = [
  null,
  'outsider',
  'holder',
  'member',
  'guest',
  'viewer',
  'removed',
];
export const MEMBERS = ['holder', 'member'];
export const ATTENDEES = ['member', 'guest', 'viewer'];

const FUTURE = Date.now() + 86_400_000;
const PAST = Date.now() - 86_400_000;

function buildSession(sessionId, fields) {
  const attendees = ATTENDEES.map(userId => [
    `sessions/${sessionId}/attendees/${userId}`,
    {userId, permissions: {markup: userId !== 'viewer'}},
  ]);
  return {
    [`sessions/${sessionId}`]: {
      hostId: 'member',
      state: 'active',
      endsAt: FUTURE,
      removedIds: ['removed'],
      ...fields,
    },
    ...Object.fromEntries(attendees),
  };
}

const SERVER_DOCUMENTS = {
  'projects/clinic': {adminId: 'member', memberIds: MEMBERS},
  'projects/clinic/files/free': {lock: null},
  'projects/clinic/files/free/versions/first': {version: 1},
  'projects/clinic/files/checkedOut': {
    lock: {kind: 'checkout', id: 'checkout-1', holderId: 'holder'},
  },
  'projects/clinic/files/live': {
    lock: {kind: 'session', id: SESSION_ID, expiresAt: FUTURE},
  },
  'projects/clinic/files/expired': {
    lock: {kind: 'session', id: EXPIRED_SESSION_ID, expiresAt: PAST},
  },
  ...buildSession(SESSION_ID),
  ...buildSession(ENDED_SESSION_ID, {state: 'ended'}),
  ...buildSession(EXPIRED_SESSION_ID, {endsAt: PAST}),
};

/** Seeds a project with a file in each lock state and three sessions, for the tests of one file. */
export function setUpSharedProject() {
  let environment;

  beforeAll(async () => {
    environment = await createRulesEnvironment();
    await environment.seedDocuments(SERVER_DOCUMENTS);
  });
  afterAll(() => environment.close());

  return {
    getFirestore: userId => environment.getFirestore(userId),
    seedDocuments: dataByPath => environment.seedDocuments(dataByPath),

    /** Asserts that `request(firestore, userId)` succeeds for `allowedRoles` and is denied for every other role. */
    async expectAllowedOnlyFor(allowedRoles, request) {
      for (const userId of ROLES) {
        const assertOutcome = allowedRoles.includes(userId)
          ? assertSucceeds
          : assertFails;
        await assertOutcome(
          request(environment.getFirestore(userId), userId ?? 'anonymous'),
        ).catch(cause => {
          throw new Error(
            `Unexpected outcome for role ${userId}: ${cause.message}`,
            {cause},
          );
        });
      }
    },
  };
}
