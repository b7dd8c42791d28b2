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
import {hasUnsentWork, updateRemote} from './remote';

/** Makes the document read-only and records that its unsent work is to be set aside. `reason` selects the notice. */
export const beginRollback = (documentId, reason) =>
  updateDocument(documentId, ({remote}) => {
    const mayKeepCopy =
      Boolean(remote.checkout) || (remote.session?.permissions.save ?? true);
    return {
      remote: {
        ...remote,
        checkout: {
          id: null,
          state: 'refused',
          reason,
          conflictCopyId: mayKeepCopy ? createId() : null,
        },
      },
    };
  });

/** Resolves the conflict copy, or undefined when there is no unsent work or the session forbids saving. */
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
  return selectDocument(getState(), id);
};

/** The step of the 'refused' state: copy first, then roll back. */
export const rollBackDocument = documentId => async (dispatch, getState) => {
  const copy = await dispatch(keepUnsentWork(documentId));
  const {name, remote} = selectDocument(getState(), documentId);
  let {reason} = remote.checkout;
  try {
    await dispatch(discardPendingRecords(documentId));
    await dispatch(refreshDocument(documentId));
    await dispatch(updateRemote(documentId, {checkout: null}));
  } catch (error) {
    if (error.code !== 'permissionDenied') {
      throw error;
    }
    reason = 'accessLost';
    await dispatch(deleteDocument(documentId));
  }
  dispatch(
    noticePosted({
      tone: 'warning',
      text: projectsText.rolledBack({reason, name, copyName: copy?.name}),
    }),
  );
};
