import {projectsText} from 'localization/projects';
import {createId} from 'services/createId';
import {duplicateDocument} from 'store/documents/duplicateDocument';
import {deleteDocument} from 'store/documents/organize';
import {selectDocument} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {noticePosted} from 'store/notices/slice';
import {saveUnsavedRecords} from 'store/records/saveRecords';
import {discardPendingRecords} from './receiveRecords';
import {refreshDocument} from './refreshDocument';
import {
  hasSessionPermission,
  hasUnsentWork,
  runAfterPdfEdits,
  selectRemote,
  updateRemote,
} from './remote';
import {runCheckoutCommand} from './runCheckoutCommand';

export const isAccessLostError = error =>
  ['notMember', 'permissionDenied'].includes(error.code);

function createRefusedCheckout(document, reason) {
  const {checkout} = document.remote;
  const mayKeepCopy = checkout || hasSessionPermission(document, 'save');
  return {
    id: checkout?.id ?? null,
    state: 'refused',
    reason,
    conflictCopyId: mayKeepCopy ? createId() : null,
  };
}

/** Makes the document read-only and records that its unsent work is to be set aside. `reason` selects the notice. */
export const beginRollback = (documentId, reason) =>
  runAfterPdfEdits(
    updateDocument(documentId, document => ({
      remote: {
        ...document.remote,
        checkout: createRefusedCheckout(document, reason),
      },
    })),
  );

/** Makes the conflict copy, unless there is no unsent work or the session forbids saving. */
const keepUnsentWork = documentId => async (dispatch, getState) => {
  await dispatch(saveUnsavedRecords());
  const document = selectDocument(getState(), documentId);
  const {conflictCopyId: id} = document.remote.checkout;
  if (id && hasUnsentWork(document) && !selectDocument(getState(), id)) {
    await dispatch(
      duplicateDocument(documentId, {
        id,
        name: projectsText.conflictName(document.name),
      }),
    );
    await dispatch(updateDocument(id, {isConflictCopy: true}));
  }
};

/** Releases the lock of the checkout, if it still holds one, and returns the document to the server's version. */
export const abandonCheckout = documentId => async (dispatch, getState) => {
  if (selectRemote(getState(), documentId).checkout.id) {
    await dispatch(runCheckoutCommand(documentId, 'undoCheckout'));
  }
  await dispatch(discardPendingRecords(documentId));
  await dispatch(refreshDocument(documentId));
  await dispatch(updateRemote(documentId, {checkout: null}));
};

/** The step of the 'refused' state: copy first, then roll back. */
export const rollBackDocument = documentId => async (dispatch, getState) => {
  const {name, remote} = selectDocument(getState(), documentId);
  let {reason} = remote.checkout;
  try {
    await dispatch(keepUnsentWork(documentId));
    await dispatch(abandonCheckout(documentId));
  } catch (error) {
    if (!isAccessLostError(error)) {
      throw error;
    }
    reason = 'accessLost';
    await dispatch(deleteDocument(documentId));
  }
  const copy = selectDocument(getState(), remote.checkout.conflictCopyId);
  dispatch(
    noticePosted({
      tone: 'warning',
      text: projectsText.rolledBack({reason, name, copyName: copy?.name}),
    }),
  );
};
