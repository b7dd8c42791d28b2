import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

/** Returns `firebase`, addressed to the emulators. Call it in the same tick as `createFirebaseServices`. */
export function connectEmulators(
  firebase,
  {host, authPort, firestorePort, functionsPort},
) {
  const {app, auth, firestore, functions} = firebase;
  const authUrl = `http://${host}:${authPort}`;
  connectAuthEmulator(auth, authUrl, {disableWarnings: true});
  connectFirestoreEmulator(firestore, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);
  return {
    ...firebase,
    functionsUrl: `http://${host}:${functionsPort}/${app.options.projectId}/${functions.region}`,
    identityToolkitUrl: `${authUrl}/identitytoolkit.googleapis.com`,
  };
}
