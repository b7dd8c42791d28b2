import {AppError} from 'services/errors';
import {loadPageIdBackup} from 'store/documents/collections';
import {saveDocument} from 'store/documents/thunks';
import {isProjectDocument} from 'store/records/pendingRecords';
import {getStoredStructure, readStructure, writeStructure} from './revisions';

/** Resolves null if the document's structure file is missing or corrupt. */
export const readStructureFile =
  ({structurePath}) =>
  async (dispatch, getState, {fileSystem, crashReporter}) => {
    try {
      const structure = JSON.parse(await fileSystem.readText(structurePath));
      return structure?.pages?.length > 0 ? structure : null;
    } catch (error) {
      crashReporter.notify(error);
      return null;
    }
  };

/** Resolves undefined when nothing refers to the page ids, so that new ones will do. */
const loadKnownPages =
  (document, recordsByKind) =>
  async (dispatch, getState, {recordStorage}) => {
    const backup = await loadPageIdBackup(recordStorage, document.id);
    if (document.filePath && backup?.filePath === document.filePath) {
      return backup.pages;
    }
    const hasRecords = Object.values(recordsByKind).flat().length > 0;
    if (hasRecords || isProjectDocument(document)) {
      throw new AppError(
        'pageIdsLost',
        `Document ${document.id} has no structure and no page ids for filePath ${document.filePath}`,
      );
    }
    return undefined;
  };

/** Replaces a missing or corrupt structure file by inspecting the PDF again. Run it in `documentWriteQueue`. */
export const rebuildStructure =
  (document, {recordsByKind, password}) =>
  async (dispatch, getState, {pdfPasswords}) => {
    const knownPages = await dispatch(loadKnownPages(document, recordsByKind));
    const source = {
      path: document.filePath,
      password: password ?? pdfPasswords.get(document.id),
    };
    const structure = await dispatch(readStructure(source, knownPages));
    const structurePath = await dispatch(
      writeStructure(document.id, structure),
    );
    const pageCount = structure.pages.length;
    await dispatch(saveDocument({...document, structurePath, pageCount}));
    if (password) {
      pdfPasswords.set(document.id, password);
    }
    return getStoredStructure(structure);
  };
