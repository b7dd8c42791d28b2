import {AppError} from 'services/errors';
import {writeRecords} from 'services/projects/recordGateway';
import {callServer} from 'store/cloud/callServer';
import {clearPending} from 'store/records/pendingRecords';
import {saveUnsavedRecords} from 'store/records/saveRecords';
import {selectContent} from 'store/records/selectors';
import {prepareEntries, selectPendingEntries} from './prepareEntries';
import {pullRecords, storeEntries} from './receiveRecords';
import {selectRemote} from './remote';

// A Firestore request holds at most 10 MiB, and one record can approach 200 KB.
const MAX_BATCH_ENTRIES = 300;
const MAX_BATCH_CHARACTERS = 2_000_000;

const REFUSAL_CODES = [
  'permissionDenied',
  'sessionUnavailable',
  'fileNotFound',
];

function takeBatch(entries) {
  let characterCount = 0;
  return entries.slice(0, MAX_BATCH_ENTRIES).filter(({record}) => {
    characterCount += JSON.stringify(record).length;
    return characterCount <= MAX_BATCH_CHARACTERS;
  });
}

function selectUnacknowledged(state, documentId, entries) {
  const content = selectContent(state, documentId);
  return entries.filter(
    ({kind, record}) =>
      content[kind].get(record.id).pendingOperationId ===
      record.pendingOperationId,
  );
}

const sendBatch = documentId => async (dispatch, getState) => {
  const {projectId, fileId, checkout, session} = selectRemote(
    getState(),
    documentId,
  );
  const lockId = checkout?.id ?? session?.id ?? null;
  const batch = takeBatch(
    await dispatch(prepareEntries(documentId, checkout ? null : lockId)),
  );
  await dispatch(
    callServer(({firebase}) =>
      writeRecords(firebase, {projectId, fileId, lockId}, batch),
    ),
  );
  const sentEntries = selectUnacknowledged(getState(), documentId, batch);
  await dispatch(
    storeEntries(
      documentId,
      sentEntries.map(({kind, record}) => ({
        kind,
        record: clearPending(record),
      })),
    ),
  );
};

/** Writes the pending records of a loaded document. Rejects with 'recordsRefused' when the server will never accept them. */
export const sendPendingRecords = documentId => async (dispatch, getState) => {
  while (selectPendingEntries(getState(), documentId).length > 0) {
    const entries = selectPendingEntries(getState(), documentId);
    try {
      await dispatch(sendBatch(documentId));
    } catch (cause) {
      if (!REFUSAL_CODES.includes(cause.code)) {
        throw cause;
      }
      // The rules also refuse the replay of a write whose acknowledgement was lost; the pull acknowledges those.
      await dispatch(pullRecords(documentId));
      const remainingCount = selectUnacknowledged(
        getState(),
        documentId,
        entries,
      ).length;
      if (remainingCount === entries.length) {
        throw new AppError(
          'recordsRefused',
          `The server refused ${remainingCount} records of ${documentId}`,
          {cause},
        );
      }
    }
  }
  // After a failed save, the document's `pendingCount` still counts the records that were sent.
  await dispatch(saveUnsavedRecords());
};
