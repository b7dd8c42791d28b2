const {randomUUID} = require('node:crypto');
const {getApps, initializeApp} = require('firebase-admin/app');
const {getAuth} = require('firebase-admin/auth');
const {getFirestore} = require('firebase-admin/firestore');
const {getBackendPorts, HOST, PROJECT_ID} = require('./ports');
const {accounts, password} = require('./testAccounts.json');

/** The Admin SDK's app, connected to the emulators. */
function getAdminApp() {
  const ports = getBackendPorts();
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  return getApps()[0] ?? initializeApp({projectId: PROJECT_ID});
}

/** Creates a verified account with its profile, unless its `id` exists. */
async function createAccount({id, email, displayName, initials, color}) {
  const app = getAdminApp();
  const {users} = await getAuth(app).getUsers([{uid: id}]);
  if (users.length === 0) {
    await getAuth(app).createUser({
      uid: id,
      email,
      password,
      displayName,
      emailVerified: true,
    });
    await getFirestore(app)
      .doc(`users/${id}`)
      .set({displayName, initials, color, updatedAt: new Date()});
  }
  return {id, email, password, displayName, initials, color};
}

/** Creates an account that no other test uses. */
function createUniqueAccount(displayName = 'Site lead') {
  const id = randomUUID();
  const words = displayName.split(' ');
  const namesake = accounts.find(
    account => account.displayName === displayName,
  );
  return createAccount({
    id,
    email: `${id.slice(0, 13)}@keelmark.test`,
    displayName,
    initials: words
      .map(word => word[0].toUpperCase())
      .join('')
      .slice(0, 3),
    color: (namesake ?? accounts[0]).color,
  });
}

module.exports = {createAccount, createUniqueAccount, getAdminApp};
