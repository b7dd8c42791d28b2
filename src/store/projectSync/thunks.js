import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {waitForDelay} from 'services/waitForDelay';
import {selectUser} from 'store/account/selectors';
import {assertIsOnline} from 'store/cloud/callServer';
import {duplicateDocument} from 'store/documents/duplicateDocument';
import {selectDocument} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {listStorageEntries} from 'store/records/collections';
import {claimRecord} from 'store/records/createStep';
import {withLoadedDocument} from 'store/records/loadDocument';
import {
  groupEntriesByKind,
  listEntries,
  markPending,
} from 'store/records/pendingRecords';
import {historyCleared, recordsReceived} from 'store/records/reducer';
import {saveUnsavedRecords} from 'store/records/saveRecords';
import {selectContent} from 'store/records/selectors';
import {ensureProjectDirectory} from './directories';
import {downloadFile} from './downloadFile';
import {
  createRemote,
  runAfterPdfEdits,
  selectRemote,
  updateCheckout,
  updateRemote,
} from './remote';
import {runExclusively, syncDocument} from './syncDocument';

const UPLOAD_CHECK_INTERVAL_MS = 500;

/** Downloads the latest version and takes the lock. Rejects with 'fileCheckedOut' or 'fileInSession' when it is taken. */
export const checkOutFile = source => async (dispatch, getState) => {
  const {fileId} = source;
  assertIsOnline(getState());
  await dispatch(downloadFile(source));
  if (!selectRemote(getState(), fileId)) {
    throw new AppError('notMember', `File ${fileId} is no longer readable`);
  }
  // In the queue, so that this call and not the background sync receives a refusal.
  const request = dispatch(
    runExclusively(fileId, async () => {
      if (!selectRemote(getState(), fileId).checkout) {
        await dispatch(
          updateRemote(fileId, {
            checkout: {id: createId(), state: 'requested'},
            session: null,
          }),
        );
      }
    }),
  );
  await Promise.all([request, dispatch(syncDocument(fileId))]);
};

const leaveActiveState = (documentId, fields) => async (dispatch, getState) => {
  await dispatch(saveUnsavedRecords());
  await dispatch(
    runExclusively(documentId, async () => {
      if (selectRemote(getState(), documentId).checkout?.state === 'active') {
        await dispatch(runAfterPdfEdits(updateCheckout(documentId, fields)));
      }
    }),
  );
};

/** Queues the check-in. It runs in the background, now or after the next reconnect. */
export const checkInDocument = documentId =>
  leaveActiveState(documentId, {state: 'checkingIn', mediaId: createId()});

/** Discards the edits made since checkout and releases the lock. */
export const undoCheckout = documentId => async (dispatch, getState) => {
  assertIsOnline(getState());
  await dispatch(leaveActiveState(documentId, {state: 'undoing'}));
  await dispatch(syncDocument(documentId));
};

/** Turns a local document into a project document whose records are all pending. `fields` has its `remote`. */
export const convertToProjectDocument =
  (documentId, fields) => (dispatch, getState) =>
    dispatch(
      withLoadedDocument(documentId, async () => {
        await dispatch(saveUnsavedRecords());
        const user = selectUser(getState());
        const entries = listEntries(
          selectContent(getState(), documentId),
          record => !record.deleted,
        ).map(({kind, record}) => ({
          kind,
          record: markPending(claimRecord(record, user)),
        }));
        const recordsByKind = groupEntriesByKind(entries);
        // Before the write, which starts the background sync. On a local document the marks mean nothing.
        dispatch(recordsReceived({documentId, recordsByKind}));
        dispatch(historyCleared({documentId}));
        await dispatch(
          updateDocument(
            documentId,
            {...fields, pendingCount: entries.length, isConflictCopy: false},
            listStorageEntries(documentId, recordsByKind),
          ),
        );
      }),
    );

/** Resolves the document's id, or that of a new local copy when the document is already synced somewhere. */
const ensureLocalDocument =
  (documentId, copyId) => async (dispatch, getState) => {
    const {name, remote} = selectDocument(getState(), documentId);
    return remote
      ? (await dispatch(duplicateDocument(documentId, {id: copyId, name}))).id
      : documentId;
  };

/** Queues a PDF from Documents, with its markups and attachments, for upload. Resolves the new file's id, which is `copyId` if a copy was needed. */
export const addDocumentToProject =
  (documentId, project, directoryNames, copyId = createId()) =>
  async dispatch => {
    const fileId = await dispatch(ensureLocalDocument(documentId, copyId));
    const checkout = {
      id: createId(),
      state: 'adding',
      mediaId: createId(),
      directoryNames,
    };
    await dispatch(
      convertToProjectDocument(fileId, {
        directoryId: await dispatch(
          ensureProjectDirectory(project, directoryNames),
        ),
        remote: {...createRemote({projectId: project.id, fileId}), checkout},
      }),
    );
    return fileId;
  };

/** Resolves when the document is in step with the server, which includes waiting for its attachments to upload. */
export const waitUntilSynced = documentId => async dispatch => {
  try {
    await dispatch(syncDocument(documentId));
  } catch (error) {
    if (error.code !== 'uploadsPending') {
      throw error;
    }
    await waitForDelay(UPLOAD_CHECK_INTERVAL_MS);
    await dispatch(waitUntilSynced(documentId));
  }
};
