import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';

const FUNCTIONS_REGION = 'us-central1';
const IDENTITY_TOOLKIT_HOST = 'identitytoolkit.googleapis.com';

/**
 * `options` are Firebase's app options. `emulators` is `{host, authPort, firestorePort,
 * functionsPort}` in development. `appName` separates several clients in one process.
 */
export function createFirebaseServices({
  options,
  persistence,
  emulators,
  appName,
}) {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, {persistence});
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  if (!emulators) {
    const functionsUrl = `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`;
    const identityToolkitUrl = `https://${IDENTITY_TOOLKIT_HOST}`;
    return {app, auth, firestore, functions, functionsUrl, identityToolkitUrl};
  }

  const {host, authPort, firestorePort, functionsPort} = emulators;
  connectAuthEmulator(auth, `http://${host}:${authPort}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);
  const functionsUrl = `http://${host}:${functionsPort}/${options.projectId}/${FUNCTIONS_REGION}`;
  const identityToolkitUrl = `http://${host}:${authPort}/${IDENTITY_TOOLKIT_HOST}`;
  return {app, auth, firestore, functions, functionsUrl, identityToolkitUrl};
}
