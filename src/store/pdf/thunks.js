import {structureReplaced} from 'store/records/reducer';
import {selectStructure} from 'store/records/selectors';
import {searchCleared} from 'store/search/slice';
import {indexTextInBackground} from 'store/search/textIndex';
import {getStoredStructure, readStructure} from './revisions';
import {getPdfSource, reportBackgroundError} from './source';

/** Rejects with `passwordRequired` or `wrongPassword`. The document must be loaded. */
export const unlockPdf =
  (documentId, {password} = {}) =>
  async (dispatch, getState, {pdfPasswords}) => {
    const structure = selectStructure(getState(), documentId);
    if (!structure.requiresPassword) {
      return;
    }
    const source = dispatch(getPdfSource(documentId));
    source.password = password ?? source.password;
    const {contentVersion, pages} = structure;
    const unlockedStructure = await dispatch(readStructure(source, pages));
    pdfPasswords.set(documentId, source.password);
    dispatch(
      structureReplaced({
        documentId,
        structure: {...unlockedStructure, contentVersion},
      }),
    );
  };

/** Leaves nothing readable of a password-protected document. Never rejects. */
export const lockPdf =
  documentId =>
  async (dispatch, getState, {pdfPasswords, pdfWorker, pageFiles}) => {
    if (!pdfPasswords.delete(documentId)) {
      return;
    }
    const structure = selectStructure(getState(), documentId);
    if (structure) {
      dispatch(
        structureReplaced({
          documentId,
          structure: getStoredStructure(structure),
        }),
      );
    }
    await Promise.all([
      pageFiles.clearProtectedFiles(documentId),
      pdfWorker.request('closeDocument', {}),
    ]).catch(error => dispatch(reportBackgroundError(error)));
  };

/** Unlocks a loaded document for viewing, and starts to index its text. Pair it with `closePdf`. */
export const openPdf =
  (documentId, options) =>
  async (dispatch, getState, {pdfTasks}) => {
    // Started first, so that a `closePdf` during the unlock aborts it.
    const signal = pdfTasks.startTask(`index/${documentId}`);
    await dispatch(unlockPdf(documentId, options));
    if (signal.aborted) {
      await dispatch(lockPdf(documentId));
    } else {
      dispatch(indexTextInBackground(documentId, signal));
    }
  };

export const closePdf =
  documentId =>
  (dispatch, getState, {pdfTasks}) => {
    for (const task of ['index', 'opening', 'prefetch', 'region']) {
      pdfTasks.abortTask(`${task}/${documentId}`);
    }
    dispatch(searchCleared());
    return dispatch(lockPdf(documentId));
  };
