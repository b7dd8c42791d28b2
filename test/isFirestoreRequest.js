import {getBackendPorts, HOST} from '../dev/backend/ports';

const FIRESTORE_URL = `http://${HOST}:${getBackendPorts().firestoreProxy}/`;

/** Whether `resource`, the first argument of `fetch`, is a request of the Firestore SDK. */
export const isFirestoreRequest = resource =>
  resource instanceof Request && resource.url.startsWith(FIRESTORE_URL);
