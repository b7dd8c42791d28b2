import {subscribeToRecords} from 'services/projects/recordGateway';
import {runWhileSelected, selectIsConnected} from 'store/cloud/watchConnection';
import {selectDocument, selectDocuments} from 'store/documents/selectors';
import {subscribeToSelector} from 'store/listeners';
import {selectPendingUploadCount} from 'store/media/selectors';
import {selectProjectsState} from 'store/projects/selectors';
import {isProjectDocument} from 'store/records/pendingRecords';
import {selectContent} from 'store/records/selectors';
import {getRecordSource, receiveRecords} from './receiveRecords';
import {selectNextStep, syncDocument} from './syncDocument';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;
// More would compete with the user's own requests for the connection and the PDF worker.
const MAX_BACKGROUND_SYNCS = 3;

const syncWhileConnected = () => (dispatch, getState) => {
  const runningIds = new Set();
  const retries = new Map();
  let isStopped = false;

  function scheduleRetry(documentId) {
    const delayMs = Math.min(
      2 * (retries.get(documentId)?.delayMs ?? FIRST_RETRY_MS / 2),
      LAST_RETRY_MS,
    );
    const timer = setTimeout(() => {
      retries.set(documentId, {delayMs, timer: null});
      startDueSyncs();
    }, delayMs);
    retries.set(documentId, {delayMs, timer});
  }

  function clearRetries() {
    retries.forEach(({timer}) => clearTimeout(timer));
    retries.clear();
  }

  async function runSync(documentId) {
    runningIds.add(documentId);
    try {
      await dispatch(syncDocument(documentId));
      retries.delete(documentId);
    } catch {
      // syncDocument has put the cause on the document, where its badge shows it.
      if (!isStopped) {
        scheduleRetry(documentId);
      }
    }
    runningIds.delete(documentId);
    startDueSyncs();
  }

  function startDueSyncs() {
    for (const {id, remote} of isStopped
      ? []
      : selectDocuments(getState()).filter(isProjectDocument)) {
      const hasCapacity =
        runningIds.size < MAX_BACKGROUND_SYNCS || remote.session?.isActive;
      if (
        hasCapacity &&
        !runningIds.has(id) &&
        !retries.get(id)?.timer &&
        selectNextStep(getState(), id)
      ) {
        runSync(id);
      }
    }
  }

  function retryAtOnce() {
    clearRetries();
    startDueSyncs();
  }

  const unsubscribeFunctions = [
    dispatch(subscribeToSelector(selectDocuments, startDueSyncs)),
    dispatch(
      subscribeToSelector(
        state => selectProjectsState(state).filesByProjectId,
        startDueSyncs,
      ),
    ),
    dispatch(
      subscribeToSelector(
        state => selectPendingUploadCount(state) === 0,
        retryAtOnce,
      ),
    ),
    // A protected PDF's new version can be read only while the Viewer holds its password.
    dispatch(
      subscribeToSelector(state => state.viewer.documentId, retryAtOnce),
    ),
  ];
  startDueSyncs();

  return () => {
    isStopped = true;
    clearRetries();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
};

/** Sends queued work and fetches new versions while the device is connected. */
export const watchProjectSync = () => dispatch =>
  dispatch(
    runWhileSelected(selectIsConnected, () => dispatch(syncWhileConnected())),
  );

/** The record source of the project document in the Viewer, as JSON, so that it compares by value. */
function selectOpenRecordSource(state) {
  const document = selectDocument(state, state.viewer.documentId);
  const isListening =
    selectIsConnected(state) &&
    isProjectDocument(document) &&
    document.remote.version !== null &&
    selectContent(state, document.id);
  return isListening ? JSON.stringify(getRecordSource(document.remote)) : null;
}

/** Shows colleagues' records in the open document as they arrive. */
export const watchOpenProjectDocument =
  () =>
  (dispatch, getState, {firebase, crashReporter}) =>
    dispatch(
      runWhileSelected(selectOpenRecordSource, (sourceJson, restart) => {
        const source = JSON.parse(sourceJson);
        const applyRecords = recordsByKind =>
          dispatch(receiveRecords(source.fileId, recordsByKind)).catch(error =>
            crashReporter.notify(error),
          );
        return subscribeToRecords(firebase, source, applyRecords, restart);
      }),
    );
