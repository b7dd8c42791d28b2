// `document.remote` of a project document, whose `id` is its fileId:
//   {kind: 'project', projectId, fileId, isGuest, revision, version, mediaId, lock}  the server's file, as last fetched
//   syncedFilePath  the `filePath` that holds `mediaId`; a different `filePath` means edited pages or bookmarks
//   checkout        null or {id, state, mediaId, conflictCopyId}; see CHECKOUT_STEPS
//   session         null or {id, name, endsAt, isActive, permissions}: the live session in which the user has the file
//   errorCode       why the last attempt to sync failed, if retrying alone will not help
import {selectDocument} from 'store/documents/selectors';
import {updateDocument} from 'store/documents/thunks';

export function createRemote({projectId, fileId, session = null}) {
  return {
    kind: 'project',
    projectId,
    fileId,
    isGuest: false,
    revision: null,
    version: null,
    mediaId: null,
    lock: null,
    syncedFilePath: null,
    checkout: null,
    session,
    errorCode: null,
  };
}

export const selectRemote = (state, documentId) =>
  selectDocument(state, documentId)?.remote;

export const updateRemote = (documentId, fields) =>
  updateDocument(documentId, ({remote}) => ({remote: {...remote, ...fields}}));

export const updateCheckout = (documentId, fields) =>
  updateDocument(documentId, ({remote}) => ({
    remote: {...remote, checkout: {...remote.checkout, ...fields}},
  }));

/** Dispatches `thunk` once running page and bookmark edits have been stored, so that a checkout does not end without them. */
export const runAfterPdfEdits =
  thunk =>
  (dispatch, getState, {pdfEditQueue}) =>
    pdfEditQueue.runTask(() => dispatch(thunk));

export const hasEditedPdf = document =>
  document.filePath !== document.remote.syncedFilePath;

export const hasUnsentWork = document =>
  document.pendingCount > 0 || hasEditedPdf(document);

/** A session's permissions bind a member while it runs, and a guest for as long as they keep the file. */
export function hasSessionPermission({remote}, permissionName) {
  const isRestricted =
    remote?.session && (remote.session.isActive || remote.isGuest);
  return isRestricted ? remote.session.permissions[permissionName] : true;
}

/** The `grant` with which serveMedia lets the user read the file's PDF and tiles. */
export function getPdfGrant({projectId, fileId, isGuest, session}) {
  return isGuest
    ? {projectId, fileId, sessionId: session.id}
    : {projectId, fileId};
}
