import {
  getDocumentsDirectory,
  isRevisionOlderThan,
  listRevisionPaths,
} from 'services/pdfFiles/revisionPaths';
import {selectUser} from 'store/account/selectors';
import {salvageDocuments} from 'store/documents/salvageDocuments';
import {selectDocumentsById} from 'store/documents/selectors';
import {removeOrphanRecords} from 'store/records/removeOrphanRecords';
import {removeFiles} from './revisions';
import {reportBackgroundError} from './source';

/** Removes revision files from before `startTime` that no record refers to: what an interrupted import or save left. */
export const removeOrphanFiles =
  startTime =>
  async (dispatch, getState, {fileSystem, recordStorage}) => {
    // A corrupt record may refer to any file.
    if (recordStorage.getCorruptRecordCount() > 0) {
      return;
    }
    // Taken once: the store is emptied if the user signs out meanwhile.
    const documentsById = selectDocumentsById(getState());
    const root = getDocumentsDirectory(selectUser(getState()).id);
    for (const {
      name: documentId,
      isDirectory,
    } of await fileSystem.listDirectory(root)) {
      const directory = `${root}/${documentId}`;
      const entries = isDirectory
        ? await fileSystem.listDirectory(directory)
        : [];
      const currentPaths = listRevisionPaths(documentsById[documentId] ?? {});
      const orphanPaths = entries
        .filter(({name}) => isRevisionOlderThan(name, startTime))
        .map(({name}) => `${directory}/${name}`)
        .filter(path => !currentPaths.includes(path));
      await dispatch(removeFiles(orphanPaths));
    }
  };

/** Cleans up after the previous run when an account opens, and forgets its PDF passwords when it closes. */
export const watchPdfFiles =
  () =>
  (dispatch, getState, {pageFiles, pdfPasswords}) => {
    const reportError = error => dispatch(reportBackgroundError(error));
    pageFiles.clearTransientFiles().catch(reportError);
    dispatch(removeOrphanFiles(Date.now())).catch(reportError);
    dispatch(removeOrphanRecords()).catch(reportError);
    dispatch(salvageDocuments()).catch(reportError);
    return () => {
      pdfPasswords.clear();
      pageFiles.clearTransientFiles().catch(reportError);
    };
  };
