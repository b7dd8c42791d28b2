import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

const FUNCTIONS_REGION = 'us-central1';

/** `options` are Firebase's app options. `appName` separates several clients in one process. */
export function createFirebaseServices({options, persistence, appName}) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
    identityToolkitUrl: 'https://identitytoolkit.googleapis.com',
  };
}
