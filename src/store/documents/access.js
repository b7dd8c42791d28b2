import {createSelector} from '@reduxjs/toolkit';
import {accessText} from 'localization/access';
import {hasSessionPermission} from 'store/projectSync/remote';
import {getProjectStatus, isCheckedOut} from 'store/projectSync/status';
import {isProjectDocument} from 'store/records/pendingRecords';
import {selectStructure} from 'store/records/selectors';
import {selectDocument, selectDocuments} from './selectors';

const NO_ACCESS = {
  canMarkup: false,
  canEditPages: false,
  canSave: false,
  canPrint: false,
  readOnlyReason: null,
};

/** Returns the sentence that says why a project document cannot be marked up, or null. */
function getProjectReadOnlyReason(document) {
  const {checkout, session, lock, isGuest} = document.remote;
  if (checkout) {
    return checkout.state === 'active'
      ? null
      : accessText.checkoutStates[checkout.state];
  }
  // Without the PDF, refused markups could not be kept in a conflict copy.
  if (session?.isActive && document.filePath === null) {
    return accessText.downloading;
  }
  if (session?.isActive) {
    return session.permissions.markup ? null : accessText.markupNotPermitted;
  }
  // The ended session's lock remains until the file is fetched again.
  if (isGuest || (session && lock?.id === session.id)) {
    return accessText.sessionEnded;
  }
  const {name, holderName} = getProjectStatus(document);
  return accessText.lockStates[name]?.(holderName) ?? accessText.notCheckedOut;
}

/** `permissionName` is 'save' or 'print'. A sheet that shows tiles has no PDF to output yet. */
const isOutputAllowed = (document, permissionName) =>
  Boolean(document?.filePath) && hasSessionPermission(document, permissionName);

/** Unlike `selectDocumentAccess`, this does not need the document to be loaded. */
export const selectCanShareStoredPdf = (state, documentId) =>
  isOutputAllowed(selectDocument(state, documentId), 'save');

/** An attached PDF can be shared from its markup, so attaching it counts as saving it. */
export const selectAttachableDocuments = createSelector(
  selectDocuments,
  documents =>
    documents.filter(
      document => document.mediaId || isOutputAllowed(document, 'save'),
    ),
);

/** What the user may do with a loaded document. `readOnlyReason` is null or the sentence that explains `canMarkup: false`. */
export const selectDocumentAccess = createSelector(
  [
    (state, documentId) => selectStructure(state, documentId)?.permissions,
    (state, documentId) => {
      const document = selectDocument(state, documentId);
      return isProjectDocument(document)
        ? getProjectReadOnlyReason(document)
        : null;
    },
    (state, documentId) => {
      const document = selectDocument(state, documentId);
      return !isProjectDocument(document) || isCheckedOut(document);
    },
    selectCanShareStoredPdf,
    (state, documentId) =>
      isOutputAllowed(selectDocument(state, documentId), 'print'),
  ],
  (permissions, projectReason, ownsPages, maySave, mayPrint) => {
    if (!permissions) {
      return NO_ACCESS;
    }
    const readOnlyReason = permissions.canAnnotate
      ? projectReason
      : accessText.annotationsForbidden;
    return {
      canMarkup: readOnlyReason === null,
      canEditPages: permissions.canModify && ownsPages,
      canSave: maySave,
      canPrint: permissions.canPrint && mayPrint,
      readOnlyReason,
    };
  },
);
