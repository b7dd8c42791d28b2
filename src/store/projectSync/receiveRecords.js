import {fetchRecords} from 'services/projects/recordGateway';
import {callServer} from 'store/cloud/callServer';
import {createTombstone} from 'store/records/createStep';
import {
  groupEntriesByKind,
  isPending,
  listEntries,
} from 'store/records/pendingRecords';
import {historyCleared, recordsEdited} from 'store/records/reducer';
import {saveUnsavedRecords} from 'store/records/saveRecords';
import {selectContent} from 'store/records/selectors';
import {selectRemote} from './remote';

/** Writes `entries` (`{kind, record}`) of a loaded document as they are, outside the undo history. */
export const storeEntries =
  (documentId, entries) => async (dispatch, getState) => {
    const content = selectContent(getState(), documentId);
    if (content && entries.length > 0) {
      dispatch(
        recordsEdited({
          documentId,
          recordsByKind: groupEntriesByKind(entries),
          history: content.history,
        }),
      );
      await dispatch(saveUnsavedRecords());
    }
  };

/** An unsent edit stays until the server returns that very edit. Only a record's author writes it, so nothing needs merging. */
function isNewer(serverRecord, localRecord) {
  if (isPending(localRecord)) {
    return serverRecord.operationId === localRecord.pendingOperationId;
  }
  return !localRecord || serverRecord.updatedAt > (localRecord.updatedAt ?? 0);
}

function listServerEntries(recordsByKind) {
  return Object.entries(recordsByKind).flatMap(([kind, records]) =>
    records.map(record => ({kind, record})),
  );
}

export const receiveRecords =
  (documentId, recordsByKind) => (dispatch, getState) => {
    const content = selectContent(getState(), documentId);
    const entries = listServerEntries(recordsByKind).filter(
      ({kind, record}) =>
        content && isNewer(record, content[kind].get(record.id)),
    );
    return dispatch(storeEntries(documentId, entries));
  };

/** The `source` argument of the record gateway's reads. */
export function getRecordSource({projectId, fileId, isGuest, session}) {
  return {
    projectId,
    fileId,
    lockId: isGuest && !session.isActive ? session.id : null,
  };
}

const fetchServerRecords = documentId => async (dispatch, getState) => {
  const remote = selectRemote(getState(), documentId);
  const fetchFrom = source =>
    dispatch(callServer(({firebase}) => fetchRecords(firebase, source)));
  const source = getRecordSource(remote);
  try {
    return await fetchFrom(source);
  } catch (error) {
    // A guest can learn from this refusal that the session has ended.
    if (error.code === 'permissionDenied' && remote.isGuest && !source.lockId) {
      return fetchFrom({...source, lockId: remote.session.id});
    }
    throw error;
  }
};

export const pullRecords = documentId => async dispatch => {
  await dispatch(
    receiveRecords(documentId, await dispatch(fetchServerRecords(documentId))),
  );
};

/** Replaces each of `entries` by the server's record, or deletes it if the server has none. */
const rollBackEntries = (documentId, entries) => async dispatch => {
  const serverEntries = listServerEntries(
    await dispatch(fetchServerRecords(documentId)),
  );
  const serverRecords = new Map(
    serverEntries.map(({kind, record}) => [`${kind}/${record.id}`, record]),
  );
  dispatch(historyCleared({documentId}));
  await dispatch(
    storeEntries(
      documentId,
      entries.map(({kind, record}) => ({
        kind,
        record:
          serverRecords.get(`${kind}/${record.id}`) ?? createTombstone(record),
      })),
    ),
  );
};

export const discardPendingRecords = documentId => (dispatch, getState) =>
  dispatch(
    rollBackEntries(
      documentId,
      listEntries(selectContent(getState(), documentId), isPending),
    ),
  );
