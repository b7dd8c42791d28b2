import {getRecordMediaId} from 'services/projects/cloudRecords';
import {runCommand} from 'store/cloud/callServer';
import {selectMedia} from 'store/media/selectors';
import {copyFileToMedia, markMediaShared} from 'store/media/thunks';
import {getFieldKey} from 'store/records/collections';
import {createTombstone} from 'store/records/createStep';
import {
  isPending,
  listEntries,
  markPending,
} from 'store/records/pendingRecords';
import {selectContent, selectLatestChanges} from 'store/records/selectors';
import {storeEntries} from './receiveRecords';

export const selectPendingEntries = (state, documentId) =>
  listEntries(selectContent(state, documentId), isPending);

/** Applies `update` to the record as it is now, since the user may have edited it during a request. */
const updatePendingRecord =
  (documentId, {kind, record: {id}}, update) =>
  (dispatch, getState) => {
    const record = selectContent(getState(), documentId)[kind].get(id);
    const entries = record.deleted
      ? []
      : [{kind, record: markPending(update(record))}];
    return dispatch(storeEntries(documentId, entries));
  };

const setProperties = (markup, properties) => ({
  ...markup,
  properties: {...markup.properties, ...properties},
});

/** Changes in one batch get the same server time, so only the last one of each field is sent. */
const dropSupersededChanges = documentId => (dispatch, getState) => {
  const latestChanges = selectLatestChanges(getState(), documentId);
  const supersededEntries = selectPendingEntries(getState(), documentId).filter(
    ({kind, record}) =>
      kind === 'changes' &&
      latestChanges.get(getFieldKey(record.targetId, record.field)) !== record,
  );
  return dispatch(
    storeEntries(
      documentId,
      supersededEntries.map(({kind, record}) => ({
        kind,
        record: createTombstone(record),
      })),
    ),
  );
};

/** A record shares only media that its author owns, so a copy of a colleague's photo gets its own upload. */
const adoptMedia = (documentId, entry) => async (dispatch, getState) => {
  const media = selectMedia(getState(), getRecordMediaId(entry.record));
  if (media?.isDownloaded) {
    const {id: mediaId} = await dispatch(
      copyFileToMedia(media, {isPrepared: true}),
    );
    await dispatch(
      updatePendingRecord(documentId, entry, record =>
        entry.kind === 'markups'
          ? setProperties(record, {mediaId})
          : {...record, mediaId},
      ),
    );
  }
};

/** A punch item shows a provisional number at once; the server makes it unique among attendees. */
const confirmPunchNumber = (documentId, sessionId, entry) => async dispatch => {
  const proposedNumber = entry.record.properties?.punchNumber;
  if (!proposedNumber) {
    return;
  }
  const {punchNumber} = await dispatch(
    runCommand('allocatePunchNumber', {
      sessionId,
      fileId: documentId,
      markupId: entry.record.id,
      proposedNumber,
    }),
  );
  if (punchNumber !== proposedNumber) {
    await dispatch(
      updatePendingRecord(documentId, entry, markup =>
        setProperties(markup, {punchNumber}),
      ),
    );
  }
};

/** Resolves the pending entries that are ready to be written. One that was edited meanwhile waits for the next round. */
export const prepareEntries =
  (documentId, sessionId) => async (dispatch, getState) => {
    await dispatch(dropSupersededChanges(documentId));
    const entries = selectPendingEntries(getState(), documentId);
    for (const entry of entries) {
      await dispatch(adoptMedia(documentId, entry));
      await dispatch(markMediaShared(getRecordMediaId(entry.record)));
      if (sessionId) {
        await dispatch(confirmPunchNumber(documentId, sessionId, entry));
      }
    }
    const content = selectContent(getState(), documentId);
    return entries.filter(
      ({kind, record}) => content[kind].get(record.id) === record,
    );
  };
