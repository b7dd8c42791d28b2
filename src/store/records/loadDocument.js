import {AppError} from 'services/errors';
import {selectDocument} from 'store/documents/selectors';
import {withCorruptionNotice} from 'store/notices/withCorruptionNotice';
import {readStructureFile, rebuildStructure} from 'store/pdf/loadStructure';
import {getCollectionName, RECORD_KINDS} from './collections';
import {
  documentLoaded,
  documentReleased,
  documentRetained,
  documentUnloaded,
} from './reducer';
import {selectContent} from './selectors';

export async function readRecordsByKind(recordStorage, documentId) {
  const entries = await Promise.all(
    RECORD_KINDS.map(async kind => [
      kind,
      await recordStorage.load(getCollectionName(kind, documentId)),
    ]),
  );
  return Object.fromEntries(entries);
}

/**
 * Puts a document's structure and records in the store. Pair each successful call with `releaseDocument`.
 * A protected PDF needs its `password` only when its structure file has to be rebuilt.
 */
export const loadDocument =
  (documentId, {password} = {}) =>
  (dispatch, getState, {recordStorage, documentWriteQueue}) =>
    // The queue keeps a concurrent write from landing between the read and the dispatch.
    documentWriteQueue.runTask(async () => {
      if (selectContent(getState(), documentId)) {
        dispatch(documentRetained({documentId}));
        return;
      }
      const document = selectDocument(getState(), documentId);
      if (!document) {
        throw new AppError('notFound', `Document ${documentId} does not exist`);
      }
      const [storedStructure, recordsByKind] = await Promise.all([
        dispatch(readStructureFile(document)),
        dispatch(
          withCorruptionNotice(() =>
            readRecordsByKind(recordStorage, documentId),
          ),
        ),
      ]);
      const structure =
        storedStructure ??
        (await dispatch(rebuildStructure(document, {recordsByKind, password})));
      dispatch(
        documentLoaded({
          documentId,
          structure,
          recordsByKind,
          lastPunchNumber: document.lastPunchNumber,
        }),
      );
    });

/** Frees a document's content and undo history once it has no holder and no unsaved edit. */
export const unloadIdleDocument = documentId => (dispatch, getState) => {
  const content = selectContent(getState(), documentId);
  if (content?.holderCount === 0 && content.unsavedEdits.length === 0) {
    dispatch(documentUnloaded({documentId}));
  }
};

export const releaseDocument = documentId => dispatch => {
  dispatch(documentReleased({documentId}));
  dispatch(unloadIdleDocument(documentId));
};

/** Runs `task` while the document is loaded, and resolves its result. */
export const withLoadedDocument = (documentId, task) => async dispatch => {
  await dispatch(loadDocument(documentId));
  try {
    return await task();
  } finally {
    dispatch(releaseDocument(documentId));
  }
};
