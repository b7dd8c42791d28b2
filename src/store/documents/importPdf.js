import {createId} from 'services/createId';
import {getDocumentsDirectory} from 'services/pdfFiles/revisionPaths';
import {selectUser} from 'store/account/selectors';
import {analyzePdfFile} from 'store/pdf/analyzePdfFile';
import {listStorageEntries} from 'store/records/collections';
import {createPdfRecord} from './createPdfRecord';
import {listPageIdEntries} from './collections';
import {selectDocument} from './selectors';
import {saveDocument} from './thunks';

const createDocument =
  ({
    id,
    file,
    directoryId,
    extraFields,
    saveImport = saveDocument,
    ...options
  }) =>
  async (dispatch, getState, {pdfPasswords}) => {
    function saveRevision(revision) {
      const {fields, structure, records} = revision;
      const document = createPdfRecord({
        id,
        directoryId,
        name: file.name,
        ...fields,
        ...extraFields,
      });
      const relatedEntries = [
        ...listStorageEntries(id, records),
        ...listPageIdEntries(document, structure),
      ];
      return dispatch(saveImport(document, relatedEntries, revision));
    }

    const {password} = await dispatch(
      analyzePdfFile({
        ...options,
        documentId: id,
        path: file.path,
        saveRevision,
      }),
    );
    if (password) {
      pdfPasswords.set(id, password);
    }
    return selectDocument(getState(), id);
  };

/**
 * Adds a picked file to the account's documents and resolves the document, which includes `extraFields`.
 * The optional `saveImport(document, relatedEntries, revision)` replaces `saveDocument`, and may reject the import.
 * After a failure `file` is still at its path, so the caller can try again, with a password for example.
 */
export const importPdf =
  ({directoryId = null, ...options}) =>
  async (dispatch, getState, {fileSystem}) => {
    const id = createId();
    const userId = selectUser(getState()).id;
    try {
      return await dispatch(createDocument({...options, id, directoryId}));
    } catch (error) {
      await fileSystem.remove(`${getDocumentsDirectory(userId)}/${id}`);
      throw error;
    }
  };
