import {getRecordMediaId} from 'services/projects/cloudRecords';
import {isConnectionError, runCommand} from 'store/cloud/callServer';
import {fetchMedia} from 'store/media/fetchMedia';
import {copyFileToMedia, markMediaShared} from 'store/media/thunks';
import {getFieldKey} from 'store/records/collections';
import {createTombstone} from 'store/records/createStep';
import {
  isPending,
  listEntries,
  markPending,
} from 'store/records/pendingRecords';
import {
  selectContent,
  selectLatestChanges,
  selectMarkups,
} from 'store/records/selectors';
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

/** Deletes the pending records that match, without telling the server. */
const dropPendingRecords = (documentId, matches) => (dispatch, getState) =>
  dispatch(
    storeEntries(
      documentId,
      selectPendingEntries(getState(), documentId)
        .filter(matches)
        .map(({kind, record}) => ({kind, record: createTombstone(record)})),
    ),
  );

/** Changes in one batch get the same server time, so only the last one of each field is sent. */
const dropSupersededChanges = documentId => (dispatch, getState) => {
  const latestChanges = selectLatestChanges(getState(), documentId);
  const isSuperseded = ({kind, record}) =>
    kind === 'changes' &&
    latestChanges.get(getFieldKey(record.targetId, record.field)) !== record;
  return dispatch(dropPendingRecords(documentId, isSuperseded));
};

/** Keeps the content of deleted markups and pages from colleagues. Only for when undo can no longer bring those back. */
export const dropOrphanedRecords = documentId => (dispatch, getState) => {
  const {markups} = selectContent(getState(), documentId);
  const visibleIds = new Set(
    selectMarkups(getState(), documentId).map(markup => markup.id),
  );
  function isOrphaned({record}) {
    const markupId = record.markupId ?? record.targetId ?? record.id;
    return (
      !record.deleted && markups.has(markupId) && !visibleIds.has(markupId)
    );
  }
  return dispatch(dropPendingRecords(documentId, isOrphaned));
};

/** Resolves null for media that the server cannot supply, which must not hold up the record. */
const findMedia = (documentId, mediaId) => dispatch =>
  dispatch(fetchMedia(mediaId, {documentId})).catch(error => {
    if (isConnectionError(error)) {
      throw error;
    }
    return null;
  });

/** A record shares only media that its author owns, so a copy of a colleague's photo gets its own upload. */
const adoptMedia = (documentId, entry, media) => async dispatch => {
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
};

const prepareMedia = (documentId, entry) => async dispatch => {
  const mediaId = getRecordMediaId(entry.record);
  const media = mediaId && (await dispatch(findMedia(documentId, mediaId)));
  if (media?.isDownloaded) {
    await dispatch(adoptMedia(documentId, entry, media));
  } else {
    await dispatch(markMediaShared(mediaId));
  }
};

/** A punch item shows a provisional number at once; the server makes it unique among attendees. */
const confirmPunchNumber = (documentId, sessionId, entry) => async dispatch => {
  const proposedNumber = entry.record.properties?.punchNumber;
  // A record with `updatedAt` has come back from the server, with its final number.
  if (!proposedNumber || entry.record.updatedAt) {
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
      await dispatch(prepareMedia(documentId, entry));
      if (sessionId) {
        await dispatch(confirmPunchNumber(documentId, sessionId, entry));
      }
    }
    const content = selectContent(getState(), documentId);
    return entries.filter(
      ({kind, record}) => content[kind].get(record.id) === record,
    );
  };
