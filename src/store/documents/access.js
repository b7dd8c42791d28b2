import {createSelector} from '@reduxjs/toolkit';
import {accessText} from 'localization/access';
import {selectStructure} from 'store/records/selectors';

const NO_ACCESS = {
  canMarkup: false,
  canEditPages: false,
  canSave: false,
  canPrint: false,
  readOnlyReason: null,
};

/** What the user may do with a loaded document. `readOnlyReason` is null or the sentence that explains `canMarkup: false`. */
export const selectDocumentAccess = createSelector(
  (state, documentId) => selectStructure(state, documentId)?.permissions,
  permissions =>
    permissions
      ? {
          canMarkup: permissions.canAnnotate,
          canEditPages: permissions.canModify,
          canSave: true,
          canPrint: permissions.canPrint,
          readOnlyReason: permissions.canAnnotate
            ? null
            : accessText.annotationsForbidden,
        }
      : NO_ACCESS,
);
