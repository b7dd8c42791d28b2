import {selectDocument} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {listStorageEntries} from './collections';
import {unloadIdleDocument} from './loadDocument';
import {isPending, isProjectDocument, listEntries} from './pendingRecords';
import {recordsSaved, saveFailed} from './reducer';
import {
  selectContent,
  selectForeignAnnotations,
  selectMarkupCount,
  selectSaveState,
} from './selectors';

const RETRY_INTERVAL_MS = 5000;

export function summarizeContent(state, documentId) {
  const content = selectContent(state, documentId);
  const isShared = isProjectDocument(selectDocument(state, documentId));
  return {
    markupCount:
      selectMarkupCount(state, documentId) +
      selectForeignAnnotations(state, documentId).length,
    lastPunchNumber: content.lastPunchNumber,
    pendingCount: isShared ? listEntries(content, isPending).length : 0,
  };
}

const saveDocumentEdits = documentId => async (dispatch, getState) => {
  const edits = selectContent(getState(), documentId).unsavedEdits;
  if (edits.length === 0) {
    return;
  }
  const patch = {
    ...summarizeContent(getState(), documentId),
    updatedAt: Date.now(),
  };
  const entries = edits.flatMap(edit => listStorageEntries(documentId, edit));
  try {
    await dispatch(updateDocument(documentId, patch, entries));
  } catch (error) {
    dispatch(saveFailed({documentId}));
    throw error;
  }
  dispatch(recordsSaved({documentId, edits}));
  dispatch(unloadIdleDocument(documentId));
};

/** Stores every edit that is not stored yet. Rejects when a write fails; its edits stay queued. */
export const saveUnsavedRecords = () => (dispatch, getState) =>
  Promise.all(
    Object.keys(getState().records).map(documentId =>
      dispatch(saveDocumentEdits(documentId)),
    ),
  );

/** Like `saveUnsavedRecords`, but reports a failure only through `selectSaveState`. */
export const autosaveRecords =
  () =>
  async (dispatch, getState, {crashReporter}) => {
    try {
      await dispatch(saveUnsavedRecords());
    } catch (error) {
      if (error.code !== 'storageFull') {
        crashReporter.notify(error);
      }
    }
  };

export const watchUnsavedRecords = () => (dispatch, getState) => {
  const timer = setInterval(() => {
    if (selectSaveState(getState()) === 'failed') {
      dispatch(autosaveRecords());
    }
  }, RETRY_INTERVAL_MS);
  return () => clearInterval(timer);
};
