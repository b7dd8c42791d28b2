import {isConnectionError} from 'store/cloud/callServer';
import {selectDocument} from 'store/documents/selectors';
import {selectServerRevision} from 'store/projects/selectors';
import {transferEnded} from 'store/projects/slice';
import {withLoadedDocument} from 'store/records/loadDocument';
import {isProjectDocument} from 'store/records/pendingRecords';
import {CHECKOUT_STEPS} from './checkoutSteps';
import {beginRollback, isAccessLostError} from './conflicts';
import {downloadDocumentMedia, refreshDocument} from './refreshDocument';
import {selectRemote, updateRemote} from './remote';
import {sendPendingRecords} from './sendRecords';

/** Errors that need no action from the user. They leave the document "pending", not in error. */
const isTransientError = error =>
  isConnectionError(error) ||
  ['uploadsPending', 'fileCheckedOut', 'fileInSession'].includes(error.code);

function isBehindServer(state, {remote}) {
  return (
    remote.revision === null ||
    selectServerRevision(state, remote) > remote.revision
  );
}

/** Returns the thunk creator for the next thing that a document needs, or null when it is in step with the server. */
export function selectNextStep(state, documentId) {
  const document = selectDocument(state, documentId);
  if (!isProjectDocument(document)) {
    return null;
  }
  const {checkout} = document.remote;
  if (checkout) {
    return checkout.state !== 'active' || isBehindServer(state, document)
      ? CHECKOUT_STEPS[checkout.state]
      : null;
  }
  if (document.pendingCount > 0) {
    return sendPendingRecords;
  }
  return isBehindServer(state, document) ? refreshDocument : null;
}

function getRollbackReason(error, {checkout}) {
  if (['recordsRefused', 'lockLost'].includes(error.code)) {
    return checkout ? 'lockLost' : 'sessionRefused';
  }
  return isAccessLostError(error) ? 'accessLost' : null;
}

const runStep = (documentId, step) => async (dispatch, getState) => {
  try {
    await dispatch(
      withLoadedDocument(documentId, () => dispatch(step(documentId))),
    );
  } catch (error) {
    const remote = selectRemote(getState(), documentId);
    const reason = remote && getRollbackReason(error, remote);
    if (!reason) {
      throw error;
    }
    await dispatch(beginRollback(documentId, reason));
  }
};

const recordOutcome = (documentId, errorCode) => async (dispatch, getState) => {
  const document = selectDocument(getState(), documentId);
  if (isProjectDocument(document) && document.remote.errorCode !== errorCode) {
    await dispatch(updateRemote(documentId, {errorCode}));
  }
};

const runSteps =
  documentId =>
  async (dispatch, getState, {crashReporter}) => {
    const revision = selectRemote(getState(), documentId)?.revision;
    try {
      for (
        let step = selectNextStep(getState(), documentId);
        step;
        step = selectNextStep(getState(), documentId)
      ) {
        await dispatch(runStep(documentId, step));
      }
    } catch (error) {
      await dispatch(
        recordOutcome(
          documentId,
          isTransientError(error) ? null : (error.code ?? 'unknown'),
        ),
      );
      throw error;
    } finally {
      dispatch(transferEnded(documentId));
    }
    await dispatch(recordOutcome(documentId, null));
    const remote = selectRemote(getState(), documentId);
    if (remote && remote.revision !== revision) {
      dispatch(downloadDocumentMedia(documentId)).catch(error =>
        crashReporter.notify(error),
      );
    }
  };

/** Runs `task` when no other sync work of the document is running. */
export const runExclusively =
  (documentId, task) =>
  (dispatch, getState, {projectSyncQueues}) =>
    projectSyncQueues.getQueue(documentId).runTask(task);

/** Runs steps until the document is in step with the server. Rejects with the error that stopped it. */
export const syncDocument = documentId => dispatch =>
  dispatch(runExclusively(documentId, () => dispatch(runSteps(documentId))));
