import {createId} from 'services/createId';
import {getDocumentsDirectory} from 'services/pdfFiles/revisionPaths';
import {selectUser} from 'store/account/selectors';
import {analyzePdfFile} from 'store/pdf/analyzePdfFile';
import {saveDocument} from './thunks';

const createDocument =
  ({id, file, directoryId, ...options}) =>
  async (dispatch, getState, {fileSystem, pdfPasswords}) => {
    const {fields, password} = await dispatch(
      analyzePdfFile({...options, documentId: id, path: file.path}),
    );
    const now = Date.now();
    const document = {
      id,
      kind: 'pdf',
      directoryId,
      name: file.name,
      markupCount: 0,
      lastPunchNumber: 0,
      createdAt: now,
      updatedAt: now,
      openedAt: null,
      lastViewport: null,
      remote: null,
      ...fields,
    };
    try {
      await dispatch(saveDocument(document));
    } catch (error) {
      await fileSystem.moveFile(fields.filePath, file.path);
      throw error;
    }
    if (password) {
      pdfPasswords.set(id, password);
    }
    return document;
  };

/**
 * Adds a picked file to the account's documents and resolves the document.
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
