import {AppError} from 'services/errors';
import {selectDocument} from 'store/documents/selectors';
import {waitForState} from 'store/listeners';
import {selectPages} from 'store/records/selectors';

export const PASSWORD_ERROR_CODES = ['passwordRequired', 'wrongPassword'];

export const isPasswordError = error =>
  PASSWORD_ERROR_CODES.includes(error.code);

/** Returns `{path, password}`, which the worker's handlers take as `source`. */
export const getPdfSource =
  documentId =>
  (dispatch, getState, {pdfPasswords}) => ({
    path: selectDocument(getState(), documentId).filePath,
    password: pdfPasswords.get(documentId),
  });

/** A project sheet opens with the server's tiles, and has no `filePath` until its PDF arrives. */
export const selectIsAwaitingPdf = (state, documentId) =>
  selectDocument(state, documentId)?.filePath === null;

const waitForPdf = documentId =>
  waitForState(state => !selectIsAwaitingPdf(state, documentId));

/** Runs `task({documentId, source, page, pageIndex})`, and again if an edit replaced the file while the task was queued. */
export const runPageTask =
  (documentId, pageId, task) => async (dispatch, getState) => {
    await dispatch(waitForPdf(documentId));
    const pages = selectPages(getState(), documentId);
    const pageIndex = pages.findIndex(page => page.id === pageId);
    if (pageIndex === -1) {
      throw new AppError('cancelled', `pageId ${pageId} is no longer loaded`);
    }
    const source = dispatch(getPdfSource(documentId));
    try {
      return await task({
        documentId,
        source,
        page: pages[pageIndex],
        pageIndex,
      });
    } catch (error) {
      const currentPath = selectDocument(getState(), documentId)?.filePath;
      if (error.code === 'notFound' && currentPath !== source.path) {
        return dispatch(runPageTask(documentId, pageId, task));
      }
      throw error;
    }
  };

// Whatever waits for the same result in the foreground shows these.
const EXPECTED_BACKGROUND_ERRORS = [
  'cancelled',
  'damagedPdf',
  'storageFull',
  'workerUnavailable',
];

/** Handles the failure of work that the user did not ask for. */
export const reportBackgroundError =
  error =>
  (dispatch, getState, {crashReporter}) => {
    if (!EXPECTED_BACKGROUND_ERRORS.includes(error.code)) {
      crashReporter.notify(error);
    }
  };
