import {
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';
import {AppError} from 'services/errors';

// Offline, a Firestore write stays pending instead of rejecting.
const WRITE_TIMEOUT_MS = 20_000;

const ERROR_CODES = {
  'permission-denied': 'permissionDenied',
  'invalid-argument': 'permissionDenied',
};

export function convertFirestoreError(cause) {
  return new AppError(
    ERROR_CODES[cause.code] ?? 'unreachable',
    `Firestore failed: ${cause.message}`,
    {cause},
  );
}

function rethrowConverted(error) {
  throw convertFirestoreError(error);
}

/** Returns the snapshot's data with its `id`, and a server-stamped `updatedAt` in epoch milliseconds. */
function readSnapshot(snapshot) {
  const data = snapshot.data({serverTimestamps: 'estimate'});
  const updatedAt = data.updatedAt?.toMillis?.() ?? data.updatedAt;
  return {...data, updatedAt, id: snapshot.id};
}

/** Drops documents that fail `schema`, so that one bad write by another client hides nothing else. */
export function parseSnapshots(snapshots, schema) {
  return snapshots
    .map(snapshot => schema.safeParse(readSnapshot(snapshot)))
    .filter(result => result.success)
    .map(result => result.data);
}

/** Resolves null when the document does not exist. */
export async function fetchDocument(reference, schema) {
  const snapshot = await getDocFromServer(reference).catch(rethrowConverted);
  return snapshot.exists() ? schema.parse(readSnapshot(snapshot)) : null;
}

export async function fetchSnapshots(query) {
  const {docs} = await getDocsFromServer(query).catch(rethrowConverted);
  return docs;
}

/** Rejects with 'unreachable' after a timeout, which does not cancel the write. */
export function waitForWrite(write) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new AppError(
            'unreachable',
            `No acknowledgement within ${WRITE_TIMEOUT_MS} ms`,
          ),
        ),
      WRITE_TIMEOUT_MS,
    );
    write
      .catch(rethrowConverted)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Calls `onChange(snapshot)` only with the server's answers: a cached snapshot can be empty without anything being deleted. */
export function subscribeToServer(source, onChange, onError) {
  return onSnapshot(
    source,
    {includeMetadataChanges: true},
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        onChange(snapshot);
      }
    },
    error => onError(convertFirestoreError(error)),
  );
}
