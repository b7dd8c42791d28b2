import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {terminate} from 'firebase/firestore';
import {createFirebaseServices} from 'services/firebase/createFirebaseServices';
import {connectEmulators} from '../dev/backend/connectEmulators';
import {createUniqueAccount} from '../dev/backend/createAccount';
import {
  FIREBASE_OPTIONS,
  getBackendPorts,
  getEmulatorAddresses,
} from '../dev/backend/ports';

/** Signs a new account, or the given `user`, in to the emulators. Resolves `{user, firebase, close}`. */
export async function createFirebaseClient({
  displayName,
  user,
  addresses = getEmulatorAddresses(getBackendPorts()),
} = {}) {
  const account = user ?? (await createUniqueAccount(displayName));
  const firebase = connectEmulators(
    createFirebaseServices({
      options: FIREBASE_OPTIONS,
      persistence: inMemoryPersistence,
      appName: randomUUID(),
    }),
    addresses,
  );
  await signInWithEmailAndPassword(
    firebase.auth,
    account.email,
    account.password,
  );

  return {
    user: account,
    firebase,
    async close() {
      await terminate(firebase.firestore);
      await deleteApp(firebase.app);
    },
  };
}
