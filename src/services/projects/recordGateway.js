import {
  collection,
  doc,
  onSnapshot,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import {
  convertFirestoreError,
  fetchSnapshots,
  parseSnapshots,
  waitForWrite,
} from 'services/firebase/firestoreAccess';
import {CLOUD_RECORD_SCHEMAS, toCloudFields} from './cloudRecords';

const KINDS = Object.keys(CLOUD_RECORD_SCHEMAS);

/** With `lockId`, only the records written under that lock: all that a guest may read after a session ends. */
export function getRecordsQuery(firestore, {projectId, fileId, lockId}, kind) {
  const records = collection(
    firestore,
    'projects',
    projectId,
    'files',
    fileId,
    kind,
  );
  return lockId ? query(records, where('lockId', '==', lockId)) : records;
}

// A snapshot also shows this client's writes that the server has not accepted yet.
function parseAcceptedRecords(snapshots, kind) {
  return parseSnapshots(
    snapshots.filter(snapshot => !snapshot.metadata.hasPendingWrites),
    CLOUD_RECORD_SCHEMAS[kind],
  );
}

export async function fetchRecords({firestore}, source) {
  const entries = await Promise.all(
    KINDS.map(async kind => [
      kind,
      parseAcceptedRecords(
        await fetchSnapshots(getRecordsQuery(firestore, source, kind)),
        kind,
      ),
    ]),
  );
  return Object.fromEntries(entries);
}

/** Calls `onRecords(recordsByKind)` with each new or changed record. */
export function subscribeToRecords({firestore}, source, onRecords, onError) {
  const unsubscribeFunctions = KINDS.map(kind =>
    onSnapshot(
      getRecordsQuery(firestore, source, kind),
      {includeMetadataChanges: true},
      snapshot => {
        const changedSnapshots = snapshot
          .docChanges({includeMetadataChanges: true})
          .filter(change => change.type !== 'removed')
          .map(change => change.doc);
        onRecords({[kind]: parseAcceptedRecords(changedSnapshots, kind)});
      },
      error => onError(convertFirestoreError(error)),
    ),
  );
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}

/** Writes `entries` (`{kind, record}`) of one file atomically. */
export function writeRecords(
  {firestore},
  {projectId, fileId, lockId},
  entries,
) {
  const batch = writeBatch(firestore);
  for (const {kind, record} of entries) {
    batch.set(
      doc(getRecordsQuery(firestore, {projectId, fileId}, kind), record.id),
      {
        ...toCloudFields(kind, record, lockId),
        updatedAt: serverTimestamp(),
      },
    );
  }
  return waitForWrite(batch.commit());
}
