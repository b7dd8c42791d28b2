import {throwIfAborted} from 'services/errors';
import {PRIORITIES} from 'services/pdfWorker/priorities';
import {foldCharacters} from 'services/search/textMatching';
import {reportBackgroundError, runPageTask} from 'store/pdf/source';
import {selectPages} from 'store/records/selectors';
import {selectTextByContentId} from './selectors';
import {pageTextLoaded} from './slice';

const UNREADABLE_PAGE = {text: '', shxTexts: [], isUnreadable: true};
// Keeps the worker busy while the app stores and reads the previous pages' files.
const CONCURRENT_PAGE_COUNT = 6;

/** Writes each page's text to the cache while the worker has nothing else to do. Never rejects. */
export const indexTextInBackground =
  (documentId, signal) =>
  async (dispatch, getState, {pageFiles}) => {
    const options = {priority: PRIORITIES.background, signal};
    try {
      for (const page of selectPages(getState(), documentId)) {
        await dispatch(
          runPageTask(documentId, page.id, target =>
            pageFiles.getTextFile(target, options),
          ),
        );
      }
    } catch (error) {
      dispatch(reportBackgroundError(error));
    }
  };

async function readPageText(
  target,
  signal,
  {fileSystem, pageFiles, pdfWorker},
) {
  const options = {priority: PRIORITIES.userAction, signal};
  try {
    const path = await pageFiles.getTextFile(target, options);
    return JSON.parse(await fileSystem.readText(path));
  } catch (error) {
    if (error.code === 'storageFull') {
      const {source, pageIndex} = target;
      return pdfWorker.request('readPageText', {source, pageIndex}, options);
    }
    if (error.code === 'damagedPdf') {
      return UNREADABLE_PAGE;
    }
    throw error;
  }
}

const addFoldedText = entry => ({
  ...entry,
  foldedText: foldCharacters(entry.text),
});

const loadPageText =
  (documentId, {id, contentId}, signal) =>
  async (dispatch, getState, services) => {
    const {shxTexts, ...content} = await dispatch(
      runPageTask(documentId, id, target =>
        readPageText(target, signal, services),
      ),
    );
    throwIfAborted(signal);
    const pageText = {
      ...addFoldedText(content),
      shxTexts: shxTexts.map(addFoldedText),
    };
    dispatch(pageTextLoaded({contentId, pageText}));
  };

/** Puts the text of every page in the store, in page order, so that `selectHits` grows as it arrives. */
export const loadDocumentText =
  (documentId, {signal} = {}) =>
  async (dispatch, getState) => {
    const textByContentId = selectTextByContentId(getState());
    const pendingPages = selectPages(getState(), documentId).filter(
      page => !textByContentId[page.contentId],
    );
    async function loadPendingPages() {
      while (pendingPages.length > 0) {
        await dispatch(loadPageText(documentId, pendingPages.shift(), signal));
      }
    }
    await Promise.all(
      Array.from({length: CONCURRENT_PAGE_COUNT}, loadPendingPages),
    );
  };
