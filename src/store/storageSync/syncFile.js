import {connectionsText} from 'localization/connections';
import {selectDocument} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';
import {getDocumentName} from 'store/imports/thunks';
import {noticePosted} from 'store/notices/slice';
import {downloadDocument, withStagedFile} from './downloadDocument';
import {unlinkDocument, updateLink} from './links';
import {deleteUntouchedDocument, replaceDocument} from './replaceDocument';
import {getSyncState, hasLocalChanges} from './status';
import {markUploaded, uploadDocument} from './uploadDocument';

const hasMoved = ({remote}, file) =>
  remote.entryId !== file.id ||
  remote.parentId !== file.parentId ||
  remote.name !== file.name;

/** False when `syncFile` would do nothing, so that progress counts only real work. */
export function isSyncNeeded({document, file}) {
  if (!document || !file) {
    return document ? true : file.isChosen;
  }
  const {revision, conflictRevision} = document.remote;
  const isSettled = conflictRevision
    ? conflictRevision === file.revision
    : revision === file.revision && getSyncState(document) === 'synced';
  return !isSettled || hasMoved(document, file);
}

/** Follows a remote rename or move. */
const updateLocation = (run, documentId, file) =>
  updateDocument(documentId, ({name, directoryId, remote}) => ({
    name: remote.name === file.name ? name : getDocumentName(file.name),
    directoryId:
      remote.parentId === file.parentId
        ? directoryId
        : (run.directoryIds.get(file.parentId) ?? directoryId),
    remote: {
      ...remote,
      entryId: file.id,
      parentId: file.parentId,
      name: file.name,
    },
  }));

/** Only a document without any work in it follows its remote file into deletion. */
const handleRemoteDeletion = document => async dispatch => {
  const {id, name, markupCount, remote} = document;
  if (hasLocalChanges(document)) {
    await dispatch(
      updateLink(id, {conflictRevision: null, errorCode: 'remoteDeleted'}),
    );
  } else if (
    markupCount > 0 ||
    !(await dispatch(deleteUntouchedDocument(document)))
  ) {
    await dispatch(unlinkDocument(id));
    const text = connectionsText.keptAfterDeletion(name, remote.provider);
    dispatch(noticePosted({tone: 'warning', text}));
  }
};

const markConflict = (document, file) => async dispatch => {
  await dispatch(
    updateLink(document.id, {conflictRevision: file.revision, errorCode: null}),
  );
  const text = connectionsText.conflictNotice(document.name);
  dispatch(noticePosted({tone: 'warning', text}));
};

/** Resolves whether the remote change is an upload of this device whose response was lost. */
const recognizeOwnUpload = (run, document, file) => async dispatch => {
  const {uploadAttempts} = document.remote;
  if (uploadAttempts.length === 0) {
    return false;
  }
  return dispatch(
    withStagedFile(run, file, async ({entry, sha256}) => {
      const attempt = uploadAttempts.findLast(other => other.sha256 === sha256);
      if (attempt) {
        await dispatch(markUploaded(document.id, entry, attempt));
      }
      return Boolean(attempt);
    }),
  );
};

const sendLocalChanges = (run, documentId) => (dispatch, getState) =>
  dispatch(
    hasLocalChanges(selectDocument(getState(), documentId))
      ? uploadDocument(documentId, run.signal)
      : updateLink(documentId, {
          conflictRevision: null,
          errorCode: null,
          isOutdated: false,
        }),
  );

const reconcileVersions = (run, document, file) => async dispatch => {
  const {revision, conflictRevision} = document.remote;
  if (file.revision === conflictRevision) {
    return;
  }
  if (
    file.revision === revision ||
    (await dispatch(recognizeOwnUpload(run, document, file)))
  ) {
    await dispatch(sendLocalChanges(run, document.id));
  } else if (
    hasLocalChanges(document) ||
    !(await dispatch(replaceDocument(run, document, file)))
  ) {
    await dispatch(markConflict(document, file));
  }
};

/** Brings one document and one remote file, either of which may be absent, into agreement. */
export const syncFile =
  (run, {document: listedDocument, file}) =>
  async (dispatch, getState) => {
    if (!listedDocument) {
      await dispatch(downloadDocument(run, file));
      return;
    }
    // The user may have edited, unlinked or deleted the document while earlier files synced.
    const document = selectDocument(getState(), listedDocument.id);
    if (document?.remote?.name !== listedDocument.remote.name) {
      return;
    }
    if (file) {
      const locatedDocument = hasMoved(document, file)
        ? await dispatch(updateLocation(run, document.id, file))
        : document;
      await dispatch(reconcileVersions(run, locatedDocument, file));
    } else if (document.remote.revision === null) {
      await dispatch(uploadDocument(document.id, run.signal));
    } else if (run.isListingComplete) {
      await dispatch(handleRemoteDeletion(document));
    }
  };
