import {projectErrors, projectsText} from 'localization/projects';
import {describeError} from 'localization/errors';
import {AppError} from 'services/errors';
import {getRecordMediaId} from 'services/projects/cloudRecords';
import {MAX_FILE_PAGES} from 'shared/commandSchemas';
import {callServer} from 'store/cloud/callServer';
import {selectDocument} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {selectMedia} from 'store/media/selectors';
import {noticePosted} from 'store/notices/slice';
import {transferProgressed} from 'store/projects/slice';
import {listStorageEntries} from 'store/records/collections';
import {
  clearPending,
  listEntries,
  mapRecords,
} from 'store/records/pendingRecords';
import {
  historyCleared,
  punchNumberReserved,
  recordsReceived,
} from 'store/records/reducer';
import {selectContent, selectPages} from 'store/records/selectors';
import {abandonCheckout, beginRollback, rollBackDocument} from './conflicts';
import {dropOrphanedRecords} from './prepareEntries';
import {fetchServerFile, refreshDocument} from './refreshDocument';
import {
  hasEditedPdf,
  selectRemote,
  updateCheckout,
  updateRemote,
} from './remote';
import {runCheckoutCommand} from './runCheckoutCommand';
import {sendPendingRecords} from './sendRecords';

const PERMANENT_UPLOAD_ERRORS = [
  'quotaExceeded',
  'fileTooLarge',
  'tooManyPages',
];
const CHECKOUT_REFUSALS = ['fileCheckedOut', 'fileInSession'];
const ADD_REFUSALS = [...PERMANENT_UPLOAD_ERRORS, 'notMember', 'fileExists'];

/** Uploads the PDF if the server lacks it, and resolves the arguments that describe the file's content. */
export const uploadContent =
  (documentId, mediaId) => async (dispatch, getState) => {
    const document = selectDocument(getState(), documentId);
    if (document.pageCount > MAX_FILE_PAGES) {
      throw new AppError(
        'tooManyPages',
        `pageCount ${document.pageCount} exceeds ${MAX_FILE_PAGES}`,
      );
    }
    const isUploadNeeded = !document.remote || hasEditedPdf(document);
    if (isUploadNeeded) {
      await dispatch(
        callServer(({mediaStore}) =>
          mediaStore.put(document.filePath, {
            mediaId,
            mimeType: 'application/pdf',
            onProgress: progress =>
              dispatch(transferProgressed({documentId, progress})),
          }),
        ),
      );
    }
    return {
      mediaId: isUploadNeeded ? mediaId : document.remote.mediaId,
      pageIds: selectPages(getState(), documentId).map(page => page.id),
      lastPunchNumber: selectContent(getState(), documentId).lastPunchNumber,
    };
  };

/** A failed upload does not hold the lock: it has its own retry, and colleagues fetch the file once it arrives. */
const sendRecordsAndMedia = documentId => async (dispatch, getState) => {
  await dispatch(dropOrphanedRecords(documentId));
  await dispatch(sendPendingRecords(documentId));
  const isQueued = record =>
    selectMedia(getState(), getRecordMediaId(record))?.uploadState === 'queued';
  if (listEntries(selectContent(getState(), documentId), isQueued).length > 0) {
    throw new AppError(
      'uploadsPending',
      `Media of ${documentId} is still uploading`,
    );
  }
};

const finishCheckout = (documentId, mediaId) => async dispatch => {
  dispatch(historyCleared({documentId}));
  await dispatch(
    updateDocument(documentId, ({remote, filePath}) => ({
      remote: {
        ...remote,
        mediaId,
        syncedFilePath: filePath,
        checkout: null,
        lock: null,
        revision: null,
      },
    })),
  );
  await dispatch(refreshDocument(documentId));
};

const postFailure = (documentId, error) => (dispatch, getState) => {
  const {name} = selectDocument(getState(), documentId);
  dispatch(
    noticePosted({
      tone: 'error',
      text: projectsText.notSent(name, describeError(error, projectErrors)),
    }),
  );
};

const acquireLock = documentId => async dispatch => {
  try {
    const {lastPunchNumber} = await dispatch(
      runCheckoutCommand(documentId, 'checkOutFile'),
    );
    dispatch(punchNumberReserved({documentId, punchNumber: lastPunchNumber}));
  } catch (error) {
    if (CHECKOUT_REFUSALS.includes(error.code)) {
      await dispatch(
        updateRemote(documentId, {checkout: null, revision: null}),
      );
    }
    throw error;
  }
  await dispatch(refreshDocument(documentId));
  await dispatch(updateCheckout(documentId, {state: 'active'}));
};

const verifyLock = documentId => async (dispatch, getState) => {
  const remote = selectRemote(getState(), documentId);
  const {file} = await dispatch(fetchServerFile(remote));
  await dispatch(
    file.lock?.id === remote.checkout.id
      ? updateRemote(documentId, {revision: file.revision, lock: file.lock})
      : beginRollback(documentId, 'lockLost'),
  );
};

const checkIn = documentId => async (dispatch, getState) => {
  const {checkout} = selectRemote(getState(), documentId);
  try {
    const content = await dispatch(uploadContent(documentId, checkout.mediaId));
    await dispatch(sendRecordsAndMedia(documentId));
    const {version} = await dispatch(
      runCheckoutCommand(documentId, 'checkInFile', content),
    );
    const {name} = selectDocument(getState(), documentId);
    dispatch(
      noticePosted({
        tone: 'success',
        text: projectsText.checkedIn(name, version),
      }),
    );
    await dispatch(finishCheckout(documentId, content.mediaId));
  } catch (error) {
    if (!PERMANENT_UPLOAD_ERRORS.includes(error.code)) {
      throw error;
    }
    await dispatch(updateCheckout(documentId, {state: 'active'}));
    dispatch(postFailure(documentId, error));
  }
};

/** A change that stayed pending would outrank every later change of its field. */
const revertToLocalDocument = documentId => async (dispatch, getState) => {
  const recordsByKind = mapRecords(
    selectContent(getState(), documentId),
    clearPending,
  );
  await dispatch(
    updateDocument(
      documentId,
      {remote: null, directoryId: null, pendingCount: 0},
      listStorageEntries(documentId, recordsByKind),
    ),
  );
  dispatch(recordsReceived({documentId, recordsByKind}));
};

const createServerFile = documentId => async (dispatch, getState) => {
  const {name, remote} = selectDocument(getState(), documentId);
  const {mediaId, directoryNames} = remote.checkout;
  try {
    const content = await dispatch(uploadContent(documentId, mediaId));
    await dispatch(
      runCheckoutCommand(documentId, 'addFile', {
        ...content,
        name,
        directoryNames,
      }),
    );
  } catch (error) {
    if (!ADD_REFUSALS.includes(error.code)) {
      throw error;
    }
    await dispatch(revertToLocalDocument(documentId));
    dispatch(postFailure(documentId, error));
    return;
  }
  await dispatch(updateCheckout(documentId, {state: 'filling'}));
};

const fillServerFile = documentId => async (dispatch, getState) => {
  const {mediaId} = selectRemote(getState(), documentId).checkout;
  await dispatch(sendRecordsAndMedia(documentId));
  await dispatch(runCheckoutCommand(documentId, 'undoCheckout'));
  await dispatch(finishCheckout(documentId, mediaId));
};

/**
 * The work of each `checkout.state`. The state is stored before its step runs and every
 * step can be repeated, so a stop or a lost response at any point is resumed safely.
 */
export const CHECKOUT_STEPS = {
  requested: acquireLock,
  active: verifyLock,
  checkingIn: checkIn,
  undoing: abandonCheckout,
  adding: createServerFile,
  filling: fillServerFile,
  refused: rollBackDocument,
};
