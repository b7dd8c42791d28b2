// The documents that pages are inserted from.
import {AppError} from 'services/errors';
import {selectDocumentAccess} from 'store/documents/access';
import {importPdf} from 'store/documents/importPdf';
import {selectDocument} from 'store/documents/selectors';
import {selectStructure} from 'store/records/selectors';

/** Imports a file beside the document `targetId`. In a synced directory, only the chosen pages may leave the device. */
export const importPageSource = (targetId, options) => (dispatch, getState) =>
  dispatch(
    importPdf({
      ...options,
      directoryId: selectDocument(getState(), targetId).directoryId,
      extraFields: {isLocalOnly: true},
    }),
  );

/** Throws unless the pages of a loaded document may be copied into another. */
export const checkPagesCanBeCopied = documentId => (dispatch, getState) => {
  const {canSave} = selectDocumentAccess(getState(), documentId);
  if (
    !canSave ||
    !selectStructure(getState(), documentId).permissions.canModify
  ) {
    throw new AppError(
      'copyForbidden',
      `Document ${documentId} forbids copying its pages`,
    );
  }
};
